import pytest

from timekeeping.tests.helpers import parse_local_time


@pytest.fixture(autouse=True)
def freeze_time_in_fifth_week(time_machine):
    time_machine.move_to(parse_local_time("09:00", "2026-11-03"), tick=False)

import pytest

from timekeeping.tests.helpers import parse_local_time


@pytest.fixture(autouse=True)
def freeze_time_on_monday_evening(time_machine):
    time_machine.move_to(parse_local_time("18:00"), tick=False)

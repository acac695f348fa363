import pytest

from analytics.periods import get_period
from timekeeping.tests.helpers import parse_local_time


@pytest.fixture(autouse=True)
def freeze_time_on_thursday_evening(time_machine):
    time_machine.move_to(parse_local_time("18:00", "2026-10-08"), tick=False)


@pytest.fixture
def period(pm, project):
    """Friday, October 2 to Thursday, October 8."""
    return get_period(actor=pm, project_id=project.id, day_count=7)

from datetime import UTC, datetime

import pytest

from alerts.models import Alert
from alerts.services import create_default_rules
from timekeeping.alert_checks.tasks import check_all_alerts
from timekeeping.tests.factories import TimeEntryFactory


@pytest.fixture(autouse=True)
def default_rules(company):
    create_default_rules(company=company)


@pytest.fixture
def parse_time(company):
    """Converts "MM-DD HH:MM" in 2026 and the company's zone to UTC. 10-05 is a Monday."""
    return lambda text: datetime.fromisoformat(f"2026-{text}").replace(tzinfo=company.zone_info).astimezone(UTC)


@pytest.fixture
def create_entry(worker, project, parse_time):
    def create_worker_entry(in_time, out_time=None, **overrides):
        times = {"in_at": parse_time(in_time), "out_at": out_time and parse_time(out_time)}
        return TimeEntryFactory(**{"user": worker, "project": project, **times, **overrides})

    return create_worker_entry


@pytest.fixture
def run_checks(time_machine, parse_time):
    def run_checks_at(local_time):
        time_machine.move_to(parse_time(local_time), tick=False)
        check_all_alerts()

    return run_checks_at


@pytest.fixture
def list_alerts(worker):
    return lambda alert_type: list(Alert.objects.filter(user=worker, type=alert_type).order_by("occurred_at"))

from datetime import timedelta

import pytest
from django.utils import timezone

from alerts.models import Alert, AlertRule, AlertType
from common.tests.polling import wait_until
from system_tests.processes import TIMEOUT_S, PythonProcess
from timekeeping.tests.factories import TimeEntryFactory

TIME_BASED_ALERT_TYPES = {AlertType.LATE_CLOCK_IN, AlertType.APPROACHING_OVERTIME, AlertType.MISSED_CLOCK_OUT}


@pytest.fixture
def forgotten_entry(company, project, worker):
    """The worker has been on the clock for 15 hours, and the shift started 30 minutes ago without the foreman."""
    now = timezone.now()
    for alert_type in TIME_BASED_ALERT_TYPES:
        AlertRule.objects.get_or_create(company=company, type=alert_type)
    project.shift_start = (now - timedelta(minutes=30)).time()
    project.time_zone = "UTC"
    project.workdays = list(range(1, 8))
    project.save()
    return TimeEntryFactory(user=worker, project=project, in_at=now - timedelta(hours=15))


def test_beat_drives_auto_close_alerts_and_digests_with_no_request(
    forgotten_entry, pm, celery_worker, process_environment, cleanup, start_smtp_server, tmp_path
):
    inbox = start_smtp_server()

    arguments = ["celery", "--app", "system_tests.fast_beat", "beat", "--schedule", str(tmp_path / "schedule")]
    cleanup.callback(PythonProcess(arguments, process_environment).kill_process)

    wait_until(lambda: inbox and set(Alert.objects.values_list("type", flat=True)) == TIME_BASED_ALERT_TYPES, TIMEOUT_S)
    forgotten_entry.refresh_from_db()
    assert forgotten_entry.out_at - forgotten_entry.in_at == timedelta(hours=14)
    assert [message["To"] for message in inbox] == [pm.email]

"""Queue items reach the alert checks, whose rules are tested in `timekeeping.alert_checks`."""

from itertools import product

import pytest

from alerts.models import Alert
from faces.tests.factories import FaceProfileFactory
from sync.tests.phone import OFF_SITE_LAT
from timekeeping.alert_checks import tasks
from timekeeping.models import BlockedAttempt, TimeEntry
from timekeeping.tasks import auto_close_overdue_entries
from timekeeping.tests.helpers import create_entry

FRIDAY = "2026-10-09"


@pytest.fixture
def enqueued_checks(monkeypatch):
    checks = []
    monkeypatch.setattr(tasks, "enqueue_task", lambda task, *args, **options: checks.append(task.s(*args)))
    return checks


def list_alerts():
    return [(alert.type, alert.user) for alert in Alert.objects.all()]


def test_three_attempts_outside_the_fence_are_logged_and_raise_one_alert(phone, worker):
    for time_of_day in ("06:58", "06:59", "07:00"):
        phone.send_online("outside_fence_attempt", time_of_day, lat=OFF_SITE_LAT)

    assert [round(attempt.distance_m) for attempt in BlockedAttempt.objects.all()] == [400, 400, 400]
    assert list_alerts() == [("outside_fence_attempt", worker)]


def test_a_failed_face_check_in_crew_mode_raises_an_alert_about_the_worker(foreman_phone, worker):
    foreman_phone.send_online("face_mismatch", "07:00", userId=worker.id, faceScore=0.79)

    assert list_alerts() == [("face_mismatch", worker)]
    assert not TimeEntry.objects.exists()


def test_an_auto_close_raises_a_missed_clock_out_alert(phone, worker):
    phone.send_online("clock_in", "07:00")
    phone.set_time("21:00")

    auto_close_overdue_entries()

    assert list_alerts() == [("missed_clock_out", worker)]


def test_simultaneous_punches_share_one_overtime_check(
    phone, foreman_phone, worker, foreman, project, enqueued_checks, django_capture_on_commit_callbacks
):
    FaceProfileFactory(user=foreman)
    for user, day in product((worker, foreman), (5, 6, 7)):
        create_entry(user, project, "06:00", "19:00", day=f"2026-10-0{day}")
    with django_capture_on_commit_callbacks(execute=True):
        phone.send_online("clock_in", "07:00:00", FRIDAY)
    with django_capture_on_commit_callbacks(execute=True):
        foreman_phone.send_online("clock_in", "07:00:00.400", FRIDAY)

    [run_check] = enqueued_checks
    run_check()

    assert set(list_alerts()) == {("approaching_overtime", worker), ("approaching_overtime", foreman)}


def test_a_punch_one_second_later_gets_its_own_check(phone, enqueued_checks, django_capture_on_commit_callbacks):
    for item_type, time_of_day in [("clock_in", "07:00:00"), ("clock_out", "07:00:01")]:
        with django_capture_on_commit_callbacks(execute=True):
            phone.send_online(item_type, time_of_day)

    assert len(enqueued_checks) == 2

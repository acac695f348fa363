"""Queue items reach the alert checks, whose rules are tested in `timekeeping.alert_checks`."""

from alerts.models import Alert
from sync.tests.phone import OFF_SITE_LAT
from timekeeping.models import BlockedAttempt, TimeEntry
from timekeeping.tasks import auto_close_overdue_entries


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

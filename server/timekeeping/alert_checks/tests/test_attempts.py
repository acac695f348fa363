import pytest

from alerts.models import AlertType
from projects.tests.factories import ProjectFactory
from timekeeping.alert_checks import handle_blocked_attempt
from timekeeping.models import BlockedAttempt


@pytest.fixture
def report_attempt(company, worker, project, parse_time):
    def report_attempt_at(local_time, *, kind=BlockedAttempt.Kind.OUTSIDE_FENCE, project=project):
        attempted_at = parse_time(f"10-05 {local_time}")
        attempt = BlockedAttempt(
            company=company, user=worker, project=project, kind=kind, attempted_at=attempted_at, distance_m=400.3
        )
        handle_blocked_attempt(attempt=attempt)

    return report_attempt_at


@pytest.mark.parametrize(
    ("attempt_times", "expected_count"),
    [
        (["07:09", "07:10", "07:11"], 1),
        (["07:04", "07:13:59"], 1),
        (["07:04", "07:14"], 2),
        (["07:11", "07:09"], 1),
    ],
)
def test_geofence_alerts_are_at_least_ten_minutes_apart(report_attempt, list_alerts, attempt_times, expected_count):
    for attempt_time in attempt_times:
        report_attempt(attempt_time)

    assert len(list_alerts(AlertType.OUTSIDE_FENCE_ATTEMPT)) == expected_count


def test_each_project_has_its_own_ten_minutes(company, report_attempt, list_alerts):
    report_attempt("07:00")

    report_attempt("07:01", project=ProjectFactory(company=company))

    assert len(list_alerts(AlertType.OUTSIDE_FENCE_ATTEMPT)) == 2


def test_a_geofence_alert_states_the_distance_in_whole_meters(report_attempt, list_alerts):
    report_attempt("07:00")

    assert list_alerts(AlertType.OUTSIDE_FENCE_ATTEMPT)[0].parameters == {"distance_m": 400}


def test_a_face_mismatch_without_a_project_fires_under_the_companys_rule(report_attempt, list_alerts):
    report_attempt("07:00", kind=BlockedAttempt.Kind.FACE_MISMATCH, project=None)

    assert len(list_alerts(AlertType.FACE_MISMATCH)) == 1

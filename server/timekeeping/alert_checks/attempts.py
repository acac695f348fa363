from datetime import timedelta

from alerts.models import Alert, AlertType
from alerts.services import RuleSet, fire_alerts
from timekeeping.models import BlockedAttempt

MIN_GEOFENCE_ALERT_INTERVAL = timedelta(minutes=10)


def handle_blocked_attempt(*, attempt: BlockedAttempt) -> None:
    """Fire the alert for `attempt` in the caller's transaction, which must hold the lock on the worker's row."""
    alert = Alert(user_id=attempt.user_id, project_id=attempt.project_id, occurred_at=attempt.attempted_at)

    if attempt.kind == BlockedAttempt.Kind.FACE_MISMATCH:
        alert.deduplication_key = str(attempt.id)
        fire_alerts(rules=RuleSet(attempt.company_id, AlertType.FACE_MISMATCH), alerts=[alert])
    elif attempt.distance_m is not None and not _has_adjacent_geofence_alert(attempt):
        interval_index = attempt.attempted_at.timestamp() // MIN_GEOFENCE_ALERT_INTERVAL.total_seconds()
        alert.deduplication_key = f"{attempt.project_id}:{interval_index:.0f}"
        alert.parameters = {"distance_m": round(attempt.distance_m)}
        fire_alerts(rules=RuleSet(attempt.company_id, AlertType.OUTSIDE_FENCE_ATTEMPT), alerts=[alert])


def _has_adjacent_geofence_alert(attempt: BlockedAttempt) -> bool:
    """Look both ways in time, because an offline attempt can arrive after a later one."""
    return Alert.objects.filter(
        user_id=attempt.user_id,
        type=AlertType.OUTSIDE_FENCE_ATTEMPT,
        project=attempt.project,
        occurred_at__gt=attempt.attempted_at - MIN_GEOFENCE_ALERT_INTERVAL,
        occurred_at__lt=attempt.attempted_at + MIN_GEOFENCE_ALERT_INTERVAL,
    ).exists()

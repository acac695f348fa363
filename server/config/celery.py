import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("hourbeam")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
app.autodiscover_tasks(["timekeeping.alert_checks"])

# Each periodic task derives its work from PostgreSQL rows, so a lost broker message only delays that work.
TASK_INTERVALS_S: dict[str, int] = {
    "accounts.tasks.delete_expired_codes": 3600,
    "accounts.tasks.send_pending_invitations": 60,
    "onboarding.tasks.delete_expired_face_profiles": 3600,
    "alerts.tasks.send_digests": 60,
    "backoffice.tasks.delete_expired_sessions": 3600,
    "common.tasks.record_heartbeat": 30,
    "tickets.tasks.send_signer_copies": 60,
    "exports.tasks.enqueue_due_exports": 30,
    "timekeeping.alert_checks.tasks.check_all_alerts": 60,
    "timekeeping.tasks.auto_close_overdue_entries": 60,
    "timekeeping.tasks.expire_help_requests": 600,
}

# A worker that returns from an outage discards older messages instead of repeating each task hundreds of times.
PERIODIC_MESSAGE_LIFETIME_S = 600

app.conf.beat_schedule = {
    name: {"task": name, "schedule": interval_s, "options": {"expires": PERIODIC_MESSAGE_LIFETIME_S}}
    for name, interval_s in TASK_INTERVALS_S.items()
}

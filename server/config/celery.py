import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("hourbeam")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

# Each periodic task derives its work from PostgreSQL rows, so a lost broker message only delays that work.
TASK_INTERVALS_S: dict[str, int] = {}

app.conf.beat_schedule = {name: {"task": name, "schedule": interval_s} for name, interval_s in TASK_INTERVALS_S.items()}

"""The Celery application with shorter intervals, since beat first sends a task one whole interval after its start."""

from config.celery import app

SPEEDUP_FACTOR = 30

for entry in app.conf.beat_schedule.values():
    entry["schedule"] /= SPEEDUP_FACTOR

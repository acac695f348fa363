from celery import shared_task

from common import health


@shared_task
def record_heartbeat() -> None:
    health.record_heartbeat()

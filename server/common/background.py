from functools import cache

from celery import Task, current_app
from django.conf import settings
from kombu import Producer

from common.redis_breaker import call_redis_on_commit


def enqueue_task(task: Task, *args: str, delay_s: float | None = None) -> None:
    """Start `task` soon after the commit. The message can be lost, so a periodic task must also find the work."""
    call_redis_on_commit(
        lambda: task.apply_async(args, countdown=delay_s, producer=_get_producer(settings.CELERY_BROKER_URL))
    )


@cache
def _get_producer(broker_url: str) -> Producer:
    """Return the process's producer, which has shorter timeouts than a worker's. The breaker's lock guards it."""
    transport_options = {**settings.REDIS_PUBLISH_TIMEOUTS, "max_retries": 0}
    return Producer(current_app.connection_for_write(broker_url, transport_options=transport_options))

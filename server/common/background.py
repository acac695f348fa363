from celery import Task, current_app
from django.conf import settings

from common.redis_breaker import call_redis_on_commit


def enqueue_task(task: Task, *args: str) -> None:
    """Start `task` soon after the commit. The message can be lost, so a periodic task must also find the work."""

    def publish_message() -> None:
        transport_options = {**settings.REDIS_PUBLISH_TIMEOUTS, "max_retries": 0}
        with current_app.connection_for_write(transport_options=transport_options) as connection:
            task.apply_async(args, connection=connection)

    call_redis_on_commit(publish_message)

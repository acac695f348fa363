from celery import shared_task

from timekeeping.services import auto_close


@shared_task
def auto_close_overdue_entries() -> None:
    auto_close.auto_close_overdue_entries()

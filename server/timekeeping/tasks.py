from celery import shared_task

from timekeeping.services import auto_close, blocked_punches


@shared_task
def auto_close_overdue_entries() -> None:
    auto_close.auto_close_overdue_entries()


@shared_task
def expire_help_requests() -> None:
    blocked_punches.expire_help_requests()

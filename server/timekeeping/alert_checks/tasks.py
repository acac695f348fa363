from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from django.core.cache import caches
from django.db import transaction
from django.utils import timezone

from accounts.models import Company
from alerts.models import Alert, AlertQuerySet
from alerts.services import resolve_alerts
from common.background import enqueue_task
from timekeeping.alert_checks.late import check_late_clock_ins, get_late_resolution_condition
from timekeeping.alert_checks.missed_clock_out import get_missed_clock_out_resolution_condition
from timekeeping.alert_checks.overtime import check_overtime
from timekeeping.models import Punch, TimeEntry

PUNCH_CHECK_INTERVAL_S = 0.5
# Longer than the interval, so that a check runs after every punch that shares it.
PUNCH_CHECK_DELAY = timedelta(seconds=1)


def handle_punch(*, entry: TimeEntry) -> None:
    """Check the alerts of the entry's worker after the commit. Runs no SQL."""
    transaction.on_commit(lambda: _enqueue_punch_check(entry.company_id))


def handle_correction(*, entry: TimeEntry) -> None:
    enqueue_task(check_worker_alerts, str(entry.user_id))


@shared_task
def check_punch_alerts(company_id: str, enqueued_at: str) -> None:
    """Check each worker who has a punch that was stored within `PUNCH_CHECK_DELAY` of `enqueued_at`."""
    instant = datetime.fromisoformat(enqueued_at)
    punches = Punch.objects.filter(
        company_id=company_id, created_at__range=(instant - PUNCH_CHECK_DELAY, instant + PUNCH_CHECK_DELAY)
    )
    _check_users(Company.objects.get(id=company_id), set(punches.values_list("entry__user_id", flat=True)))


@shared_task
def check_worker_alerts(user_id: str) -> None:
    _check_users(Company.objects.get(users__id=user_id), {UUID(user_id)})


@shared_task
def check_all_alerts() -> None:
    """Fire the alerts that depend on the passing of time, and any whose punch or correction went unchecked."""
    for company in Company.objects.all():
        now = timezone.now()
        check_late_clock_ins(company, now)
        check_overtime(company, TimeEntry.objects.filter(company=company), now)
        _resolve_outdated_alerts(company, Alert.objects.all())


def _enqueue_punch_check(company_id: UUID) -> None:
    """Punches share a task, because one task each would cost more CPU time than the punches themselves."""
    if caches["rate_limits"].add(f"punch_check:{company_id}", True, PUNCH_CHECK_INTERVAL_S):
        delay_s = PUNCH_CHECK_DELAY.total_seconds()
        enqueue_task(check_punch_alerts, str(company_id), timezone.now().isoformat(), delay_s=delay_s)


def _check_users(company: Company, user_ids: set[UUID]) -> None:
    check_overtime(company, TimeEntry.objects.filter(user_id__in=user_ids), timezone.now())
    _resolve_outdated_alerts(company, Alert.objects.filter(user_id__in=user_ids))


def _resolve_outdated_alerts(company: Company, alerts: AlertQuerySet) -> None:
    is_outdated = get_late_resolution_condition() | get_missed_clock_out_resolution_condition()
    resolve_alerts(company_id=company.id, alerts=alerts.filter(is_outdated))

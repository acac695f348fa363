from celery import shared_task
from django.utils import timezone

from accounts.models import Company
from alerts.models import Alert, AlertQuerySet
from alerts.services import resolve_alerts
from common.background import enqueue_task
from timekeeping.alert_checks.late import check_late_clock_ins, get_late_resolution_condition
from timekeeping.alert_checks.missed_clock_out import get_missed_clock_out_resolution_condition
from timekeeping.alert_checks.overtime import check_overtime
from timekeeping.models import TimeEntry


def handle_punch(*, entry: TimeEntry) -> None:
    """Check the alerts of the entry's worker after the commit. Runs no SQL."""
    enqueue_task(check_worker_alerts, str(entry.user_id))


@shared_task
def check_worker_alerts(user_id: str) -> None:
    company = Company.objects.get(users__id=user_id)
    check_overtime(company, TimeEntry.objects.filter(user_id=user_id), timezone.now())
    _resolve_outdated_alerts(company, Alert.objects.filter(user_id=user_id))


@shared_task
def check_all_alerts() -> None:
    """Fire the alerts that depend on the passing of time, and any whose `check_worker_alerts` message was lost."""
    for company in Company.objects.all():
        now = timezone.now()
        check_late_clock_ins(company, now)
        check_overtime(company, TimeEntry.objects.filter(company=company), now)
        _resolve_outdated_alerts(company, Alert.objects.all())


def _resolve_outdated_alerts(company: Company, alerts: AlertQuerySet) -> None:
    is_outdated = get_late_resolution_condition() | get_missed_clock_out_resolution_condition()
    resolve_alerts(company_id=company.id, alerts=alerts.filter(is_outdated))

"""What the next export would contain. Nothing here writes."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Count, Min, Sum

from accounts.models import User
from accounts.permissions import require_role
from exports.errors import ExportError
from exports.formats.base import PayrollFormat
from exports.formats.registry import PAYROLL_FORMATS
from exports.invoices import filter_tickets_to_bill, filter_unbilled_tickets
from exports.labels import Worker, load_workers
from exports.messages import format_error_message
from exports.models import Export, Target
from exports.models.exports import MINIMUM_ROLES
from exports.pay_minutes import PayMinutes, sum_minutes
from exports.payroll.reconciliation import HeldWeek, list_week_scopes, reconcile_week
from exports.payroll.rows import PayrollRow, group_lines
from exports.periods import ONE_DAY, Period, get_following_period, list_gaps
from exports.services.integrations import load_integration

# A worker's adjustments by week start, and under None the other minutes of the period.
WorkerMinutes = dict[date | None, PayMinutes]


@dataclass(frozen=True)
class PayrollPreview:
    workers: list[tuple[Worker, WorkerMinutes]]
    held_weeks: list[tuple[Worker, HeldWeek]]
    manual_adjustment_count: int
    # Days between earlier exports and the period that no export covers.
    gaps: list[Period]
    is_first_export: bool
    # Whether earlier exports cover every day of the period.
    is_repeated_period: bool
    # Why the build would fail, in the active language.
    error_message: str | None

    @property
    def minutes(self) -> PayMinutes:
        return sum_minutes(minutes for _, worker_minutes in self.workers for minutes in worker_minutes.values())

    @property
    def is_exportable(self) -> bool:
        prevents_gap = not (self.is_first_export or self.is_repeated_period)
        return self.error_message is None and (bool(self.workers) or prevents_gap)


@dataclass(frozen=True)
class InvoicePreview:
    ticket_count: int
    total_cents: int
    # The date of the oldest approved ticket before the period that would stay unbilled.
    earliest_skipped_date: date | None


def preview_payroll(*, actor: User, period: Period) -> PayrollPreview:
    require_role(actor, MINIMUM_ROLES[Target.PAYROLL])
    company = actor.get_company()
    payroll_format = PAYROLL_FORMATS[load_integration(company, Target.PAYROLL).format]
    exported_periods = Export.objects.list_exported_periods(company, Target.PAYROLL)
    workers = load_workers(company)

    minutes_by_worker: dict[Worker, WorkerMinutes] = defaultdict(dict)
    held_weeks = []
    manual_adjustment_count = 0
    for scope in list_week_scopes(company, period, exported_periods):
        balance = reconcile_week(company, period, scope)
        held_weeks += [(workers[held_week.user_id], held_week) for held_week in balance.held_weeks]
        for row in group_lines(balance.lines, workers):
            omitted_adjustments = payroll_format.list_omitted_adjustments(row)
            manual_adjustment_count += len(omitted_adjustments)
            if any(row.minutes) or omitted_adjustments:
                _add_row(minutes_by_worker[row.worker], row)

    return PayrollPreview(
        workers=sorted(minutes_by_worker.items()),
        held_weeks=sorted(held_weeks),
        manual_adjustment_count=manual_adjustment_count,
        gaps=[gap for gap in list_gaps([*exported_periods, period]) if gap.end < period.start],
        is_first_export=not exported_periods,
        is_repeated_period=any(period.start in earlier and period.end in earlier for earlier in exported_periods),
        error_message=_describe_worker_error(payroll_format, list(minutes_by_worker)),
    )


def preview_invoices(*, actor: User, period: Period) -> InvoicePreview:
    require_role(actor, MINIMUM_ROLES[Target.ACCOUNTING])
    company = actor.get_company()
    tickets = filter_tickets_to_bill(company, period)
    skipped_tickets = filter_unbilled_tickets(company).filter(date__lt=period.start).exclude(id__in=tickets)
    return InvoicePreview(
        **tickets.aggregate(ticket_count=Count("id"), total_cents=Sum("pricing__grand_total_cents", default=0)),
        **skipped_tickets.aggregate(earliest_skipped_date=Min("date")),
    )


def suggest_period(*, actor: User, target: str) -> Period:
    """Return the latest exported period until the next reaches its last day. With no export, return last week."""
    require_role(actor, MINIMUM_ROLES[target])
    company = actor.get_company()
    exports = Export.objects.filter(company=company, target=target).filter_built()
    latest_export = exports.order_by("period_end", "built_at").last()
    if latest_export is None:
        week_start = company.get_current_week_start()
        return Period(week_start - timedelta(weeks=1), week_start - ONE_DAY)
    following_period = get_following_period(latest_export.period)
    return following_period if following_period.end <= company.get_today() else latest_export.period


def _add_row(worker_minutes: WorkerMinutes, row: PayrollRow) -> None:
    key = row.week_start if row.is_adjustment else None
    worker_minutes[key] = sum_minutes([worker_minutes.get(key, PayMinutes()), row.minutes])


def _describe_worker_error(payroll_format: PayrollFormat, workers: list[Worker]) -> str | None:
    try:
        payroll_format.validate_workers(workers)
    except ExportError as error:
        return format_error_message(error.code, error.parameters)
    return None

"""What the next export would contain. Nothing here writes."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, timedelta

from django.db.models import Count, Sum

from accounts.models import Company, User
from accounts.permissions import require_role
from exports.errors import ExportError
from exports.formats.base import PayrollFormat
from exports.formats.registry import PAYROLL_FORMATS
from exports.invoices import filter_unbilled_tickets
from exports.labels import Worker, load_workers
from exports.models import Export, Target
from exports.models.exports import MINIMUM_ROLES
from exports.pay_minutes import PayMinutes, sum_minutes
from exports.payroll.reconciliation import HeldWeek, list_week_scopes, reconcile_week
from exports.payroll.rows import PayrollRow, group_lines
from exports.periods import ONE_DAY, Period, get_following_period, list_gaps
from exports.services.integrations import load_integration


@dataclass
class WorkerPreview:
    # Includes the adjustments.
    minutes: PayMinutes = field(default_factory=PayMinutes)
    adjustments_by_week_start: dict[date, PayMinutes] = field(default_factory=dict)

    def add_row(self, row: PayrollRow) -> None:
        self.minutes = sum_minutes([self.minutes, row.minutes])
        if row.is_adjustment:
            self.adjustments_by_week_start[row.week_start] = row.minutes


@dataclass(frozen=True)
class PayrollPreview:
    workers: list[tuple[Worker, WorkerPreview]]
    held_weeks: list[tuple[Worker, HeldWeek]]
    manual_adjustment_count: int
    # Days between earlier exports and the period that no export covers.
    gaps: list[Period]
    # The error with which the build would fail.
    error: ExportError | None

    @property
    def minutes(self) -> PayMinutes:
        return sum_minutes(preview.minutes for _, preview in self.workers)


def preview_payroll(*, actor: User, period: Period) -> PayrollPreview:
    require_role(actor, MINIMUM_ROLES[Target.PAYROLL])
    company = actor.get_company()
    payroll_format = PAYROLL_FORMATS[load_integration(company, Target.PAYROLL).format]
    exported_periods = Export.objects.list_exported_periods(company, Target.PAYROLL)
    workers = load_workers(company)

    previews: dict[Worker, WorkerPreview] = defaultdict(WorkerPreview)
    held_weeks = []
    manual_adjustment_count = 0
    for scope in list_week_scopes(company, period, exported_periods):
        balance = reconcile_week(company, period, scope)
        held_weeks += [(workers[held_week.user_id], held_week) for held_week in balance.held_weeks]
        for row in group_lines(balance.lines, workers):
            omitted_adjustments = payroll_format.list_omitted_adjustments(row)
            manual_adjustment_count += len(omitted_adjustments)
            if any(row.minutes) or omitted_adjustments:
                previews[row.worker].add_row(row)

    return PayrollPreview(
        workers=sorted(previews.items()),
        held_weeks=sorted(held_weeks),
        manual_adjustment_count=manual_adjustment_count,
        gaps=[gap for gap in list_gaps([*exported_periods, period]) if gap.end < period.start],
        error=_find_worker_error(payroll_format, list(previews)),
    )


def preview_invoices(*, actor: User, period: Period) -> dict[str, int]:
    """Return the `ticket_count` and `total_cents` that an accounting export of `period` would bill."""
    require_role(actor, MINIMUM_ROLES[Target.ACCOUNTING])
    tickets = filter_unbilled_tickets(actor.get_company(), period)
    return tickets.aggregate(ticket_count=Count("id"), total_cents=Sum("pricing__grand_total_cents", default=0))


def suggest_period(company: Company, target: str) -> Period:
    """Return the period that follows the latest exported one, or else the last complete week."""
    exports = Export.objects.filter(company=company, target=target).filter_built()
    latest_export = exports.order_by("period_end", "built_at").last()
    if latest_export is None:
        week_start = company.get_current_week_start()
        return Period(week_start - timedelta(weeks=1), week_start - ONE_DAY)
    if latest_export.period_end >= company.get_today():
        return latest_export.period
    return get_following_period(latest_export.period)


def _find_worker_error(payroll_format: PayrollFormat, workers: list[Worker]) -> ExportError | None:
    try:
        payroll_format.validate_workers(workers)
    except ExportError as error:
        return error
    return None

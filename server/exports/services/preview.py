"""What the next export would contain. Nothing here writes."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from django.db.models import Count, Min, Sum

from accounts.models import User
from accounts.permissions import require_role
from exports.errors import ExportError
from exports.formats.base import PayrollFormat
from exports.formats.registry import PAYROLL_FORMATS
from exports.invoices import filter_tickets_to_bill, filter_unbilled_tickets
from exports.labels import Worker, load_workers
from exports.ledger.reconciliation import HeldWeek, reconcile_week
from exports.ledger.rows import group_lines
from exports.ledger.scopes import find_excluded_period, list_week_scopes, load_export_scope
from exports.messages import format_error_message
from exports.models import Export, Target
from exports.models.exports import MINIMUM_ROLES
from exports.pay_minutes import PayMinutes
from exports.periods import ONE_DAY, Period, get_following_period
from exports.services.integrations import load_integration
from timekeeping.calendar import list_days


class PreviewRow(NamedTuple):
    week_start: date
    is_adjustment: bool
    minutes: PayMinutes


@dataclass(frozen=True)
class PayrollPreview:
    workers: list[tuple[Worker, list[PreviewRow]]]
    held_weeks: list[tuple[Worker, HeldWeek]]
    manual_adjustment_count: int
    # Days that earlier exports skipped, and whose minutes are in this one.
    included_gaps: list[Period]
    # Days with approved time that precede every export, and so are in no file.
    excluded_period: Period | None
    is_first_export: bool
    # Whether earlier exports cover every day of the period.
    is_repeated_period: bool
    # Whether they cover any day of it.
    is_overlapping_period: bool
    # Why the build would fail, in the active language.
    error_message: str | None

    @property
    def total_hours(self) -> list[Decimal]:
        """By pay class. Each row is rounded first, as it is in the file."""
        hours = [row.minutes.hours for _, rows in self.workers for row in rows]
        return [sum(column, Decimal()) for column in zip(PayMinutes().hours, *hours, strict=True)]

    @property
    def is_empty(self) -> bool:
        return not (self.workers or self.held_weeks)

    @property
    def is_exportable(self) -> bool:
        # An empty file moves the suggested period past a week in which nobody worked.
        is_new_period = not (self.is_first_export or self.is_repeated_period)
        return self.error_message is None and (bool(self.workers) or is_new_period)


@dataclass(frozen=True)
class JobCostPreview:
    total_minutes: int
    held_worker_count: int


@dataclass(frozen=True)
class InvoicePreview:
    ticket_count: int
    total_cents: int
    # The date of the oldest approved ticket before the period that would stay unbilled.
    earliest_skipped_date: date | None
    project_names_without_customer: list[str]


def preview_payroll(*, actor: User, period: Period) -> PayrollPreview:
    require_role(actor, MINIMUM_ROLES[Target.PAYROLL])
    company = actor.get_company()
    integration = load_integration(company, Target.PAYROLL)
    payroll_format = PAYROLL_FORMATS[integration.format]
    scope = load_export_scope(company, integration, period)
    workers = load_workers(company)

    rows_by_worker: dict[Worker, list[PreviewRow]] = defaultdict(list)
    held_weeks = []
    worked_days: set[date] = set()
    manual_adjustment_count = 0
    for week in list_week_scopes(scope):
        balance = reconcile_week(scope, week)
        held_weeks += [(workers[held_week.user_id], held_week) for held_week in balance.held_weeks]
        worked_days.update(line.day for line in balance.lines)
        for row in group_lines(balance.lines, workers):
            rows_by_worker[row.worker].append(PreviewRow(row.week_start, row.is_adjustment, row.minutes))
            manual_adjustment_count += len(payroll_format.list_omitted_adjustments(row))

    exported_day_count = sum(
        day in other for day in list_days(period.start, period.end) for other in scope.exported_periods
    )
    return PayrollPreview(
        workers=sorted(rows_by_worker.items()),
        held_weeks=sorted(held_weeks),
        manual_adjustment_count=manual_adjustment_count,
        included_gaps=[gap for gap in scope.gaps if any(day in gap for day in worked_days)],
        excluded_period=find_excluded_period(scope),
        is_first_export=not scope.exported_periods,
        is_repeated_period=exported_day_count == period.day_count,
        is_overlapping_period=exported_day_count > 0,
        error_message=_describe_worker_error(payroll_format, list(rows_by_worker), list(workers.values())),
    )


def preview_job_cost(*, actor: User, period: Period) -> JobCostPreview:
    require_role(actor, MINIMUM_ROLES[Target.PM])
    company = actor.get_company()
    scope = load_export_scope(company, load_integration(company, Target.PM), period)
    total_minutes = 0
    held_user_ids = set()
    for week in list_week_scopes(scope):
        balance = reconcile_week(scope, week)
        total_minutes += sum(sum(line.minutes) for line in balance.lines)
        held_user_ids |= {held_week.user_id for held_week in balance.held_weeks}
    return JobCostPreview(total_minutes, len(held_user_ids))


def preview_invoices(*, actor: User, period: Period) -> InvoicePreview:
    require_role(actor, MINIMUM_ROLES[Target.ACCOUNTING])
    company = actor.get_company()
    tickets = filter_tickets_to_bill(company, period)
    skipped_tickets = filter_unbilled_tickets(company).filter(date__lt=period.start).exclude(id__in=tickets)
    projects = company.projects.filter(id__in=tickets.values("project_id"), customer_name="")
    return InvoicePreview(
        **tickets.aggregate(ticket_count=Count("id"), total_cents=Sum("pricing__grand_total_cents", default=0)),
        **skipped_tickets.aggregate(earliest_skipped_date=Min("date")),
        project_names_without_customer=sorted(projects.values_list("name", flat=True)),
    )


def suggest_period(*, actor: User, target: str) -> Period:
    """Return the latest exported period until the next reaches its last day. With no export, return last week."""
    require_role(actor, MINIMUM_ROLES[target])
    company = actor.get_company()
    today = company.get_today()
    exports = Export.objects.filter(company=company, target=target, period_start__lte=today).filter_built()
    latest_export = exports.order_by("period_end", "built_at").last()
    if latest_export is None:
        week_start = company.get_current_week_start()
        return Period(week_start - timedelta(weeks=1), week_start - ONE_DAY)
    following_period = get_following_period(latest_export.period)
    return following_period if following_period.end <= today else latest_export.period


def _describe_worker_error(
    payroll_format: PayrollFormat, workers: list[Worker], all_workers: list[Worker]
) -> str | None:
    try:
        payroll_format.validate_workers(workers, all_workers)
    except ExportError as error:
        return format_error_message(error.code, error.parameters)
    return None

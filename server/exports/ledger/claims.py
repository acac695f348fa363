"""Writes and reads the ledger lines of an export."""

from collections.abc import Iterator
from uuid import UUID

from django.db.models import Sum

from exports.labels import Worker
from exports.ledger.reconciliation import UNAPPROVED_EDIT_CONDITION, reconcile_week
from exports.ledger.rows import Line, NegativeAdjustment, PayrollRow, group_lines
from exports.ledger.scopes import ExportScope, WeekScope, list_week_scopes
from exports.models import ChangeMarker, Export, LedgerLine, ManualAdjustment
from exports.pay_minutes import PayMinutes
from timekeeping.calendar import get_day_start, get_week_end

BATCH_SIZE = 5000
MINUTE_FIELDS = ("regular_minutes", "overtime_minutes", "double_time_minutes")
WORKER_ORDERING = ("user__last_name", "user__first_name", "user_id")


def claim_minutes(scope: ExportScope, export: Export) -> set[UUID]:
    """Record every unexported minute as a line of `export`, and return the ids of the workers who are held back.

    The caller holds the company's lock.
    """
    company = scope.company
    # An export that starts earlier reads those weeks for every worker, so it needs none of their markers.
    first_week_start_at = get_day_start(company.zone_info, company.get_week_start(scope.first_day))
    scope.markers.filter(worked_at__lt=first_week_start_at).delete()

    return {user_id for week in list_week_scopes(scope) for user_id in _claim_week(scope, week, export)}


def list_payroll_user_ids(export: Export) -> set[UUID]:
    """Return the workers who have a row. Time that only moved between projects sums to zero, and makes none."""
    totals = export.lines.values_list("user_id", "week_start", "is_adjustment").annotate(
        *(Sum(name) for name in MINUTE_FIELDS)
    )
    return {user_id for user_id, _, _, *minutes in totals if any(minutes)}


def iterate_payroll_rows(export: Export, workers: dict[UUID, Worker]) -> Iterator[PayrollRow]:
    return group_lines(_iterate_lines(export, *WORKER_ORDERING, "week_start", "-is_adjustment", "day", "id"), workers)


def iterate_job_cost_lines(export: Export) -> Iterator[Line]:
    return _iterate_lines(export, "day", "project__code", "cost_code__code", *WORKER_ORDERING)


def save_manual_adjustments(export: Export, adjustments: list[NegativeAdjustment]) -> None:
    ManualAdjustment.objects.bulk_create(
        ManualAdjustment(
            export=export,
            user_id=adjustment.worker.id,
            week_start=adjustment.week_start,
            day=adjustment.day,
            project_id=adjustment.project_id,
            **_get_minute_fields(adjustment.minutes),
        )
        for adjustment in adjustments
    )


def _claim_week(scope: ExportScope, week: WeekScope, export: Export) -> list[UUID]:
    # Markers are deleted before the entries are read, so a change that commits in between leaves its marker.
    if _is_week_final(scope, week):
        markers = scope.filter_markers(week.week_start, get_week_end(week.week_start))
        markers.filter(week.user_condition).exclude(UNAPPROVED_EDIT_CONDITION).delete()
    balance = reconcile_week(scope, week)
    LedgerLine.objects.bulk_create([_build_ledger_line(export, line) for line in balance.lines], BATCH_SIZE)

    held_user_ids = [held_week.user_id for held_week in balance.held_weeks]
    week_start_at = get_day_start(scope.company.zone_info, week.week_start)
    ChangeMarker.objects.bulk_create(
        ChangeMarker(company=scope.company, target=scope.target, user_id=user_id, worked_at=week_start_at)
        for user_id in held_user_ids
    )
    return held_user_ids


def _is_week_final(scope: ExportScope, week: WeekScope) -> bool:
    """Whether only a new change to an entry can unbalance the week once it is reconciled."""
    # The overtime rule of the current week can still change.
    if week.week_start >= scope.company.get_current_week_start():
        return False
    is_whole_week = week.days.end == get_week_end(week.week_start)
    return is_whole_week or all(period.end <= week.days.end for period in scope.exported_periods)


def _iterate_lines(export: Export, *ordering: str) -> Iterator[Line]:
    records = export.lines.order_by(*ordering).values_list(*Line._fields[:-1], *MINUTE_FIELDS)
    return (Line._make([*record[:-3], PayMinutes(*record[-3:])]) for record in records.iterator(BATCH_SIZE))


def _build_ledger_line(export: Export, line: Line) -> LedgerLine:
    return LedgerLine(
        company_id=export.company_id,
        target=export.target,
        export_id=export.id,
        user_id=line.user_id,
        week_start=line.week_start,
        is_adjustment=line.is_adjustment,
        day=line.day,
        project_id=line.project_id,
        cost_code_id=line.cost_code_id,
        **_get_minute_fields(line.minutes),
    )


def _get_minute_fields(minutes: PayMinutes) -> dict[str, int]:
    return dict(zip(MINUTE_FIELDS, minutes, strict=True))

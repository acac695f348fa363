from collections.abc import Iterator
from uuid import UUID

from accounts.models import Company
from exports.labels import Worker
from exports.models import ChangeMarker, Export, ManualAdjustment, PayrollLine, Target
from exports.pay_minutes import PayMinutes
from exports.payroll.reconciliation import WeekScope, filter_change_markers, list_week_scopes, reconcile_week
from exports.payroll.rows import Line, NegativeAdjustment, PayrollRow, group_lines
from exports.periods import Period
from timekeeping.calendar import get_day_start, get_week_end, list_days

BATCH_SIZE = 5000


def claim_minutes(company: Company, export: Export) -> None:
    """Record every unexported minute as a line of `export`. The caller holds the company's lock."""
    exported_periods = Export.objects.list_exported_periods(company, Target.PAYROLL)
    for scope in list_week_scopes(company, export.period, exported_periods):
        # Markers are deleted before the entries are read, so a change that commits in between leaves its marker.
        if _is_week_final(company, scope, exported_periods):
            _delete_change_markers(company, scope)
        balance = reconcile_week(company, export.period, scope)

        PayrollLine.objects.bulk_create([_build_payroll_line(export, line) for line in balance.lines], BATCH_SIZE)
        week_start_at = get_day_start(company.zone_info, scope.week_start)
        ChangeMarker.objects.bulk_create(
            ChangeMarker(company=company, user_id=held_week.user_id, worked_at=week_start_at)
            for held_week in balance.held_weeks
        )


def iterate_payroll_rows(export: Export, workers: dict[UUID, Worker]) -> Iterator[PayrollRow]:
    """Stream the rows of `export` by worker name and week."""
    records = export.payroll_lines.order_by(
        "user__last_name", "user__first_name", "user_id", "week_start", "-is_adjustment", "day", "id"
    ).values_list(*Line._fields[:-1], "regular_minutes", "overtime_minutes", "double_time_minutes")
    lines = (Line._make([*record[:-3], PayMinutes(*record[-3:])]) for record in records.iterator(BATCH_SIZE))
    return group_lines(lines, workers)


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


def _is_week_final(company: Company, scope: WeekScope, exported_periods: list[Period]) -> bool:
    """Whether only a new change to an entry can unbalance the week once `scope` is reconciled."""
    # The overtime rule of the current week can still change.
    if scope.week_start >= company.get_current_week_start():
        return False
    other_days = set(list_days(scope.week_start, get_week_end(scope.week_start))) - scope.days
    return not any(day in period for day in other_days for period in exported_periods)


def _delete_change_markers(company: Company, scope: WeekScope) -> None:
    markers = filter_change_markers(company, [Period(scope.week_start, get_week_end(scope.week_start))])
    markers.filter(scope.user_condition).delete()


def _build_payroll_line(export: Export, line: Line) -> PayrollLine:
    return PayrollLine(
        company_id=export.company_id,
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
    return {
        "regular_minutes": minutes.regular,
        "overtime_minutes": minutes.overtime,
        "double_time_minutes": minutes.double_time,
    }

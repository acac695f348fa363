"""Approved minutes minus exported minutes, one week at a time so that memory does not grow with the period."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q

from exports.ledger.rows import Line, get_row_key
from exports.ledger.scopes import ExportScope, WeekScope
from exports.models import LedgerLine
from exports.pay_minutes import PayMinutes, sum_pay_minutes
from timekeeping.calendar import get_day_end, get_day_start
from timekeeping.classification import iterate_classified_minutes
from timekeeping.models import TimeEntry

# Matches the change markers of an edit that nobody has approved yet.
# The `entry__isnull` test keeps PostgreSQL from planning the negated condition as a join against every entry.
UNAPPROVED_EDIT_CONDITION = Q(entry__isnull=False) & Exists(
    TimeEntry.objects.filter(id=OuterRef("entry_id"), status=TimeEntry.Status.EDITED, voided_at=None)
)


class HeldWeek(NamedTuple):
    """A worker's week that produces no row, and the reason."""

    user_id: UUID
    week_start: date
    open_entry_count: int = 0
    unapproved_entry_count: int = 0
    # An entry that an unapproved edit moved out of the exported days.
    moved_entry_id: UUID | None = None
    # See `ExportScope.deferred_user_ids`.
    is_deferred: bool = False


@dataclass(frozen=True)
class WeekBalance:
    # In the order of `get_row_key`.
    lines: list[Line]
    held_weeks: list[HeldWeek]


def reconcile_week(scope: ExportScope, week: WeekScope) -> WeekBalance:
    held_weeks = _find_unapproved_weeks(scope, week)
    amounts: dict[tuple[UUID, date, UUID, UUID | None], list[PayMinutes]] = defaultdict(list)

    for worked in iterate_classified_minutes(
        company=scope.company, start_date=week.week_start, end_date=week.days.end, user_ids=week.user_ids
    ):
        if worked.entry_status != TimeEntry.Status.APPROVED:
            # The default applies to an entry that was edited after `_find_unapproved_weeks` ran.
            held_weeks.setdefault(worked.user_id, HeldWeek(worked.user_id, week.week_start, unapproved_entry_count=1))
        elif worked.day in week.days:
            amounts[worked.user_id, worked.day, worked.project_id, worked.cost_code_id].append(
                PayMinutes(worked.regular_minutes, worked.overtime_minutes, worked.double_time_minutes)
            )

    exported_lines = LedgerLine.objects.filter(
        week.user_condition, company=scope.company, target=scope.target, day__range=(week.days.start, week.days.end)
    ).values_list(
        "user_id", "day", "project_id", "cost_code_id", "regular_minutes", "overtime_minutes", "double_time_minutes"
    )
    user_ids_exported_in_period = set()
    cost_code_id: UUID | None
    for user_id, day, project_id, cost_code_id, regular, overtime, double_time in exported_lines:
        amounts[user_id, day, project_id, cost_code_id].append(PayMinutes(-regular, -overtime, -double_time))
        if day in scope.period:
            user_ids_exported_in_period.add(user_id)

    lines = []
    for (user_id, day, project_id, cost_code_id), addends in amounts.items():
        if any(minutes := sum_pay_minutes(addends)):
            is_adjustment = day not in scope.period or user_id in user_ids_exported_in_period
            lines.append(Line(user_id, week.week_start, is_adjustment, day, project_id, cost_code_id, minutes))
    lines.sort(key=get_row_key)

    held_weeks = _find_deferred_weeks(scope, lines) | _find_moved_entry_weeks(scope, week, lines) | held_weeks
    return WeekBalance([line for line in lines if line.user_id not in held_weeks], list(held_weeks.values()))


def _find_unapproved_weeks(scope: ExportScope, week: WeekScope) -> dict[UUID, HeldWeek]:
    """Entries after the last day in scope hold nothing back, since they cannot reclassify an earlier minute."""
    zone = scope.company.zone_info
    entries = TimeEntry.objects.filter(week.user_condition, company=scope.company).filter_counted()
    counts = (
        entries.filter_overlapping(get_day_start(zone, week.week_start), get_day_end(zone, week.days.end))
        .exclude(status=TimeEntry.Status.APPROVED)
        .values_list("user_id")
        .annotate(open_count=Count("id", filter=Q(out_at=None)), unapproved_count=Count("out_at"))
    )
    return {
        user_id: HeldWeek(user_id, week.week_start, open_count, unapproved_count)
        for user_id, open_count, unapproved_count in counts
    }


def _find_moved_entry_weeks(scope: ExportScope, week: WeekScope, lines: list[Line]) -> dict[UUID, HeldWeek]:
    """Return the weeks that would lose exported minutes to an unapproved edit."""
    user_ids = {line.user_id for line in lines if min(line.minutes) < 0}
    markers = scope.filter_markers(week.week_start, week.days.end)
    entry_ids = markers.filter(UNAPPROVED_EDIT_CONDITION, user_id__in=user_ids).values_list("user_id", "entry_id")
    return {user_id: HeldWeek(user_id, week.week_start, moved_entry_id=entry_id) for user_id, entry_id in entry_ids}


def _find_deferred_weeks(scope: ExportScope, lines: list[Line]) -> dict[UUID, HeldWeek]:
    return {
        user_id: HeldWeek(user_id, week_start, is_deferred=True)
        for (user_id, week_start, _), row_lines in groupby(lines, get_row_key)
        if user_id in scope.deferred_user_ids and any(sum_pay_minutes(line.minutes for line in row_lines))
    }

"""Approved minutes minus exported minutes, one week at a time so that memory does not grow with the period."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.db.models.functions import TruncDate

from accounts.models import Company
from exports.models import ChangeMarker, PayrollLine
from exports.pay_minutes import PayMinutes, sum_minutes
from exports.payroll.rows import Line, get_row_key
from exports.periods import ONE_DAY, Period
from timekeeping.calendar import get_day_end, get_day_start, get_week_end, list_days
from timekeeping.classification import iterate_classified_minutes
from timekeeping.models import TimeEntry


@dataclass(frozen=True)
class WeekScope:
    """The part of one week that an export reconciles."""

    week_start: date
    # The days up to the end of the period that it, or an earlier export, covers.
    days: frozenset[date]
    # None means every worker.
    user_ids: set[UUID] | None

    @property
    def user_condition(self) -> Q:
        return Q() if self.user_ids is None else Q(user_id__in=self.user_ids)


class HeldWeek(NamedTuple):
    """A worker's week that produces no row until its entries are closed and approved."""

    user_id: UUID
    week_start: date
    open_entry_count: int
    unapproved_entry_count: int


@dataclass(frozen=True)
class WeekBalance:
    # In the order of `get_row_key`.
    lines: list[Line]
    held_weeks: list[HeldWeek]


def filter_change_markers(company: Company, periods: list[Period]) -> QuerySet[ChangeMarker]:
    zone = company.zone_info
    condition = Q(pk__in=[])
    for period in periods:
        condition |= Q(worked_at__gte=get_day_start(zone, period.start), worked_at__lt=get_day_end(zone, period.end))
    return ChangeMarker.objects.filter(condition, company=company)


def list_week_scopes(company: Company, period: Period, exported_periods: list[Period]) -> list[WeekScope]:
    """Return the weeks of `period` for every worker, and earlier exported weeks for those whose time changed."""
    user_ids_by_week_start: dict[date, set[UUID] | None] = {
        **_find_changed_weeks(company, exported_periods, before=company.get_week_start(period.start)),
        **{company.get_week_start(day): None for day in list_days(period.start, period.end)},
    }

    scopes = []
    for week_start, user_ids in sorted(user_ids_by_week_start.items()):
        days = frozenset(
            day
            for day in list_days(week_start, min(get_week_end(week_start), period.end))
            if any(day in covering_period for covering_period in (period, *exported_periods))
        )
        scopes.append(WeekScope(week_start, days, user_ids))
    return scopes


def reconcile_week(company: Company, period: Period, scope: WeekScope) -> WeekBalance:
    held_weeks = _find_held_weeks(company, scope)
    amounts: dict[tuple[UUID, date, UUID, UUID | None], list[PayMinutes]] = defaultdict(list)

    for worked in iterate_classified_minutes(
        company=company, start_date=scope.week_start, end_date=max(scope.days), user_ids=scope.user_ids
    ):
        if worked.entry_status != TimeEntry.Status.APPROVED:
            # The default applies to an entry that was edited after `_find_held_weeks` ran.
            held_weeks.setdefault(worked.user_id, HeldWeek(worked.user_id, scope.week_start, 0, 1))
        elif worked.day in scope.days:
            amounts[worked.user_id, worked.day, worked.project_id, worked.cost_code_id].append(
                PayMinutes(worked.regular_minutes, worked.overtime_minutes, worked.double_time_minutes)
            )

    exported_lines = PayrollLine.objects.filter(
        scope.user_condition, company=company, week_start=scope.week_start, day__in=scope.days
    ).values_list(
        "user_id", "day", "project_id", "cost_code_id", "regular_minutes", "overtime_minutes", "double_time_minutes"
    )
    user_ids_exported_in_period = set()
    cost_code_id: UUID | None
    for user_id, day, project_id, cost_code_id, regular, overtime, double_time in exported_lines:
        amounts[user_id, day, project_id, cost_code_id].append(PayMinutes(-regular, -overtime, -double_time))
        if day in period:
            user_ids_exported_in_period.add(user_id)

    lines = []
    for (user_id, day, project_id, cost_code_id), addends in amounts.items():
        if user_id not in held_weeks and any(minutes := sum_minutes(addends)):
            is_adjustment = day not in period or user_id in user_ids_exported_in_period
            lines.append(Line(user_id, scope.week_start, is_adjustment, day, project_id, cost_code_id, minutes))
    return WeekBalance(sorted(lines, key=get_row_key), list(held_weeks.values()))


def _find_changed_weeks(company: Company, exported_periods: list[Period], before: date) -> dict[date, set[UUID]]:
    # A period is extended back to its week's start, because earlier days decide which of its minutes are overtime.
    periods = [
        Period(company.get_week_start(period.start), min(period.end, before - ONE_DAY))
        for period in exported_periods
        if period.start < before
    ]
    markers = filter_change_markers(company, periods).annotate(day=TruncDate("worked_at", tzinfo=company.zone_info))

    user_ids_by_week_start = defaultdict(set)
    for user_id, day in markers.values_list("user_id", "day").distinct():
        user_ids_by_week_start[company.get_week_start(day)].add(user_id)
    return user_ids_by_week_start


def _find_held_weeks(company: Company, scope: WeekScope) -> dict[UUID, HeldWeek]:
    """Entries after the last day in scope hold nothing back, since they cannot reclassify an earlier minute."""
    start, end = get_day_start(company.zone_info, scope.week_start), get_day_end(company.zone_info, max(scope.days))
    entries = TimeEntry.objects.filter(scope.user_condition, company=company).filter_counted()
    counts = (
        entries.filter_overlapping(start, end)
        .exclude(status=TimeEntry.Status.APPROVED)
        .values_list("user_id")
        .annotate(open_count=Count("id", filter=Q(out_at=None)), unapproved_count=Count("out_at"))
    )
    return {user_id: HeldWeek(user_id, scope.week_start, *entry_counts) for user_id, *entry_counts in counts}

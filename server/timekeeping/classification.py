"""The one source of regular, overtime and double-time minutes for timesheets, alerts, analytics and exports."""

from bisect import bisect_right
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from accounts.models import Company
from timekeeping.calendar import DAYS_PER_WEEK, get_day_end, get_day_start, list_days
from timekeeping.models import TimeEntry
from timekeeping.overtime_limits import WeekClassifier, load_overtime_schedule
from timekeeping.worked_time import get_epoch_minute, get_open_entry_end, get_paid_intervals

FETCH_CHUNK_SIZE = 5000


class ClassifiedMinutes(NamedTuple):
    """The minutes of one entry on one day of the company's calendar."""

    user_id: UUID
    entry_id: UUID
    project_id: UUID
    cost_code_id: UUID | None
    day: date
    week_start: date
    entry_status: str
    regular_minutes: int
    overtime_minutes: int
    double_time_minutes: int

    @property
    def worked_minutes(self) -> int:
        return self.regular_minutes + self.overtime_minutes + self.double_time_minutes


@dataclass(kw_only=True)
class MinuteTotals:
    regular_minutes: int = 0
    overtime_minutes: int = 0
    double_time_minutes: int = 0
    worked_minutes: int = 0

    def add_minutes(self, minutes: "ClassifiedMinutes | MinuteTotals") -> None:
        self.regular_minutes += minutes.regular_minutes
        self.overtime_minutes += minutes.overtime_minutes
        self.double_time_minutes += minutes.double_time_minutes
        self.worked_minutes += minutes.worked_minutes


def sum_minutes(rows: Iterable[MinuteTotals]) -> MinuteTotals:
    totals = MinuteTotals()
    for row in rows:
        totals.add_minutes(row)
    return totals


def iterate_classified_minutes(
    *,
    company: Company,
    start_date: date,
    end_date: date,
    user_ids: Iterable[UUID] | None = None,
    include_open: bool = False,
) -> Iterator[ClassifiedMinutes]:
    """Stream the minutes from `start_date` to `end_date` inclusive, by user and then by time, in two queries.

    The caller checks access. Overtime depends on a worker's whole week across projects, so filter the result by
    project or status, never the input. `user_ids` can be a subquery. With `include_open`, open entries count until now.
    """
    if end_date < start_date:
        return

    schedule = load_overtime_schedule(company)
    days = list_days(company.get_week_start(start_date), end_date)
    midnights = [*(get_day_start(company.zone_info, day) for day in days), get_day_end(company.zone_info, end_date)]
    midnight_minutes = [get_epoch_minute(midnight) for midnight in midnights]

    entries = TimeEntry.objects.filter(company=company).filter_counted().filter_overlapping(midnights[0], midnights[-1])
    if user_ids is not None:
        entries = entries.filter(user_id__in=user_ids)
    if not include_open:
        entries = entries.exclude(out_at=None)
    rows = entries.order_by("user_id", "in_at").values_list(
        "user_id", "id", "project_id", "cost_code_id", "status", "in_at", "out_at", "breaks"
    )

    now = timezone.now()
    current_week = None
    for user_id, entry_id, project_id, cost_code_id, status, in_at, out_at, breaks in rows.iterator(FETCH_CHUNK_SIZE):
        intervals = get_paid_intervals(in_at, out_at or get_open_entry_end(in_at, now), breaks)
        for day_index, minutes in _split_at_midnights(intervals, midnight_minutes).items():
            day, week_start = days[day_index], days[day_index - day_index % DAYS_PER_WEEK]
            if current_week != (user_id, week_start):
                current_week = (user_id, week_start)
                classifier = WeekClassifier(schedule.get_limits(week_start))
            pay_classes = classifier.classify_minutes(day, minutes)
            if day >= start_date:
                yield ClassifiedMinutes(
                    user_id, entry_id, project_id, cost_code_id, day, week_start, status, *pay_classes
                )


def _split_at_midnights(intervals: list[tuple[int, int]], midnight_minutes: list[int]) -> dict[int, int]:
    """Map day indexes, in ascending order, to the minutes of `intervals` within them."""
    minutes_by_day_index: dict[int, int] = {}
    for interval_start, interval_end in intervals:
        start, end = max(interval_start, midnight_minutes[0]), min(interval_end, midnight_minutes[-1])
        while start < end:
            day_index = bisect_right(midnight_minutes, start) - 1
            segment_end = min(end, midnight_minutes[day_index + 1])
            minutes_by_day_index[day_index] = minutes_by_day_index.get(day_index, 0) + segment_end - start
            start = segment_end
    return minutes_by_day_index

"""Overtime limits, and their application to one worker's week. `fixtures/overtime_cases.json` also tests the app's."""

from bisect import bisect_right
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from accounts.models import Company, OvertimeRule
from timekeeping.calendar import DAYS_PER_WEEK

SEVENTH_DAY_OVERTIME_MINUTES = 8 * 60


@dataclass(frozen=True)
class MinuteLimits:
    weekly_minutes: int
    daily_minutes: int | None
    daily_double_time_minutes: int | None
    has_seventh_day_rule: bool


class OvertimeSchedule:
    def __init__(self, rules: list[OvertimeRule]) -> None:
        self._effective_dates = [rule.effective_from for rule in rules]
        self._limits = [_convert_rule(rule) for rule in rules]

    def get_limits(self, week_start: date) -> MinuteLimits:
        """Return the limits in effect on `week_start`. The first rule also covers every earlier week."""
        return self._limits[max(bisect_right(self._effective_dates, week_start) - 1, 0)]


def load_overtime_schedule(company: Company) -> OvertimeSchedule:
    return OvertimeSchedule(list(company.overtime_rules.all()))


class WeekClassifier:
    """Classifies one worker's minutes in one week. They must be passed in time order."""

    def __init__(self, limits: MinuteLimits) -> None:
        self._limits = limits
        self._minutes_by_day: dict[date, int] = {}
        self._regular_minutes = 0

    def classify_minutes(self, day: date, minutes: int) -> tuple[int, int, int]:
        """Split the next `minutes` worked on `day` into regular, overtime and double time."""
        earlier_minutes = self._minutes_by_day.get(day, 0)
        self._minutes_by_day[day] = earlier_minutes + minutes

        overtime_limit, double_time_limit = self._limits.daily_minutes, self._limits.daily_double_time_minutes
        if self._limits.has_seventh_day_rule and len(self._minutes_by_day) == DAYS_PER_WEEK:
            overtime_limit, double_time_limit = 0, SEVENTH_DAY_OVERTIME_MINUTES

        below_double_time = _count_within_limit(minutes, earlier_minutes, double_time_limit)
        below_daily_overtime = _count_within_limit(below_double_time, earlier_minutes, overtime_limit)
        regular = _count_within_limit(below_daily_overtime, self._regular_minutes, self._limits.weekly_minutes)
        self._regular_minutes += regular
        return regular, below_double_time - regular, minutes - below_double_time


def _count_within_limit(minutes: int, earlier_minutes: int, limit: int | None) -> int:
    return minutes if limit is None else max(0, min(minutes, limit - earlier_minutes))


def _convert_rule(rule: OvertimeRule) -> MinuteLimits:
    daily_hours, double_time_hours = rule.daily_ot_hours, rule.daily_double_time_hours
    return MinuteLimits(
        weekly_minutes=_convert_to_minutes(rule.weekly_ot_hours),
        daily_minutes=None if daily_hours is None else _convert_to_minutes(daily_hours),
        daily_double_time_minutes=None if double_time_hours is None else _convert_to_minutes(double_time_hours),
        has_seventh_day_rule=rule.seventh_day_rule,
    )


def _convert_to_minutes(hours: Decimal) -> int:
    return int((hours * 60).to_integral_value(ROUND_HALF_UP))

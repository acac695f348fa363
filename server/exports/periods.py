from calendar import monthrange
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise

from common.date_limits import is_supported_date
from common.errors import InvalidFieldError

MAX_PERIOD_DAYS = 366
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True, order=True)
class Period:
    """The days from `start` to `end` inclusive, in the company's zone."""

    start: date
    end: date

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1


def create_period(period_start: date, period_end: date) -> Period:
    """Return the period, or raise `InvalidFieldError` if it cannot be exported."""
    for field, day in (("periodStart", period_start), ("periodEnd", period_end)):
        if not is_supported_date(day):
            raise InvalidFieldError(field, "period_out_of_range", f"{field}={day} is outside the years 1970 to 2199")
    if period_end < period_start:
        detail = f"periodEnd={period_end} is before periodStart={period_start}"
        raise InvalidFieldError("periodEnd", "period_ends_before_start", detail)

    period = Period(period_start, period_end)
    if period.day_count > MAX_PERIOD_DAYS:
        detail = f"The period has {period.day_count} days, expected at most {MAX_PERIOD_DAYS}"
        raise InvalidFieldError("periodEnd", "period_too_long", detail)
    return period


def merge_periods(periods: Iterable[Period]) -> list[Period]:
    """Join the periods that overlap or adjoin, and return them in date order."""
    merged: list[Period] = []
    for period in sorted(periods):
        if merged and period.start <= merged[-1].end + ONE_DAY:
            merged[-1] = Period(merged[-1].start, max(merged[-1].end, period.end))
        else:
            merged.append(period)
    return merged


def list_gaps(periods: Iterable[Period]) -> list[Period]:
    """Return the days that lie between `periods` and belong to none."""
    return [Period(earlier.end + ONE_DAY, later.start - ONE_DAY) for earlier, later in pairwise(merge_periods(periods))]


def get_following_period(period: Period) -> Period:
    """Return the next month or half month if `period` is one, and otherwise the next period of equal length."""
    start = period.end + ONE_DAY
    month_end = start.replace(day=monthrange(start.year, start.month)[1])
    if period.day_count <= 31:
        match period.start.day, start.day:
            case (1, 1) | (1, 16):
                return Period(start, month_end)
            case (16, 1):
                return Period(start, start.replace(day=15))
    return Period(start, period.end + timedelta(days=period.day_count))

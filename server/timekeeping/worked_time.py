"""Worked minutes of one entry. The app has an offline twin; `fixtures/worked_time_cases.json` tests both."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import models

AUTO_CLOSE_DURATION = timedelta(hours=14)
MAX_ENTRY_DURATION = timedelta(hours=24)


class BreakType(models.TextChoices):
    MEAL = "meal"
    REST = "rest"


@dataclass(frozen=True)
class Break:
    start: datetime
    end: datetime | None = None
    type: str = BreakType.MEAL
    # True when `end` comes from the unended-break rule, so a late `break_end` punch may still replace it.
    is_auto_ended: bool = False

    @property
    def is_paid(self) -> bool:
        return self.type == BreakType.REST


def get_epoch_minute(instant: datetime) -> int:
    """Truncate `instant` to whole minutes since the Unix epoch."""
    return int(instant.timestamp() // 60)


def count_minutes(start: datetime, end: datetime) -> int:
    return get_epoch_minute(end) - get_epoch_minute(start)


def get_open_entry_end(in_at: datetime, now: datetime) -> datetime:
    """Return the instant up to which an open entry counts at `now`."""
    return min(now, in_at + AUTO_CLOSE_DURATION)


def get_paid_intervals(in_at: datetime, out_at: datetime, breaks: Iterable[Break]) -> list[tuple[int, int]]:
    """Return the half-open epoch-minute intervals left after subtracting unpaid `breaks`, which are in time order."""
    start_minute, out_minute = get_epoch_minute(in_at), get_epoch_minute(out_at)
    intervals = []
    for entry_break in breaks:
        if not entry_break.is_paid:
            intervals.append((start_minute, min(get_epoch_minute(entry_break.start), out_minute)))
            start_minute = get_epoch_minute(entry_break.end or out_at)
    intervals.append((start_minute, out_minute))
    return [(start, end) for start, end in intervals if start < end]


def calculate_worked_minutes(in_at: datetime, out_at: datetime, breaks: Iterable[Break]) -> int:
    return sum(end - start for start, end in get_paid_intervals(in_at, out_at, breaks))

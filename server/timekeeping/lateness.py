"""The `late_clock_in` flag. A shift start is a wall-clock time in the project's zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from timekeeping.calendar import get_day_bounds
from timekeeping.models import Flag, TimeEntry
from timekeeping.worked_time import count_minutes


def get_shift_day_bounds(entry: TimeEntry) -> tuple[datetime, datetime]:
    """Return the start and the exclusive end of the day on which `entry` starts."""
    zone = ZoneInfo(entry.project.time_zone)
    day = entry.in_at.astimezone(zone).date()
    return get_day_bounds(zone, day)


def refresh_late_flag(entry: TimeEntry) -> None:
    """Set or clear the flag of `entry`, which is the first of its day."""
    zone = ZoneInfo(entry.project.time_zone)
    shift_start = datetime.combine(entry.in_at.astimezone(zone).date(), entry.project.shift_start, zone)
    minutes = count_minutes(shift_start, entry.in_at)
    _set_late_minutes(entry, minutes if minutes > entry.user.get_company().late_grace_min else 0)


def clear_later_late_flags(entry: TimeEntry, same_day_entries: list[TimeEntry]) -> None:
    """An entry is no longer its day's first once the earlier `entry` arrives."""
    for other_entry in same_day_entries:
        if other_entry.late_minutes and other_entry.in_at > entry.in_at:
            _set_late_minutes(other_entry, 0)
            other_entry.save(update_fields=["flags", "late_minutes"])


def _set_late_minutes(entry: TimeEntry, minutes: int) -> None:
    entry.late_minutes = minutes
    entry.set_flag(Flag.LATE_CLOCK_IN, minutes > 0)

"""In-memory changes to an entry's times, breaks and the flags that follow from them. Callers save the entry."""

from dataclasses import replace
from datetime import datetime, timedelta

from common.errors import ConflictError
from timekeeping.models import Flag, TimeEntry
from timekeeping.worked_time import Break, count_minutes

UNENDED_BREAK_DURATION = timedelta(minutes=30)
MAX_SHORT_MEAL_MINUTES = 20


def start_break(entry: TimeEntry, break_type: str, punched_at: datetime) -> None:
    start = _clamp_to_last_punch(entry, punched_at)
    _auto_end_break(entry, start)
    entry.breaks = [*entry.breaks, Break(start=start, type=break_type)]
    _fit_entry_to_break(entry, start)


def end_break(entry: TimeEntry, punched_at: datetime) -> None:
    if not _has_unended_break(entry):
        raise ConflictError("no_open_break", f"entry_id={entry.id} has no break to end")

    end = _clamp_to_last_punch(entry, punched_at)
    entry.breaks = [*entry.breaks[:-1], replace(entry.breaks[-1], end=end, is_auto_ended=False)]
    _fit_entry_to_break(entry, end)


def close_entry(entry: TimeEntry, punched_at: datetime) -> None:
    """Set `out_at`, never before `in_at`, and cut the breaks to fit."""
    if punched_at < _get_last_punch_time(entry):
        entry.set_flag(Flag.CLOCK_SKEW)
    out_at = entry.out_at = max(punched_at, entry.in_at)

    _auto_end_break(entry, out_at)
    entry.breaks = [
        replace(entry_break, end=min(entry_break.end or out_at, out_at))
        for entry_break in entry.breaks
        if entry_break.start <= out_at
    ]
    refresh_break_flags(entry)


def refresh_break_flags(entry: TimeEntry) -> None:
    meal_lengths = [
        count_minutes(entry_break.start, entry_break.end)
        for entry_break in entry.breaks
        if entry_break.end and not entry_break.is_paid
    ]
    entry.set_flag(Flag.SHORT_MEAL, any(minutes <= MAX_SHORT_MEAL_MINUTES for minutes in meal_lengths))
    entry.set_flag(Flag.OPEN_BREAK, any(entry_break.is_auto_ended for entry_break in entry.breaks))


def _has_unended_break(entry: TimeEntry) -> bool:
    return entry.is_on_break or (bool(entry.breaks) and entry.breaks[-1].is_auto_ended)


def _auto_end_break(entry: TimeEntry, latest_end: datetime) -> None:
    if _has_unended_break(entry):
        end = min(entry.breaks[-1].start + UNENDED_BREAK_DURATION, latest_end)
        entry.breaks = [*entry.breaks[:-1], replace(entry.breaks[-1], end=end, is_auto_ended=True)]


def _get_last_punch_time(entry: TimeEntry) -> datetime:
    if not entry.breaks:
        return entry.in_at
    last_break = entry.breaks[-1]
    return last_break.end if last_break.end and not last_break.is_auto_ended else last_break.start


def _clamp_to_last_punch(entry: TimeEntry, punched_at: datetime) -> datetime:
    last_punch_time = _get_last_punch_time(entry)
    if punched_at < last_punch_time:
        entry.set_flag(Flag.CLOCK_SKEW)
    return max(punched_at, last_punch_time)


def _fit_entry_to_break(entry: TimeEntry, punched_at: datetime) -> None:
    """A break punch can reach an entry that is already closed: after an auto-close, or when a PM applies it."""
    if entry.out_at is None:
        refresh_break_flags(entry)
    else:
        close_entry(entry, max(entry.out_at, punched_at))

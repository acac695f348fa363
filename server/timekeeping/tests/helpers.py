from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.worked_time import Break

MONDAY = "2026-10-05"
TUESDAY = "2026-10-06"


def parse_local_time(time_of_day, day=MONDAY):
    """Return the UTC instant of a wall-clock time in America/Chicago."""
    return datetime.fromisoformat(f"{day}T{time_of_day}").replace(tzinfo=ZoneInfo("America/Chicago")).astimezone(UTC)


def format_local_time(time_of_day, day=MONDAY):
    """Return the instant as the API writes it."""
    return parse_local_time(time_of_day, day).isoformat().replace("+00:00", "Z")


def build_break(start, end, **fields):
    return Break(start=parse_local_time(start), end=end and parse_local_time(end), **fields)


def create_entry(user, project, start="07:00", end="15:00", day=MONDAY, **fields):
    out_at = end and parse_local_time(end, day)
    return TimeEntryFactory(user=user, project=project, in_at=parse_local_time(start, day), out_at=out_at, **fields)

"""Days and weeks. Instants are returned in UTC, since arithmetic within one `ZoneInfo` is wall-clock arithmetic."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from accounts.models import Company

DAYS_PER_WEEK = 7


def get_local_date(company: Company, instant: datetime) -> date:
    return instant.astimezone(company.zone_info).date()


def get_week_end(week_start: date) -> date:
    """Return the last day of the week."""
    return week_start + timedelta(days=DAYS_PER_WEEK - 1)


def list_days(start_date: date, end_date: date) -> list[date]:
    """Return every day from `start_date` to `end_date` inclusive."""
    return [start_date + timedelta(days=offset) for offset in range((end_date - start_date).days + 1)]


def get_day_start(zone: ZoneInfo, day: date) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def get_day_end(zone: ZoneInfo, day: date) -> datetime:
    """Return the exclusive end of `day`."""
    return get_day_start(zone, day + timedelta(days=1))


def get_day_bounds(zone: ZoneInfo, day: date) -> tuple[datetime, datetime]:
    return get_day_start(zone, day), get_day_end(zone, day)


def get_week_bounds(zone: ZoneInfo, week_start: date) -> tuple[datetime, datetime]:
    return get_day_start(zone, week_start), get_day_end(zone, get_week_end(week_start))

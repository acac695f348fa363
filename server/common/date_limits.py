"""The range of accepted dates, within which day and week arithmetic cannot overflow."""

from datetime import UTC, date, datetime

EARLIEST_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


def is_supported_date(day: date) -> bool:
    return EARLIEST_TIMESTAMP.date() <= day < LATEST_TIMESTAMP.date()

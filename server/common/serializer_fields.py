from datetime import UTC, datetime

from rest_framework import serializers

EARLIEST_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


class TimestampField(serializers.DateTimeField):
    """An instant with an explicit UTC offset, in a range where date arithmetic cannot overflow."""

    default_error_messages = {
        "offset_required": "Timestamp has no UTC offset.",
        "out_of_range": "Timestamp is outside the years 1970 to 2199.",
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            self.fail("offset_required")
        if not EARLIEST_TIMESTAMP <= value < LATEST_TIMESTAMP:
            self.fail("out_of_range")
        return value.astimezone(UTC)

from datetime import UTC, date, datetime
from functools import partial
from typing import Any

from rest_framework import serializers

from common.date_limits import EARLIEST_TIMESTAMP, LATEST_TIMESTAMP, is_supported_date

create_latitude_field = partial(serializers.FloatField, min_value=-90, max_value=90)
create_longitude_field = partial(serializers.FloatField, min_value=-180, max_value=180)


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


class CalendarDateField(serializers.DateField):
    default_error_messages = {"out_of_range": "Date is outside the years 1970 to 2199."}

    def to_internal_value(self, value: Any) -> date:
        day = super().to_internal_value(value)
        if not is_supported_date(day):
            self.fail("out_of_range")
        return day

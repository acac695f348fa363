from datetime import date
from typing import Any

from rest_framework import serializers

from common.serializer_fields import EARLIEST_TIMESTAMP, LATEST_TIMESTAMP
from common.text import MAX_REASON_LENGTH
from timekeeping.models import Flag


class ReasonField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_REASON_LENGTH, **kwargs)


class CalendarDateField(serializers.DateField):
    """A date in a range where week arithmetic cannot overflow."""

    default_error_messages = {"out_of_range": "Date is outside the years 1970 to 2199."}

    def to_internal_value(self, value: Any) -> date:
        day = super().to_internal_value(value)
        if not EARLIEST_TIMESTAMP.date() <= day < LATEST_TIMESTAMP.date():
            self.fail("out_of_range")
        return day


class FlagListField(serializers.ListField):
    child = serializers.ChoiceField(Flag.choices)

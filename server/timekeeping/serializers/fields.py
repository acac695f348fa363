from typing import Any

from rest_framework import serializers

from common.text import MAX_REASON_LENGTH
from timekeeping.models import Flag


class ReasonField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_REASON_LENGTH, **kwargs)


class FlagListField(serializers.ListField):
    child = serializers.ChoiceField(Flag.choices)

from rest_framework import serializers

from common.serializer_fields import CalendarDateField
from timekeeping.serializers.fields import ReasonField


class ReviewItemSerializer(serializers.Serializer):
    """The fields shared by records that wait for a PM's decision."""

    id = serializers.UUIDField()
    userId = serializers.UUIDField(source="user_id")
    userName = serializers.CharField(source="user.full_name")
    createdAt = serializers.DateTimeField(source="created_at")
    resolvedAt = serializers.DateTimeField(source="resolved_at", allow_null=True)
    resolvedByName = serializers.CharField(source="resolved_by.full_name", allow_null=True)
    resolutionReason = serializers.CharField(source="resolution_reason")


class CorrectionRequestSerializer(ReviewItemSerializer):
    """A worker's report about an entry, or about a day with missing time."""

    entryId = serializers.UUIDField(source="entry_id", allow_null=True)
    date = serializers.DateField()
    message = serializers.CharField()


class CorrectionInputSerializer(serializers.Serializer):
    entryId = serializers.UUIDField(source="entry_id", required=False, allow_null=True)
    date = CalendarDateField(source="day", required=False, help_text="Required without entryId.")
    message = ReasonField()


class ResolutionSerializer(serializers.Serializer):
    reason = ReasonField()

from typing import Any

from rest_framework import serializers

from common.serializer_fields import TimestampField
from timekeeping.models import Punch, TimeEntry, TimeEntryRevision
from timekeeping.serializers.fields import FlagListField, ReasonField
from timekeeping.services.approval import SkipCode
from timekeeping.worked_time import Break, BreakType

MAX_BREAK_COUNT = 50
MAX_APPROVAL_COUNT = 5000


class BreakSerializer(serializers.Serializer):
    type = serializers.ChoiceField(BreakType.choices, help_text="A meal is unpaid and a rest is paid.")
    start = serializers.DateTimeField()
    end = serializers.DateTimeField(allow_null=True)


class TimeEntrySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    userId = serializers.UUIDField(source="user_id")
    userName = serializers.CharField(source="user.full_name")
    projectId = serializers.UUIDField(source="project_id")
    projectName = serializers.CharField(source="project.name")
    costCodeId = serializers.UUIDField(source="cost_code_id", allow_null=True)
    costCode = serializers.CharField(source="cost_code.code", allow_null=True)
    costCodeName = serializers.CharField(source="cost_code.name", allow_null=True)
    inAt = serializers.DateTimeField(source="in_at")
    outAt = serializers.DateTimeField(source="out_at", allow_null=True)
    breaks = BreakSerializer(many=True)
    workedMinutes = serializers.IntegerField(source="worked_minutes")
    status = serializers.ChoiceField(TimeEntry.Status.choices)
    flags = FlagListField()
    needsReview = serializers.BooleanField(source="needs_review")
    lateMinutes = serializers.IntegerField(source="late_minutes")
    inLat = serializers.FloatField(source="clock_in_punch.lat", allow_null=True)
    inLng = serializers.FloatField(source="clock_in_punch.lng", allow_null=True)
    inAccuracyM = serializers.FloatField(source="clock_in_punch.accuracy_m", allow_null=True)
    inDistanceM = serializers.FloatField(source="clock_in_punch.distance_m", allow_null=True)
    faceScoreIn = serializers.FloatField(source="clock_in_punch.face_score", allow_null=True)
    deviceId = serializers.CharField(source="clock_in_punch.device_id", allow_null=True)
    outLat = serializers.FloatField(source="clock_out_punch.lat", allow_null=True)
    outLng = serializers.FloatField(source="clock_out_punch.lng", allow_null=True)
    outAccuracyM = serializers.FloatField(source="clock_out_punch.accuracy_m", allow_null=True)
    outDistanceM = serializers.FloatField(source="clock_out_punch.distance_m", allow_null=True)
    faceScoreOut = serializers.FloatField(source="clock_out_punch.face_score", allow_null=True)
    editReason = serializers.SerializerMethodField("get_edit_reason")
    editedBy = serializers.UUIDField(source="edited_by_id", allow_null=True)
    voidedAt = serializers.DateTimeField(source="voided_at", allow_null=True)
    version = serializers.IntegerField()

    def get_edit_reason(self, entry: TimeEntry) -> str | None:
        return entry.edit_reason or None


class PunchSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(Punch.Type.choices)
    method = serializers.ChoiceField(Punch.Method.choices)
    punchedAt = serializers.DateTimeField(source="punched_at")
    deviceCreatedAt = serializers.DateTimeField(source="device_created_at")
    receivedAt = serializers.DateTimeField(source="received_at")
    isOffline = serializers.BooleanField(source="is_offline")
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    accuracyM = serializers.FloatField(source="accuracy_m", allow_null=True)
    isMocked = serializers.BooleanField(source="is_mocked")
    distanceM = serializers.FloatField(source="distance_m", allow_null=True)
    radiusM = serializers.IntegerField(source="radius_m", allow_null=True)
    faceScore = serializers.FloatField(source="face_score", allow_null=True)
    recordedBy = serializers.UUIDField(source="recorded_by_id")
    recordedByName = serializers.CharField(source="recorded_by.full_name")
    reason = serializers.CharField()


class TimeEntrySnapshotSerializer(serializers.Serializer):
    projectId = serializers.UUIDField()
    projectName = serializers.CharField()
    costCodeId = serializers.UUIDField(allow_null=True)
    costCodeName = serializers.CharField(allow_null=True)
    inAt = serializers.DateTimeField()
    outAt = serializers.DateTimeField(allow_null=True)
    breaks = BreakSerializer(many=True)
    status = serializers.ChoiceField(TimeEntry.Status.choices)
    workedMinutes = serializers.IntegerField()


class TimeEntryRevisionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(TimeEntryRevision.Action.choices)
    createdAt = serializers.DateTimeField(source="created_at")
    changedBy = serializers.UUIDField(source="changed_by_id", allow_null=True)
    changedByName = serializers.CharField(source="changed_by.full_name", allow_null=True)
    reason = serializers.CharField()
    before = TimeEntrySnapshotSerializer(allow_null=True)
    after = TimeEntrySnapshotSerializer()


class TimeEntryDetailSerializer(TimeEntrySerializer):
    punches = PunchSerializer(many=True)
    revisions = TimeEntryRevisionSerializer(many=True, help_text="Oldest first.")


class TimeEntryQuerySerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="user_id", required=False)
    projectId = serializers.UUIDField(source="project_id", required=False)
    costCodeId = serializers.UUIDField(source="cost_code_id", required=False)
    status = serializers.ChoiceField(TimeEntry.Status.choices, required=False)
    needsReview = serializers.BooleanField(source="needs_review", required=False)
    includeVoided = serializers.BooleanField(source="include_voided", required=False)

    def get_fields(self) -> dict[str, serializers.Field]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            **super().get_fields(),
            "from": TimestampField(source="start", required=False, help_text="Entries that end after this instant."),
            "to": TimestampField(source="end", required=False, help_text="Entries that start before this instant."),
        }


class BreakInputSerializer(serializers.Serializer):
    type = serializers.ChoiceField(BreakType.choices, required=False, help_text="Defaults to an unpaid meal.")
    start = TimestampField()
    end = TimestampField(allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> Break:
        return Break(**attrs)


class AddTimeEntrySerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="user_id")
    projectId = serializers.UUIDField(source="project_id")
    costCodeId = serializers.UUIDField(source="cost_code_id", required=False, allow_null=True)
    inAt = TimestampField(source="in_at")
    outAt = TimestampField(source="out_at")
    breaks = serializers.ListField(child=BreakInputSerializer(), required=False, max_length=MAX_BREAK_COUNT)
    editReason = ReasonField(source="edit_reason")


class TimeEntryVersionSerializer(serializers.Serializer):
    version = serializers.IntegerField(help_text="The version that the caller read. Any other gets 409.")


class VoidTimeEntrySerializer(TimeEntryVersionSerializer):
    editReason = ReasonField(source="edit_reason")


class EditTimeEntrySerializer(VoidTimeEntrySerializer):
    projectId = serializers.UUIDField(source="project_id")
    costCodeId = serializers.UUIDField(source="cost_code_id", allow_null=True)
    inAt = TimestampField(source="in_at")
    outAt = TimestampField(source="out_at", allow_null=True, help_text="Null leaves an open entry open.")
    breaks = serializers.ListField(child=BreakInputSerializer(), max_length=MAX_BREAK_COUNT)


class BulkApprovalSerializer(serializers.Serializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_APPROVAL_COUNT)


class SkippedEntrySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    code = serializers.ChoiceField([code.value for code in SkipCode])


class ApprovalResultSerializer(serializers.Serializer):
    approvedIds = serializers.ListField(source="approved_ids", child=serializers.UUIDField())
    skipped = SkippedEntrySerializer(many=True)

from functools import partial

from rest_framework import serializers

from common.serializer_fields import TimestampField, create_latitude_field, create_longitude_field
from sync.item_types import ItemSerializer
from timekeeping.models import HelpRequest
from timekeeping.serializers.fields import ReasonField
from timekeeping.worked_time import BreakType

# A cosine computed in single precision can exceed 1 by a rounding error.
MAX_FACE_SCORE = 1.0001

create_face_score_field = partial(
    serializers.FloatField, source="face_score", min_value=-MAX_FACE_SCORE, max_value=MAX_FACE_SCORE
)
create_accuracy_field = partial(serializers.FloatField, source="accuracy_m", min_value=0)


class RequiredFixSerializer(serializers.Serializer):
    lat = create_latitude_field()
    lng = create_longitude_field()
    accuracyM = create_accuracy_field()
    isMocked = serializers.BooleanField(source="is_mocked", required=False)


class OptionalFixSerializer(RequiredFixSerializer):
    lat = create_latitude_field(required=False, allow_null=True)
    lng = create_longitude_field(required=False, allow_null=True)
    accuracyM = create_accuracy_field(required=False, allow_null=True)


class JobSerializer(serializers.Serializer):
    entryId = serializers.UUIDField(source="entry_id")
    projectId = serializers.UUIDField(source="project_id")
    costCodeId = serializers.UUIDField(source="cost_code_id", required=False, allow_null=True)


class ForemanRecordSerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="user_id")
    reason = ReasonField()
    punchedAt = TimestampField(source="stated_at", required=False, help_text="Defaults to the time of the item.")


class ClockInItemSerializer(ItemSerializer, JobSerializer, RequiredFixSerializer):
    item_type = "clock_in"
    faceScore = create_face_score_field()


class ClockOutItemSerializer(ItemSerializer, OptionalFixSerializer):
    item_type = "clock_out"
    entryId = serializers.UUIDField(source="entry_id")
    faceScore = create_face_score_field()


class BreakStartItemSerializer(ItemSerializer):
    item_type = "break_start"
    entryId = serializers.UUIDField(source="entry_id")
    breakType = serializers.ChoiceField(BreakType.choices, source="break_type")


class BreakEndItemSerializer(ItemSerializer):
    item_type = "break_end"
    entryId = serializers.UUIDField(source="entry_id")


class SwitchJobItemSerializer(ItemSerializer, JobSerializer, OptionalFixSerializer):
    """The fix and `faceScore` are required when `projectId` differs from the current entry's."""

    item_type = "switch_job"
    newEntryId = serializers.UUIDField(source="new_entry_id")
    faceScore = create_face_score_field(required=False, allow_null=True)


class CrewClockInItemSerializer(ClockInItemSerializer):
    item_type = "crew_clock_in"
    userId = serializers.UUIDField(source="user_id")


class CrewClockOutItemSerializer(ItemSerializer, OptionalFixSerializer):
    item_type = "crew_clock_out"
    userId = serializers.UUIDField(source="user_id")
    faceScore = create_face_score_field()


class CrewBreakStartItemSerializer(ItemSerializer):
    item_type = "crew_break_start"
    userId = serializers.UUIDField(source="user_id")
    breakType = serializers.ChoiceField(BreakType.choices, source="break_type")


class CrewBreakEndItemSerializer(ItemSerializer):
    item_type = "crew_break_end"
    userId = serializers.UUIDField(source="user_id")


class ForemanClockInItemSerializer(ItemSerializer, JobSerializer, ForemanRecordSerializer):
    item_type = "foreman_clock_in"


class ForemanClockOutItemSerializer(ItemSerializer, ForemanRecordSerializer):
    item_type = "foreman_clock_out"


class OutsideFenceAttemptItemSerializer(ItemSerializer, RequiredFixSerializer):
    item_type = "outside_fence_attempt"
    projectId = serializers.UUIDField(source="project_id")
    userId = serializers.UUIDField(source="user_id", required=False, help_text="The worker, in crew mode.")


class FaceMismatchItemSerializer(ItemSerializer):
    """Sent once, after the third failed face check."""

    item_type = "face_mismatch"
    projectId = serializers.UUIDField(source="project_id", required=False, allow_null=True)
    userId = serializers.UUIDField(source="user_id", required=False, help_text="The worker, in crew mode.")
    faceScore = create_face_score_field()


class HelpRequestItemSerializer(ItemSerializer):
    item_type = "help_request"
    projectId = serializers.UUIDField(source="project_id")
    punchType = serializers.ChoiceField(HelpRequest.PunchType.choices, source="punch_type")
    cause = serializers.ChoiceField(HelpRequest.Cause.choices)
    firstAttemptAt = TimestampField(source="first_attempt_at")

from datetime import UTC
from functools import partial

from rest_framework import serializers

from timekeeping.models import BlockedAttempt, HelpRequest
from timekeeping.serializers.fields import FlagListField
from timekeeping.services.crew_status import CrewState

# By default DRF looks up the active time zone for each value, which takes a third of a member's serialization.
create_utc_field = partial(serializers.DateTimeField, default_timezone=UTC)


class HelpRequestSerializer(serializers.Serializer):
    punchType = serializers.ChoiceField(HelpRequest.PunchType.choices, source="punch_type")
    cause = serializers.ChoiceField(HelpRequest.Cause.choices)
    firstAttemptAt = serializers.DateTimeField(source="first_attempt_at")


class BlockedAttemptSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(BlockedAttempt.Kind.choices)
    attemptedAt = serializers.DateTimeField(source="attempted_at")
    distanceM = serializers.FloatField(source="distance_m", allow_null=True)


class CrewMemberSerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="user.id")
    name = serializers.CharField(source="user.full_name")
    trade = serializers.CharField(source="user.trade")
    lastSyncAt = create_utc_field(source="user.last_sync_at", allow_null=True)
    state = serializers.ChoiceField([state.value for state in CrewState])
    entryId = serializers.UUIDField(source="last_entry.id", allow_null=True, help_text="Today's latest entry.")
    inAt = create_utc_field(source="first_entry.in_at", allow_null=True, help_text="Today's first clock-in.")
    lastInAt = create_utc_field(source="last_entry.in_at", allow_null=True)
    outAt = create_utc_field(source="last_entry.out_at", allow_null=True)
    workedMinutes = serializers.IntegerField(source="worked_minutes")
    lateMinutes = serializers.IntegerField(source="late_minutes")
    flags = FlagListField()
    helpRequest = HelpRequestSerializer(source="help_request", allow_null=True)
    blockedAttempt = BlockedAttemptSerializer(source="blocked_attempt", allow_null=True)
    needsAttention = serializers.BooleanField(source="needs_attention")


class CrewStatusSerializer(serializers.Serializer):
    projectId = serializers.UUIDField(source="project.id")
    projectName = serializers.CharField(source="project.name")
    date = serializers.DateField()
    workingCount = serializers.IntegerField(source="counts.working")
    onBreakCount = serializers.IntegerField(source="counts.on_break")
    notInCount = serializers.IntegerField(source="counts.not_in")
    clockedOutCount = serializers.IntegerField(source="counts.clocked_out")
    members = CrewMemberSerializer(many=True, help_text="Exceptions first.")

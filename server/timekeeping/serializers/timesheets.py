from rest_framework import serializers

from common.serializer_fields import CalendarDateField


class TimesheetQuerySerializer(serializers.Serializer):
    weekStart = CalendarDateField(source="week_start", required=False, help_text="Any day of the week; default today.")
    userId = serializers.UUIDField(source="user_id", required=False)
    projectId = serializers.UUIDField(
        source="project_id", required=False, help_text="Selects people; their minutes still span every project."
    )
    search = serializers.CharField(required=False, allow_blank=True, max_length=120)


class MinuteTotalsSerializer(serializers.Serializer):
    regularMinutes = serializers.IntegerField(source="regular_minutes")
    overtimeMinutes = serializers.IntegerField(source="overtime_minutes")
    doubleTimeMinutes = serializers.IntegerField(source="double_time_minutes")
    workedMinutes = serializers.IntegerField(source="worked_minutes")


class TimesheetDaySerializer(MinuteTotalsSerializer):
    date = serializers.DateField()
    needsReview = serializers.BooleanField(source="needs_review")
    hasOpenEntry = serializers.BooleanField(source="has_open_entry")


class TimesheetSerializer(MinuteTotalsSerializer):
    userId = serializers.UUIDField(source="user.id")
    userName = serializers.CharField(source="user.full_name")
    trade = serializers.CharField(source="user.trade")
    weekStart = serializers.DateField(source="week_start")
    days = TimesheetDaySerializer(many=True)
    entryCount = serializers.IntegerField(source="entry_count")
    openEntryCount = serializers.IntegerField(source="open_entry_count")
    flaggedEntryCount = serializers.IntegerField(source="flagged_entry_count")
    approvedEntryCount = serializers.IntegerField(source="approved_entry_count")
    approvableEntryIds = serializers.ListField(source="approvable_entry_ids", child=serializers.UUIDField())
    signedOffAt = serializers.DateTimeField(source="signed_off_at", allow_null=True)


class WeekSignOffSerializer(serializers.Serializer):
    weekStart = CalendarDateField(source="week_start")
    signedOffAt = serializers.DateTimeField(source="created_at", read_only=True)

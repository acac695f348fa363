from rest_framework import serializers

from analytics.periods import DAY_COUNTS, DEFAULT_DAY_COUNT
from analytics.services.hours import HoursSubset
from common.serializer_fields import CalendarDateField
from projects.serializers import CostCodeSerializer
from timekeeping.serializers.timesheets import MinuteTotalsSerializer


class PeriodQuerySerializer(serializers.Serializer):
    days = serializers.ChoiceField(DAY_COUNTS, source="day_count", default=DEFAULT_DAY_COUNT, help_text="Ending today.")


class WorkerHoursQuerySerializer(serializers.Serializer):
    week = CalendarDateField(required=False, help_text="Any day of one of the period's weeks.")
    costCodeId = serializers.UUIDField(source="cost_code_id", required=False)
    subset = serializers.ChoiceField(HoursSubset.values, required=False)


class WeekHoursSerializer(MinuteTotalsSerializer):
    startDate = serializers.DateField(source="start_date")
    endDate = serializers.DateField(source="end_date")


class CostCodeHoursSerializer(MinuteTotalsSerializer):
    costCode = CostCodeSerializer(source="cost_code", allow_null=True)


class WorkerHoursSerializer(MinuteTotalsSerializer):
    userId = serializers.UUIDField(source="user.id")
    userName = serializers.CharField(source="user.full_name")
    trade = serializers.CharField(source="user.trade")


class ProjectSummarySerializer(serializers.Serializer):
    startDate = serializers.DateField(source="period.start_date")
    endDate = serializers.DateField(source="period.end_date")
    totals = MinuteTotalsSerializer()
    weeks = WeekHoursSerializer(many=True)
    costCodes = CostCodeHoursSerializer(source="cost_codes", many=True)
    laborCostCents = serializers.IntegerField(
        source="labor_cost_cents", allow_null=True, help_text="Null when withheld, or when no minute has a pay rate."
    )
    isLaborCostWithheld = serializers.BooleanField(source="is_labor_cost_withheld")
    unratedMinutes = serializers.IntegerField(source="unrated_minutes")
    billedCents = serializers.IntegerField(source="billed_cents")
    photoCount = serializers.IntegerField(source="photo_count")
    openIssueCount = serializers.IntegerField(source="open_issue_count")
    overtimeShare = serializers.FloatField(source="overtime_share", allow_null=True)
    onTimeRate = serializers.FloatField(source="on_time_rate", allow_null=True)


class LateArrivalSerializer(serializers.Serializer):
    entryId = serializers.UUIDField(source="id")
    userName = serializers.CharField(source="user.full_name")
    inAt = serializers.DateTimeField(source="in_at")
    lateMinutes = serializers.IntegerField(source="late_minutes")


class BilledTicketSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    date = serializers.DateField()
    description = serializers.CharField()
    grandTotalCents = serializers.IntegerField(source="pricing.grand_total_cents")

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from accounts.authentication import get_actor
from accounts.models import Language, Weekday
from accounts.roles import Role
from accounts.services.overtime_rules import OVERTIME_PRESETS
from common.serializer_fields import CalendarDateField

MAX_HOURLY_RATE_CENTS = 1_000_000


class RoleRestrictedSerializer(serializers.Serializer):
    """Returns null for each field in `minimum_roles` that the requesting user's role may not read."""

    minimum_roles: dict[str, Role]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        actor = get_actor(self.context["request"])
        hidden_fields = {name: None for name, role in self.minimum_roles.items() if not actor.has_role(role)}
        return {**super().to_representation(instance), **hidden_fields}


class HoursField(serializers.DecimalField):
    def __init__(self, *, max_hours: int, **kwargs: Any) -> None:
        super().__init__(max_digits=5, decimal_places=2, min_value=Decimal(1), max_value=Decimal(max_hours), **kwargs)


class EmailCodeSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254)
    language = serializers.ChoiceField(Language.choices, required=False)


class VerifyCodeSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254, required=False, allow_null=True, allow_blank=True)
    code = serializers.CharField(max_length=30)
    language = serializers.ChoiceField(Language.choices, required=False)


class TokenSerializer(serializers.Serializer):
    token = serializers.CharField(source="key")


class OfficeCodeSerializer(serializers.Serializer):
    code = serializers.CharField()
    expiresAt = serializers.DateTimeField(source="expires_at")


class OvertimeLimitsSerializer(serializers.Serializer):
    weeklyOTHours = HoursField(source="weekly_ot_hours", max_hours=168)
    dailyOTHours = HoursField(source="daily_ot_hours", max_hours=24, allow_null=True)
    dailyDoubleTimeHours = HoursField(source="daily_double_time_hours", max_hours=24, allow_null=True)
    seventhDayRule = serializers.BooleanField(source="seventh_day_rule")


class OptionalOvertimeLimitsSerializer(OvertimeLimitsSerializer):
    """Collects the given limits under `limits`, as keyword arguments for `OvertimeLimits`."""

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for name in OvertimeLimitsSerializer().get_fields():
            fields[name].required = False
            fields[name].source = f"limits.{fields[name].source}"
        return fields


class OvertimeRuleSerializer(OvertimeLimitsSerializer):
    id = serializers.UUIDField()
    effectiveFrom = serializers.DateField(source="effective_from")


class OvertimeRuleInputSerializer(OptionalOvertimeLimitsSerializer):
    effectiveFrom = CalendarDateField(source="effective_from", required=False)


class OvertimePresetsSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {name: OvertimeLimitsSerializer() for name in OVERTIME_PRESETS}


class CompanySettingsSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    timeZone = serializers.CharField(source="time_zone", max_length=64)
    weekStartDay = serializers.ChoiceField(Weekday.choices, source="week_start_day")
    lateGraceMin = serializers.IntegerField(source="late_grace_min", min_value=0, max_value=120)


class CompanySerializer(CompanySettingsSerializer):
    """The top-level overtime limits are those of the current week."""

    id = serializers.UUIDField()
    calendarLockedAt = serializers.DateTimeField(source="calendar_locked_at", allow_null=True)
    overtimeRules = OvertimeRuleSerializer(source="overtime_rules", many=True)
    weeklyOTHours = serializers.FloatField(source="current_overtime_rule.weekly_ot_hours")
    dailyOTHours = serializers.FloatField(source="current_overtime_rule.daily_ot_hours", allow_null=True)


class PayRateSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    effectiveFrom = serializers.DateField(source="effective_from")
    hourlyRateCents = serializers.IntegerField(source="hourly_rate_cents")


class PayRateInputSerializer(serializers.Serializer):
    effectiveFrom = CalendarDateField(source="effective_from", required=False)
    hourlyRateCents = serializers.IntegerField(source="hourly_rate_cents", min_value=1, max_value=MAX_HOURLY_RATE_CENTS)

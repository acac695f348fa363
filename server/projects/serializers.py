from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.roles import Role
from accounts.serializers import RoleRestrictedSerializer
from common.serializer_fields import create_latitude_field, create_longitude_field
from projects.models import MAX_NO_WORK_DATE_COUNT, MAX_RADIUS_M, MIN_RADIUS_M, Project

MAX_ASSIGNMENT_COUNT = 20_000


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class TimeOfDayField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ["%H:%M"]


class MarkupField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=5, decimal_places=2, min_value=Decimal(0), max_value=Decimal(100), **kwargs)


class ProjectSerializer(RoleRestrictedSerializer):
    """The markups are null for a worker or a foreman."""

    minimum_roles = {
        "laborMarkupPercent": Role.PM,
        "materialMarkupPercent": Role.PM,
        "equipmentMarkupPercent": Role.PM,
    }

    id = serializers.UUIDField()
    companyId = serializers.UUIDField(source="company_id")
    name = serializers.CharField()
    code = serializers.CharField()
    siteLat = serializers.FloatField(source="site_lat")
    siteLng = serializers.FloatField(source="site_lng")
    radiusM = serializers.IntegerField(source="radius_m")
    status = serializers.ChoiceField(Project.Status.choices)
    assignedUserIds = serializers.ListField(source="active_user_ids", child=serializers.UUIDField(), read_only=True)
    shiftStart = TimeOfDayField(source="shift_start")
    timeZone = serializers.CharField(source="time_zone")
    workdays = serializers.ListField(child=serializers.IntegerField())
    noWorkDates = serializers.ListField(source="no_work_dates", child=serializers.DateField())
    customerName = serializers.CharField(source="customer_name")
    customerEmail = serializers.CharField(source="customer_email")
    laborMarkupPercent = MarkupField(source="labor_markup_percent", allow_null=True)
    materialMarkupPercent = MarkupField(source="material_markup_percent", allow_null=True)
    equipmentMarkupPercent = MarkupField(source="equipment_markup_percent", allow_null=True)


class ProjectInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    code = serializers.CharField(max_length=30)
    siteLat = create_latitude_field(source="site_lat")
    siteLng = create_longitude_field(source="site_lng")
    radiusM = serializers.IntegerField(
        source="radius_m", min_value=MIN_RADIUS_M, max_value=MAX_RADIUS_M, required=False
    )
    assignedUserIds = serializers.ListField(
        source="assigned_user_ids", child=serializers.UUIDField(), max_length=MAX_ASSIGNMENT_COUNT, required=False
    )
    shiftStart = TimeOfDayField(source="shift_start", required=False)
    timeZone = serializers.CharField(source="time_zone", max_length=64, required=False)
    workdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7), max_length=7, required=False
    )
    noWorkDates = serializers.ListField(
        source="no_work_dates", child=serializers.DateField(), max_length=MAX_NO_WORK_DATE_COUNT, required=False
    )
    customerName = serializers.CharField(source="customer_name", max_length=120, allow_blank=True, required=False)
    customerEmail = serializers.EmailField(source="customer_email", max_length=254, allow_blank=True, required=False)
    laborMarkupPercent = MarkupField(source="labor_markup_percent", required=False)
    materialMarkupPercent = MarkupField(source="material_markup_percent", required=False)
    equipmentMarkupPercent = MarkupField(source="equipment_markup_percent", required=False)


class CostCodeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    name = serializers.CharField()
    isActive = serializers.BooleanField(source="is_active")


class CostCodeInputSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=30)
    name = serializers.CharField(max_length=120)
    isActive = serializers.BooleanField(source="is_active", required=False)

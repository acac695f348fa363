from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.authentication import get_actor
from accounts.models import Language, User, Weekday
from accounts.roles import Role
from accounts.serializers import (
    CompanySerializer,
    OptionalOvertimeLimitsSerializer,
    PayRateSerializer,
    RoleRestrictedSerializer,
)
from accounts.services.pay_rates import get_hourly_rate_cents
from faces.serializers import FaceConsentSerializer
from faces.services import FaceStatus, get_face_status
from onboarding.services.companies import can_create_company
from projects.serializers import MAX_ASSIGNMENT_COUNT


class FaceStatusField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(FaceStatus.choices, **kwargs)

    def get_attribute(self, instance: User) -> FaceStatus:
        return get_face_status(instance)


class ColleagueSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    companyId = serializers.UUIDField(source="company_id", allow_null=True)
    firstName = serializers.CharField(source="first_name")
    lastName = serializers.CharField(source="last_name")
    name = serializers.CharField(source="full_name")
    role = serializers.ChoiceField(Role.choices)
    trade = serializers.CharField()
    active = serializers.SerializerMethodField()

    def get_active(self, user: User) -> bool:
        return user.deactivated_at is None


class MeSerializer(ColleagueSerializer):
    email = serializers.EmailField(allow_null=True)
    phone = serializers.CharField()
    employeeNumber = serializers.CharField(source="employee_number")
    language = serializers.ChoiceField(Language.choices)
    faceStatus = FaceStatusField()
    company = CompanySerializer(allow_null=True)
    canCreateCompany = serializers.SerializerMethodField("get_can_create_company")

    def get_can_create_company(self, user: User) -> bool:
        return can_create_company(user)


class UserSerializer(RoleRestrictedSerializer, ColleagueSerializer):
    """Fields that the requesting user's role may not read are null."""

    minimum_roles = {
        "faceStatus": Role.FOREMAN,
        "email": Role.PM,
        "phone": Role.PM,
        "employeeNumber": Role.PM,
        "language": Role.PM,
        "assignedProjectIds": Role.PM,
        "lastSyncAt": Role.PM,
        "accountDeletedAt": Role.PM,
        "faceConsent": Role.ADMIN,
        "duplicateFaceUserName": Role.ADMIN,
        "hourlyRateCents": Role.ADMIN,
        "payRates": Role.ADMIN,
    }

    faceStatus = FaceStatusField(allow_null=True)
    email = serializers.EmailField(allow_null=True)
    phone = serializers.CharField(allow_null=True)
    employeeNumber = serializers.CharField(source="employee_number", allow_null=True)
    language = serializers.ChoiceField(Language.choices, allow_null=True)
    assignedProjectIds = serializers.SerializerMethodField("get_assigned_project_ids")
    lastSyncAt = serializers.DateTimeField(source="last_sync_at", allow_null=True)
    accountDeletedAt = serializers.DateTimeField(source="account_deleted_at", allow_null=True)
    faceConsent = FaceConsentSerializer(source="face_consents.first", allow_null=True)
    duplicateFaceUserName = serializers.CharField(source="face_profile.duplicate_of.full_name", allow_null=True)
    hourlyRateCents = serializers.SerializerMethodField("get_hourly_rate_cents")
    payRates = PayRateSerializer(source="pay_rates", many=True, allow_null=True)

    def get_assigned_project_ids(self, user: User) -> list[UUID] | None:
        return [project.id for project in user.assigned_projects.all()]

    def get_hourly_rate_cents(self, user: User) -> int | None:
        return get_hourly_rate_cents(user, get_actor(self.context["request"]).get_company().get_today())


class ProfileSerializer(serializers.Serializer):
    firstName = serializers.CharField(source="first_name", max_length=60)
    lastName = serializers.CharField(source="last_name", max_length=60)
    phone = serializers.CharField(max_length=30, allow_blank=True, required=False)
    language = serializers.ChoiceField(Language.choices, required=False)


class UserInputSerializer(ProfileSerializer):
    role = serializers.ChoiceField(Role.choices)
    email = serializers.EmailField(max_length=254, allow_blank=True, allow_null=True, required=False)
    trade = serializers.CharField(max_length=60, allow_blank=True, required=False)
    employeeNumber = serializers.CharField(source="employee_number", max_length=30, allow_blank=True, required=False)
    assignedProjectIds = serializers.ListField(
        source="assigned_project_ids", child=serializers.UUIDField(), max_length=MAX_ASSIGNMENT_COUNT, required=False
    )


class CompanyInputSerializer(OptionalOvertimeLimitsSerializer):
    """`firstName` and `lastName` name the user who creates the company."""

    name = serializers.CharField(max_length=120)
    timeZone = serializers.CharField(source="time_zone", max_length=64)
    weekStartDay = serializers.ChoiceField(Weekday.choices, source="week_start_day", required=False)
    firstName = serializers.CharField(source="first_name", max_length=60, allow_blank=True, required=False)
    lastName = serializers.CharField(source="last_name", max_length=60, allow_blank=True, required=False)

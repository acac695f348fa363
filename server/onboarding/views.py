from uuid import UUID

from django.db.models import Prefetch
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_actor
from accounts.models import User, UserQuerySet
from accounts.permissions import IsActiveUser, require_role
from accounts.roles import Role
from accounts.serializers import CompanySerializer, OfficeCodeSerializer, PayRateInputSerializer, PayRateSerializer
from accounts.services import pay_rates, sign_in, users
from accounts.services.overtime_rules import OvertimeLimits
from common.validation import validate_input
from faces.services import prefetch_face_records
from onboarding import serializers
from onboarding.services import people
from onboarding.services.companies import create_company
from projects.models import Project


class MeView(APIView):
    permission_classes = [IsActiveUser]

    @extend_schema(responses=serializers.MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.MeSerializer(get_actor(request)).data)

    @extend_schema(request=serializers.ProfileSerializer, responses=serializers.MeSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(serializers.ProfileSerializer, request.data, partial=True)
        return Response(serializers.MeSerializer(users.update_profile(actor=get_actor(request), **changes)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        people.delete_account(actor=get_actor(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CompanyCreationView(APIView):
    permission_classes = [IsActiveUser]

    @extend_schema(request=serializers.CompanyInputSerializer, responses={201: CompanySerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.CompanyInputSerializer, request.data)
        limits = OvertimeLimits(**fields.pop("limits", {}))
        company = create_company(actor=get_actor(request), limits=limits, **fields)
        return Response(CompanySerializer(company).data, status=status.HTTP_201_CREATED)


class UserFilterSet(filters.FilterSet):
    search = filters.CharFilter(method="filter_by_search", max_length=100)
    active = filters.BooleanFilter(field_name="deactivated_at", lookup_expr="isnull")
    role = filters.MultipleChoiceFilter(choices=Role.choices, distinct=False)
    projectId = filters.UUIDFilter(method="filter_by_project")
    hasDuplicateFace = filters.BooleanFilter(method="filter_by_duplicate_face")

    def filter_by_search(self, queryset: UserQuerySet, name: str, value: str) -> UserQuerySet:
        return queryset.filter_by_search(get_actor(self.request), value)

    def filter_by_project(self, queryset: UserQuerySet, name: str, value: UUID) -> UserQuerySet:
        return queryset.filter(assigned_projects=Project.objects.get_for_user(get_actor(self.request), value))

    def filter_by_duplicate_face(self, queryset: UserQuerySet, name: str, value: bool) -> UserQuerySet:
        require_role(get_actor(self.request), Role.ADMIN)
        return queryset.filter(face_profile__duplicate_of__isnull=not value)


class UserViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = User.objects.none()
    serializer_class = serializers.UserSerializer
    filterset_class = UserFilterSet
    lookup_value_converter = "uuid"
    ordering = ["first_name", "last_name", "id"]

    def get_queryset(self) -> UserQuerySet:
        queryset = prefetch_face_records(User.objects.filter_by_user_access(get_actor(self.request)))
        return queryset.prefetch_related("pay_rates", Prefetch("assigned_projects", Project.objects.only("id")))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(self.get_serializer(self.get_queryset().get_for_user(get_actor(request), pk)).data)

    @extend_schema(request=serializers.UserInputSerializer)
    def create(self, request: Request) -> Response:
        fields = validate_input(serializers.UserInputSerializer, request.data)
        user = people.invite_user(actor=get_actor(request), **fields)
        return Response(self.get_serializer(user).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=serializers.UserInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(serializers.UserInputSerializer, request.data, partial=True)
        return Response(self.get_serializer(people.edit_user(actor=get_actor(request), user_id=pk, **changes)).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="deactivate")
    def deactivate_user(self, request: Request, pk: UUID) -> Response:
        return Response(self.get_serializer(people.deactivate_user(actor=get_actor(request), user_id=pk)).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="reactivate")
    def reactivate_user(self, request: Request, pk: UUID) -> Response:
        return Response(self.get_serializer(people.reactivate_user(actor=get_actor(request), user_id=pk)).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="revoke-access")
    def revoke_access(self, request: Request, pk: UUID) -> Response:
        users.revoke_access(actor=get_actor(request), user_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={201: OfficeCodeSerializer})
    @action(detail=True, methods=["post"], url_path="sign-in-code")
    def issue_office_code(self, request: Request, pk: UUID) -> Response:
        issued_code = sign_in.issue_office_code(actor=get_actor(request), user_id=pk)
        return Response(OfficeCodeSerializer(issued_code).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=PayRateInputSerializer, responses={201: PayRateSerializer})
    @action(detail=True, methods=["post"], url_path="pay-rates")
    def set_pay_rate(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(PayRateInputSerializer, request.data)
        pay_rate = pay_rates.set_pay_rate(actor=get_actor(request), user_id=pk, **fields)
        return Response(PayRateSerializer(pay_rate).data, status=status.HTTP_201_CREATED)

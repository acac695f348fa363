from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_actor
from accounts.models import User
from common.validation import validate_input
from projects import services
from projects.models import CostCode, Project, ProjectQuerySet
from projects.serializers import CostCodeInputSerializer, CostCodeSerializer, ProjectInputSerializer, ProjectSerializer


class ProjectFilterSet(filters.FilterSet):
    status = filters.ChoiceFilter(choices=Project.Status.choices, method="filter_by_status")
    assignedUserId = filters.UUIDFilter(field_name="assigned_users")

    def filter_by_status(self, projects: ProjectQuerySet, name: str, value: str) -> ProjectQuerySet:
        return projects.filter_by_status(value)


class ProjectViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = Project.objects.none()
    serializer_class = ProjectSerializer
    filterset_class = ProjectFilterSet
    lookup_value_converter = "uuid"
    ordering = ["name", "id"]

    def get_queryset(self) -> ProjectQuerySet:
        actor = get_actor(self.request)
        # With a join instead of this subquery, PostgreSQL scans every user once for each project.
        deactivated_users = User.objects.filter_by_user_access(actor).exclude(deactivated_at=None)
        assignments = Project.assigned_users.through.objects.filter(project=OuterRef("id"))
        active_user_ids = assignments.exclude(user__in=deactivated_users).values("user_id")
        return Project.objects.filter_by_user_access(actor).annotate(active_user_ids=ArraySubquery(active_user_ids))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(self._serialize_project(Project.objects.get_for_user(get_actor(request), pk)))

    @extend_schema(request=ProjectInputSerializer)
    def create(self, request: Request) -> Response:
        fields = validate_input(ProjectInputSerializer, request.data)
        project = services.create_project(actor=get_actor(request), **fields)
        return Response(self._serialize_project(project), status=status.HTTP_201_CREATED)

    @extend_schema(request=ProjectInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(ProjectInputSerializer, request.data, partial=True)
        project = services.update_project(actor=get_actor(request), project_id=pk, **changes)
        return Response(self._serialize_project(project))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="close")
    def close_project(self, request: Request, pk: UUID) -> Response:
        return Response(self._serialize_project(services.close_project(actor=get_actor(request), project_id=pk)))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="reopen")
    def reopen_project(self, request: Request, pk: UUID) -> Response:
        return Response(self._serialize_project(services.reopen_project(actor=get_actor(request), project_id=pk)))

    def _serialize_project(self, project: Project) -> dict[str, Any]:
        return self.get_serializer(self.get_queryset().get(id=project.id)).data


class CostCodeFilterSet(filters.FilterSet):
    isActive = filters.BooleanFilter(field_name="is_active")


class CostCodeViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = CostCode.objects.none()
    serializer_class = CostCodeSerializer
    filterset_class = CostCodeFilterSet
    lookup_value_converter = "uuid"
    ordering = ["code"]

    def get_queryset(self) -> QuerySet[CostCode]:
        return CostCode.objects.filter_by_user_access(get_actor(self.request))

    @extend_schema(request=CostCodeInputSerializer)
    def create(self, request: Request) -> Response:
        fields = validate_input(CostCodeInputSerializer, request.data)
        cost_code = services.create_cost_code(actor=get_actor(request), **fields)
        return Response(self.get_serializer(cost_code).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=CostCodeInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(CostCodeInputSerializer, request.data, partial=True)
        cost_code = services.update_cost_code(actor=get_actor(request), cost_code_id=pk, **changes)
        return Response(self.get_serializer(cost_code).data)

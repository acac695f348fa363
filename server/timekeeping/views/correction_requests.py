from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_actor
from common.validation import validate_input
from timekeeping.models import CorrectionRequest
from timekeeping.serializers.correction_requests import (
    CorrectionInputSerializer,
    CorrectionRequestSerializer,
    ResolutionSerializer,
)
from timekeeping.services import worker_requests


class ReviewItemFilterSet(filters.FilterSet):
    isResolved = filters.BooleanFilter(field_name="resolved_at", lookup_expr="isnull", exclude=True)
    userId = filters.UUIDFilter(field_name="user_id")


class CorrectionRequestFilterSet(ReviewItemFilterSet):
    entryId = filters.UUIDFilter(field_name="entry_id")


class CorrectionRequestViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = CorrectionRequest.objects.none()
    serializer_class = CorrectionRequestSerializer
    filterset_class = CorrectionRequestFilterSet
    lookup_value_converter = "uuid"
    ordering = ["-created_at", "id"]

    def get_queryset(self) -> QuerySet[CorrectionRequest]:
        correction_requests = CorrectionRequest.objects.filter_by_user_access(get_actor(self.request))
        return correction_requests.select_related("user", "resolved_by")

    @extend_schema(request=CorrectionInputSerializer)
    def create(self, request: Request) -> Response:
        fields = validate_input(CorrectionInputSerializer, request.data)
        correction_request = worker_requests.request_correction(actor=get_actor(request), **fields)
        return Response(self.get_serializer(correction_request).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=ResolutionSerializer)
    @action(detail=True, methods=["post"], url_path="resolve")
    def resolve_request(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(ResolutionSerializer, request.data)
        resolved_request = worker_requests.resolve_correction_request(actor=get_actor(request), request_id=pk, **fields)
        return Response(self.get_serializer(resolved_request).data)

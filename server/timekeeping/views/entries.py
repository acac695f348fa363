from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import mixins, status, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_actor
from common.validation import validate_input
from timekeeping.models import TimeEntry
from timekeeping.serializers import entries as serializers
from timekeeping.services import approval, corrections
from timekeeping.services.entry_queries import filter_entries, get_entry_with_history


@extend_schema_view(list=extend_schema(parameters=[serializers.TimeEntryQuerySerializer]))
class TimeEntryViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = TimeEntry.objects.none()
    serializer_class = serializers.TimeEntrySerializer
    lookup_value_converter = "uuid"
    ordering = ["-in_at", "id"]

    def get_queryset(self) -> QuerySet[TimeEntry]:
        query = validate_input(serializers.TimeEntryQuerySerializer, self.request.query_params.dict())
        return filter_entries(actor=get_actor(self.request), **query).select_labels().prefetch_related("punches")

    @extend_schema(responses=serializers.TimeEntryDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return _create_detail_response(request, pk)

    @extend_schema(request=serializers.AddTimeEntrySerializer, responses={201: serializers.TimeEntryDetailSerializer})
    def create(self, request: Request) -> Response:
        fields = validate_input(serializers.AddTimeEntrySerializer, request.data)
        entry = corrections.add_entry(actor=get_actor(request), **fields)
        return _create_detail_response(request, entry.id, status.HTTP_201_CREATED)

    @extend_schema(request=serializers.EditTimeEntrySerializer, responses=serializers.TimeEntryDetailSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(serializers.EditTimeEntrySerializer, request.data)
        corrections.edit_entry(actor=get_actor(request), entry_id=pk, **fields)
        return _create_detail_response(request, pk)

    @extend_schema(request=serializers.VoidTimeEntrySerializer, responses=serializers.TimeEntryDetailSerializer)
    @action(detail=True, methods=["post"], url_path="void")
    def void_entry(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(serializers.VoidTimeEntrySerializer, request.data)
        corrections.void_entry(actor=get_actor(request), entry_id=pk, **fields)
        return _create_detail_response(request, pk)

    @extend_schema(request=serializers.TimeEntryVersionSerializer, responses=serializers.TimeEntryDetailSerializer)
    @action(detail=True, methods=["post"], url_path="approve")
    def approve_entry(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(serializers.TimeEntryVersionSerializer, request.data)
        approval.approve_entry(actor=get_actor(request), entry_id=pk, **fields)
        return _create_detail_response(request, pk)

    @extend_schema(
        operation_id="time_entries_bulk_approve",
        request=serializers.BulkApprovalSerializer,
        responses=serializers.ApprovalResultSerializer,
    )
    @action(detail=False, methods=["post"], url_path="approve")
    def approve_entries(self, request: Request) -> Response:
        fields = validate_input(serializers.BulkApprovalSerializer, request.data)
        result = approval.approve_entries(actor=get_actor(request), **fields)
        return Response(serializers.ApprovalResultSerializer(result).data)


def _create_detail_response(request: Request, entry_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    entry = get_entry_with_history(actor=get_actor(request), entry_id=entry_id)
    return Response(serializers.TimeEntryDetailSerializer(entry).data, status=status_code)

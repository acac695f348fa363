from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, viewsets
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_actor
from common.validation import get_shared_serializer, validate_input
from sync.models import SyncItem
from sync.parsers import SyncJSONParser
from sync.serializers import RejectedItemSerializer, ReviewCountSerializer, SyncBatchSerializer, SyncResponseSerializer
from sync.services import batches, review
from timekeeping.serializers.correction_requests import ResolutionSerializer
from timekeeping.views.correction_requests import ReviewItemFilterSet


class SyncView(APIView):
    parser_classes = [SyncJSONParser]
    # The default permission would refuse a deactivated user, who may still upload their queue.
    permission_classes = [IsAuthenticated]

    @extend_schema(request=SyncBatchSerializer, responses=SyncResponseSerializer)
    def post(self, request: Request) -> Response:
        batch = validate_input(SyncBatchSerializer, request.data)
        results = batches.process_batch(actor=get_actor(request), **batch)
        return Response(get_shared_serializer(SyncResponseSerializer).to_representation({"results": results}))


class RejectedItemViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = SyncItem.objects.none()
    serializer_class = RejectedItemSerializer
    filterset_class = ReviewItemFilterSet
    lookup_value_converter = "uuid"
    ordering = ["-created_at", "id"]

    def get_queryset(self) -> QuerySet[SyncItem]:
        rejections = SyncItem.objects.filter_by_user_access(get_actor(self.request)).filter_rejections()
        return rejections.select_related("user", "worker", "project", "resolved_by")

    @extend_schema(request=ResolutionSerializer)
    @action(detail=True, methods=["post"], url_path="apply")
    def apply_item(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(ResolutionSerializer, request.data)
        item = review.apply_rejected_item(actor=get_actor(request), rejection_id=pk, **fields)
        return Response(self.get_serializer(item).data)

    @extend_schema(request=ResolutionSerializer)
    @action(detail=True, methods=["post"], url_path="dismiss")
    def dismiss_item(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(ResolutionSerializer, request.data)
        item = review.dismiss_rejected_item(actor=get_actor(request), rejection_id=pk, **fields)
        return Response(self.get_serializer(item).data)


class ReviewCountView(APIView):
    @extend_schema(responses=ReviewCountSerializer)
    def get(self, request: Request) -> Response:
        return Response(ReviewCountSerializer(review.count_review_items(actor=get_actor(request))).data)

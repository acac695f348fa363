from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from common.serializer_fields import TimestampField
from sync.models import SyncItem
from sync.registry import SERIALIZERS_BY_TYPE
from sync.services.batches import ItemResult
from timekeeping.serializers.correction_requests import ReviewItemSerializer

MAX_BATCH_SIZE = 1000


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="SyncItem", serializers=dict(SERIALIZERS_BY_TYPE), resource_type_field_name="type", many=True
    )
)
class UnvalidatedItemListField(serializers.ListField):
    """Each item is validated separately, so that one bad item cannot refuse the batch."""


class SyncBatchSerializer(serializers.Serializer):
    deviceId = serializers.CharField(source="device_id", max_length=200)
    deviceSentAt = TimestampField(source="device_sent_at")
    items = UnvalidatedItemListField(max_length=MAX_BATCH_SIZE)


class SyncResultSerializer(serializers.Serializer):
    id = serializers.CharField(allow_null=True, help_text="As sent; null if the item had no printable id.")
    syncState = serializers.ChoiceField(SyncItem.State.choices, source="item.sync_state")
    code = serializers.CharField(source="item.code", required=False)
    detail = serializers.CharField(source="item.detail", required=False)
    resolution = serializers.ChoiceField(
        SyncItem.Resolution.choices,
        source="item.resolution",
        required=False,
        help_text="Present when a replayed item's rejection has since been resolved.",
    )
    resolutionReason = serializers.CharField(source="item.resolution_reason", required=False)
    supersededIds = serializers.ListField(
        source="item.superseded_ids",
        child=serializers.UUIDField(),
        required=False,
        help_text="Items that were rejected earlier and that this clock-out has made synced.",
    )

    def to_representation(self, instance: ItemResult) -> dict[str, Any]:
        result = super().to_representation(instance)
        if instance.item.sync_state == SyncItem.State.SYNCED:
            del result["code"], result["detail"]
        return {name: value for name, value in result.items() if value or self.fields[name].required}


class SyncResponseSerializer(serializers.Serializer):
    results = SyncResultSerializer(many=True, help_text="One for each item, in the same order.")


class RejectedItemSerializer(ReviewItemSerializer):
    """A queue item that the server refused. `userId` uploaded it, and `workerId` is the person whom it concerns."""

    itemId = serializers.UUIDField(source="item_id")
    type = serializers.CharField(help_text="Blank if the item named no known type.")
    code = serializers.CharField()
    detail = serializers.CharField()
    payload = serializers.CharField(help_text="The uploaded item as JSON text, which can contain NaN or Infinity.")
    workerId = serializers.UUIDField(source="worker_id")
    workerName = serializers.CharField(source="worker.full_name")
    projectId = serializers.UUIDField(source="project_id", allow_null=True)
    projectName = serializers.CharField(source="project.name", allow_null=True)
    entryId = serializers.UUIDField(source="entry_id", allow_null=True, help_text="The stored entry that it refers to.")
    distanceM = serializers.FloatField(source="distance_m", allow_null=True)
    faceScore = serializers.FloatField(source="face_score", allow_null=True)
    occurredAt = serializers.DateTimeField(source="occurred_at")
    deviceCreatedAt = serializers.DateTimeField(source="device_created_at", allow_null=True)
    canApply = serializers.BooleanField(source="can_apply")
    resolution = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(SyncItem.Resolution.choices, allow_null=True))
    def get_resolution(self, item: SyncItem) -> str | None:
        return item.resolution or None


class ReviewCountSerializer(serializers.Serializer):
    flaggedEntryCount = serializers.IntegerField(source="flagged_entry_count")
    rejectedItemCount = serializers.IntegerField(source="rejected_item_count")
    correctionRequestCount = serializers.IntegerField(source="correction_request_count")
    totalCount = serializers.IntegerField(source="total_count")

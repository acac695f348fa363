from typing import Any

from rest_framework import serializers

from common.serializer_fields import TimestampField, create_latitude_field, create_longitude_field
from photos.models import MAX_NOTE_LENGTH, Photo
from photos.serializers import AnnotationSerializer
from photos.services.files import discard_missing_file
from photos.services.records import create_photo, update_photo
from sync.item_types import ItemData, ItemHandlers, ItemSerializer
from sync.models import SyncItem


class PhotoUpdateItemSerializer(ItemSerializer):
    item_type = "photo_update"
    photoId = serializers.UUIDField(source="photo.photo_id")
    category = serializers.ChoiceField(Photo.Category.values, source="photo.category", required=False)
    note = serializers.CharField(source="photo.note", max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)
    lat = create_latitude_field(source="photo.lat", required=False, allow_null=True)
    lng = create_longitude_field(source="photo.lng", required=False, allow_null=True)
    annotation = AnnotationSerializer(source="photo.annotation", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["photo"].get("lat") is None) != (attrs["photo"].get("lng") is None):
            raise serializers.ValidationError({"lng": "lat and lng must both be set or both be null."})
        return attrs


class PhotoCreateItemSerializer(PhotoUpdateItemSerializer):
    item_type = "photo_create"
    projectId = serializers.UUIDField(source="photo.project_id")
    category = serializers.ChoiceField(Photo.Category.values, source="photo.category")
    takenAt = TimestampField(source="photo.taken_at")
    isImported = serializers.BooleanField(source="photo.is_imported", required=False)


class PhotoDiscardItemSerializer(ItemSerializer):
    item_type = "photo_discard"
    photoId = serializers.UUIDField(source="photo.photo_id")
    annotationId = serializers.UUIDField(
        source="photo.annotation_id", required=False, help_text="Discards this flattened copy instead of the original."
    )


def handle_photo_create(item: SyncItem, data: ItemData) -> None:
    create_photo(actor=item.user, reviewer=item.resolved_by, **data["photo"])


def handle_photo_update(item: SyncItem, data: ItemData) -> None:
    update_photo(actor=item.user, reviewer=item.resolved_by, **data["photo"])


def handle_photo_discard(item: SyncItem, data: ItemData) -> None:
    discard_missing_file(actor=item.user, **data["photo"])


HANDLERS: ItemHandlers = {
    PhotoCreateItemSerializer: handle_photo_create,
    PhotoUpdateItemSerializer: handle_photo_update,
    PhotoDiscardItemSerializer: handle_photo_discard,
}

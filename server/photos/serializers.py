from typing import Any

from rest_framework import serializers

from common.serializer_fields import TimestampField
from photos.images import MAX_EDGE_PX
from photos.models import Photo

MAX_SHAPE_COUNT = 100
MAX_POINT_COUNT = 500
MAX_TEXT_LENGTH = 60


class PointSerializer(serializers.Serializer):
    """A position in the original's pixels."""

    x = serializers.IntegerField(min_value=0, max_value=MAX_EDGE_PX)
    y = serializers.IntegerField(min_value=0, max_value=MAX_EDGE_PX)


class ShapeSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["pen", "arrow", "rectangle", "text"])
    color = serializers.ChoiceField(["red", "yellow", "blue", "white"])
    points = serializers.ListField(
        child=PointSerializer(),
        min_length=1,
        max_length=MAX_POINT_COUNT,
        help_text="A pen's path, an arrow's tail and tip, a rectangle's opposite corners, or a text's center.",
    )
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["type"] == "text" and "text" not in attrs:
            raise serializers.ValidationError({"text": "A shape of type=text needs text."}, "required")
        return attrs


class AnnotationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    shapes = serializers.ListField(child=ShapeSerializer(), max_length=MAX_SHAPE_COUNT)


class ImageUploadSerializer(serializers.Serializer):
    # An empty file is refused later, with code=invalid_image.
    file = serializers.FileField(allow_empty_file=True)


class PhotoQuerySerializer(serializers.Serializer):
    """Each source is a lookup of `Photo`."""

    projectId = serializers.UUIDField(source="project_id", required=False)
    category = serializers.ChoiceField(Photo.Category.values, required=False)

    def get_fields(self) -> dict[str, serializers.Field]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            **super().get_fields(),
            "from": TimestampField(source="taken_at__gte", required=False),
            "to": TimestampField(source="taken_at__lt", required=False, help_text="Exclusive."),
        }


class PhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    projectId = serializers.UUIDField(source="project_id")
    projectName = serializers.CharField(source="project.name")
    userId = serializers.UUIDField(source="user_id")
    userName = serializers.CharField(source="user.full_name")
    category = serializers.ChoiceField(Photo.Category.values)
    note = serializers.CharField()
    takenAt = serializers.DateTimeField(source="taken_at")
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    isImported = serializers.BooleanField(source="is_imported")
    isDiscarded = serializers.BooleanField(source="is_discarded")
    shapes = ShapeSerializer(many=True)
    annotationId = serializers.UUIDField(source="annotation_id", allow_null=True)
    originalUri = serializers.SerializerMethodField("get_original_uri")
    annotatedUri = serializers.SerializerMethodField("get_annotated_uri")
    syncState = serializers.ChoiceField(Photo.SyncState.values, source="sync_state")

    def get_original_uri(self, photo: Photo) -> str | None:
        return f"/photos/{photo.id}/original" if photo.original else None

    def get_annotated_uri(self, photo: Photo) -> str | None:
        return f"/photos/{photo.id}/annotated" if photo.annotated else None

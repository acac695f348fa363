from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from nail_reports.models import (
    MAX_FASTENER_LENGTH,
    MAX_ITEM_NOTE_LENGTH,
    MAX_PHOTO_COUNT,
    MAX_SPACING_IN,
    MIN_SPACING_IN,
    NailIssue,
    NailItem,
    NailReport,
)


def create_spacing_field(source: str) -> serializers.DecimalField:
    return serializers.DecimalField(
        source=source,
        max_digits=10,
        decimal_places=4,
        min_value=MIN_SPACING_IN,
        max_value=MAX_SPACING_IN,
        allow_null=True,
    )


def create_photo_ids_field(source: str) -> serializers.ListField:
    return serializers.ListField(source=source, child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT)


class NailMeasurementSerializer(serializers.Serializer):
    """The part of an item that its author writes."""

    id = serializers.UUIDField()
    assembly = serializers.ChoiceField(NailItem.Assembly.values)
    spacingType = serializers.ChoiceField(NailItem.SpacingType.values, source="spacing_type")
    fastener = serializers.CharField(max_length=MAX_FASTENER_LENGTH, allow_blank=True)
    specSpacingIn = create_spacing_field("spec_spacing_in")
    observedSpacingIn = create_spacing_field("observed_spacing_in")
    result = serializers.ChoiceField(NailItem.Result.values, allow_null=True)
    note = serializers.CharField(max_length=MAX_ITEM_NOTE_LENGTH, allow_blank=True)
    photoIds = create_photo_ids_field("photo_ids")


class NailResolutionSerializer(serializers.Serializer):
    note = serializers.CharField(source="resolution_note")
    photoIds = create_photo_ids_field("resolution_photo_ids")
    resolvedAt = serializers.DateTimeField(source="resolved_at")
    resolvedByName = serializers.CharField(source="resolved_by.full_name")


class NailItemSerializer(NailMeasurementSerializer):
    resolution = serializers.SerializerMethodField(help_text="Set once the issue of a failed item is resolved.")

    @extend_schema_field(NailResolutionSerializer(allow_null=True))
    def get_resolution(self, item: NailItem) -> dict[str, Any] | None:
        is_resolved = hasattr(item, "issue") and item.issue.status == NailIssue.Status.RESOLVED
        return NailResolutionSerializer(item.issue).data if is_resolved else None


class NailReportSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField(allow_null=True, help_text="Per project, assigned at submission.")
    projectId = serializers.UUIDField(source="project_id")
    projectName = serializers.CharField(source="project.name")
    authorId = serializers.UUIDField(source="author_id")
    authorName = serializers.CharField(source="author.full_name")
    location = serializers.CharField()
    items = NailItemSerializer(many=True)
    notes = serializers.CharField()
    status = serializers.ChoiceField(NailReport.Status.values)
    updatedAt = serializers.DateTimeField(source="updated_at")
    submittedAt = serializers.DateTimeField(source="submitted_at", allow_null=True)


class NailIssueSerializer(serializers.Serializer):
    id = serializers.UUIDField(help_text="Equals the id of the failed item.")
    projectId = serializers.UUIDField(source="project_id")
    projectName = serializers.CharField(source="project.name")
    reportId = serializers.UUIDField(source="item.report_id")
    reportNumber = serializers.IntegerField(source="item.report.number")
    location = serializers.CharField(source="item.report.location")
    item = NailItemSerializer()
    status = serializers.ChoiceField(NailIssue.Status.values)
    openedAt = serializers.DateTimeField(source="opened_at")

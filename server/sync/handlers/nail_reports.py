from uuid import UUID

from rest_framework import serializers

from common.notifications import Topic, publish_change
from nail_reports.models import MAX_ITEM_COUNT, MAX_LOCATION_LENGTH, MAX_NOTES_LENGTH, MAX_RESOLUTION_NOTE_LENGTH
from nail_reports.serializers import NailMeasurementSerializer, create_photo_ids_field
from nail_reports.services.issues import resolve_issue
from nail_reports.services.reports import delete_draft, save_draft, submit_report
from sync.item_types import ItemData, ItemHandlers, ItemSerializer, get_event_time
from sync.models import SyncItem


class NailReportSaveItemSerializer(ItemSerializer):
    """Carries the whole report, which replaces the stored draft."""

    item_type = "nail_report_save"
    reportId = serializers.UUIDField(source="report_id")
    projectId = serializers.UUIDField(source="content.project_id")
    location = serializers.CharField(source="content.location", max_length=MAX_LOCATION_LENGTH, allow_blank=True)
    items = serializers.ListField(source="content.items", child=NailMeasurementSerializer(), max_length=MAX_ITEM_COUNT)
    notes = serializers.CharField(source="content.notes", max_length=MAX_NOTES_LENGTH, allow_blank=True)


class NailReportSubmitItemSerializer(NailReportSaveItemSerializer):
    """Carries the whole report, so it needs no earlier draft."""

    item_type = "nail_report_submit"


class NailReportDeleteItemSerializer(ItemSerializer):
    item_type = "nail_report_delete"
    reportId = serializers.UUIDField(source="report_id")


class NailIssueResolveItemSerializer(ItemSerializer):
    item_type = "nail_issue_resolve"
    issueId = serializers.UUIDField(source="resolution.issue_id")
    note = serializers.CharField(source="resolution.note", max_length=MAX_RESOLUTION_NOTE_LENGTH, allow_blank=True)
    photoIds = create_photo_ids_field("resolution.photo_ids")


def handle_report_save(item: SyncItem, data: ItemData) -> None:
    save_draft(
        actor=item.user,
        reviewer=item.resolved_by,
        report_id=data["report_id"],
        content=data["content"],
        saved_at=get_event_time(item, data),
    )
    _supersede_rejected_versions(item, data["report_id"])


def handle_report_submit(item: SyncItem, data: ItemData) -> None:
    submit_report(
        actor=item.user,
        reviewer=item.resolved_by,
        report_id=data["report_id"],
        content=data["content"],
        submitted_at=get_event_time(item, data),
    )
    _supersede_rejected_versions(item, data["report_id"])


def handle_report_delete(item: SyncItem, data: ItemData) -> None:
    delete_draft(actor=item.user, reviewer=item.resolved_by, report_id=data["report_id"])
    _supersede_rejected_versions(item, data["report_id"])


def handle_issue_resolve(item: SyncItem, data: ItemData) -> None:
    resolved_at = get_event_time(item, data)
    resolve_issue(actor=item.user, reviewer=item.resolved_by, resolved_at=resolved_at, **data["resolution"])


def _supersede_rejected_versions(item: SyncItem, report_id: UUID) -> None:
    """Take the report's earlier versions off the review list, where applying one would undo `item`."""
    rejections = SyncItem.objects.filter_unresolved().filter(
        company_id=item.company_id, user=item.user, created_at__lt=item.created_at, payload__contains=str(report_id)
    )
    for rejection in rejections:
        rejection.set_resolution(SyncItem.Resolution.SUPERSEDED)
        rejection.save()
        item.superseded_ids.append(rejection.item_id)
    if rejections:
        publish_change(Topic.TIME_ENTRIES, company_id=item.company_id, user_id=item.user_id)


HANDLERS: ItemHandlers = {
    NailReportSaveItemSerializer: handle_report_save,
    NailReportSubmitItemSerializer: handle_report_submit,
    NailReportDeleteItemSerializer: handle_report_delete,
    NailIssueResolveItemSerializer: handle_issue_resolve,
}

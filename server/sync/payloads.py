"""Reads what it can from an uploaded item that may be malformed."""

from typing import Any

from rest_framework import serializers

from accounts.models import User
from common.serializer_fields import TimestampField
from projects.geofence import LocationFix, calculate_distance_m
from projects.models import Project
from sync.handlers.timekeeping_serializers import RequiredFixSerializer, create_face_score_field
from sync.models import SyncItem
from tickets.models import Ticket
from timekeeping.models import TimeEntry


def read_field(payload: Any, name: str, field: serializers.Field) -> Any:
    """Return the validated value of `name`, or None if `payload` has no valid one."""
    try:
        return field.run_validation(payload.get(name)) if isinstance(payload, dict) else None
    except serializers.ValidationError:
        return None


def describe_rejection(item: SyncItem, payload: Any) -> None:
    """Set the fields of `item` that the review list displays."""
    worker_id, entry_id, project_id, ticket_id = (
        read_field(payload, name, serializers.UUIDField()) for name in ("userId", "entryId", "projectId", "ticketId")
    )
    item.worker = User.objects.filter(company_id=item.company_id, id=worker_id).first() or item.user
    item.entry = TimeEntry.objects.filter(user=item.user, id=entry_id).first()
    project = Project.objects.filter(company_id=item.company_id, id=project_id).first()
    record = item.entry or Ticket.objects.filter(company_id=item.company_id, id=ticket_id).first()
    item.project = project or (record.project if record else None)

    item.device_created_at = read_field(payload, "deviceCreatedAt", TimestampField())
    is_offline = read_field(payload, "isOffline", serializers.BooleanField())
    stated_at = read_field(payload, "punchedAt", TimestampField())
    item.occurred_at = stated_at or (item.device_created_at if is_offline else None) or item.received_at

    item.face_score = read_field(payload, "faceScore", create_face_score_field())
    fix_serializer = RequiredFixSerializer(data=payload)
    if item.project is not None and fix_serializer.is_valid():
        item.distance_m = calculate_distance_m(item.project, LocationFix(**fix_serializer.validated_data))

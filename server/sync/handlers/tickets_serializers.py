from typing import Any

from rest_framework import serializers

from common.serializer_fields import CalendarDateField
from sync.item_types import ItemSerializer
from tickets.models import MAX_DESCRIPTION_LENGTH, MAX_LINE_COUNT, MAX_PHOTO_COUNT
from tickets.serializers.lines import LineInputField
from tickets.serializers.tickets import create_strokes_field
from tickets.services.signing import SignedContent


def create_description_field(**kwargs: Any) -> serializers.CharField:
    return serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True, **kwargs)


def create_photo_ids_field(**kwargs: Any) -> serializers.ListField:
    return serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, **kwargs)


class TicketItemSerializer(ItemSerializer):
    ticketId = serializers.UUIDField(source="ticket.ticket_id")


class TicketCreateItemSerializer(TicketItemSerializer):
    item_type = "ticket_create"
    projectId = serializers.UUIDField(source="ticket.project_id")
    date = CalendarDateField(source="ticket.date")
    description = create_description_field(source="ticket.description", required=False)
    sourceTicketId = serializers.UUIDField(source="ticket.source_ticket_id", required=False)


class TicketUpdateItemSerializer(TicketItemSerializer):
    item_type = "ticket_update"
    date = CalendarDateField(source="ticket.date", required=False)
    description = create_description_field(source="ticket.description", required=False)
    addedPhotoIds = create_photo_ids_field(source="ticket.added_photo_ids", required=False)
    removedPhotoIds = create_photo_ids_field(source="ticket.removed_photo_ids", required=False)


class TicketLineSaveItemSerializer(TicketItemSerializer):
    item_type = "ticket_line_save"
    line = LineInputField(source="ticket.line")


class TicketLineDeleteItemSerializer(TicketItemSerializer):
    item_type = "ticket_line_delete"
    lineId = serializers.UUIDField(source="ticket.line_id")


class TicketSubmitItemSerializer(TicketItemSerializer):
    item_type = "ticket_submit"


class TicketVoidItemSerializer(TicketItemSerializer):
    item_type = "ticket_void"


class TicketSnapshotSerializer(serializers.Serializer):
    """The ticket as the phone displayed it to the signer."""

    date = CalendarDateField()
    description = create_description_field()
    lines = serializers.ListField(child=LineInputField(), max_length=MAX_LINE_COUNT)
    photoIds = create_photo_ids_field(source="photo_ids")
    totalCents = serializers.IntegerField(source="total_cents")
    statement = serializers.CharField(max_length=500)

    def validate(self, attrs: dict[str, Any]) -> SignedContent:
        return SignedContent(**attrs)


class TicketSignItemSerializer(TicketItemSerializer):
    item_type = "ticket_sign"
    snapshot = TicketSnapshotSerializer(source="ticket.content")
    signerName = serializers.CharField(source="ticket.signer_name", max_length=120)
    signerEmail = serializers.CharField(source="ticket.signer_email", max_length=254, allow_blank=True, required=False)
    strokes = create_strokes_field(source="ticket.strokes")

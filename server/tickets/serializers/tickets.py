from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.authentication import get_actor
from common.serializer_fields import CalendarDateField
from tickets.models import Ticket
from tickets.serializers.lines import EquipmentLineSerializer, LaborLineSerializer, MaterialLineSerializer
from tickets.serializers.pricing import TicketPricingSerializer
from tickets.services.pricing import get_frozen_pricing

MAX_STROKE_COUNT = 500
MAX_POINT_COUNT = 10_000
MAX_COORDINATE = 5000


def create_strokes_field(**kwargs: Any) -> serializers.ListField:
    coordinate = serializers.IntegerField(min_value=-MAX_COORDINATE, max_value=MAX_COORDINATE)
    point = serializers.ListField(child=coordinate, min_length=2, max_length=2)
    stroke = serializers.ListField(child=point, min_length=1, max_length=MAX_POINT_COUNT)
    help_text = "Each stroke is a list of [x, y] points on the pad."
    return serializers.ListField(child=stroke, max_length=MAX_STROKE_COUNT, help_text=help_text, **kwargs)


class TicketSignatureSerializer(serializers.Serializer):
    signerEmail = serializers.CharField(source="signer_email")
    signedAt = serializers.DateTimeField(source="signed_at")
    statement = serializers.CharField()
    strokes = create_strokes_field()
    snapshotSha256 = serializers.CharField(source="snapshot_sha256", required=False)


class TicketSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    projectId = serializers.UUIDField(source="project_id")
    authorId = serializers.UUIDField(source="author_id")
    authorName = serializers.CharField(source="author.full_name")
    createdAt = serializers.DateTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(source="updated_at")
    date = serializers.DateField()
    description = serializers.CharField()
    labor = LaborLineSerializer(source="labor_lines", many=True)
    materials = MaterialLineSerializer(source="material_lines", many=True)
    equipment = EquipmentLineSerializer(source="equipment_lines", many=True)
    photoIds = serializers.ListField(source="photo_ids", child=serializers.UUIDField())
    totalCents = serializers.IntegerField(source="total_cents", help_text="Materials and equipment.")
    status = serializers.ChoiceField(Ticket.Status.values)
    signerName = serializers.CharField(source="signature.signer_name", allow_null=True)
    signatureUri = serializers.SerializerMethodField("get_signature_uri")
    signature = TicketSignatureSerializer(allow_null=True)
    decidedAt = serializers.DateTimeField(source="decided_at", allow_null=True)
    decidedByName = serializers.CharField(source="decided_by.full_name", allow_null=True)
    rejectionReason = serializers.CharField(source="rejection_reason")
    pricing = serializers.SerializerMethodField(help_text="Null before approval, and for a worker or a foreman.")

    def get_signature_uri(self, ticket: Ticket) -> str | None:
        return f"/tickets/{ticket.id}/signature" if ticket.is_locked else None

    @extend_schema_field(TicketPricingSerializer(allow_null=True))
    def get_pricing(self, ticket: Ticket) -> dict[str, Any] | None:
        priced_ticket = get_frozen_pricing(actor=get_actor(self.context["request"]), ticket=ticket)
        return None if priced_ticket is None else TicketPricingSerializer(priced_ticket).data


class TicketEmailSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254)


class TicketOptionsQuerySerializer(serializers.Serializer):
    projectId = serializers.UUIDField(source="project_id")


class TicketWorkerSerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="id")
    name = serializers.CharField(source="full_name")
    trade = serializers.CharField()


class TicketOptionsSerializer(serializers.Serializer):
    crew = TicketWorkerSerializer(many=True)
    rateClasses = serializers.ListField(source="rate_class_names", child=serializers.CharField())
    recentMaterials = MaterialLineSerializer(source="recent_materials", many=True)
    recentEquipment = EquipmentLineSerializer(source="recent_equipment", many=True)


class ClockedTimeQuerySerializer(TicketOptionsQuerySerializer):
    date = CalendarDateField(source="day")


class LaborClaimSerializer(serializers.Serializer):
    ticketId = serializers.UUIDField(source="ticket_id")
    minutes = serializers.IntegerField()


class ClockedTimeSerializer(serializers.Serializer):
    worker = TicketWorkerSerializer(source="user")
    clockedMinutes = serializers.IntegerField(source="clocked_minutes")
    verifiedMinutes = serializers.IntegerField(source="verified_minutes", help_text="Face-checked and on site.")
    isClockedIn = serializers.BooleanField(source="is_clocked_in")
    claims = LaborClaimSerializer(many=True, help_text="The tickets that bill this time, in order of precedence.")

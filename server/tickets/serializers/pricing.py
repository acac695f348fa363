from typing import Any
from uuid import UUID

from rest_framework import serializers

from common.text import MAX_REASON_LENGTH
from projects.serializers import MarkupField
from tickets.models import MAX_LINE_COUNT
from tickets.serializers.lines import create_price_field


class RateClassSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    hourlyRateCents = serializers.IntegerField(source="hourly_rate_cents", allow_null=True)
    isActive = serializers.BooleanField(source="is_active")


class RateClassInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=60)
    hourlyRateCents = create_price_field(source="hourly_rate_cents", allow_null=True, required=False)
    isActive = serializers.BooleanField(source="is_active", required=False)


class PricedLaborSerializer(serializers.Serializer):
    lineId = serializers.UUIDField(source="line.id")
    name = serializers.CharField(source="line.name")
    hours = serializers.FloatField(source="line.quantity")
    rateClassId = serializers.UUIDField(source="rate_class_id", allow_null=True)
    rateClassName = serializers.CharField(source="rate_class_name")
    hourlyRateCents = serializers.IntegerField(source="hourly_rate_cents", allow_null=True)
    amountCents = serializers.IntegerField(source="amount_cents", allow_null=True)


class TicketPricingSerializer(serializers.Serializer):
    labor = PricedLaborSerializer(many=True)
    hasUnpricedLabor = serializers.BooleanField(source="has_unpriced_labor", help_text="The amounts then omit it.")
    laborCents = serializers.IntegerField(source="pricing.labor_cents")
    materialCents = serializers.IntegerField(source="pricing.material_cents")
    equipmentCents = serializers.IntegerField(source="pricing.equipment_cents")
    laborMarkupPercent = MarkupField(source="pricing.labor_markup_percent")
    materialMarkupPercent = MarkupField(source="pricing.material_markup_percent")
    equipmentMarkupPercent = MarkupField(source="pricing.equipment_markup_percent")
    laborMarkupCents = serializers.IntegerField(source="pricing.labor_markup_cents")
    materialMarkupCents = serializers.IntegerField(source="pricing.material_markup_cents")
    equipmentMarkupCents = serializers.IntegerField(source="pricing.equipment_markup_cents")
    grandTotalCents = serializers.IntegerField(source="pricing.grand_total_cents")


class RateClassChoiceSerializer(serializers.Serializer):
    lineId = serializers.UUIDField(source="line_id")
    rateClassId = serializers.UUIDField(source="rate_class_id")


class PricingOptionsSerializer(serializers.Serializer):
    """An omitted labor line takes its default rate class, and an omitted markup is the project's."""

    rateClassIds = serializers.ListField(
        source="rate_class_ids", child=RateClassChoiceSerializer(), max_length=MAX_LINE_COUNT, required=False
    )
    laborMarkupPercent = MarkupField(source="labor_markup_percent", required=False)
    materialMarkupPercent = MarkupField(source="material_markup_percent", required=False)
    equipmentMarkupPercent = MarkupField(source="equipment_markup_percent", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        choices: list[dict[str, UUID]] = attrs.get("rate_class_ids", [])
        return {**attrs, "rate_class_ids": {choice["line_id"]: choice["rate_class_id"] for choice in choices}}


class TicketApprovalSerializer(PricingOptionsSerializer):
    expectedGrandTotalCents = serializers.IntegerField(
        source="expected_grand_total_cents", required=False, help_text="The previewed total. Any other is a 409."
    )


class TicketRejectionSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)

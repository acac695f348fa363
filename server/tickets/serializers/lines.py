from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from tickets.models import MAX_NAME_LENGTH, MAX_UNIT_COST_CENTS, TicketLine
from tickets.services.lines import LineInput


def create_quantity_field() -> serializers.DecimalField:
    return serializers.DecimalField(source="quantity", max_digits=8, decimal_places=3)


def create_price_field(**kwargs: Any) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, max_value=MAX_UNIT_COST_CENTS, **kwargs)


class LineSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(TicketLine.Kind.values)
    authorId = serializers.UUIDField(source="author_id", read_only=True)


class LaborLineSerializer(LineSerializer):
    kind = serializers.ChoiceField(["labor"])
    userId = serializers.UUIDField(source="worker_id")
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
    trade = serializers.CharField(max_length=60, allow_blank=True)
    hours = create_quantity_field()
    rateClass = serializers.CharField(source="rate_class_name", max_length=60, allow_blank=True)


class MaterialLineSerializer(LineSerializer):
    kind = serializers.ChoiceField(["material"])
    item = serializers.CharField(source="name", max_length=MAX_NAME_LENGTH)
    qty = create_quantity_field()
    unit = serializers.CharField(max_length=20, allow_blank=True)
    unitCostCents = create_price_field(source="unit_cost_cents")


class EquipmentLineSerializer(LineSerializer):
    kind = serializers.ChoiceField(["equipment"])
    item = serializers.CharField(source="name", max_length=MAX_NAME_LENGTH)
    hours = create_quantity_field()
    rateCents = create_price_field(source="unit_cost_cents")


SERIALIZERS_BY_KIND: dict[str, Any] = {
    "labor": LaborLineSerializer,
    "material": MaterialLineSerializer,
    "equipment": EquipmentLineSerializer,
}


@extend_schema_field(PolymorphicProxySerializer("TicketLine", SERIALIZERS_BY_KIND, resource_type_field_name="kind"))
class LineInputField(serializers.Field):
    def to_internal_value(self, data: Any) -> LineInput:
        kind = LineSerializer().run_validation(data)["kind"]
        return LineInput(**SERIALIZERS_BY_KIND[kind]().run_validation(data))

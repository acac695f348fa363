"""What a module in `sync.handlers` builds on."""

from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from rest_framework import serializers

from common.serializer_fields import TimestampField
from sync.models import SyncItem
from timekeeping.services.punch_input import DeviceTiming

ItemData = dict[str, Any]


class ItemIdField(serializers.UUIDField):
    """`UUIDField` also accepts integers, and two phones that numbered their items would replay each other's results."""

    def to_internal_value(self, data: Any) -> UUID:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class ItemSerializer(serializers.Serializer):
    # The value of the `type` discriminator.
    item_type: ClassVar[str]

    id = ItemIdField()
    deviceCreatedAt = TimestampField(source="device_created_at")
    isOffline = serializers.BooleanField(source="is_offline", help_text="The item was queued or retried.")
    earliestPossibleAt = TimestampField(
        source="earliest_possible_at",
        required=False,
        allow_null=True,
        help_text="The last server time that the phone saw, plus its uptime since.",
    )

    def get_fields(self) -> dict[str, serializers.Field]:
        return {"type": serializers.ChoiceField([self.item_type]), **super().get_fields()}


# A handler receives the item and its validated data in a transaction that has locked `item.user`. It rejects the
# item by raising a `ServiceError`. `item.resolved_by` is set when a PM applies an earlier rejection.
ItemHandlers = dict[type[ItemSerializer], Callable[[SyncItem, ItemData], object]]


def get_device_timing(item: SyncItem, data: ItemData) -> DeviceTiming:
    return DeviceTiming(
        device_created_at=data["device_created_at"],
        device_sent_at=item.device_sent_at,
        received_at=item.received_at,
        is_offline=data["is_offline"],
        earliest_possible_at=data.get("earliest_possible_at"),
    )


def get_event_time(item: SyncItem, data: ItemData) -> datetime:
    """An offline item keeps the phone's time, unless that is later than its receipt."""
    return min(data["device_created_at"], item.received_at) if data["is_offline"] else item.received_at

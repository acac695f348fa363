"""Every item type that `POST /sync` accepts."""

from common.errors import InvalidFieldError, InvalidInputError
from common.validation import validate_input
from sync.handlers import nail_reports, photos, tickets, timekeeping
from sync.item_types import ItemData, ItemHandlers
from sync.models import SyncItem

HANDLERS: ItemHandlers = {
    **timekeeping.HANDLERS,
    **photos.HANDLERS,
    **tickets.HANDLERS,
    **nail_reports.HANDLERS,
}

SERIALIZERS_BY_TYPE = {serializer_class.item_type: serializer_class for serializer_class in HANDLERS}


def validate_payload(item: SyncItem, payload: object) -> ItemData:
    if not isinstance(payload, dict):
        raise InvalidInputError("invalid_input", f"The item is a {type(payload).__name__}, expected an object")
    if item.type not in SERIALIZERS_BY_TYPE:
        raise InvalidFieldError("type", "unknown_item_type", "type is missing or names no item type")
    return validate_input(SERIALIZERS_BY_TYPE[item.type], payload)


def run_handler(item: SyncItem, data: ItemData) -> None:
    HANDLERS[SERIALIZERS_BY_TYPE[item.type]](item, data)

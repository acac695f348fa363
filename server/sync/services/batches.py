"""Idempotent processing of an uploaded queue."""

import json
import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import NAMESPACE_OID, uuid5

from django.db import InterfaceError, OperationalError, transaction
from django.utils import timezone
from rest_framework import serializers

from accounts.models import User
from accounts.permissions import require_active_user
from common.errors import ServiceError
from common.notifications import Topic, publish_change
from sync import registry
from sync.item_types import ItemIdField
from sync.models import SyncItem
from sync.payloads import describe_rejection, read_field
from sync.services.shifts import supersede_rejections
from timekeeping.services.punches import NoOpenEntryError

logger = logging.getLogger(__name__)

DEACTIVATED_UPLOAD_PERIOD = timedelta(days=14)
MAX_ECHOED_ID_LENGTH = 100


@dataclass(frozen=True)
class ItemResult:
    # The id as the phone sent it, valid or not; None when it cannot be echoed.
    id: str | None
    item: SyncItem


def process_batch(*, actor: User, device_id: str, device_sent_at: datetime, items: list[Any]) -> list[ItemResult]:
    """Apply or reject each of `items` in order, in a transaction of its own, and return the results in that order.

    Only a database outage stops the batch. The phone then sends it again, and the finished items replay.
    """
    received_at = timezone.now()
    company_id = actor.get_company_id()
    if actor.deactivated_at is not None and received_at - actor.deactivated_at > DEACTIVATED_UPLOAD_PERIOD:
        require_active_user(actor)
    if not items:
        _lock_uploader(actor)

    results: list[ItemResult] = []
    for payload in items:
        item = SyncItem(
            company_id=company_id,
            user=actor,
            item_id=read_field(payload, "id", ItemIdField()) or uuid5(NAMESPACE_OID, json.dumps(payload)),
            type=read_field(payload, "type", serializers.ChoiceField(list(registry.SERIALIZERS_BY_TYPE))) or "",
            device_id=device_id,
            device_sent_at=device_sent_at,
            received_at=received_at,
        )
        stored_item = _process_item(item, payload)
        if stored_item.superseded_ids:
            _refresh_superseded_results(results, stored_item)
        echoed_id = read_field(payload, "id", serializers.CharField(max_length=MAX_ECHOED_ID_LENGTH))
        results.append(ItemResult(echoed_id, stored_item))
    return results


def _process_item(item: SyncItem, payload: Any) -> SyncItem:
    try:
        return _apply_item(item, payload)
    except (OperationalError, InterfaceError):
        raise
    except ServiceError as error:
        return _reject_item(item, payload, error.code, error.detail)
    except Exception as error:
        # A 500 would recur on every retry and block the queue. A PM can apply the item once the defect is fixed.
        logger.exception("Sync item item_id=%s of type=%s failed", item.item_id, item.type)
        return _reject_item(item, payload, "processing_failed", f"The handler raised {type(error).__name__}")


@transaction.atomic
def _apply_item(item: SyncItem, payload: Any) -> SyncItem:
    if stored_item := _lock_and_find_stored_item(item):
        return stored_item

    data = registry.validate_payload(item, payload)
    try:
        registry.run_handler(item, data)
    except NoOpenEntryError:
        if not supersede_rejections(item, data):
            raise
    item.save()
    return item


@transaction.atomic
def _reject_item(item: SyncItem, payload: Any, code: str, detail: str) -> SyncItem:
    # The rollback released the lock, so a concurrent copy of the item can have finished since.
    if stored_item := _lock_and_find_stored_item(item):
        return stored_item

    item.code = code
    item.detail = detail
    item.payload = json.dumps(payload)
    describe_rejection(item, payload)
    item.save()
    publish_change(Topic.TIME_ENTRIES, company_id=item.company_id, user_id=item.user_id)
    return item


def _lock_and_find_stored_item(item: SyncItem) -> SyncItem | None:
    _lock_uploader(item.user)
    stored_items = SyncItem.objects.filter(user=item.user, item_id=item.item_id)
    # Replays are rare, and the ORM compiles `exists` much faster than a SELECT of every column.
    return stored_items.get() if stored_items.exists() else None


def _lock_uploader(user: User) -> None:
    """Record the sync time. The UPDATE also takes the row lock that serializes concurrent copies of an item."""
    User.objects.filter(id=user.id).update(last_sync_at=timezone.now())


def _refresh_superseded_results(results: list[ItemResult], clock_out: SyncItem) -> None:
    for result in results:
        if result.item.item_id in clock_out.superseded_ids:
            result.item.refresh_from_db()

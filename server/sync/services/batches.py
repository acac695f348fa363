"""Idempotent processing of an uploaded queue."""

import json
import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import NAMESPACE_OID, uuid5

from django.db import IntegrityError, InterfaceError, OperationalError, transaction
from django.utils import timezone
from psycopg.errors import UniqueViolation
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

ID_FIELD = ItemIdField()
ECHOED_ID_FIELD = serializers.CharField(max_length=100)
TYPE_FIELD = serializers.ChoiceField(list(registry.SERIALIZERS_BY_TYPE))


class DuplicateItemError(Exception):
    """The uploader already has a stored result for the item's id."""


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
            item_id=read_field(payload, "id", ID_FIELD) or uuid5(NAMESPACE_OID, json.dumps(payload)),
            type=read_field(payload, "type", TYPE_FIELD) or "",
            device_id=device_id,
            device_sent_at=device_sent_at,
            received_at=received_at,
        )
        stored_item = _process_item(item, payload)
        if stored_item.superseded_ids:
            _refresh_superseded_results(results, stored_item)
        results.append(ItemResult(read_field(payload, "id", ECHOED_ID_FIELD), stored_item))
    return results


def _process_item(item: SyncItem, payload: Any) -> SyncItem:
    try:
        _apply_or_reject_item(item, payload)
    except DuplicateItemError:
        # The rollback undid the sync time.
        _lock_uploader(item.user)
        return SyncItem.objects.get(user=item.user, item_id=item.item_id)
    return item


def _apply_or_reject_item(item: SyncItem, payload: Any) -> None:
    try:
        _apply_item(item, payload)
    except (DuplicateItemError, OperationalError, InterfaceError):
        raise
    except ServiceError as error:
        _reject_item(item, payload, error.code, error.detail)
    except Exception as error:
        # A 500 would recur on every retry and block the queue. A PM can apply the item once the defect is fixed.
        logger.exception("Sync item item_id=%s of type=%s failed", item.item_id, item.type)
        _reject_item(item, payload, "processing_failed", f"The handler raised {type(error).__name__}")


@transaction.atomic
def _apply_item(item: SyncItem, payload: Any) -> None:
    _insert_item(item)
    data = registry.validate_payload(item, payload)
    try:
        registry.run_handler(item, data)
    except NoOpenEntryError:
        if not supersede_rejections(item, data):
            raise


@transaction.atomic
def _reject_item(item: SyncItem, payload: Any, code: str, detail: str) -> None:
    item.code = code
    item.detail = detail
    item.payload = json.dumps(payload)
    describe_rejection(item, payload)
    _insert_item(item)
    publish_change(Topic.TIME_ENTRIES, company_id=item.company_id, user_id=item.user_id)


def _insert_item(item: SyncItem) -> None:
    """Lock the uploader and store `item`. The unique constraint detects a replay, so a new item needs no lookup."""
    _lock_uploader(item.user)
    try:
        item.save(force_insert=True)
    except IntegrityError as error:
        if isinstance(error.__cause__, UniqueViolation):
            raise DuplicateItemError from error
        raise


def _lock_uploader(user: User) -> None:
    """Record the sync time. The UPDATE also takes the row lock that serializes concurrent copies of an item."""
    User.objects.filter(id=user.id).update(last_sync_at=timezone.now())


def _refresh_superseded_results(results: list[ItemResult], clock_out: SyncItem) -> None:
    for result in results:
        if result.item.item_id in clock_out.superseded_ids:
            result.item.refresh_from_db()

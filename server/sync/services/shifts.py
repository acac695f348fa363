"""Rejected punches that form one shift, which can be applied only together.

An open entry overlaps every later one. The clock-in of an earlier offline shift is therefore rejected on arrival, and
the shift can be stored only once its clock-out bounds it.
"""

import json
from typing import NamedTuple
from uuid import UUID

from sync import registry
from sync.handlers.timekeeping import PUNCH_HANDLERS
from sync.item_types import ItemData
from sync.models import MALFORMED_ITEM_CODES, SyncItem
from timekeeping.services.auto_close import auto_close_overdue_entries
from timekeeping.services.entry_writes import defer_overlap_check

PUNCH_ITEM_TYPES = [serializer_class.item_type for serializer_class in PUNCH_HANDLERS]
CLOCK_OUT_ITEM_TYPES = ["clock_out", "crew_clock_out", "foreman_clock_out"]


class PunchItem(NamedTuple):
    item: SyncItem
    data: ItemData


def supersede_rejections(clock_out: SyncItem, data: ItemData) -> bool:
    """Store the shift that `clock_out` ends, repeating every check. Return False unless an overlap rejected it."""
    if clock_out.type not in CLOCK_OUT_ITEM_TYPES:
        return False
    shift = _select_shift([*_load_rejected_punches(clock_out), PunchItem(clock_out, data)], clock_out)
    rejections = [punch.item for punch in shift[:-1]]
    if not any(rejection.code == "overlap" for rejection in rejections):
        return False

    replay_shift(shift)
    for rejection in rejections:
        rejection.set_resolution(SyncItem.Resolution.SUPERSEDED)
        rejection.save()
    clock_out.superseded_ids = [rejection.item_id for rejection in rejections]
    clock_out.save(update_fields=["superseded_ids"])
    return True


def load_rejected_shift(item: SyncItem) -> list[PunchItem]:
    """Return the unresolved punch `item` and the other unresolved punches of its shift, in upload order."""
    return _select_shift(_load_rejected_punches(item), item)


def replay_shift(shift: list[PunchItem]) -> None:
    with defer_overlap_check():
        for item, data in shift:
            registry.run_handler(item, data)
        if item.type not in CLOCK_OUT_ITEM_TYPES:
            auto_close_overdue_entries(user_id=data.get("user_id", item.user_id))


def _load_rejected_punches(item: SyncItem) -> list[PunchItem]:
    rejections = (
        SyncItem.objects.filter(company_id=item.company_id, user_id=item.user_id, type__in=PUNCH_ITEM_TYPES)
        .filter_unresolved()
        .exclude(code__in=MALFORMED_ITEM_CODES)
        .select_related("user__company")
        .order_by("created_at", "occurred_at")
    )
    return [
        PunchItem(rejection, registry.validate_payload(rejection, json.loads(rejection.payload)))
        for rejection in rejections
    ]


def _select_shift(punches: list[PunchItem], item: SyncItem) -> list[PunchItem]:
    """Group `punches` by entry, joining the entries that a job switch links, and return the group of `item`."""
    shifts_by_entry_id: dict[UUID, list[PunchItem]] = {}
    open_entry_ids_by_worker: dict[UUID | None, UUID] = {}
    selected_shift: list[PunchItem] = []
    for punch in punches:
        worker_id = punch.data.get("user_id")
        # A break or clock-out from a foreman's phone names only the worker.
        open_entry_id = open_entry_ids_by_worker.pop(worker_id, punch.item.id)
        entry_id = punch.data.get("entry_id", open_entry_id)

        shift = shifts_by_entry_id.setdefault(entry_id, [])
        shift.append(punch)
        if not _is_complete(shift):
            open_entry_ids_by_worker[worker_id] = entry_id
        if "new_entry_id" in punch.data:
            shifts_by_entry_id[punch.data["new_entry_id"]] = shift
        if punch.item.id == item.id:
            selected_shift = shift
    return selected_shift


def _is_complete(shift: list[PunchItem]) -> bool:
    """A crew break in an entry that the server already has is a group of its own."""
    first_punch, last_type = shift[0], shift[-1].item.type
    return last_type in CLOCK_OUT_ITEM_TYPES or (last_type == "crew_break_end" and "entry_id" not in first_punch.data)

"""A valid item of each type, addressed to the sample company's records."""

from uuid import uuid4

from nail_reports.tests.phone import build_item as build_nail_item
from photos.tests.factories import ARROW
from security_tests.records import TODAY
from sync.tests.phone import Phone, list_outcomes
from tickets.tests.phone import TicketPhone, build_material_json
from timekeeping.tests.helpers import create_entry, format_local_time, parse_local_time
from timekeeping.worked_time import Break


def prepare_item(item_type, records):
    """Put the worker's time into the state that `item_type` needs, and return the item."""
    item = Phone(None, records.project, None).build_item(item_type, "17:00", TODAY)
    if item_type.endswith(("clock_out", "break_start", "break_end", "switch_job")):
        breaks = [Break(start=parse_local_time("16:30", TODAY), end=None)] if item_type.endswith("break_end") else []
        item["entryId"] = str(create_entry(records.worker, records.project, "09:00", None, TODAY, breaks=breaks).id)
    if item_type.startswith(("crew_", "foreman_")):
        return item | {"userId": str(records.worker.id), "reason": "Phone is broken"}
    if item_type.startswith("photo_"):
        return item | _build_photo_fields(item_type, records)
    if item_type.startswith("ticket_"):
        return item | _build_ticket_fields(item_type, records)
    if item_type.startswith("nail_"):
        return item | _build_nail_fields(records)
    return item | {"punchType": "clock_in", "cause": "outside_fence", "firstAttemptAt": item["deviceCreatedAt"]}


def send_item(client, item):
    """Return `synced`, or the code that refused the item or its request."""
    body = Phone(client, None, None).post_batch([item]).json()
    return body.get("code") or list_outcomes(body["results"])[0]


def _build_photo_fields(item_type, records):
    return {
        "photoId": str(uuid4() if item_type == "photo_create" else records.photo.id),
        "category": "issue",
        "note": "Cracked stud",
        "takenAt": format_local_time("17:00", TODAY),
        "annotation": {"id": str(uuid4()), "shapes": [ARROW]},
        "lat": None,
        "lng": None,
    }


def _build_ticket_fields(item_type, records):
    ticket = records.draft_ticket
    signature = TicketPhone(None, records.project).build_signature([build_material_json()], total_cents=3750)
    return {name: signature[name] for name in ("snapshot", "signerName", "strokes")} | {
        "ticketId": str(uuid4() if item_type == "ticket_create" else ticket.id),
        "date": TODAY,
        "description": "Patch slab",
        "line": build_material_json(),
        "lineId": str(ticket.lines.earliest("id").id),
    }


def _build_nail_fields(records):
    return {
        "reportId": str(records.draft_nail_report.id),
        "location": "Level 2",
        "notes": "",
        "items": [build_nail_item()],
        "issueId": str(records.nail_issue.id),
        "note": "Added nails",
        "photoIds": [str(records.photo.id)],
    }

"""The user's words for the types and rejection codes of sync items."""

import json

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from sync.models import SyncItem
from sync.payloads import read_field

CONTENT_FIELD_NAMES = ["name", "item", "hours", "qty", "unit", "location", "description", "note", "reason"]

ITEM_TYPE_LABELS = {
    "clock_in": _("Clock-in"),
    "clock_out": _("Clock-out"),
    "break_start": _("Break start"),
    "break_end": _("Break end"),
    "switch_job": _("Job switch"),
    "crew_clock_in": _("Crew clock-in"),
    "crew_clock_out": _("Crew clock-out"),
    "crew_break_start": _("Crew break start"),
    "crew_break_end": _("Crew break end"),
    "foreman_clock_in": _("Clock-in recorded by foreman"),
    "foreman_clock_out": _("Clock-out recorded by foreman"),
    "outside_fence_attempt": _("Attempt outside the site"),
    "face_mismatch": _("Failed face check"),
    "help_request": _("Request for help"),
    "photo_create": _("Photo"),
    "photo_update": _("Photo edit"),
    "photo_discard": _("Deletion of an unsent photo"),
    "nail_report_save": _("Nail report draft"),
    "nail_report_submit": _("Nail report"),
    "nail_report_delete": _("Deletion of a nail report draft"),
    "nail_issue_resolve": _("Fix of a nailing issue"),
    "ticket_create": _("New T&M ticket"),
    "ticket_update": _("T&M ticket edit"),
    "ticket_void": _("Voided T&M ticket"),
    "ticket_line_save": _("T&M ticket line"),
    "ticket_line_delete": _("Removal of a T&M ticket line"),
    "ticket_submit": _("T&M ticket submission"),
    "ticket_sign": _("T&M ticket signature"),
}

REJECTION_REASONS = {
    "access_denied": _("This account is not allowed to record it."),
    "entry_closed": _("The shift had already ended."),
    "entry_exists": _("The shift was already recorded."),
    "entry_expired": _("The shift had been open for more than 14 hours."),
    "entry_not_found": _("The clock-in for this shift was not accepted."),
    "entry_voided": _("The office had voided the shift."),
    "face_mismatch": _("The face check did not match."),
    "future_time": _("Its time is in the future."),
    "line_not_signed": _("The customer did not see this line when signing."),
    "location_required": _("It had no location."),
    "low_accuracy": _("The GPS signal was too weak."),
    "nail_issue_resolved": _("Someone had already resolved the issue."),
    "nail_report_locked": _("The report had already been submitted."),
    "no_open_break": _("There was no break to end."),
    "no_open_entry": _("There was no shift to clock out of."),
    "not_assigned": _("The worker was not assigned to this project."),
    "not_enrolled": _("The face check had not been set up."),
    "not_found": _("Its project, ticket, report or other linked record was removed or not accepted."),
    "outside_fence": _("It was made outside the site."),
    "overlap": _("It overlaps another shift."),
    "own_time": _("A foreman cannot record their own time."),
    "photo_exists": _("The photo was already recorded."),
    "photo_not_found": _("One of its photos was not accepted."),
    "processing_failed": _("Hourbeam could not record it."),
    "project_closed": _("The project was already closed."),
    "ticket_locked": _("The ticket had already been signed."),
    "ticket_not_draft": _("The ticket had already been submitted."),
    "user_deactivated": _("The account had been deactivated."),
    "user_inactive": _("The worker had been deactivated."),
}


def describe_item_type(item: SyncItem) -> str:
    return str(ITEM_TYPE_LABELS.get(item.type, _("Unknown record")))


def describe_rejection_reason(item: SyncItem) -> str:
    return str(REJECTION_REASONS.get(item.code, _("Some of its details were missing or not valid.")))


def describe_item_content(item: SyncItem) -> str:
    """Return the text that the author typed, or a ticket line's name and quantity."""
    payload = json.loads(item.payload)
    source = read_field(payload, "line", serializers.DictField()) or payload
    values = {name: read_field(source, name, serializers.CharField()) for name in CONTENT_FIELD_NAMES}
    return " · ".join(f"{value} h" if name == "hours" else value for name, value in values.items() if value)

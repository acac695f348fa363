import pytest
from django.db import DatabaseError, transaction

from sync.models import SyncItem
from sync.services.review import apply_rejected_item
from tickets.models import Ticket, TicketLine, TicketPricing, TicketSignature, calculate_snapshot_sha256
from tickets.services.signing import build_snapshot
from tickets.tests.factories import create_ticket
from tickets.tests.phone import build_labor_json, build_material_json

LOCKED_STATUSES = ["signed", "approved", "rejected"]


def apply_all_rejections(pm):
    for rejection in SyncItem.objects.filter_unresolved():
        apply_rejected_item(actor=pm, rejection_id=rejection.id, reason="Bill separately")


def test_signing_a_draft_locks_it_at_once(phone):
    phone.upload_items(*phone.build_signed_ticket())

    ticket = phone.get_ticket()
    assert (ticket["status"], ticket["signerName"], ticket["totalCents"]) == ("signed", "Dana Whitfield", 11750)
    assert phone.client.get(ticket["signatureUri"])["Content-Type"] == "image/svg+xml"


def test_the_stored_rows_reproduce_the_snapshot_and_its_hash(phone):
    phone.upload_items(*phone.build_signed_ticket(signerName="José Ñúñez"))

    signature = TicketSignature.objects.get()
    assert build_snapshot(signature) == signature.snapshot
    assert calculate_snapshot_sha256(signature.snapshot) == signature.snapshot_sha256


def test_an_offline_signature_keeps_the_phones_time(phone):
    phone.upload_items(*phone.build_signed_ticket(deviceCreatedAt="2020-10-05T20:00:00Z"))

    assert phone.get_ticket()["signature"]["signedAt"] == "2020-10-05T20:00:00Z"


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"strokes": []}, "signature_required"),
        ({"strokes": [[[40, 40]]]}, "signature_too_small"),
        ({"strokes": [[[40, 40], [42, 41]], [[200, 90]]]}, "signature_too_small"),
        ({"signerName": " "}, "invalid_input"),
    ],
)
def test_a_signature_needs_a_name_and_a_real_stroke(phone, fields, code):
    assert phone.upload_items(*phone.build_signed_ticket(**fields))[-1] == code
    assert phone.get_ticket()["status"] == "draft"


@pytest.mark.parametrize(
    ("lines", "total_cents", "code"), [([], 0, "ticket_has_no_lines"), ([build_material_json()], 1, "total_mismatch")]
)
def test_an_invalid_snapshot_changes_nothing(phone, lines, total_cents, code):
    phone.upload_items(*phone.build_draft(build_material_json()))
    draft = phone.get_ticket()

    assert phone.upload_items(phone.build_signature(lines, total_cents)) == [code]
    assert phone.get_ticket() == draft


def test_a_line_that_the_signer_did_not_see_goes_to_review(phone, worker_phone, worker):
    *draft_items, signature_item = phone.build_signed_ticket()
    phone.upload_items(*draft_items)
    worker_phone.send_item("ticket_line_save", line=build_labor_json(worker))

    phone.upload_items(signature_item)

    rejection = SyncItem.objects.filter_unresolved().get()
    assert (rejection.code, rejection.user) == ("line_not_signed", worker)
    assert phone.get_ticket()["labor"] == []


def test_a_line_that_arrives_after_the_signature_goes_to_review(phone, worker_phone, project):
    phone.upload_items(*phone.build_signed_ticket())

    worker_phone.send_item("ticket_line_save", line=build_material_json())

    rejection = SyncItem.objects.filter_unresolved().get()
    assert (rejection.code, rejection.project) == ("ticket_locked", project)


def test_a_mistyped_email_does_not_refuse_the_signature(phone):
    assert phone.upload_items(*phone.build_signed_ticket(signerEmail="gc@example-.com"))[-1] == "synced"


def test_the_signed_version_of_a_line_replaces_a_later_edit(phone, create_phone, pm):
    line = build_material_json()
    phone.upload_items(*phone.build_draft(line))
    create_phone(pm, phone.ticket_id).send_item("ticket_line_save", line=line | {"qty": 30})

    phone.upload_items(phone.build_signature([line], 3750))

    assert phone.get_ticket()["materials"][0]["qty"] == 3
    assert SyncItem.objects.filter_unresolved().get().code == "line_not_signed"


def test_applied_lines_that_missed_the_signature_share_one_follow_up_draft(phone, worker_phone, worker, pm):
    *draft_items, signature_item = phone.build_signed_ticket()
    phone.upload_items(*draft_items)
    worker_phone.send_item("ticket_line_save", line=build_labor_json(worker))
    phone.upload_items(signature_item)
    worker_phone.send_item("ticket_line_save", line=build_material_json(item="Rebar"))

    apply_all_rejections(pm)

    follow_up = Ticket.objects.get(source_ticket_id=phone.ticket_id, status="draft")
    assert {(line.name, line.author) for line in follow_up.lines.all()} == {("Ana Reyes", worker), ("Rebar", worker)}
    assert phone.get_ticket()["totalCents"] == 11750


@pytest.mark.parametrize("status", LOCKED_STATUSES)
def test_a_locked_ticket_refuses_every_sync_item(project, create_phone, admin, status):
    phone = create_phone(admin, create_ticket(project, status).id)
    ticket = phone.get_ticket()
    line = ticket["materials"][0]

    outcomes = phone.upload_items(
        phone.build_item("ticket_update", description="Other work"),
        phone.build_item("ticket_line_save", line=line | {"qty": 9}),
        phone.build_item("ticket_line_save", line=build_material_json()),
        phone.build_item("ticket_line_delete", lineId=line["id"]),
        phone.build_item("ticket_submit"),
        phone.build_item("ticket_void"),
        phone.build_signature([line], 3750),
        *phone.build_draft(),
    )

    assert outcomes == ["ticket_locked"] * 7 + ["ticket_exists"]
    assert phone.get_ticket() == ticket


@pytest.mark.parametrize("method", ["put", "patch", "delete"])
def test_the_api_has_no_route_that_edits_a_ticket(project, create_api_client, admin, method):
    ticket = create_ticket(project, "signed")

    assert getattr(create_api_client(admin), method)(f"/tickets/{ticket.id}").status_code == 405


DATABASE_CHANGES = {
    "update description": lambda ticket: Ticket.objects.update(description="Other work"),
    "update total": lambda ticket: Ticket.objects.update(total_cents=1),
    "update photos": lambda ticket: Ticket.objects.update(photo_ids=[ticket.id]),
    "update number": lambda ticket: Ticket.objects.update(number=9),
    "revert to draft": lambda ticket: Ticket.objects.update(status="draft"),
    "insert line": lambda ticket: ticket.lines.create(author=ticket.author, kind="material", name="Rebar", quantity=1),
    "update line": lambda ticket: TicketLine.objects.update(quantity=9),
    "delete line": lambda ticket: TicketLine.objects.all().delete(),
    "update signature": lambda ticket: TicketSignature.objects.update(signer_name="Other name"),
    "delete signature": lambda ticket: TicketSignature.objects.all().delete(),
}


@pytest.mark.parametrize("status", LOCKED_STATUSES)
@pytest.mark.parametrize("change_name", DATABASE_CHANGES)
def test_postgresql_refuses_to_change_a_locked_ticket(project, status, change_name):
    ticket = create_ticket(project, status)

    with pytest.raises(DatabaseError, match="pgtrigger"), transaction.atomic():
        DATABASE_CHANGES[change_name](ticket)


def test_postgresql_refuses_to_change_approved_amounts(project):
    create_ticket(project, "approved")

    with pytest.raises(DatabaseError, match="pgtrigger"), transaction.atomic():
        TicketPricing.objects.update(grand_total_cents=1)

import pytest

from accounts.tests.factories import UserFactory
from photos.tests.factories import PhotoFactory
from tickets.tests.factories import create_ticket
from tickets.tests.phone import build_equipment_json, build_labor_json, build_material_json


@pytest.fixture
def foreman_line(phone):
    line = build_material_json()
    phone.upload_items(*phone.build_draft(line))
    return line


pytestmark = pytest.mark.usefixtures("foreman_line")


def test_lines_from_two_phones_are_both_kept(phone, worker_phone, worker):
    worker_phone.send_item("ticket_line_save", line=build_labor_json(worker))
    phone.send_item("ticket_line_save", line=build_equipment_json())

    ticket = phone.get_ticket()
    assert (ticket["totalCents"], ticket["labor"][0]["authorId"]) == (11750, str(worker.id))


def test_saving_a_line_again_replaces_it(phone, foreman_line):
    phone.send_item("ticket_line_save", line=foreman_line | {"qty": 4})

    assert phone.get_ticket()["totalCents"] == 5000


def test_a_line_can_be_deleted_twice(phone, foreman_line):
    assert [phone.send_item("ticket_line_delete", lineId=foreman_line["id"]) for _ in range(2)] == ["synced"] * 2
    assert phone.get_ticket()["totalCents"] == 0


def test_updates_from_two_phones_are_merged(phone, create_phone, pm, project):
    photo_ids = [str(PhotoFactory(project=project).id) for _ in range(2)]

    phone.send_item("ticket_update", description="Patch stair", addedPhotoIds=photo_ids[:1])
    create_phone(pm, phone.ticket_id).send_item("ticket_update", date="2026-10-06", addedPhotoIds=photo_ids[1:])

    ticket = phone.get_ticket()
    assert (ticket["description"], ticket["date"], ticket["photoIds"]) == ("Patch stair", "2026-10-06", photo_ids)


def test_a_photo_of_another_project_is_refused(phone):
    assert phone.send_item("ticket_update", addedPhotoIds=[PhotoFactory().id]) == "photo_not_found"


@pytest.mark.parametrize(
    ("hours", "outcome"),
    [(0, "hours_too_low"), (0.25, "synced"), (0.3, "hours_not_quarter"), (24, "synced"), (24.25, "hours_too_high")],
)
def test_hours_are_quarters_up_to_24(phone, worker, hours, outcome):
    assert phone.send_item("ticket_line_save", line=build_labor_json(worker, hours=hours)) == outcome
    assert phone.send_item("ticket_line_save", line=build_equipment_json(hours=hours)) == outcome


@pytest.mark.parametrize("quantity", [0, -1])
def test_a_quantity_must_be_positive(phone, quantity):
    assert phone.send_item("ticket_line_save", line=build_material_json(qty=quantity)) == "quantity_not_positive"


@pytest.mark.parametrize(
    "fields", [{"qty": 1.0005}, {"qty": 100_000}, {"unitCostCents": -1}, {"item": " "}, {"kind": "tax"}, {"kind": []}]
)
def test_a_malformed_line_is_refused(phone, fields):
    assert phone.send_item("ticket_line_save", line=build_material_json(**fields)) == "invalid_input"


def test_labor_of_another_companys_user_is_refused(phone, other_company_admin):
    assert phone.send_item("ticket_line_save", line=build_labor_json(other_company_admin)) == "unknown_user"


def test_a_line_id_of_another_ticket_is_refused(phone, project):
    line_id = create_ticket(project).lines.first().id

    assert phone.send_item("ticket_line_save", line=build_material_json(id=line_id)) == "line_exists"


def test_a_ticket_with_no_lines_cannot_be_submitted(phone, foreman_line):
    phone.send_item("ticket_line_delete", lineId=foreman_line["id"])

    assert phone.send_item("ticket_submit") == "ticket_has_no_lines"


def test_a_submitted_ticket_is_open_to_the_foreman_only(phone, worker_phone):
    phone.send_item("ticket_submit")

    assert phone.send_item("ticket_line_save", line=build_material_json()) == "synced"
    assert worker_phone.send_item("ticket_line_save", line=build_material_json()) == "ticket_not_draft"


def test_a_voided_ticket_leaves_no_gap_in_the_listed_numbers(phone, project):
    phone.send_item("ticket_void")
    create_ticket(project)

    tickets = phone.client.get("/tickets").json()["results"]

    assert [(ticket["number"], ticket["status"]) for ticket in tickets] == [(2, "draft"), (1, "voided")]


def test_a_voided_ticket_is_hidden_from_workers(phone, worker_phone):
    phone.send_item("ticket_void")

    assert worker_phone.client.get("/tickets").json()["results"] == []


def test_a_workers_offline_line_reopens_a_voided_ticket(phone, worker_phone, worker):
    phone.send_item("ticket_void")

    worker_phone.send_item("ticket_line_save", line=build_labor_json(worker))

    assert phone.get_ticket()["status"] == "draft"


def test_an_offline_signature_is_accepted_for_a_voided_ticket(phone, create_phone, pm, foreman_line):
    create_phone(pm, phone.ticket_id).send_item("ticket_void")

    phone.upload_items(phone.build_signature([foreman_line], 3750))

    assert phone.get_ticket()["status"] == "signed"


def test_a_worker_changes_only_their_own_lines(worker_phone, foreman, foreman_line):
    outcomes = worker_phone.upload_items(
        worker_phone.build_item("ticket_line_save", line=foreman_line | {"qty": 9}),
        worker_phone.build_item("ticket_line_delete", lineId=foreman_line["id"]),
        worker_phone.build_item("ticket_line_save", line=build_labor_json(foreman)),
        worker_phone.build_item("ticket_update", description="Other work"),
        worker_phone.build_item("ticket_submit"),
        worker_phone.build_item("ticket_void"),
        worker_phone.build_signature([foreman_line], 3750),
        *worker_phone.build_draft(),
    )

    assert outcomes == ["access_denied"] * 8


def test_a_foreman_of_another_project_cannot_add_a_line(phone, create_phone, company):
    other_phone = create_phone(UserFactory(company=company, role="foreman"), phone.ticket_id)

    assert other_phone.send_item("ticket_line_save", line=build_material_json()) == "access_denied"

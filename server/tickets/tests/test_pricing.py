from decimal import Decimal

import pytest

from common.errors import ServiceError
from common.tests.helpers import load_fixture
from tickets.models import Ticket, TicketPricing
from tickets.services.pricing import (
    approve_ticket,
    get_frozen_pricing,
    preview_pricing,
    reject_ticket,
    sum_signed_tickets,
)
from tickets.services.rate_classes import update_rate_class
from tickets.tests.factories import RateClassFactory, build_equipment, build_labor, build_material, create_ticket

TOTAL_CASES = load_fixture("ticket_total_cases.json", parse_float=str)


@pytest.fixture
def carpenter_class(company):
    return RateClassFactory(company=company, name="Carpenter", hourly_rate_cents=6800)


@pytest.fixture
def ticket(project, worker, foreman, admin, carpenter_class):
    RateClassFactory(company=project.company, name="Foreman", hourly_rate_cents=8250)
    labor = [build_labor(worker), build_labor(admin), build_labor(foreman, "1.25", "Foreman")]
    return create_ticket(project, "signed", lines=[*labor, build_material(), build_equipment()])


def get_error_code(service, **arguments):
    with pytest.raises(ServiceError) as error:
        service(**arguments)
    return error.value.code


@pytest.mark.parametrize("case", TOTAL_CASES, ids=lambda case: case["name"])
def test_total_matches_the_shared_cases(project, case):
    lines = [build_material(quantity=row["qty"], unit_cost_cents=row["unitCostCents"]) for row in case["materials"]]
    lines += [build_equipment(hours=row["hours"], rate_cents=row["rateCents"]) for row in case["equipment"]]

    assert create_ticket(project, lines=lines).total_cents == case["expectedTotalCents"]


def test_approval_prices_labor_and_leaves_it_out_of_total_cents(ticket, pm):
    approved = approve_ticket(actor=pm, ticket_id=ticket.id)

    assert (approved.total_cents, approved.pricing.labor_cents) == (11750, 57913)
    assert approved.pricing.grand_total_cents == 69663


def test_markups_default_to_the_projects_and_can_be_overridden(ticket, project, pm):
    project.labor_markup_percent, project.material_markup_percent = 15, 10
    project.save(update_fields=["labor_markup_percent", "material_markup_percent"])

    pricing = approve_ticket(actor=pm, ticket_id=ticket.id, material_markup_percent=Decimal("12.5")).pricing

    assert (pricing.labor_markup_cents, pricing.material_markup_cents, pricing.equipment_markup_cents) == (8687, 469, 0)
    assert pricing.grand_total_cents == 69663 + 8687 + 469


def test_a_preview_stores_nothing(ticket, pm):
    assert preview_pricing(actor=pm, ticket_id=ticket.id).pricing.grand_total_cents == 69663
    assert not TicketPricing.objects.exists()


def test_all_signed_tickets_are_summed_in_three_queries(ticket, project, pm, django_assert_num_queries):
    create_ticket(project, "signed")
    create_ticket(project, "approved")

    with django_assert_num_queries(3):
        total = sum_signed_tickets(actor=pm, tickets=project.tickets.all())

    assert total.cents == 11750 + 69663


def test_a_rate_change_leaves_an_approved_ticket_unchanged(ticket, pm, carpenter_class):
    approve_ticket(actor=pm, ticket_id=ticket.id)

    update_rate_class(actor=pm, rate_class_id=carpenter_class.id, name="Framer", hourly_rate_cents=9900)

    labor = get_frozen_pricing(actor=pm, ticket=Ticket.objects.get()).labor[0]
    assert (labor.rate_class_name, labor.hourly_rate_cents, labor.amount_cents) == ("Carpenter", 6800, 23800)


def test_a_rate_change_since_the_preview_is_a_conflict(ticket, pm, carpenter_class):
    update_rate_class(actor=pm, rate_class_id=carpenter_class.id, hourly_rate_cents=9900)

    code = get_error_code(approve_ticket, actor=pm, ticket_id=ticket.id, expected_grand_total_cents=69663)

    assert code == "pricing_changed"


@pytest.mark.parametrize("changes", [{"hourly_rate_cents": None}, {"is_active": False}, {"name": "Framer"}])
def test_labor_without_a_priced_rate_class_blocks_approval(ticket, pm, carpenter_class, changes):
    update_rate_class(actor=pm, rate_class_id=carpenter_class.id, **changes)

    assert get_error_code(approve_ticket, actor=pm, ticket_id=ticket.id) == "unpriced_rate_class"


def test_a_line_without_a_rate_class_takes_the_class_named_after_its_trade(project, worker, pm, carpenter_class):
    ticket = create_ticket(project, "signed", lines=[build_labor(worker, "1", rate_class_name="", trade="carpenter")])

    assert approve_ticket(actor=pm, ticket_id=ticket.id).pricing.labor_cents == 6800


def test_the_pm_can_choose_another_rate_class_for_a_line(ticket, pm, carpenter_class):
    rate_class_ids = {ticket.labor_lines[2].id: carpenter_class.id}

    assert approve_ticket(actor=pm, ticket_id=ticket.id, rate_class_ids=rate_class_ids).pricing.labor_cents == 56100


def test_another_companys_rate_class_is_refused(ticket, pm):
    rate_class_ids = {ticket.labor_lines[0].id: RateClassFactory().id}

    code = get_error_code(approve_ticket, actor=pm, ticket_id=ticket.id, rate_class_ids=rate_class_ids)

    assert code == "unknown_rate_class"


@pytest.mark.parametrize("status", ["draft", "submitted", "approved", "rejected"])
def test_only_a_signed_ticket_can_be_decided(project, pm, status):
    ticket = create_ticket(project, status)

    assert get_error_code(approve_ticket, actor=pm, ticket_id=ticket.id) == "ticket_not_signed"
    assert get_error_code(reject_ticket, actor=pm, ticket_id=ticket.id, reason="Duplicate") == "ticket_not_signed"


def test_a_rejection_needs_a_reason(ticket, pm):
    assert get_error_code(reject_ticket, actor=pm, ticket_id=ticket.id, reason="  ") == "blank"

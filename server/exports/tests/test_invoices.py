from decimal import Decimal

import pytest

from common.database import save_changes
from common.tests.concurrency import run_concurrently
from exports.formats.quickbooks_online import QuickBooksOnlineFormat
from exports.models import Export
from exports.tests.helpers import advance_and_reload, export_week, queue_export, read_rows, run_retry, select_format
from projects.tests.factories import ProjectFactory
from tickets.services.pricing import approve_ticket
from tickets.tests.factories import build_equipment, build_material, create_ticket


@pytest.fixture
def project(company):
    return ProjectFactory(company=company, code="ELM", customer_name="Acme Builders")


def export_invoices(actor, week_index=0):
    return export_week(actor, week_index, target="accounting")


def read_invoice_numbers(export):
    return sorted({row["*InvoiceNo"] for row in read_rows(export)})


def test_only_approved_tickets_are_billed(pm, project):
    for status in ("draft", "submitted", "signed", "rejected", "approved"):
        create_ticket(project, status)

    assert read_invoice_numbers(export_invoices(pm)) == ["ELM-TM-0005"]


def test_ticket_is_billed_once(pm, project):
    create_ticket(project, "approved")
    export_invoices(pm)

    assert read_invoice_numbers(export_invoices(pm)) == []


def test_ticket_approved_after_its_period_was_exported_is_in_the_next_file(pm, project):
    ticket = create_ticket(project, "signed")
    export_invoices(pm)

    approve_ticket(actor=pm, ticket_id=ticket.id)

    assert read_invoice_numbers(export_invoices(pm, 1)) == ["ELM-TM-0001"]


def test_ticket_from_before_the_first_export_is_not_billed(pm, project):
    create_ticket(project, "approved")

    assert read_invoice_numbers(export_invoices(pm, 1)) == []


def test_another_companys_ticket_is_not_billed(other_company_admin, project):
    create_ticket(project, "approved")

    assert read_invoice_numbers(export_invoices(other_company_admin)) == []


def test_ticket_of_a_skipped_day_is_in_the_next_file(pm, project):
    create_ticket(project, "approved")
    export_invoices(pm, -1)

    assert read_invoice_numbers(export_invoices(pm, 1)) == ["ELM-TM-0001"]


def test_project_without_a_customer_is_billed_under_its_own_name(pm, project):
    create_ticket(project, "approved")
    save_changes(project, {"customer_name": ""})

    assert read_rows(export_invoices(pm))[0]["*Customer"] == "Oak Street Apartments"


def test_invoice_number_over_21_characters_fails_quickbooks_and_bills_nothing(pm, project):
    save_changes(project, {"code": "ELM-STREET-2026"})
    create_ticket(project, "approved")
    export = export_invoices(pm)
    assert "ELM-STREET-2026-TM-0001" in export.error_message

    save_changes(project, {"code": "ELM"})

    assert read_invoice_numbers(run_retry(pm, export)) == ["ELM-TM-0001"]


def test_xero_lines_sum_to_the_approved_total_without_rounding(admin, project):
    select_format(admin, "xero", "accounting")
    materials = [("2.5", 425), ("1.005", 100), ("0.333", 64500), ("1.15", 1290)]
    lines = [build_material("Item", *material) for material in materials] + [build_equipment("Lift", "1.75", 3333)]
    create_ticket(project, "approved", lines=lines)

    rows = read_rows(export_invoices(admin))

    assert sum(Decimal(row["*Quantity"]) * Decimal(row["*UnitAmount"]) for row in rows) == Decimal("299.60")


@pytest.mark.parametrize(("limit_name", "limit"), [("max_invoice_count", 2), ("max_line_count", 5)])
def test_invoices_over_the_file_limit_continue_in_another_export(pm, project, monkeypatch, limit_name, limit):
    monkeypatch.setattr(QuickBooksOnlineFormat, limit_name, limit)
    for _ in range(3):
        create_ticket(project, "approved")

    first_export = export_invoices(pm)
    second_export = advance_and_reload(Export.objects.filter_due().get())

    assert read_invoice_numbers(first_export) == ["ELM-TM-0001", "ELM-TM-0002"]
    assert read_invoice_numbers(second_export) == ["ELM-TM-0003"]


@pytest.mark.django_db(transaction=True)
def test_exports_started_at_once_share_no_ticket(pm, project):
    create_ticket(project, "approved")
    exports = [queue_export(pm, target="accounting") for _ in range(2)]

    built_exports = run_concurrently([lambda export=export: advance_and_reload(export) for export in exports])

    assert sorted(map(read_invoice_numbers, built_exports)) == [[], ["ELM-TM-0001"]]

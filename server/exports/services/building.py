"""Builds an export's file and records what it contains, in one transaction."""

import hashlib
from collections.abc import Iterable, Iterator
from tempfile import TemporaryFile

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from accounts.models import Company
from common.database import save_changes
from common.notifications import Topic, publish_change
from exports.formats.base import FileFormat, FormatContext, RowT
from exports.formats.registry import FORMATS_BY_TARGET, INVOICE_FORMATS, JOB_COST_FORMATS, PAYROLL_FORMATS
from exports.invoices import build_invoice, filter_tickets_to_bill
from exports.labels import load_labels
from exports.ledger import claims
from exports.ledger.rows import NegativeAdjustment, PayrollRow
from exports.ledger.scopes import load_export_scope
from exports.models import BilledTicket, Export, Integration, Target
from exports.services.integrations import load_integration


@transaction.atomic
def build_export(export: Export) -> None:
    """Store the file of the locked, unbuilt `export`. If this raises, no minute or ticket is claimed."""
    # The lock serializes builds with each other, and with a change of the company's zone, rules or integrations.
    company = Company.objects.select_for_update(no_key=True).get(id=export.company_id)
    integration = load_integration(company, export.target)
    export.format = integration.format
    settings = FORMATS_BY_TARGET[export.target][export.format].resolve_settings(integration.format_settings)
    context = FormatContext(export.period, settings, load_labels(company), _get_sequence_number(export))

    match Target(export.target):
        case Target.PAYROLL:
            _claim_minutes(company, integration, export)
            _build_payroll_file(export, context)
            _lock_calendar(company)
        case Target.ACCOUNTING:
            _build_invoice_file(company, export, context)
        case Target.PM:
            _claim_minutes(company, integration, export)
            _store_file(export, JOB_COST_FORMATS[export.format], claims.iterate_job_cost_lines(export), context)

    export.built_at = timezone.now()
    export.save()
    publish_change(Topic.EXPORTS, company_id=company.id)


def _get_sequence_number(export: Export) -> int:
    exports = Export.objects.filter(company_id=export.company_id, target=export.target, format=export.format)
    return exports.filter(period_end=export.period_end).filter_built().count() + 1


def _claim_minutes(company: Company, integration: Integration, export: Export) -> None:
    held_user_ids = claims.claim_minutes(load_export_scope(company, integration, export.period), export)
    export.held_worker_count = len(held_user_ids)


def _build_payroll_file(export: Export, context: FormatContext) -> None:
    payroll_format, workers = PAYROLL_FORMATS[export.format], context.labels.workers
    omitted_adjustments: list[NegativeAdjustment] = []

    def iterate_rows() -> Iterator[PayrollRow]:
        for row in claims.iterate_payroll_rows(export, workers):
            omitted_adjustments.extend(payroll_format.list_omitted_adjustments(row))
            yield row

    user_ids = claims.list_payroll_user_ids(export)
    payroll_format.validate_workers([workers[user_id] for user_id in user_ids], list(workers.values()))
    _store_file(export, payroll_format, iterate_rows(), context)
    claims.save_manual_adjustments(export, omitted_adjustments)


def _lock_calendar(company: Company) -> None:
    if company.calendar_locked_at is None:
        save_changes(company, {"calendar_locked_at": timezone.now()})
        publish_change(Topic.COMPANY, company_id=company.id)


def _build_invoice_file(company: Company, export: Export, context: FormatContext) -> None:
    invoice_format = INVOICE_FORMATS[export.format]
    tickets = filter_tickets_to_bill(company, export.period).order_by("project__code", "number")
    tickets = tickets.select_related("project", "pricing").prefetch_related("lines")
    today = company.get_today()
    candidates = [build_invoice(ticket, today) for ticket in tickets[: invoice_format.max_invoice_count + 1]]
    invoices = invoice_format.limit_invoices(candidates)
    invoice_format.validate_invoices(invoices)

    BilledTicket.objects.bulk_create(BilledTicket(export=export, ticket=invoice.ticket) for invoice in invoices)
    _store_file(export, invoice_format, invoices, context)

    if len(invoices) < len(candidates):
        # The periodic task builds the remaining invoices as another file.
        Export.objects.create(
            company=company,
            requested_by_id=export.requested_by_id,
            target=export.target,
            format=export.format,
            period_start=export.period_start,
            period_end=export.period_end,
        )


def _store_file(export: Export, file_format: FileFormat[RowT], rows: Iterable[RowT], context: FormatContext) -> None:
    with TemporaryFile() as output:
        file_format.file_type.write_rows(file_format.lay_out_rows(rows, context), output)
        output.seek(0)
        export.sha256 = hashlib.file_digest(output, "sha256").hexdigest()
        export.file_name = file_format.get_file_name(context)
        export.file.save(export.file_name, File(output), save=False)

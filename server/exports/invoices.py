"""Approved tickets as invoices, with the amounts that were frozen at approval."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from accounts.models import Company
from common.formatting import format_quantity
from exports.models import Export, Target
from exports.periods import Period
from tickets.models import Ticket, TicketLine, TicketQuerySet
from tickets.money import calculate_amount_cents
from tickets.services.pricing import list_priced_labor

Kind = TicketLine.Kind


@dataclass(frozen=True)
class InvoiceLine:
    kind: str
    description: str
    quantity: Decimal
    unit_price_cents: int

    @property
    def amount_cents(self) -> int:
        return calculate_amount_cents(self.quantity, self.unit_price_cents)


@dataclass(frozen=True)
class Invoice:
    ticket: Ticket
    issue_date: date
    # Their amounts sum to the ticket's grand total.
    lines: list[InvoiceLine]

    @property
    def number(self) -> str:
        """Tickets are numbered per project, so the project code makes the number unique."""
        return f"{self.ticket.project.code}-TM-{self.ticket.number:04}"

    @property
    def customer_name(self) -> str:
        return self.ticket.project.customer_name or self.ticket.project.name


def filter_unbilled_tickets(company: Company) -> TicketQuerySet:
    return Ticket.objects.filter(company=company, status=Ticket.Status.APPROVED, billing=None)


def filter_tickets_to_bill(company: Company, period: Period) -> TicketQuerySet:
    """Return the unbilled tickets from the first day that was ever exported to the end of `period`."""
    first_day = min([period, *Export.objects.list_exported_periods(company, Target.ACCOUNTING)]).start
    return filter_unbilled_tickets(company).filter(date__range=(first_day, period.end))


def build_invoice(ticket: Ticket, issue_date: date) -> Invoice:
    return Invoice(ticket, issue_date, [*_iterate_work_lines(ticket), *_iterate_markup_lines(ticket)])


def _iterate_work_lines(ticket: Ticket) -> Iterator[InvoiceLine]:
    for labor in list_priced_labor(ticket, ticket.pricing.labor_rates):
        assert labor.hourly_rate_cents is not None, "approval requires a rate for every labor line"
        description = f"{labor.line.name} ({labor.rate_class_name})"
        yield InvoiceLine(Kind.LABOR, description, labor.line.quantity, labor.hourly_rate_cents)
    for line in (*ticket.material_lines, *ticket.equipment_lines):
        yield InvoiceLine(line.kind, line.name, line.quantity, line.unit_cost_cents)


def _iterate_markup_lines(ticket: Ticket) -> Iterator[InvoiceLine]:
    pricing = ticket.pricing
    for kind, percent, markup_cents in (
        (Kind.LABOR, pricing.labor_markup_percent, pricing.labor_markup_cents),
        (Kind.MATERIAL, pricing.material_markup_percent, pricing.material_markup_cents),
        (Kind.EQUIPMENT, pricing.equipment_markup_percent, pricing.equipment_markup_cents),
    ):
        if markup_cents:
            yield InvoiceLine(kind, f"Markup on {kind} ({format_quantity(percent)}%)", Decimal(1), markup_cents)

from collections.abc import Iterable, Iterator
from dataclasses import replace
from decimal import Decimal

from common.formatting import format_money, format_quantity
from exports.formats.base import FormatContext, FormatSetting, order_cells
from exports.formats.invoice_base import (
    PAYMENT_DAYS_SETTING,
    InvoiceFormat,
    convert_to_dollars,
    format_date,
    get_due_date,
)
from exports.formats.writers import Cells
from exports.invoices import Invoice, InvoiceLine

HEADER = [
    "*ContactName",
    "EmailAddress",
    "POAddressLine1",
    "POAddressLine2",
    "POAddressLine3",
    "POAddressLine4",
    "POCity",
    "PORegion",
    "POPostalCode",
    "POCountry",
    "*InvoiceNumber",
    "Reference",
    "*InvoiceDate",
    "*DueDate",
    "InventoryItemCode",
    "*Description",
    "*Quantity",
    "*UnitAmount",
    "Discount",
    "*AccountCode",
    "*TaxType",
    "TrackingName1",
    "TrackingOption1",
    "TrackingName2",
    "TrackingOption2",
    "Currency",
    "BrandingTheme",
]


class XeroFormat(InvoiceFormat):
    max_invoice_count = 500
    settings = (
        FormatSetting("xero_labor_account", "400", r".{1,10}"),
        FormatSetting("xero_material_account", "400", r".{1,10}"),
        FormatSetting("xero_equipment_account", "400", r".{1,10}"),
        FormatSetting("xero_tax_type", "Tax Exempt", r".{1,50}"),
        PAYMENT_DAYS_SETTING,
    )

    def lay_out_rows(self, rows: Iterable[Invoice], context: FormatContext) -> Iterator[Cells]:
        yield HEADER
        for invoice in rows:
            project = invoice.ticket.project
            for line in map(_remove_fractional_cents, invoice.lines):
                yield order_cells(
                    HEADER,
                    {
                        "*ContactName": invoice.customer_name,
                        "EmailAddress": project.customer_email,
                        "*InvoiceNumber": invoice.number,
                        "Reference": project.name,
                        "*InvoiceDate": format_date(invoice.issue_date),
                        "*DueDate": format_date(get_due_date(invoice, context)),
                        "*Description": line.description,
                        "*Quantity": format_quantity(line.quantity),
                        "*UnitAmount": convert_to_dollars(line.unit_price_cents),
                        "*AccountCode": context.settings[f"xero_{line.kind}_account"],
                        "*TaxType": context.settings["xero_tax_type"],
                        "Currency": "USD",
                    },
                )


def _remove_fractional_cents(line: InvoiceLine) -> InvoiceLine:
    """The file has no amount column, so a line that Xero would round becomes one unit at the approved amount."""
    if line.quantity * line.unit_price_cents == line.amount_cents:
        return line
    description = f"{line.description} ({format_quantity(line.quantity)} at {format_money(line.unit_price_cents)})"
    return replace(line, description=description, quantity=Decimal(1), unit_price_cents=line.amount_cents)

from collections.abc import Iterable, Iterator

from common.formatting import format_quantity
from exports.errors import ErrorCode, ExportError
from exports.formats.base import FormatContext, FormatSetting, order_cells
from exports.formats.invoice_base import (
    PAYMENT_DAYS_SETTING,
    InvoiceFormat,
    convert_to_dollars,
    format_date,
    get_due_date,
)
from exports.formats.writers import Cells, CellValue
from exports.invoices import Invoice

HEADER = [
    "*InvoiceNo",
    "*Customer",
    "*InvoiceDate",
    "*DueDate",
    "Terms",
    "Location",
    "Memo",
    "Item(Product/Service)",
    "ItemDescription",
    "ItemQuantity",
    "ItemRate",
    "*ItemAmount",
    "Service Date",
]
MAX_INVOICE_NUMBER_LENGTH = 21


class QuickBooksOnlineFormat(InvoiceFormat):
    max_invoice_count = 100
    # The header is the 1,000th row.
    max_line_count = 999
    settings = (
        FormatSetting("quickbooks_labor_item", "Labor", r".{1,100}"),
        FormatSetting("quickbooks_material_item", "Materials", r".{1,100}"),
        FormatSetting("quickbooks_equipment_item", "Equipment", r".{1,100}"),
        PAYMENT_DAYS_SETTING,
    )

    def validate_invoices(self, invoices: list[Invoice]) -> None:
        if numbers := [invoice.number for invoice in invoices if len(invoice.number) > MAX_INVOICE_NUMBER_LENGTH]:
            raise ExportError(ErrorCode.INVOICE_NUMBER_TOO_LONG, names=numbers)

    def lay_out_rows(self, rows: Iterable[Invoice], context: FormatContext) -> Iterator[Cells]:
        yield HEADER
        for invoice in rows:
            for index, line in enumerate(invoice.lines):
                yield order_cells(
                    HEADER,
                    {
                        "*InvoiceNo": invoice.number,
                        **(_get_first_line_values(invoice, context) if index == 0 else {}),
                        "Item(Product/Service)": context.settings[f"quickbooks_{line.kind}_item"],
                        "ItemDescription": line.description,
                        "ItemQuantity": format_quantity(line.quantity),
                        "ItemRate": convert_to_dollars(line.unit_price_cents),
                        "*ItemAmount": convert_to_dollars(line.amount_cents),
                        "Service Date": format_date(invoice.ticket.date),
                    },
                )


def _get_first_line_values(invoice: Invoice, context: FormatContext) -> dict[str, CellValue]:
    payment_days = int(context.settings["payment_days"])
    return {
        "*Customer": invoice.customer_name,
        "*InvoiceDate": format_date(invoice.issue_date),
        "*DueDate": format_date(get_due_date(invoice, context)),
        "Terms": f"Net {payment_days}" if payment_days else "Due on receipt",
        "Memo": invoice.ticket.description,
    }

from datetime import date, timedelta
from decimal import Decimal

from exports.formats.base import FileFormat, FormatContext, FormatSetting
from exports.formats.writers import UTF8_CSV
from exports.invoices import Invoice

PAYMENT_DAYS_SETTING = FormatSetting("payment_days", "30", r"[0-9]{1,3}")


class InvoiceFormat(FileFormat[Invoice]):
    file_type = UTF8_CSV
    file_name_prefix = "invoices"
    max_invoice_count: int
    max_line_count: int | None = None

    def limit_invoices(self, invoices: list[Invoice]) -> list[Invoice]:
        """Return as many of the first `invoices` as the receiving system accepts in one file."""
        line_count = 0
        for index, invoice in enumerate(invoices):
            line_count += len(invoice.lines)
            if index == self.max_invoice_count or (self.max_line_count and line_count > self.max_line_count):
                return invoices[:index]
        return invoices

    def validate_invoices(self, invoices: list[Invoice]) -> None:
        """Raise `ExportError` naming each invoice that the receiving system would refuse."""


def get_due_date(invoice: Invoice, context: FormatContext) -> date:
    return invoice.issue_date + timedelta(days=int(context.settings["payment_days"]))


def format_date(day: date) -> str:
    return f"{day:%m/%d/%Y}"


def convert_to_dollars(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)

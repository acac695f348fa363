from collections.abc import Mapping

from exports.formats.adp import AdpFormat
from exports.formats.base import FileFormat, PayrollFormat
from exports.formats.gusto import GustoFormat
from exports.formats.iif import IifFormat
from exports.formats.invoice_base import InvoiceFormat
from exports.formats.job_cost import JobCostFormat
from exports.formats.paychex import PaychexFormat
from exports.formats.plain_payroll import PlainPayrollFormat
from exports.formats.quickbooks_online import QuickBooksOnlineFormat
from exports.formats.writers import EXCEL_CSV, XLSX
from exports.formats.xero import XeroFormat
from exports.models import Export, Format, Target

PAYROLL_FORMATS: dict[str, PayrollFormat] = {
    Format.CSV: PlainPayrollFormat(EXCEL_CSV),
    Format.XLSX: PlainPayrollFormat(XLSX),
    Format.ADP: AdpFormat(),
    Format.GUSTO: GustoFormat(),
    Format.PAYCHEX: PaychexFormat(),
    Format.IIF: IifFormat(),
}
INVOICE_FORMATS: dict[str, InvoiceFormat] = {
    Format.QUICKBOOKS_ONLINE: QuickBooksOnlineFormat(),
    Format.XERO: XeroFormat(),
}
JOB_COST_FORMATS: dict[str, JobCostFormat] = {Format.CSV: JobCostFormat(EXCEL_CSV), Format.XLSX: JobCostFormat(XLSX)}

# The first format of each target is its default.
FORMATS_BY_TARGET: dict[str, Mapping[str, FileFormat]] = {
    Target.PAYROLL: PAYROLL_FORMATS,
    Target.ACCOUNTING: INVOICE_FORMATS,
    Target.PM: JOB_COST_FORMATS,
}


def get_content_type(export: Export) -> str:
    return FORMATS_BY_TARGET[export.target][export.format].file_type.content_type

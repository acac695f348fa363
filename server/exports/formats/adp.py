from collections.abc import Iterable, Iterator

from exports.errors import ErrorCode
from exports.formats.base import FormatContext, FormatSetting, PayrollFormat
from exports.formats.worker_checks import require_distinct_keys, require_employee_numbers
from exports.formats.writers import ASCII_CSV, Cells
from exports.labels import Worker
from exports.ledger.rows import PayrollRow

HEADER = ["Co Code", "Batch ID", "File #", "Reg Hours", "O/T Hours", "Hours 3 Code", "Hours 3 Amount"]


class AdpFormat(PayrollFormat):
    """ADP Workforce Now paydata (EPI)."""

    file_type = ASCII_CSV
    settings = (
        FormatSetting("adp_company_code", "", r"[A-Za-z0-9]{2,3}"),
        FormatSetting("adp_double_time_code", "D", r"[A-Za-z0-9]{1,3}"),
    )

    def get_file_name(self, context: FormatContext) -> str:
        company_code, suffix = context.settings["adp_company_code"].upper().ljust(3, "_"), _get_suffix(context)
        return f"EPI{company_code}{suffix}.csv" if suffix else f"PR{company_code}EPI.csv"

    def validate_workers(self, workers: list[Worker], all_workers: list[Worker]) -> None:
        require_employee_numbers(workers, r"[0-9]{1,6}", ErrorCode.INVALID_ADP_FILE_NUMBER)
        require_distinct_keys(workers, _get_file_number, ErrorCode.DUPLICATE_FILE_NUMBER)

    def lay_out_rows(self, rows: Iterable[PayrollRow], context: FormatContext) -> Iterator[Cells]:
        yield HEADER
        for row in rows:
            regular, overtime, double_time = row.minutes.positive_part.hours
            if regular or overtime or double_time:
                yield [
                    context.settings["adp_company_code"].upper(),
                    f"{context.period.end:%y%m%d}{_get_suffix(context)}",
                    _get_file_number(row.worker),
                    regular or "",
                    overtime or "",
                    context.settings["adp_double_time_code"] if double_time else "",
                    double_time or "",
                ]


def _get_suffix(context: FormatContext) -> str:
    """Return the two digits that give each further file of one payroll its own name and batch."""
    return f"{context.sequence_number % 100:02}" if context.sequence_number > 1 else ""


def _get_file_number(worker: Worker) -> str:
    return worker.employee_number.zfill(6)

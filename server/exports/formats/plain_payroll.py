from collections.abc import Iterable, Iterator

from exports.formats.base import FormatContext, PayrollFormat
from exports.formats.writers import Cells, FileType
from exports.ledger.rows import PayrollRow

HEADER = [
    "Employee number",
    "Last name",
    "First name",
    "Week start",
    "Type",
    "Regular hours",
    "Overtime hours",
    "Double time hours",
]


class PlainPayrollFormat(PayrollFormat):
    supports_negative_hours = True

    def __init__(self, file_type: FileType) -> None:
        self.file_type = file_type

    def lay_out_rows(self, rows: Iterable[PayrollRow], context: FormatContext) -> Iterator[Cells]:
        yield HEADER
        for worker, week_start, is_adjustment, minutes, _ in rows:
            row_type = "Adjustment" if is_adjustment else "Hours"
            yield [worker.employee_number, worker.last_name, worker.first_name, week_start, row_type, *minutes.hours]

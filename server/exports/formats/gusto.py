import re
from collections.abc import Iterable, Iterator
from itertools import groupby

from exports.formats.base import FormatContext, PayrollFormat
from exports.formats.worker_checks import require_both_names, require_distinct_names
from exports.formats.writers import UTF8_CSV, Cells
from exports.labels import Worker
from exports.ledger.rows import PayrollRow
from exports.pay_minutes import sum_pay_minutes

HEADER = [
    "last_name",
    "first_name",
    "title",
    "gusto_employee_id",
    "regular_hours",
    "overtime_hours",
    "double_overtime_hours",
]


class GustoFormat(PayrollFormat):
    file_type = UTF8_CSV

    def validate_workers(self, workers: list[Worker], all_workers: list[Worker]) -> None:
        require_both_names(workers)
        require_distinct_names([worker for worker in workers if not _get_gusto_id(worker)], all_workers)

    def lay_out_rows(self, rows: Iterable[PayrollRow], context: FormatContext) -> Iterator[Cells]:
        yield HEADER
        # Gusto takes one row per employee.
        for worker, worker_rows in groupby(rows, lambda row: row.worker):
            minutes = sum_pay_minutes(row.minutes.positive_part for row in worker_rows)
            if any(minutes):
                yield [worker.last_name, worker.first_name, "", _get_gusto_id(worker), *minutes.hours]


def _get_gusto_id(worker: Worker) -> str:
    """Return the employee number if it has the form of a Gusto id. Without an id, Gusto matches by name."""
    return worker.employee_number if re.fullmatch(r"[A-Za-z0-9]{6}", worker.employee_number) else ""

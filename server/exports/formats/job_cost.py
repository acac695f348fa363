from collections.abc import Iterable, Iterator

from exports.formats.base import FileFormat, FormatContext
from exports.formats.writers import Cells, FileType
from exports.job_cost import JobCostRow
from exports.pay_minutes import convert_to_hours

HEADER = [
    "Date",
    "Project code",
    "Project",
    "Cost code",
    "Cost code name",
    "Employee number",
    "Last name",
    "First name",
    "Regular hours",
    "Overtime hours",
    "Double time hours",
    "Total hours",
]


class JobCostFormat(FileFormat[JobCostRow]):
    file_name_prefix = "job_cost"

    def __init__(self, file_type: FileType) -> None:
        self.file_type = file_type

    def lay_out_rows(self, rows: Iterable[JobCostRow], context: FormatContext) -> Iterator[Cells]:
        yield HEADER
        for row in rows:
            yield [
                row.day,
                row.project_code,
                row.project_name,
                row.cost_code,
                row.cost_code_name,
                row.worker.employee_number,
                row.worker.last_name,
                row.worker.first_name,
                *row.minutes.hours,
                convert_to_hours(sum(row.minutes)),
            ]

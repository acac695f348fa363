from collections.abc import Iterable, Iterator

from common.formatting import convert_to_hours
from exports.formats.base import FileFormat, FormatContext
from exports.formats.writers import Cells, FileType
from exports.ledger.rows import Line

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


class JobCostFormat(FileFormat[Line]):
    file_name_prefix = "job_cost"

    def __init__(self, file_type: FileType) -> None:
        self.file_type = file_type

    def lay_out_rows(self, rows: Iterable[Line], context: FormatContext) -> Iterator[Cells]:
        labels = context.labels
        yield HEADER
        for line in rows:
            project, worker = labels.projects[line.project_id], labels.workers[line.user_id]
            cost_code = labels.cost_codes[line.cost_code_id] if line.cost_code_id else None
            yield [
                line.day,
                project.code,
                project.name,
                cost_code.code if cost_code else "",
                cost_code.name if cost_code else "",
                worker.employee_number,
                worker.last_name,
                worker.first_name,
                *line.minutes.hours,
                convert_to_hours(sum(line.minutes)),
            ]

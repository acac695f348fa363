from collections.abc import Iterable, Iterator

from exports.errors import ErrorCode
from exports.formats.base import FormatContext, FormatSetting, PayrollFormat, order_cells
from exports.formats.worker_checks import normalize_name, require_distinct_keys
from exports.formats.writers import IIF, Cells
from exports.labels import Worker
from exports.payroll.rows import Line, NegativeAdjustment, PayrollRow
from projects.models import Project

TIMER_HEADER = ["!TIMERHDR", "VER", "REL", "COMPANYNAME", "IMPORTEDBEFORE", "FROMTIMER", "COMPANYCREATETIME"]
ACTIVITY_HEADER = [
    "!TIMEACT",
    "DATE",
    "JOB",
    "EMP",
    "ITEM",
    "PITEM",
    "DURATION",
    "PROJ",
    "NOTE",
    "XFERTOPAYROLL",
    "BILLINGSTATUS",
]
MAX_ACTIVITY_MINUTES = 23 * 60 + 59

# In the order of `PayMinutes`.
PAYROLL_ITEM_SETTINGS = (
    FormatSetting("iif_regular_item", "Hourly Rate", r".{1,100}"),
    FormatSetting("iif_overtime_item", "Overtime Rate", r".{1,100}"),
    FormatSetting("iif_double_time_item", "Double Time Rate", r".{1,100}"),
)


class IifFormat(PayrollFormat):
    """QuickBooks Desktop time activities: one row per worker, day, job, service item and pay class."""

    file_type = IIF
    settings = (
        *PAYROLL_ITEM_SETTINGS,
        FormatSetting("iif_service_item", "Labor", r".{1,100}"),
        FormatSetting("iif_company_name", "", r".{0,100}"),
        FormatSetting("iif_company_create_time", "", r"[0-9]{0,12}"),
    )

    def validate_workers(self, workers: list[Worker]) -> None:
        require_distinct_keys(workers, normalize_name, ErrorCode.DUPLICATE_NAME)

    def list_omitted_adjustments(self, row: PayrollRow) -> list[NegativeAdjustment]:
        return [
            NegativeAdjustment(row.worker, row.week_start, line.minutes.negative_part, line.day, line.project_id)
            for line in row.lines
            if any(line.minutes.negative_part)
        ]

    def lay_out_rows(self, rows: Iterable[PayrollRow], context: FormatContext) -> Iterator[Cells]:
        # QuickBooks 2021 and earlier need the timer header. Later versions take the file without it.
        if create_time := context.settings["iif_company_create_time"]:
            company_name = context.settings["iif_company_name"] or context.labels.company_name
            yield TIMER_HEADER
            yield ["TIMERHDR", "8", "0", company_name, "N", "Y", create_time]

        yield ACTIVITY_HEADER
        for row in rows:
            for line in row.lines:
                yield from _lay_out_line(row.worker, line, context)


def _lay_out_line(worker: Worker, line: Line, context: FormatContext) -> Iterator[Cells]:
    labels, settings = context.labels, context.settings
    service_item = labels.cost_codes[line.cost_code_id].name if line.cost_code_id else settings["iif_service_item"]
    for payroll_item, minutes in zip(PAYROLL_ITEM_SETTINGS, line.minutes.positive_part, strict=True):
        for duration in _split_duration(minutes):
            yield order_cells(
                ACTIVITY_HEADER,
                {
                    "!TIMEACT": "TIMEACT",
                    "DATE": f"{line.day:%m/%d/%y}",
                    "JOB": _get_job_name(labels.projects[line.project_id]),
                    "EMP": worker.full_name,
                    "ITEM": service_item,
                    "PITEM": settings[payroll_item.name],
                    "DURATION": duration,
                    "XFERTOPAYROLL": "Y",
                    "BILLINGSTATUS": "0",
                },
            )


def _get_job_name(project: Project) -> str:
    """Return `Customer:Job`. A colon within either name would add a level to QuickBooks' job list."""
    return ":".join(name.replace(":", "-") for name in (project.customer_name, project.name) if name)


def _split_duration(total_minutes: int) -> Iterator[str]:
    for remaining_minutes in range(total_minutes, 0, -MAX_ACTIVITY_MINUTES):
        hours, minutes = divmod(min(remaining_minutes, MAX_ACTIVITY_MINUTES), 60)
        yield f"{hours}:{minutes:02}"

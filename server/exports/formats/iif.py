from collections.abc import Iterable, Iterator

from exports.formats.base import FormatContext, FormatSetting, PayrollFormat, order_cells
from exports.formats.worker_checks import require_distinct_names
from exports.formats.writers import IIF, Cells
from exports.labels import Worker
from exports.ledger.netting import list_net_lines
from exports.ledger.rows import Line, NegativeAdjustment, PayrollRow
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

    def validate_workers(self, workers: list[Worker], all_workers: list[Worker]) -> None:
        require_distinct_names(workers, all_workers)

    def list_omitted_adjustments(self, row: PayrollRow) -> list[NegativeAdjustment]:
        return [
            NegativeAdjustment(row.worker, row.week_start, line.minutes.negative_part, line.day, line.project_id)
            for line in list_net_lines(row.lines)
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
            for line in list_net_lines(row.lines):
                yield from _lay_out_line(row.worker, line, context)


def _lay_out_line(worker: Worker, line: Line, context: FormatContext) -> Iterator[Cells]:
    labels, settings = context.labels, context.settings
    service_item = labels.cost_codes[line.cost_code_id].name if line.cost_code_id else settings["iif_service_item"]
    # A pay run in QuickBooks takes only the time that is dated in its period.
    activity_date = max(line.day, context.period.start)
    for payroll_item, minutes in zip(PAYROLL_ITEM_SETTINGS, line.minutes.positive_part, strict=True):
        for duration in _split_duration(minutes):
            yield order_cells(
                ACTIVITY_HEADER,
                {
                    "!TIMEACT": "TIMEACT",
                    "DATE": f"{activity_date:%m/%d/%y}",
                    "JOB": _get_job_name(labels.projects[line.project_id]),
                    "EMP": worker.full_name,
                    "ITEM": service_item,
                    "PITEM": settings[payroll_item.name],
                    "DURATION": duration,
                    "NOTE": "" if activity_date == line.day else f"Worked on {line.day:%m/%d/%y}",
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

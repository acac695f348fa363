from collections.abc import Iterable, Iterator

from exports.errors import ErrorCode
from exports.formats.base import FormatContext, FormatSetting, PayrollFormat, order_cells
from exports.formats.worker_checks import require_employee_numbers
from exports.formats.writers import ASCII_CSV, Cells
from exports.labels import Worker
from exports.ledger.rows import PayrollRow

COLUMNS = [
    "Client ID",
    "Worker ID",
    "Org",
    "Job Number",
    "Pay Component",
    "Rate",
    "Rate Number",
    "Hours",
    "Units",
    "Line Date",
    "Amount",
    "Check Seq Number",
    "Override State",
    "Override Local",
    "Override Local Jurisdiction",
    "Labor Assignment",
    "Check Template",
]

# In the order of `PayMinutes`.
PAY_COMPONENT_SETTINGS = (
    FormatSetting("paychex_regular_component", "Hourly", r".{1,20}"),
    FormatSetting("paychex_overtime_component", "Overtime", r".{1,20}"),
    FormatSetting("paychex_double_time_component", "Double Time", r".{1,20}"),
)


class PaychexFormat(PayrollFormat):
    """Paychex Flex Standard Payroll Import."""

    file_type = ASCII_CSV
    supports_negative_hours = True
    settings = (
        FormatSetting("paychex_client_id", "", r"[A-Za-z0-9]{8}"),
        *PAY_COMPONENT_SETTINGS,
        FormatSetting("paychex_column_count", "16", r"16|17"),
    )

    def validate_workers(self, workers: list[Worker], all_workers: list[Worker]) -> None:
        require_employee_numbers(workers, r"[A-Za-z0-9]{1,10}", ErrorCode.INVALID_PAYCHEX_WORKER_ID)

    def lay_out_rows(self, rows: Iterable[PayrollRow], context: FormatContext) -> Iterator[Cells]:
        header = COLUMNS[: int(context.settings["paychex_column_count"])]
        yield header
        for row in rows:
            for component, hours in zip(PAY_COMPONENT_SETTINGS, row.minutes.hours, strict=True):
                if hours:
                    yield order_cells(
                        header,
                        {
                            "Client ID": context.settings["paychex_client_id"],
                            "Worker ID": row.worker.employee_number,
                            "Pay Component": context.settings[component.name],
                            "Hours": hours,
                        },
                    )

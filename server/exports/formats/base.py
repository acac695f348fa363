"""A format lays out rows that were computed elsewhere. It makes no query and applies no pay rule."""

from abc import ABC, abstractmethod
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import Generic, TypeVar

from exports.formats.writers import Cells, CellValue, FileType
from exports.labels import Labels, Worker
from exports.ledger.rows import NegativeAdjustment, PayrollRow
from exports.periods import Period

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class FormatSetting:
    """A code or name from the customer's setup of the receiving system."""

    name: str
    default: str
    # A regular expression for the whole value. The setting is optional if it matches the empty string.
    pattern: str


@dataclass(frozen=True)
class FormatContext:
    period: Period
    settings: dict[str, str]
    labels: Labels
    # 1 for the first file whose period ends on this day, 2 for the next, and so on.
    sequence_number: int


class FileFormat(ABC, Generic[RowT]):
    file_type: FileType
    file_name_prefix: str
    settings: tuple[FormatSetting, ...] = ()

    @abstractmethod
    def lay_out_rows(self, rows: Iterable[RowT], context: FormatContext) -> Iterator[Cells]:
        """Yield the header and then the data rows."""

    def get_file_name(self, context: FormatContext) -> str:
        suffix = f"_{context.sequence_number}" if context.sequence_number > 1 else ""
        return f"{self.file_name_prefix}_{context.period.start}_{context.period.end}{suffix}.{self.file_type.extension}"

    def resolve_settings(self, stored_values: dict[str, str]) -> dict[str, str]:
        return {setting.name: stored_values.get(setting.name, setting.default) for setting in self.settings}


class PayrollFormat(FileFormat[PayrollRow]):
    file_name_prefix = "payroll"
    supports_negative_hours = False

    def validate_workers(self, workers: list[Worker], all_workers: list[Worker]) -> None:
        """Raise `ExportError` naming each of `workers` whom the receiving system could not identify."""

    def list_omitted_adjustments(self, row: PayrollRow) -> list[NegativeAdjustment]:
        """Return the minutes of `row` that `lay_out_rows` leaves out."""
        if self.supports_negative_hours or not any(row.minutes.negative_part):
            return []
        return [NegativeAdjustment(row.worker, row.week_start, row.minutes.negative_part)]


def order_cells(header: list[str], values_by_column: dict[str, CellValue]) -> Cells:
    """Return a row in which every other column of `header` is empty."""
    return [values_by_column.get(column, "") for column in header]

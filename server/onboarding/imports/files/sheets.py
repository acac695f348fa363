"""What the CSV and XLSX readers have in common."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import islice

from onboarding.imports.columns import TableSchema

MAX_COLUMN_COUNT = 100
MAX_HEADER_ROW_NUMBER = 30


@dataclass(frozen=True)
class SheetRow:
    # 1-based, as a spreadsheet program shows it.
    number: int
    cells: list[str]
    # Cells whose original text the spreadsheet program has lost, such as a code that it converted to a date.
    error_codes_by_index: dict[int, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Sheet:
    name: str
    header: SheetRow
    rows: Iterator[SheetRow]


def find_header(rows: Iterator[SheetRow], schema: TableSchema) -> SheetRow | None:
    """Return the header row, and leave `rows` at the row after it."""
    candidates = islice(rows, MAX_HEADER_ROW_NUMBER)
    return next((row for row in candidates if schema.is_header_row(row.cells[:MAX_COLUMN_COUNT])), None)

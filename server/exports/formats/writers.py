"""Writes rows of cells as a file. A `str` cell is text and is made inert; numbers and dates are written as they are."""

import codecs
import csv
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import partial
from typing import IO

from anyascii import anyascii
from xlsxwriter import Workbook

from common.text import convert_to_single_line
from exports.errors import ErrorCode, ExportError

CellValue = str | Decimal | date
Cells = Sequence[CellValue]

FORMULA_PREFIXES = ("=", "+", "-", "@")
XLSX_COLUMN_WIDTH = 20
MAX_XLSX_ROW_COUNT = 1_048_576


def escape_text(text: str) -> str:
    """Return `text` on one line, after an apostrophe if a spreadsheet would evaluate it."""
    line = convert_to_single_line(text)
    return f"'{line}" if line.startswith(FORMULA_PREFIXES) else line


def escape_ascii_text(text: str) -> str:
    return escape_text(anyascii(text))


def _write_csv(rows: Iterable[Cells], output: IO[bytes], encoding: str, escape: Callable[[str], str]) -> None:
    writer = csv.writer(codecs.getwriter(encoding)(output))
    writer.writerows([escape(cell) if isinstance(cell, str) else cell for cell in cells] for cells in rows)


def _write_iif(rows: Iterable[Cells], output: IO[bytes]) -> None:
    for cells in rows:
        # IIF has no escape for a double quote, and an unbalanced one joins the fields that follow it.
        fields = [escape_ascii_text(str(cell)).replace('"', "'") for cell in cells]
        output.write(("\t".join(fields) + "\r\n").encode("ascii"))


def _write_xlsx(rows: Iterable[Cells], output: IO[bytes]) -> None:
    with Workbook(output, {"constant_memory": True, "default_date_format": "yyyy-mm-dd"}) as workbook:
        sheet = workbook.add_worksheet("Hours")
        sheet.freeze_panes(1, 0)
        sheet.set_row(0, cell_format=workbook.add_format({"bold": True}))
        number_format = workbook.add_format({"num_format": "0.00"})

        for row_index, cells in enumerate(rows):
            if row_index == 0:
                sheet.set_column(0, len(cells) - 1, XLSX_COLUMN_WIDTH)
            elif row_index == MAX_XLSX_ROW_COUNT:
                raise ExportError(ErrorCode.TOO_MANY_ROWS)
            for column_index, value in enumerate(cells):
                if isinstance(value, Decimal):
                    sheet.write_number(row_index, column_index, value, number_format)
                elif isinstance(value, date):
                    sheet.write_datetime(row_index, column_index, value)
                elif value:
                    # `write` would store text that starts with "=" as a formula.
                    sheet.write_string(row_index, column_index, convert_to_single_line(value))


@dataclass(frozen=True)
class FileType:
    extension: str
    content_type: str
    write_rows: Callable[[Iterable[Cells], IO[bytes]], None]


UTF8_CSV = FileType("csv", "text/csv", partial(_write_csv, encoding="utf-8", escape=escape_text))
# Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
EXCEL_CSV = FileType("csv", "text/csv", partial(_write_csv, encoding="utf-8-sig", escape=escape_text))
ASCII_CSV = FileType("csv", "text/csv", partial(_write_csv, encoding="ascii", escape=escape_ascii_text))
IIF = FileType("iif", "application/octet-stream", _write_iif)
XLSX = FileType("xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", _write_xlsx)

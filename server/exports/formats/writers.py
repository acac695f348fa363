"""Writes rows of cells as a file. A `str` cell is text and is made inert; numbers and dates are written as they are."""

import codecs
import csv
import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import partial
from itertools import islice
from typing import IO

from anyascii import anyascii
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import MAX_ROW

from exports.errors import ErrorCode, ExportError

CellValue = str | Decimal | date
Cells = Sequence[CellValue]

CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029\ufffe\uffff]+")
FORMULA_PREFIXES = ("=", "+", "-", "@")
XLSX_COLUMN_WIDTH = 20


def convert_to_single_line(text: str) -> str:
    return CONTROL_CHARACTERS.sub(" ", text).strip()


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
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Hours")
    sheet.freeze_panes = "A2"
    cell_rows = ([_create_xlsx_cell(sheet, value) for value in values] for values in rows)

    header = next(cell_rows)
    for column_number, cell in enumerate(header, start=1):
        cell.font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(column_number)].width = XLSX_COLUMN_WIDTH
    sheet.append(header)
    for cells in islice(cell_rows, MAX_ROW - 1):
        sheet.append(cells)
    workbook.save(output)

    if next(cell_rows, None) is not None:
        raise ExportError(ErrorCode.TOO_MANY_ROWS)


def _create_xlsx_cell(sheet: Worksheet, value: CellValue) -> Cell:
    if isinstance(value, str):
        cell = WriteOnlyCell(sheet, convert_to_single_line(value))
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
    else:
        cell = WriteOnlyCell(sheet, value)
        if isinstance(value, Decimal):
            cell.number_format = "0.00"
    return cell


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

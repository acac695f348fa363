"""Reads an uploaded CSV or XLSX file into rows of parsed values."""

import re
import unicodedata
from dataclasses import dataclass, field
from typing import Any

from django.core.files import File

from common.errors import InvalidInputError
from onboarding.imports.columns import Column, TableSchema
from onboarding.imports.errors import InvalidFileError, RowError
from onboarding.imports.files.csv_reader import find_csv_sheets
from onboarding.imports.files.sheets import MAX_COLUMN_COUNT, Sheet, SheetRow
from onboarding.imports.files.xlsx_reader import find_xlsx_sheets

MAX_FILE_MEGABYTES = 5
MAX_ROW_COUNT = 10_000
# Bounds the time spent on blank rows, which do not count toward `MAX_ROW_COUNT`.
MAX_ROW_NUMBER = 50_000

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected workbooks.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# How Excel writes a long number to a CSV file, without its last digits.
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+")
TOTAL_LABEL = re.compile(r"(grand )?total(s|es| employees| de empleados)?[\s:\d]*", re.IGNORECASE)


@dataclass
class Row:
    number: int
    # By column key. An empty cell is in neither, and an invalid one is only in `texts`.
    texts: dict[str, str] = field(default_factory=dict)
    values: dict[str, Any] = field(default_factory=dict)


@dataclass
class Table:
    headers_by_key: dict[str, str] = field(default_factory=dict)
    ignored_headers: list[str] = field(default_factory=list)
    rows: list[Row] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)

    def add_error(self, row: Row, key: str, code: str, **parameters: Any) -> None:
        self.errors.append(
            RowError(row.number, code, self.headers_by_key.get(key, ""), row.texts.get(key, ""), parameters)
        )

    def require_cell(self, row: Row, key: str) -> None:
        if key not in row.texts:
            self.add_error(row, key, "required")


def read_table(file: File, schema: TableSchema) -> Table:
    sheet = _find_sheet(file, schema)
    headers = [_clean_text(cell) for cell in sheet.header.cells[:MAX_COLUMN_COUNT]]
    table = Table()
    columns_by_index = {}
    for index, header in enumerate(headers):
        column = schema.find_column(header)
        if column is None:
            table.ignored_headers += [header] if header else []
        elif first_header := table.headers_by_key.get(column.key):
            detail = f"headers {first_header!r} and {header!r} both name column={column.key}"
            raise InvalidFileError("duplicate_column", detail, first_header=first_header, second_header=header)
        else:
            table.headers_by_key[column.key] = header
            columns_by_index[index] = column

    for sheet_row in _collect_data_rows(sheet):
        table.rows.append(_parse_row(table, sheet_row, headers, columns_by_index))
    return table


def _find_sheet(file: File, schema: TableSchema) -> Sheet:
    if file.size > MAX_FILE_MEGABYTES * 1024 * 1024:
        detail = f"file has size={file.size} bytes, over {MAX_FILE_MEGABYTES} MB"
        raise InvalidFileError("file_too_large", detail, limit=MAX_FILE_MEGABYTES)

    content = b"".join(file.chunks())
    if not content.strip():
        raise InvalidFileError("no_rows", "file is empty")
    if content.startswith(OLE_SIGNATURE):
        raise InvalidFileError("unreadable_workbook", "file is an XLS or encrypted workbook")

    find_sheets = find_xlsx_sheets if content.startswith(ZIP_SIGNATURE) else find_csv_sheets
    sheets = find_sheets(content, schema)
    if not sheets:
        raise InvalidFileError("no_header", f"file has no row with the columns {schema.required_key_sets}")
    if len(sheets) > 1:
        sheet_names = ", ".join(sheet.name for sheet in sheets)
        raise InvalidFileError("several_sheets", f"sheets {sheet_names} all have a header", sheet_names=sheet_names)
    return sheets[0]


def _collect_data_rows(sheet: Sheet) -> list[SheetRow]:
    """Return the rows that are not blank, a repeat of the header or a report's total."""
    rows = []
    for row in sheet.rows:
        first_text = next(filter(None, map(_clean_text, row.cells)), "")
        if first_text and row.cells != sheet.header.cells and not TOTAL_LABEL.fullmatch(first_text):
            rows.append(row)
        if len(rows) > MAX_ROW_COUNT or row.number > MAX_ROW_NUMBER:
            detail = f"file has row_count={len(rows)} at row_number={row.number}"
            raise InvalidFileError("too_many_rows", detail, limit=MAX_ROW_COUNT)
    if not rows:
        raise InvalidFileError("no_rows", "file has no rows below its header")
    return rows


def _parse_row(table: Table, sheet_row: SheetRow, headers: list[str], columns_by_index: dict[int, Column]) -> Row:
    row = Row(sheet_row.number)
    for index, cell in enumerate(sheet_row.cells[:MAX_COLUMN_COUNT]):
        column = columns_by_index.get(index)
        is_ignored = column is None and index < len(headers) and headers[index]
        if is_ignored or not (text := _clean_text(cell)):
            continue
        if column is None:
            # An unquoted delimiter shifts the rest of the row, so its other values cannot be trusted.
            table.errors.append(RowError(row.number, "no_column_header", value=text))
            continue

        row.texts[column.key] = text
        if index in sheet_row.error_codes_by_index:
            table.add_error(row, column.key, sheet_row.error_codes_by_index[index])
        elif SCIENTIFIC_NOTATION.fullmatch(text):
            table.add_error(row, column.key, "scientific_notation")
        elif len(text) > column.max_length:
            table.add_error(row, column.key, "too_long", limit=column.max_length)
        else:
            try:
                row.values[column.key] = column.parse_cell(text)
            except InvalidInputError as error:
                table.add_error(row, column.key, error.code)
    return row


def _clean_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", text).replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
    return " ".join(unicodedata.normalize("NFC", visible_text).split())

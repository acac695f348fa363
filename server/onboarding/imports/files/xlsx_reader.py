import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from itertools import islice
from typing import Any

import openpyxl

from onboarding.imports.columns import TableSchema
from onboarding.imports.errors import InvalidFileError
from onboarding.imports.files.sheets import MAX_COLUMN_COUNT, Sheet, SheetRow, find_header

# 10,000 rows of 50 columns are about 20 MB of XML.
MAX_UNCOMPRESSED_BYTES = 25 * 1024 * 1024
MAX_SHEET_COUNT = 100


def find_xlsx_sheets(content: bytes, schema: TableSchema) -> list[Sheet]:
    """Return each visible worksheet that has a header row."""
    with _convert_parse_errors(), zipfile.ZipFile(io.BytesIO(content)) as archive:
        # `zipfile` never reads a member past its declared size, so the archive cannot understate it.
        uncompressed_bytes = sum(member.file_size for member in archive.infolist())
    if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
        detail = f"uncompressed_bytes={uncompressed_bytes} exceeds {MAX_UNCOMPRESSED_BYTES}"
        raise InvalidFileError("workbook_too_large", detail)

    with _convert_parse_errors():
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)

    sheets = []
    for worksheet in islice(workbook.worksheets, MAX_SHEET_COUNT):
        rows = _read_rows(worksheet)
        if worksheet.sheet_state == "visible" and (header := find_header(rows, schema)):
            sheets.append(Sheet(name=worksheet.title, header=header, rows=rows))
    return sheets


@contextmanager
def _convert_parse_errors() -> Iterator[None]:
    try:
        yield
    # openpyxl has no base error: it passes on those of zipfile, zlib, the XML parser and its own type checks.
    except Exception as error:
        raise InvalidFileError("unreadable_workbook", f"file is not a valid XLSX workbook: {error!r}") from error


def _read_rows(worksheet: Any) -> Iterator[SheetRow]:
    # Some programs declare a smaller range than they write, and openpyxl would drop the rows outside it.
    worksheet.reset_dimensions()
    with _convert_parse_errors():
        for row_number, cells in enumerate(worksheet.iter_rows(max_col=MAX_COLUMN_COUNT), start=1):
            filled_cells = {index: cell for index, cell in enumerate(cells) if cell.value is not None}
            row = SheetRow(row_number, [""] * (max(filled_cells, default=-1) + 1))
            for index, cell in filled_cells.items():
                is_number = cell.data_type == "n"
                row.cells[index] = _format_number(cell.value, cell.number_format) if is_number else str(cell.value)
                if cell.data_type == "d":
                    row.error_codes_by_index[index] = "date_cell"
                elif cell.data_type == "e":
                    row.error_codes_by_index[index] = "formula_error"
            yield row


def _format_number(value: float, number_format: str) -> str:
    """Return `value` with the zeros and separators of a format such as `00000`, `00-000` or `00.00`, never rounded."""
    # Spreadsheets keep 15 significant digits; any further ones are binary noise.
    number = Decimal(f"{value:.15g}")
    mask = re.sub(r'[\\"]', "", number_format)
    if "%" in mask:
        return f"{number:%}"

    integer_digits, _, fraction_digits = f"{number:f}".partition(".")
    if number >= 0 and (match := re.fullmatch(r"(0+)(?:\.(0+))?", mask)):
        fraction_digits = fraction_digits.ljust(len(match[2] or ""), "0")
        return f"{integer_digits.zfill(len(match[1]))}.{fraction_digits}".rstrip(".")
    if number >= 0 and not fraction_digits and re.fullmatch(r"0[0 .-]*0", mask):
        digits = integer_digits.zfill(mask.count("0"))
        if len(digits) == mask.count("0"):
            return mask.replace("0", "{}").format(*digits)
    return f"{number:f}"

import csv
import io
from collections.abc import Iterator

from onboarding.imports.columns import TableSchema
from onboarding.imports.errors import InvalidFileError
from onboarding.imports.files.sheets import Sheet, SheetRow, find_header

DELIMITERS = ",;\t|"


def find_csv_sheets(content: bytes, schema: TableSchema) -> list[Sheet]:
    """Return the file as one sheet, split by the delimiter that yields a header row, or no sheet if none does."""
    text = _decode_text(content)
    for delimiter in DELIMITERS:
        # Quoted cells look malformed under the wrong delimiter, so only the second pass is strict.
        if find_header(_read_rows(text, delimiter, is_strict=False), schema):
            rows = _read_rows(text, delimiter, is_strict=True)
            if header := find_header(rows, schema):
                return [Sheet(name="", header=header, rows=rows)]
    return []


def _decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidFileError("not_utf8", f"file has invalid UTF-8 at offset={error.start}") from error


def _read_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[SheetRow]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield SheetRow(row_number, cells)
    except csv.Error as error:
        detail = f"row_number={row_number + 1} is not valid CSV: {error}"
        raise InvalidFileError("unbalanced_quote", detail, row_number=row_number + 1) from error

"""Empty files with the headers of an import."""

import csv
import io
from collections.abc import Sequence

import openpyxl
from openpyxl.styles import Font

COLUMN_WIDTH = 24
TEXT_FORMAT = "@"


def create_csv_template(headers: Sequence[str]) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerow(headers)
    # With a byte-order mark, Excel both opens the file as UTF-8 and saves it as UTF-8.
    return output.getvalue().encode("utf-8-sig")


def create_xlsx_template(headers: Sequence[str]) -> bytes:
    """Return a workbook with text columns, so that Excel keeps leading zeros and turns no code into a date."""
    workbook = openpyxl.Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.append(list(headers))
    worksheet.freeze_panes = "A2"
    for cell in worksheet[1]:
        cell.font = Font(bold=True)
        dimension = worksheet.column_dimensions[cell.column_letter]
        dimension.width = COLUMN_WIDTH
        dimension.number_format = TEXT_FORMAT

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()

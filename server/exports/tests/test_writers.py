from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from exports.errors import ExportError
from exports.formats import writers


def write_rows(file_type, rows):
    output = BytesIO()
    file_type.write_rows(rows, output)
    return output.getvalue()


@pytest.mark.parametrize("file_type", [writers.UTF8_CSV, writers.EXCEL_CSV, writers.ASCII_CSV])
def test_csv_keeps_text_inert_and_numbers_signed(file_type):
    content = write_rows(file_type, [["=1+1", "", Decimal("-1.5")]])

    assert content.decode("utf-8-sig") == "'=1+1,,-1.5\r\n"


@pytest.mark.parametrize("text", ["+1", "-1", "@SUM(A1)", "\t=1", "\r\n=1", " =1"])
def test_every_formula_prefix_is_escaped(text):
    assert writers.escape_text(text) == f"'{text.strip()}"


def test_text_that_becomes_a_formula_in_ascii_is_escaped():
    assert writers.escape_ascii_text("\N{FULLWIDTH EQUALS SIGN}1+1") == "'=1+1"


def test_csv_quotes_commas_and_double_quotes():
    assert write_rows(writers.UTF8_CSV, [['3/4" ply, treated']]) == b'"3/4"" ply, treated"\r\n'


def test_iif_text_cannot_add_a_field_or_a_line():
    content = write_rows(writers.IIF, [["Elm\tStreet\r\nTIMEACT", 'José "Pepe"', "=1+1"]])

    assert content == b"Elm Street TIMEACT\tJose 'Pepe'\t'=1+1\r\n"


def test_xlsx_stores_text_as_text():
    content = write_rows(writers.XLSX, [["=1+1", "#N/A", "Elm\x07Street"]])

    [cells] = load_workbook(BytesIO(content)).active.rows
    assert [(cell.value, cell.data_type) for cell in cells] == [("=1+1", "s"), ("#N/A", "s"), ("Elm Street", "s")]


def test_xlsx_stores_rich_text_markup_as_text():
    markup = "<r><t>Elm & Oak</t></r>"

    content = write_rows(writers.XLSX, [["Project"], [markup]])

    assert list(load_workbook(BytesIO(content)).active.values) == [("Project",), (markup,)]


def test_xlsx_refuses_more_rows_than_a_sheet_holds(monkeypatch):
    monkeypatch.setattr(writers, "MAX_XLSX_ROW_COUNT", 2)

    with pytest.raises(ExportError, match="too_many_rows"):
        write_rows(writers.XLSX, [["a"], ["b"], ["c"]])

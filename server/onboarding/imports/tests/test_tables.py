import io
import unicodedata
import zipfile
from datetime import date

import pytest
from django.core.files.base import ContentFile

from onboarding.imports.cost_codes import COST_CODE_SCHEMA
from onboarding.imports.errors import InvalidFileError
from onboarding.imports.files.tables import read_table
from onboarding.imports.files.template_files import create_csv_template
from onboarding.imports.people.schema import PEOPLE_SCHEMA
from onboarding.imports.tests.files import create_csv_file, create_workbook, create_xlsx_file

CLEAN_TEXT = "Code,Name\n0100,Demolición\n06-110,Framing\n"
EXPECTED_VALUES = [{"code": "0100", "name": "Demolición"}, {"code": "06-110", "name": "Framing"}]


def read_values(file):
    table = read_table(file, COST_CODE_SCHEMA)
    assert table.errors == []
    return [row.values for row in table.rows]


def read_row_errors(file):
    return [(error.row_number, error.code) for error in read_table(file, COST_CODE_SCHEMA).errors]


def get_file_error(file):
    with pytest.raises(InvalidFileError) as error:
        read_table(file, COST_CODE_SCHEMA)
    return error.value


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n"), id="crlf"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r"), id="cr"),
        pytest.param("\ufeff" + CLEAN_TEXT, id="byte-order mark"),
        pytest.param("sep=;\n" + CLEAN_TEXT.replace(",", ";"), id="separator hint"),
        pytest.param("Cost codes, 2026\n\n" + CLEAN_TEXT, id="title row"),
        pytest.param(CLEAN_TEXT.replace("\n", "\n\n , \n"), id="blank rows"),
        pytest.param(CLEAN_TEXT + "Total:,2\n", id="total row"),
        pytest.param(CLEAN_TEXT.replace("\n", ",,\n"), id="empty columns"),
        pytest.param(CLEAN_TEXT.replace(",", "\xa0, \u200b"), id="padding"),
        pytest.param(CLEAN_TEXT.replace("06-", "Code,Name\n06-"), id="repeated header"),
        pytest.param(unicodedata.normalize("NFD", CLEAN_TEXT), id="decomposed accents"),
        pytest.param(CLEAN_TEXT.replace("Code,Name", "CODIGO,Descripción:"), id="Spanish headers"),
        pytest.param('"NAME";"cost_code"\n"Demolición";"0100"\n"Framing";"06-110"', id="quoted and reordered"),
    ],
)
def test_csv_variant_gives_the_values_of_the_clean_file(text):
    assert read_values(create_csv_file(text)) == EXPECTED_VALUES


def test_xlsx_table_is_found_on_any_visible_sheet():
    workbook = create_workbook([["Cost codes"], [], ["Code", "Name"], ["0100", "Demolición"], ["06-110", "Framing"]])
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"
    workbook.create_sheet("Notes", 0).append(["Ask Jo before editing"])

    assert read_values(create_xlsx_file(workbook)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (1042.0, "General", "1042"),
        (42, "00000", "00042"),
        (6110, "00\\-000", "06-110"),
        (31000, "00 00 00", "03 10 00"),
        (1.1, "00.00", "01.10"),
        (32.5, "0", "32.5"),
        (0.1 + 0.2, '"$"#,##0.00', "0.3"),
    ],
)
def test_numeric_cell_keeps_its_displayed_zeros_and_is_never_rounded(value, number_format, expected):
    workbook = create_workbook([["Code", "Name"], [value, "Framing"]])
    workbook.active["A2"].number_format = number_format

    assert read_values(create_xlsx_file(workbook))[0]["code"] == expected


@pytest.mark.parametrize(
    ("value", "expected_code"),
    [(date(2026, 6, 10), "date_cell"), ("#N/A", "formula_error"), ("1.23457E+11", "scientific_notation")],
)
def test_cell_that_lost_its_text_is_a_row_error(value, expected_code):
    workbook = create_workbook([["Code", "Name"], [], [value, "Framing"]])

    assert read_row_errors(create_xlsx_file(workbook)) == [(3, expected_code)]


def test_unquoted_delimiter_is_a_row_error():
    assert read_row_errors(create_csv_file("Code,Name\n100,Doors, frames\n")) == [(2, "no_column_header")]


def test_unknown_header_is_reported_as_ignored():
    table = read_table(create_csv_file("Code,Budget,Name\n100,5000,Doors\n"), COST_CODE_SCHEMA)

    assert table.ignored_headers == ["Budget"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (CLEAN_TEXT.encode("cp1252"), "not_utf8"),
        (CLEAN_TEXT.encode("utf-16"), "not_utf8"),
        (b"", "no_rows"),
        (b"Code,Name\n", "no_rows"),
        (b"0100,Demolition\n", "no_header"),
        (b"Code,Name,NAME\n1,a,b\n", "duplicate_column"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unreadable_workbook"),
        (b"PK\x03\x04truncated", "unreadable_workbook"),
    ],
)
def test_unreadable_file_is_rejected_with_its_cause(content, expected_code):
    assert get_file_error(ContentFile(content)).code == expected_code


def test_unclosed_quote_is_rejected_with_its_row_number():
    error = get_file_error(create_csv_file('Code,Name\n100,Doors\n200,"Trim\n300,Paint\n'))

    assert (error.code, error.parameters) == ("unbalanced_quote", {"row_number": 3})


def test_workbook_with_two_tables_is_rejected():
    workbook = create_workbook([["Code", "Name"], ["100", "Doors"]])
    workbook.copy_worksheet(workbook.active)

    assert get_file_error(create_xlsx_file(workbook)).code == "several_sheets"


def test_file_over_5_mb_is_rejected():
    assert get_file_error(ContentFile(b"x" * (5 * 1024 * 1024 + 1))).code == "file_too_large"


def test_file_with_10000_rows_is_read():
    assert len(read_values(create_csv_file("Code,Name\n" + "1,a\n" * 10_000))) == 10_000


def test_file_with_10001_rows_is_rejected():
    assert get_file_error(create_csv_file("Code,Name\n" + "1,a\n" * 10_001)).code == "too_many_rows"


def test_small_workbook_with_a_large_uncompressed_size_is_rejected():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", b" " * 30 * 1024 * 1024)

    assert get_file_error(ContentFile(output.getvalue())).code == "workbook_too_large"


@pytest.mark.parametrize("schema", [PEOPLE_SCHEMA, COST_CODE_SCHEMA])
@pytest.mark.parametrize("language", ["en", "es"])
def test_every_template_header_names_a_column(schema, language):
    headers = schema.template_headers_by_language[language]

    table = read_table(ContentFile(create_csv_template(headers) + b"a,b"), schema)

    assert list(table.headers_by_key.values()) == headers

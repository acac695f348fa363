"""Compares each format with a file in `files/` that was written from the vendor's layout, not by the exporter."""

import csv
from datetime import datetime
from hashlib import sha256
from io import BytesIO
from pathlib import Path

import pytest
from django.utils import timezone
from openpyxl import load_workbook

from accounts.tests.factories import UserFactory
from exports.tests.helpers import create_shift, export_week, select_format
from projects.tests.factories import CostCodeFactory, ProjectFactory
from tickets.tests.factories import RateClassFactory, build_equipment, build_labor, build_material, create_ticket

FILE_DIRECTORY = Path(__file__).parent / "files"


@pytest.fixture(autouse=True)
def create_week_of_work(company, time_machine):
    company.overtime_rules.update(daily_ot_hours=8, daily_double_time_hours=12)
    jose = UserFactory(company=company, first_name="José", last_name="Muñoz", employee_number="000123")
    ana = UserFactory(company=company, first_name="Ana", last_name="Reyes", employee_number="456")
    project = ProjectFactory(
        company=company, name="Elm Street", code="007", customer_name="Peña Builders", material_markup_percent=10
    )
    create_shift(jose, project, day_index=0, minutes=810, cost_code=CostCodeFactory(company=company, code="06-110"))
    create_shift(jose, project, day_index=1, minutes=487)
    create_shift(ana, project, minutes=240)
    create_shift(ana, project, minutes=210, start="12:00")

    # Ticket lines are ordered by their creation time, so the clock has to advance.
    time_machine.move_to(timezone.now(), tick=True)
    labor_lines = []
    for name, hours, rate_cents in [("Carpenter", "8", 6800), ("Overtime", "1.25", 8250), ("Double time", "1", 13600)]:
        RateClassFactory(company=company, name=name, hourly_rate_cents=rate_cents)
        labor_lines.append(build_labor(jose, hours, name))
    create_ticket(project, "approved", lines=[*labor_lines, build_material(), build_equipment()])


def read_expected_lines(file_name):
    return (FILE_DIRECTORY / file_name).read_text("utf-8").splitlines()


@pytest.mark.parametrize(
    ("target", "format", "format_settings", "file_name", "encoding"),
    [
        ("payroll", "csv", {}, "payroll.csv", "utf-8-sig"),
        ("payroll", "adp", {"adp_company_code": "XYZ"}, "adp.csv", "ascii"),
        ("payroll", "gusto", {}, "gusto.csv", "utf-8"),
        ("payroll", "paychex", {"paychex_client_id": "00345678"}, "paychex.csv", "ascii"),
        ("payroll", "iif", {"iif_company_create_time": "1234567890"}, "payroll.iif", "ascii"),
        ("accounting", "quickbooks_online", {}, "quickbooks_online.csv", "utf-8"),
        ("accounting", "xero", {"xero_labor_account": "0410"}, "xero.csv", "utf-8"),
        ("pm", "csv", {}, "job_cost.csv", "utf-8-sig"),
    ],
)
def test_file_matches_its_layout_byte_for_byte(admin, target, format, format_settings, file_name, encoding):
    select_format(admin, format, target, **format_settings)

    export = export_week(admin, target=target)

    expected_content = "".join(f"{line}\r\n" for line in read_expected_lines(file_name)).encode(encoding)
    assert export.read_file() == expected_content
    assert export.sha256 == sha256(expected_content).hexdigest()


def parse_expected_cell(column, text):
    if column.endswith("hours"):
        return float(text)
    return datetime.fromisoformat(text) if column in ("Date", "Week start") else text or None


@pytest.mark.parametrize(("target", "file_name"), [("payroll", "payroll.csv"), ("pm", "job_cost.csv")])
def test_xlsx_has_the_csv_layout_in_typed_cells(admin, target, file_name):
    select_format(admin, "xlsx", target)

    header, *rows = load_workbook(BytesIO(export_week(admin, target=target).read_file())).active.values

    expected_header, *expected_rows = csv.reader(read_expected_lines(file_name))
    assert list(header) == expected_header
    assert rows == [tuple(map(parse_expected_cell, header, row)) for row in expected_rows]


@pytest.mark.parametrize(("company_code", "expected_name"), [("XYZ", "PRXYZEPI.csv"), ("ab", "PRAB_EPI.csv")])
def test_adp_file_is_named_after_the_company_code(admin, company_code, expected_name):
    select_format(admin, "adp", adp_company_code=company_code)

    assert export_week(admin).file_name == expected_name


def test_iif_has_no_timer_header_without_a_company_create_time(admin):
    select_format(admin, "iif")

    assert export_week(admin).read_file().decode().splitlines() == read_expected_lines("payroll.iif")[2:]


def test_paychex_can_have_a_seventeenth_column(admin):
    select_format(admin, "paychex", paychex_client_id="00345678", paychex_column_count="17")

    lines = export_week(admin).read_file().decode().splitlines()

    assert {len(line.split(",")) for line in lines} == {17}

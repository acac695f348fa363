import csv

import pytest

from accounts.tests.factories import UserFactory
from exports.tests.helpers import correct_shift, create_shift, export_week, get_day, read_rows, select_format
from projects.tests.factories import ProjectFactory

REQUIRED_SETTINGS = {"adp_company_code": "XYZ", "paychex_client_id": "12345678"}


@pytest.fixture
def export_shortened_week(admin, company, project):
    """Export an 8-hour day, cut it by 90 minutes, and return the export of the next week, which has 8 hours."""

    def export_in_format(format):
        select_format(admin, format, **REQUIRED_SETTINGS)
        worker = UserFactory(company=company, employee_number="123")
        entry = create_shift(worker, project)
        export_week(admin)
        correct_shift(admin, entry, minutes=390)
        create_shift(worker, project, day_index=7)
        return export_week(admin, 1)

    return export_in_format


@pytest.mark.parametrize(("format", "expected_hours"), [("adp", ",8.00,"), ("gusto", ",8.00,"), ("iif", "\t8:00\t")])
def test_negative_adjustment_is_listed_when_the_format_cannot_carry_it(export_shortened_week, format, expected_hours):
    export = export_shortened_week(format)

    [adjustment] = export.manual_adjustments.all()
    [_, data_line] = export.read_file().decode().splitlines()
    assert (adjustment.week_start, adjustment.minutes) == (get_day(0), (-90, 0, 0))
    assert expected_hours in data_line


def test_paychex_carries_a_negative_adjustment(export_shortened_week):
    export = export_shortened_week("paychex")

    assert [row["Hours"] for row in read_rows(export)] == ["-1.50", "8.00"]
    assert export.manual_adjustment_count == 0


def test_manual_adjustment_is_listed_once(admin, export_shortened_week):
    export_shortened_week("gusto")

    assert export_week(admin, 2).manual_adjustment_count == 0


def test_gusto_sums_a_workers_weeks_before_rounding(admin, worker, project):
    select_format(admin, "gusto")
    export_week(admin)
    create_shift(worker, project, day_index=0, minutes=487)
    create_shift(worker, project, day_index=7, minutes=487)

    assert [row["regular_hours"] for row in read_rows(export_week(admin, 1))] == ["16.23"]


def test_second_gusto_file_of_a_period_overwrites_no_hours(admin, worker, foreman, project):
    select_format(admin, "gusto")
    entry = create_shift(worker, project)
    export_week(admin)
    correct_shift(admin, entry, minutes=510)
    create_shift(foreman, project)

    second_rows, next_period_rows = (read_rows(export_week(admin, week_index)) for week_index in (0, 1))

    assert [(row["last_name"], row["regular_hours"]) for row in second_rows] == [("Doyle", "8.00")]
    assert [(row["last_name"], row["regular_hours"]) for row in next_period_rows] == [("Reyes", "0.50")]


def read_activities(export):
    rows = csv.DictReader(export.read_file().decode().splitlines(), delimiter="\t")
    return [(row["DATE"], row["DURATION"], row["NOTE"]) for row in rows]


def test_iif_splits_a_day_of_24_hours(admin, worker, project):
    select_format(admin, "iif")
    create_shift(worker, project, start="00:00", minutes=1440)

    assert read_activities(export_week(admin)) == [("10/05/26", "23:59", ""), ("10/05/26", "0:01", "")]


@pytest.mark.parametrize(("day_offset", "expected_date"), [(0, "10/05/26"), (1, "10/06/26")])
def test_iif_does_not_pay_moved_time_again(admin, company, worker, project, day_offset, expected_date):
    select_format(admin, "iif")
    entry = create_shift(worker, project)
    export_week(admin)
    correct_shift(admin, entry, minutes=510, day_offset=day_offset, project=ProjectFactory(company=company))

    export = export_week(admin)

    assert (read_activities(export), export.manual_adjustment_count) == ([(expected_date, "0:30", "")], 0)


def test_iif_dates_earlier_time_in_the_period_that_pays_it(admin, worker, project):
    select_format(admin, "iif")
    export_week(admin)
    create_shift(worker, project)

    assert read_activities(export_week(admin, 1)) == [("10/12/26", "8:00", "Worked on 10/05/26")]


@pytest.mark.parametrize(
    ("format", "employee_numbers", "expected_code"),
    [
        ("adp", [""], "missing_employee_number"),
        ("adp", ["E-12"], "invalid_adp_file_number"),
        ("adp", ["1234567"], "invalid_adp_file_number"),
        ("adp", ["12", "012"], "duplicate_file_number"),
        ("paychex", [""], "missing_employee_number"),
        ("paychex", ["E-12"], "invalid_paychex_worker_id"),
        ("gusto", ["5A1234", ""], "duplicate_name"),
        ("iif", ["1", "2"], "duplicate_name"),
    ],
)
def test_unidentifiable_worker_fails_the_build_by_name(
    admin, company, project, format, employee_numbers, expected_code
):
    select_format(admin, format, **REQUIRED_SETTINGS)
    for number in employee_numbers:
        create_shift(UserFactory(company=company, last_name="Carter", employee_number=number), project)

    export = export_week(admin)

    assert (export.status, export.error_code, export.next_attempt_at) == ("failed", expected_code, None)
    assert "Sam Carter" in export.error_message


def test_error_message_lists_ten_names_and_counts_the_rest(admin, company, project):
    select_format(admin, "adp", **REQUIRED_SETTINGS)
    for user in UserFactory.create_batch(12, company=company):
        create_shift(user, project)

    message = export_week(admin).error_message

    assert (message.count("Sam Carter"), message.endswith(" and 2 more.")) == (10, True)


@pytest.mark.parametrize("format", ["gusto", "iif"])
def test_namesake_with_no_hours_fails_a_format_that_matches_by_name(admin, company, project, format):
    select_format(admin, format)
    worker, _ = UserFactory.create_batch(2, company=company, last_name="Carter")
    create_shift(worker, project)

    assert export_week(admin).error_code == "duplicate_name"


def test_missing_last_name_fails_gusto(admin, company, project):
    select_format(admin, "gusto")
    create_shift(UserFactory(company=company, last_name=""), project)

    assert export_week(admin).error_code == "missing_name"


def test_second_adp_file_of_a_payroll_has_its_own_name_and_batch(admin, company, project):
    select_format(admin, "adp", **REQUIRED_SETTINGS)
    export_week(admin)
    create_shift(UserFactory(company=company, employee_number="123"), project)

    export = export_week(admin)

    assert (export.file_name, read_rows(export)[0]["Batch ID"]) == ("EPIXYZ02.csv", "26101102")

import pytest

from accounts.tests.factories import UserFactory
from exports.tests.helpers import correct_shift, create_shift, export_week, get_day, read_rows, select_format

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


def test_iif_splits_a_day_of_24_hours(admin, worker, project):
    select_format(admin, "iif")
    create_shift(worker, project, start="00:00", minutes=1440)

    _, *lines = export_week(admin).read_file().decode().splitlines()

    assert [line.split("\t")[6] for line in lines] == ["23:59", "0:01"]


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


def test_job_cost_omits_unapproved_entries(pm, worker, project):
    create_shift(worker, project, day_index=0)
    create_shift(worker, project, day_index=1, status="closed")

    assert [row["Date"] for row in read_rows(export_week(pm, target="pm"))] == ["2026-10-05"]

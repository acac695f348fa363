from datetime import date

import pytest

from exports.periods import Period, get_following_period
from exports.services.preview import preview_payroll, suggest_period
from exports.tests.helpers import correct_shift, create_shift, export_week, get_day, read_hours, select_format


def get_week(week_index):
    return Period(get_day(7 * week_index), get_day(7 * week_index + 6))


def test_totals_include_adjustments_and_claim_nothing(admin, worker, project):
    entry = create_shift(worker, project)
    export_week(admin)
    correct_shift(admin, entry, minutes=450)
    create_shift(worker, project, day_index=7)

    preview = preview_payroll(actor=admin, period=get_week(1))

    [(_, worker_minutes)] = preview.workers
    assert (preview.minutes, worker_minutes) == ((450, 0, 0), {get_day(0): (-30, 0, 0), None: (480, 0, 0)})
    assert len(read_hours(export_week(admin, 1))) == 2


def test_held_worker_is_named_with_the_reason(admin, worker, project):
    for day_index, status in enumerate(["approved", "closed", "edited", "open"]):
        create_shift(worker, project, day_index, status=status)

    [(held_worker, held_week)] = preview_payroll(actor=admin, period=get_week(0)).held_weeks

    assert (held_worker.full_name, held_week.open_entry_count, held_week.unapproved_entry_count) == ("Ana Reyes", 1, 2)


def test_worker_held_in_an_earlier_export_is_still_named(admin, worker, project):
    create_shift(worker, project, status="closed")
    export_week(admin)
    export_week(admin, 1)

    [(_, held_week)] = preview_payroll(actor=admin, period=get_week(2)).held_weeks

    assert held_week.week_start == get_day(0)


def test_skipped_week_is_reported_as_a_gap(admin):
    export_week(admin)

    assert preview_payroll(actor=admin, period=get_week(2)).gaps == [get_week(1)]


def test_missing_employee_number_is_reported_before_the_export(admin, worker, project):
    select_format(admin, "adp", adp_company_code="XYZ")
    create_shift(worker, project)

    assert preview_payroll(actor=admin, period=get_week(0)).error_message == "Add an employee number for Ana Reyes."


def test_first_suggested_period_is_the_last_complete_week(admin):
    assert suggest_period(actor=admin, target="payroll") == get_week(3)


def test_suggested_period_follows_the_latest_export(admin):
    export_week(admin, 1)
    export_week(admin, 0)

    assert suggest_period(actor=admin, target="payroll") == get_week(2)


def test_exported_period_stays_suggested_while_the_next_is_in_progress(admin):
    export_week(admin, 3)

    assert suggest_period(actor=admin, target="payroll") == get_week(3)


@pytest.mark.parametrize(
    ("dates", "expected_dates"),
    [
        ("2026-10-05 2026-10-18", "2026-10-19 2026-11-01"),
        ("2027-02-01 2027-02-15", "2027-02-16 2027-02-28"),
        ("2026-12-16 2026-12-31", "2027-01-01 2027-01-15"),
        ("2027-01-01 2027-01-31", "2027-02-01 2027-02-28"),
    ],
    ids=["biweekly", "first_half", "second_half", "monthly"],
)
def test_following_period_keeps_the_pay_schedule(dates, expected_dates):
    period = get_following_period(Period(*map(date.fromisoformat, dates.split())))

    assert f"{period.start} {period.end}" == expected_dates

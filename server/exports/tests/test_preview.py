from datetime import date, timedelta
from decimal import Decimal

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

    [(_, rows)] = preview.workers
    assert rows == [(get_day(0), True, (-30, 0, 0)), (get_day(7), False, (480, 0, 0))]
    assert preview.total_hours == [Decimal("7.50"), 0, 0]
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


def test_totals_equal_the_sum_of_the_files_rounded_rows(admin, worker, foreman, project):
    for user in (worker, foreman):
        create_shift(user, project, minutes=487)

    assert preview_payroll(actor=admin, period=get_week(0)).total_hours == [Decimal("16.24"), 0, 0]


def test_skipped_week_is_reported_only_if_it_has_hours(admin, worker, project):
    export_week(admin)
    assert preview_payroll(actor=admin, period=get_week(2)).included_gaps == []

    create_shift(worker, project, day_index=7)

    assert preview_payroll(actor=admin, period=get_week(2)).included_gaps == [get_week(1)]


def test_skipped_week_is_no_gap_once_a_file_has_covered_it(admin, worker, project, time_machine):
    export_week(admin)
    time_machine.shift(timedelta(minutes=1))
    export_week(admin, 2)

    create_shift(worker, project, day_index=7)

    assert preview_payroll(actor=admin, period=get_week(3)).included_gaps == []


def test_approved_time_before_every_export_is_reported_until_the_next_export(admin, worker, project):
    create_shift(worker, project)
    assert preview_payroll(actor=admin, period=get_week(1)).excluded_period == get_week(0)

    export_week(admin, 1)

    assert preview_payroll(actor=admin, period=get_week(2)).excluded_period is None


def test_entry_moved_before_every_export_is_reported(admin, worker, project):
    entry = create_shift(worker, project, day_index=7)
    export_week(admin, 1)

    correct_shift(admin, entry, day_offset=-7)

    assert preview_payroll(actor=admin, period=get_week(2)).excluded_period == get_week(0)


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


def test_export_of_a_future_period_does_not_change_the_suggestion(admin):
    export_week(admin, 1)
    export_week(admin, 54)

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

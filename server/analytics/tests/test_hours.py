import random
from datetime import date, timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import PayRateFactory, UserFactory
from analytics.periods import get_period
from analytics.services.hours import HoursSubset, list_worker_hours, summarize_hours
from projects.tests.factories import CostCodeFactory, ProjectFactory
from timekeeping.calendar import list_days
from timekeeping.models import TimeEntry
from timekeeping.services.timesheets import build_timesheets
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.tests.helpers import MONDAY, TUESDAY, build_break, create_entry, parse_local_time
from timekeeping.worked_time import Break


def sum_pay_classes(rows):
    return (
        sum(row.regular_minutes for row in rows),
        sum(row.overtime_minutes for row in rows),
        sum(row.double_time_minutes for row in rows),
    )


def list_worked_minutes(rows):
    return [(row.user.first_name, row.worked_minutes) for row in rows]


def build_random_entry(generator, user, projects, day):
    in_at = parse_local_time("05:00", day) + timedelta(seconds=generator.randrange(8 * 3600))
    out_at = in_at + timedelta(seconds=generator.randrange(5 * 3600, 14 * 3600))
    meal = Break(start=in_at + timedelta(hours=4), end=in_at + timedelta(hours=4, seconds=generator.randrange(3600)))
    return TimeEntryFactory.build(
        user=user, project=generator.choice(projects), in_at=in_at, out_at=out_at, breaks=[meal]
    )


@pytest.mark.parametrize("day_count", [7, 30, 90])
def test_the_projects_weeks_add_up_to_the_timesheets_to_the_minute(company, pm, time_machine, day_count):
    # Every period contains the end of daylight saving time, on November 1.
    time_machine.move_to(parse_local_time("12:00", "2026-11-04"), tick=False)
    company.overtime_rules.update(daily_ot_hours=8, daily_double_time_hours=12, seventh_day_rule=True)
    users, projects = UserFactory.create_batch(3, company=company), ProjectFactory.create_batch(2, company=company)
    generator = random.Random(1)
    days = list_days(date(2026, 7, 27), date(2026, 11, 3))
    TimeEntry.objects.bulk_create(build_random_entry(generator, user, projects, day) for user in users for day in days)

    summaries = [summarize_hours(get_period(actor=pm, project_id=each.id, day_count=day_count)) for each in projects]

    assert all(sum_pay_classes([summary.totals for summary in summaries]))
    for weeks in zip(*(summary.weeks for summary in summaries), strict=True):
        start_date, end_date = weeks[0].start_date, weeks[0].end_date
        timesheets = build_timesheets(actor=pm, users=users, week_start=start_date)
        timesheet_days = [day for sheet in timesheets for day in sheet.days if start_date <= day.date <= end_date]
        assert sum_pay_classes(weeks) == sum_pay_classes(timesheet_days)


def test_the_first_and_last_weeks_are_clipped_to_the_period(period):
    weeks = summarize_hours(period).weeks

    assert [(week.start_date.day, week.end_date.day) for week in weeks] == [(2, 4), (5, 8)]


def test_an_unpaid_break_is_subtracted(period, worker, project):
    create_entry(worker, project, "07:00", "15:33", breaks=[build_break("12:00", "12:30")])

    assert summarize_hours(period).totals.worked_minutes == 483


def test_open_and_voided_entries_do_not_count(period, worker, foreman, project):
    create_entry(worker, project, voided_at=timezone.now())
    create_entry(foreman, project, end=None, day="2026-10-08")

    assert summarize_hours(period).totals.worked_minutes == 0


def test_hours_on_another_project_before_the_period_cause_overtime(period, company, worker, project):
    other_project = ProjectFactory(company=company)
    for day in ["2026-09-28", "2026-09-29", "2026-09-30", "2026-10-01"]:
        create_entry(worker, other_project, "07:00", "16:00", day)
    create_entry(worker, project, "07:00", "15:00", "2026-10-02")

    assert sum_pay_classes([summarize_hours(period).totals]) == (240, 240, 0)


def test_a_night_shift_into_the_period_counts_from_midnight(period, worker, project):
    in_at, out_at = parse_local_time("22:00", "2026-10-01"), parse_local_time("06:00", "2026-10-02")
    TimeEntryFactory(user=worker, project=project, in_at=in_at, out_at=out_at)

    assert summarize_hours(period).totals.worked_minutes == 360


def test_cost_codes_are_sorted_by_hours_and_include_uncoded_time(period, company, worker, foreman, project):
    framing, cleanup = CostCodeFactory.create_batch(2, company=company)
    create_entry(worker, project, "07:00", "08:00", cost_code=cleanup)
    create_entry(worker, project, "08:00", "15:00", cost_code=framing)
    create_entry(foreman, project, "07:00", "09:00")

    rows = summarize_hours(period).cost_codes

    assert [(row.cost_code, row.worked_minutes) for row in rows] == [(framing, 420), (None, 120), (cleanup, 60)]


def test_workers_are_listed_by_hours(period, worker, foreman, project):
    create_entry(worker, project, "07:00", "08:00")
    create_entry(foreman, project, day=MONDAY)
    create_entry(foreman, project, day=TUESDAY)

    assert list_worked_minutes(list_worker_hours(period)) == [("Frank", 960), ("Ana", 60)]


def test_a_weeks_rows_exclude_its_days_before_the_period(period, worker, project):
    for day in ["2026-10-01", "2026-10-02", MONDAY]:
        create_entry(worker, project, day=day)

    assert list_worked_minutes(list_worker_hours(period, week=date(2026, 10, 2))) == [("Ana", 480)]


def test_a_week_outside_the_period_has_no_rows(period, worker, project):
    create_entry(worker, project, day="2026-09-01")

    assert list_worker_hours(period, week=date(2026, 9, 1)) == []


def test_rows_are_filtered_by_cost_code_or_by_its_absence(period, company, worker, project):
    framing = CostCodeFactory(company=company)
    create_entry(worker, project, "07:00", "08:00", cost_code=framing)
    create_entry(worker, project, "08:00", "10:00")

    assert list_worked_minutes(list_worker_hours(period, cost_code_id=framing.id)) == [("Ana", 60)]
    assert list_worked_minutes(list_worker_hours(period, subset=HoursSubset.NO_COST_CODE)) == [("Ana", 120)]


def test_overtime_rows_list_only_workers_with_overtime(period, company, worker, foreman, project):
    company.overtime_rules.update(daily_ot_hours=8)
    create_entry(worker, project, "07:00", "17:00")
    create_entry(foreman, project)

    assert list_worked_minutes(list_worker_hours(period, subset=HoursSubset.OVERTIME)) == [("Ana", 600)]


def test_unrated_rows_hold_only_the_workers_without_a_pay_rate(period, worker, foreman, project):
    PayRateFactory(user=foreman)
    create_entry(worker, project, "07:00", "08:00")
    create_entry(foreman, project)

    assert list_worked_minutes(list_worker_hours(period, subset=HoursSubset.NO_PAY_RATE)) == [("Ana", 60)]

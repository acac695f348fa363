from collections import defaultdict
from datetime import date, datetime, timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import OvertimeRuleFactory, UserFactory
from common.tests.helpers import load_fixture
from projects.tests.factories import CostCodeFactory, ProjectFactory
from timekeeping.classification import MinuteTotals, iterate_classified_minutes
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.tests.helpers import create_entry, parse_local_time
from timekeeping.worked_time import Break

OVERTIME_FIXTURE = load_fixture("overtime_cases.json")
WORKED_TIME_FIXTURE = load_fixture("worked_time_cases.json")


def classify_year(company, **options):
    period = {"start_date": date(2026, 1, 1), "end_date": date(2026, 12, 31)}
    return list(iterate_classified_minutes(company=company, **(period | options)))


def sum_by_date(rows, field):
    totals = defaultdict(MinuteTotals)
    for row in rows:
        totals[getattr(row, field).isoformat()].add_minutes(row)
    return totals


def format_pay_classes(totals):
    return {
        "regularMinutes": totals.regular_minutes,
        "overtimeMinutes": totals.overtime_minutes,
        "doubleTimeMinutes": totals.double_time_minutes,
    }


def parse_instant(text):
    return text and datetime.fromisoformat(text)


@pytest.mark.parametrize("case", OVERTIME_FIXTURE["cases"], ids=lambda case: case["name"])
def test_overtime_matches_the_cases_shared_with_the_app(db, case):
    rule = OVERTIME_FIXTURE["rules"][case["rule"]]
    user = UserFactory(
        company__overtime_rule__weekly_ot_hours=rule["weeklyOTHours"],
        company__overtime_rule__daily_ot_hours=rule["dailyOTHours"],
        company__overtime_rule__daily_double_time_hours=rule["dailyDoubleTimeHours"],
        company__overtime_rule__seventh_day_rule=rule["seventhDayRule"],
    )
    for day_index, minutes in enumerate(case["dailyMinutes"]):
        in_at = parse_local_time("05:00") + timedelta(days=day_index)
        TimeEntryFactory(user=user, in_at=in_at, out_at=in_at + timedelta(minutes=minutes))

    [totals] = sum_by_date(classify_year(user.company), "week_start").values()

    assert format_pay_classes(totals) == case["expected"]


@pytest.mark.parametrize("case", WORKED_TIME_FIXTURE["cases"], ids=lambda case: case["name"])
def test_worked_time_matches_the_cases_shared_with_the_app(db, time_machine, case):
    time_machine.move_to(parse_instant(case["now"]), tick=False)
    user = UserFactory(company__time_zone=case["timeZone"], company__week_start_day=case["weekStartDay"])
    entries = [
        TimeEntryFactory(
            user=user,
            in_at=parse_instant(entry["inAt"]),
            out_at=parse_instant(entry["outAt"]),
            breaks=[
                Break(parse_instant(row["start"]), parse_instant(row["end"]), row["type"]) for row in entry["breaks"]
            ],
        )
        for entry in case["entries"]
    ]

    rows = classify_year(user.company, include_open=True)

    days, weeks = sum_by_date(rows, "day"), sum_by_date(rows, "week_start")
    assert case["expected"] == {
        "entryMinutes": [entry.worked_minutes for entry in entries],
        "days": [{"date": day, "workedMinutes": totals.worked_minutes} for day, totals in days.items()],
        "weeks": [{"weekStart": week_start, **format_pay_classes(totals)} for week_start, totals in weeks.items()],
    }


def test_overtime_falls_on_the_project_and_cost_code_worked_last(company, worker, project):
    company.overtime_rules.update(daily_ot_hours=8)
    later_project, cost_code = ProjectFactory(company=company), CostCodeFactory(company=company)
    create_entry(worker, later_project, "13:00", "17:00", cost_code=cost_code)
    create_entry(worker, project, "07:00", "13:00")

    rows = classify_year(company)

    assert [(row.project_id, row.cost_code_id, row.regular_minutes, row.overtime_minutes) for row in rows] == [
        (project.id, None, 360, 0),
        (later_project.id, cost_code.id, 120, 120),
    ]


def test_a_period_that_starts_midweek_counts_the_earlier_days_toward_overtime(company, worker, project):
    for day in range(5, 10):
        create_entry(worker, project, "07:00", "17:00", day=date(2026, 10, day))

    [friday] = classify_year(company, start_date=date(2026, 10, 9))

    assert (friday.regular_minutes, friday.overtime_minutes) == (0, 600)


def test_each_worker_has_their_own_limits(company, worker, foreman, project):
    company.overtime_rules.update(daily_ot_hours=8)
    create_entry(worker, project)
    create_entry(foreman, project)

    assert [row.regular_minutes for row in classify_year(company)] == [480, 480]


def test_a_new_overtime_rule_leaves_earlier_weeks_unchanged(company, worker, project):
    OvertimeRuleFactory(company=company, effective_from=date(2026, 10, 5), daily_ot_hours=8)
    create_entry(worker, project, "07:00", "17:00", day="2026-10-04")
    create_entry(worker, project, "07:00", "17:00", day="2026-10-05")

    assert [row.overtime_minutes for row in classify_year(company)] == [0, 120]


def test_the_first_overtime_rule_covers_weeks_before_its_effective_date(company, worker, project):
    company.overtime_rules.update(effective_from=date(2026, 11, 2), daily_ot_hours=8)
    OvertimeRuleFactory(company=company, effective_from=date(2026, 11, 9))
    create_entry(worker, project, "07:00", "17:00")

    assert [row.overtime_minutes for row in classify_year(company)] == [120]


def test_a_voided_entry_has_no_minutes(company, worker, project):
    create_entry(worker, project, voided_at=timezone.now())

    assert classify_year(company) == []


def test_an_open_entry_is_left_out_by_default(company, worker, project):
    create_entry(worker, project, end=None)

    assert classify_year(company) == []

"""Compares the interval arithmetic with a reference that classifies one minute at a time."""

from collections import Counter, defaultdict
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from timekeeping.classification import iterate_classified_minutes
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.worked_time import Break, BreakType

HOUR_S = 3600

# Each zone with a date on which its offset changes. Santiago and Havana change at midnight, Lord Howe by 30 minutes.
ZONE_TRANSITIONS = [
    ("America/Chicago", "2026-03-08"),
    ("America/Chicago", "2026-11-01"),
    ("America/Havana", "2026-11-01"),
    ("America/Santiago", "2026-09-06"),
    ("America/Santiago", "2026-04-05"),
    ("America/St_Johns", "2026-03-08"),
    ("Australia/Lord_Howe", "2026-04-05"),
]

rules = st.fixed_dictionaries(
    {
        "weekly_ot_hours": st.integers(10, 60),
        "daily_ot_hours": st.none() | st.integers(4, 10),
        "daily_double_time_hours": st.none() | st.integers(11, 14),
        "seventh_day_rule": st.booleans(),
    }
)


@st.composite
def generate_shifts(draw, transition_date):
    shifts = []
    out_at = datetime.fromisoformat(transition_date).replace(tzinfo=UTC) - timedelta(days=draw(st.integers(1, 6)))
    for _ in range(draw(st.integers(4, 14))):
        in_at = out_at + timedelta(hours=draw(st.integers(0, 14)), seconds=draw(st.integers(0, HOUR_S)))
        duration_s = draw(st.integers(0, 23)) * HOUR_S + draw(st.integers(0, HOUR_S))
        out_at = in_at + timedelta(seconds=duration_s)
        offsets_s = sorted(draw(st.lists(st.integers(0, duration_s), max_size=4)))
        instants = [in_at + timedelta(seconds=offset_s) for offset_s in offsets_s]
        breaks = [
            Break(start, end, draw(st.sampled_from(BreakType)))
            for start, end in zip(instants[::2], instants[1::2], strict=False)
        ]
        shifts.append({"in_at": in_at, "out_at": out_at, "breaks": breaks})
    return shifts


def list_minutes(start, end):
    return range(int(start.timestamp()) // 60, int(end.timestamp()) // 60)


def classify_each_minute(company, rule, entries):
    paid_minutes = set()
    for entry in entries:
        meals = [list_minutes(meal.start, meal.end) for meal in entry.breaks if meal.type == BreakType.MEAL]
        paid_minutes |= set(list_minutes(entry.in_at, entry.out_at)).difference(*meals)

    totals, minutes_by_day, regular_by_week, days_by_week = Counter(), Counter(), Counter(), defaultdict(set)
    for minute in sorted(paid_minutes):
        day = datetime.fromtimestamp(minute * 60, company.zone_info).date()
        week_start = company.get_week_start(day)
        days_by_week[week_start].add(day)
        minutes_by_day[day] += 1
        hours = minutes_by_day[day] / 60
        if rule["seventh_day_rule"] and len(days_by_week[week_start]) == 7:
            pay_class = "double_time_minutes" if hours > 8 else "overtime_minutes"
        elif hours > (rule["daily_double_time_hours"] or hours):
            pay_class = "double_time_minutes"
        elif hours > (rule["daily_ot_hours"] or hours) or regular_by_week[week_start] >= rule["weekly_ot_hours"] * 60:
            pay_class = "overtime_minutes"
        else:
            pay_class = "regular_minutes"
            regular_by_week[week_start] += 1
        totals[day, pay_class] += 1
    return totals


def create_and_classify_entries(data, rule):
    time_zone, transition_date = data.draw(st.sampled_from(ZONE_TRANSITIONS))
    user = UserFactory(company__time_zone=time_zone, company__week_start_day=data.draw(st.integers(1, 7)))
    user.company.overtime_rules.update(**rule)
    project = ProjectFactory(company=user.company)
    shifts = data.draw(generate_shifts(transition_date))
    entries = [TimeEntryFactory(user=user, project=project, **shift) for shift in shifts]

    start_date, end_date = entries[0].in_at.date() - timedelta(days=1), entries[-1].out_at.date() + timedelta(days=1)
    return entries, list(iterate_classified_minutes(company=user.company, start_date=start_date, end_date=end_date))


@pytest.mark.django_db
@settings(derandomize=True, database=None, deadline=None, max_examples=60)
@given(data=st.data(), rule=rules)
def test_the_pay_classes_of_each_entry_sum_to_its_worked_minutes(data, rule):
    entries, rows = create_and_classify_entries(data, rule)

    for entry in entries:
        assert sum(row.worked_minutes for row in rows if row.entry_id == entry.id) == entry.worked_minutes


@pytest.mark.django_db
@settings(derandomize=True, database=None, deadline=None, max_examples=60)
@given(data=st.data(), rule=rules)
def test_each_day_has_the_pay_classes_of_a_minute_by_minute_count(data, rule):
    entries, rows = create_and_classify_entries(data, rule)

    totals = Counter()
    for row in rows:
        for pay_class in ("regular_minutes", "overtime_minutes", "double_time_minutes"):
            totals[row.day, pay_class] += getattr(row, pay_class)

    assert totals == classify_each_minute(entries[0].company, rule, entries)

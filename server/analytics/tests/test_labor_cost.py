from accounts.tests.factories import PayRateFactory
from analytics.services.hours import summarize_hours
from timekeeping.tests.helpers import MONDAY, TUESDAY, create_entry


def create_rated_entry(user, project, hourly_rate_cents, end="15:00"):
    PayRateFactory(user=user, hourly_rate_cents=hourly_rate_cents)
    create_entry(user, project, "07:00", end)


def get_total_cents(period, reader):
    return summarize_hours(period).labor_cost.get_total_cents(reader)


def test_overtime_and_double_time_cost_more(period, company, admin, worker, project):
    company.overtime_rules.update(daily_ot_hours=8, daily_double_time_hours=12)
    create_rated_entry(worker, project, 3000, end="20:00")

    assert get_total_cents(period, admin) == 3000 * (8 + 4 * 1.5 + 1 * 2)


def test_each_day_uses_the_rate_then_in_effect(period, admin, worker, project):
    create_rated_entry(worker, project, 3000)
    PayRateFactory(user=worker, hourly_rate_cents=4000, effective_from=TUESDAY)
    create_entry(worker, project, day=TUESDAY)

    assert get_total_cents(period, admin) == 8 * 3000 + 8 * 4000


def test_the_first_rate_prices_earlier_days(period, admin, worker, project):
    create_entry(worker, project)
    PayRateFactory(user=worker, hourly_rate_cents=3000, effective_from=TUESDAY)
    PayRateFactory(user=worker, hourly_rate_cents=4000, effective_from="2026-10-07")

    assert get_total_cents(period, admin) == 8 * 3000


def test_the_total_is_rounded_once(period, admin, worker, project):
    PayRateFactory(user=worker, hourly_rate_cents=2000)
    for day in [MONDAY, TUESDAY, "2026-10-07"]:
        create_entry(worker, project, "07:00", "07:01", day)

    assert get_total_cents(period, admin) == 100


def test_minutes_without_a_rate_are_reported_beside_the_total(period, admin, worker, foreman, project):
    create_rated_entry(worker, project, 3000)
    create_entry(foreman, project, "07:00", "09:00")

    labor_cost = summarize_hours(period).labor_cost

    assert (labor_cost.get_total_cents(admin), labor_cost.unrated_minutes) == (24000, 120)


def test_there_is_no_total_when_no_minute_has_a_rate(period, admin, worker, project):
    create_entry(worker, project)

    assert get_total_cents(period, admin) is None


def test_a_period_without_hours_costs_nothing(period, pm):
    assert get_total_cents(period, pm) == 0


def test_a_pm_sees_the_total_of_two_colleagues(period, pm, worker, foreman, project):
    create_rated_entry(worker, project, 3000)
    create_rated_entry(foreman, project, 4000)

    assert get_total_cents(period, pm) == 56000


def test_a_total_that_covers_one_rated_colleague_is_withheld_from_a_pm(period, pm, worker, foreman, project):
    create_rated_entry(worker, project, 3000)
    create_entry(foreman, project)

    assert get_total_cents(period, pm) is None


def test_a_pms_own_pay_does_not_make_the_total_an_aggregate(period, pm, worker, project):
    create_rated_entry(worker, project, 3000)
    create_rated_entry(pm, project, 5000)

    assert get_total_cents(period, pm) is None

from datetime import date, timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import OvertimeRuleFactory
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries

URL = "/office/settings/"
RULE_URL = f"{URL}overtime-rules/new/"
COMPANY_FIELDS = {"name": "Beam & Co", "time_zone": "America/Denver", "week_start_day": 7, "late_grace_min": 10}


@pytest.fixture
def next_week_start(company):
    return company.get_current_week_start() + timedelta(weeks=1)


def test_settings_are_saved(admin_browser, company):
    admin_browser.post(f"{URL}company/", COMPANY_FIELDS)

    company.refresh_from_db()
    assert {name: getattr(company, name) for name in COMPANY_FIELDS} == COMPANY_FIELDS


def test_locked_calendar_is_kept_while_other_settings_are_saved(admin_browser, company):
    company.calendar_locked_at = timezone.now()
    company.save()

    admin_browser.post(f"{URL}company/", COMPANY_FIELDS)

    company.refresh_from_db()
    assert (company.name, company.time_zone, company.week_start_day) == ("Beam & Co", "America/Chicago", 1)


def test_preset_fills_the_limits_and_keeps_the_week(admin_browser, next_week_start):
    form = admin_browser.get(RULE_URL, {"preset": "california", "effective_from": next_week_start}).context["form"]

    assert [field.value() for field in form] == ["40", "8", "12", True, next_week_start.isoformat()]


def test_rule_for_a_later_week_is_listed_as_scheduled(admin_browser, next_week_start):
    admin_browser.post(RULE_URL, {"weekly_ot_hours": "40", "daily_ot_hours": "8,5", "effective_from": next_week_start})

    text = get_text(admin_browser.get(URL))
    assert "40 h 8.50 h" in text
    assert "Scheduled" in text


def test_double_time_below_daily_overtime_is_a_field_error(admin_browser, next_week_start):
    limits = {"weekly_ot_hours": 40, "daily_ot_hours": 10, "daily_double_time_hours": 8}

    response = admin_browser.post(RULE_URL, {**limits, "effective_from": next_week_start})

    assert list(response.context["form"].errors) == ["daily_double_time_hours"]


def test_scheduled_rule_is_removed(admin_browser, company, next_week_start):
    rule = OvertimeRuleFactory(company=company, effective_from=next_week_start)

    admin_browser.post(f"{URL}overtime-rules/{rule.id}/cancel/")

    assert rule not in company.overtime_rules.all()


def test_query_count_is_constant(admin_browser, company):
    initial_count = count_queries(admin_browser, URL)
    for year in range(2001, 2011):
        OvertimeRuleFactory(company=company, effective_from=date(year, 1, 1))

    assert count_queries(admin_browser, URL) == initial_count

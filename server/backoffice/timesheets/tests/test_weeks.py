from datetime import date

import pytest

from accounts.tests.factories import UserFactory
from backoffice.pagination import PAGE_SIZE
from backoffice.tests.helpers import get_text, get_toast
from common.tests.helpers import count_queries
from projects.tests.factories import ProjectFactory
from timekeeping.models import TimeEntry
from timekeeping.services.worker_requests import sign_off_week
from timekeeping.tests.helpers import MONDAY, build_break, create_entry

URL = "/office/timesheets/"


def list_names(client, query=""):
    return [timesheet.user.first_name for timesheet in client.get(URL + query).context["timesheets"]]


def list_approved_entries():
    return list(TimeEntry.objects.filter(status="approved"))


@pytest.fixture
def one_timesheet_per_status(project, worker, foreman, pm):
    create_entry(worker, project, status="approved")
    create_entry(foreman, project)
    create_entry(pm, project, flags=["short_meal"])


def test_row_shows_the_days_and_each_pay_class(pm_browser, company, worker, project):
    company.overtime_rules.update(daily_ot_hours=8, daily_double_time_hours=12)
    create_entry(worker, project, "04:00", "17:30")

    text = get_text(pm_browser.get(URL)).replace("\N{EN DASH}", "-")

    assert "13.50 - - - - - - 8.00 4.00 1.50 13.50 - Ready" in text


def test_row_shows_483_minutes_as_decimal_hours(pm_browser, worker, project):
    create_entry(worker, project, "06:58:40", "15:31:05", breaks=[build_break("12:00:10", "12:30:50")])

    text = get_text(pm_browser.get(URL)).replace("\N{EN DASH}", "-")

    assert "8.05 - - - - - - 8.05 - 8.05 - Ready" in text


def test_footer_sums_the_rows(pm_browser, worker, foreman, project):
    create_entry(worker, project)
    create_entry(foreman, project, "07:00", "09:30")

    text = get_text(pm_browser.get(URL)).replace("\N{EN DASH}", "-")

    assert "Total 10.50 - - - - - - 10.50 - 10.50" in text


def test_footer_of_a_paginated_week_says_that_it_sums_one_page(pm_browser, company):
    UserFactory.create_batch(PAGE_SIZE, company=company)

    assert '<th scope="row">This page</th>' in pm_browser.get(URL).text


def test_row_shows_the_sign_off(pm_browser, worker):
    sign_off_week(actor=worker, week_start=date.fromisoformat(MONDAY))

    assert "Confirmed by the worker" in pm_browser.get(URL).text


def test_flagged_timesheets_sort_first(pm_browser, one_timesheet_per_status, admin, other_company_admin):
    assert list_names(pm_browser) == ["Priya", "Frank", "Ana", "Jo"]


@pytest.mark.parametrize(("status", "name"), [("review", "Priya"), ("ready", "Frank"), ("approved", "Ana")])
def test_status_filter(pm_browser, one_timesheet_per_status, status, name):
    assert list_names(pm_browser, f"?status={status}") == [name]


def test_search_and_project_filters_combine(pm_browser, company, project):
    UserFactory(company=company, first_name="Luz", last_name="Reyes")

    assert list_names(pm_browser, f"?search=réyes&project={project.id}") == ["Ana"]


@pytest.mark.parametrize(
    "query", ["week=never", "week=0001-01-01", "week=9999-12-31", "project=1&status=x&page=x", "search=%00"]
)
def test_invalid_filters_show_the_current_week(pm_browser, query):
    assert pm_browser.get(f"{URL}?{query}").context["week_start"].isoformat() == MONDAY


def test_bulk_approval_reports_the_skipped_entries(pm_browser, worker, foreman, project):
    entry, flagged_entry = create_entry(worker, project), create_entry(foreman, project, flags=["short_meal"])

    response = pm_browser.post(f"{URL}approve/", {"entry_ids": [f"{entry.id} {flagged_entry.id}"]})

    assert get_toast(response).startswith("Approved 1 entry. 1 was skipped")
    assert list_approved_entries() == [entry]


@pytest.mark.parametrize("data", [{}, {"entry_ids": "abc"}])
def test_bulk_approval_refuses_a_malformed_selection(pm_browser, data):
    assert pm_browser.post(f"{URL}approve/", data).status_code == 400


def test_approve_all_covers_the_ready_timesheets_of_the_filtered_week(pm_browser, worker, foreman, admin, project):
    entry = create_entry(worker, project)
    create_entry(worker, project, day="2026-10-02")
    create_entry(admin, ProjectFactory(company=admin.company))
    create_entry(foreman, project, "07:00", "09:00")
    create_entry(foreman, project, "09:00", "15:00", flags=["short_meal"])

    pm_browser.post(f"{URL}approve-all/?week={MONDAY}&project={project.id}")

    assert list_approved_entries() == [entry]


def test_approve_all_refuses_an_invalid_filter(pm_browser, worker, project):
    create_entry(worker, project)

    assert pm_browser.post(f"{URL}approve-all/?project=abc").status_code == 400
    assert list_approved_entries() == []


def test_time_card_shows_shifts_in_the_company_time_zone(pm_browser, worker, project):
    create_entry(worker, project, "07:00", "15:30", breaks=[build_break("12:00", "12:30")])

    text = get_text(pm_browser.get(f"{URL}people/{worker.id}/")).replace("\N{EN DASH}", "-")

    assert "Mon Oct 5 7:00 AM - 3:30 PM Meal (unpaid) 12:00 PM - 12:30 PM" in text
    assert "Week total 8.00 - 8.00" in text


def test_query_counts_are_constant(pm_browser, company, worker, project):
    urls = [URL, f"{URL}people/{worker.id}/"]
    create_entry(worker, project)
    expected_counts = [count_queries(pm_browser, url) for url in urls]

    for index, user in enumerate(UserFactory.create_batch(5, company=company)):
        create_entry(user, project, flags=["short_meal"])
        create_entry(worker, ProjectFactory(company=company), day=f"2026-10-{6 + index:02}")

    assert [count_queries(pm_browser, url) for url in urls] == expected_counts

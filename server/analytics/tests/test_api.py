from datetime import date

import pytest

from accounts.tests.factories import PayRateFactory
from analytics.tests.helpers import create_project_activity, create_punched_entry
from common.tests.helpers import count_queries
from nail_reports.tests.factories import create_open_issue, create_resolved_issue
from photos.tests.factories import PhotoFactory
from projects.tests.factories import ProjectFactory
from tickets.tests.factories import RateClassFactory, build_labor, build_material, create_ticket
from timekeeping.tests.helpers import MONDAY, TUESDAY, create_entry, parse_local_time

PATHS = ["", "/hours", "/late-arrivals", "/billed-tickets"]


@pytest.fixture
def get_analytics(create_api_client, pm, project):
    def send_request(path="", user=pm, **query):
        return create_api_client(user).get(f"/projects/{project.id}/analytics{path}", query)

    return send_request


@pytest.mark.parametrize(("days", "expected_start"), [(7, "2026-10-02"), (30, "2026-09-09"), (90, "2026-07-11")])
def test_the_period_ends_today_in_the_companys_zone(get_analytics, time_machine, days, expected_start):
    time_machine.move_to(parse_local_time("23:30", "2026-10-08"))

    summary = get_analytics(days=days).json()

    assert (summary["startDate"], summary["endDate"]) == (expected_start, "2026-10-08")


def test_another_period_length_is_refused(get_analytics):
    assert get_analytics(days=365).json()["fields"] == {"days": "invalid_choice"}


def test_a_project_without_records_has_no_ratios(get_analytics):
    summary = get_analytics().json()

    assert (summary["overtimeShare"], summary["onTimeRate"]) == (None, None)


def test_another_projects_records_change_no_figure(get_analytics, company, pm):
    empty_summary = get_analytics().json()

    create_project_activity(ProjectFactory(company=company), pm)

    assert get_analytics().json() == empty_summary


def test_the_overtime_share_includes_double_time(get_analytics, company, worker, project):
    company.overtime_rules.update(daily_ot_hours=8, daily_double_time_hours=12)
    create_entry(worker, project, "05:00", "21:00")

    assert get_analytics().json()["overtimeShare"] == 0.5


def test_the_on_time_rate_opens_the_late_arrivals(get_analytics, worker, foreman, project):
    late_entry = create_punched_entry(worker, project, "07:20", late_minutes=20)
    for user, day in [(worker, TUESDAY), (foreman, MONDAY), (foreman, TUESDAY)]:
        create_punched_entry(user, project, day=day)

    assert get_analytics().json()["onTimeRate"] == 0.75
    assert [row["entryId"] for row in get_analytics("/late-arrivals").json()["results"]] == [str(late_entry.id)]


def test_billing_sums_the_grand_totals_of_the_periods_approved_tickets(get_analytics, company, worker, project):
    RateClassFactory(company=company, hourly_rate_cents=6800)
    create_ticket(project, "approved", lines=[build_labor(worker, "2"), build_material()], date=date(2026, 10, 2))
    create_ticket(project, "approved", date=date(2026, 10, 1))
    create_ticket(project, "signed")
    create_ticket(project, "rejected")

    assert get_analytics(days=7).json()["billedCents"] == 17350
    assert [row["grandTotalCents"] for row in get_analytics("/billed-tickets", days=7).json()["results"]] == [17350]


def test_photos_count_from_the_companys_midnight(get_analytics, project):
    PhotoFactory(project=project, taken_at=parse_local_time("23:59", "2026-10-01"))
    PhotoFactory(project=project, taken_at=parse_local_time("00:00", "2026-10-02"))

    assert get_analytics(days=7).json()["photoCount"] == 1


def test_an_issue_counts_until_it_is_resolved_whatever_its_age(get_analytics, foreman, project):
    create_open_issue(project, foreman, opened_at=parse_local_time("09:00", "2026-01-05"))
    create_resolved_issue(project, foreman)

    assert get_analytics(days=7).json()["openIssueCount"] == 1


def test_one_workers_cost_reaches_an_admin_but_not_a_pm(get_analytics, admin, worker, project):
    PayRateFactory(user=worker, hourly_rate_cents=3000)
    create_entry(worker, project)

    pm_summary = get_analytics().json()

    assert (pm_summary["laborCostCents"], pm_summary["isLaborCostWithheld"]) == (None, True)
    assert get_analytics(user=admin).json()["laborCostCents"] == 24000


def test_a_workers_row_has_hours_and_no_pay(get_analytics, admin, worker, project):
    PayRateFactory(user=worker)
    create_entry(worker, project)

    assert get_analytics("/hours", user=admin).json()["results"] == [
        {
            "userId": str(worker.id),
            "userName": "Ana Reyes",
            "trade": "",
            "regularMinutes": 480,
            "overtimeMinutes": 0,
            "doubleTimeMinutes": 0,
            "workedMinutes": 480,
        }
    ]


def test_worker_rows_are_paginated(get_analytics, pm, worker, foreman, project):
    for user in [worker, foreman, pm]:
        create_entry(user, project)

    first_page = get_analytics("/hours", pageSize=2).json()
    last_page = get_analytics("/hours", pageSize=2, cursor=first_page["nextCursor"]).json()

    names = [[row["userName"] for row in page["results"]] for page in [first_page, last_page]]
    assert names == [["Ana Reyes", "Frank Doyle"], ["Priya Nair"]]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("path", PATHS)
def test_the_query_count_is_constant(create_api_client, pm, project, path):
    client, url = create_api_client(pm), f"/projects/{project.id}/analytics{path}"
    create_project_activity(project, pm)
    query_count = count_queries(client, url)
    for _ in range(3):
        create_project_activity(project, pm)

    assert count_queries(client, url) == query_count

from datetime import date
from html import unescape
from re import findall

from accounts.tests.factories import PayRateFactory
from analytics.services.hours import WeekHours
from analytics.tests.helpers import create_project_activity
from backoffice.analytics.charts import MAX_BAR_HEIGHT_PX, build_week_chart
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from projects.tests.factories import CostCodeFactory, ProjectFactory
from timekeeping.tests.helpers import create_entry

URL = "/office/analytics/"
ROW_PATHS = ["hours/", "late-arrivals/", "billed-tickets/"]


def test_the_page_shows_every_figure(pm_browser, pm, project):
    for _ in range(2):
        create_project_activity(project, pm)

    text = get_text(pm_browser.get(URL))

    assert "0% Overtime share 0 h 00 m 0% On-time rate Arrivals on time: 0 of 2 6 Photos" in text
    assert "2 Open issues" in text
    assert "Hours by week 16 h 00 m" in text
    assert "Labor cost $480.00 T&M billed $235.00" in text
    assert "Wall framing 8 h 00 m" in text


def test_every_figure_links_to_a_page_that_loads(pm_browser, pm, worker, project):
    create_project_activity(project, pm)
    create_entry(worker, project)

    urls = {
        unescape(url) for url in findall(rf'href="([^"]*{project.id}[^"]*)"', pm_browser.get(URL, {"days": 7}).text)
    }

    assert len(urls) == 11
    assert {pm_browser.get(url).status_code for url in urls} == {200}


def test_the_filter_selects_the_project_and_the_period(pm_browser, company, worker, project):
    other_project = ProjectFactory(company=company, name="Quarry Road")
    create_entry(worker, other_project, "07:00", "09:03", "2026-08-03")

    assert "Hours by week 2 h 03 m" in get_text(pm_browser.get(URL, {"project": other_project.id, "days": 90}))
    assert "No hours in this period" in get_text(pm_browser.get(URL, {"project": other_project.id, "days": 30}))


def test_hours_without_a_rate_are_not_shown_as_free(pm_browser, worker, project):
    create_entry(worker, project)

    text = get_text(pm_browser.get(URL))

    assert "Labor cost No pay rates" in text
    assert "8 h 00 m with no pay rate" in text


def test_a_pm_does_not_see_one_workers_pay(pm_browser, worker, project):
    PayRateFactory(user=worker)
    create_entry(worker, project)

    assert "Labor cost Admins only" in get_text(pm_browser.get(URL))


def test_a_weeks_rows_add_up_to_its_bar(pm_browser, worker, foreman, project):
    create_entry(worker, project, "07:00", "15:03")
    create_entry(foreman, project)
    create_entry(foreman, project, day="2026-10-02")

    text = get_text(pm_browser.get(f"{URL}{project.id}/hours/", {"week": "2026-10-05"}))

    assert "Oct 8: 16 h 03 m" in get_text(pm_browser.get(URL))
    assert "Everyone 16 h 03 m" in text


def test_a_cost_code_name_stays_text(pm_browser, company, worker, project):
    create_entry(worker, project, cost_code=CostCodeFactory(company=company, name="<b>Doors & trim</b>"))

    assert "<b>Doors & trim</b>" in get_text(pm_browser.get(URL))


def test_bar_segments_are_stacked_in_proportion_to_their_minutes():
    dates = {"start_date": date(2026, 10, 5), "end_date": date(2026, 10, 11)}
    weeks = [WeekHours(**dates, regular_minutes=300, overtime_minutes=100, worked_minutes=400), WeekHours(**dates)]

    full_column, empty_column = build_week_chart(weeks, str).columns

    regular, overtime = full_column.segments
    assert (regular.height, overtime.height) == (MAX_BAR_HEIGHT_PX * 0.75, MAX_BAR_HEIGHT_PX * 0.25)
    assert overtime.y + overtime.height == regular.y
    assert empty_column.segments == []


def test_another_company_cannot_select_the_project(create_office_client, other_company_admin, project):
    assert "No projects yet" in get_text(create_office_client(other_company_admin).get(URL, {"project": project.id}))


def test_a_foreman_is_sent_to_sign_in(create_office_client, foreman, project):
    assert create_office_client(foreman).get(URL).url.startswith("/office/sign-in/")


def test_the_query_counts_are_constant(pm_browser, pm, project):
    urls = [URL, *(f"{URL}{project.id}/{path}" for path in ROW_PATHS)]
    create_project_activity(project, pm)
    query_counts = [count_queries(pm_browser, url) for url in urls]

    for _ in range(3):
        create_project_activity(project, pm)

    assert [count_queries(pm_browser, url) for url in urls] == query_counts

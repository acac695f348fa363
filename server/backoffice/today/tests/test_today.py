import pytest

from accounts.tests.factories import UserFactory
from alerts.models import AlertRule
from alerts.services import create_default_rules
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from faces.tests.factories import FaceProfileFactory
from nail_reports.tests.factories import create_open_issue
from projects.tests.factories import ProjectFactory
from tickets.tests.factories import RateClassFactory, build_labor, create_ticket
from timekeeping.tests.helpers import create_entry, parse_local_time


@pytest.fixture
def read_today(pm_browser):
    return lambda: get_text(pm_browser.get("/office/"))


def create_field_records(project, author):
    user = UserFactory(company=project.company)
    project.assigned_users.add(user)
    create_entry(user, project, "07:00", "09:00", flags=["short_meal"])
    create_entry(user, project, "09:00", None)
    create_ticket(project, "signed")
    create_open_issue(project, author)


def test_new_company_sees_the_checklist(create_office_client, admin):
    assert "Set up Hourbeam 1 of 5" in get_text(create_office_client(admin).get("/office/"))


def test_checklist_disappears_after_the_first_entry(read_today, worker, project):
    assert "Set up Hourbeam 4 of 5" in read_today()

    create_entry(worker, project)

    assert "Set up Hourbeam" not in read_today()


def test_attendance_counts_the_crew_on_the_clock(read_today, worker, foreman, project):
    create_entry(worker, project, end=None)
    create_entry(foreman, project)

    text = read_today()

    assert "1 of 2 On the clock" in text
    assert f"{project.name} 1 of 2" in text


def test_attendance_includes_a_pm_while_clocked_in(read_today, pm, project):
    create_entry(pm, project, end=None)

    text = read_today()

    assert "1 of 3 On the clock" in text
    assert f"{project.name} 1 of 3" in text


def test_week_hours_count_closed_entries_of_this_week(read_today, worker, foreman, project):
    create_entry(worker, project)
    create_entry(worker, project, day="2026-10-02")
    create_entry(foreman, project, end=None)

    assert "8 h Hours this week" in read_today()


@pytest.fixture
def nine_hour_week(company, time_machine):
    """Near overtime starts at 7 h. The alert rules are disabled."""
    time_machine.move_to(parse_local_time("17:00"), tick=False)
    create_default_rules(company=company)
    AlertRule.objects.update(enabled=False)
    company.overtime_rules.update(weekly_ot_hours=9)


def test_overtime_tile_counts_from_the_threshold(nine_hour_week, read_today, worker, foreman, project):
    create_entry(worker, project, "07:00", "14:00")
    create_entry(foreman, project, "07:00", "13:59")

    assert "1 Near overtime" in read_today()


def test_overtime_page_counts_open_entries_and_sorts_by_total(nine_hour_week, pm_browser, worker, foreman, project):
    create_entry(worker, project, "07:00", "14:30")
    create_entry(foreman, project, "07:00", None)

    rows = pm_browser.get("/office/near-overtime/").context["rows"]

    assert rows == [(foreman, 600, 60), (worker, 450, 90)]


def test_signed_total_includes_priced_labor_and_no_approved_ticket(read_today, company, worker, project):
    RateClassFactory(company=company, name="Carpenter", hourly_rate_cents=6800)
    create_ticket(project, "signed", lines=[build_labor(worker, "3.5", "Carpenter")])
    create_ticket(project, "approved")

    assert "$238 Signed T&M, not billed" in read_today()


def test_signed_total_names_unpriced_labor(read_today, worker, project):
    create_ticket(project, "signed", lines=[build_labor(worker, "3.5", "Carpenter")])

    assert "Plus labor that has no rate" in read_today()


def test_long_queues_link_to_their_lists(read_today, project, foreman):
    for _ in range(3):
        create_field_records(project, foreman)

    assert "See all: Flagged entries (3) Signed tickets (3) Open issues (3)" in read_today()


def test_only_an_admin_sees_a_duplicate_face(read_today, create_office_client, admin, worker, foreman):
    FaceProfileFactory(user=worker, duplicate_of=foreman)

    assert "The face of Ana Reyes" in get_text(create_office_client(admin).get("/office/"))
    assert "The face of" not in read_today()


def test_chart_sums_each_week(pm_browser, worker, project):
    create_entry(worker, project)
    create_entry(worker, project, "07:00", "09:00", day="2026-10-02")

    chart = pm_browser.get("/office/week-chart/").context["chart"]

    assert [column.week.worked_minutes for column in chart.columns] == [0, 0, 0, 120, 480]


def test_crew_page_shows_who_is_in(pm_browser, worker, project):
    create_entry(worker, project, end=None)

    text = get_text(pm_browser.get(f"/office/on-site/{project.id}/"))

    assert "Frank Doyle Not in" in text
    assert "Ana Reyes On the clock 7:00 AM" in text


def test_another_company_sees_nothing(create_office_client, other_company_admin, project, foreman):
    client = create_office_client(other_company_admin)
    expected_text = get_text(client.get("/office/"))

    create_field_records(project, foreman)

    assert get_text(client.get("/office/")) == expected_text
    assert client.get(f"/office/on-site/{project.id}/").status_code == 404


def test_query_counts_are_constant(pm_browser, pm, project):
    urls = ["/office/", "/office/week-chart/", f"/office/on-site/{project.id}/"]
    create_field_records(project, pm)
    expected_counts = [count_queries(pm_browser, url) for url in urls]

    for other_project in [project, *ProjectFactory.create_batch(3, company=pm.company)]:
        create_field_records(other_project, pm)

    assert [count_queries(pm_browser, url) for url in urls] == expected_counts

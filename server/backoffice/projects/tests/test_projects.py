from datetime import date, time, timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from projects.tests.factories import ProjectFactory

URL = "/office/projects/"
SITE_FIELDS = {"name": "Oak", "code": "A-1", "radius_m": 300}
SCHEDULE_FIELDS = {"shift_start": "06:30", "time_zone": "America/Denver", "workdays": [6, 1]}
BILLING_FIELDS = {"labor_markup_percent": "12,5", "material_markup_percent": "0", "equipment_markup_percent": "10"}


@pytest.fixture
def submit_form(pm_browser, project):
    def post_form(path, fields=None):
        response = pm_browser.post(f"{URL}{project.id}/{path}/", fields)
        project.refresh_from_db()
        return response

    return post_form


@pytest.mark.parametrize(
    ("query", "expected"),
    [({}, ["Clínica", "School"]), ({"search": "clinica"}, ["Clínica"]), ({"status": "closed"}, ["Depot"])],
)
def test_list_is_filtered_within_the_company(pm_browser, company, query, expected):
    ProjectFactory(company=company, name="Clínica")
    ProjectFactory(company=company, name="School")
    ProjectFactory(company=company, name="Depot", closed_at=timezone.now())
    ProjectFactory()

    assert [project.name for project in pm_browser.get(URL, query).context["page"]] == expected


def test_list_links_to_closed_projects_when_none_is_active(pm_browser, company):
    ProjectFactory(company=company, closed_at=timezone.now())

    assert 'href="?status=closed"' in pm_browser.get(URL).text


def test_empty_list_says_where_to_create_a_project(pm_browser):
    assert "In the Hourbeam app" in get_text(pm_browser.get(URL))


@pytest.mark.parametrize(
    ("path", "fields", "expected"),
    [
        ("site", SITE_FIELDS, SITE_FIELDS),
        ("schedule", SCHEDULE_FIELDS, {"shift_start": time(6, 30), "time_zone": "America/Denver", "workdays": [1, 6]}),
        ("billing", BILLING_FIELDS, {"labor_markup_percent": Decimal("12.5"), "material_markup_percent": 0}),
    ],
)
def test_form_saves_its_fields(submit_form, project, path, fields, expected):
    submit_form(path, fields)

    assert {name: getattr(project, name) for name in expected} == expected


@pytest.mark.parametrize(
    ("path", "fields", "expected_field"),
    [
        ("site", {**SITE_FIELDS, "radius_m": 49}, "radius_m"),
        ("site", {**SITE_FIELDS, "code": "USED"}, "code"),
        ("billing", {**BILLING_FIELDS, "labor_markup_percent": "101"}, "labor_markup_percent"),
        ("no-work-dates", {"first_date": "2026-12-24", "last_date": "2026-12-23"}, "last_date"),
        ("crew", {"source_project": ""}, "people"),
    ],
)
def test_invalid_value_is_a_field_error(submit_form, company, path, fields, expected_field):
    ProjectFactory(company=company, code="USED")

    assert list(submit_form(path, fields).context["form"].errors) == [expected_field]


def test_no_work_dates_are_added_as_a_range_and_removed_singly(submit_form, project):
    submit_form("no-work-dates", {"first_date": "2026-12-24", "last_date": "2026-12-26"})
    submit_form("no-work-dates/remove", {"first_date": "2026-12-25"})

    assert project.no_work_dates == [date(2026, 12, 24), date(2026, 12, 26)]


def test_no_work_dates_are_limited_to_1000(submit_form, project):
    project.no_work_dates = [date(2020, 1, 1) + timedelta(days=offset) for offset in range(1000)]
    project.save()

    assert "too many no-work dates" in get_text(submit_form("no-work-dates", {"first_date": "2026-12-24"}))


def test_crew_gains_selected_people_and_the_crew_of_another_project(submit_form, project, worker, foreman, pm, admin):
    source_project = ProjectFactory(company=pm.company, assigned_users=[admin])

    submit_form("crew", {"people": [pm.id], "source_project": source_project.id})

    assert set(project.assigned_users.all()) == {worker, foreman, pm, admin}


def test_person_of_another_company_cannot_join_the_crew(submit_form, project, other_company_admin):
    submit_form("crew", {"people": [other_company_admin.id]})

    assert other_company_admin not in project.assigned_users.all()


def test_removal_keeps_the_rest_of_the_crew(submit_form, project, worker, foreman):
    submit_form(f"crew/{worker.id}/remove")

    assert list(project.assigned_users.all()) == [foreman]


@pytest.mark.parametrize(("paths", "expected_status"), [(["close"], "closed"), (["close", "reopen"], "active")])
def test_project_is_closed_and_reopened(submit_form, project, paths, expected_status):
    for path in paths:
        submit_form(path)

    assert project.status == expected_status


@pytest.mark.parametrize("path", ["", "{id}/"])
def test_query_count_is_constant(pm_browser, company, project, path):
    url = URL + path.format(id=project.id)
    initial_count = count_queries(pm_browser, url)
    people = UserFactory.create_batch(30, company=company)
    project.assigned_users.add(*people)
    ProjectFactory.create_batch(10, company=company, assigned_users=people)

    assert count_queries(pm_browser, url) == initial_count

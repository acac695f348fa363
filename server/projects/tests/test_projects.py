import pytest

from projects.models import Project
from projects.tests.factories import ProjectFactory

PROJECT_BODY = {"name": "Elm Clinic", "code": "ELM", "siteLat": 32.7767, "siteLng": -96.797}


@pytest.fixture
def create_project(admin, create_api_client):
    return lambda **overrides: create_api_client(admin).post("/projects", {**PROJECT_BODY, **overrides})


def list_codes(api_client, **params):
    return [project["code"] for project in api_client.get("/projects", params).json()["results"]]


def test_new_project_takes_the_defaults(create_project):
    expected = {
        "radiusM": 150,
        "shiftStart": "07:00",
        "workdays": [1, 2, 3, 4, 5],
        "timeZone": "America/Chicago",
        "status": "active",
    }

    assert expected.items() <= create_project().json().items()


def test_creator_is_assigned_with_the_crew(admin, worker, create_project):
    project = create_project(assignedUserIds=[worker.id]).json()

    assert set(project["assignedUserIds"]) == {str(admin.id), str(worker.id)}


def test_user_of_another_company_cannot_be_assigned(other_company_admin, create_project):
    response = create_project(assignedUserIds=[other_company_admin.id])

    assert response.json()["fields"] == {"assignedUserIds": "unknown_user"}
    assert not Project.objects.exists()


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"name": " "}, {"name": "blank"}),
        ({"radiusM": 49}, {"radiusM": "min_value"}),
        ({"radiusM": 2001}, {"radiusM": "max_value"}),
        ({"siteLat": 91}, {"siteLat": "max_value"}),
        ({"siteLng": "NaN"}, {"siteLng": "invalid"}),
        ({"shiftStart": "25:00"}, {"shiftStart": "invalid"}),
        ({"workdays": [0]}, {"workdays.0": "min_value"}),
        ({"timeZone": "Dallas"}, {"timeZone": "invalid_time_zone"}),
        ({"laborMarkupPercent": -1}, {"laborMarkupPercent": "min_value"}),
    ],
)
def test_invalid_project_is_refused_with_its_field(create_project, overrides, expected_fields):
    assert create_project(**overrides).json()["fields"] == expected_fields


def test_project_code_is_unique_in_the_company(project, create_project):
    response = create_project(code=project.code)

    assert (response.status_code, response.json()["fields"]) == (409, {"code": "project_code_in_use"})


def test_workdays_and_no_work_dates_are_sorted_without_duplicates(create_project):
    project = create_project(workdays=[6, 1, 1], noWorkDates=["2026-12-25", "2026-11-26", "2026-12-25"]).json()

    assert (project["workdays"], project["noWorkDates"]) == ([1, 6], ["2026-11-26", "2026-12-25"])


def test_pm_edits_a_project_and_replaces_its_crew(pm, foreman, project, create_api_client):
    changes = {"radiusM": 300, "materialMarkupPercent": 12.5, "assignedUserIds": [str(foreman.id)]}

    create_api_client(pm).patch(f"/projects/{project.id}", changes)

    assert changes.items() <= create_api_client(pm).get(f"/projects/{project.id}").json().items()


def test_deactivated_user_is_not_listed_in_the_crew(admin, worker, foreman, project, create_api_client):
    create_api_client(admin).post(f"/users/{worker.id}/deactivate")

    assert create_api_client(admin).get(f"/projects/{project.id}").json()["assignedUserIds"] == [str(foreman.id)]


def test_edit_without_a_crew_keeps_the_crew(pm, project, create_api_client):
    create_api_client(pm).patch(f"/projects/{project.id}", {"name": "Oak Street II"})

    assert project.assigned_users.count() == 2


def test_worker_lists_only_assigned_projects(company, worker, project, create_api_client):
    ProjectFactory(company=company)

    assert list_codes(create_api_client(worker)) == [project.code]


def test_unassigned_project_is_denied_to_a_worker(company, worker, create_api_client):
    assert create_api_client(worker).get(f"/projects/{ProjectFactory(company=company).id}").status_code == 403


def test_markups_are_hidden_from_a_foreman(foreman, project, create_api_client):
    body = create_api_client(foreman).get(f"/projects/{project.id}").json()

    assert [body[f"{category}MarkupPercent"] for category in ("labor", "material", "equipment")] == [None] * 3


def test_closed_project_leaves_the_active_list(pm, project, create_api_client):
    create_api_client(pm).post(f"/projects/{project.id}/close")

    assert list_codes(create_api_client(pm), status="active") == []


def test_reopened_project_returns_to_the_active_list(company, pm, create_api_client):
    project = ProjectFactory(company=company, closed_at="2026-10-01T12:00Z")

    create_api_client(pm).post(f"/projects/{project.id}/reopen")

    assert list_codes(create_api_client(pm), status="active") == [project.code]


def test_closing_twice_keeps_the_first_closing_time(company, pm, create_api_client):
    project = ProjectFactory(company=company, closed_at="2026-10-01T12:00Z")

    create_api_client(pm).post(f"/projects/{project.id}/close")

    assert Project.objects.get().closed_at.isoformat() == "2026-10-01T12:00:00+00:00"


def test_project_list_makes_two_queries(company, pm, worker, create_api_client, django_assert_num_queries):
    ProjectFactory.create_batch(20, company=company, assigned_users=[worker])
    api_client = create_api_client(pm)

    with django_assert_num_queries(2):
        api_client.get("/projects")

import pytest

from accounts.roles import Role
from accounts.tests.factories import UserFactory
from nail_reports.tests.factories import (
    create_draft_report,
    create_open_issue,
    create_resolved_issue,
    create_submitted_report,
)
from projects.tests.factories import ProjectFactory

STATUS_CODES_BY_USER = [
    ("foreman", 200),
    ("pm", 200),
    ("worker", 403),
    ("unassigned_foreman", 403),
    ("other_company_admin", 404),
]


@pytest.fixture
def unassigned_foreman(company):
    return UserFactory(company=company, role=Role.FOREMAN)


@pytest.mark.parametrize(("user_fixture", "status_code"), STATUS_CODES_BY_USER)
def test_records_obey_access_rules(request, create_api_client, project, foreman, user_fixture, status_code):
    issue = create_open_issue(project, foreman)
    client = create_api_client(request.getfixturevalue(user_fixture))
    report_path = f"/nail-reports/{issue.item.report_id}"

    responses = [client.get(path) for path in (report_path, f"{report_path}/pdf", f"/nail-issues/{issue.id}")]

    assert [response.status_code for response in responses] == [status_code] * 3


@pytest.mark.parametrize("path", ["/nail-reports", "/nail-issues"])
@pytest.mark.parametrize(("user_fixture", "status_code"), STATUS_CODES_BY_USER)
def test_lists_hold_only_accessible_records(
    request, create_api_client, project, foreman, path, user_fixture, status_code
):
    create_open_issue(project, foreman)

    results = create_api_client(request.getfixturevalue(user_fixture)).get(path).json()["results"]

    assert len(results) == (1 if status_code == 200 else 0)


def test_report_list_filters_by_project_and_status(create_api_client, project, pm):
    report = create_submitted_report(project, pm)
    create_draft_report(project, pm)
    create_submitted_report(ProjectFactory(company=project.company), pm)

    response = create_api_client(pm).get("/nail-reports", {"projectId": project.id, "status": "submitted"})

    assert [result["id"] for result in response.json()["results"]] == [str(report.id)]


@pytest.mark.parametrize(("path", "query_count"), [("/nail-reports", 3), ("/nail-issues", 2)])
def test_list_query_count_is_constant(
    create_api_client, django_assert_num_queries, project, foreman, path, query_count
):
    for create_record in [create_open_issue, create_resolved_issue, create_draft_report] * 2:
        create_record(project, foreman)
    client = create_api_client(foreman)

    with django_assert_num_queries(query_count):
        client.get(path)

import pytest

from common.tests.helpers import get_error
from timekeeping.tests.helpers import MONDAY, TUESDAY, create_entry


@pytest.fixture
def report_problem(create_api_client, worker):
    def send_request(actor=worker, **fields):
        return create_api_client(actor).post("/correction-requests", {"message": "I worked until 4"} | fields)

    return send_request


@pytest.fixture
def resolve_request(create_api_client, report_problem):
    path = f"/correction-requests/{report_problem(date=MONDAY).json()['id']}/resolve"
    return lambda actor, reason="Added the hour": create_api_client(actor).post(path, {"reason": reason})


@pytest.fixture
def list_requests(create_api_client):
    return lambda actor, **query: create_api_client(actor).get("/correction-requests", query).json()["results"]


def test_a_report_about_an_entry_reaches_the_pm(report_problem, list_requests, pm, worker, project):
    entry = create_entry(worker, project)
    report_problem(entryId=entry.id)

    [request] = list_requests(pm, isResolved="false")

    assert (request["entryId"], request["date"], request["message"]) == (str(entry.id), MONDAY, "I worked until 4")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, {"date": "required"}),
        ({"date": TUESDAY}, {"date": "future_time"}),
        ({"date": MONDAY, "message": " "}, {"message": "blank"}),
    ],
)
def test_an_invalid_report_is_refused_with_its_field(report_problem, fields, expected):
    assert report_problem(**fields).json()["fields"] == expected


def test_a_foreman_cannot_report_a_problem_with_a_crew_entry(report_problem, worker, foreman, project):
    assert get_error(report_problem(actor=foreman, entryId=create_entry(worker, project).id)) == (403, "access_denied")


def test_a_colleague_cannot_read_a_report(report_problem, list_requests, foreman):
    report_problem(date=MONDAY)

    assert list_requests(foreman) == []


def test_the_worker_reads_the_answer_to_a_resolved_report(resolve_request, list_requests, pm, worker):
    resolve_request(pm)

    [request] = list_requests(worker, isResolved="true")

    assert (request["resolvedByName"], request["resolutionReason"]) == ("Priya Nair", "Added the hour")


def test_a_report_is_resolved_only_once(resolve_request, pm, admin):
    resolve_request(pm)

    assert get_error(resolve_request(admin)) == (409, "already_resolved")

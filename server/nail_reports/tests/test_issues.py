from datetime import timedelta
from uuid import uuid4

import pytest

from nail_reports.tests.factories import create_open_issue, create_resolved_issue
from nail_reports.tests.phone import build_item


@pytest.fixture
def issue(project, foreman):
    return create_open_issue(project, foreman)


@pytest.fixture
def send_resolution(create_phone, foreman, issue, photo_id):
    def send_item(user=foreman, **fields):
        resolution = {"issueId": issue.id, "note": "Added nails", "photoIds": [photo_id]} | fields
        return create_phone(user).send_item("nail_issue_resolve", **resolution)

    return send_item


def test_resolution_is_recorded_and_item_stays_failed(phone, send_resolution, pm, photo_id):
    item = build_item(result="fail", photoIds=[photo_id])
    phone.submit_report(items=[item])

    send_resolution(pm, issueId=item["id"])

    stored_item = phone.get_report()["items"][0]
    resolution = stored_item.pop("resolution")
    assert stored_item == item
    assert (resolution["note"], resolution["resolvedByName"]) == ("Added nails", "Priya Nair")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"note": " "}, "resolution_note_required"),
        ({"photoIds": []}, "resolution_photo_required"),
        ({"photoIds": [uuid4()]}, "photo_not_found"),
    ],
)
def test_resolution_needs_note_and_photo(send_resolution, fields, expected_code):
    assert send_resolution(**fields) == expected_code


def test_worker_cannot_resolve(send_resolution, worker):
    assert send_resolution(worker) == "access_denied"


def test_other_company_cannot_resolve(send_resolution, other_company_admin):
    assert send_resolution(other_company_admin) == "not_found"


def test_second_resolution_is_rejected(send_resolution, pm):
    assert [send_resolution(), send_resolution(pm)] == ["synced", "nail_issue_resolved"]


def test_resolution_never_predates_issue(send_resolution, issue):
    send_resolution(isOffline=True, deviceCreatedAt=issue.opened_at - timedelta(hours=1))

    issue.refresh_from_db()
    assert issue.resolved_at == issue.opened_at


@pytest.mark.parametrize("status", ["open", "resolved"])
def test_issue_list_filters_by_status(create_api_client, project, foreman, issue, status):
    issues_by_status = {"open": issue, "resolved": create_resolved_issue(project, foreman)}

    results = create_api_client(foreman).get("/nail-issues", {"status": status}).json()["results"]

    assert [result["id"] for result in results] == [str(issues_by_status[status].id)]

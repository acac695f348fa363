import pytest
from django.test import Client

from common.routes import iterate_routes
from config.urls import urlpatterns
from security_tests.access_matrix.api import API_ACCESS, LIST_ACCESS, SYNC_ITEM_ACCESS
from security_tests.access_matrix.callers import EVERYONE, OUTSIDERS
from security_tests.access_matrix.web import WEB_ACCESS
from security_tests.api_requests import send_valid_request
from security_tests.records import PRIVATE_TEXT, TODAY
from security_tests.sync_items import prepare_item, send_item
from security_tests.transactions import discard_changes
from sync.registry import SERIALIZERS_BY_TYPE
from timekeeping.tests.helpers import MONDAY

# Another company must not learn that a record exists. Every caller that is not listed gets 403.
REFUSAL_STATUSES = {"anonymous": 401, "other_company_admin": 404}
# Refusals that are reported as an invalid field or a conflict.
API_REFUSAL_CODES = {"unknown_project", "already_in_company"}
SYNC_REFUSAL_CODES = {
    "not_authenticated",
    "company_required",
    "user_deactivated",
    "not_found",
    "entry_not_found",
    "access_denied",
    "not_assigned",
    "own_time",
}

for_each_caller = pytest.mark.parametrize("caller", sorted(EVERYONE))


def get_expected_outcomes(access_table, caller):
    return {name: "allowed" if caller in callers else "refused" for name, callers in access_table.items()}


def has_private_text(response):
    return not response.streaming and PRIVATE_TEXT.encode() in response.content


def classify_response(response, caller):
    if caller in OUTSIDERS and has_private_text(response):
        return "disclosed private text"
    if response.status_code == REFUSAL_STATUSES.get(caller, 403):
        return "refused"
    if response.get("Location", "").startswith("/office/sign-in/?next="):
        return "refused"
    if response.status_code < 400:
        return "allowed"
    if response["Content-Type"] == "application/json" and response.json()["code"] in API_REFUSAL_CODES:
        return "refused"
    return f"status {response.status_code}"


def test_every_api_operation_has_an_expectation():
    assert {f"{method} {route}" for route, methods in iterate_routes(urlpatterns) for method in methods} == set(
        API_ACCESS
    )


def test_every_web_route_has_an_expectation():
    assert {route for route, methods in iterate_routes(urlpatterns) if not methods} == set(WEB_ACCESS)


def test_every_sync_item_type_has_an_expectation():
    assert set(SERIALIZERS_BY_TYPE) == set(SYNC_ITEM_ACCESS)


@for_each_caller
def test_api_access(records, create_api_client, caller):
    client = create_api_client(getattr(records, caller))

    outcomes = {}
    for operation in API_ACCESS:
        with discard_changes():
            outcomes[operation] = classify_response(send_valid_request(client, operation, records), caller)

    assert outcomes == get_expected_outcomes(API_ACCESS, caller)


@for_each_caller
def test_list_access(records, create_api_client, caller):
    client = create_api_client(getattr(records, caller))

    routes = {route for route in LIST_ACCESS if str(records.get_path_parameters(route)["pk"]) in client.get(route).text}

    assert routes == {route for route, callers in LIST_ACCESS.items() if caller in callers}


def test_a_filter_does_not_select_records_of_another_company(records, create_api_client, create_office_client):
    api_client, browser = (create(records.other_company_admin) for create in (create_api_client, create_office_client))
    query = dict.fromkeys(["userId", "user", "person"], records.worker.id)
    query |= dict.fromkeys(["projectId", "project"], records.project.id)

    responses = {route: api_client.get(route, query) for route in LIST_ACCESS}
    responses |= {route: browser.get(route, query) for route in WEB_ACCESS if "{" not in route}

    assert [route for route, response in responses.items() if has_private_text(response)] == []


@for_each_caller
def test_sync_item_access(records, create_api_client, caller):
    client = create_api_client(getattr(records, caller))
    outcomes_by_code = {"synced": "allowed"} | dict.fromkeys(SYNC_REFUSAL_CODES, "refused")

    outcomes = {}
    for item_type in SYNC_ITEM_ACCESS:
        with discard_changes():
            code = send_item(client, prepare_item(item_type, records))
        outcomes[item_type] = outcomes_by_code.get(code, code)

    assert outcomes == get_expected_outcomes(SYNC_ITEM_ACCESS, caller)


@for_each_caller
@pytest.mark.parametrize("method", ["get", "post"])
def test_web_access(records, create_office_client, caller, method):
    client = create_office_client(getattr(records, caller))
    # What the POST-only routes require. The other routes redisplay their form.
    form_values = {
        "entry_ids": records.entry.id,
        "period_start": MONDAY,
        "period_end": "2026-10-11",
        "first_date": TODAY,
    }
    cookies = {name: cookie.value for name, cookie in client.cookies.items()}

    outcomes, expected = {}, get_expected_outcomes(WEB_ACCESS, caller)
    for route in WEB_ACCESS:
        # Signing out deletes the session cookie.
        client.cookies.load(cookies)
        with discard_changes():
            response = getattr(client, method)(records.build_path(route), form_values)
        if response.status_code == 405:
            del expected[route]
        else:
            outcomes[route] = classify_response(response, caller)

    assert outcomes == expected


def test_every_page_requires_a_csrf_token_and_forbids_framing(records):
    client = Client(enforce_csrf_checks=True)
    client.force_login(records.admin)

    unprotected_routes = [
        route
        for route in WEB_ACCESS
        if client.post(records.build_path(route)).status_code != 403
        or "frame-ancestors 'none'" not in client.get(records.build_path(route)).get("Content-Security-Policy", "")
    ]

    assert unprotected_routes == ["/", "/static/"]

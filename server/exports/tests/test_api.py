from uuid import UUID

import pytest
from asgiref.sync import async_to_sync

from common.database import save_changes
from common.tests.helpers import get_error
from exports.services.processing import advance_export
from exports.tests.helpers import create_shift, export_week, queue_export, select_format

REQUEST_BODY = {"target": "payroll", "periodStart": "2026-10-05", "periodEnd": "2026-10-11"}


@pytest.fixture
def failed_export(admin, worker, project):
    select_format(admin, "adp", adp_company_code="XYZ")
    create_shift(worker, project)
    return export_week(admin)


@async_to_sync
async def read_stream(response):
    return b"".join([chunk async for chunk in response])


@pytest.mark.parametrize(
    ("target", "expected_format"), [("payroll", "csv"), ("accounting", "quickbooks_online"), ("pm", "csv")]
)
def test_export_with_no_setup_is_sent_once_it_is_built(admin, create_api_client, target, expected_format):
    client, body = create_api_client(admin), {**REQUEST_BODY, "target": target}
    response = client.post("/exports", body)
    assert (response.status_code, response.json()["status"]) == (201, "queued")

    advance_export(UUID(response.json()["id"]))

    [export] = client.get("/exports").json()["results"]
    assert export.items() >= {**body, "format": expected_format, "status": "sent", "error": None}.items()


def test_export_with_no_destination_is_download_only(admin, create_api_client):
    response = create_api_client(admin).get(f"/exports/{export_week(admin).id}")

    assert response.json()["isDownloadOnly"] is True


def test_file_is_downloaded_under_its_name(admin, create_api_client):
    export = export_week(admin)

    response = create_api_client(admin).get(f"/exports/{export.id}/file")

    assert read_stream(response) == export.read_file()
    assert response["Content-Disposition"] == 'attachment; filename="payroll_2026-10-05_2026-10-11.csv"'


def test_queued_export_has_no_file(admin, create_api_client):
    response = create_api_client(admin).get(f"/exports/{queue_export(admin).id}/file")

    assert get_error(response) == (409, "export_not_built")


def test_error_is_in_the_readers_language(admin, failed_export, create_api_client):
    save_changes(admin, {"language": "es"})

    response = create_api_client(admin).get(f"/exports/{failed_export.id}")

    assert response.json()["error"] == "Agrega un número de empleado para Ana Reyes."


def test_retry_queues_a_failed_export(admin, failed_export, create_api_client):
    body = create_api_client(admin).post(f"/exports/{failed_export.id}/retry").json()

    assert (body["status"], body["error"]) == ("queued", None)


def test_sent_export_cannot_be_sent_again(admin, create_api_client):
    response = create_api_client(admin).post(f"/exports/{export_week(admin).id}/retry")

    assert get_error(response) == (409, "export_not_failed")


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"periodEnd": "2026-10-04"}, {"periodEnd": "period_ends_before_start"}),
        ({"periodEnd": "2027-10-06"}, {"periodEnd": "period_too_long"}),
        ({"periodStart": "0001-01-01"}, {"periodStart": "period_out_of_range"}),
        ({"periodStart": "10/05/2026"}, {"periodStart": "invalid"}),
        ({"target": "bank"}, {"target": "invalid_choice"}),
    ],
)
def test_invalid_request_names_its_field(admin, create_api_client, changes, expected_fields):
    response = create_api_client(admin).post("/exports", {**REQUEST_BODY, **changes})

    assert (response.status_code, response.json()["fields"]) == (400, expected_fields)


@pytest.mark.parametrize(
    ("role", "target", "expected_status"),
    [("pm", "payroll", 403), ("pm", "accounting", 201), ("pm", "pm", 201), ("foreman", "pm", 403)],
)
def test_role_decides_which_targets_can_be_exported(request, create_api_client, role, target, expected_status):
    response = create_api_client(request.getfixturevalue(role)).post("/exports", {**REQUEST_BODY, "target": target})

    assert response.status_code == expected_status


def test_pm_lists_no_payroll_exports(admin, pm, create_api_client):
    for target in ("payroll", "pm"):
        queue_export(admin, target=target)

    assert [export["target"] for export in create_api_client(pm).get("/exports").json()["results"]] == ["pm"]


def test_list_makes_a_constant_number_of_queries(admin, create_api_client, django_assert_num_queries):
    client = create_api_client(admin)
    for _ in range(5):
        queue_export(admin)

    with django_assert_num_queries(2):
        client.get("/exports")

import pytest

from backoffice.tests.helpers import get_text, get_toast
from exports.formats.registry import FORMATS_BY_TARGET
from exports.models import Export, Integration
from exports.tests.fake_resolver import install_fake_resolver
from exports.tests.helpers import create_shift, export_week
from tickets.tests.factories import create_ticket

EDIT_URL = "/office/integrations/payroll/edit/"
EMAIL_FIELDS = {"format": "csv", "destination": "email", "email": "payroll@example.com"}
WEBHOOK_FIELDS = {"format": "csv", "destination": "webhook", "webhook_url": "https://hooks.example.com/token-123"}
FIRST_WEEK = {"period_start": "2026-10-05", "period_end": "2026-10-11"}


@pytest.fixture(autouse=True)
def addresses_by_host(monkeypatch):
    return install_fake_resolver(monkeypatch)


@pytest.mark.parametrize("target", FORMATS_BY_TARGET)
def test_every_format_setting_has_a_field(admin_browser, target):
    for format, file_format in FORMATS_BY_TARGET[target].items():
        form = admin_browser.get(f"/office/integrations/{target}/edit/", {"format": format}).context["form"]

        assert [field.name for field in form.setting_fields] == [setting.name for setting in file_format.settings]


def test_format_is_saved_with_its_settings(admin_browser):
    settings = {"adp_company_code": "XYZ", "adp_double_time_code": "DT"}

    admin_browser.post(EDIT_URL, {"format": "adp", "destination": "none", **settings})

    assert Integration.objects.values_list("format", "format_settings").get() == ("adp", settings)


def test_missing_setting_is_shown_beside_its_field(admin_browser):
    response = admin_browser.post(EDIT_URL, {"format": "adp", "destination": "none", "adp_double_time_code": "D"})

    assert response.context["form"].errors == {"adp_company_code": ["This is required."]}


def test_hidden_field_of_another_destination_does_not_block_saving(admin_browser):
    assert get_toast(admin_browser.post(EDIT_URL, {**WEBHOOK_FIELDS, "email": "payroll@"})) == "Integration saved"


def test_private_webhook_address_is_explained(admin_browser, addresses_by_host):
    addresses_by_host["hooks.example.com"] = "10.1.2.3"

    assert "on a private network" in get_text(admin_browser.post(EDIT_URL, WEBHOOK_FIELDS))


def test_page_shows_a_webhooks_host_but_no_secret(admin_browser):
    admin_browser.post(EDIT_URL, WEBHOOK_FIELDS)

    html = admin_browser.get("/office/integrations/").text

    assert ["hooks.example.com" in html, "token-123" in html, "whsec_" in html] == [True, False, False]


@pytest.mark.parametrize(("fields", "is_replaced"), [({}, False), ({"replace": "true"}, True)])
def test_secret_is_replaced_only_by_its_button(admin_browser, fields, is_replaced):
    admin_browser.post(EDIT_URL, WEBHOOK_FIELDS)
    old_secret = Integration.objects.get().webhook_secret

    response = admin_browser.post("/office/integrations/payroll/secret/", fields)

    assert Integration.objects.get().webhook_secret in response.text
    assert (old_secret not in response.text) == is_replaced


@pytest.mark.usefixtures("start_smtp_server")
def test_failed_test_delivery_shows_the_error(admin_browser):
    admin_browser.post(EDIT_URL, EMAIL_FIELDS)

    assert "The mail server could not be reached." in get_text(admin_browser.post("/office/integrations/payroll/test/"))


@pytest.mark.usefixtures("start_smtp_server")
@pytest.mark.parametrize(("action", "expected_status"), [("retry", "queued"), ("confirm", "sent")])
def test_failed_delivery_can_be_resolved(admin_browser, admin, action, expected_status):
    admin_browser.post(EDIT_URL, EMAIL_FIELDS)
    export = export_week(admin)
    assert "could not be reached. The file is safe." in get_text(admin_browser.get("/office/integrations/"))

    admin_browser.post(f"/office/integrations/exports/{export.id}/{action}/")

    assert Export.objects.get().status == expected_status


def test_download_only_export_keeps_its_label_after_a_destination_is_set(admin_browser, admin):
    export_week(admin)

    admin_browser.post(EDIT_URL, EMAIL_FIELDS)

    assert "Status Ready to download" in get_text(admin_browser.get("/office/integrations/"))


def test_invoice_dialog_totals_the_unbilled_tickets(admin_browser, project):
    create_ticket(project, "approved")

    text = get_text(admin_browser.get("/office/integrations/accounting/export/", FIRST_WEEK))

    assert "1 approved ticket to bill, for $117.50." in text
    assert not Export.objects.exists()


def test_invoice_dialog_points_to_older_unbilled_tickets(admin_browser, project):
    create_ticket(project, "approved")

    response = admin_browser.get(
        "/office/integrations/accounting/export/", {**FIRST_WEEK, "period_start": "2026-10-06"}
    )

    assert "To include them, start on Oct 5, 2026." in get_text(response)


def test_job_cost_dialog_totals_the_hours_and_counts_who_is_held_back(admin_browser, worker, foreman, project):
    create_shift(worker, project)
    create_shift(foreman, project, status="closed")

    text = get_text(admin_browser.get("/office/integrations/pm/export/", FIRST_WEEK))

    assert "8.00 approved hours to export." in text
    assert "1 person is held back" in text


def test_pm_can_export_job_cost_but_not_payroll(pm_browser):
    responses = [pm_browser.post(f"/office/integrations/{target}/export/", FIRST_WEEK) for target in ("pm", "payroll")]

    assert [response.status_code for response in responses] == [204, 403]


@pytest.mark.parametrize("action", ["edit", "secret", "test"])
def test_pm_cannot_open_the_settings(pm, create_office_client, action):
    assert create_office_client(pm).post(f"/office/integrations/pm/{action}/").status_code == 403


def test_unknown_target_is_not_found(admin_browser):
    assert admin_browser.get("/office/integrations/bank/edit/").status_code == 404

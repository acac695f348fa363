"""Integration settings and the webhook address guard, with a fake resolver and no connection."""

import pytest
from django.db import connection

from common.errors import AccessDeniedError, InvalidFieldError
from exports.services.integrations import load_integration, update_integration
from exports.tests.fake_resolver import install_fake_resolver
from exports.tests.helpers import export_week, select_format

WEBHOOK_URL = "https://hooks.example.com/catch/token-123"


@pytest.fixture(autouse=True)
def addresses_by_host(monkeypatch):
    return install_fake_resolver(monkeypatch)


def select_webhook(actor, url=WEBHOOK_URL):
    destination = {"destination": "webhook", "webhook_url": url}
    return update_integration(actor=actor, target="payroll", format="csv", format_settings={}, **destination)


def capture_field_errors(function, *args, **kwargs):
    with pytest.raises(InvalidFieldError) as error:
        function(*args, **kwargs)
    return error.value.fields


@pytest.mark.parametrize("url", ["http://hooks.example.com/", "hooks.example.com", "https://", "https://[", ""])
def test_url_that_is_not_https_is_refused(admin, url):
    assert capture_field_errors(select_webhook, admin, url) == {"webhookUrl": "webhook_not_https"}


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.1.2.3",
        "192.168.7.7",
        "169.254.7.7",
        "100.64.7.7",
        "0.0.0.0",
        "::1",
        "fd12::7",
        "::ffff:10.1.2.3",
    ],
)
def test_host_with_a_private_address_is_refused(admin, addresses_by_host, address):
    addresses_by_host["hooks.example.com"] = address

    assert capture_field_errors(select_webhook, admin) == {"webhookUrl": "webhook_not_public"}


def test_unknown_host_is_refused(admin):
    errors = capture_field_errors(select_webhook, admin, "https://unknown.example.com/")

    assert errors == {"webhookUrl": "webhook_host_unknown"}


@pytest.mark.parametrize("address", ["127.0.0.1", "10.1.2.3"])
def test_host_that_turns_private_after_saving_receives_nothing(admin, addresses_by_host, address):
    select_webhook(admin)
    addresses_by_host["hooks.example.com"] = address

    assert export_week(admin).error_code == "webhook_not_public"


def test_url_and_secret_are_encrypted_in_the_database(admin):
    secret = select_webhook(admin).webhook_secret

    with connection.cursor() as cursor:
        [stored_row] = cursor.execute("SELECT exports_integration::text FROM exports_integration").fetchone()

    assert secret.startswith("whsec_")
    assert secret not in stored_row
    assert "token-123" not in stored_row


def test_saving_again_keeps_the_secret(admin):
    assert select_webhook(admin).webhook_secret == select_webhook(admin).webhook_secret


def test_pm_cannot_change_an_integration(pm):
    with pytest.raises(AccessDeniedError):
        select_webhook(pm)


@pytest.mark.parametrize(("company_code", "expected_code"), [("", "required"), ("../X", "invalid")])
def test_format_needs_valid_settings(admin, company_code, expected_code):
    errors = capture_field_errors(select_format, admin, "adp", adp_company_code=company_code)

    assert errors == {"adp_company_code": expected_code}


def test_format_of_another_target_is_refused(admin):
    assert capture_field_errors(select_format, admin, "xero") == {"format": "invalid_choice"}


def test_settings_survive_a_change_of_format(admin, company):
    select_format(admin, "adp", adp_company_code="XYZ")

    select_format(admin, "csv")

    assert load_integration(company, "payroll").format_settings == {"adp_company_code": "XYZ"}

"""Posts to a real HTTPS listener on loopback. Only these tests let the address guard accept loopback."""

import ssl
from base64 import b64decode
from dataclasses import replace
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
import trustme
from django.utils import timezone
from standardwebhooks import Webhook, WebhookVerificationError

from exports.delivery import webhooks
from exports.services.delivery import send_test_delivery
from exports.services.exports import confirm_manual_delivery
from exports.services.integrations import replace_webhook_secret, update_integration
from exports.services.processing import RETRY_DELAYS
from exports.tests.helpers import advance_and_reload, correct_shift, create_shift, export_week, read_hours


class RecordingHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.requests.append((self.rfile.read(int(self.headers["Content-Length"])), dict(self.headers)))
        if self.server.status_code is not None:
            self.send_response(self.server.status_code)
            self.send_header("Location", "/moved")
            self.send_header("Content-Length", "0")
            self.end_headers()


@pytest.fixture
def trusted_authority_path(tmp_path, monkeypatch):
    path = tmp_path / "authority.pem"
    monkeypatch.setattr("requests.adapters.DEFAULT_CA_BUNDLE_PATH", str(path))
    return path


@pytest.fixture
def listener(monkeypatch, trusted_authority_path):
    monkeypatch.setattr(webhooks, "SESSION_CONFIG", replace(webhooks.SESSION_CONFIG, ip_filter_allow_loopback_ips=True))
    authority, tls_context = trustme.CA(), ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    authority.cert_pem.write_to_path(trusted_authority_path)

    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        server.requests, server.status_code = [], 204
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
def integration(admin, listener):
    destination = {"destination": "webhook", "webhook_url": f"https://127.0.0.1:{listener.server_port}/hook"}
    return update_integration(actor=admin, target="payroll", format="csv", format_settings={}, **destination)


def test_signed_event_carries_the_stored_file(admin, worker, project, listener, integration):
    create_shift(worker, project)

    export = export_week(admin)

    [request] = listener.requests
    event = Webhook(integration.webhook_secret).verify(*request)
    assert (export.status, event["type"], event["data"]["sha256"]) == ("sent", "export.ready", export.sha256)
    assert b64decode(event["data"]["contentBase64"]) == export.read_file()


def test_replaced_secret_no_longer_verifies(admin, listener, integration):
    new_secret = replace_webhook_secret(actor=admin, target="payroll").webhook_secret

    send_test_delivery(actor=admin, target="payroll")

    assert Webhook(new_secret).verify(*listener.requests[0])["type"] == "export.test"
    with pytest.raises(WebhookVerificationError):
        Webhook(integration.webhook_secret).verify(*listener.requests[0])


def test_retry_repeats_the_id_and_body_although_the_time_changed(admin, worker, project, listener, time_machine):
    entry = create_shift(worker, project)
    listener.status_code = 503
    export = export_week(admin)
    correct_shift(admin, entry, minutes=300)
    listener.status_code = 200
    time_machine.shift(timedelta(hours=1))

    assert advance_and_reload(export).status == "sent"

    (first_body, first_headers), (second_body, second_headers) = listener.requests
    assert (second_body, second_headers["webhook-id"]) == (first_body, first_headers["webhook-id"])
    assert int(second_headers["webhook-timestamp"]) == int(first_headers["webhook-timestamp"]) + 3600


def test_minutes_of_an_undelivered_file_are_not_exported_again(admin, worker, project, listener):
    create_shift(worker, project)
    listener.status_code = 500

    failed_export = export_week(admin)

    assert (failed_export.status, failed_export.error_message) == ("failed", "The webhook answered with HTTP 500.")
    assert read_hours(failed_export) == ["2026-10-05 Hours 8.00 0.00 0.00"]
    assert read_hours(export_week(admin)) == []


def test_retries_follow_the_schedule_and_then_stop(admin, listener, time_machine):
    listener.status_code = 503
    export = export_week(admin)

    delays = []
    while export.next_attempt_at is not None:
        delays.append(export.next_attempt_at - timezone.now())
        time_machine.move_to(export.next_attempt_at, tick=False)
        export = advance_and_reload(export)

    assert delays == RETRY_DELAYS


def test_retry_is_not_attempted_before_it_is_due(admin, listener):
    listener.status_code = 503

    advance_and_reload(export_week(admin))

    assert len(listener.requests) == 1


def test_file_that_was_imported_by_hand_is_not_sent_again(admin, listener, time_machine):
    listener.status_code = 503
    export = confirm_manual_delivery(actor=admin, export_id=export_week(admin).id)
    time_machine.shift(timedelta(days=7))

    assert (advance_and_reload(export).status, len(listener.requests)) == ("sent", 1)


def test_redirect_is_a_failure_and_is_not_followed(admin, listener):
    listener.status_code = 307

    assert (export_week(admin).error_code, len(listener.requests)) == ("webhook_redirect", 1)


def test_status_410_ends_the_retries(admin, listener):
    listener.status_code = 410

    export = export_week(admin)

    assert (export.error_code, export.next_attempt_at) == ("webhook_gone", None)


def test_closed_connection_is_retried(admin, listener):
    listener.status_code = None

    export = export_week(admin)

    assert (export.error_code, export.next_retry_at) == ("webhook_unreachable", timezone.now() + RETRY_DELAYS[0])


def test_nothing_is_sent_to_an_untrusted_certificate(admin, listener, trusted_authority_path):
    trustme.CA().cert_pem.write_to_path(trusted_authority_path)

    assert (export_week(admin).error_code, listener.requests) == ("webhook_certificate", [])

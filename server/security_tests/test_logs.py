"""Logs hold no secret, even at the debug level and with the traceback of a failed request."""

import logging
import re
from base64 import b64encode

import pytest
from django.db import connection
from rest_framework.authtoken.models import Token

from faces.tests.factories import create_template
from security_tests.api_requests import build_valid_inputs, send_valid_request


@pytest.fixture
def get_logs(records, caplog):
    caplog.set_level(logging.DEBUG)
    [stdout_handler] = [handler for handler in logging.root.handlers if handler.name == "stdout"]

    def read_text():
        text = "\n".join(map(stdout_handler.format, caplog.records))
        assert "Traceback" in text
        return text

    return read_text


def refuse_writes(table_name):
    """Make PostgreSQL refuse each new or changed row. Its error quotes the row's values."""
    connection.check_constraints()
    with connection.cursor() as cursor:
        cursor.execute(f"ALTER TABLE {table_name} ADD CHECK (false) NOT VALID")


@pytest.fixture
def create_client(create_api_client):
    def create_client_without_exceptions(user=None):
        client = create_api_client(user)
        client.raise_request_exception = False
        return client

    return create_client_without_exceptions


def test_a_failed_sign_in_logs_no_code_or_token(records, create_client, get_logs, mailoutbox, monkeypatch):
    token_key = Token.generate_key()
    monkeypatch.setattr(Token, "generate_key", lambda *args: token_key)
    send_valid_request(create_client(), "POST /auth/code", records)
    code = re.search(r"\d{6}", mailoutbox[-1].body)[0]
    refuse_writes("authtoken_token")

    create_client().post("/auth/verify", {"email": records.worker.email, "code": code})

    assert code not in get_logs()
    assert token_key not in get_logs()


def test_a_failed_enrollment_logs_no_template_or_token(records, create_client, get_logs):
    template = create_template(score=0.87654321)
    enrollment = build_valid_inputs(records)["PUT /users/{pk}/face-profile"] | {"templateVector": template}
    refuse_writes("faces_faceprofile")

    create_client(records.admin).put(f"/users/{records.worker.id}/face-profile", enrollment)

    assert str(template[0]) not in get_logs()
    assert records.admin.auth_token.key not in get_logs()


def test_a_failed_upload_logs_no_photo(records, create_client, get_logs):
    records.photo.original.delete()
    refuse_writes("photos_photo")

    send_valid_request(create_client(records.worker), "PUT /photos/{pk}/original", records)

    assert b"JFIF" in records.jpeg
    assert "JFIF" not in get_logs()
    assert b64encode(records.jpeg[:30]).decode() not in get_logs()

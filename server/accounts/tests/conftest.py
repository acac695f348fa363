import pytest

from accounts.tests.helpers import read_email_code


@pytest.fixture
def request_code(create_api_client, mailoutbox):
    """Ask for an email code and return the 6 digits that were mailed."""

    def request_and_read_code(email):
        create_api_client().post("/auth/code", {"email": email})
        return read_email_code(mailoutbox[-1].body)

    return request_and_read_code


@pytest.fixture
def verify_code(create_api_client):
    return lambda code, email=None: create_api_client().post("/auth/verify", {"email": email, "code": code})

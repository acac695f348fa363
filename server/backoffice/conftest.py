import pytest
from django.test import Client


@pytest.fixture
def create_office_client(db):
    """Return a browser that is signed in as `user`. With `is_htmx`, every request has htmx's header."""

    def create_client(user=None, *, is_htmx=False):
        client = Client(headers={"HX-Request": "true"} if is_htmx else {})
        if user is not None:
            client.force_login(user)
        return client

    return create_client


@pytest.fixture
def pm_browser(create_office_client, pm):
    return create_office_client(pm, is_htmx=True)


@pytest.fixture
def admin_browser(create_office_client, admin):
    return create_office_client(admin, is_htmx=True)

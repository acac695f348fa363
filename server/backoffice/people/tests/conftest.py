import pytest


@pytest.fixture
def admin_client(create_office_client, admin):
    return create_office_client(admin, is_htmx=True)

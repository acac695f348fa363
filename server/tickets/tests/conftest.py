import pytest

from tickets.tests.phone import TicketPhone


@pytest.fixture
def create_phone(create_api_client, project):
    return lambda user, ticket_id=None: TicketPhone(create_api_client(user), project, ticket_id)


@pytest.fixture
def phone(create_phone, foreman):
    return create_phone(foreman)


@pytest.fixture
def worker_phone(create_phone, worker, phone):
    return create_phone(worker, phone.ticket_id)

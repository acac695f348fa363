import pytest

from tickets.tests.factories import RateClassFactory, build_equipment, build_labor, build_material, create_ticket


@pytest.fixture
def rate_class(company):
    return RateClassFactory(company=company, hourly_rate_cents=6800)


@pytest.fixture
def ticket(project, worker):
    return create_ticket(project, "signed", lines=[build_labor(worker, "3.5"), build_material(), build_equipment()])


@pytest.fixture
def ticket_url(ticket):
    return f"/office/tickets/{ticket.id}/"

import pytest

from alerts.services import create_default_rules
from faces.tests.factories import FaceProfileFactory
from sync.tests.phone import Phone


@pytest.fixture
def company(company):
    create_default_rules(company=company)
    return company


@pytest.fixture
def enrolled_worker(worker):
    FaceProfileFactory(user=worker)
    return worker


@pytest.fixture
def create_phone(create_api_client, project, time_machine):
    def create_signed_in_phone(user):
        phone = Phone(create_api_client(user), project, time_machine)
        phone.set_time("18:00")
        return phone

    return create_signed_in_phone


@pytest.fixture
def phone(create_phone, enrolled_worker):
    return create_phone(enrolled_worker)


@pytest.fixture
def foreman_phone(create_phone, foreman, enrolled_worker):
    return create_phone(foreman)

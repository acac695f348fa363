import pytest

from nail_reports.tests.phone import NailReportPhone
from photos.tests.factories import PhotoFactory


@pytest.fixture
def create_phone(create_api_client, project):
    return lambda user: NailReportPhone(create_api_client(user), project)


@pytest.fixture
def phone(create_phone, foreman):
    return create_phone(foreman)


@pytest.fixture
def photo_id(project, foreman):
    return str(PhotoFactory(project=project, user=foreman).id)

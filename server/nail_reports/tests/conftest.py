import pytest

from nail_reports.tests.sync_client import SyncClient
from photos.tests.factories import PhotoFactory


@pytest.fixture
def create_sync_client(create_api_client, project):
    return lambda user: SyncClient(create_api_client(user), project)


@pytest.fixture
def sync_client(create_sync_client, foreman):
    return create_sync_client(foreman)


@pytest.fixture
def photo_id(project, foreman):
    return str(PhotoFactory(project=project, user=foreman).id)

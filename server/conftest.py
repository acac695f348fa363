import pytest
from django.core.cache import caches
from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient

from accounts.roles import Role
from accounts.tests.factories import CompanyFactory, UserFactory
from common.redis_breaker import redis_breaker
from common.tests.redis_server import RedisServer
from common.tests.smtp_server import reserve_smtp_server
from projects.tests.factories import ProjectFactory


@pytest.fixture(autouse=True)
def isolate_external_state(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    redis_breaker.close()
    caches["rate_limits"].clear()


@pytest.fixture
def company(db):
    return CompanyFactory()


@pytest.fixture
def worker(company):
    return UserFactory(company=company, role=Role.WORKER, first_name="Ana", last_name="Reyes")


@pytest.fixture
def foreman(company):
    return UserFactory(company=company, role=Role.FOREMAN, first_name="Frank", last_name="Doyle")


@pytest.fixture
def pm(company):
    return UserFactory(company=company, role=Role.PM, first_name="Priya", last_name="Nair")


@pytest.fixture
def admin(company):
    return UserFactory(company=company, role=Role.ADMIN, first_name="Jo", last_name="Marsh")


@pytest.fixture
def other_company_admin(db):
    return UserFactory(company__name="Other Build Co", role=Role.ADMIN)


@pytest.fixture
def project(company, worker, foreman):
    return ProjectFactory(company=company, assigned_users=[worker, foreman])


@pytest.fixture
def create_api_client(db):
    def create_client(user=None):
        client = APIClient()
        if user is not None:
            token, _ = Token.objects.get_or_create(user=user)
            client.credentials(HTTP_AUTHORIZATION=f"Token {token.key}")
        return client

    return create_client


@pytest.fixture
def redis_server(settings, unused_tcp_port_factory):
    server = RedisServer(unused_tcp_port_factory())
    server.start_process()
    host = {"address": server.url, **settings.REDIS_PUBLISH_TIMEOUTS}
    settings.CHANNEL_LAYERS = {"default": {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [host]}}}
    settings.CELERY_BROKER_URL = server.url
    yield server
    server.kill_process()


@pytest.fixture
def start_smtp_server(settings):
    with reserve_smtp_server(settings) as start_server:
        yield start_server

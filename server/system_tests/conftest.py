import os
import socket
from contextlib import ExitStack
from datetime import timedelta
from urllib.parse import urlsplit

import pytest

from alerts.models import AlertRule, AlertType
from faces.tests.factories import FaceProfileFactory
from system_tests.clients import HttpClient, NetworkPhone
from system_tests.database_locks import terminate_other_connections
from system_tests.processes import ServerProcess, WorkerProcess


@pytest.fixture
def company(transactional_db, company):
    """Yesterday and tomorrow are in the current week, and one 8-hour shift raises the only enabled alert."""
    company.week_start_day = (company.get_today() - timedelta(days=3)).isoweekday()
    company.save()
    company.overtime_rules.update(weekly_ot_hours=8)
    AlertRule.objects.create(company=company, type=AlertType.APPROACHING_OVERTIME)
    return company


@pytest.fixture
def process_environment(transactional_db, settings, redis_server, start_smtp_server):
    """Variables that point a process at the test's database, Redis, SMTP port and media directory."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return os.environ | {
        "DEBUG": "false",
        "REQUIRE_HTTPS": "false",
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{settings.DATABASES['default']['NAME']}?{url.query}",
        "REDIS_URL": redis_server.url,
        "EMAIL_URL": f"smtp://{settings.EMAIL_HOST}:{settings.EMAIL_PORT}",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        "S3_BUCKET": "",
    }


@pytest.fixture
def cleanup(process_environment):
    with ExitStack() as stack:
        # A statement of a killed process could otherwise deadlock with the flush of the database.
        stack.callback(terminate_other_connections)
        yield stack


@pytest.fixture
def start_server(process_environment, cleanup):
    def start_process():
        process = ServerProcess(process_environment, cleanup.enter_context(socket.create_server(("127.0.0.1", 0))))
        cleanup.callback(process.kill_process)
        return process

    return start_process


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def celery_worker(process_environment, cleanup):
    process = WorkerProcess(process_environment)
    cleanup.callback(process.kill_process)
    return process


@pytest.fixture
def phone(server, worker, project):
    FaceProfileFactory(user=worker)
    return NetworkPhone(server, worker, project)


@pytest.fixture
def office_client(server, admin):
    return HttpClient(server, admin)

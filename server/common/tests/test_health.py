from datetime import timedelta

import pytest
from django.db import OperationalError, connection

from common.tasks import record_heartbeat
from common.tests.helpers import get_error

pytestmark = pytest.mark.usefixtures("redis_server")


@pytest.fixture
def get_health(create_api_client):
    def get_body():
        response = create_api_client().get("/health")
        assert response.status_code == 200
        return response.json()

    return get_body


def test_health_shows_each_service_without_a_token(get_health, time_machine):
    for instant in ("2026-10-05 12:00Z", "2026-10-05 13:00Z"):
        time_machine.move_to(instant, tick=False)
        record_heartbeat()

    assert get_health() == {"database": "ok", "redis": "ok", "beat": "ok", "beatLastRunAt": "2026-10-05T13:00:00Z"}


def test_beat_is_unavailable_before_its_first_run(get_health):
    health = get_health()

    assert (health["beat"], health["beatLastRunAt"]) == ("unavailable", None)


def test_beat_is_unavailable_five_minutes_after_its_last_run(get_health, time_machine):
    record_heartbeat()
    time_machine.move_to(timedelta(minutes=5, seconds=1))

    assert get_health()["beat"] == "unavailable"


@pytest.mark.parametrize("fault", ["kill_process", "freeze_process"])
def test_a_redis_outage_is_reported_with_status_200(get_health, redis_server, fault):
    getattr(redis_server, fault)()

    assert get_health()["redis"] == "unavailable"


def test_a_database_outage_is_a_503(create_api_client):
    def fail_query(*arguments):
        raise OperationalError("connection refused")

    with connection.execute_wrapper(fail_query):
        response = create_api_client().get("/health")

    assert get_error(response) == (503, "database_unavailable")

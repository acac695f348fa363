from datetime import timedelta

import pytest
from pybreaker import STATE_OPEN
from redis import Redis

from alerts.tasks import send_digests
from common.background import enqueue_task
from common.notifications import Topic, publish_change
from common.redis_breaker import redis_breaker


@pytest.fixture(params=["publish_change", "enqueue_task"])
def run_operation(request, company, django_capture_on_commit_callbacks):
    def run_and_commit():
        with django_capture_on_commit_callbacks(execute=True):
            if request.param == "publish_change":
                publish_change(Topic.ALERTS, company_id=company.id)
            else:
                enqueue_task(send_digests)

    return run_and_commit


def count_published_messages(redis_server):
    with Redis.from_url(redis_server.url) as client:
        statistics = client.info("commandstats")
    return sum(statistics[name]["calls"] for name in ("cmdstat_publish", "cmdstat_lpush") if name in statistics)


def test_an_operation_publishes_one_message(redis_server, run_operation):
    run_operation()

    assert count_published_messages(redis_server) == 1


def test_nothing_is_published_before_the_commit(redis_server, company):
    publish_change(Topic.ALERTS, company_id=company.id)

    assert count_published_messages(redis_server) == 0


@pytest.mark.parametrize("fault", ["kill_process", "freeze_process"])
def test_an_outage_raises_nothing_and_fails_only_the_first_operation(redis_server, run_operation, caplog, fault):
    run_operation()
    getattr(redis_server, fault)()

    for _ in range(20):
        run_operation()

    assert [record.levelname for record in caplog.records] == ["ERROR"]


@pytest.mark.parametrize("fault", ["kill_process", "freeze_process"])
def test_an_outage_before_the_first_connection_opens_the_breaker(redis_server, run_operation, fault):
    getattr(redis_server, fault)()

    run_operation()

    assert redis_breaker.current_state == STATE_OPEN


def test_operations_resume_ten_seconds_after_a_failure(redis_server, run_operation, time_machine):
    run_operation()
    redis_server.kill_process()
    run_operation()
    redis_server.start_process()
    time_machine.move_to(timedelta(seconds=11))

    run_operation()

    assert count_published_messages(redis_server) == 1

from contextlib import contextmanager

import pytest
from redis import Redis

from alerts.models import Alert
from common.notifications import CHANGES_GROUP
from common.tests.polling import wait_until
from system_tests.assertions import assert_punches_reach_socket, assert_shift_is_stored_once
from system_tests.processes import TIMEOUT_S


@contextmanager
def stop_redis(redis_server):
    redis_server.kill_process()
    yield
    redis_server.start_process()


@contextmanager
def freeze_redis(redis_server):
    redis_server.freeze_process()
    yield
    redis_server.resume_process()


def has_change_subscriber(redis_server):
    with Redis.from_url(redis_server.url) as client:
        return bool(client.pubsub_channels(f"*{CHANGES_GROUP}"))


@pytest.mark.parametrize("interrupt_redis", [stop_redis, freeze_redis])
def test_punches_succeed_without_redis_and_their_alert_follows(phone, celery_worker, redis_server, interrupt_redis):
    items = phone.build_recent_shift()
    celery_worker.run_periodic_tasks()

    with interrupt_redis(redis_server):
        phone.upload_items(*items)
        assert_shift_is_stored_once(phone.client, items)
        assert not Alert.objects.exists()
    celery_worker.run_periodic_tasks()

    assert Alert.objects.get().type == "approaching_overtime"


def test_an_open_socket_receives_changes_after_redis_restarts(phone, office_client, redis_server):
    with office_client.open_socket() as websocket:
        redis_server.kill_process()
        redis_server.start_process()
        wait_until(lambda: has_change_subscriber(redis_server), TIMEOUT_S)

        assert_punches_reach_socket(phone, websocket)

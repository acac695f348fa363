import asyncio

import pytest
from channels.layers import get_channel_layer

from common.notifications import CHANGES_GROUP, Topic
from live.dispatcher import ChangeDispatcher

pytestmark = [pytest.mark.asyncio, pytest.mark.usefixtures("redis_server")]


class QueueSubscriber:
    def __init__(self, batches=None):
        self.batches = batches or asyncio.Queue()

    def is_affected_by_change(self, topic, scope_ids):
        return True

    def is_access_affected_by_change(self, topic, scope_ids):
        return "access" in scope_ids

    async def handle_change(self, topic, scope_ids):
        self.batches.put_nowait((topic, scope_ids))
        return True

    async def receive_batch(self, timeout_s=5):
        return await asyncio.wait_for(self.batches.get(), timeout_s)


class FailingSubscriber(QueueSubscriber):
    async def handle_change(self, topic, scope_ids):
        raise ConnectionError


async def publish_message(topic, scope_id):
    await get_channel_layer().group_send(CHANGES_GROUP, {"topic": topic.value, "scope_ids": [scope_id]})


async def deliver_first_punch(subscribers, active_request_count=0):
    dispatcher = ChangeDispatcher(lambda: active_request_count)
    for subscriber in subscribers:
        await dispatcher.add_subscriber(subscriber)
    await publish_message(Topic.TIME_ENTRIES, "first")
    await subscribers[0].receive_batch()


async def test_changes_during_the_pause_arrive_as_one_batch():
    subscribers = [QueueSubscriber() for _ in range(50)]
    await deliver_first_punch(subscribers)

    for scope_id in "abc":
        await publish_message(Topic.TIME_ENTRIES, scope_id)

    assert await subscribers[0].receive_batch() == (Topic.TIME_ENTRIES, {"a", "b", "c"})


async def test_sockets_are_notified_one_at_a_time():
    batches = asyncio.Queue()
    subscribers = [QueueSubscriber(batches) for _ in range(500)]

    await deliver_first_punch(subscribers)

    assert batches.qsize() < 10


async def test_a_busy_process_delays_the_next_message():
    subscriber = QueueSubscriber()
    await deliver_first_punch([subscriber], active_request_count=1000)

    await publish_message(Topic.TIME_ENTRIES, "second")

    with pytest.raises(TimeoutError):
        await subscriber.receive_batch(timeout_s=1)


async def test_an_alert_is_not_delayed_by_a_burst_of_punches():
    subscriber = QueueSubscriber()
    await deliver_first_punch([subscriber], active_request_count=1000)

    await publish_message(Topic.TIME_ENTRIES, "second")
    await publish_message(Topic.ALERTS, "company")

    assert await subscriber.receive_batch() == (Topic.ALERTS, {"company"})


async def test_a_change_of_access_is_not_delayed_by_a_busy_process():
    subscriber = QueueSubscriber()
    await deliver_first_punch([subscriber], active_request_count=1000)

    await publish_message(Topic.TIME_ENTRIES, "access")

    assert await subscriber.receive_batch() == (Topic.TIME_ENTRIES, {"access"})


async def test_a_failing_socket_does_not_stop_delivery_to_the_others():
    subscriber = QueueSubscriber()
    await deliver_first_punch([subscriber, FailingSubscriber()])

    await publish_message(Topic.TIME_ENTRIES, "second")

    assert await subscriber.receive_batch() == (Topic.TIME_ENTRIES, {"second"})

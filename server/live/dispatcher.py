"""Receives each change notification once per process, coalesces bursts and fans them out to the sockets."""

import asyncio
import logging
from typing import Protocol

from channels.layers import get_channel_layer

from common.notifications import CHANGES_GROUP, Topic

logger = logging.getLogger(__name__)

# Each message causes a refetch, so this bounds the load that one topic puts on a process.
MAX_MESSAGES_PER_S = 50
MIN_BATCH_INTERVAL_S = 0.5
SUBSCRIBE_TIMEOUT_S = 2


class Subscriber(Protocol):
    def is_affected_by_change(self, topic: Topic, scope_ids: set[str]) -> bool: ...

    async def handle_change(self, topic: Topic, scope_ids: set[str]) -> bool:
        """Return whether a message was sent to the client."""


class ChangeDispatcher:
    def __init__(self) -> None:
        self._subscribers: set[Subscriber] = set()
        self._pending_scope_ids: dict[Topic, set[str]] = {}
        self._batch_tasks: dict[Topic, asyncio.Task[None]] = {}
        self._receive_task: asyncio.Task[None] | None = None
        self._start_lock = asyncio.Lock()

    async def add_subscriber(self, subscriber: Subscriber) -> None:
        """The first call subscribes to Redis, and raises `RedisError` or `TimeoutError` if that fails."""
        async with asyncio.timeout(SUBSCRIBE_TIMEOUT_S), self._start_lock:
            if self._receive_task is None:
                channel_name = await get_channel_layer().new_channel()
                await get_channel_layer().group_add(CHANGES_GROUP, channel_name)
                self._receive_task = asyncio.create_task(self._receive_changes(channel_name))
        self._subscribers.add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers.discard(subscriber)

    async def _receive_changes(self, channel_name: str) -> None:
        while True:
            message = await get_channel_layer().receive(channel_name)
            topic = message["topic"]
            self._pending_scope_ids.setdefault(topic, set()).update(message["scope_ids"])
            if topic not in self._batch_tasks or self._batch_tasks[topic].done():
                self._batch_tasks[topic] = asyncio.create_task(self._send_batches(topic))

    async def _send_batches(self, topic: Topic) -> None:
        """Send the first change at once. Changes that arrive during the pause after a batch form the next one."""
        while scope_ids := self._pending_scope_ids.pop(topic, None):
            message_count = await self._send_batch(topic, scope_ids)
            if message_count > 0:
                await asyncio.sleep(max(MIN_BATCH_INTERVAL_S, message_count / MAX_MESSAGES_PER_S))

    async def _send_batch(self, topic: Topic, scope_ids: set[str]) -> int:
        deliveries = [
            subscriber.handle_change(topic, scope_ids)
            for subscriber in self._subscribers
            if subscriber.is_affected_by_change(topic, scope_ids)
        ]
        results = await asyncio.gather(*deliveries, return_exceptions=True)
        for result in results:
            if isinstance(result, BaseException):
                logger.warning("Delivery of topic=%s to a socket failed: %r", topic, result)
        return results.count(True)

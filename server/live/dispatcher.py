"""Receives each change notification once per process, coalesces bursts and fans them out to the sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Callable
from typing import Protocol

from channels.layers import get_channel_layer

from common.notifications import CHANGES_GROUP, Topic

logger = logging.getLogger(__name__)

# Each message causes a refetch. Spacing a topic's messages keeps a burst of refetches from delaying punches.
MIN_MESSAGE_INTERVAL_S = 0.02
INTERVAL_PER_ACTIVE_REQUEST_S = 0.015
MIN_SOCKET_INTERVAL_S = 0.5
SUBSCRIBE_TIMEOUT_S = 2


class Subscriber(Protocol):
    def is_affected_by_change(self, topic: Topic, scope_ids: set[str]) -> bool: ...

    def is_access_affected_by_change(self, topic: Topic, scope_ids: set[str]) -> bool: ...

    async def handle_change(self, topic: Topic, scope_ids: set[str]) -> bool:
        """Return whether a message was sent to the client."""


class ChangeDispatcher:
    def __init__(self, count_active_requests: Callable[[], int]) -> None:
        self._count_active_requests = count_active_requests
        self._subscribers: set[Subscriber] = set()
        self._pending_scope_ids: dict[tuple[Subscriber, Topic], set[str]] = {}
        self._delivery_tasks: dict[tuple[Subscriber, Topic], asyncio.Task[None]] = {}
        self._rate_limit_locks: dict[Topic, asyncio.Lock] = defaultdict(asyncio.Lock)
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
            topic, scope_ids = message["topic"], set(message["scope_ids"])
            for subscriber in self._subscribers:
                if subscriber.is_affected_by_change(topic, scope_ids):
                    self._queue_change(subscriber, topic, scope_ids)

    def _queue_change(self, subscriber: Subscriber, topic: Topic, scope_ids: set[str]) -> None:
        key = (subscriber, topic)
        self._pending_scope_ids.setdefault(key, set()).update(scope_ids)
        if key not in self._delivery_tasks:
            self._delivery_tasks[key] = asyncio.create_task(self._deliver_changes(subscriber, topic))

    async def _deliver_changes(self, subscriber: Subscriber, topic: Topic) -> None:
        """Changes that arrive while the subscriber waits are merged into one message."""
        key = (subscriber, topic)
        try:
            while key in self._pending_scope_ids:
                # A revocation of access does not wait behind other sockets.
                if not subscriber.is_access_affected_by_change(topic, self._pending_scope_ids[key]):
                    await self._wait_for_rate_limit(topic)
                if await subscriber.handle_change(topic, self._pending_scope_ids.pop(key)):
                    await asyncio.sleep(MIN_SOCKET_INTERVAL_S)
        except Exception as error:
            if subscriber in self._subscribers:
                logger.warning("Delivery of topic=%s to a socket failed: %r", topic, error)
        finally:
            self._pending_scope_ids.pop(key, None)
            del self._delivery_tasks[key]

    async def _wait_for_rate_limit(self, topic: Topic) -> None:
        """Admit the waiters one at a time in order of arrival, and more slowly while the process is busy."""
        lock = self._rate_limit_locks[topic]
        await lock.acquire()
        interval_s = max(MIN_MESSAGE_INTERVAL_S, self._count_active_requests() * INTERVAL_PER_ACTIVE_REQUEST_S)
        asyncio.get_running_loop().call_later(interval_s, lock.release)

import asyncio
import logging
import random
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import Error as DatabaseError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import CompanyTokenAuthentication
from accounts.models import User
from common.errors import AccessDeniedError
from common.notifications import Topic
from live.dispatcher import ChangeDispatcher
from live.subscriptions import Subscription, load_subscription

logger = logging.getLogger(__name__)

# A reconnect authenticates and refetches, so this bounds the effect of a lost notification.
# The range keeps sockets that opened together from reconnecting together.
LIFETIME_RANGE_S = (240, 360)
TOKEN_SUBPROTOCOL_PREFIX = "token."


class CloseCode(IntEnum):
    """4000 plus the equivalent HTTP status."""

    UNEXPECTED_MESSAGE = 4400
    UNAUTHENTICATED = 4401
    ACCESS_DENIED = 4403
    EXPIRED = 4408
    UNAVAILABLE = 4503


class ChangeConsumer(AsyncJsonWebsocketConsumer):
    """Sends `subscribed` (refetch everything) and `change` (refetch one topic). Subclasses authenticate."""

    # No channel per socket: the dispatcher holds the process's only one.
    channel_layer_alias = None
    subprotocol: str | None = None

    def __init__(self, *, dispatcher: ChangeDispatcher) -> None:
        super().__init__()
        self._dispatcher = dispatcher
        self._subscription: Subscription | None = None
        self._is_closed = False

    async def __call__(self, *args: Any) -> None:
        expiry_task = asyncio.create_task(self._close_after_lifetime())
        try:
            await super().__call__(*args)
        finally:
            # Channels skips `disconnect` when a handler raises, as a send to a departed client does.
            expiry_task.cancel()
            self._dispatcher.remove_subscriber(self)

    def load_user(self) -> User:
        """Verify the socket's credential against the database, or raise `AuthenticationFailed`.

        Runs in a thread, on connection and whenever the user's access may have changed.
        """
        raise NotImplementedError

    async def connect(self) -> None:
        # A client can read a close code only after the handshake.
        await self.accept(self.subprotocol if self.subprotocol in self.scope["subprotocols"] else None)
        try:
            await self._dispatcher.add_subscriber(self)
        except (RedisError, TimeoutError) as error:
            logger.warning("Subscribing to Redis failed: %r", error)
            await self._close_socket(CloseCode.UNAVAILABLE)
            return
        await self._refresh_subscription()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        await self._close_socket(CloseCode.UNEXPECTED_MESSAGE)

    def is_affected_by_change(self, topic: Topic, scope_ids: set[str]) -> bool:
        subscription = self._subscription
        return subscription is not None and (
            subscription.includes_change(topic, scope_ids) or subscription.is_outdated_by_change(topic, scope_ids)
        )

    def is_access_affected_by_change(self, topic: Topic, scope_ids: set[str]) -> bool:
        return self._subscription is not None and self._subscription.is_outdated_by_change(topic, scope_ids)

    async def handle_change(self, topic: Topic, scope_ids: set[str]) -> bool:
        subscription = self._subscription
        if subscription is None:
            return False
        if subscription.is_outdated_by_change(topic, scope_ids):
            await self._refresh_subscription()
            if self._subscription != subscription:
                return True
        if not subscription.includes_change(topic, scope_ids):
            return False
        message: dict[str, object] = {"type": "change", "topic": topic}
        if topic == Topic.TIME_ENTRIES:
            message["includesOwnTime"] = subscription.user_id in scope_ids
        await self.send_json(message)
        return True

    async def _refresh_subscription(self) -> None:
        try:
            subscription = await database_sync_to_async(lambda: load_subscription(self.load_user()))()
        except AuthenticationFailed:
            await self._close_socket(CloseCode.UNAUTHENTICATED)
        except AccessDeniedError:
            await self._close_socket(CloseCode.ACCESS_DENIED)
        except DatabaseError:
            logger.exception("Loading a socket's subscription failed")
            await self._close_socket(CloseCode.UNAVAILABLE)
        else:
            if not self._is_closed and subscription != self._subscription:
                self._subscription = subscription
                await self.send_json({"type": "subscribed"})

    async def _close_after_lifetime(self) -> None:
        await asyncio.sleep(random.uniform(*LIFETIME_RANGE_S))
        await self._close_socket(CloseCode.EXPIRED)

    async def _close_socket(self, code: CloseCode) -> None:
        if not self._is_closed:
            self._is_closed = True
            self._subscription = None
            await self.close(code)


class TokenChangeConsumer(ChangeConsumer):
    """Reads the API token from a subprotocol, the only header that every WebSocket client can set."""

    subprotocol = "hourbeam"

    def load_user(self) -> User:
        for subprotocol in self.scope["subprotocols"]:
            if subprotocol.startswith(TOKEN_SUBPROTOCOL_PREFIX):
                token_key = subprotocol.removeprefix(TOKEN_SUBPROTOCOL_PREFIX)
                user, _ = CompanyTokenAuthentication().authenticate_credentials(token_key)
                return user
        raise AuthenticationFailed(f"No subprotocol starts with {TOKEN_SUBPROTOCOL_PREFIX!r}")

import asyncio
import json

import pytest
from asgiref.testing import ApplicationCommunicator
from django.conf import settings
from rest_framework.authtoken.models import Token

from common.routes import iterate_routes
from config.asgi import websocket_application
from live.consumers import CloseCode
from security_tests.access_matrix.api import SOCKET_ACCESS
from security_tests.access_matrix.callers import EVERYONE


def build_scope(browser, user):
    """Offer both of the user's credentials, the session cookie and the API token."""
    token_key = Token.objects.get_or_create(user=user)[0].key if user else ""
    cookie_header = "; ".join(f"{name}={cookie.value}" for name, cookie in browser.cookies.items())
    return {
        "type": "websocket",
        "subprotocols": ["hourbeam", f"token.{token_key}"],
        "headers": [(b"origin", settings.PUBLIC_URL.encode()), (b"cookie", cookie_header.encode())],
    }


async def can_subscribe(scope):
    socket = ApplicationCommunicator(websocket_application, scope)
    await socket.send_input({"type": "websocket.connect"})
    event = await socket.receive_output(timeout=10)
    if event["type"] == "websocket.accept":
        event = await socket.receive_output(timeout=10)
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(timeout=10)

    assert event.get("code") != CloseCode.UNAVAILABLE
    return event["type"] == "websocket.send" and json.loads(event["text"]) == {"type": "subscribed"}


async def find_subscribers(scopes_by_caller):
    return {
        path: {caller for caller, scope in scopes_by_caller.items() if await can_subscribe(scope | {"path": path})}
        for path, _ in iterate_routes(websocket_application.routes)
    }


@pytest.mark.django_db(transaction=True)
def test_socket_access(records, redis_server, create_office_client):
    users = {caller: getattr(records, caller) for caller in EVERYONE}
    scopes = {caller: build_scope(create_office_client(user), user) for caller, user in users.items()}

    assert asyncio.run(find_subscribers(scopes)) == SOCKET_ACCESS

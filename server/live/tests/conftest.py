import json
import threading
from contextlib import ExitStack, suppress

import pytest
import uvicorn
from rest_framework.authtoken.models import Token
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from common.tests.polling import wait_until
from live.routing import create_websocket_application


class LiveClient:
    def __init__(self, connection):
        self.connection = connection

    def receive_message(self, timeout_s=5):
        return json.loads(self.connection.recv(timeout_s))

    def drain_messages(self):
        """Wait for one message, and return it with those that follow within 0.5 s of each other."""
        messages = [self.receive_message()]
        with suppress(TimeoutError):
            while True:
                messages.append(self.receive_message(timeout_s=0.5))
        return messages

    def receive_close_code(self):
        with pytest.raises(ConnectionClosed):
            self.receive_message()
        return self.connection.close_code


@pytest.fixture
def server_url(transactional_db, redis_server, unused_tcp_port_factory):
    port = unused_tcp_port_factory()
    server = uvicorn.Server(uvicorn.Config(create_websocket_application(), port=port, lifespan="off", log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"ws://127.0.0.1:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def open_socket(server_url):
    with ExitStack() as stack:

        def open_connection(subprotocols=None, path="/live"):
            return LiveClient(stack.enter_context(connect(server_url + path, subprotocols=subprotocols, proxy=None)))

        yield open_connection


@pytest.fixture
def connect_user(open_socket):
    return lambda user: open_socket(["hourbeam", f"token.{Token.objects.get_or_create(user=user)[0].key}"])


@pytest.fixture
def subscribe_user(connect_user):
    def wait_for_subscription(user):
        client = connect_user(user)
        assert client.receive_message() == {"type": "subscribed"}
        return client

    return wait_for_subscription

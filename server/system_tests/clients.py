"""Clients that reach a `ServerProcess` over loopback."""

import json
from contextlib import contextmanager
from datetime import timedelta

import requests
from rest_framework.authtoken.models import Token
from websockets.sync.client import connect

from sync.tests.phone import Phone
from system_tests.processes import TIMEOUT_S


class HttpClient:
    def __init__(self, server, user):
        self._address = server.address
        self._token = Token.objects.get_or_create(user=user)[0].key

    def send_request(self, method, path, headers=None, **options):
        with requests.Session() as session:
            # Ignores HTTP_PROXY.
            session.trust_env = False
            session.headers["Authorization"] = f"Token {self._token}"
            url = f"http://{self._address}{path}"
            return session.request(method, url, headers=headers, timeout=TIMEOUT_S, **options)

    def get(self, path):
        return self.send_request("GET", path)

    def post(self, path, data, content_type):
        """Has the signature of Django's test client, which `Phone` expects."""
        return self.send_request("POST", path, {"Content-Type": content_type}, data=data)

    def upload_original(self, photo, content):
        return self.send_request("PUT", f"/photos/{photo.id}/original", files={"file": ("photo.jpg", content)})

    @contextmanager
    def open_socket(self):
        subprotocols = ["hourbeam", f"token.{self._token}"]
        url = f"ws://{self._address}/live"
        with connect(url, subprotocols=subprotocols, proxy=None, open_timeout=TIMEOUT_S) as websocket:
            assert json.loads(websocket.recv(TIMEOUT_S)) == {"type": "subscribed"}
            yield websocket


class NetworkPhone(Phone):
    """A subprocess reads the real clock, so this phone does too."""

    def __init__(self, server, user, project):
        super().__init__(HttpClient(server, user), project, time_machine=None)

    def build_recent_shift(self):
        return self.build_shift(self.project.company.get_today() - timedelta(days=1))

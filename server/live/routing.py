from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from live.consumers import TokenChangeConsumer
from live.dispatcher import ChangeDispatcher


def create_websocket_application() -> URLRouter:
    dispatcher = ChangeDispatcher()
    return URLRouter(
        [
            path("live", TokenChangeConsumer.as_asgi(dispatcher=dispatcher)),
            re_path("", WebsocketDenier.as_asgi()),
        ]
    )

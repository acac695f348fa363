from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from common.database import count_connection_borrowers
from live.consumers import ChangeConsumer, TokenChangeConsumer
from live.dispatcher import ChangeDispatcher


def create_websocket_application(*extra_routes: tuple[str, type[ChangeConsumer]]) -> URLRouter:
    """Serve the app's socket and `extra_routes` from one dispatcher."""
    routes: list[tuple[str, type[ChangeConsumer]]] = [("live", TokenChangeConsumer), *extra_routes]
    dispatcher = ChangeDispatcher(count_active_requests=count_connection_borrowers)
    return URLRouter(
        [
            *(path(route, consumer_class.as_asgi(dispatcher=dispatcher)) for route, consumer_class in routes),
            re_path("", WebsocketDenier.as_asgi()),
        ]
    )

"""Django spools a whole ASGI request body before any of its own code can refuse it."""

import json
from http import HTTPStatus

from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope
from django.conf import settings

FILE_CONTENT_TYPES = (b"multipart/form-data", b"image/jpeg")


class BodySizeMiddleware:
    """Answers 413 from `Content-Length`, or for a chunked body as soon as it exceeds the limit."""

    def __init__(self, application: ASGI3Application) -> None:
        self._application = application

    async def __call__(self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        headers = dict(scope["headers"])
        is_file = headers.get(b"content-type", b"").startswith(FILE_CONTENT_TYPES)
        max_bytes = settings.MAX_FILE_BODY_BYTES if is_file else settings.MAX_BODY_BYTES
        if int(headers.get(b"content-length", 0)) > max_bytes:
            await _send_refusal(send, max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
            if received_bytes <= max_bytes:
                return event
            await _send_refusal(send, max_bytes)
            # On a disconnect, Django discards the partial body and sends no response.
            return {"type": "http.disconnect"}

        await self._application(scope, receive_within_limit, send)


async def _send_refusal(send: ASGISendCallable, max_bytes: int) -> None:
    body = json.dumps({"code": "body_too_large", "detail": f"The body exceeds {max_bytes} bytes"}).encode()
    status, headers = HTTPStatus.REQUEST_ENTITY_TOO_LARGE, [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": status, "headers": headers, "trailers": False})
    await send({"type": "http.response.body", "body": body, "more_body": False})

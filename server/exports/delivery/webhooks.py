"""Delivery by HTTPS, signed as https://www.standardwebhooks.com specifies."""

import json
import secrets
from base64 import b64encode
from http import HTTPStatus

import requests
from django.utils import timezone
from requests_hardened import Config, HTTPSession
from requests_hardened.ip_filter import InvalidIPAddress, filter_host
from standardwebhooks import Webhook
from urllib3.util import parse_url

from common.errors import InvalidFieldError
from exports.delivery.message import Attachment, Message
from exports.errors import ErrorCode, ExportError

SECRET_BYTE_COUNT = 32

# The filter resolves the host on each request and connects to the address that it checked.
SESSION_CONFIG = Config(
    ip_filter_enable=True,
    ip_filter_allow_loopback_ips=False,
    never_redirect=True,
    default_timeout=(5, 20),
    user_agent_override="Hourbeam",
)


def generate_secret() -> str:
    return f"whsec_{b64encode(secrets.token_bytes(SECRET_BYTE_COUNT)).decode()}"


def validate_webhook_url(url: str) -> None:
    """Raise `InvalidFieldError` unless `url` is HTTPS and its host resolves to a public address. Nothing is sent."""
    try:
        parsed_url = parse_url(url)
        if parsed_url.scheme != "https" or not parsed_url.host:
            raise InvalidFieldError("webhookUrl", "webhook_not_https", "webhookUrl is not an https URL")
        filter_host(
            parsed_url.host.strip("[]"),
            parsed_url.port or 443,
            allow_loopback=SESSION_CONFIG.ip_filter_allow_loopback_ips,
        )
    except InvalidIPAddress as error:
        raise InvalidFieldError("webhookUrl", "webhook_not_public", "webhookUrl has no public address") from error
    except requests.ConnectionError as error:
        raise InvalidFieldError("webhookUrl", "webhook_host_unknown", "webhookUrl's host does not resolve") from error
    except ValueError as error:
        raise InvalidFieldError("webhookUrl", "webhook_not_https", "webhookUrl cannot be parsed") from error


def create_session() -> requests.Session:
    session = HTTPSession(SESSION_CONFIG)
    # The server's .netrc credentials and proxy variables must not apply to a customer's URL.
    session.trust_env = False
    return session


def send_by_webhook(url: str, secret: str, message: Message) -> None:
    body, message_id, now = _serialize_message(message), f"msg_{message.id.hex}", timezone.now()
    headers = {
        "Content-Type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign(message_id, now, body),
    }
    try:
        # With `stream`, the response body is not downloaded.
        with create_session() as session, session.post(url, data=body, headers=headers, stream=True) as response:
            _require_success(response.status_code)
    except InvalidIPAddress as error:
        raise ExportError(ErrorCode.WEBHOOK_NOT_PUBLIC) from error
    except requests.exceptions.SSLError as error:
        raise ExportError(ErrorCode.WEBHOOK_CERTIFICATE) from error
    except requests.RequestException as error:
        raise ExportError(ErrorCode.WEBHOOK_UNREACHABLE) from error


def _require_success(status_code: int) -> None:
    if status_code == HTTPStatus.GONE:
        raise ExportError(ErrorCode.WEBHOOK_GONE)
    if 300 <= status_code < 400:
        raise ExportError(ErrorCode.WEBHOOK_REDIRECT)
    if not 200 <= status_code < 300:
        raise ExportError(ErrorCode.WEBHOOK_STATUS, status_code=status_code)


def _serialize_message(message: Message) -> bytes:
    attachment = message.attachment
    event = {
        "type": "export.ready" if attachment else "export.test",
        "timestamp": message.created_at.isoformat(),
        "data": _describe_attachment(attachment) if attachment else {},
    }
    return json.dumps(event).encode()


def _describe_attachment(attachment: Attachment) -> dict[str, str | int]:
    export = attachment.export
    return {
        "id": str(export.id),
        "target": export.target,
        "format": export.format,
        "periodStart": export.period_start.isoformat(),
        "periodEnd": export.period_end.isoformat(),
        "heldWorkerCount": export.held_worker_count,
        "manualAdjustmentCount": attachment.manual_adjustment_count,
        "fileName": export.file_name,
        "contentType": attachment.content_type,
        "sha256": export.sha256,
        "contentBase64": b64encode(attachment.content).decode(),
    }

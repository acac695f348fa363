from uuid import uuid4

from django.utils import timezone

from accounts.models import User
from accounts.permissions import require_role
from accounts.roles import Role
from common.errors import ConflictError
from exports.delivery.mail import send_by_email
from exports.delivery.message import Attachment, Message
from exports.delivery.webhooks import send_by_webhook
from exports.errors import ErrorCode, ExportError
from exports.formats.registry import get_content_type
from exports.models import Destination, Export, Integration
from exports.services.integrations import load_integration

# In base64 this stays below the 25 MB that common mail providers accept.
MAX_DELIVERY_BYTES = 15_000_000


def deliver_export(export: Export, integration: Integration) -> None:
    """Send the stored file to the email address or webhook of `integration`, or raise `ExportError`."""
    assert export.built_at is not None, "only a built export has a file"
    if export.file.size > MAX_DELIVERY_BYTES:
        raise ExportError(ErrorCode.FILE_TOO_LARGE)

    attachment = Attachment(export, export.read_file(), get_content_type(export), export.manual_adjustments.count())
    message = Message(export.id, export.built_at, export.company.name, export.requested_by.language, attachment)
    _send_message(integration, message)


def send_test_delivery(*, actor: User, target: str) -> None:
    """Send a message with no file, so that nothing can be imported by mistake. A failure raises `ExportError`."""
    require_role(actor, Role.ADMIN)
    company = actor.get_company()
    integration = load_integration(company, target)
    if integration.destination == Destination.NONE:
        raise ConflictError("no_destination", f"target={target} has no destination")
    _send_message(integration, Message(uuid4(), timezone.now(), company.name, actor.language))


def _send_message(integration: Integration, message: Message) -> None:
    if integration.destination == Destination.EMAIL:
        send_by_email(integration.email, message)
    else:
        send_by_webhook(integration.webhook_url, integration.webhook_secret, message)

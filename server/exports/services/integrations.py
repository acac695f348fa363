import re
from collections.abc import Mapping

from django.db import transaction

from accounts.models import Company, User
from accounts.permissions import require_role
from accounts.roles import Role
from accounts.services.company import lock_company_as_admin
from common.errors import InvalidFieldError
from common.notifications import Topic, publish_change
from exports.delivery.webhooks import generate_secret, validate_webhook_url
from exports.formats.base import FileFormat
from exports.formats.registry import FORMATS_BY_TARGET
from exports.models import Destination, Integration


def load_integration(company: Company, target: str) -> Integration:
    """Return the stored integration, or an unsaved one with the defaults. The caller checks access."""
    integration = Integration.objects.filter(company=company, target=target).first()
    return integration or Integration(company=company, target=target, format=next(iter(FORMATS_BY_TARGET[target])))


def update_integration(
    *,
    actor: User,
    target: str,
    format: str,
    format_settings: Mapping[str, str],
    destination: str = Destination.NONE,
    email: str = "",
    webhook_url: str = "",
) -> Integration:
    """Set the format and destination. A setting that `format_settings` omits keeps its value."""
    require_role(actor, Role.ADMIN)
    if format not in FORMATS_BY_TARGET[target]:
        raise InvalidFieldError("format", "invalid_choice", f"format={format} is not a format of target={target}")
    if destination == Destination.EMAIL and not email:
        raise InvalidFieldError("email", "required", "email is required with destination=email")
    # This resolves a host name, so it precedes the lock.
    if destination == Destination.WEBHOOK:
        validate_webhook_url(webhook_url)

    with transaction.atomic():
        integration = load_integration(lock_company_as_admin(actor), target)
        integration.format = format
        integration.format_settings = {**integration.format_settings, **format_settings}
        _validate_settings(FORMATS_BY_TARGET[target][format], integration.format_settings)
        integration.destination = destination
        integration.email = email if destination == Destination.EMAIL else ""
        integration.webhook_url = webhook_url if destination == Destination.WEBHOOK else ""
        integration.webhook_secret = integration.webhook_secret or generate_secret()
        _save_integration(integration)
    return integration


@transaction.atomic
def replace_webhook_secret(*, actor: User, target: str) -> Integration:
    integration = load_integration(lock_company_as_admin(actor), target)
    integration.webhook_secret = generate_secret()
    _save_integration(integration)
    return integration


def _validate_settings(file_format: FileFormat, stored_values: dict[str, str]) -> None:
    values = file_format.resolve_settings(stored_values)
    for setting in file_format.settings:
        value = values[setting.name]
        if not re.fullmatch(setting.pattern, value):
            detail = f"{setting.name}={value!r} does not match {setting.pattern}"
            raise InvalidFieldError(setting.name, "invalid" if value else "required", detail)


def _save_integration(integration: Integration) -> None:
    integration.save()
    publish_change(Topic.EXPORTS, company_id=integration.company_id)

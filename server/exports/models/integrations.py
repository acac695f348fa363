from django.db import models
from django.utils.translation import gettext_lazy as _
from urllib3.util import parse_url

from accounts.models import Company
from common.encrypted_fields import EncryptedJSONField
from common.models import BaseModel


class Target(models.TextChoices):
    PAYROLL = "payroll", _("Payroll")
    ACCOUNTING = "accounting", _("Accounting")
    PM = "pm", _("Project management")


class Format(models.TextChoices):
    CSV = "csv", _("Plain CSV")
    XLSX = "xlsx", "Excel (XLSX)"
    ADP = "adp", "ADP Workforce Now"
    GUSTO = "gusto", "Gusto"
    PAYCHEX = "paychex", "Paychex Flex"
    IIF = "iif", "QuickBooks Desktop (IIF)"
    QUICKBOOKS_ONLINE = "quickbooks_online", "QuickBooks Online"
    XERO = "xero", "Xero"


class Destination(models.TextChoices):
    NONE = "none", _("Download only")
    EMAIL = "email", _("Email")
    WEBHOOK = "webhook", _("Webhook")


class Integration(BaseModel):
    """A company's format and destination for one target."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="integrations", db_index=False)
    target = models.CharField(max_length=10, choices=Target)
    format = models.CharField(max_length=20, choices=Format)
    # Values by `FormatSetting.name`. Those of a format that is no longer selected are kept.
    format_settings = models.JSONField(default=dict, blank=True)
    destination = models.CharField(max_length=10, choices=Destination, default=Destination.NONE)
    email = models.EmailField(blank=True)
    # Encrypted because many receivers put an access token in the URL.
    webhook_url = EncryptedJSONField(default=str, blank=True)
    webhook_secret = EncryptedJSONField(default=str, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="unique_integration_per_target", fields=["company", "target"])]

    @property
    def destination_label(self) -> str:
        """The email address or the webhook's host. The rest of a webhook's URL can be a secret."""
        return self.email or parse_url(self.webhook_url).host or self.get_destination_display()

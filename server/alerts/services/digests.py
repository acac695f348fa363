import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from urllib.parse import urljoin

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone, translation

from accounts.models import User
from alerts.messages import format_alert_message
from alerts.models import Alert, DigestState
from alerts.services.rules import get_eligible_recipients

logger = logging.getLogger(__name__)

MIN_DIGEST_INTERVAL = timedelta(minutes=5)
DELIVERY_RETRY_PERIOD = timedelta(days=3)
MAX_LISTED_ALERT_COUNT = 50


def send_due_digests() -> None:
    """Email each recipient their new unread alerts. After an SMTP failure the alerts stay due for the next run."""
    for recipient in get_eligible_recipients().exclude(email=None).exclude(company=None).select_related("company"):
        try:
            _send_digest_if_due(recipient)
        except (SMTPRecipientsRefused, SMTPDataError):
            # Any other error means that the SMTP server is down, and ends the run.
            logger.exception("The SMTP server refused the digest for user_id=%s", recipient.id)


@transaction.atomic
def _send_digest_if_due(recipient: User) -> None:
    state, _ = DigestState.objects.select_for_update().get_or_create(
        recipient=recipient, defaults={"company": recipient.get_company()}
    )
    now = timezone.now()
    if state.last_sent_at is not None and now - state.last_sent_at < MIN_DIGEST_INTERVAL:
        return

    alert_ids = list(
        Alert.objects.filter_unread(recipient)
        .filter(created_at__gt=now - DELIVERY_RETRY_PERIOD)
        .exclude(emailed_to__contains=[recipient.id])
        .values_list("id", flat=True)
    )
    if not alert_ids:
        return

    alerts = Alert.objects.filter(id__in=alert_ids)
    listed_alerts = alerts.select_related("user", "project").order_by("-occurred_at")[:MAX_LISTED_ALERT_COUNT]
    _send_digest_email(recipient, list(listed_alerts), len(alert_ids))
    alerts.append_user_id("emailed_to", recipient)
    state.last_sent_at = now
    state.save(update_fields=["last_sent_at"])


def _send_digest_email(recipient: User, listed_alerts: list[Alert], alert_count: int) -> None:
    company = recipient.get_company()
    with translation.override(recipient.language), timezone.override(company.zone_info):
        subject = translation.ngettext("%(count)d new Hourbeam alert", "%(count)d new Hourbeam alerts", alert_count)
        context = {
            "company_name": company.name,
            "lines": [(alert.occurred_at, format_alert_message(alert)) for alert in listed_alerts],
            "unlisted_count": alert_count - len(listed_alerts),
            "alerts_url": urljoin(settings.PUBLIC_URL, reverse("alerts:index")),
        }
        body = render_to_string("alerts/digest.txt", context)
    send_mail(subject % {"count": alert_count}, body, from_email=None, recipient_list=[str(recipient.email)])

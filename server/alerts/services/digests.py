import logging
from collections.abc import Callable
from datetime import timedelta
from functools import lru_cache
from smtplib import SMTPDataError, SMTPRecipientsRefused
from urllib.parse import urljoin
from uuid import UUID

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
from common.database import save_changes

logger = logging.getLogger(__name__)

MIN_DIGEST_INTERVAL = timedelta(minutes=5)
DELIVERY_RETRY_PERIOD = timedelta(days=3)
MAX_LISTED_ALERT_COUNT = 50


def send_due_digests() -> None:
    """Email each recipient their new unread alerts. After an SMTP failure the alerts stay due for the next run."""
    # Most recipients of a company get the same alerts.
    load_alerts = lru_cache(_load_alerts)
    for recipient in get_eligible_recipients().exclude(email=None).exclude(company=None).select_related("company"):
        try:
            _send_digest_if_due(recipient, load_alerts)
        except (SMTPRecipientsRefused, SMTPDataError):
            # Any other error means that the SMTP server is down, and ends the run.
            logger.exception("The SMTP server refused the digest for user_id=%s", recipient.id)


@transaction.atomic
def _send_digest_if_due(recipient: User, load_alerts: Callable[[tuple[UUID, ...]], list[Alert]]) -> None:
    state, _ = DigestState.objects.select_for_update().get_or_create(
        recipient=recipient, defaults={"company": recipient.get_company()}
    )
    now = timezone.now()
    if state.last_sent_at is not None and now - state.last_sent_at < MIN_DIGEST_INTERVAL:
        return

    unread_alerts = Alert.objects.filter_unread(recipient).filter(created_at__gt=now - DELIVERY_RETRY_PERIOD)
    unread_ids = list(unread_alerts.order_by("-occurred_at", "id").values_list("id", flat=True))
    emailed_ids = set(state.emailed_alert_ids)
    new_ids = tuple(alert_id for alert_id in unread_ids if alert_id not in emailed_ids)
    if new_ids:
        _send_digest_email(recipient, load_alerts(new_ids[:MAX_LISTED_ALERT_COUNT]), len(new_ids))
        save_changes(state, {"last_sent_at": now, "emailed_alert_ids": unread_ids})


def _load_alerts(ids: tuple[UUID, ...]) -> list[Alert]:
    return list(Alert.objects.filter(id__in=ids).select_related("user", "project").order_by("-occurred_at"))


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

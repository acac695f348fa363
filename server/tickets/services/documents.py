"""A ticket's PDF and signature image, downloaded or emailed."""

import logging
from datetime import timedelta
from uuid import UUID

from django.core.mail import EmailMessage
from django.db import transaction
from django.utils import timezone, translation
from django.utils.formats import date_format
from django.utils.translation import gettext as _

from accounts.models import User
from accounts.permissions import require_role
from accounts.roles import Role
from common.errors import ConflictError, NotFoundError, RateLimitError, UnavailableError
from common.pdf import PdfFile
from common.text import convert_to_single_line
from photos.models import Photo
from photos.services.records import get_project_photos
from tickets.models import Ticket, TicketEmail
from tickets.pdf import lay_out_ticket_pdf
from tickets.services.pricing import PricedTicket, get_frozen_pricing
from tickets.strokes import render_signature_svg

logger = logging.getLogger(__name__)

MAX_EMAILS_PER_HOUR = 60
PHOTO_UPLOAD_TIMEOUT = timedelta(hours=1)
RETRY_PERIOD = timedelta(days=1)


def render_ticket_pdf(*, actor: User, ticket_id: UUID) -> PdfFile:
    """Return the PDF in the actor's language. Only a PM's copy of an approved ticket has labor rates and markups."""
    ticket = _get_ticket(actor, ticket_id)
    with translation.override(actor.language):
        return lay_out_ticket_pdf(ticket, get_frozen_pricing(actor=actor, ticket=ticket))


def render_ticket_signature(*, actor: User, ticket_id: UUID) -> str:
    """Return the customer's signature as an SVG document."""
    ticket = Ticket.objects.get_for_user(actor, ticket_id)
    if not ticket.is_locked:
        raise NotFoundError("ticket_not_signed", f"ticket_id={ticket_id} has status={ticket.status} and no signature")
    return render_signature_svg(ticket.signature.strokes)


def email_ticket_pdf(*, actor: User, ticket_id: UUID, email: str) -> None:
    """Send the file that `render_ticket_pdf` returns, with the actor's address for replies."""
    ticket = _get_ticket(actor, ticket_id)
    if not ticket.is_locked:
        raise ConflictError("ticket_not_signed", f"ticket_id={ticket_id} has status={ticket.status} and no signature")
    recent_emails = TicketEmail.objects.filter(sender=actor, created_at__gt=timezone.now() - timedelta(hours=1))
    if recent_emails.count() >= MAX_EMAILS_PER_HOUR:
        raise RateLimitError("too_many_emails", f"user_id={actor.id} sent {MAX_EMAILS_PER_HOUR} in the last hour")
    try:
        _send_email(
            TicketEmail(ticket=ticket, sender=actor, email=email), get_frozen_pricing(actor=actor, ticket=ticket)
        )
    except OSError as error:
        logger.exception("Emailing ticket_id=%s failed", ticket_id)
        raise UnavailableError("mail_unavailable", "The SMTP server did not accept the message") from error


def send_signer_copies() -> None:
    """Send the copies that signers asked for. A failure is retried at each call for `RETRY_PERIOD`."""
    unsent_emails = TicketEmail.objects.filter(sent_at=None, created_at__gt=timezone.now() - RETRY_PERIOD)
    for email_id in unsent_emails.values_list("id", flat=True):
        with transaction.atomic():
            ticket_email = unsent_emails.select_for_update(skip_locked=True).filter(id=email_id).first()
            if ticket_email is None or _is_waiting_for_photos(ticket_email):
                continue
            try:
                _send_email(ticket_email)
            except OSError:
                logger.exception("Emailing ticket_id=%s to its signer failed", ticket_email.ticket_id)


def _get_ticket(actor: User, ticket_id: UUID) -> Ticket:
    ticket = Ticket.objects.select_details().get_for_user(actor, ticket_id)
    # The PDF compares labor with colleagues' time entries, which a worker may not read.
    require_role(actor, Role.FOREMAN)
    return ticket


def _is_waiting_for_photos(ticket_email: TicketEmail) -> bool:
    photos = get_project_photos(project=ticket_email.ticket.project, photo_ids=ticket_email.ticket.photo_ids)
    has_pending_photo = any(photo.sync_state == Photo.SyncState.PENDING for photo in photos)
    return has_pending_photo and timezone.now() - ticket_email.created_at < PHOTO_UPLOAD_TIMEOUT


def _send_email(ticket_email: TicketEmail, priced_ticket: PricedTicket | None = None) -> None:
    ticket, sender = ticket_email.ticket, ticket_email.sender
    with translation.override(sender.language):
        values = {
            "company": ticket.company.name,
            "project": ticket.project.name,
            "number": ticket.number,
            "date": date_format(ticket.date),
            "signer": ticket.signature.signer_name,
        }
        subject = _("T&M ticket %(number)d for %(project)s from %(company)s") % values
        body = _("T&M ticket %(number)d for the work on %(date)s is attached. %(signer)s signed it.") % values
        attachment = lay_out_ticket_pdf(ticket, priced_ticket)

    message = EmailMessage(
        subject=convert_to_single_line(subject),
        body=f"{body}\n\n{sender.full_name}\n{ticket.company.name}",
        to=[ticket_email.email],
        reply_to=[sender.email] if sender.email else [],
    )
    message.attach(attachment.file_name, attachment.content, "application/pdf")
    message.send()
    ticket_email.sent_at = timezone.now()
    ticket_email.save()

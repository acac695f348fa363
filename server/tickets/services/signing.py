import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.db import transaction

from accounts.models import User
from common.errors import InvalidFieldError
from common.formatting import format_quantity
from common.text import require_text
from tickets.models import Ticket, TicketLine, TicketSignature, calculate_snapshot_sha256
from tickets.services.drafts import lock_unsigned_ticket, require_lines, save_ticket, set_photos
from tickets.services.lines import LineInput, write_line
from tickets.strokes import Strokes, translate_to_origin, validate_strokes


@dataclass(frozen=True)
class SignedContent:
    """The ticket as the phone displayed it to the signer."""

    date: datetime.date
    description: str
    lines: Sequence[LineInput]
    photo_ids: Sequence[UUID]
    total_cents: int
    statement: str


@transaction.atomic
def sign_ticket(
    *,
    actor: User,
    ticket_id: UUID,
    content: SignedContent,
    signer_name: str,
    strokes: Strokes,
    signed_at: datetime.datetime,
    signer_email: str = "",
    reviewer: User | None = None,
) -> list[TicketLine]:
    """Make the ticket equal to `content` and lock it.

    Return the lines that other phones had added or changed unseen by the signer. They are no longer stored.
    """
    ticket = lock_unsigned_ticket(reviewer or actor, ticket_id)
    require_text("signerName", signer_name)
    validate_strokes(strokes)

    unsigned_lines = _replace_lines(ticket, content.lines, actor)
    require_lines(ticket)
    set_photos(ticket, content.photo_ids)
    ticket.date, ticket.description, ticket.status = content.date, content.description, Ticket.Status.SIGNED
    save_ticket(ticket)
    if ticket.total_cents != content.total_cents:
        detail = f"totalCents={content.total_cents}, but the lines add up to {ticket.total_cents}"
        raise InvalidFieldError("snapshot.totalCents", "total_mismatch", detail)

    signature = TicketSignature(
        ticket=ticket,
        collected_by=actor,
        signer_name=signer_name,
        signer_email=signer_email,
        signed_at=signed_at,
        statement=content.statement,
        strokes=translate_to_origin(strokes),
    )
    signature.snapshot = build_snapshot(signature)
    signature.snapshot_sha256 = calculate_snapshot_sha256(signature.snapshot)
    signature.save()
    # A mistyped address must not cost the signature, because the signer has left by the time it syncs.
    if _is_valid_email(signer_email):
        ticket.emails.create(sender=actor, email=signer_email)
    return unsigned_lines


def build_snapshot(signature: TicketSignature) -> dict[str, Any]:
    """Use only strings and integers, which `jsonb` returns unchanged, so that the hash can be verified later."""
    ticket = signature.ticket
    return {
        "ticketId": str(ticket.id),
        "projectId": str(ticket.project_id),
        "projectName": ticket.project.name,
        "date": ticket.date.isoformat(),
        "description": ticket.description,
        "lines": [_build_line_snapshot(line) for line in ticket.lines.all()],
        "photoIds": [str(photo_id) for photo_id in ticket.photo_ids],
        "totalCents": ticket.total_cents,
        "statement": signature.statement,
        "signerName": signature.signer_name,
        "signedAt": signature.signed_at.astimezone(datetime.UTC).isoformat(),
        "strokes": signature.strokes,
    }


def _build_line_snapshot(line: TicketLine) -> dict[str, Any]:
    return {
        "id": str(line.id),
        "kind": line.kind,
        "name": line.name,
        "userId": str(line.worker_id or ""),
        "trade": line.trade,
        "rateClass": line.rate_class_name,
        "quantity": format_quantity(line.quantity),
        "unit": line.unit,
        "unitCostCents": line.unit_cost_cents,
    }


def _is_valid_email(email: str) -> bool:
    try:
        validate_email(email)
    except ValidationError:
        return False
    return True


def _replace_lines(ticket: Ticket, signed_lines: Sequence[LineInput], actor: User) -> list[TicketLine]:
    stored_lines = {LineInput.from_line(line): line for line in ticket.lines.all()}
    ticket.lines.exclude(id__in=[line.id for line in signed_lines]).delete()
    for line in signed_lines:
        if line not in stored_lines:
            write_line(ticket, line, author=actor)
    return [line for content, line in stored_lines.items() if content not in signed_lines]

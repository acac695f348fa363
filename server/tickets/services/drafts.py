"""A ticket until it is signed. `reviewer` is the PM who applies a rejected sync item, and whose rights then count."""

import datetime
from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import User
from accounts.permissions import require_active_user, require_role
from accounts.roles import Role
from common.database import convert_unique_violation, save_changes
from common.errors import ConflictError, InvalidFieldError
from common.notifications import Topic, publish_change
from photos.services.records import get_project_photos
from projects.models import Project
from tickets.models import MAX_PHOTO_COUNT, Ticket


@transaction.atomic
def create_ticket(
    *,
    actor: User,
    project_id: UUID,
    date: datetime.date,
    description: str = "",
    photo_ids: Sequence[UUID] = (),
    ticket_id: UUID | None = None,
    source_ticket_id: UUID | None = None,
    reviewer: User | None = None,
) -> Ticket:
    """Create a draft with the project's next number. A closed project accepts it, since the phone can be offline."""
    authorizing_user = reviewer or actor
    require_active_user(authorizing_user)
    # The lock serializes the numbering, and a rollback returns the number, so the sequence has no gaps.
    project = Project.objects.select_for_update(of=["self"], no_key=True).get_for_user(authorizing_user, project_id)
    require_role(authorizing_user, Role.FOREMAN)
    save_changes(project, {"last_ticket_number": project.last_ticket_number + 1})

    ticket = Ticket(
        id=ticket_id or uuid4(),
        company_id=project.company_id,
        project=project,
        number=project.last_ticket_number,
        author=actor,
        date=date,
        description=description,
    )
    if source_ticket_id is not None:
        ticket.source_ticket = Ticket.objects.get_for_user(authorizing_user, source_ticket_id)
    set_photos(ticket, photo_ids)
    with convert_unique_violation(constraint_name="tickets_ticket_pkey", field="ticketId", code="ticket_exists"):
        ticket.save(force_insert=True)
    publish_ticket_change(ticket)
    return ticket


@transaction.atomic
def update_ticket(
    *,
    actor: User,
    ticket_id: UUID,
    date: datetime.date | None = None,
    description: str | None = None,
    added_photo_ids: Sequence[UUID] = (),
    removed_photo_ids: Sequence[UUID] = (),
    reviewer: User | None = None,
) -> Ticket:
    """Change only the given values, so that another phone's change to the others is kept."""
    ticket = lock_unsigned_ticket(reviewer or actor, ticket_id)
    if date is not None:
        ticket.date = date
    if description is not None:
        ticket.description = description
    kept_photo_ids = [photo_id for photo_id in ticket.photo_ids if photo_id not in removed_photo_ids]
    set_photos(ticket, [*kept_photo_ids, *added_photo_ids])
    save_ticket(ticket)
    return ticket


@transaction.atomic
def submit_ticket(*, actor: User, ticket_id: UUID, reviewer: User | None = None) -> Ticket:
    """Mark a draft as ready for signature, which closes it to workers."""
    ticket = lock_unsigned_ticket(reviewer or actor, ticket_id)
    require_lines(ticket)
    ticket.status = Ticket.Status.SUBMITTED
    save_ticket(ticket)
    return ticket


@transaction.atomic
def void_ticket(*, actor: User, ticket_id: UUID, reviewer: User | None = None) -> None:
    """Cancel an unsigned ticket. It keeps its number, and a later change from an offline phone reopens it."""
    ticket = lock_unsigned_ticket(reviewer or actor, ticket_id)
    ticket.status = Ticket.Status.VOIDED
    ticket.save()
    publish_ticket_change(ticket)


def lock_ticket(actor: User, ticket_id: UUID) -> Ticket:
    """Lock a ticket of one of the actor's projects, whatever its status, so that a refusal can name the status."""
    require_active_user(actor)
    ticket = Ticket.objects.select_for_update(no_key=True).get_for_company(actor.get_company_id(), ticket_id)
    ticket.project = Project.objects.get_for_user(actor, ticket.project_id)
    return ticket


def lock_unsigned_ticket(actor: User, ticket_id: UUID) -> Ticket:
    ticket = lock_ticket(actor, ticket_id)
    require_role(actor, Role.FOREMAN)
    require_unsigned(ticket)
    return ticket


def require_unsigned(ticket: Ticket) -> None:
    if ticket.is_locked:
        raise ConflictError("ticket_locked", f"ticket_id={ticket.id} has status={ticket.status} and is read-only")


def require_lines(ticket: Ticket) -> None:
    if not ticket.lines.exists():
        raise InvalidFieldError("lines", "ticket_has_no_lines", f"ticket_id={ticket.id} has no lines")


def set_photos(ticket: Ticket, photo_ids: Sequence[UUID]) -> None:
    photos = get_project_photos(project=ticket.project, photo_ids=list(dict.fromkeys(photo_ids)))
    if len(photos) > MAX_PHOTO_COUNT:
        raise InvalidFieldError("photoIds", "too_many_photos", f"photoIds has more than {MAX_PHOTO_COUNT} ids")
    ticket.photo_ids = [photo.id for photo in photos]


def save_ticket(ticket: Ticket) -> None:
    """Save a row-locked `ticket` with the total of its stored lines, and reopen it if it was voided."""
    if ticket.status == Ticket.Status.VOIDED:
        ticket.status = Ticket.Status.DRAFT
    ticket.total_cents = sum(line.amount_cents for line in ticket.lines.all())
    ticket.save()
    publish_ticket_change(ticket)


def publish_ticket_change(ticket: Ticket) -> None:
    publish_change(Topic.TICKETS, company_id=ticket.company_id, project_id=ticket.project_id)

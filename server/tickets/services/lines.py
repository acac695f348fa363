"""A ticket's lines. Each is saved by itself, so that two phones do not overwrite each other."""

from dataclasses import asdict, dataclass, fields, replace
from decimal import Decimal
from typing import Self
from uuid import UUID, uuid5

from django.db import transaction

from accounts.models import User
from accounts.permissions import require_role
from accounts.roles import Role
from common.database import convert_unique_violation, save_changes
from common.errors import ConflictError, InvalidFieldError
from tickets.models import MAX_LINE_COUNT, Ticket, TicketLine
from tickets.services.drafts import create_ticket, lock_ticket, require_unsigned, save_ticket

HOURS_STEP = Decimal("0.25")
MAX_HOURS = 24


@dataclass(frozen=True)
class LineInput:
    id: UUID
    kind: str
    name: str
    quantity: Decimal
    unit: str = ""
    unit_cost_cents: int = 0
    worker_id: UUID | None = None
    trade: str = ""
    rate_class_name: str = ""

    @classmethod
    def from_line(cls, line: TicketLine) -> Self:
        return cls(**{field.name: getattr(line, field.name) for field in fields(cls)})


@transaction.atomic
def save_line(*, actor: User, ticket_id: UUID, line: LineInput, reviewer: User | None = None) -> TicketLine:
    """Add or replace a line. When `reviewer` applies a line that missed the signature, it goes on a follow-up draft."""
    authorizing_user = reviewer or actor
    ticket = lock_ticket(authorizing_user, ticket_id)
    if reviewer is not None and ticket.is_locked:
        ticket = _get_or_create_follow_up(reviewer, ticket)
        # The signed ticket can hold an earlier version of the line under the same id.
        line = replace(line, id=uuid5(ticket.id, str(line.id)))

    _require_line_access(authorizing_user, ticket, line.id)
    if line.kind == TicketLine.Kind.LABOR and line.worker_id != authorizing_user.id:
        require_role(authorizing_user, Role.FOREMAN)
    saved_line = write_line(ticket, line, author=actor)
    save_ticket(ticket)
    return saved_line


@transaction.atomic
def delete_line(*, actor: User, ticket_id: UUID, line_id: UUID, reviewer: User | None = None) -> None:
    """Remove a line. A line that another phone has already removed is not an error."""
    ticket = lock_ticket(reviewer or actor, ticket_id)
    _require_line_access(reviewer or actor, ticket, line_id)
    ticket.lines.filter(id=line_id).delete()
    save_ticket(ticket)


def write_line(ticket: Ticket, line: LineInput, *, author: User) -> TicketLine:
    """Store `line` on a row-locked `ticket`. An existing line keeps its author and position."""
    _validate_line(ticket, line)
    values = asdict(line)
    del values["id"]
    if stored_line := ticket.lines.filter(id=line.id).first():
        save_changes(stored_line, values)
        return stored_line

    if ticket.lines.count() >= MAX_LINE_COUNT:
        raise InvalidFieldError("lines", "too_many_lines", f"ticket_id={ticket.id} has {MAX_LINE_COUNT} lines")
    with convert_unique_violation(constraint_name="tickets_ticketline_pkey", field="id", code="line_exists"):
        return ticket.lines.create(id=line.id, author=author, **values)


def _validate_line(ticket: Ticket, line: LineInput) -> None:
    if line.kind != TicketLine.Kind.MATERIAL:
        _validate_hours(line.quantity)
    elif line.quantity <= 0:
        raise InvalidFieldError("qty", "quantity_not_positive", f"qty={line.quantity}, expected more than 0")

    company_users = User.objects.filter(company_id=ticket.company_id)
    if line.worker_id is not None and not company_users.filter(id=line.worker_id).exists():
        raise InvalidFieldError("userId", "unknown_user", f"userId={line.worker_id} is not in the company")


def _validate_hours(hours: Decimal) -> None:
    if hours < HOURS_STEP:
        raise InvalidFieldError("hours", "hours_too_low", f"hours={hours}, expected at least {HOURS_STEP}")
    if hours > MAX_HOURS:
        raise InvalidFieldError("hours", "hours_too_high", f"hours={hours}, expected at most {MAX_HOURS}")
    if hours % HOURS_STEP:
        raise InvalidFieldError("hours", "hours_not_quarter", f"hours={hours}, expected a multiple of {HOURS_STEP}")


def _require_line_access(actor: User, ticket: Ticket, line_id: UUID) -> None:
    require_unsigned(ticket)
    if ticket.status == Ticket.Status.SUBMITTED and not actor.has_role(Role.FOREMAN):
        raise ConflictError("ticket_not_draft", f"ticket_id={ticket.id} has status={ticket.status}, expected draft")
    if ticket.lines.filter(id=line_id).exclude(author=actor).exists():
        require_role(actor, Role.FOREMAN)


def _get_or_create_follow_up(reviewer: User, ticket: Ticket) -> Ticket:
    drafts = ticket.derived_tickets.filter(status=Ticket.Status.DRAFT).select_for_update(no_key=True)
    return drafts.order_by("number").last() or create_ticket(
        actor=reviewer,
        project_id=ticket.project_id,
        date=ticket.date,
        description=ticket.description,
        source_ticket_id=ticket.id,
    )

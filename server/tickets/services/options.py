"""What the ticket editor offers for a project."""

from dataclasses import dataclass
from uuid import UUID

from accounts.models import User
from projects.models import Project
from tickets.models import RateClass, Ticket, TicketLine

RECENT_TICKET_COUNT = 50
RECENT_ITEM_COUNT = 30


@dataclass(frozen=True)
class TicketOptions:
    crew: list[User]
    rate_class_names: list[str]
    recent_materials: list[TicketLine]
    recent_equipment: list[TicketLine]


def get_ticket_options(*, actor: User, project_id: UUID) -> TicketOptions:
    project = Project.objects.get_for_user(actor, project_id)
    rate_classes = RateClass.objects.filter(company_id=project.company_id, is_active=True).order_by("name")
    tickets = Ticket.objects.filter_by_user_access(actor).order_by("-created_at")[:RECENT_TICKET_COUNT]
    recent_lines = list(TicketLine.objects.filter(ticket__in=tickets).order_by("-created_at"))
    return TicketOptions(
        crew=list(User.objects.filter_active().filter(assigned_projects=project).order_by("first_name", "last_name")),
        rate_class_names=[rate_class.name for rate_class in rate_classes],
        recent_materials=_list_distinct_items(recent_lines, TicketLine.Kind.MATERIAL),
        recent_equipment=_list_distinct_items(recent_lines, TicketLine.Kind.EQUIPMENT),
    )


def _list_distinct_items(lines: list[TicketLine], kind: str) -> list[TicketLine]:
    lines_by_name: dict[str, TicketLine] = {}
    for line in lines:
        if line.kind == kind:
            lines_by_name.setdefault(line.name.casefold(), line)
    return list(lines_by_name.values())[:RECENT_ITEM_COUNT]

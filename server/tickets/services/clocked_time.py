"""Compares a ticket's labor with the time clock. Labor lines never feed payroll."""

from dataclasses import dataclass, field
from datetime import date, datetime
from itertools import takewhile
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, Sum
from django.utils import timezone

from accounts.models import User
from accounts.permissions import require_role
from accounts.roles import Role
from projects.models import Project
from tickets.models import CANCELED_STATUSES, Ticket, TicketLine
from timekeeping.calendar import get_day_bounds
from timekeeping.models import Flag, Punch, TimeEntry, TimeEntryRevision
from timekeeping.worked_time import get_epoch_minute, get_open_entry_end, get_paid_intervals

UNVERIFIED_FLAGS = {
    Flag.CLOCK_SKEW,
    Flag.MOCK_LOCATION,
    Flag.OUTSIDE_FENCE_CLOCK_OUT,
    Flag.RECORDED_BY_FOREMAN,
    Flag.AUTO_CLOSED,
}
MANUAL_ACTIONS = [
    TimeEntryRevision.Action.ADDED,
    TimeEntryRevision.Action.EDITED,
    TimeEntryRevision.Action.PUNCH_APPLIED,
]


class LaborClaim(NamedTuple):
    """The minutes that one ticket bills for a worker."""

    ticket_id: UUID
    minutes: int


@dataclass
class ClockedTime:
    """One worker's paid minutes on one project and day."""

    user: User
    clocked_minutes: int = 0
    # The part from face-checked, on-site punches that nobody has edited.
    verified_minutes: int = 0
    is_clocked_in: bool = False
    # In the order in which they use up `verified_minutes`.
    claims: list[LaborClaim] = field(default_factory=list)


def list_clocked_time(*, actor: User, project_id: UUID, day: date) -> list[ClockedTime]:
    project = Project.objects.get_for_user(actor, project_id)
    require_role(actor, Role.FOREMAN)
    return sorted(_sum_clocked_time(project, day), key=lambda clocked_time: clocked_time.user.full_name)


def list_ticket_clocked_time(ticket: Ticket) -> list[ClockedTime]:
    """Return the time of the workers on the labor lines of `ticket`. The caller checks access."""
    return _sum_clocked_time(ticket.project, ticket.date, Q(user__in=[line.worker_id for line in ticket.labor_lines]))


def get_covered_line_ids(ticket: Ticket) -> set[UUID]:
    """Return the labor lines whose worker has verified time for their hours on `ticket` and on earlier tickets."""
    covered_line_ids: set[UUID] = set()
    for clocked_time in list_ticket_clocked_time(ticket):
        lines = [line for line in ticket.labor_lines if line.worker_id == clocked_time.user.id]
        earlier_claims = takewhile(lambda claim: claim.ticket_id != ticket.id, clocked_time.claims)
        available_minutes = clocked_time.verified_minutes - sum(claim.minutes for claim in earlier_claims)
        if sum(line.quantity for line in lines) * 60 <= available_minutes:
            covered_line_ids.update(line.id for line in lines)
    return covered_line_ids


def _sum_clocked_time(project: Project, day: date, *entry_conditions: Q) -> list[ClockedTime]:
    zone = project.company.zone_info
    day_start, day_end = get_day_bounds(zone, day)
    first_minute, now = get_epoch_minute(day_start), timezone.now()
    entries = TimeEntry.objects.filter(*entry_conditions, project=project)
    entries = entries.filter_counted().filter_overlapping(day_start, day_end)
    manual_entry_ids = set(entries.filter(revisions__action__in=MANUAL_ACTIONS).values_list("id", flat=True))
    face_checked_entries = entries.filter(punches__type=Punch.Type.CLOCK_IN, punches__face_score__isnull=False)
    face_checked_entry_ids = set(face_checked_entries.values_list("id", flat=True))

    times_by_user_id: dict[UUID, ClockedTime] = {}
    verified_until: dict[UUID, datetime] = {}
    for entry in entries.select_related("user").order_by("in_at"):
        out_at = min(entry.out_at or get_open_entry_end(entry.in_at, now), day_end)
        intervals = get_paid_intervals(entry.in_at, out_at, entry.breaks)
        minutes = sum(end - max(start, first_minute) for start, end in intervals if end > first_minute)

        clocked_time = times_by_user_id.setdefault(entry.user_id, ClockedTime(entry.user))
        clocked_time.clocked_minutes += minutes
        clocked_time.is_clocked_in |= entry.out_at is None
        # A change of cost code opens an entry with no face check, which continues the previous one.
        has_verified_start = entry.id in face_checked_entry_ids or verified_until.get(entry.user_id) == entry.in_at
        if has_verified_start and entry.id not in manual_entry_ids and UNVERIFIED_FLAGS.isdisjoint(entry.flags):
            clocked_time.verified_minutes += minutes
            verified_until[entry.user_id] = out_at
    _add_claims(times_by_user_id, project, day)
    return list(times_by_user_id.values())


def _add_claims(times_by_user_id: dict[UUID, ClockedTime], project: Project, day: date) -> None:
    """Signed tickets come first, in order of arrival, so that no later ticket takes their verified time."""
    billed_hours = (
        TicketLine.objects.filter(ticket__project=project, ticket__date=day, worker__in=times_by_user_id)
        .exclude(ticket__status__in=CANCELED_STATUSES)
        .values_list("worker_id", "ticket_id")
        .annotate(hours=Sum("quantity"))
        .order_by("ticket__signature__created_at", "ticket__number")
    )
    for worker_id, ticket_id, hours in billed_hours:
        times_by_user_id[worker_id].claims.append(LaborClaim(ticket_id, int(hours * 60)))

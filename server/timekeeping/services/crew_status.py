from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from accounts.models import User
from accounts.permissions import require_role
from accounts.roles import Role
from projects.models import Project
from timekeeping.calendar import get_day_bounds
from timekeeping.models import BlockedAttempt, Flag, HelpRequest, Punch, TimeEntry
from timekeeping.models.querysets import group_by_user
from timekeeping.worked_time import AUTO_CLOSE_DURATION, MAX_ENTRY_DURATION

ATTENTION_FLAGS = {Flag.LATE_CLOCK_IN, Flag.OUTSIDE_FENCE_CLOCK_OUT, Flag.MOCK_LOCATION, Flag.AUTO_CLOSED}


class CrewState(StrEnum):
    """In display order."""

    NOT_IN = "not_in"
    WORKING = "working"
    ON_BREAK = "on_break"
    CLOCKED_OUT = "clocked_out"
    OTHER_PROJECT = "other_project"


@dataclass(frozen=True)
class CrewMember:
    user: User
    state: CrewState
    # Today's entries on this project, in time order.
    entries: list[TimeEntry]
    help_request: HelpRequest | None
    blocked_attempt: BlockedAttempt | None

    @property
    def first_entry(self) -> TimeEntry | None:
        return self.entries[0] if self.entries else None

    @property
    def last_entry(self) -> TimeEntry | None:
        return self.entries[-1] if self.entries else None

    @cached_property
    def flags(self) -> list[str]:
        entry_flags = {flag for entry in self.entries for flag in entry.flags}
        return [flag.value for flag in Flag if flag in entry_flags]

    @property
    def late_minutes(self) -> int:
        return max((entry.late_minutes for entry in self.entries), default=0)

    @property
    def worked_minutes(self) -> int:
        return sum(entry.worked_minutes for entry in self.entries)

    @property
    def needs_attention(self) -> bool:
        return bool(self.help_request or self.blocked_attempt or ATTENTION_FLAGS.intersection(self.flags))


@dataclass(frozen=True)
class CrewStatus:
    project: Project
    date: date
    members: list[CrewMember]

    @cached_property
    def counts(self) -> Counter[str]:
        return Counter(member.state.value for member in self.members)


def get_crew_status(*, actor: User, project_id: UUID) -> CrewStatus:
    """Return today's state of each person on the project, exceptions first, in at most seven queries."""
    require_role(actor, Role.FOREMAN)
    project = Project.objects.get_for_user(actor, project_id)
    zone, now = ZoneInfo(project.time_zone), timezone.now()
    today = now.astimezone(zone).date()
    day_start, day_end = get_day_bounds(zone, today)

    # A refusal on a night shift stays listed after midnight.
    since = min(day_start, now - AUTO_CLOSE_DURATION)
    help_requests = group_by_user(
        project.help_requests.filter(first_attempt_at__gte=since).order_by("first_attempt_at")
    )
    attempts = group_by_user(_list_unresolved_attempts(project, since, day_end))
    counted_entries = TimeEntry.objects.filter_counted()

    # A project's creator is assigned to it, so a PM or admin is listed only after using the clock.
    expected_users = User.objects.filter_crew().filter(assigned_projects=project)
    project_entries = counted_entries.filter(project=project).filter_overlapping(day_start, day_end)
    listed_ids = expected_users.values_list("id", flat=True).union(project_entries.values_list("user_id"))
    user_ids = {*listed_ids, *help_requests, *attempts}

    recent_entries = counted_entries.filter(user_id__in=user_ids).filter_overlapping(since, day_end)
    entries = group_by_user(recent_entries.order_by("in_at", "out_at"))
    members = [
        _build_member(user, project, day_start, entries[user.id], help_requests[user.id], attempts[user.id])
        for user in User.objects.filter(id__in=user_ids).order_by("first_name", "last_name", "id")
    ]
    return CrewStatus(project=project, date=today, members=sorted(members, key=_get_sort_key))


def _list_unresolved_attempts(project: Project, start: datetime, end: datetime) -> list[BlockedAttempt]:
    """Return the attempts after which no punch was made. A foreman can backdate `punched_at`, so it is not used."""
    attempts = project.blocked_attempts.filter(attempted_at__range=(start, end))
    # Most days have none, and building the subquery costs several times as much as this query.
    if not attempts.exists():
        return []
    later_punches = Punch.objects.filter(
        Q(is_offline=True, device_created_at__gte=OuterRef("attempted_at"))
        | Q(is_offline=False, received_at__gte=OuterRef("attempted_at")),
        entry__user=OuterRef("user"),
        entry__in_at__gt=start - MAX_ENTRY_DURATION,
    )
    return list(attempts.filter(~Exists(later_punches)).order_by("attempted_at"))


def _build_member(
    user: User,
    project: Project,
    day_start: datetime,
    entries: list[TimeEntry],
    help_requests: list[HelpRequest],
    attempts: list[BlockedAttempt],
) -> CrewMember:
    today_entries = [entry for entry in entries if entry.out_at is None or entry.out_at > day_start]
    return CrewMember(
        user=user,
        state=_get_state(today_entries, project),
        entries=[entry for entry in today_entries if entry.project_id == project.id],
        help_request=next((request for request in help_requests if not request.is_answered_by(entries)), None),
        blocked_attempt=attempts[-1] if attempts else None,
    )


def _get_state(entries: list[TimeEntry], project: Project) -> CrewState:
    if not entries:
        return CrewState.NOT_IN
    if entries[-1].project_id != project.id:
        return CrewState.OTHER_PROJECT
    if entries[-1].out_at is not None:
        return CrewState.CLOCKED_OUT
    return CrewState.ON_BREAK if entries[-1].is_on_break else CrewState.WORKING


def _get_sort_key(member: CrewMember) -> tuple[bool, bool, bool, int]:
    state_index = list(CrewState).index(member.state)
    return (member.help_request is None, member.blocked_attempt is None, not member.needs_attention, state_index)

from collections import defaultdict
from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Case, Exists, OuterRef, Q, Subquery, When

from accounts.models import Company
from accounts.roles import CREW_ROLES
from alerts.models import Alert, AlertType, LateCheckState
from alerts.services import RuleSet, fire_alerts
from projects.models import Project
from timekeeping.calendar import get_day_start, list_days
from timekeeping.models import TimeEntry
from timekeeping.worked_time import AUTO_CLOSE_DURATION

# A worker assigned within this period after a deadline is expected that day; one assigned later is not.
MIN_LOOKBACK = timedelta(hours=1)
# After a longer outage, older deadlines are skipped.
MAX_LOOKBACK = timedelta(days=3)


class Deadline(NamedTuple):
    # The first instant at which a clock-in is late.
    late_at: datetime
    day: date
    day_start: datetime


def check_late_clock_ins(company: Company, now: datetime) -> None:
    """Fire an alert for each worker and foreman who missed a deadline since the previous run."""
    state, _ = LateCheckState.objects.get_or_create(company=company, defaults={"last_checked_at": now})
    lookback = min(max(now - state.last_checked_at, MIN_LOOKBACK), MAX_LOOKBACK)
    rules = RuleSet(company.id, AlertType.LATE_CLOCK_IN)

    deadlines_by_day: dict[date, dict[Project, Deadline]] = defaultdict(dict)
    for project in company.projects.filter(closed_at=None):
        if rule := rules.get_enabled_rule(project.id):
            for deadline in _iterate_deadlines(project, rule.threshold_min, now - lookback, now):
                deadlines_by_day[deadline.day][project] = deadline

    for day, deadlines in deadlines_by_day.items():
        fire_alerts(rules=rules, alerts=_build_alerts(day, deadlines))

    state.last_checked_at = now
    state.save(update_fields=["last_checked_at"])


def get_late_resolution_condition() -> Q:
    """Match the late alerts for which an on-time clock-in has arrived since."""
    is_on_time = _build_on_time_condition(OuterRef("company"), OuterRef("period_start"), OuterRef("occurred_at"))
    return Q(is_on_time, type=AlertType.LATE_CLOCK_IN)


def _iterate_deadlines(project: Project, threshold_min: int, start: datetime, end: datetime) -> Iterator[Deadline]:
    zone = ZoneInfo(project.time_zone)
    # Punch times are truncated to the minute, so the whole last grace minute is on time.
    tolerance = timedelta(minutes=project.company.late_grace_min + threshold_min + 1)
    for day in list_days((start - tolerance).astimezone(zone).date(), end.astimezone(zone).date()):
        late_at = datetime.combine(day, project.shift_start, zone).astimezone(UTC) + tolerance
        if start < late_at <= end and day.isoweekday() in project.workdays and day not in project.no_work_dates:
            yield Deadline(late_at, day, get_day_start(zone, day))


def _build_alerts(day: date, deadlines: dict[Project, Deadline]) -> list[Alert]:
    """Return one alert per late worker, for the earliest of that worker's `deadlines`."""
    assignments = _find_late_assignments(day, deadlines)
    alerts_by_user_id: dict[UUID, Alert] = {}
    # The sort is stable, so equal deadlines keep the order of `assignments`.
    for user_id, project in sorted(assignments, key=lambda assignment: deadlines[assignment[1]].late_at):
        if user_id not in alerts_by_user_id:
            deadline = deadlines[project]
            alerts_by_user_id[user_id] = Alert(
                user_id=user_id,
                project=project,
                deduplication_key=day.isoformat(),
                occurred_at=deadline.late_at,
                period_start=deadline.day_start,
                parameters={"shift_start": project.shift_start.strftime("%H:%M")},
            )
    return list(alerts_by_user_id.values())


def _find_late_assignments(day: date, deadlines: dict[Project, Deadline]) -> list[tuple[UUID, Project]]:
    """Return (user_id, project) for the late workers with no alert for `day`, each one's latest project first."""
    is_late = Q()
    for deadline in set(deadlines.values()):
        projects = [project for project in deadlines if deadlines[project] == deadline]
        is_on_time = _build_on_time_condition(projects[0].company_id, deadline.day_start, deadline.late_at)
        is_late |= Q(~is_on_time, project__in=projects)

    existing_alert = Alert.objects.filter(
        user=OuterRef("user"), type=AlertType.LATE_CLOCK_IN, deduplication_key=day.isoformat()
    )
    assignments = Project.assigned_users.through.objects.filter(
        is_late, ~Exists(existing_alert), user__deactivated_at=None, user__role__in=CREW_ROLES
    )
    latest_entries = TimeEntry.objects.filter_counted().filter(user=OuterRef("user")).order_by("-in_at")
    is_latest_project = Q(project_id=Subquery(latest_entries.values("project_id")[:1]))
    assignments = assignments.order_by(Case(When(is_latest_project, then=0), default=1), "project__name")
    projects_by_id = {project.id: project for project in deadlines}
    return [(user_id, projects_by_id[project_id]) for user_id, project_id in assignments.values_list("user", "project")]


def _build_on_time_condition(
    company_id: UUID | OuterRef, day_start: datetime | OuterRef, late_at: datetime | OuterRef
) -> Exists:
    """Match when the outer row's `user` clocked in that day before `late_at`, or was still on the clock then."""
    is_in_progress = Q(Q(out_at=None) | Q(out_at__gte=late_at), in_at__gt=late_at - AUTO_CLOSE_DURATION)
    return Exists(
        TimeEntry.objects.filter_counted().filter(
            Q(in_at__gte=day_start) | is_in_progress,
            user=OuterRef("user"),
            # The company and the lower bound keep the index scan independent of the length of the history.
            company_id=company_id,
            in_at__gt=day_start - AUTO_CLOSE_DURATION,
            in_at__lt=late_at,
        )
    )

"""Records of punches that a phone refused: logged attempts, and requests for the foreman's help."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation

from accounts.models import User
from common.formatting import format_time_of_day
from common.notifications import Topic, publish_change, publish_to_scopes
from projects.models import Project
from timekeeping.alert_checks import handle_blocked_attempt
from timekeeping.calendar import get_local_date
from timekeeping.models import BlockedAttempt, CorrectionRequest, Flag, HelpRequest, TimeEntry
from timekeeping.models.querysets import group_by_user
from timekeeping.services.punch_checks import resolve_worker
from timekeeping.services.punch_input import PunchInput
from timekeeping.worked_time import AUTO_CLOSE_DURATION

# A worker's own clock-in within this period after a help request leaves no unpaid time to review.
MAX_RETRY_DELAY = timedelta(minutes=5)


def log_blocked_attempt(
    *, actor: User, kind: BlockedAttempt.Kind, punch: PunchInput, project_id: UUID | None
) -> BlockedAttempt:
    project = Project.objects.get_for_user(actor, project_id) if project_id else None
    attempt = BlockedAttempt(
        company=actor.get_company(),
        user=resolve_worker(actor, punch.user_id),
        recorded_by=actor,
        project=project,
        kind=kind,
        attempted_at=punch.timing.occurred_at,
        face_score=punch.face_score,
    )
    if project is not None and punch.fix is not None:
        attempt.set_location(project, punch.fix)
    attempt.save()

    handle_blocked_attempt(attempt=attempt)
    publish_change(Topic.TIME_ENTRIES, company_id=attempt.company_id, project_id=project_id)
    return attempt


def request_help(
    *, actor: User, project_id: UUID, punch_type: str, cause: str, first_attempt_at: datetime
) -> HelpRequest:
    help_request = HelpRequest.objects.create(
        company=actor.get_company(),
        user=actor,
        project=Project.objects.get_for_user(actor, project_id),
        punch_type=punch_type,
        cause=cause,
        first_attempt_at=first_attempt_at,
    )
    publish_change(Topic.TIME_ENTRIES, company_id=help_request.company_id, project_id=project_id)
    return help_request


@transaction.atomic
def expire_help_requests() -> None:
    """Send each requested clock-in that nobody recorded to review. A missing clock-out gets there by auto-close."""
    now = timezone.now()
    overdue_requests = HelpRequest.objects.filter(is_expired=False, first_attempt_at__lte=now - AUTO_CLOSE_DURATION)
    locked_requests = overdue_requests.select_related("company", "user", "project").select_for_update(of=["self"])
    requests = list(locked_requests.order_by("first_attempt_at", "id"))
    if not requests:
        return
    HelpRequest.objects.filter(id__in=[request.id for request in requests]).update(is_expired=True)

    worker_entries = TimeEntry.objects.filter(user_id__in={request.user_id for request in requests}).filter_counted()
    entries = group_by_user(worker_entries.filter_overlapping(requests[0].first_attempt_at, now).order_by("in_at"))
    correction_requests = CorrectionRequest.objects.bulk_create(
        _build_correction_request(request)
        for request in requests
        if _has_unpaid_time(request, entries[request.user_id])
    )
    scope_ids = {scope_id for request in correction_requests for scope_id in (request.company_id, request.user_id)}
    publish_to_scopes(Topic.TIME_ENTRIES, scope_ids)


def _has_unpaid_time(request: HelpRequest, entries: list[TimeEntry]) -> bool:
    """A later start time counts as an answer only if a foreman or PM chose it."""
    answers = [
        entry
        for entry in entries
        if entry.in_at <= request.first_attempt_at + MAX_RETRY_DELAY
        or Flag.RECORDED_BY_FOREMAN in entry.flags
        or entry.edited_by_id is not None
    ]
    return request.punch_type == HelpRequest.PunchType.CLOCK_IN and not request.is_answered_by(answers)


def _build_correction_request(request: HelpRequest) -> CorrectionRequest:
    with translation.override(request.user.language):
        local_time = format_time_of_day(request.first_attempt_at.astimezone(request.company.zone_info).time())
        template = translation.gettext(
            "I could not clock in at %(project)s (%(time)s). I asked my foreman, but that time was not recorded."
        )
    return CorrectionRequest(
        company=request.company,
        user=request.user,
        date=get_local_date(request.company, request.first_attempt_at),
        message=template % {"project": request.project.name, "time": local_time},
    )

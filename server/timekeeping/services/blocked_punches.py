"""Records of punches that a phone refused: logged attempts, and requests for the foreman's help."""

from datetime import datetime
from uuid import UUID

from accounts.models import User
from common.notifications import Topic, publish_change
from projects.models import Project
from timekeeping.alert_checks import handle_blocked_attempt
from timekeeping.models import BlockedAttempt, HelpRequest
from timekeeping.services.punch_checks import resolve_worker
from timekeeping.services.punch_input import PunchInput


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

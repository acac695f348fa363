from datetime import datetime
from uuid import UUID

from django.db import transaction

from accounts.models import User
from common.errors import ConflictError, InvalidFieldError
from nail_reports.models import NailIssue
from nail_reports.services.reports import publish_report_change, require_report_role
from photos.services.records import get_project_photos


@transaction.atomic
def resolve_issue(
    *,
    actor: User,
    issue_id: UUID,
    note: str,
    photo_ids: list[UUID],
    resolved_at: datetime,
    reviewer: User | None = None,
) -> NailIssue:
    """Record the correction of a failed item. The item and its report are unchanged."""
    require_report_role(reviewer or actor)
    issue = NailIssue.objects.select_for_update(of=["self"]).get_for_user(reviewer or actor, issue_id)
    if issue.resolved_at is not None:
        raise ConflictError("nail_issue_resolved", f"NailIssue id={issue_id} has status=resolved, expected open")
    if not note.strip():
        raise InvalidFieldError("note", "resolution_note_required", "note is blank")
    if not photo_ids:
        raise InvalidFieldError("photoIds", "resolution_photo_required", "photoIds is empty")
    get_project_photos(project=issue.project, photo_ids=photo_ids)

    # The two times can come from phones whose clocks differ.
    issue.resolved_at = max(resolved_at, issue.opened_at)
    issue.resolved_by, issue.resolution_note, issue.resolution_photo_ids = actor, note, photo_ids
    issue.save()
    publish_report_change(issue)
    return issue

from uuid import UUID, uuid4

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from nail_reports.models import NailIssue
from nail_reports.services.issues import resolve_issue
from photos.models import Photo
from photos.services.files import store_original
from photos.services.records import create_photo


@transaction.atomic
def resolve_issue_with_upload(*, actor: User, issue_id: UUID, note: str, file: File) -> NailIssue:
    """Add `file` to the project's photos and resolve the issue with it, or do neither."""
    now = timezone.now()
    photo = create_photo(
        actor=actor,
        photo_id=uuid4(),
        project_id=NailIssue.objects.get_for_user(actor, issue_id).project_id,
        category=Photo.Category.AFTER,
        taken_at=now,
        note=note,
        is_imported=True,
    )
    issue = resolve_issue(actor=actor, issue_id=issue_id, note=note, photo_ids=[photo.id], resolved_at=now)
    # The file is written last, because a rollback would not remove it.
    store_original(actor=actor, photo_id=photo.id, file=file)
    return issue

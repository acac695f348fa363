from datetime import datetime
from uuid import UUID

from accounts.models import User
from common.date_limits import EARLIEST_TIMESTAMP, LATEST_TIMESTAMP
from timekeeping.models import TimeEntry
from timekeeping.models.entries import TimeEntryQuerySet


def filter_entries(
    *,
    actor: User,
    user_id: UUID | None = None,
    project_id: UUID | None = None,
    cost_code_id: UUID | None = None,
    status: str | None = None,
    start: datetime = EARLIEST_TIMESTAMP,
    end: datetime = LATEST_TIMESTAMP,
    needs_review: bool = False,
    include_voided: bool = False,
) -> TimeEntryQuerySet:
    """Return the readable entries that overlap the period from `start` to `end` and match the other arguments."""
    values = {"user_id": user_id, "project_id": project_id, "cost_code_id": cost_code_id, "status": status}
    entries = TimeEntry.objects.filter_by_user_access(actor).filter_overlapping(start, end)
    entries = entries.filter(**{name: value for name, value in values.items() if value is not None})
    if needs_review:
        entries = entries.filter_needing_review()
    return entries if include_voided else entries.filter_counted()


def get_entry_with_history(*, actor: User, entry_id: UUID) -> TimeEntry:
    entries = TimeEntry.objects.select_labels().prefetch_related("punches__recorded_by", "revisions__changed_by")
    return entries.get_for_user(actor, entry_id)

"""Change notifications tell open screens what to refetch. They carry no record data and can be lost."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from common.redis_breaker import call_redis_on_commit

CHANGES_GROUP = "changes"


class Topic(StrEnum):
    """Each value is also a cache tag in the app."""

    ALERTS = "alerts"
    COMPANY = "company"
    EXPORTS = "exports"
    FACE_PROFILES = "faceProfiles"
    NAIL_REPORTS = "nailReports"
    PHOTOS = "photos"
    PROJECTS = "projects"
    TICKETS = "tickets"
    TIME_ENTRIES = "timeEntries"
    USERS = "users"


def publish_change(
    topic: Topic, *, company_id: UUID, project_id: UUID | None = None, user_id: UUID | None = None
) -> None:
    """After the commit, notify the subscribers of the company, of `project_id` and of `user_id`."""
    publish_to_scopes(topic, [scope_id for scope_id in (company_id, project_id, user_id) if scope_id is not None])


def publish_to_scopes(topic: Topic, scope_ids: Iterable[UUID]) -> None:
    """Like `publish_change` for any number of company, project and user ids, in one Redis PUBLISH."""
    message = {"type": "change", "topic": topic.value, "scope_ids": [str(scope_id) for scope_id in scope_ids]}
    call_redis_on_commit(lambda: async_to_sync(get_channel_layer().group_send)(CHANGES_GROUP, message))

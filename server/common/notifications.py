"""Change notifications tell open screens what to refetch. They carry no record data and can be lost."""

from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from common.redis_breaker import call_redis_on_commit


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


def get_group_name(topic: Topic, scope_id: UUID) -> str:
    """Return the channel group of `topic` within one company, project or user."""
    return f"{topic}.{scope_id}"


def publish_change(
    topic: Topic, *, company_id: UUID, project_id: UUID | None = None, user_id: UUID | None = None
) -> None:
    """After the commit, notify the subscribers of the company, of `project_id` and of `user_id`."""

    async def send_to_groups() -> None:
        for scope_id in (company_id, project_id, user_id):
            if scope_id is not None:
                message = {"type": "send.change", "topic": topic.value}
                await get_channel_layer("publisher").group_send(get_group_name(topic, scope_id), message)

    call_redis_on_commit(async_to_sync(send_to_groups))

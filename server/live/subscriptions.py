"""Which change notifications a user may receive. A scope id is the id of a company, a project or a user."""

from dataclasses import dataclass

from accounts.models import User
from accounts.permissions import require_active_user
from accounts.roles import Role
from common.notifications import Topic

# The lowest role that receives a topic for the whole company. The default is PM.
COMPANY_SCOPE_ROLES = {Topic.COMPANY: Role.WORKER, Topic.FACE_PROFILES: Role.FOREMAN, Topic.USERS: Role.WORKER}

# The lowest role that receives a topic for its assigned projects.
PROJECT_SCOPE_ROLES = {
    Topic.NAIL_REPORTS: Role.FOREMAN,
    Topic.PHOTOS: Role.WORKER,
    Topic.PROJECTS: Role.WORKER,
    Topic.TICKETS: Role.WORKER,
    Topic.TIME_ENTRIES: Role.FOREMAN,
}


@dataclass(frozen=True)
class Subscription:
    user_id: str
    visible_scope_ids: dict[Topic, set[str]]
    # A change in one of these scopes can alter the user's access.
    access_scope_ids: dict[Topic, set[str]]

    def includes_change(self, topic: Topic, scope_ids: set[str]) -> bool:
        return not scope_ids.isdisjoint(self.visible_scope_ids[topic])

    def is_outdated_by_change(self, topic: Topic, scope_ids: set[str]) -> bool:
        return not scope_ids.isdisjoint(self.access_scope_ids.get(topic, ()))


def load_subscription(user: User) -> Subscription:
    """Return the subscription of `user`; raise `AccessDeniedError` if deactivated or without a company."""
    require_active_user(user)
    company_id, user_id = str(user.get_company_id()), str(user.id)

    access_scope_ids = {Topic.USERS: {user_id}}
    project_ids = set()
    if not user.has_role(Role.PM):
        access_scope_ids[Topic.PROJECTS] = {company_id}
        project_ids = {str(project_id) for project_id in user.assigned_projects.values_list("id", flat=True)}

    def get_visible_scope_ids(topic: Topic) -> set[str]:
        if user.has_role(COMPANY_SCOPE_ROLES.get(topic, Role.PM)):
            return {company_id}
        if user.has_role(PROJECT_SCOPE_ROLES.get(topic, Role.PM)):
            return {user_id, *project_ids}
        return {user_id}

    return Subscription(user_id, {topic: get_visible_scope_ids(topic) for topic in Topic}, access_scope_ids)

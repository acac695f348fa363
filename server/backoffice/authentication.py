from uuid import UUID

from django.contrib.auth.backends import BaseBackend

from accounts.models import User
from accounts.roles import Role


def can_use_office(user: User) -> bool:
    return user.company_id is not None and user.deactivated_at is None and user.has_role(Role.PM)


class OfficeBackend(BaseBackend):
    """Loads a session's user with the company. The session is anonymous once the user is deactivated or demoted."""

    def get_user(self, user_id: UUID) -> User | None:
        user = User.objects.select_related("company").filter(id=user_id).first()
        return user if user is not None and can_use_office(user) else None

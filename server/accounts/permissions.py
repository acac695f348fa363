from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.authentication import get_actor
from accounts.models import User
from accounts.roles import Role
from common.errors import AccessDeniedError


def require_role(actor: User, minimum_role: Role) -> None:
    if not actor.has_role(minimum_role):
        detail = f"user_id={actor.id} has role={actor.role}, expected {minimum_role} or above"
        raise AccessDeniedError("access_denied", detail)


def require_active_user(actor: User) -> None:
    if actor.deactivated_at is not None:
        raise AccessDeniedError("user_deactivated", f"user_id={actor.id} is deactivated")


class IsActiveCompanyMember(BasePermission):
    code = "company_required"
    message = "The user belongs to no company."

    def has_permission(self, request: Request, view: object) -> bool:
        actor = get_actor(request)
        require_active_user(actor)
        return actor.company_id is not None


class IsActiveUser(BasePermission):
    """Also admits a user who has no company yet."""

    def has_permission(self, request: Request, view: object) -> bool:
        require_active_user(get_actor(request))
        return True

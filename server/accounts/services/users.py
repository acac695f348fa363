import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from rest_framework.authtoken.models import Token

from accounts.mail import send_invitation_mail
from accounts.models import OfficeCode, User
from accounts.permissions import require_role
from accounts.roles import Role
from accounts.services.sign_in import normalize_email
from common.database import acquire_advisory_lock, convert_unique_violation, save_changes
from common.errors import ConflictError
from common.notifications import Topic, publish_change

logger = logging.getLogger(__name__)

convert_duplicate_email = convert_unique_violation(
    constraint_name="accounts_user_email_key", field="email", code="email_in_use"
)
convert_duplicate_employee_number = convert_unique_violation(
    constraint_name="unique_employee_number_per_company", field="employeeNumber", code="employee_number_in_use"
)


class ProfileFields(TypedDict, total=False):
    first_name: str
    last_name: str
    phone: str
    language: str


class UserFields(ProfileFields, total=False):
    email: str | None
    role: str
    trade: str
    employee_number: str


def update_profile(*, actor: User, **changes: Unpack[ProfileFields]) -> User:
    save_changes(actor, changes)
    if actor.company_id is not None:
        publish_user_change(actor)
    return actor


@transaction.atomic
def create_user(*, actor: User, **fields: Unpack[UserFields]) -> User:
    """Add a user to the actor's company. One who signed in earlier without a company joins and keeps their token."""
    require_role(actor, Role.ADMIN)
    email = fields["email"] = normalize_email(fields.get("email") or "") or None
    companyless_user = User.objects.select_for_update().filter(company=None, email=email).first() if email else None
    user = companyless_user or User.objects.create()
    _save_user(user, {**fields, "company": actor.get_company(), "is_invitation_pending": email is not None})
    return user


@transaction.atomic
def update_user(*, actor: User, user_id: UUID, **changes: Unpack[UserFields]) -> User:
    user = lock_user_as_admin(actor, user_id)
    if changes.get("role", user.role) != Role.ADMIN:
        require_another_admin(user)

    if "email" in changes:
        email = changes["email"] = normalize_email(changes["email"] or "") or None
        if email != user.email:
            # Signing in with the address before the office entered it leaves an empty account, which would block it.
            User.objects.filter(company=None, email=email).delete()
            save_changes(user, {"is_invitation_pending": email is not None})

    _save_user(user, dict(changes))
    return user


@transaction.atomic
def revoke_access(*, actor: User, user_id: UUID) -> None:
    """Sign a user out everywhere. Items that are still queued on their phone cannot upload until they sign in again."""
    delete_credentials(lock_user_as_admin(actor, user_id))


def delete_credentials(user: User) -> None:
    Token.objects.filter(user=user).delete()
    OfficeCode.objects.filter(user=user).delete()
    # Django ends a user's web sessions when the password column changes.
    user.set_unusable_password()
    user.save(update_fields=["password"])
    publish_user_change(user)


def lock_user_as_admin(actor: User, user_id: UUID) -> User:
    user = User.objects.select_for_update(no_key=True).get_for_user(actor, user_id)
    require_role(actor, Role.ADMIN)
    if user.account_deleted_at is not None:
        raise ConflictError("account_deleted", f"user_id={user.id} deleted their account")
    return user


def require_another_admin(user: User) -> None:
    """Refuse to remove the rights of `user` when they are the company's only active admin."""
    if user.role != Role.ADMIN:
        return

    # Without the lock, two admins could demote each other at the same time.
    acquire_advisory_lock(f"admins:{user.company_id}")
    admins = user.get_company().users.filter_active().filter(role=Role.ADMIN)
    if not admins.exclude(id=user.id).exists():
        raise ConflictError("last_admin", f"user_id={user.id} is the only active admin", {"role": "last_admin"})


def publish_user_change(user: User) -> None:
    publish_change(Topic.USERS, company_id=user.get_company_id(), user_id=user.id)


def send_pending_invitations() -> None:
    """Mail each pending invitation once. An SMTP outage raises, and leaves the rest for the next run."""
    pending_users = User.objects.filter_active().filter(is_invitation_pending=True)
    for user_id in pending_users.values_list("id", flat=True):
        with transaction.atomic():
            # A row lock would make the user's punches wait for the SMTP server.
            acquire_advisory_lock(f"invitation:{user_id}")
            user = pending_users.filter(id=user_id).select_related("company").first()
            if user is None:
                continue
            try:
                send_invitation_mail(user)
            except (SMTPRecipientsRefused, SMTPDataError):
                logger.warning("The SMTP server refused the invitation of user_id=%s", user.id)
            save_changes(user, {"is_invitation_pending": False})


@convert_duplicate_email
@convert_duplicate_employee_number
def _save_user(user: User, changes: dict[str, object]) -> None:
    save_changes(user, changes)
    publish_user_change(user)

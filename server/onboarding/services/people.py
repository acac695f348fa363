from collections.abc import Collection
from typing import Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import EmailCode, OfficeCode, User
from accounts.services import sign_in, users
from accounts.services.users import UserFields
from accounts.tasks import send_pending_invitations
from common.background import enqueue_task
from common.database import save_changes
from faces.models import FaceProfileDeletion
from faces.services import delete_face_profile, reset_face
from projects.services import set_user_projects


@transaction.atomic
def invite_user(
    *, actor: User, assigned_project_ids: Collection[UUID] | None = None, **fields: Unpack[UserFields]
) -> User:
    """Add a user to the company and its projects, and mail an invitation if they have an address."""
    user = users.create_user(actor=actor, **fields)
    _assign_and_notify(actor, user, assigned_project_ids)
    return user


@transaction.atomic
def edit_user(
    *, actor: User, user_id: UUID, assigned_project_ids: Collection[UUID] | None = None, **changes: Unpack[UserFields]
) -> User:
    """Change the given fields. A new email address gets an invitation."""
    user = users.update_user(actor=actor, user_id=user_id, **changes)
    _assign_and_notify(actor, user, assigned_project_ids)
    return user


@transaction.atomic
def deactivate_user(*, actor: User, user_id: UUID) -> User:
    """Block a user and delete their face template. The token stays, so that their phone can upload its queue."""
    user = users.lock_user_as_admin(actor, user_id)
    if user.deactivated_at is None:
        users.require_another_admin(user)
        save_changes(user, {"deactivated_at": timezone.now()})
        OfficeCode.objects.filter(user=user).delete()
        delete_face_profile(user=user, reason=FaceProfileDeletion.Reason.DEACTIVATION, deleted_by=actor)
        users.publish_user_change(user)
    return user


@transaction.atomic
def reactivate_user(*, actor: User, user_id: UUID) -> User:
    user = users.lock_user_as_admin(actor, user_id)
    if user.deactivated_at is not None:
        save_changes(user, {"deactivated_at": None})
        reset_face(actor=actor, user_id=user.id)
        users.publish_user_change(user)
    return user


@transaction.atomic
def delete_account(*, actor: User) -> None:
    """Remove the actor's sign-in, contact details and face template. Their name and time records stay for payroll."""
    actor.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
    if actor.email is not None:
        EmailCode.objects.filter(email=actor.email).delete()
    if actor.company is None:
        actor.delete()
        return

    if actor.company.users.filter_active().exclude(id=actor.id).exists():
        users.require_another_admin(actor)

    now = timezone.now()
    changes = {"email": None, "phone": "", "deactivated_at": actor.deactivated_at or now, "account_deleted_at": now}
    save_changes(actor, changes)
    delete_face_profile(user=actor, reason=FaceProfileDeletion.Reason.ACCOUNT_DELETION, deleted_by=actor)
    users.delete_credentials(actor)


def delete_account_by_email(*, email: str, code: str) -> bool:
    """Delete the account of `email` if `code` is its deletion code, and return whether the address had an account."""
    user = sign_in.verify_deletion_code(email=email, code=code)
    if user is not None:
        delete_account(actor=user)
    return user is not None


def _assign_and_notify(actor: User, user: User, project_ids: Collection[UUID] | None) -> None:
    if project_ids is not None:
        set_user_projects(actor=actor, user_id=user.id, project_ids=project_ids)
    if user.is_invitation_pending:
        enqueue_task(send_pending_invitations)

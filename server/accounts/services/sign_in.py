import logging
import re
import secrets
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac
from rest_framework.authtoken.models import Token

from accounts.mail import CodePurpose, send_code_mail
from accounts.models import EmailCode, Language, OfficeCode, User, UserQuerySet
from accounts.permissions import require_active_user, require_role
from accounts.roles import Role
from common.database import acquire_advisory_lock, save_changes
from common.errors import ConflictError, InvalidFieldError, RateLimitError, UnavailableError
from common.notifications import Topic, publish_change

logger = logging.getLogger(__name__)

EMAIL_CODE_LIFETIME_MIN = 10
MAX_ATTEMPTS_PER_CODE = 5
MAX_SENDS_PER_WINDOW = 5
SEND_WINDOW = timedelta(hours=1)

OFFICE_CODE_LENGTH = 10
OFFICE_CODE_LIFETIME = timedelta(hours=72)
# Until the row is deleted, the code is refused as expired instead of unknown.
EXPIRED_OFFICE_CODE_RETENTION = timedelta(days=30)
# Excludes 0, 1, I, L and O, which readers confuse.
OFFICE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


class IssuedOfficeCode(NamedTuple):
    user: User
    code: str
    expires_at: datetime


def normalize_email(email: str) -> str:
    email = email.strip().lower()
    try:
        # Django's validator accepts some Unicode domains that its mail backends then fail to encode.
        email.rpartition("@")[2].encode("idna")
    except UnicodeError as error:
        raise InvalidFieldError("email", "invalid", "email has a domain with no IDNA encoding") from error
    return email


def send_email_code(
    *, email: str, language: str = Language.ENGLISH, purpose: CodePurpose = CodePurpose.SIGN_IN
) -> None:
    """Mail a code that replaces any earlier one. Known and unknown addresses take the same path."""
    email = normalize_email(email)
    code = f"{secrets.randbelow(1_000_000):06}"
    with transaction.atomic():
        acquire_advisory_lock(f"email_code:{email}")
        send_count = EmailCode.objects.filter(email=email, created_at__gt=timezone.now() - SEND_WINDOW).count()
        if send_count >= MAX_SENDS_PER_WINDOW:
            raise RateLimitError("too_many_codes", f"email was sent {send_count} codes in the last hour")
        email_code = EmailCode.objects.create(email=email, code_hash=_hash_code(code, purpose))

    try:
        send_code_mail(email=email, language=language, purpose=purpose, code=code, lifetime_min=EMAIL_CODE_LIFETIME_MIN)
    except OSError as error:
        logger.exception("Sending a code for purpose=%s failed", purpose)
        # An undelivered code must neither count toward the limit nor replace a delivered one.
        email_code.delete()
        raise UnavailableError("mail_unavailable", "The SMTP server did not accept the message") from error


def verify_code(*, code: str, email: str | None = None, language: str = Language.ENGLISH) -> User:
    """Use up an office code, or the email code of `email`, and return its user. A first sign-in adopts `language`.

    Call this outside any transaction: a rollback would erase the count of failed attempts.
    """
    code = _normalize_code(code)
    if email and len(code) != OFFICE_CODE_LENGTH:
        email = normalize_email(email)
        _consume_email_code(email, code, CodePurpose.SIGN_IN)
        user, _ = User.objects.get_or_create(email=email)
    else:
        user = _consume_office_code(code)

    require_active_user(user)
    # English is the default on both sides, so it never overrides the language that an admin chose in the invitation.
    if user.last_login is None and language != Language.ENGLISH:
        save_changes(user, {"language": language})
    save_changes(user, {"last_login": timezone.now()})
    return user


def sign_out(*, actor: User) -> None:
    Token.objects.filter(user=actor).delete()
    if actor.company_id is not None:
        publish_change(Topic.USERS, company_id=actor.company_id, user_id=actor.id)


def issue_office_code(*, actor: User, user_id: UUID) -> IssuedOfficeCode:
    """Return a code that replaces the user's earlier one. Only its hash is stored."""
    user = User.objects.get_for_user(actor, user_id)
    require_role(actor, Role.ADMIN)
    if user.deactivated_at is not None:
        raise ConflictError("user_inactive", f"user_id={user.id} is deactivated")
    return _replace_office_codes([user])[0]


def issue_office_codes(*, actor: User, users: UserQuerySet) -> list[IssuedOfficeCode]:
    """Like `issue_office_code` for each active user of the actor's company in `users`, in that order."""
    require_role(actor, Role.ADMIN)
    return _replace_office_codes(users.filter_by_user_access(actor).filter_active())


def verify_deletion_code(*, email: str, code: str) -> User | None:
    """Use up the account deletion code of `email`, and return the address's user, even a deactivated one.

    Call this outside any transaction, like `verify_code`.
    """
    email = normalize_email(email)
    _consume_email_code(email, _normalize_code(code), CodePurpose.ACCOUNT_DELETION)
    return User.objects.filter(email=email).first()


def delete_expired_codes() -> None:
    EmailCode.objects.filter(created_at__lt=timezone.now() - SEND_WINDOW).delete()
    OfficeCode.objects.filter(expires_at__lt=timezone.now() - EXPIRED_OFFICE_CODE_RETENTION).delete()


def _replace_office_codes(users: Iterable[User]) -> list[IssuedOfficeCode]:
    expires_at = timezone.now() + OFFICE_CODE_LIFETIME
    issued_codes = [
        IssuedOfficeCode(user, get_random_string(OFFICE_CODE_LENGTH, OFFICE_CODE_ALPHABET), expires_at)
        for user in users
    ]
    OfficeCode.objects.bulk_create(
        [OfficeCode(user=user, code_hash=_hash_code(code), expires_at=expires_at) for user, code, _ in issued_codes],
        update_conflicts=True,
        unique_fields=["user"],
        update_fields=["code_hash", "expires_at"],
    )
    return issued_codes


def _normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def _consume_email_code(email: str, code: str, purpose: CodePurpose) -> None:
    now = timezone.now()
    email_code = EmailCode.objects.filter(email=email).order_by("created_at").last()
    if email_code is None or email_code.used_at is not None:
        raise _create_invalid_code_error()
    if now > email_code.created_at + timedelta(minutes=EMAIL_CODE_LIFETIME_MIN):
        raise InvalidFieldError("code", "code_expired", f"code is older than {EMAIL_CODE_LIFETIME_MIN} minutes")

    # Conditional updates keep the attempt limit and single use exact under concurrent requests.
    row = EmailCode.objects.filter(id=email_code.id)
    with transaction.atomic(durable=True):
        is_counted = row.filter(attempt_count__lt=MAX_ATTEMPTS_PER_CODE).update(attempt_count=F("attempt_count") + 1)
    if not is_counted:
        raise RateLimitError("too_many_attempts", f"code was tried {MAX_ATTEMPTS_PER_CODE} times")
    if not constant_time_compare(email_code.code_hash, _hash_code(code, purpose)):
        raise _create_invalid_code_error()
    if not row.filter(used_at=None).update(used_at=now):
        raise _create_invalid_code_error()


@transaction.atomic
def _consume_office_code(code: str) -> User:
    office_code = OfficeCode.objects.select_for_update().filter(code_hash=_hash_code(code)).first()
    if office_code is None:
        raise _create_invalid_code_error()
    if timezone.now() > office_code.expires_at:
        raise InvalidFieldError("code", "code_expired", f"code expired at {office_code.expires_at.isoformat()}")

    office_code.delete()
    return office_code.user


def _create_invalid_code_error() -> InvalidFieldError:
    return InvalidFieldError("code", "invalid_code", "code is unknown, replaced or already used")


def _hash_code(code: str, purpose: CodePurpose = CodePurpose.SIGN_IN) -> str:
    """Key the hash with `SECRET_KEY`; a plain hash of 6 digits can be reversed from a database dump."""
    return salted_hmac(f"accounts.{purpose}_code", code, algorithm="sha256").hexdigest()

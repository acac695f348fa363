import math
from datetime import datetime
from uuid import UUID

from django.db import models, transaction
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from accounts.models import User, UserQuerySet
from accounts.permissions import require_role
from accounts.roles import Role
from common.errors import AccessDeniedError, ConflictError, NotFoundError
from common.notifications import Topic, publish_change
from faces.models import FaceConsent, FaceProfile, FaceProfileDeletion

MIN_MATCH_SCORE = 0.80
MIN_DUPLICATE_SCORE = 0.85


class FaceStatus(models.TextChoices):
    NOT_ENROLLED = "not_enrolled"
    ENROLLED = "enrolled"
    # The earlier template is gone, so nothing can prove that a new one shows the same person.
    RESET_REQUIRED = "reset_required"


def prefetch_face_records(users: UserQuerySet) -> UserQuerySet:
    """Load each user's face profile, consents and deletions in three queries, without any template."""
    profiles = FaceProfile.objects.defer("template_vector").select_related("duplicate_of")
    return users.prefetch_related(models.Prefetch("face_profile", profiles), "face_consents", "face_profile_deletions")


def get_face_status(user: User) -> FaceStatus:
    if hasattr(user, "face_profile"):
        return FaceStatus.ENROLLED

    latest_deletion = next(iter(user.face_profile_deletions.all()), None)
    if latest_deletion is None or latest_deletion.reason == FaceProfileDeletion.Reason.RESET:
        return FaceStatus.NOT_ENROLLED
    return FaceStatus.RESET_REQUIRED


def was_enrolled_since(*, user: User, since: datetime) -> bool:
    """Return whether `user` has a template or had one after `since`: a later deletion must not void a queued punch."""
    return (
        FaceProfile.objects.filter(user=user).exists()
        or FaceProfileDeletion.objects.filter(user=user, created_at__gte=since).exists()
    )


def get_face_profile(*, actor: User, user_id: UUID) -> FaceProfile:
    user = User.objects.get_for_user(actor, user_id)
    profile = FaceProfile.objects.filter_by_user_access(actor).filter(user=user).first()
    if profile is not None:
        return profile
    if user != actor:
        raise AccessDeniedError("access_denied", f"user_id={actor.id} may read no template of user_id={user.id}")
    raise NotFoundError("not_enrolled", f"user_id={user.id} has no face template")


@sensitive_variables()
@transaction.atomic
def enroll_face(
    *,
    actor: User,
    user_id: UUID,
    template_vector: list[float],
    sample_count: int,
    model_version: int,
    consent_version: int,
    consent_language: str | None = None,
) -> FaceProfile:
    """Store a user's template with the consent that preceded it. An admin who enrolls someone allows any face."""
    user = _lock_user(actor, user_id)
    if user != actor:
        require_role(actor, Role.ADMIN)
    if user.deactivated_at is not None:
        raise ConflictError("user_inactive", f"user_id={user.id} is deactivated")
    if not actor.has_role(Role.ADMIN):
        _require_same_person(user, template_vector)

    FaceConsent.objects.create(
        company_id=user.get_company_id(),
        user=user,
        recorded_by=actor,
        version=consent_version,
        language=consent_language or user.language,
    )
    profile, _ = FaceProfile.objects.update_or_create(
        company_id=user.get_company_id(),
        user=user,
        defaults={
            "template_vector": template_vector,
            "sample_count": sample_count,
            "model_version": model_version,
            "enrolled_at": timezone.now(),
            "duplicate_of_id": _find_duplicate_user_id(user, template_vector),
        },
    )
    _publish_face_change(user)
    return profile


@transaction.atomic
def withdraw_face_consent(*, actor: User, user_id: UUID) -> None:
    """End a user's consent and delete their template. An admin can do so for a user who has no phone."""
    user = _lock_user(actor, user_id)
    if user != actor:
        require_role(actor, Role.ADMIN)
    user.face_consents.filter(withdrawn_at=None).update(withdrawn_at=timezone.now())
    delete_face_profile(user=user, reason=FaceProfileDeletion.Reason.WITHDRAWAL, deleted_by=actor)


@transaction.atomic
def reset_face(*, actor: User, user_id: UUID) -> None:
    """Delete a user's template, if they have one, and allow one new enrollment of any face."""
    user = _lock_user(actor, user_id)
    require_role(actor, Role.ADMIN)
    if get_face_status(user) != FaceStatus.NOT_ENROLLED:
        FaceProfile.objects.filter(user=user).delete()
        _log_deletion(user, FaceProfileDeletion.Reason.RESET, actor)


@transaction.atomic
def dismiss_duplicate_face(*, actor: User, user_id: UUID) -> None:
    """Clear the duplicate mark, after an admin has confirmed that the two users are different people."""
    user = _lock_user(actor, user_id)
    require_role(actor, Role.ADMIN)
    FaceProfile.objects.filter(user=user).update(duplicate_of=None)
    publish_change(Topic.USERS, company_id=user.get_company_id())


@transaction.atomic
def delete_face_profile(*, user: User, reason: FaceProfileDeletion.Reason, deleted_by: User | None) -> None:
    """Delete and log the template of `user`, if there is one. The caller checks the role."""
    deleted_count, _ = FaceProfile.objects.filter(user=user).delete()
    if deleted_count:
        _log_deletion(user, reason, deleted_by)


def _lock_user(actor: User, user_id: UUID) -> User:
    return User.objects.select_for_update(no_key=True).get_for_user(actor, user_id)


def _require_same_person(user: User, template_vector: list[float]) -> None:
    status = get_face_status(user)
    if status == FaceStatus.RESET_REQUIRED:
        raise ConflictError("face_reset_required", f"user_id={user.id} has a deleted template and no admin reset")
    if status == FaceStatus.ENROLLED:
        score = _calculate_cosine_similarity(template_vector, user.face_profile.template_vector)
        if score < MIN_MATCH_SCORE:
            detail = f"templateVector scores under {MIN_MATCH_SCORE} against the template of user_id={user.id}"
            raise ConflictError("face_does_not_match", detail)


def _find_duplicate_user_id(user: User, template_vector: list[float]) -> UUID | None:
    colleague_profiles = FaceProfile.objects.filter(company_id=user.get_company_id()).exclude(user=user)
    scores = [
        (_calculate_cosine_similarity(template_vector, colleague_vector), colleague_id)
        for colleague_id, colleague_vector in colleague_profiles.values_list("user_id", "template_vector")
    ]
    best_score, colleague_id = max(scores, default=(0.0, None))
    return colleague_id if best_score >= MIN_DUPLICATE_SCORE else None


def _calculate_cosine_similarity(first: list[float], second: list[float]) -> float:
    dot_product = sum(a * b for a, b in zip(first, second, strict=True))
    return dot_product / (math.hypot(*first) * math.hypot(*second))


def _log_deletion(user: User, reason: FaceProfileDeletion.Reason, deleted_by: User | None) -> None:
    FaceProfileDeletion.objects.create(
        company_id=user.get_company_id(), user=user, reason=reason, deleted_by=deleted_by
    )
    _publish_face_change(user)


def _publish_face_change(user: User) -> None:
    company_id = user.get_company_id()
    publish_change(Topic.USERS, company_id=company_id, user_id=user.id)
    publish_change(Topic.FACE_PROFILES, company_id=company_id, user_id=user.id)

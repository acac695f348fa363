from typing import Self

from django.db import models

from accounts.models import Company, Language, User
from accounts.querysets import CompanyQuerySet
from accounts.roles import Role
from common.encrypted_fields import EncryptedJSONField
from common.models import BaseModel
from projects.models import Project


class FaceProfileQuerySet(CompanyQuerySet["FaceProfile"]):
    def filter_by_user_access(self, user: User) -> Self:
        """Return the user's own profile and, for a foreman or above, those of their active projects' crews."""
        profiles = super().filter_by_user_access(user)
        if not user.has_role(Role.FOREMAN):
            return profiles.filter(user=user)

        project_ids = user.assigned_projects.filter(closed_at=None).values("id")
        crew_ids = Project.objects.filter(id__in=project_ids).values("assigned_users")
        return profiles.filter(models.Q(user=user) | models.Q(user__in=crew_ids))


class FaceProfile(BaseModel):
    """Exists only while its user is enrolled."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="face_profiles")
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="face_profile")
    template_vector = EncryptedJSONField()
    sample_count = models.PositiveSmallIntegerField()
    model_version = models.PositiveSmallIntegerField()
    enrolled_at = models.DateTimeField()
    # The colleague whose template this one resembled at enrollment.
    duplicate_of = models.ForeignKey(User, null=True, blank=True, on_delete=models.SET_NULL, related_name="+")

    objects = FaceProfileQuerySet.as_manager()


class FaceConsentQuerySet(CompanyQuerySet["FaceConsent"]):
    pass


class FaceConsent(BaseModel):
    """The consent text that `user` accepted at `created_at`, on the phone where `recorded_by` was signed in."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="face_consents")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="face_consents")
    recorded_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    version = models.PositiveSmallIntegerField()
    language = models.CharField(max_length=2, choices=Language)
    withdrawn_at = models.DateTimeField(null=True, blank=True)

    objects = FaceConsentQuerySet.as_manager()

    class Meta:
        ordering = ["-created_at"]


class FaceProfileDeletionQuerySet(CompanyQuerySet["FaceProfileDeletion"]):
    pass


class FaceProfileDeletion(BaseModel):
    """The destruction log that biometric law requires. A user's latest row decides whether they may enroll again."""

    class Reason(models.TextChoices):
        WITHDRAWAL = "withdrawal"
        RESET = "reset"
        DEACTIVATION = "deactivation"
        ACCOUNT_DELETION = "account_deletion"
        RETENTION = "retention"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="face_profile_deletions")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="face_profile_deletions")
    deleted_by = models.ForeignKey(User, null=True, blank=True, on_delete=models.PROTECT, related_name="+")
    reason = models.CharField(max_length=20, choices=Reason)

    objects = FaceProfileDeletionQuerySet.as_manager()

    class Meta:
        ordering = ["-created_at"]

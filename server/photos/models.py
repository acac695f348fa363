from typing import Self

from django.db import models
from django.utils.translation import pgettext_lazy

from accounts.models import Company, User
from accounts.querysets import CompanyQuerySet
from accounts.roles import Role
from common.models import BaseModel
from projects.models import Project

MAX_NOTE_LENGTH = 1000


def build_file_path(photo: "Photo", file_name: str) -> str:
    return f"photos/{photo.project_id}/{photo.id}/{file_name}"


class PhotoQuerySet(CompanyQuerySet["Photo"]):
    def filter_by_user_access(self, user: User) -> Self:
        photos = super().filter_by_user_access(user)
        return photos if user.has_role(Role.PM) else photos.filter(project__assigned_users=user)

    def exclude_discarded(self) -> Self:
        return self.filter(is_discarded=False)


class Photo(BaseModel):
    """The row arrives through the sync queue, and its files follow in separate requests."""

    class Category(models.TextChoices):
        PROGRESS = "progress", pgettext_lazy("photo category", "Progress")
        ISSUE = "issue", pgettext_lazy("photo category", "Issue")
        SAFETY = "safety", pgettext_lazy("photo category", "Safety")
        DELIVERY = "delivery", pgettext_lazy("photo category", "Delivery")
        BEFORE = "before", pgettext_lazy("photo category", "Before")
        AFTER = "after", pgettext_lazy("photo category", "After")
        OTHER = "other", pgettext_lazy("photo category", "Other")

    class SyncState(models.TextChoices):
        PENDING = "pending"
        SYNCED = "synced"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="photos", db_index=False)
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="photos", db_index=False)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="photos")
    category = models.CharField(max_length=10, choices=Category)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    taken_at = models.DateTimeField()
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)
    # A library photo with no EXIF time. `taken_at` is then the time of the import.
    is_imported = models.BooleanField(default=False)
    # The author deleted the original before it arrived. The row stays, because a report or a ticket can link it.
    is_discarded = models.BooleanField(default=False)

    shapes = models.JSONField(default=list, blank=True)
    # The phone's id for one version of `shapes`. It pairs the flattened file with that version.
    annotation_id = models.UUIDField(null=True, blank=True)
    annotated_by = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )

    original = models.FileField(upload_to=build_file_path, max_length=200, blank=True)
    # Of the uploaded bytes, which identifies a repeated upload even when the stored file was converted.
    upload_sha256 = models.CharField(max_length=64, blank=True)
    width = models.PositiveSmallIntegerField(null=True, blank=True)
    height = models.PositiveSmallIntegerField(null=True, blank=True)
    annotated = models.FileField(upload_to=build_file_path, max_length=200, blank=True)
    thumbnail = models.FileField(upload_to=build_file_path, max_length=200, blank=True)
    # Increases whenever the thumbnail's source changes, so that clients can use it in a cache key.
    image_version = models.PositiveIntegerField(default=0)

    objects = PhotoQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="photos_by_company", fields=["company", "-taken_at", "-id"]),
            models.Index(name="photos_by_project", fields=["project", "-taken_at", "-id"]),
            models.Index(name="photos_by_category", fields=["project", "category", "-taken_at", "-id"]),
        ]

    @property
    def sync_state(self) -> "Photo.SyncState":
        has_all_files = self.original and (self.annotated or not self.shapes)
        return self.SyncState.SYNCED if has_all_files or self.is_discarded else self.SyncState.PENDING

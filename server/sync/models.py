from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import Company, User
from common.models import BaseModel
from projects.models import Project
from timekeeping.models import TimeEntry
from timekeeping.models.querysets import OwnRecordQuerySet

MALFORMED_ITEM_CODES = ("invalid_input", "unknown_item_type")


class SyncItemQuerySet(OwnRecordQuerySet["SyncItem"]):
    def filter_rejections(self) -> "SyncItemQuerySet":
        """Return the items that were rejected on arrival, resolved or not."""
        return self.exclude(code="")

    def filter_unresolved(self) -> "SyncItemQuerySet":
        return self.filter_rejections().filter(resolved_at=None)


class SyncItem(BaseModel):
    """The stored result of one uploaded queue item."""

    class State(models.TextChoices):
        SYNCED = "synced"
        REJECTED = "rejected"

    class Resolution(models.TextChoices):
        APPLIED = "applied"
        DISMISSED = "dismissed"
        SUPERSEDED = "superseded"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+", db_index=False)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="sync_items", db_index=False)
    # The phone's id for the item, or a hash of the payload when it has no valid id.
    item_id = models.UUIDField()
    # Blank when the payload names no registered type.
    type = models.CharField(max_length=40, blank=True)
    device_id = models.CharField(max_length=200)
    device_sent_at = models.DateTimeField()
    received_at = models.DateTimeField()
    # The `item_id` of each earlier rejection that this item superseded.
    superseded_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    # The remaining fields are set only for a rejection.
    code = models.CharField(max_length=60, blank=True)
    detail = models.TextField(blank=True)
    # ASCII-escaped JSON text, because jsonb cannot hold NUL, a lone surrogate or a non-finite number.
    payload = models.TextField(blank=True)
    device_created_at = models.DateTimeField(null=True, blank=True)
    # The time that the item would take if a PM applied it.
    occurred_at = models.DateTimeField(null=True, blank=True)
    worker = models.ForeignKey(User, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False)
    project = models.ForeignKey(
        Project, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    entry = models.ForeignKey(
        TimeEntry, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    distance_m = models.FloatField(null=True, blank=True)
    face_score = models.FloatField(null=True, blank=True)
    resolution = models.CharField(max_length=10, choices=Resolution, blank=True)
    resolved_at = models.DateTimeField(null=True, blank=True)
    resolved_by = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    resolution_reason = models.TextField(blank=True)

    objects = SyncItemQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(name="unique_sync_item_per_user", fields=["user", "item_id"])]
        indexes = [
            models.Index(
                name="rejected_sync_items", fields=["company", "resolved_at", "created_at"], condition=~Q(code="")
            ),
            models.Index(name="rejected_sync_items_by_age", fields=["company", "created_at"], condition=~Q(code="")),
        ]

    @property
    def sync_state(self) -> "SyncItem.State":
        is_applied = not self.code or self.resolution in (self.Resolution.APPLIED, self.Resolution.SUPERSEDED)
        return self.State.SYNCED if is_applied else self.State.REJECTED

    @property
    def can_apply(self) -> bool:
        return self.resolved_at is None and self.code not in MALFORMED_ITEM_CODES

    def set_resolution(self, resolution: "SyncItem.Resolution", reviewer: User | None = None, reason: str = "") -> None:
        self.resolution = resolution
        self.resolved_at = timezone.now()
        self.resolved_by = reviewer
        self.resolution_reason = reason

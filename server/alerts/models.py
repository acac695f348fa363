from datetime import timedelta
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import Company, User
from accounts.querysets import CompanyQuerySet
from accounts.roles import Role
from common.models import BaseModel
from projects.models import Project

# An older alert is neither counted as unread nor resolved, which bounds the rows that those queries scan.
ACTIVE_PERIOD = timedelta(days=30)


class AlertType(models.TextChoices):
    LATE_CLOCK_IN = "late_clock_in"
    APPROACHING_OVERTIME = "approaching_overtime"
    OUTSIDE_FENCE_ATTEMPT = "outside_fence_attempt"
    FACE_MISMATCH = "face_mismatch"
    MISSED_CLOCK_OUT = "missed_clock_out"


class AlertRuleQuerySet(CompanyQuerySet["AlertRule"]):
    def filter_by_user_access(self, user: User) -> Self:
        return super().filter_by_user_access(user) if user.has_role(Role.PM) else self.none()


class AlertRule(BaseModel):
    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="alert_rules")
    # Null for the company's rule, which applies to every project without a rule of the same type.
    project = models.ForeignKey(Project, null=True, blank=True, on_delete=models.CASCADE, related_name="alert_rules")
    type = models.CharField(max_length=30, choices=AlertType)
    threshold_min = models.PositiveSmallIntegerField(default=0)
    # Empty means every PM and admin.
    recipient_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    enabled = models.BooleanField(default=True)

    objects = AlertRuleQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_alert_rule_per_scope", fields=["company", "type", "project"], nulls_distinct=False
            )
        ]


class AlertQuerySet(CompanyQuerySet["Alert"]):
    def filter_by_user_access(self, user: User) -> Self:
        if not user.has_role(Role.PM):
            return self.none()
        is_recipient = models.Q(recipient_ids=[]) | models.Q(recipient_ids__contains=[user.id])
        return super().filter_by_user_access(user).filter(is_recipient)

    def filter_active(self) -> Self:
        return self.filter(_get_active_condition())

    def filter_unread(self, user: User) -> Self:
        return self.filter_by_user_access(user).filter(_get_unread_condition(user))

    def select_details(self, reader: User) -> Self:
        """Load what an alert's text needs, and annotate `is_unread` for `reader`."""
        return self.select_related("user", "project").annotate(is_unread=_get_unread_condition(reader))

    def mark_read(self, reader: User) -> int:
        """Atomically add `reader.id` to `read_by` where it is absent; return the updated row count."""
        reader_ids = models.Func(models.F("read_by"), models.Value(reader.id), function="array_append")
        return self.exclude(read_by__contains=[reader.id]).update(read_by=reader_ids)


def _get_active_condition() -> models.Q:
    return models.Q(resolved_at=None, created_at__gt=timezone.now() - ACTIVE_PERIOD)


def _get_unread_condition(user: User) -> models.Q:
    return _get_active_condition() & ~models.Q(read_by__contains=[user.id])


class Alert(BaseModel):
    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="alerts")
    rule = models.ForeignKey(AlertRule, null=True, on_delete=models.SET_NULL, related_name="alerts")
    type = models.CharField(max_length=30, choices=AlertType)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="alerts")
    # Null only for a face mismatch that names no project.
    project = models.ForeignKey(Project, null=True, blank=True, on_delete=models.PROTECT, related_name="alerts")
    # Not a foreign key, because `timekeeping` is a higher layer.
    time_entry_id = models.UUIDField(null=True, blank=True)
    # Identifies the event within `user` and `type`: a day, a week, an entry or an attempt.
    deduplication_key = models.CharField(max_length=80)
    parameters = models.JSONField(default=dict)
    occurred_at = models.DateTimeField()
    # Start of the day that a late alert covers, in the project's zone.
    period_start = models.DateTimeField(null=True, blank=True)
    resolved_at = models.DateTimeField(null=True, blank=True)

    # Copied from the rule when the alert fires. Empty means every PM and admin.
    recipient_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    read_by = ArrayField(models.UUIDField(), default=list, blank=True)

    objects = AlertQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["company", "-created_at", "-id"])]
        constraints = [
            models.UniqueConstraint(name="unique_alert_per_event", fields=["user", "type", "deduplication_key"])
        ]


class DigestStateQuerySet(CompanyQuerySet["DigestState"]):
    pass


class DigestState(BaseModel):
    """When a recipient last got an email digest. Its row lock serializes overlapping runs."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+")
    recipient = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    last_sent_at = models.DateTimeField(null=True, blank=True)
    # The recent alerts that were unread at `last_sent_at`. Each was in that digest or in an earlier one.
    emailed_alert_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    objects = DigestStateQuerySet.as_manager()


class LateCheckStateQuerySet(CompanyQuerySet["LateCheckState"]):
    pass


class LateCheckState(BaseModel):
    """When the late check last ran for a company, so that the next run covers an outage."""

    company = models.OneToOneField(Company, on_delete=models.PROTECT, related_name="+")
    last_checked_at = models.DateTimeField()

    objects = LateCheckStateQuerySet.as_manager()

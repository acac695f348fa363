from django.db import models
from django.db.models import Q

from accounts.models import Company, User
from common.models import BaseModel
from projects.models import Project
from timekeeping.models.entries import TimeEntry
from timekeeping.models.querysets import CrewRecordQuerySet, OwnRecordQuerySet
from timekeeping.worked_time import AUTO_CLOSE_DURATION


class HelpRequestQuerySet(CrewRecordQuerySet["HelpRequest"]):
    pass


class HelpRequest(BaseModel):
    """An "Ask my foreman" request. Crew status shows it until the worker's entries answer it."""

    class PunchType(models.TextChoices):
        CLOCK_IN = "clock_in"
        CLOCK_OUT = "clock_out"

    class Cause(models.TextChoices):
        NO_FIX = "no_fix"
        OUTSIDE_FENCE = "outside_fence"
        FACE_MISMATCH = "face_mismatch"
        NOT_ENROLLED = "not_enrolled"
        OTHER = "other"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="help_requests")
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="help_requests", db_index=False)
    punch_type = models.CharField(max_length=10, choices=PunchType)
    cause = models.CharField(max_length=15, choices=Cause)
    first_attempt_at = models.DateTimeField()
    # Set 14 hours after the attempt, when an unanswered request becomes a correction request.
    is_expired = models.BooleanField(default=False)

    objects = HelpRequestQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["project", "first_attempt_at"]),
            models.Index(name="unexpired_help_requests", fields=["first_attempt_at"], condition=Q(is_expired=False)),
        ]

    def is_answered_by(self, entries: list[TimeEntry]) -> bool:
        """Decide from the worker's `entries` in time order, since a request can arrive after the punch it asked for."""
        attempted_at = self.first_attempt_at
        if self.punch_type == self.PunchType.CLOCK_OUT:
            started_entries = [entry for entry in entries if entry.in_at <= attempted_at]
            return bool(started_entries) and not started_entries[-1].accepts_punches

        shift_entries = [entry for entry in entries if entry.in_at < attempted_at + AUTO_CLOSE_DURATION]
        return any(
            entry.in_at >= attempted_at
            or (entry.project_id == self.project_id and (entry.out_at is None or entry.out_at > attempted_at))
            for entry in shift_entries
        )


class CorrectionRequestQuerySet(OwnRecordQuerySet["CorrectionRequest"]):
    def filter_unresolved(self) -> "CorrectionRequestQuerySet":
        return self.filter(resolved_at=None)


class CorrectionRequest(BaseModel):
    """A "Report a problem" message about an entry, or about a day that has none."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+", db_index=False)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="correction_requests")
    entry = models.ForeignKey(
        TimeEntry, null=True, blank=True, on_delete=models.PROTECT, related_name="correction_requests"
    )
    date = models.DateField()
    message = models.TextField()
    resolved_at = models.DateTimeField(null=True, blank=True)
    resolved_by = models.ForeignKey(User, null=True, blank=True, on_delete=models.PROTECT, related_name="+")
    resolution_reason = models.TextField(blank=True)

    objects = CorrectionRequestQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["company", "resolved_at", "created_at"]),
            models.Index(fields=["company", "created_at"]),
        ]


class WeekSignOffQuerySet(OwnRecordQuerySet["WeekSignOff"]):
    pass


class WeekSignOff(BaseModel):
    """A "My hours are correct" confirmation. A change to the week's hours deletes it."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="week_sign_offs", db_index=False)
    week_start = models.DateField()

    objects = WeekSignOffQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(name="unique_sign_off_per_week", fields=["user", "week_start"])]

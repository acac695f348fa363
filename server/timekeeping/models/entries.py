from datetime import datetime
from typing import TYPE_CHECKING, Self

import pgtrigger
from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import F, Func, Q
from django.utils import timezone

from accounts.models import Company, User
from accounts.querysets import CompanyQuerySet
from common.models import BaseModel
from projects.models import CostCode, Project
from timekeeping.models.fields import BreakListField
from timekeeping.models.querysets import CrewRecordQuerySet
from timekeeping.worked_time import MAX_ENTRY_DURATION, calculate_worked_minutes, get_open_entry_end

if TYPE_CHECKING:
    from timekeeping.models.evidence import Punch

OVERLAP_CONSTRAINT_NAME = "time_entries_do_not_overlap"


class Flag(models.TextChoices):
    LATE_CLOCK_IN = "late_clock_in"
    LATE_SYNC = "late_sync"
    CLOCK_SKEW = "clock_skew"
    MOCK_LOCATION = "mock_location"
    OUTSIDE_FENCE_CLOCK_OUT = "outside_fence_clock_out"
    RECORDED_BY_FOREMAN = "recorded_by_foreman"
    AUTO_CLOSED = "auto_closed"
    OPEN_BREAK = "open_break"
    SHORT_MEAL = "short_meal"


BLOCKING_FLAGS = [flag.value for flag in Flag if flag not in (Flag.LATE_CLOCK_IN, Flag.LATE_SYNC)]
NEEDS_REVIEW_CONDITION = Q(flags__overlap=BLOCKING_FLAGS, status__in=["closed", "edited"], voided_at=None)


class TimeEntryQuerySet(CrewRecordQuerySet["TimeEntry"]):
    def filter_counted(self) -> Self:
        """Exclude voided entries."""
        return self.filter(voided_at=None)

    def filter_open(self) -> Self:
        return self.filter(out_at=None)

    def filter_overlapping(self, start: datetime, end: datetime) -> Self:
        """Return the entries that start in, or extend into, the half-open period from `start` to `end`."""
        return self.filter(
            Q(in_at__gte=start) | Q(out_at__gt=start) | Q(out_at=None),
            # The lower bound keeps the index scan independent of the length of the company's history.
            in_at__gt=start - MAX_ENTRY_DURATION,
            in_at__lt=end,
        )

    def filter_needing_review(self) -> Self:
        return self.filter(NEEDS_REVIEW_CONDITION)

    def filter_awaiting_approval(self) -> Self:
        return self.filter(status__in=[TimeEntry.Status.CLOSED, TimeEntry.Status.EDITED])

    def select_labels(self) -> Self:
        return self.select_related("user", "project", "cost_code")

    def lock_rows(self) -> Self:
        """Lock the entries, and load the related rows that a change reads."""
        return self.select_labels().select_related("user__company").select_for_update(of=["self"], no_key=True)


class TimeEntry(BaseModel):
    class Status(models.TextChoices):
        OPEN = "open"
        CLOSED = "closed"
        EDITED = "edited"
        APPROVED = "approved"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="time_entries", db_index=False)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="time_entries", db_index=False)
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="time_entries", db_index=False)
    cost_code = models.ForeignKey(CostCode, null=True, blank=True, on_delete=models.PROTECT, related_name="+")
    in_at = models.DateTimeField()
    out_at = models.DateTimeField(null=True, blank=True)
    breaks = BreakListField(default=list, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.OPEN)
    flags = ArrayField(models.CharField(max_length=30, choices=Flag), default=list, blank=True)
    # Minutes after the shift start; 0 unless the entry has the `late_clock_in` flag.
    late_minutes = models.PositiveSmallIntegerField(default=0)
    edit_reason = models.TextField(blank=True)
    edited_by = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    voided_at = models.DateTimeField(null=True, blank=True)
    # Incremented by every punch and revision, for optimistic concurrency.
    version = models.PositiveIntegerField(default=1)

    objects = TimeEntryQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["company", "in_at"]),
            models.Index(fields=["project", "in_at"]),
            models.Index(fields=["user", "in_at"]),
            models.Index(name="open_time_entries", fields=["user"], condition=Q(out_at=None)),
            models.Index(name="time_entries_to_review", fields=["company", "in_at"], condition=NEEDS_REVIEW_CONDITION),
            # Without it, each export scans the whole table for unapproved edits.
            models.Index(name="edited_time_entries", fields=["id"], condition=Q(status="edited")),
        ]
        constraints = [
            # An open entry's range has no upper bound, so this also forbids a second open entry.
            ExclusionConstraint(
                name=OVERLAP_CONSTRAINT_NAME,
                expressions=[
                    ("user", RangeOperators.EQUAL),
                    (
                        Func("in_at", "out_at", function="TSTZRANGE", output_field=DateTimeRangeField()),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                condition=Q(voided_at=None),
                deferrable=models.Deferrable.IMMEDIATE,
            ),
            models.CheckConstraint(name="time_entry_ends_after_start", condition=Q(out_at__gte=F("in_at"))),
        ]

    @property
    def worked_minutes(self) -> int:
        if self.voided_at is not None:
            return 0
        out_at = self.out_at or get_open_entry_end(self.in_at, timezone.now())
        return calculate_worked_minutes(self.in_at, out_at, self.breaks)

    @property
    def has_blocking_flag(self) -> bool:
        return any(flag in BLOCKING_FLAGS for flag in self.flags)

    @property
    def is_awaiting_approval(self) -> bool:
        return self.voided_at is None and self.status in (self.Status.CLOSED, self.Status.EDITED)

    @property
    def needs_review(self) -> bool:
        return self.is_awaiting_approval and self.has_blocking_flag

    @property
    def is_provisional(self) -> bool:
        """Whether the entry was auto-closed and no person has edited or approved it."""
        return Flag.AUTO_CLOSED in self.flags and self.edited_by_id is None and self.is_awaiting_approval

    @property
    def accepts_punches(self) -> bool:
        return self.out_at is None or self.is_provisional

    @property
    def is_on_break(self) -> bool:
        return bool(self.breaks) and self.breaks[-1].end is None

    @property
    def clock_in_punch(self) -> "Punch | None":
        return self._find_last_punch("clock_in")

    @property
    def clock_out_punch(self) -> "Punch | None":
        return self._find_last_punch("clock_out")

    def set_flag(self, flag: Flag, is_set: bool = True) -> None:
        flags = {*self.flags, flag} if is_set else set(self.flags) - {flag}
        self.flags = [value for value in Flag.values if value in flags]

    def _find_last_punch(self, punch_type: str) -> "Punch | None":
        punches = [punch for punch in self.punches.all() if punch.type == punch_type]
        return max(punches, key=lambda punch: punch.created_at, default=None)


class TimeEntryRevisionQuerySet(CompanyQuerySet["TimeEntryRevision"]):
    def filter_by_user_access(self, user: User) -> Self:
        return self.filter(entry__in=TimeEntry.objects.filter_by_user_access(user))


class TimeEntryRevision(BaseModel):
    class Action(models.TextChoices):
        ADDED = "added"
        EDITED = "edited"
        VOIDED = "voided"
        APPROVED = "approved"
        AUTO_CLOSED = "auto_closed"
        AUTO_CLOSE_REPLACED = "auto_close_replaced"
        PUNCH_APPLIED = "punch_applied"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+", db_index=False)
    entry = models.ForeignKey(TimeEntry, on_delete=models.PROTECT, related_name="revisions", db_index=False)
    # The entry's version after the change.
    version = models.PositiveIntegerField()
    action = models.CharField(max_length=20, choices=Action)
    # Null for an auto-close.
    changed_by = models.ForeignKey(User, null=True, blank=True, on_delete=models.PROTECT, related_name="+")
    reason = models.TextField(blank=True)
    before = models.JSONField(null=True, blank=True)
    after = models.JSONField()

    objects = TimeEntryRevisionQuerySet.as_manager()

    class Meta:
        ordering = ["version"]
        constraints = [models.UniqueConstraint(name="unique_revision_per_version", fields=["entry", "version"])]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]

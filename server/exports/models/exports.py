from datetime import datetime
from functools import cached_property
from typing import Self

import pgtrigger
from django.db import models
from django.db.models import Count, Min, Q, Window
from django.utils import timezone

from accounts.models import Company, User
from accounts.querysets import CompanyQuerySet
from accounts.roles import Role
from common.models import BaseModel
from exports.messages import format_error_message
from exports.models.integrations import Format, Target
from exports.periods import Period, merge_periods

MINIMUM_ROLES: dict[str, Role] = {Target.PAYROLL: Role.ADMIN, Target.ACCOUNTING: Role.PM, Target.PM: Role.PM}


def list_permitted_targets(user: User) -> list[Target]:
    return [target for target in Target if user.has_role(MINIMUM_ROLES[target])]


def get_storage_path(export: "Export", file_name: str) -> str:
    return f"exports/{export.company_id}/{export.id}/{file_name}"


class ExportQuerySet(CompanyQuerySet["Export"]):
    def filter_by_user_access(self, user: User) -> Self:
        return super().filter_by_user_access(user).filter(target__in=list_permitted_targets(user))

    def filter_built(self) -> Self:
        return self.exclude(built_at=None)

    def filter_due(self) -> Self:
        return self.filter(next_attempt_at__lte=timezone.now())

    def select_history(self) -> Self:
        """Return the newest first, with what a list shows."""
        exports = self.select_related("requested_by").order_by("-created_at", "-id")
        return exports.annotate(manual_adjustment_count=Count("manual_adjustments"))

    def list_exported_periods(self, company: Company, target: str) -> list[Period]:
        """Return the disjoint periods, in date order, that the built files of `target` cover.

        A file covers the days up to its period's end, from the earliest start of any export before it.
        """
        exports = self.filter(company=company, target=target).filter_built()
        first_day = Window(Min("period_start"), order_by=["built_at", "-period_start"])
        return merge_periods(Period(start, end) for start, end in exports.values_list(first_day, "period_end"))


class Export(BaseModel):
    """One file: built once, then delivered in as many attempts as it takes."""

    class Status(models.TextChoices):
        QUEUED = "queued"
        SENT = "sent"
        FAILED = "failed"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="exports", db_index=False)
    requested_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    target = models.CharField(max_length=10, choices=Target)
    format = models.CharField(max_length=20, choices=Format)
    period_start = models.DateField()
    period_end = models.DateField()

    status = models.CharField(max_length=10, choices=Status, default=Status.QUEUED)
    error_code = models.CharField(max_length=30, blank=True)
    error_parameters = models.JSONField(default=dict, blank=True)
    # When the next build or delivery is due. Null if no work is left, or if only a person can restart it.
    next_attempt_at = models.DateTimeField(null=True, blank=True, default=timezone.now)
    failure_count = models.PositiveSmallIntegerField(default=0)
    sent_at = models.DateTimeField(null=True, blank=True)
    # True if the status became sent with no destination set, so the file was not delivered.
    is_download_only = models.BooleanField(default=False)

    built_at = models.DateTimeField(null=True, blank=True)
    file = models.FileField(upload_to=get_storage_path, max_length=200, blank=True)
    file_name = models.CharField(max_length=80, blank=True)
    sha256 = models.CharField(max_length=64, blank=True)
    held_worker_count = models.PositiveIntegerField(default=0)

    objects = ExportQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["company", "created_at"]),
            models.Index(name="due_exports", fields=["next_attempt_at"], condition=~Q(next_attempt_at=None)),
        ]
        triggers = [
            pgtrigger.Protect(name="no_delete", operation=pgtrigger.Delete),
            pgtrigger.Protect(
                name="immutable_file",
                operation=pgtrigger.Update,
                condition=pgtrigger.Condition("""
                    OLD.built_at IS NOT NULL
                    AND (NEW.built_at, NEW.file, NEW.sha256, NEW.period_start, NEW.period_end)
                    IS DISTINCT FROM (OLD.built_at, OLD.file, OLD.sha256, OLD.period_start, OLD.period_end)
                """),
            ),
        ]

    @property
    def period(self) -> Period:
        return Period(self.period_start, self.period_end)

    @property
    def next_retry_at(self) -> datetime | None:
        return self.next_attempt_at if self.status == self.Status.FAILED else None

    @property
    def error_message(self) -> str | None:
        return format_error_message(self.error_code, self.error_parameters) if self.error_code else None

    @cached_property
    def manual_adjustment_count(self) -> int:
        """`select_history` fills this in for a list."""
        return self.manual_adjustments.count()

    def read_file(self) -> bytes:
        with self.file.open("rb") as file:
            return file.read()

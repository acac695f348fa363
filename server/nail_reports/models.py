from decimal import Decimal
from typing import Self

import pgtrigger
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils.translation import pgettext_lazy

from accounts.models import Company, User
from accounts.querysets import CompanyQuerySet, ModelT
from accounts.roles import Role
from common.models import BaseModel
from projects.models import Project

MAX_LOCATION_LENGTH = 120
MAX_NOTES_LENGTH = 4000
MAX_FASTENER_LENGTH = 80
MAX_ITEM_NOTE_LENGTH = 500
MAX_RESOLUTION_NOTE_LENGTH = 1000
MAX_ITEM_COUNT = 100
MAX_PHOTO_COUNT = 6
MIN_SPACING_IN = Decimal("0.25")
MAX_SPACING_IN = Decimal(96)


class ProjectRecordQuerySet(CompanyQuerySet[ModelT]):
    def filter_by_user_access(self, user: User) -> Self:
        records = super().filter_by_user_access(user)
        if user.has_role(Role.PM):
            return records
        return records.filter(project__assigned_users=user) if user.has_role(Role.FOREMAN) else records.none()


class NailReportQuerySet(ProjectRecordQuerySet["NailReport"]):
    def select_details(self) -> Self:
        items = NailItem.objects.select_related("issue__resolved_by")
        return self.select_related("company", "project", "author").prefetch_related(models.Prefetch("items", items))


class NailReport(BaseModel):
    class Status(models.TextChoices):
        DRAFT = "draft", pgettext_lazy("nail report status", "Draft")
        SUBMITTED = "submitted", pgettext_lazy("nail report status", "Submitted")

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="nail_reports", db_index=False)
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="nail_reports", db_index=False)
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="nail_reports")
    # Assigned at submission, so that a deleted draft leaves no gap in the project's sequence.
    number = models.PositiveIntegerField(null=True, blank=True)
    location = models.CharField(max_length=MAX_LOCATION_LENGTH, blank=True)
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.DRAFT)
    updated_at = models.DateTimeField()
    submitted_at = models.DateTimeField(null=True, blank=True)

    objects = NailReportQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="nail_reports_by_company", fields=["company", "-updated_at", "-id"]),
            models.Index(name="nail_reports_by_project", fields=["project", "-updated_at", "-id"]),
        ]
        constraints = [
            models.UniqueConstraint(name="unique_nail_report_number_per_project", fields=["project", "number"]),
            models.CheckConstraint(
                name="submitted_nail_report_has_number_and_time",
                condition=Q(status="draft") | Q(number__isnull=False, submitted_at__isnull=False),
            ),
        ]
        triggers = [
            pgtrigger.Protect(
                name="lock_submitted_report",
                operation=pgtrigger.Update | pgtrigger.Delete,
                condition=pgtrigger.Q(old__status="submitted"),
            )
        ]

    @property
    def issues(self) -> list["NailIssue"]:
        """In item order. It makes no query after `select_details`."""
        return [item.issue for item in self.items.all() if hasattr(item, "issue")]

    @property
    def open_issue_count(self) -> int:
        return sum(issue.resolved_at is None for issue in self.issues)


class NailItem(BaseModel):
    """One measurement. In a draft, the fastener, spacings and result can still be empty."""

    class Assembly(models.TextChoices):
        WALL = "wall", pgettext_lazy("assembly", "Wall")
        ROOF = "roof", pgettext_lazy("assembly", "Roof")
        FLOOR = "floor", pgettext_lazy("assembly", "Floor")
        SHEAR_WALL = "shear_wall", pgettext_lazy("assembly", "Shear wall")

    class SpacingType(models.TextChoices):
        EDGE = "edge", pgettext_lazy("spacing type", "Edge")
        FIELD = "field", pgettext_lazy("spacing type", "Field")

    class Result(models.TextChoices):
        PASS = "pass", pgettext_lazy("nail item result", "Pass")
        FAIL = "fail", pgettext_lazy("nail item result", "Fail")

    report = models.ForeignKey(NailReport, on_delete=models.CASCADE, related_name="items", db_index=False)
    # Starts at 1.
    number = models.PositiveSmallIntegerField()
    assembly = models.CharField(max_length=10, choices=Assembly)
    spacing_type = models.CharField(max_length=5, choices=SpacingType)
    fastener = models.CharField(max_length=MAX_FASTENER_LENGTH, blank=True)
    # Four decimal places hold sixteenths of an inch exactly.
    spec_spacing_in = models.DecimalField(max_digits=6, decimal_places=4, null=True, blank=True)
    observed_spacing_in = models.DecimalField(max_digits=6, decimal_places=4, null=True, blank=True)
    result = models.CharField(max_length=4, choices=Result, null=True, blank=True)  # noqa: DJ001
    note = models.CharField(max_length=MAX_ITEM_NOTE_LENGTH, blank=True)
    photo_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    class Meta:
        ordering = ["number"]
        constraints = [models.UniqueConstraint(name="unique_nail_item_number_per_report", fields=["report", "number"])]
        triggers = [
            pgtrigger.Trigger(
                name="lock_submitted_items",
                when=pgtrigger.Before,
                operation=pgtrigger.Insert | pgtrigger.Update | pgtrigger.Delete,
                func="""
                    IF EXISTS (
                        SELECT FROM nail_reports_nailreport
                        WHERE id IN (OLD.report_id, NEW.report_id) AND status = 'submitted'
                    ) THEN
                        RAISE EXCEPTION 'Cannot change the items of a nail report with status=submitted';
                    END IF;
                    RETURN COALESCE(NEW, OLD);
                """,
            )
        ]


class NailIssueQuerySet(ProjectRecordQuerySet["NailIssue"]):
    def filter_by_status(self, status: str) -> Self:
        return self.filter(resolved_at__isnull=status == NailIssue.Status.OPEN)

    def select_details(self) -> Self:
        return self.select_related("project", "item__report", "resolved_by")


class NailIssue(BaseModel):
    """A failed item's follow-up. It has the item's id, so a phone can resolve it before the report has synced."""

    class Status(models.TextChoices):
        OPEN = "open", pgettext_lazy("nail issue status", "Open")
        RESOLVED = "resolved", pgettext_lazy("nail issue status", "Resolved")

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="nail_issues", db_index=False)
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="nail_issues", db_index=False)
    item = models.OneToOneField(NailItem, on_delete=models.PROTECT, related_name="issue")
    opened_at = models.DateTimeField()
    resolved_at = models.DateTimeField(null=True, blank=True)
    resolved_by = models.ForeignKey(User, null=True, blank=True, on_delete=models.PROTECT, related_name="+")
    resolution_note = models.CharField(max_length=MAX_RESOLUTION_NOTE_LENGTH, blank=True)
    resolution_photo_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    objects = NailIssueQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="nail_issues_by_company", fields=["company", "-opened_at", "-id"]),
            models.Index(name="nail_issues_by_project", fields=["project", "-opened_at", "-id"]),
        ]
        triggers = [
            pgtrigger.Protect(name="prevent_deletion", operation=pgtrigger.Delete),
            pgtrigger.Protect(
                name="lock_resolved_issue",
                operation=pgtrigger.Update,
                condition=pgtrigger.Q(old__resolved_at__isnull=False),
            ),
        ]

    @property
    def status(self) -> "NailIssue.Status":
        return self.Status.OPEN if self.resolved_at is None else self.Status.RESOLVED

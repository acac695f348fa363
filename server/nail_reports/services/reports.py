"""Drafting and submitting. `reviewer` is the PM who applies a rejected sync item, and lends it their rights."""

from datetime import datetime
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import Max

from accounts.models import User
from accounts.permissions import require_active_user, require_role
from accounts.roles import Role
from common.database import acquire_advisory_lock, convert_unique_violation
from common.errors import AccessDeniedError, ConflictError, InvalidFieldError, NotFoundError
from common.notifications import Topic, publish_change
from nail_reports.models import NailIssue, NailItem, NailReport
from photos.services.records import get_project_photos
from projects.models import Project


class ItemContent(TypedDict):
    id: UUID
    assembly: str
    spacing_type: str
    fastener: str
    spec_spacing_in: Decimal | None
    observed_spacing_in: Decimal | None
    result: str | None
    note: str
    photo_ids: list[UUID]


class ReportContent(TypedDict):
    project_id: UUID
    location: str
    notes: str
    items: list[ItemContent]


@transaction.atomic
def save_draft(
    *, actor: User, report_id: UUID, content: ReportContent, saved_at: datetime, reviewer: User | None = None
) -> NailReport:
    """Create the draft or replace its content. A closed project accepts it, because the phone can have been offline."""
    require_report_role(reviewer or actor)
    report = _lock_draft(actor, report_id) or NailReport(id=report_id, company=actor.get_company(), author=actor)
    report.project = Project.objects.get_for_user(reviewer or actor, content["project_id"])
    photo_ids = [photo_id for item in content["items"] for photo_id in item["photo_ids"]]
    get_project_photos(project=report.project, photo_ids=photo_ids, field="items")

    report.location, report.notes, report.updated_at = content["location"], content["notes"], saved_at
    report.save()
    report.items.all().delete()
    items = [NailItem(report=report, number=number, **item) for number, item in enumerate(content["items"], start=1)]
    with convert_unique_violation(constraint_name="nail_reports_nailitem_pkey", field="items", code="nail_item_exists"):
        NailItem.objects.bulk_create(items)
    publish_report_change(report)
    return report


@transaction.atomic
def submit_report(
    *, actor: User, report_id: UUID, content: ReportContent, submitted_at: datetime, reviewer: User | None = None
) -> NailReport:
    """Store `content`, number and lock the report, and open an issue for each failed item."""
    report = save_draft(actor=actor, report_id=report_id, content=content, saved_at=submitted_at, reviewer=reviewer)
    _require_complete_content(content)

    acquire_advisory_lock(f"nail_report_number:{report.project_id}")
    report.number = report.project.nail_reports.aggregate(last_number=Max("number", default=0))["last_number"] + 1
    report.status, report.submitted_at = NailReport.Status.SUBMITTED, submitted_at
    report.save(update_fields=["number", "status", "submitted_at"])
    NailIssue.objects.bulk_create(
        NailIssue(id=item.id, company_id=report.company_id, project=report.project, item=item, opened_at=submitted_at)
        for item in report.items.filter(result=NailItem.Result.FAIL)
    )
    return report


@transaction.atomic
def delete_draft(*, actor: User, report_id: UUID, reviewer: User | None = None) -> None:
    """Delete the draft if the server has it."""
    require_report_role(reviewer or actor)
    if report := _lock_draft(actor, report_id):
        report.delete()
        publish_report_change(report)


def require_report_role(user: User) -> None:
    require_active_user(user)
    require_role(user, Role.FOREMAN)


def publish_report_change(record: NailReport | NailIssue) -> None:
    publish_change(Topic.NAIL_REPORTS, company_id=record.company_id, project_id=record.project_id)


def _lock_draft(author: User, report_id: UUID) -> NailReport | None:
    """Return the author's draft, or None for a new id. The lock is advisory because a new report has no row."""
    acquire_advisory_lock(f"nail_report:{report_id}")
    report = NailReport.objects.filter(id=report_id).first()
    if report is None:
        return None
    if report.company_id != author.company_id:
        raise NotFoundError("not_found", f"NailReport id={report_id} does not exist")
    if report.status != NailReport.Status.DRAFT:
        raise ConflictError("nail_report_locked", f"NailReport id={report_id} has status={report.status}")
    if report.author_id != author.id:
        raise AccessDeniedError("access_denied", f"user_id={author.id} is not the author of NailReport id={report_id}")
    return report


def _require_complete_content(content: ReportContent) -> None:
    if not content["location"]:
        raise InvalidFieldError("location", "nail_location_required", "location is blank")
    if not content["items"]:
        raise InvalidFieldError("items", "nail_item_required", "items is empty")

    for index, item in enumerate(content["items"]):
        required_values: list[tuple[str, object, str]] = [
            ("fastener", item["fastener"], "nail_fastener_required"),
            ("specSpacingIn", item["spec_spacing_in"], "nail_spacing_required"),
            ("observedSpacingIn", item["observed_spacing_in"], "nail_spacing_required"),
            ("result", item["result"], "nail_result_required"),
        ]
        if item["result"] == NailItem.Result.FAIL:
            required_values.append(("photoIds", item["photo_ids"], "failed_item_photo_required"))
        for field_name, value, code in required_values:
            if not value:
                raise InvalidFieldError(f"items.{index}.{field_name}", code, f"items.{index}.{field_name} is empty")

"""What a person can do with an export."""

from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.permissions import require_role
from common.background import enqueue_task
from common.errors import ConflictError
from common.notifications import Topic, publish_change
from exports.models import Export
from exports.models.exports import MINIMUM_ROLES
from exports.periods import create_period
from exports.services.integrations import load_integration
from exports.services.processing import mark_sent, update_export
from exports.tasks import process_export


@transaction.atomic
def request_export(*, actor: User, target: str, period_start: date, period_end: date) -> Export:
    require_role(actor, MINIMUM_ROLES[target])
    period = create_period(period_start, period_end)
    company = actor.get_company()
    export = Export.objects.create(
        company=company,
        requested_by=actor,
        target=target,
        format=load_integration(company, target).format,
        period_start=period.start,
        period_end=period.end,
    )
    publish_change(Topic.EXPORTS, company_id=company.id)
    enqueue_task(process_export, str(export.id))
    return export


@transaction.atomic
def retry_export(*, actor: User, export_id: UUID) -> Export:
    """Queue a failed export again. A file that was already built is sent unchanged."""
    export = _lock_failed_export(actor, export_id)
    update_export(export, status=Export.Status.QUEUED, error_code="", failure_count=0, next_attempt_at=timezone.now())
    enqueue_task(process_export, str(export.id))
    return export


@transaction.atomic
def confirm_manual_delivery(*, actor: User, export_id: UUID) -> Export:
    """Record that a downloaded copy was imported. This ends the retries, so the file does not also arrive later."""
    export = _lock_failed_export(actor, export_id)
    _require_file(export)
    mark_sent(export)
    return export


def get_built_export(*, actor: User, export_id: UUID) -> Export:
    export = Export.objects.get_for_user(actor, export_id)
    _require_file(export)
    return export


def _require_file(export: Export) -> None:
    if export.built_at is None:
        raise ConflictError("export_not_built", f"export_id={export.id} has status={export.status} and no file")


def _lock_failed_export(actor: User, export_id: UUID) -> Export:
    export = Export.objects.select_for_update(no_key=True).get_for_user(actor, export_id)
    if export.status != Export.Status.FAILED:
        raise ConflictError("export_not_failed", f"export_id={export_id} has status={export.status}, expected failed")
    return export

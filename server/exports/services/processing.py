"""The background steps of an export. Each runs under its row lock, so a killed worker leaves the export due."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.db import OperationalError, transaction
from django.utils import timezone

from common.database import save_changes
from common.notifications import Topic, publish_change
from exports.errors import ErrorCode, ExportError
from exports.models import Destination, Export
from exports.models.exports import ExportQuerySet
from exports.services.building import build_export
from exports.services.delivery import deliver_export
from exports.services.integrations import load_integration

logger = logging.getLogger(__name__)

RETRY_DELAYS = [
    *(timedelta(minutes=minutes) for minutes in (1, 5, 30)),
    *(timedelta(hours=hours) for hours in (2, 5, 10, 14, 20, 24)),
]
PERMANENT_DELIVERY_ERRORS = {ErrorCode.FILE_TOO_LARGE, ErrorCode.WEBHOOK_GONE}


def advance_export(export_id: UUID) -> None:
    """Build and deliver the export, unless it is not due or another worker has it."""
    due_exports = Export.objects.filter(id=export_id).filter_due()
    # The build commits before the delivery starts, so no file leaves whose minutes could be claimed again.
    _run_step(due_exports.filter(built_at=None), build_export)
    _run_step(due_exports.filter_built(), _deliver_and_mark_sent)


def update_export(export: Export, **changes: object) -> None:
    save_changes(export, changes)
    publish_change(Topic.EXPORTS, company_id=export.company_id)


def mark_sent(export: Export) -> None:
    update_export(export, status=Export.Status.SENT, sent_at=timezone.now(), next_attempt_at=None, error_code="")


@transaction.atomic
def _run_step(exports: ExportQuerySet, step: Callable[[Export], None]) -> None:
    export = exports.select_for_update(skip_locked=True, no_key=True).first()
    if export is None:
        return
    try:
        step(export)
    except ExportError as error:
        _record_failure(export, error)
    except OperationalError:
        # A deadlock or a lost connection is transient. The rollback leaves the export due.
        raise
    except Exception:
        logger.exception("%s failed for export_id=%s", step.__name__, export.id)
        _record_failure(export, ExportError(ErrorCode.INTERNAL_ERROR))


def _deliver_and_mark_sent(export: Export) -> None:
    integration = load_integration(export.company, export.target)
    if integration.destination == Destination.NONE:
        save_changes(export, {"is_download_only": True})
    else:
        deliver_export(export, integration)
    mark_sent(export)


def _record_failure(export: Export, error: ExportError) -> None:
    """Schedule another attempt for a delivery. A build needs a person to fix its cause first."""
    next_attempt_at = None
    if export.built_at and error.code not in PERMANENT_DELIVERY_ERRORS and export.failure_count < len(RETRY_DELAYS):
        next_attempt_at = timezone.now() + RETRY_DELAYS[export.failure_count]
    update_export(
        export,
        status=Export.Status.FAILED,
        error_code=error.code,
        error_parameters=error.parameters,
        failure_count=export.failure_count + 1,
        next_attempt_at=next_attempt_at,
    )

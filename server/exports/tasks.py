from uuid import UUID

from celery import shared_task

from common.background import enqueue_task
from exports.models import Export
from exports.services.processing import advance_export


@shared_task
def process_export(export_id: str) -> None:
    advance_export(UUID(export_id))


@shared_task
def enqueue_due_exports() -> None:
    """Start due retries, and exports whose message was lost. One task each, so that a slow one delays no other."""
    for export_id in Export.objects.filter_due().order_by("created_at").values_list("id", flat=True):
        enqueue_task(process_export, str(export_id))

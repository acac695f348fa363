from uuid import UUID

from celery import shared_task

from photos.services.thumbnails import get_or_create_thumbnail


@shared_task
def create_thumbnail(photo_id: str) -> None:
    get_or_create_thumbnail(UUID(photo_id))

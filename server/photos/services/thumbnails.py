from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models.fields.files import FieldFile

from photos.images import render_thumbnail
from photos.models import Photo


@transaction.atomic
def get_or_create_thumbnail(photo_id: UUID) -> FieldFile:
    """Return an empty file until an image has arrived. The row lock keeps the source from changing meanwhile."""
    photo = Photo.objects.select_for_update().get(id=photo_id)
    source = photo.annotated or photo.original
    if source and not photo.thumbnail:
        with source.open("rb"):
            content = render_thumbnail(source.read())
        photo.thumbnail.save(f"thumbnail-{photo.image_version}.jpg", ContentFile(content))
    return photo.thumbnail

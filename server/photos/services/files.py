"""A photo's image files: the original, the flattened annotated copy and the thumbnail."""

from enum import StrEnum
from hashlib import sha256
from uuid import UUID, uuid4

from django.core.files import File
from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models.fields.files import FieldFile

from accounts.models import User
from common.background import enqueue_task
from common.errors import AccessDeniedError, ConflictError, NotFoundError
from common.notifications import Topic, publish_change
from photos import tasks
from photos.images import MAX_FILE_BYTES, normalize_image
from photos.models import Photo
from photos.services.thumbnails import get_or_create_thumbnail


class Variant(StrEnum):
    ORIGINAL = "original"
    ANNOTATED = "annotated"
    # The annotated copy if there is one, else the original.
    DISPLAY = "display"
    THUMBNAIL = "thumbnail"


def read_image(photo: Photo, variant: Variant) -> bytes:
    """Return a JPEG of a `photo` that the caller has authorized."""
    files: dict[Variant, FieldFile] = {
        Variant.ORIGINAL: photo.original,
        Variant.ANNOTATED: photo.annotated,
        Variant.DISPLAY: photo.annotated or photo.original,
        Variant.THUMBNAIL: photo.thumbnail,
    }
    file = files[variant]
    if variant == Variant.THUMBNAIL and not file:
        # The Celery task has not run yet, or its message was lost.
        file = get_or_create_thumbnail(photo.id)
    if not file:
        raise NotFoundError("file_missing", f"Photo id={photo.id} has no file for variant={variant}")
    with file.open("rb"):
        return file.read()


def store_original(*, actor: User, photo_id: UUID, file: File) -> Photo:
    """Store the original once. Repeating the upload changes nothing, and different content is a conflict."""
    content = _read_upload(file)
    jpeg = normalize_image(content)
    upload_sha256 = sha256(content).hexdigest()

    with transaction.atomic():
        photo = _lock_photo(actor, photo_id)
        _require_uploader(actor, photo, photo.user_id)
        if not photo.original:
            photo.original.save("original.jpg", ContentFile(jpeg.content), save=False)
            photo.upload_sha256, photo.width, photo.height = upload_sha256, jpeg.width, jpeg.height
            photo.is_discarded = False
            save_image_change(photo)
        elif photo.upload_sha256 != upload_sha256:
            raise ConflictError("original_exists", f"Photo id={photo_id} already has a different original")
    return photo


def store_annotated_image(*, actor: User, photo_id: UUID, annotation_id: UUID, file: File) -> None:
    """Store the flattened copy for `annotation_id`. The file of a superseded annotation is accepted and discarded."""
    jpeg = normalize_image(_read_upload(file))

    with transaction.atomic():
        photo = _lock_photo(actor, photo_id)
        if photo.annotation_id != annotation_id or not photo.shapes:
            return
        _require_uploader(actor, photo, photo.annotated_by_id)
        if not photo.annotated:
            photo.annotated.save(f"{annotation_id}.jpg", ContentFile(jpeg.content), save=False)
            save_image_change(photo)


@transaction.atomic
def discard_missing_file(*, actor: User, photo_id: UUID, annotation_id: UUID | None = None) -> None:
    """Stop waiting for the flattened copy of `annotation_id`, or else for the original. A stored file is kept."""
    photo = _lock_photo(actor, photo_id)
    if annotation_id is None:
        _require_uploader(actor, photo, photo.user_id)
        photo.is_discarded = not photo.original
        photo.save()
        publish_photo_change(photo)
    elif annotation_id == photo.annotation_id and photo.shapes and not photo.annotated:
        _require_uploader(actor, photo, photo.annotated_by_id)
        photo.shapes, photo.annotation_id, photo.annotated_by = [], uuid4(), None
        save_image_change(photo)


def save_image_change(photo: Photo) -> None:
    """Save a locked `photo` whose displayed image has changed, and schedule its new thumbnail."""
    clear_file(photo.thumbnail)
    photo.image_version += 1
    photo.save()
    enqueue_task(tasks.create_thumbnail, str(photo.id))
    publish_photo_change(photo)


def clear_file(file: FieldFile) -> None:
    """Empty the field, and delete its file only after the commit, so that a rollback loses nothing."""
    if file_name := file.name:
        transaction.on_commit(lambda: file.storage.delete(file_name), robust=True)
        setattr(file.instance, file.field.name, "")


def publish_photo_change(photo: Photo) -> None:
    publish_change(Topic.PHOTOS, company_id=photo.company_id, project_id=photo.project_id)


def _read_upload(file: File) -> bytes:
    # One extra byte is enough to detect an oversized file.
    return file.read(MAX_FILE_BYTES + 1)


def _lock_photo(actor: User, photo_id: UUID) -> Photo:
    """Ignore project assignment: a file can arrive after its uploader has moved to another project."""
    return Photo.objects.select_for_update().get_for_company(actor.get_company_id(), photo_id)


def _require_uploader(actor: User, photo: Photo, uploader_id: UUID | None) -> None:
    if actor.id != uploader_id:
        raise AccessDeniedError("access_denied", f"user_id={actor.id} may not upload this file of Photo id={photo.id}")

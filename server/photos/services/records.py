"""A photo's row: its project, category, note and shapes."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.permissions import require_active_user, require_role
from accounts.roles import Role
from common.database import convert_unique_violation
from common.errors import InvalidFieldError
from photos.models import Photo
from photos.services.files import clear_file, publish_photo_change, save_image_change
from projects.models import Project


class Annotation(TypedDict):
    id: UUID
    # An empty list removes the annotation.
    shapes: list[dict[str, Any]]


@transaction.atomic
def create_photo(
    *,
    actor: User,
    photo_id: UUID,
    project_id: UUID,
    category: str,
    taken_at: datetime,
    note: str = "",
    lat: float | None = None,
    lng: float | None = None,
    is_imported: bool = False,
    annotation: Annotation | None = None,
    reviewer: User | None = None,
) -> Photo:
    """Create a photo by `actor`, with the rights of `reviewer` when a PM applies a rejected item.

    A closed project still accepts photos, because a phone can be offline when the project closes.
    """
    require_active_user(reviewer or actor)
    project = Project.objects.get_for_user(reviewer or actor, project_id)
    photo = Photo(
        id=photo_id,
        company_id=project.company_id,
        project=project,
        user=actor,
        category=category,
        note=note,
        # A wrong camera clock would otherwise keep the photo at the top of every list.
        taken_at=min(taken_at, timezone.now()),
        lat=lat,
        lng=lng,
        is_imported=is_imported,
    )
    if annotation is not None:
        _set_annotation(photo, annotation, actor)
    with convert_unique_violation(constraint_name="photos_photo_pkey", field="photoId", code="photo_exists"):
        photo.save(force_insert=True)
    publish_photo_change(photo)
    return photo


@transaction.atomic
def update_photo(
    *,
    actor: User,
    photo_id: UUID,
    category: str | None = None,
    note: str | None = None,
    lat: float | None = None,
    lng: float | None = None,
    annotation: Annotation | None = None,
    reviewer: User | None = None,
) -> Photo:
    """Change the values that are not None. Workers can change only their own photos.

    `lat` and `lng` are a fix that arrived after the save, so they only fill the empty position of `actor`'s own photo.
    """
    authorizing_user = reviewer or actor
    require_active_user(authorizing_user)
    photo = Photo.objects.select_for_update(of=["self"]).get_for_user(authorizing_user, photo_id)
    if photo.user_id != authorizing_user.id:
        require_role(authorizing_user, Role.FOREMAN)

    if category is not None:
        photo.category = category
    if note is not None:
        photo.note = note
    if photo.lat is None and photo.user_id == actor.id:
        photo.lat, photo.lng = lat, lng
    if annotation is not None and annotation["id"] != photo.annotation_id:
        _set_annotation(photo, annotation, actor)
        save_image_change(photo)
    else:
        photo.save()
        publish_photo_change(photo)
    return photo


def get_project_photos(*, project: Project, photo_ids: Sequence[UUID], field: str = "photoIds") -> list[Photo]:
    """Return the photos in the order of `photo_ids`, or refuse the input `field` if one is not in `project`."""
    photos_by_id = project.photos.in_bulk(photo_ids)
    for photo_id in photo_ids:
        if photo_id not in photos_by_id:
            raise InvalidFieldError(field, "photo_not_found", f"Photo id={photo_id} is not in project_id={project.id}")
    return [photos_by_id[photo_id] for photo_id in photo_ids]


def _set_annotation(photo: Photo, annotation: Annotation, author: User) -> None:
    photo.shapes = annotation["shapes"]
    photo.annotation_id = annotation["id"]
    photo.annotated_by = author if photo.shapes else None
    clear_file(photo.annotated)

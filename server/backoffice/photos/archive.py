"""A ZIP of photos with a CSV index, streamed with one image in memory at a time."""

from collections.abc import AsyncIterator, Iterator
from contextlib import suppress
from datetime import UTC, datetime
from decimal import Decimal
from io import BytesIO
from stat import S_IFREG
from zoneinfo import ZoneInfo

from asgiref.sync import sync_to_async
from django.db import connections
from django.utils import timezone
from django.utils.text import slugify
from django.utils.translation import gettext as _
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from common.errors import InvalidInputError
from exports.formats.writers import EXCEL_CSV, Cells
from photos.models import Photo, PhotoQuerySet
from photos.services.files import Variant, read_image

MAX_ARCHIVE_PHOTO_COUNT = 10_000
CHUNK_BYTES = 1024 * 1024
EARLIEST_ZIP_TIMESTAMP = datetime(1980, 1, 2, tzinfo=UTC)
REGULAR_FILE_MODE = S_IFREG | 0o644


def list_archive_photos(photos: PhotoQuerySet) -> list[Photo]:
    uploaded_photos = photos.exclude(original="")
    photo_count = uploaded_photos.count()
    if photo_count == 0:
        raise InvalidInputError("archive_empty", "No matching photo has an uploaded file")
    if photo_count > MAX_ARCHIVE_PHOTO_COUNT:
        raise InvalidInputError("archive_too_large", f"photo_count={photo_count} exceeds {MAX_ARCHIVE_PHOTO_COUNT}")
    return list(uploaded_photos)


def stream_archive(photos: list[Photo], zone: ZoneInfo) -> AsyncIterator[bytes]:
    """Return an asynchronous iterator, because under ASGI Django reads a synchronous one into memory."""
    # The index is built now, while the request's language is active.
    members = _iterate_members(photos, zone, _write_index(photos, zone))
    return _iterate_in_thread(iter(stream_zip(members, CHUNK_BYTES)))


def build_file_stem(photo: Photo, zone: ZoneInfo) -> str:
    return f"{photo.taken_at.astimezone(zone):%Y-%m-%d-%H%M%S}-{photo.category}-{photo.id.hex[-8:]}"


async def _iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    # A slow download would otherwise hold a pooled database connection until it ends.
    await sync_to_async(connections.close_all)()
    while chunk := await sync_to_async(lambda: next(chunks, b""))():
        yield chunk


def _iterate_members(photos: list[Photo], zone: ZoneInfo, index: bytes) -> Iterator[MemberFile]:
    yield _create_member("photos.csv", timezone.localtime(timezone=zone), index)
    for photo in photos:
        path, taken_at = _build_path(photo, zone), photo.taken_at.astimezone(zone)
        yield _create_member(f"{path}.jpg", taken_at, read_image(photo, Variant.ORIGINAL))
        if photo.annotated:
            # Editing the annotation during the download deletes this file.
            with suppress(FileNotFoundError):
                yield _create_member(f"{path}-annotated.jpg", taken_at, read_image(photo, Variant.ANNOTATED))


def _create_member(path: str, modified_at: datetime, content: bytes) -> MemberFile:
    method = ZIP_AUTO(len(content), level=0)
    return path, max(modified_at, EARLIEST_ZIP_TIMESTAMP), REGULAR_FILE_MODE, method, [content]


def _build_path(photo: Photo, zone: ZoneInfo) -> str:
    directory = slugify(f"{photo.project.code} {photo.project.name}", allow_unicode=True) or photo.project_id.hex
    return f"{directory}/{build_file_stem(photo, zone)}"


def _write_index(photos: list[Photo], zone: ZoneInfo) -> bytes:
    header = [_("File"), _("Project"), _("Category"), _("Date and time"), _("Taken by"), _("Note")]
    header += [_("Latitude"), _("Longitude")]
    output = BytesIO()
    EXCEL_CSV.write_rows([header, *(_create_index_row(photo, zone) for photo in photos)], output)
    return output.getvalue()


def _create_index_row(photo: Photo, zone: ZoneInfo) -> Cells:
    return [
        f"{_build_path(photo, zone)}.jpg",
        photo.project.name,
        photo.get_category_display(),
        f"{photo.taken_at.astimezone(zone):%Y-%m-%d %H:%M:%S}",
        photo.user.full_name,
        photo.note,
        *("" if degrees is None else Decimal(f"{degrees:.6f}") for degrees in [photo.lat, photo.lng]),
    ]

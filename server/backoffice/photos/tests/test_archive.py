import csv
from datetime import UTC, datetime
from io import BytesIO
from zipfile import ZipFile

import pytest
from asgiref.sync import async_to_sync
from django.core.files.base import ContentFile

from backoffice.photos import archive
from backoffice.tests.helpers import get_text
from photos.tests.factories import PhotoFactory
from timekeeping.tests.helpers import parse_local_time

URL = "/office/photos/archive/"

# A download closes the database connection, which would abort an enclosing test transaction.
pytestmark = pytest.mark.django_db(transaction=True)


@async_to_sync
async def read_archive(response):
    return ZipFile(BytesIO(b"".join([chunk async for chunk in response.streaming_content])))


def read_images(zip_file):
    return {name: zip_file.read(name) for name in zip_file.namelist() if name.endswith(".jpg")}


def create_photo(content=b"original", **fields):
    return PhotoFactory(original=ContentFile(content, "original.jpg"), **fields)


def test_the_archive_has_both_versions_in_a_directory_named_after_the_project(pm_browser, company):
    project_fields = {"project__company": company, "project__code": "../OAK", "project__name": "Peña / North"}
    annotated = ContentFile(b"annotated", "annotated.jpg")
    photo = create_photo(annotated=annotated, taken_at=parse_local_time("21:30"), **project_fields)

    images = read_images(read_archive(pm_browser.get(URL)))

    path = f"oak-peña-north/2026-10-05-213000-progress-{photo.id.hex[-8:]}"
    assert images == {f"{path}.jpg": b"original", f"{path}-annotated.jpg": b"annotated"}


def test_the_archive_has_only_the_companys_uploaded_photos_that_match(pm_browser, project):
    create_photo(b"match", project=project, category="safety")
    create_photo(b"other category", project=project)
    create_photo(b"other company", category="safety")
    PhotoFactory(project=project, category="safety")

    assert list(read_images(read_archive(pm_browser.get(URL, {"category": "safety"}))).values()) == [b"match"]


def test_the_index_keeps_a_note_as_text_and_a_longitude_as_a_number(pm_browser, project):
    create_photo(project=project, note="=1+1", lat=32.7767, lng=-96.797)

    (row,) = csv.DictReader(read_archive(pm_browser.get(URL)).read("photos.csv").decode("utf-8-sig").splitlines())

    assert (row["Note"], row["Longitude"]) == ("'=1+1", "-96.797000")


def test_a_photo_dated_before_the_zip_epoch_is_included(pm_browser, project):
    create_photo(project=project, taken_at=datetime(1970, 1, 2, tzinfo=UTC))

    assert len(read_images(read_archive(pm_browser.get(URL)))) == 1


def test_an_annotation_deleted_during_the_download_leaves_the_original(pm_browser, project):
    photo = create_photo(project=project, annotated=ContentFile(b"annotated", "annotated.jpg"))
    response = pm_browser.get(URL)

    photo.annotated.delete()

    assert list(read_images(read_archive(response)).values()) == [b"original"]


def test_the_first_chunk_is_sent_before_any_image_is_read(pm_browser, project):
    create_photo(project=project).original.delete(save=False)
    response = pm_browser.get(URL)

    async def read_first_chunk():
        return await anext(response.streaming_content)

    assert async_to_sync(read_first_chunk)().startswith(b"PK")


def test_too_many_photos_are_refused(pm_browser, project, monkeypatch):
    monkeypatch.setattr(archive, "MAX_ARCHIVE_PHOTO_COUNT", 1)
    PhotoFactory.create_batch(2, project=project, has_original=True)

    assert "too many photos for one ZIP file" in get_text(pm_browser.get(URL, follow=True))


def test_an_empty_archive_is_refused(pm_browser):
    assert "There is nothing to download yet." in get_text(pm_browser.get(URL, follow=True))


def test_a_refusal_returns_to_the_filtered_gallery(pm_browser):
    assert pm_browser.get(URL, {"category": "safety"}).url == "/office/photos/?category=safety"

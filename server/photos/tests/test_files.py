from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from common.tests.helpers import get_error
from photos.images import MAX_FILE_BYTES
from photos.services.records import update_photo
from photos.tasks import create_thumbnail
from photos.tests.factories import ARROW, PhotoFactory
from photos.tests.images import BLUE, RED, create_jpeg, encode_image, read_pixel

NOISE = Image.effect_noise((256, 256), 64)


@pytest.fixture
def photo(project, worker):
    return PhotoFactory(project=project, user=worker)


@pytest.fixture
def api_client(create_api_client, worker):
    return create_api_client(worker)


def upload_file(api_client, photo, content, path="original"):
    return api_client.put(f"/photos/{photo.id}/{path}", content, content_type="image/jpeg")


def set_shapes(photo, shapes):
    """Return the upload path of the new annotation."""
    annotation_id = uuid4()
    update_photo(actor=photo.user, photo_id=photo.id, annotation={"id": annotation_id, "shapes": shapes})
    return f"annotations/{annotation_id}"


def list_stored_files(settings):
    return sorted(path.name for path in settings.MEDIA_ROOT.rglob("*.jpg"))


def test_a_multipart_upload_is_downloaded_unchanged(api_client, photo):
    file = SimpleUploadedFile("photo.jpg", create_jpeg())

    api_client.put(f"/photos/{photo.id}/original", {"file": file}, format="multipart")

    response = api_client.get(f"/photos/{photo.id}/original", headers={"Accept": "image/jpeg"})
    assert (response["Content-Type"], response.content) == ("image/jpeg", create_jpeg())


def test_a_download_forbids_http_caching(api_client, photo):
    upload_file(api_client, photo, create_jpeg())

    assert "no-store" in api_client.get(f"/photos/{photo.id}/original")["Cache-Control"]


def test_a_repeated_upload_stores_one_file(api_client, photo, settings):
    png = encode_image(NOISE, "PNG")

    assert [upload_file(api_client, photo, png).status_code for _ in range(2)] == [200, 200]
    assert list_stored_files(settings) == ["original.jpg"]


def test_the_original_is_never_overwritten(api_client, photo):
    upload_file(api_client, photo, create_jpeg(RED))

    assert upload_file(api_client, photo, create_jpeg(BLUE)).json()["code"] == "original_exists"
    assert api_client.get(f"/photos/{photo.id}/original").content == create_jpeg(RED)


def test_a_file_of_exactly_10_megabytes_is_accepted(api_client, photo):
    assert upload_file(api_client, photo, create_jpeg().ljust(MAX_FILE_BYTES, b"\0")).status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(create_jpeg().ljust(MAX_FILE_BYTES + 1, b"\0"), "file_too_large", id="oversized"),
        pytest.param(encode_image(NOISE)[:4000], "invalid_image", id="truncated JPEG"),
        pytest.param(encode_image(NOISE, "PNG")[:4000], "invalid_image", id="truncated PNG"),
        pytest.param(encode_image(NOISE, "TIFF"), "invalid_image", id="TIFF"),
        pytest.param(b"%PDF-1.7", "invalid_image", id="not an image"),
    ],
)
def test_a_bad_file_is_refused_with_its_reason(api_client, photo, settings, content, expected_code):
    response = upload_file(api_client, photo, content)

    assert get_error(response) == (400, expected_code)
    assert list_stored_files(settings) == []


def test_an_author_who_has_left_the_project_can_still_upload(api_client, photo):
    photo.project.assigned_users.clear()

    assert upload_file(api_client, photo, create_jpeg()).json()["syncState"] == "synced"


def test_a_deactivated_author_can_upload_but_not_download(api_client, photo, worker):
    worker.deactivated_at = timezone.now()
    worker.save()

    assert upload_file(api_client, photo, create_jpeg()).status_code == 200
    assert api_client.get(f"/photos/{photo.id}/original").status_code == 403


def test_the_task_stores_a_480_pixel_thumbnail(api_client, photo):
    upload_file(api_client, photo, create_jpeg(size=(2048, 1536)))

    create_thumbnail(str(photo.id))

    photo.refresh_from_db()
    with photo.thumbnail.open() as file:
        assert Image.open(BytesIO(file.read())).size == (480, 360)


def test_an_annotated_photo_is_pending_until_its_flattened_copy_arrives(api_client, photo):
    upload_file(api_client, photo, create_jpeg())
    upload_path = set_shapes(photo, [ARROW])
    assert api_client.get(f"/photos/{photo.id}").json()["syncState"] == "pending"

    upload_file(api_client, photo, create_jpeg(BLUE), upload_path)

    assert api_client.get(f"/photos/{photo.id}").json()["syncState"] == "synced"


def test_the_thumbnail_follows_the_annotation_without_the_task(api_client, photo):
    upload_file(api_client, photo, create_jpeg(RED))
    api_client.get(f"/photos/{photo.id}/thumbnail")

    upload_file(api_client, photo, create_jpeg(BLUE), set_shapes(photo, [ARROW]))

    assert read_pixel(api_client.get(f"/photos/{photo.id}/thumbnail").content) == pytest.approx(BLUE, abs=4)


def test_the_file_of_a_superseded_annotation_is_accepted_and_discarded(api_client, photo):
    first_path, second_path = set_shapes(photo, [ARROW]), set_shapes(photo, [ARROW, ARROW])

    response = upload_file(api_client, photo, create_jpeg(RED), first_path)
    upload_file(api_client, photo, create_jpeg(BLUE), second_path)

    assert response.status_code == 204
    assert api_client.get(f"/photos/{photo.id}/annotated").content == create_jpeg(BLUE)


def test_removing_every_shape_leaves_only_the_original(api_client, photo, settings, django_capture_on_commit_callbacks):
    upload_file(api_client, photo, create_jpeg(RED))
    upload_file(api_client, photo, create_jpeg(BLUE), set_shapes(photo, [ARROW]))

    with django_capture_on_commit_callbacks(execute=True):
        set_shapes(photo, [])

    assert api_client.get(f"/photos/{photo.id}").json()["syncState"] == "synced"
    assert list_stored_files(settings) == ["original.jpg"]

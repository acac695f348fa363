import pytest

from common.tests.helpers import get_error
from photos.tests.factories import PhotoFactory
from photos.tests.images import create_jpeg
from system_tests.assertions import assert_shift_is_stored_once
from system_tests.payroll import assert_shift_is_exported_once, create_due_export, process_due_export


@pytest.fixture(autouse=True)
def repair_storage(settings):
    """Make MEDIA_ROOT a regular file until the returned function is called. Unlike permissions, that stops root too."""
    settings.MEDIA_ROOT.touch()
    return settings.MEDIA_ROOT.unlink


def test_punches_succeed_while_the_storage_fails(phone):
    items = phone.build_recent_shift()

    phone.upload_items(*items)

    assert_shift_is_stored_once(phone.client, items)


def test_a_photo_upload_gets_a_503_and_its_retry_succeeds(phone, worker, project, repair_storage):
    photo = PhotoFactory(project=project, user=worker)
    response = phone.client.upload_original(photo, create_jpeg())
    assert get_error(response) == (503, "storage_unavailable")

    repair_storage()
    phone.client.upload_original(photo, create_jpeg()).raise_for_status()

    assert phone.client.get(f"/photos/{photo.id}/original").content == create_jpeg()


def test_an_export_fails_and_its_retry_has_every_minute(
    office_client, celery_worker, admin, worker, project, repair_storage
):
    create_due_export(admin, worker, project)
    export = process_due_export(celery_worker)
    assert export.status == "failed"

    repair_storage()
    office_client.send_request("POST", f"/exports/{export.id}/retry").raise_for_status()

    assert_shift_is_exported_once(process_due_export(celery_worker))

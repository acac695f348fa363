"""The `S3_*` settings, against the Moto simulator."""

from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from common.tests.helpers import get_error
from common.tests.pdf_reader import read_pages
from nail_reports.tests.factories import ItemContentFactory, create_submitted_report
from photos.tests.factories import PhotoFactory
from photos.tests.images import RED, create_jpeg, read_pixel
from system_tests.payroll import create_due_export, process_due_export

ACCESS_KEY_ID = "test-access-key"
SECRET_ACCESS_KEY = "test-secret-key"
REGION = "us-east-1"


@pytest.fixture
def s3_bucket():
    simulator = ThreadedMotoServer("127.0.0.1", port=0)
    simulator.start()
    session = boto3.Session(ACCESS_KEY_ID, SECRET_ACCESS_KEY, region_name=REGION)
    s3 = session.resource("s3", endpoint_url="http://{}:{}".format(*simulator.get_host_and_port()))
    # Moto's servers share their buckets within a process.
    yield s3.create_bucket(Bucket=str(uuid4()))
    simulator.stop()


@pytest.fixture
def process_environment(process_environment, s3_bucket):
    return process_environment | {
        "S3_BUCKET": s3_bucket.name,
        "S3_ENDPOINT_URL": s3_bucket.meta.client.meta.endpoint_url,
        "S3_REGION": REGION,
        "S3_ACCESS_KEY_ID": ACCESS_KEY_ID,
        "S3_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY,
    }


def list_keys(s3_bucket):
    return {stored_object.key for stored_object in s3_bucket.objects.all()}


def test_a_photo_in_the_bucket_is_served_as_original_thumbnail_and_pdf_image(office_client, s3_bucket, admin, project):
    photo = PhotoFactory(project=project, user=admin)
    report = create_submitted_report(project, admin, items=[ItemContentFactory(photo_ids=[photo.id])])

    office_client.upload_original(photo, create_jpeg()).raise_for_status()

    assert office_client.get(f"/photos/{photo.id}/original").content == create_jpeg()
    assert read_pixel(office_client.get(f"/photos/{photo.id}/thumbnail").content) == pytest.approx(RED, abs=3)
    pages = read_pages(office_client.get(f"/nail-reports/{report.id}/pdf").content)
    assert sum(len(page.images) for page in pages) == 1
    photo.refresh_from_db()
    assert list_keys(s3_bucket) == {photo.original.name, photo.thumbnail.name}


def test_the_server_serves_an_export_that_the_celery_worker_stored(
    office_client, celery_worker, s3_bucket, admin, worker, project
):
    create_due_export(admin, worker, project)
    export = process_due_export(celery_worker)

    response = office_client.get(f"/exports/{export.id}/file")

    assert response.content == s3_bucket.Object(export.file.name).get()["Body"].read()
    assert worker.last_name in response.text


def test_an_upload_that_the_bucket_refuses_gets_a_503(office_client, s3_bucket, admin, project):
    s3_bucket.delete()

    response = office_client.upload_original(PhotoFactory(project=project, user=admin), create_jpeg())

    assert get_error(response) == (503, "storage_unavailable")

from uuid import uuid4

import pytest
from django.utils import timezone

from photos.models import Photo
from photos.tests.factories import ARROW, PhotoFactory
from projects.models import Project
from projects.tests.factories import ProjectFactory
from sync.models import SyncItem
from sync.tests.phone import list_outcomes
from timekeeping.tests.helpers import MONDAY, format_local_time


def build_photo_item(phone, **fields):
    photo = {"photoId": uuid4(), "category": "issue", "takenAt": format_local_time("09:00", MONDAY)}
    return phone.build_item("photo_create", "09:00", **(photo | fields))


def send_photo(phone, **fields):
    return list_outcomes(phone.upload_items(build_photo_item(phone, **fields)))[0]


def test_a_photo_is_stored_as_pending_with_its_shapes(phone, worker):
    send_photo(phone, note="East wall", annotation={"id": uuid4(), "shapes": [ARROW]})

    photo = Photo.objects.get()
    assert (photo.user, photo.note, photo.shapes, photo.sync_state) == (worker, "East wall", [ARROW], "pending")


def test_a_replayed_item_creates_one_photo(phone):
    item = build_photo_item(phone)

    assert list_outcomes(phone.upload_items(item) + phone.upload_items(item)) == ["synced", "synced"]
    assert Photo.objects.count() == 1


def test_a_photo_needs_no_position(phone):
    assert send_photo(phone, lat=None, lng=None) == "synced"


def test_a_future_time_is_limited_to_the_time_of_receipt(phone):
    send_photo(phone, takenAt="2100-01-01T00:00:00Z")

    assert Photo.objects.get().taken_at == timezone.now()


def test_a_closed_project_accepts_a_queued_photo(phone):
    Project.objects.update(closed_at=timezone.now())

    assert send_photo(phone) == "synced"


def test_an_unassigned_project_rejects_a_photo(phone, company):
    assert send_photo(phone, projectId=ProjectFactory(company=company).id) == "access_denied"


def test_a_pm_applies_a_rejected_photo_in_its_authors_name(create_api_client, phone, company, worker, pm):
    send_photo(phone, projectId=ProjectFactory(company=company).id)

    create_api_client(pm).post(f"/rejected-items/{SyncItem.objects.get().id}/apply", {"reason": "Was on that crew"})

    assert Photo.objects.get().user == worker


def test_an_existing_photo_id_is_rejected(phone):
    assert send_photo(phone, photoId=PhotoFactory().id) == "photo_exists"


@pytest.mark.parametrize(
    "fields",
    [
        {"category": "selfie"},
        {"lat": None},
        {"note": "x" * 1001},
        {"annotation": {"id": uuid4(), "shapes": [ARROW | {"type": "text"}]}},
        {"annotation": {"id": uuid4(), "shapes": [ARROW | {"points": [{"x": -1, "y": 0}]}]}},
    ],
)
def test_an_invalid_photo_does_not_block_the_next(phone, fields):
    results = phone.upload_items(build_photo_item(phone, **fields), build_photo_item(phone))

    assert list_outcomes(results) == ["invalid_input", "synced"]


def test_an_update_changes_only_the_fields_that_it_has(foreman_phone, project):
    photo = PhotoFactory(project=project, note="East wall", shapes=[ARROW])

    foreman_phone.send_online("photo_update", "09:00", photoId=photo.id, category="safety")

    photo.refresh_from_db()
    assert (photo.category, photo.note, photo.shapes) == ("safety", "East wall", [ARROW])


def test_a_worker_cannot_update_a_colleagues_photo(phone, project):
    photo = PhotoFactory(project=project)

    assert phone.send_online("photo_update", "09:00", photoId=photo.id, note="Mine") == "access_denied"


def send_position(phone, photo):
    phone.send_online("photo_update", "09:00", photoId=photo.id, lat=33.5, lng=-112.25)
    photo.refresh_from_db()
    return photo.lat, photo.lng


def test_a_late_fix_fills_an_empty_position(phone, project, worker):
    assert send_position(phone, PhotoFactory(project=project, user=worker)) == (33.5, -112.25)


def test_a_position_is_never_replaced(phone, project, worker):
    assert send_position(phone, PhotoFactory(project=project, user=worker, lat=1, lng=2)) == (1, 2)


def test_only_the_author_sets_the_position(foreman_phone, project):
    assert send_position(foreman_phone, PhotoFactory(project=project)) == (None, None)


def test_a_discarded_photo_is_not_listed(create_api_client, phone, project, worker):
    photo = PhotoFactory(project=project, user=worker)

    phone.send_online("photo_discard", "09:00", photoId=photo.id)

    assert create_api_client(worker).get("/photos").json()["results"] == []


def test_a_photo_whose_original_has_arrived_is_not_discarded(phone, project, worker):
    photo = PhotoFactory(project=project, user=worker, has_original=True)

    assert phone.send_online("photo_discard", "09:00", photoId=photo.id) == "synced"
    assert not Photo.objects.get().is_discarded


def test_only_the_author_discards_a_photo(foreman_phone, project):
    photo = PhotoFactory(project=project)

    assert foreman_phone.send_online("photo_discard", "09:00", photoId=photo.id) == "access_denied"


@pytest.fixture
def photo_without_flattened_copy(project, worker):
    annotation = {"shapes": [ARROW], "annotation_id": uuid4(), "annotated_by": worker}
    return PhotoFactory(project=project, user=worker, has_original=True, **annotation)


def test_discarding_a_flattened_copy_leaves_the_photo_synced_without_shapes(phone, photo_without_flattened_copy):
    photo = photo_without_flattened_copy

    phone.send_online("photo_discard", "09:00", photoId=photo.id, annotationId=photo.annotation_id)

    photo.refresh_from_db()
    assert (photo.shapes, photo.sync_state) == ([], "synced")


def test_discarding_a_superseded_annotation_keeps_the_newer_shapes(phone, photo_without_flattened_copy):
    phone.send_online("photo_discard", "09:00", photoId=photo_without_flattened_copy.id, annotationId=uuid4())

    assert Photo.objects.get().shapes == [ARROW]

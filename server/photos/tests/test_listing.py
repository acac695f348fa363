from datetime import UTC, datetime

import pytest

from common.errors import InvalidFieldError
from photos.models import Photo
from photos.services.records import get_project_photos
from photos.tests.factories import PhotoFactory

TAKEN_AT = datetime(2026, 10, 5, tzinfo=UTC)


@pytest.fixture
def list_notes(create_api_client):
    def request_notes(user, query=None):
        return [photo["note"] for photo in create_api_client(user).get("/photos", query).json()["results"]]

    return request_notes


@pytest.fixture
def photos(company, project):
    return [
        PhotoFactory(note="first", taken_at=TAKEN_AT, project=project, category="issue"),
        PhotoFactory(note="second", taken_at=TAKEN_AT.replace(day=6), project=project),
        PhotoFactory(note="other project", taken_at=TAKEN_AT.replace(day=7), project__company=company),
        PhotoFactory(note="other company"),
    ]


def test_a_worker_lists_the_photos_of_assigned_projects_newest_first(list_notes, worker, photos):
    assert list_notes(worker) == ["second", "first"]


def test_a_pm_lists_the_photos_of_the_whole_company(list_notes, pm, photos):
    assert list_notes(pm) == ["other project", "second", "first"]


def test_the_project_and_category_filters_combine(list_notes, pm, project, photos):
    assert list_notes(pm, {"projectId": project.id, "category": "progress"}) == ["second"]


def test_the_period_is_half_open(list_notes, pm, photos):
    assert list_notes(pm, {"from": "2026-10-06T00:00:00Z", "to": "2026-10-07T00:00:00Z"}) == ["second"]


def test_photos_with_one_timestamp_are_paged_without_gaps(create_api_client, worker, project):
    photos = PhotoFactory.create_batch(3, project=project, taken_at=TAKEN_AT)
    client = create_api_client(worker)

    first_page = client.get("/photos", {"pageSize": 2}).json()
    second_page = client.get("/photos", {"pageSize": 2, "cursor": first_page["nextCursor"]}).json()

    assert {row["id"] for row in first_page["results"] + second_page["results"]} == {str(photo.id) for photo in photos}


@pytest.mark.parametrize("photo_count", [200, 20_000])
def test_the_first_page_takes_two_queries(django_assert_num_queries, create_api_client, worker, project, photo_count):
    Photo.objects.bulk_create(
        Photo(company=project.company, project=project, user=worker, category="progress", taken_at=TAKEN_AT)
        for _ in range(photo_count)
    )
    client = create_api_client(worker)

    with django_assert_num_queries(2):
        assert len(client.get("/photos", {"projectId": project.id}).json()["results"]) == 50


def test_linked_photos_are_resolved_in_the_given_order(project, photos):
    assert get_project_photos(project=project, photo_ids=[photos[1].id, photos[0].id]) == [photos[1], photos[0]]


def test_a_photo_of_another_project_cannot_be_linked(project, photos):
    with pytest.raises(InvalidFieldError) as error:
        get_project_photos(project=project, photo_ids=[photos[2].id])

    assert error.value.code == "photo_not_found"

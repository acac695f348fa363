from django.core.files.base import ContentFile
from django.utils import timezone

from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from photos.tests.factories import PhotoFactory
from timekeeping.tests.helpers import MONDAY, TUESDAY, parse_local_time

URL = "/office/photos/"


def list_photos(client, **query):
    return list(client.get(URL, query).context["page"])


def test_photos_are_filtered_by_project_category_and_author(pm_browser, company, worker, project):
    photo = PhotoFactory(project=project, user=worker, category="safety")
    PhotoFactory(project=project, user=worker)
    PhotoFactory(project=project, category="safety")
    PhotoFactory(project__company=company, user=worker, category="safety")

    assert list_photos(pm_browser, project=project.id, category="safety", user=worker.id) == [photo]


def test_the_date_filter_covers_whole_days_in_the_companys_zone(pm_browser, project):
    first_photo = PhotoFactory(project=project, taken_at=parse_local_time("00:00"))
    last_photo = PhotoFactory(project=project, taken_at=parse_local_time("23:59"))
    PhotoFactory(project=project, taken_at=parse_local_time("23:59", "2026-10-04"))
    PhotoFactory(project=project, taken_at=parse_local_time("00:00", TUESDAY))

    assert list_photos(pm_browser, start_date=MONDAY, end_date=MONDAY) == [last_photo, first_photo]


def test_reversed_dates_get_a_message(pm_browser):
    response = pm_browser.get(URL, {"start_date": TUESDAY, "end_date": MONDAY})

    assert "The end date is before the start date." in get_text(response)


def test_an_empty_filter_result_differs_from_having_no_photos(pm_browser):
    assert "No photos yet" in get_text(pm_browser.get(URL))
    assert "No photos match these filters" in get_text(pm_browser.get(URL, {"category": "safety"}))


def test_a_photo_without_its_file_is_shown_as_uploading(pm_browser, project):
    photo = PhotoFactory(project=project)

    assert "Still uploading" in get_text(pm_browser.get(URL))
    assert "Still uploading" in get_text(pm_browser.get(f"{URL}{photo.id}/"))


def test_an_annotated_photo_is_shown_beside_its_original(pm_browser, project):
    photo = PhotoFactory(project=project, has_original=True, annotated=ContentFile(b"annotated", "annotated.jpg"))

    response = pm_browser.get(f"{URL}{photo.id}/")

    assert f'<img src="{URL}{photo.id}/original/' in response.text
    assert f'<img src="{URL}{photo.id}/annotated/' in response.text
    assert pm_browser.get(f"{URL}{photo.id}/annotated/").content == b"annotated"


def test_neighbors_follow_the_filtered_list_when_times_are_equal(pm_browser, project):
    taken_at = timezone.now()
    PhotoFactory.create_batch(3, project=project, category="issue", taken_at=taken_at)
    PhotoFactory.create_batch(3, project=project, taken_at=taken_at)
    newer_photo, photo, older_photo = list_photos(pm_browser, category="issue")

    context = pm_browser.get(f"{URL}{photo.id}/", {"category": "issue"}).context

    assert (context["newer_photo"], context["older_photo"]) == (newer_photo, older_photo)


def test_another_companys_photos_are_not_listed(pm_browser):
    PhotoFactory()

    assert list_photos(pm_browser) == []


def test_the_query_count_is_constant(pm_browser, company):
    PhotoFactory(project__company=company)
    query_count = count_queries(pm_browser, URL)

    PhotoFactory.create_batch(5, project__company=company)

    assert count_queries(pm_browser, URL) == query_count

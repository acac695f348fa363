from datetime import date

import pytest

from backoffice.review.labels import ITEM_TYPE_LABELS
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from sync.models import SyncItem
from sync.registry import SERIALIZERS_BY_TYPE
from sync.tests.phone import OFF_SITE_LAT
from timekeeping.models import TimeEntry
from timekeeping.services.worker_requests import request_correction
from timekeeping.tests.helpers import MONDAY, create_entry

LIST_URLS = ENTRIES_URL, REJECTIONS_URL, REQUESTS_URL = (
    "/office/review/",
    "/office/review/rejections/",
    "/office/review/requests/",
)


@pytest.fixture
def create_review_records(phone, worker):
    """Create a flagged entry, a rejected punch and a correction request on `day`."""

    def create_records(day=MONDAY):
        phone.upload_items(
            phone.build_item("clock_in", "07:00", day),
            phone.build_item("clock_out", "15:00", day, lat=OFF_SITE_LAT),
            phone.build_item("clock_in", "16:00", day, lat=OFF_SITE_LAT),
        )
        return request_correction(actor=worker, day=date.fromisoformat(day), message="I left at <4 PM>")

    return create_records


@pytest.fixture
def rejection(phone):
    phone.upload_items(*phone.build_shift(lat=OFF_SITE_LAT))
    return SyncItem.objects.get(code="outside_fence")


def test_flagged_entry_is_shown_with_its_evidence(pm_browser, create_review_records):
    create_review_records()

    text = get_text(pm_browser.get(ENTRIES_URL))

    assert "Clocked out off site" in text
    assert "Clock-out Saved offline 3:00 PM 3:00:00 PM Oct 5 6:00:00 PM Oct 5 400 m ± 10 limit 150 m 0.91" in text


def test_own_flagged_entry_has_no_actions(pm_browser, pm, project):
    entry = create_entry(pm, project, flags=["short_meal"])

    response = pm_browser.get(ENTRIES_URL)

    assert "Someone else must change or approve your own time." in response.text
    assert f"{entry.id}/approve/" not in response.text


def test_rejection_is_shown_with_its_reason_and_the_time_of_that_day(pm_browser, create_review_records):
    create_review_records()

    text = get_text(pm_browser.get(REJECTIONS_URL))

    assert "Clock-in · 4:00 PM It was made outside the site." in text
    assert "Time that day Add time 7:00 AM \N{EN DASH} 3:00 PM" in text


def test_accepting_a_punch_records_its_shift(pm_browser, rejection):
    pm_browser.post(f"{REJECTIONS_URL}{rejection.id}/apply/", {"reason": "At the yard"})

    assert TimeEntry.objects.get().worked_minutes == 480
    assert "No refused records" in get_text(pm_browser.get(REJECTIONS_URL))


def test_punch_that_cannot_be_accepted_shows_why(pm_browser, rejection, worker, project):
    create_entry(worker, project)

    response = pm_browser.post(f"{REJECTIONS_URL}{rejection.id}/apply/", {"reason": "At the yard"})

    assert "This overlaps other hours of this person." in get_text(response)


def test_dismissed_rejection_is_listed_as_decided(pm_browser, rejection):
    pm_browser.post(f"{REJECTIONS_URL}{rejection.id}/dismiss/", {"reason": "Not at work"})

    assert "Priya Nair · Oct 5, 2026, 6:00 PM Not at work" in get_text(
        pm_browser.get(f"{REJECTIONS_URL}?state=decided")
    )


@pytest.mark.parametrize("payload", ["text", {"type": "ticket_line_save", "line": 1}])
def test_malformed_item_can_only_be_dismissed(pm_browser, phone, payload):
    phone.upload_items(payload)

    markup = pm_browser.get(REJECTIONS_URL).text

    assert ("/dismiss/" in markup, "/apply/" in markup) == (True, False)


def test_unvalidated_payload_text_does_not_break_the_list(pm_browser, phone):
    phone.upload_items(phone.build_item("clock_in", "07:00", lat=OFF_SITE_LAT, note="\ud800"))

    assert "It was made outside the site." in get_text(pm_browser.get(REJECTIONS_URL))


def test_every_item_type_has_a_label():
    assert ITEM_TYPE_LABELS.keys() == SERIALIZERS_BY_TYPE.keys()


def test_correction_request_shows_its_message_as_text(pm_browser, create_review_records):
    create_review_records()

    assert "I left at <4 PM>" in get_text(pm_browser.get(REQUESTS_URL))


def test_second_answer_to_a_request_is_refused(pm_browser, create_review_records):
    url = f"{REQUESTS_URL}{create_review_records().id}/answer/"
    pm_browser.post(url, {"reason": "Fixed"})

    assert "Someone has already decided this." in get_text(pm_browser.post(url, {"reason": "No change"}))


@pytest.mark.parametrize("url", LIST_URLS)
def test_person_filter(pm_browser, create_review_records, worker, foreman, url):
    create_review_records()

    assert [len(pm_browser.get(f"{url}?person={user.id}").context["page"]) for user in (worker, foreman)] == [1, 0]


@pytest.mark.parametrize("url", LIST_URLS)
def test_filter_without_results_does_not_report_an_empty_queue(pm_browser, create_review_records, foreman, url):
    create_review_records()

    assert "Nothing matches these filters" in get_text(pm_browser.get(f"{url}?person={foreman.id}"))


def test_another_company_sees_no_record(create_office_client, other_company_admin, create_review_records):
    create_review_records()
    client = create_office_client(other_company_admin)

    assert [len(client.get(url).context["page"]) for url in LIST_URLS] == [0, 0, 0]


def test_query_counts_are_constant(pm_browser, create_review_records):
    urls = [*LIST_URLS, "/office/"]
    create_review_records()
    expected_counts = [count_queries(pm_browser, url) for url in urls]

    for day in ("2026-10-01", "2026-10-02", "2026-10-03"):
        create_review_records(day)

    assert [count_queries(pm_browser, url) for url in urls] == expected_counts

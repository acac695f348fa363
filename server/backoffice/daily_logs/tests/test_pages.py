import pytest

from accounts.tests.factories import UserFactory
from analytics.services import daily_logs
from analytics.tests.helpers import create_project_activity
from backoffice.pagination import PAGE_SIZE
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from photos.tests.factories import PhotoFactory
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.tests.helpers import TUESDAY, create_entry, parse_local_time

URL = "/office/daily-logs/"


@pytest.fixture(autouse=True)
def freeze_time_on_thursday_night(time_machine):
    time_machine.move_to(parse_local_time("22:00", "2026-10-08"), tick=False)


def test_todays_log_lists_the_crew_and_the_field_records(pm_browser, pm, project):
    create_project_activity(project, pm)

    text = get_text(pm_browser.get(URL))

    assert "Oak Street Apartments · Thursday, Oct 8, 2026" in text
    for expected_text in [
        "7:00 AM 3:00 PM 8 h 00 m",
        "Wall framing 8 h 00 m",
        "3 Photos",
        "Report 2",
        "Added nails",
        "Ticket 1",
    ]:
        assert expected_text in text


def test_a_punch_from_another_day_shows_its_date(pm_browser, worker, project):
    in_at, out_at = parse_local_time("22:00"), parse_local_time("06:00", TUESDAY)
    TimeEntryFactory(user=worker, project=project, in_at=in_at, out_at=out_at)

    assert "10:00 PM Oct 5 6:00 AM 6 h 00 m" in get_text(pm_browser.get(URL, {"date": TUESDAY}))


def test_a_large_crew_is_paginated_except_in_print(pm_browser, company, project):
    for user in UserFactory.create_batch(PAGE_SIZE + 1, company=company):
        create_entry(user, project, day="2026-10-08")

    assert get_text(pm_browser.get(URL)).count("7:00 AM") == PAGE_SIZE
    assert get_text(pm_browser.get(URL, {"print": 1})).count("7:00 AM") == PAGE_SIZE + 1


def test_a_day_without_records_says_so(pm_browser, project):
    assert "Nothing was recorded on this day" in get_text(pm_browser.get(URL))


def test_next_day_is_disabled_today(pm_browser, project):
    assert "disabled>Next day" in pm_browser.get(URL).text


def test_omitted_photos_are_counted(pm_browser, project, monkeypatch):
    monkeypatch.setattr(daily_logs, "MAX_PHOTO_COUNT", 2)
    PhotoFactory.create_batch(3, project=project)

    assert "Showing 2 of 3" in get_text(pm_browser.get(URL))


@pytest.mark.parametrize("date_text", ["0001-01-01", "9999-12-31", "yesterday"])
def test_an_invalid_date_gets_a_message(pm_browser, project, date_text):
    assert "Enter a valid date." in get_text(pm_browser.get(URL, {"date": date_text}))


def test_another_company_cannot_select_the_project(create_office_client, other_company_admin, project):
    assert "No projects yet" in get_text(create_office_client(other_company_admin).get(URL, {"project": project.id}))


def test_the_query_count_is_constant(pm_browser, pm, project):
    create_project_activity(project, pm)
    query_count = count_queries(pm_browser, URL)

    for _ in range(3):
        create_project_activity(project, pm)

    assert count_queries(pm_browser, URL) == query_count

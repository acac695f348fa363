import pytest

from accounts.tests.factories import UserFactory
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from exports.models import Export
from exports.tests.helpers import correct_shift, create_shift, export_week, get_day, select_format
from sync.tests.phone import OFF_SITE_LAT, Phone
from timekeeping.services.worker_requests import request_correction
from timekeeping.tests.helpers import parse_local_time

FIRST_WEEK = {"period_start": "2026-10-05", "period_end": "2026-10-11"}


@pytest.fixture(autouse=True)
def freeze_time_in_second_week(time_machine):
    time_machine.move_to(parse_local_time("09:00", "2026-10-14"), tick=False)


@pytest.fixture
def admin_office_client(admin, create_office_client):
    return create_office_client(admin)


@pytest.fixture
def manual_adjustment(admin, worker, project):
    select_format(admin, "gusto")
    entry = create_shift(worker, project)
    export_week(admin)
    correct_shift(admin, entry, minutes=390)
    return export_week(admin, 1).manual_adjustments.get()


def test_preview_shows_last_weeks_hours_and_who_is_held_back(admin_office_client, worker, foreman, project):
    create_shift(worker, project, minutes=487)
    create_shift(foreman, project, status="closed")

    text = get_text(admin_office_client.get("/office/payroll/"))

    assert "8.12 Regular hours" in text
    assert "Frank Doyle Week of Oct 5 1 entry not approved" in text


def test_preview_labels_an_adjustment_with_its_week(admin_office_client, admin, worker, project):
    entry = create_shift(worker, project)
    export_week(admin)
    correct_shift(admin, entry, minutes=390)

    assert "Adjustment, week of Oct 5 -1.50" in get_text(admin_office_client.get("/office/payroll/"))


def test_files_page_asks_for_an_import_when_there_is_no_destination(admin_office_client, admin, worker, project):
    create_shift(worker, project)
    export_week(admin)

    assert "import it into your payroll system" in get_text(admin_office_client.get("/office/payroll/files/"))


def test_unapproved_move_links_to_the_entry(admin_office_client, admin, worker, project):
    entry = create_shift(worker, project)
    export_week(admin)
    correct_shift(admin, entry, day_offset=7, is_approved=False)

    response = admin_office_client.get("/office/payroll/")

    assert "Week of Oct 5 Moved entry not approved" in get_text(response)
    assert str(entry.id) in response.text


def test_hours_of_skipped_days_are_pointed_out(admin_office_client, admin, worker, project):
    export_week(admin, -2)
    create_shift(worker, project, day_index=-7)

    assert "This file also pays Sep 28, 2026 \N{EN DASH} Oct 4, 2026" in get_text(
        admin_office_client.get("/office/payroll/", FIRST_WEEK)
    )


def test_hours_before_the_first_export_are_pointed_out(admin_office_client, worker, project):
    create_shift(worker, project, day_index=-7)

    assert "hours of Sep 28, 2026 \N{EN DASH} Oct 4, 2026 are in no file" in get_text(
        admin_office_client.get("/office/payroll/")
    )


def test_rejected_punch_is_pointed_out(admin_office_client, worker, project, create_api_client, time_machine):
    phone = Phone(create_api_client(worker), project, time_machine)
    phone.upload_items(phone.build_item("clock_in", "07:00", lat=OFF_SITE_LAT))

    assert "1 punch was not accepted." in get_text(admin_office_client.get("/office/payroll/", FIRST_WEEK))


def test_only_correction_requests_up_to_the_periods_end_are_counted(admin_office_client, worker):
    for day_index in (0, 7):
        request_correction(actor=worker, day=get_day(day_index), message="This day is missing")

    assert "1 reported problem has no answer." in get_text(admin_office_client.get("/office/payroll/"))


def test_exported_period_says_so(admin_office_client, admin):
    export_week(admin)

    assert "Already exported" in get_text(admin_office_client.get("/office/payroll/", FIRST_WEEK))


def test_everyone_held_back_can_be_listed(admin_office_client, company, project):
    for user in UserFactory.create_batch(12, company=company):
        create_shift(user, project, status="open")

    texts = [get_text(admin_office_client.get("/office/payroll/", query)) for query in ({}, {"list": "held"})]

    assert [text.count("Still clocked in") for text in texts] == [10, 12]


@pytest.mark.parametrize(
    ("period_end", "expected_text"),
    [("2026-10-01", "cannot be before the first"), ("0026-10-11", "Check the year"), ("soon", "Enter a valid date")],
)
def test_invalid_period_is_explained(admin_office_client, period_end, expected_text):
    assert expected_text in get_text(
        admin_office_client.get("/office/payroll/", {**FIRST_WEEK, "period_end": period_end})
    )


def test_export_is_queued_and_leads_to_the_files(admin_office_client):
    response = admin_office_client.post("/office/payroll/export/", FIRST_WEEK, follow=True)

    assert Export.objects.get().period_end == get_day(6)
    assert "Jo Marsh Queued" in get_text(response)


def test_manual_adjustment_is_counted_until_it_is_marked_as_entered(admin_office_client, manual_adjustment):
    assert "Enter by hand (1)" in get_text(admin_office_client.get("/office/payroll/"))

    admin_office_client.post(f"/office/payroll/adjustments/{manual_adjustment.id}/entered/")

    text = get_text(admin_office_client.get("/office/payroll/adjustments/"))
    assert "-1.50" in text
    assert "Enter by hand (1)" not in text


def test_query_count_does_not_grow_with_the_workers(admin_office_client, company, worker, project):
    create_shift(worker, project)
    query_count = count_queries(admin_office_client, "/office/payroll/")

    for user in UserFactory.create_batch(5, company=company):
        create_shift(user, project)

    assert count_queries(admin_office_client, "/office/payroll/") == query_count

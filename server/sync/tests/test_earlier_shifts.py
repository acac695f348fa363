"""Monday's offline punches arrive after Tuesday's entry."""

import pytest

from sync.models import SyncItem
from sync.services.review import count_review_items, dismiss_rejected_item
from sync.tests.phone import OFF_SITE_LAT, list_outcomes
from timekeeping.models import TimeEntry
from timekeeping.tests.helpers import TUESDAY, create_entry


@pytest.fixture(autouse=True)
def tuesday_entry(phone, foreman_phone, worker, project):
    phone.set_time("09:00", TUESDAY)
    return create_entry(worker, project, end=None, day=TUESDAY)


def list_closed_minutes():
    return [entry.worked_minutes for entry in TimeEntry.objects.exclude(out_at=None).order_by("in_at")]


def test_a_complete_shift_is_accepted_with_its_breaks(phone, pm):
    results = phone.upload_items(*phone.build_shift())

    assert list_outcomes(results) == ["synced"] * 4
    assert list_closed_minutes() == [480]
    assert count_review_items(actor=pm).total_count == 0


def test_the_clock_out_supersedes_the_rejections_of_an_earlier_batch(phone):
    *first_items, clock_out = phone.build_shift()
    assert list_outcomes(phone.upload_items(*first_items)) == ["overlap", "entry_not_found", "entry_not_found"]

    [result] = phone.upload_items(clock_out)

    assert result["supersededIds"] == [item["id"] for item in first_items]
    assert list_outcomes(phone.upload_items(*first_items)) == ["synced"] * 3


def test_a_shift_with_a_job_switch_is_accepted(phone):
    phone.upload_items(
        phone.build_item("clock_in", "07:00"),
        phone.build_item("switch_job", "10:00"),
        phone.build_item("clock_out", "15:00"),
    )

    assert list_closed_minutes() == [180, 300]


def test_a_crew_mode_shift_is_accepted_and_leaves_the_later_entry_open(foreman_phone, worker, tuesday_entry):
    foreman_phone.upload_items(
        foreman_phone.build_item("crew_clock_in", "07:00", userId=worker.id),
        foreman_phone.build_item("crew_clock_out", "15:00", userId=worker.id),
    )

    assert list_closed_minutes() == [480]
    assert TimeEntry.objects.filter_open().get() == tuesday_entry


def test_a_shift_that_overlaps_an_entry_stays_rejected_in_full(phone, worker, project):
    create_entry(worker, project, "15:00", "16:00")

    results = phone.upload_items(*phone.build_shift())

    assert list_outcomes(results) == ["overlap", "entry_not_found", "entry_not_found", "overlap"]
    assert list_closed_minutes() == [60]


def test_a_clock_out_does_not_supersede_a_failed_geofence_check(phone):
    results = phone.upload_items(*phone.build_shift(lat=OFF_SITE_LAT))

    assert list_outcomes(results) == ["outside_fence", "entry_not_found", "entry_not_found", "entry_not_found"]


def test_a_clock_out_does_not_supersede_a_dismissed_clock_in(phone, pm):
    clock_in, *later_items = phone.build_shift()
    phone.upload_items(clock_in)
    dismiss_rejected_item(actor=pm, rejection_id=SyncItem.objects.get().id, reason="Did not work on Monday")

    assert list_outcomes(phone.upload_items(*later_items)) == ["entry_not_found"] * 3


def test_an_earlier_shift_clears_the_late_flag_of_a_later_one_that_day(phone, worker, project):
    evening_entry = create_entry(worker, project, "16:00", "18:00", flags=["late_clock_in"], late_minutes=540)

    phone.upload_items(*phone.build_shift())

    evening_entry.refresh_from_db()
    assert (evening_entry.flags, evening_entry.late_minutes) == ([], 0)

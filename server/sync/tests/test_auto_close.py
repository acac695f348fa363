from datetime import datetime

import pytest

from config.celery import app
from sync.tests.phone import list_outcomes
from timekeeping.models import TimeEntry
from timekeeping.services.approval import approve_entry
from timekeeping.tasks import auto_close_overdue_entries
from timekeeping.tests.helpers import MONDAY, TUESDAY, build_break, format_local_time, parse_local_time


def run_auto_close(phone, time_of_day="21:00", day=MONDAY):
    phone.set_time(time_of_day, day)
    auto_close_overdue_entries()
    return phone.get_entry()


@pytest.fixture
def auto_closed_entry(phone):
    phone.send_online("clock_in", "07:00")
    return run_auto_close(phone, "06:00", TUESDAY)


def test_beat_runs_the_auto_close_every_minute():
    assert app.conf.beat_schedule[auto_close_overdue_entries.name]["schedule"] == 60


@pytest.mark.parametrize(("time_of_day", "expected"), [("20:59:59", "open"), ("21:00:00", "edited")])
def test_an_entry_is_auto_closed_after_fourteen_hours(phone, time_of_day, expected):
    phone.send_online("clock_in", "07:00")

    assert run_auto_close(phone, time_of_day).status == expected


def test_a_late_run_still_closes_the_entry_at_fourteen_hours(auto_closed_entry):
    assert (auto_closed_entry.out_at, auto_closed_entry.flags) == (parse_local_time("21:00"), ["auto_closed"])


def test_the_fourteen_hours_are_elapsed_time_across_daylight_saving(phone):
    phone.send_online("clock_in", "22:00", "2026-10-31")

    entry = run_auto_close(phone, "13:00", "2026-11-01")

    assert entry.out_at == datetime.fromisoformat("2026-11-01T11:00:00-06:00")


def test_an_entry_is_auto_closed_while_the_alert_rule_is_off(phone, company):
    company.alert_rules.update(enabled=False)
    phone.send_online("clock_in", "07:00")

    assert run_auto_close(phone).flags == ["auto_closed"]


def test_a_second_run_changes_nothing(phone, auto_closed_entry):
    assert run_auto_close(phone, "07:00", TUESDAY).version == auto_closed_entry.version


def test_an_offline_lunch_and_clock_out_replace_the_auto_close(phone, auto_closed_entry):
    phone.upload_items(
        phone.build_item("break_start", "12:00"),
        phone.build_item("break_end", "12:30"),
        phone.build_item("clock_out", "15:30"),
    )

    entry = phone.get_entry()
    assert (entry.worked_minutes, entry.status, entry.flags) == (480, "closed", ["late_sync"])
    assert [(revision.action, revision.after["workedMinutes"]) for revision in entry.revisions.all()] == [
        ("auto_closed", 840),
        ("auto_close_replaced", 480),
    ]


@pytest.mark.parametrize("end", ["12:25", "12:45"])
def test_an_offline_break_end_replaces_the_end_that_the_auto_close_gave_it(phone, end):
    phone.send_online("clock_in", "07:00")
    phone.send_online("break_start", "12:00")
    assert "open_break" in run_auto_close(phone).flags

    phone.upload_items(phone.build_item("break_end", end), phone.build_item("clock_out", "15:30"))

    entry = phone.get_entry()
    assert (entry.breaks, entry.flags) == ([build_break("12:00", end)], ["late_sync"])


def test_a_clock_out_at_fourteen_hours_replaces_the_auto_close(phone, auto_closed_entry):
    phone.upload_items(phone.build_item("clock_out", "21:00"))

    assert phone.get_entry().revisions.filter(action="auto_close_replaced").count() == 1


def test_an_ordinary_clock_out_adds_no_revision(phone):
    phone.upload_items(*phone.build_shift())

    assert not phone.get_entry().revisions.exists()


def test_a_crew_clock_out_after_the_auto_close_goes_to_review(foreman_phone, worker, auto_closed_entry):
    item = foreman_phone.build_item("crew_clock_out", "22:00", userId=worker.id)

    assert list_outcomes(foreman_phone.upload_items(item)) == ["entry_expired"]


def test_a_clock_out_after_the_fourteen_hours_goes_to_review(phone, auto_closed_entry):
    assert list_outcomes(phone.upload_items(phone.build_item("clock_out", "21:00:01"))) == ["entry_expired"]


def test_a_late_clock_out_goes_to_review_even_before_the_task_has_run(phone):
    phone.send_online("clock_in", "07:00")

    assert phone.send_online("clock_out", "22:00") == "entry_expired"


def test_a_clock_out_for_an_approved_entry_goes_to_review(phone, pm, auto_closed_entry):
    approve_entry(actor=pm, entry_id=auto_closed_entry.id, version=auto_closed_entry.version)

    assert list_outcomes(phone.upload_items(phone.build_item("clock_out", "15:30"))) == ["entry_closed"]


def test_a_clock_out_for_an_edited_entry_goes_to_review(phone, create_api_client, pm, auto_closed_entry):
    client, path = create_api_client(pm), f"/time-entries/{auto_closed_entry.id}"
    client.put(path, client.get(path).json() | {"outAt": format_local_time("16:00"), "editReason": "Per the foreman"})

    assert list_outcomes(phone.upload_items(phone.build_item("clock_out", "15:30"))) == ["entry_closed"]


def test_the_next_clock_in_auto_closes_a_forgotten_entry(phone):
    phone.set_time("07:01", TUESDAY)

    phone.upload_items(phone.build_item("clock_in", "07:00"), phone.build_item("clock_in", "07:00", TUESDAY))

    assert [entry.out_at for entry in TimeEntry.objects.order_by("in_at")] == [parse_local_time("21:00"), None]


def test_a_clock_in_is_accepted_fourteen_hours_after_a_forgotten_one(phone):
    phone.send_online("clock_in", "07:00")

    assert phone.send_online("clock_in", "21:00") == "synced"


def test_a_night_clock_in_leaves_the_closed_morning_shift_unchanged(phone):
    phone.upload_items(*phone.build_shift())

    phone.send_online("clock_in", "22:00")

    assert [entry.out_at for entry in TimeEntry.objects.order_by("in_at")] == [parse_local_time("15:30"), None]

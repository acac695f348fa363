from datetime import timedelta

import pytest

from timekeeping.tests.helpers import build_break, format_local_time, parse_local_time


def upload_offline_clock_in(phone, received_at, clock_offset=timedelta(0), **fields):
    phone.set_time(received_at)
    phone.upload_items(phone.build_item("clock_in", "07:00", **fields), clock_offset=clock_offset)
    return phone.get_entry()


def test_a_punch_sent_on_the_first_try_takes_the_time_of_the_server(phone):
    phone.set_time("07:30")

    phone.upload_items(phone.build_item("clock_in", "07:00", isOffline=False), clock_offset=timedelta(minutes=-30))

    entry = phone.get_entry()
    assert (entry.in_at, entry.flags) == (parse_local_time("07:30"), ["late_clock_in"])


@pytest.mark.parametrize(("received_at", "expected"), [("07:10:00", []), ("07:10:01", ["late_sync"])])
def test_an_offline_punch_is_flagged_after_ten_minutes(phone, received_at, expected):
    assert upload_offline_clock_in(phone, received_at).flags == expected


def test_an_offline_punch_from_a_slow_clock_keeps_its_time_and_is_flagged(phone):
    entry = upload_offline_clock_in(phone, "09:00", timedelta(minutes=-30))

    assert (entry.in_at, entry.flags) == (parse_local_time("07:00"), ["late_sync", "clock_skew"])


@pytest.mark.parametrize(
    ("offset_s", "expected"), [(120, []), (-120, []), (121, ["clock_skew"]), (-121, ["clock_skew"])]
)
def test_a_clock_may_be_two_minutes_off(phone, offset_s, expected):
    assert upload_offline_clock_in(phone, "07:05", timedelta(seconds=offset_s)).flags == expected


def test_an_offline_punch_in_the_future_is_flagged(phone):
    assert upload_offline_clock_in(phone, "06:59").flags == ["clock_skew"]


def test_a_quick_retry_from_a_slightly_fast_clock_is_not_flagged(phone):
    assert upload_offline_clock_in(phone, "06:59:35", timedelta(seconds=30)).flags == []


def test_a_punch_before_the_last_server_time_plus_uptime_is_flagged(phone):
    assert upload_offline_clock_in(phone, "07:09", earliestPossibleAt=format_local_time("07:08")).flags == [
        "clock_skew"
    ]


def test_a_punch_may_be_two_minutes_before_the_last_server_time_plus_uptime(phone):
    assert upload_offline_clock_in(phone, "07:09", earliestPossibleAt=format_local_time("07:02")).flags == []


def test_a_clock_out_before_the_clock_in_closes_the_entry_at_its_start(phone):
    phone.send_online("clock_in", "07:00")

    phone.upload_items(phone.build_item("clock_out", "06:55"))

    entry = phone.get_entry()
    assert (entry.out_at, entry.flags) == (entry.in_at, ["clock_skew"])


def test_a_rest_break_is_paid(phone):
    clock_in, *later_items = phone.build_shift()
    rest_items = [phone.build_item("break_start", "09:30", breakType="rest"), phone.build_item("break_end", "09:40")]

    phone.upload_items(clock_in, *rest_items, *later_items)

    entry = phone.get_entry()
    assert (len(entry.breaks), entry.worked_minutes, entry.needs_review) == (2, 480, False)


@pytest.fixture
def phone_at_lunch(phone):
    phone.send_online("clock_in", "07:00")
    phone.send_online("break_start", "12:00")
    return phone


@pytest.mark.parametrize(("end", "expected"), [("12:20:59", ["short_meal"]), ("12:21", [])])
def test_a_meal_of_twenty_minutes_or_less_is_flagged(phone_at_lunch, end, expected):
    phone_at_lunch.send_online("break_end", end)

    assert phone_at_lunch.get_entry().flags == expected


@pytest.mark.parametrize(("clock_out", "expected_end"), [("15:30", "12:30"), ("12:25", "12:25")])
def test_an_unended_break_ends_after_thirty_minutes_or_at_clock_out(phone_at_lunch, clock_out, expected_end):
    phone_at_lunch.send_online("clock_out", clock_out)

    entry = phone_at_lunch.get_entry()
    assert (entry.breaks[0].end, entry.flags) == (parse_local_time(expected_end), ["open_break"])


def test_a_new_break_ends_an_unended_one(phone_at_lunch):
    phone_at_lunch.send_online("break_start", "14:00", breakType="rest")

    assert phone_at_lunch.get_entry().breaks == [
        build_break("12:00", "12:30", is_auto_ended=True),
        build_break("14:00", None, type="rest"),
    ]


def test_a_break_that_would_end_before_it_starts_ends_at_its_start(phone_at_lunch):
    phone_at_lunch.upload_items(phone_at_lunch.build_item("break_end", "11:55"))

    entry = phone_at_lunch.get_entry()
    assert entry.breaks == [build_break("12:00", "12:00")]
    assert "clock_skew" in entry.flags


def test_a_clock_out_before_the_end_of_a_break_shortens_the_break(phone_at_lunch):
    phone_at_lunch.send_online("break_end", "12:30")

    phone_at_lunch.upload_items(phone_at_lunch.build_item("clock_out", "12:25"))

    entry = phone_at_lunch.get_entry()
    assert (entry.breaks, entry.flags) == ([build_break("12:00", "12:25")], ["clock_skew"])


def test_a_break_that_starts_as_another_ends_is_not_flagged(phone_at_lunch):
    phone_at_lunch.send_online("break_end", "12:30")

    phone_at_lunch.send_online("break_start", "12:30", breakType="rest")

    assert phone_at_lunch.get_entry().flags == []


def test_a_break_cannot_end_twice(phone_at_lunch):
    phone_at_lunch.send_online("break_end", "12:30")

    assert phone_at_lunch.send_online("break_end", "13:00") == "no_open_break"


def test_a_meal_in_the_hour_that_daylight_saving_repeats_lasts_its_elapsed_time(phone):
    phone.send_online("clock_in", "22:00", "2026-10-31")
    phone.set_time("06:00", "2026-11-01")

    phone.upload_items(
        phone.build_item("break_start", "01:45", deviceCreatedAt="2026-11-01T01:45:00-05:00"),
        phone.build_item("break_end", "01:15", deviceCreatedAt="2026-11-01T01:15:00-06:00"),
        phone.build_item("clock_out", "06:00", "2026-11-01"),
    )

    entry = phone.get_entry()
    assert (entry.worked_minutes, entry.needs_review) == (510, False)

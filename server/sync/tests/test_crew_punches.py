import pytest
from django.utils import timezone

from accounts.models import User
from projects.tests.factories import ProjectFactory
from sync.tests.phone import OFF_SITE_LAT
from timekeeping.tests.helpers import TUESDAY, create_entry, format_local_time, parse_local_time


@pytest.fixture
def record_time(foreman_phone, worker):
    def send_item(item_type, time_of_day, **fields):
        return foreman_phone.send_online(
            item_type, time_of_day, **({"userId": worker.id, "reason": "No phone"} | fields)
        )

    return send_item


@pytest.fixture
def other_project(company, worker):
    return ProjectFactory(company=company, assigned_users=[worker])


def test_crew_mode_opens_the_entry_of_the_worker_and_stores_who_recorded_it(foreman_phone, worker, foreman):
    foreman_phone.send_online("crew_clock_in", "07:00", userId=worker.id)

    entry = foreman_phone.get_entry()
    assert (entry.user, entry.flags) == (worker, [])
    assert (entry.clock_in_punch.recorded_by, entry.clock_in_punch.method) == (foreman, "crew_mode")


@pytest.mark.parametrize(
    ("fields", "expected"), [({"lat": OFF_SITE_LAT}, "outside_fence"), ({"faceScore": 0.6}, "face_mismatch")]
)
def test_crew_mode_needs_the_geofence_and_face_check(foreman_phone, worker, fields, expected):
    assert foreman_phone.send_online("crew_clock_in", "07:00", userId=worker.id, **fields) == expected


def test_a_crew_clock_out_closes_the_entry_that_the_worker_opened(phone, foreman_phone, worker):
    phone.send_online("clock_in", "07:00")

    foreman_phone.send_online("crew_clock_out", "15:00", userId=worker.id)

    assert phone.get_entry().out_at == parse_local_time("15:00")


def test_a_crew_clock_out_without_an_open_entry_goes_to_review(foreman_phone, worker, project):
    create_entry(worker, project, "07:00", "12:00")

    assert foreman_phone.send_online("crew_clock_out", "15:00", userId=worker.id) == "no_open_entry"


@pytest.mark.parametrize("next_in_time", ["12:00", "12:01"])
def test_an_offline_crew_clock_out_leaves_the_next_entry_open(phone, foreman_phone, worker, next_in_time):
    items = [
        foreman_phone.build_item("crew_clock_in", "07:00", userId=worker.id),
        foreman_phone.build_item("crew_clock_out", "12:00", userId=worker.id),
    ]
    phone.send_online("clock_in", next_in_time)

    foreman_phone.upload_items(*items)

    assert (foreman_phone.get_entry().worked_minutes, phone.get_entry().out_at) == (300, None)


def test_a_crew_clock_out_from_a_slow_clock_closes_the_entry_that_the_same_phone_opened(foreman_phone, worker):
    foreman_phone.send_online("crew_clock_in", "07:00", userId=worker.id)

    foreman_phone.upload_items(foreman_phone.build_item("crew_clock_out", "06:59", userId=worker.id))

    assert foreman_phone.get_entry().out_at == parse_local_time("07:00")


@pytest.mark.parametrize(
    "item_type", ["crew_clock_in", "crew_clock_out", "crew_break_start", "foreman_clock_in", "face_mismatch"]
)
def test_a_worker_cannot_send_an_item_for_a_colleague(phone, foreman, item_type):
    assert phone.send_online(item_type, "07:00", userId=foreman.id, reason="Helping out") == "access_denied"


def test_a_foreman_cannot_clock_a_worker_in_on_another_project(record_time, other_project):
    assert record_time("foreman_clock_in", "07:00", projectId=other_project.id) == "access_denied"


def test_a_foreman_cannot_clock_a_worker_out_of_another_project(record_time, worker, other_project):
    create_entry(worker, other_project, end=None)

    assert record_time("foreman_clock_out", "15:00") == "access_denied"


def test_a_worker_of_another_company_is_not_found(record_time, other_company_admin):
    assert record_time("foreman_clock_in", "07:00", userId=other_company_admin.id) == "not_found"


def test_a_punch_for_a_deactivated_worker_goes_to_review(record_time, worker):
    User.objects.filter(id=worker.id).update(deactivated_at=timezone.now())

    assert record_time("foreman_clock_in", "07:00") == "user_inactive"


def test_a_foreman_records_a_flagged_shift_with_no_face_check_or_fix(record_time, foreman_phone, worker):
    worker.face_profile.delete()

    record_time("foreman_clock_in", "07:00")
    record_time("foreman_clock_out", "15:00")

    entry = foreman_phone.get_entry()
    assert (entry.worked_minutes, entry.flags) == (480, ["recorded_by_foreman"])
    assert [punch.reason for punch in entry.punches.all()] == ["No phone", "No phone"]


def test_a_foreman_can_record_the_time_of_the_first_attempt(record_time, foreman_phone):
    record_time("foreman_clock_in", "07:40", punchedAt=format_local_time("06:57"))

    entry = foreman_phone.get_entry()
    assert (entry.in_at, entry.flags) == (parse_local_time("06:57"), ["recorded_by_foreman"])


def test_a_foreman_records_the_clock_out_of_the_day_before_during_the_next_shift(record_time, phone, worker):
    phone.send_online("clock_in", "07:00")
    phone.send_online("clock_in", "07:00", TUESDAY)

    record_time("foreman_clock_out", "07:10", day=TUESDAY, punchedAt=format_local_time("15:00"))

    assert [entry.out_at for entry in worker.time_entries.order_by("in_at")] == [parse_local_time("15:00"), None]


def test_a_foreman_cannot_record_a_future_time(record_time):
    assert record_time("foreman_clock_in", "07:00", punchedAt=format_local_time("08:00")) == "future_time"


def test_a_foreman_needs_a_reason(record_time):
    assert record_time("foreman_clock_in", "07:00", reason=" ") == "invalid_input"


def test_a_foreman_cannot_record_their_own_time(record_time, foreman):
    assert record_time("foreman_clock_in", "07:00", userId=foreman.id) == "own_time"

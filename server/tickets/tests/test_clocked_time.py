import pytest

from faces.tests.factories import FaceProfileFactory
from sync.tests.phone import OFF_SITE_LAT, Phone, list_outcomes
from tickets.services.clocked_time import get_covered_line_ids
from tickets.tests.factories import build_labor, create_ticket
from timekeeping.tests.helpers import MONDAY, TUESDAY, create_entry, format_local_time


@pytest.fixture
def punch_phone(create_api_client, project, worker, time_machine):
    FaceProfileFactory(user=worker)
    punch_phone = Phone(create_api_client(worker), project, time_machine)
    punch_phone.set_time("18:00", TUESDAY)
    return punch_phone


@pytest.fixture
def get_minutes(create_api_client, project, foreman):
    def get_clocked_and_verified_minutes(day=MONDAY):
        [row] = create_api_client(foreman).get("/tickets/clocked-time", {"projectId": project.id, "date": day}).json()
        return row["clockedMinutes"], row["verifiedMinutes"]

    return get_clocked_and_verified_minutes


def test_a_face_checked_shift_is_verified_without_its_meal_break(punch_phone, get_minutes):
    punch_phone.upload_items(*punch_phone.build_shift())

    assert get_minutes() == (480, 480)


def test_an_open_entry_counts_until_now(punch_phone, get_minutes):
    punch_phone.send_online("clock_in", "07:00")
    punch_phone.set_time("10:30")

    assert get_minutes() == (210, 210)


def test_a_night_shift_splits_at_midnight(punch_phone, get_minutes):
    punch_phone.upload_items(
        punch_phone.build_item("clock_in", "22:00"), punch_phone.build_item("clock_out", "03:00", TUESDAY)
    )

    assert (get_minutes(), get_minutes(TUESDAY)) == ((120, 120), (180, 180))


def test_a_job_switch_without_a_face_check_continues_a_verified_shift(punch_phone, get_minutes):
    clock_in, job_switch = punch_phone.build_item("clock_in", "07:00"), punch_phone.build_item("switch_job", "09:00")
    del job_switch["faceScore"]

    results = punch_phone.upload_items(clock_in, job_switch, punch_phone.build_item("clock_out", "10:00"))

    assert (list_outcomes(results), get_minutes()) == (["synced"] * 3, (180, 180))


def test_a_shift_that_ended_off_site_is_not_verified(punch_phone, get_minutes):
    punch_phone.upload_items(
        punch_phone.build_item("clock_in", "07:00"), punch_phone.build_item("clock_out", "09:00", lat=OFF_SITE_LAT)
    )

    assert get_minutes() == (120, 0)


def test_an_edited_shift_is_not_verified(punch_phone, get_minutes, create_api_client, pm):
    punch_phone.upload_items(*punch_phone.build_shift())
    client, url = create_api_client(pm), f"/time-entries/{punch_phone.entry_id}"

    client.put(url, client.get(url).json() | {"outAt": format_local_time("16:30"), "editReason": "Stayed late"})

    assert get_minutes() == (540, 0)


def test_an_entry_without_punches_is_not_verified(worker, project, get_minutes):
    create_entry(worker, project)

    assert get_minutes()[1] == 0


@pytest.mark.parametrize(("line_hours", "covered_count"), [(["8"], 1), (["8.25"], 0), (["4", "4"], 2), (["5", "5"], 0)])
def test_verified_time_must_cover_all_of_a_workers_lines(punch_phone, project, worker, line_hours, covered_count):
    punch_phone.upload_items(*punch_phone.build_shift())

    ticket = create_ticket(project, date=MONDAY, lines=[build_labor(worker, hours) for hours in line_hours])

    assert len(get_covered_line_ids(ticket)) == covered_count


@pytest.mark.parametrize(
    ("statuses", "expected_counts"),
    [
        (["draft", "draft"], [1, 0]),
        (["signed", "signed"], [1, 0]),
        (["draft", "signed"], [0, 1]),
        (["rejected", "draft"], [0, 1]),
        (["voided", "draft"], [0, 1]),
    ],
)
def test_two_tickets_cannot_claim_the_same_verified_time(punch_phone, project, worker, statuses, expected_counts):
    punch_phone.upload_items(*punch_phone.build_shift())

    tickets = [create_ticket(project, status, date=MONDAY, lines=[build_labor(worker, "5")]) for status in statuses]

    assert [len(get_covered_line_ids(ticket)) for ticket in tickets] == expected_counts


def test_two_tickets_can_split_the_verified_time(punch_phone, project, worker):
    punch_phone.upload_items(*punch_phone.build_shift())

    tickets = [create_ticket(project, date=MONDAY, lines=[build_labor(worker, hours)]) for hours in ("5", "3")]

    assert [len(get_covered_line_ids(ticket)) for ticket in tickets] == [1, 1]

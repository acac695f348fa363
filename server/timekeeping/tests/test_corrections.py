from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from django.db import DatabaseError

from common.tests.helpers import get_error
from projects.tests.factories import CostCodeFactory, ProjectFactory
from timekeeping.models import TimeEntry, TimeEntryRevision
from timekeeping.services.corrections import add_entry
from timekeeping.tests.helpers import TUESDAY, build_break, create_entry, format_local_time

SUNDAY = "2026-10-04"


def build_break_input(start, end):
    return {"start": format_local_time(start), "end": end and format_local_time(end)}


@pytest.fixture
def post_entry(create_api_client, pm, worker, project):
    def send_request(actor=pm, **fields):
        body = {
            "userId": worker.id,
            "projectId": project.id,
            "inAt": format_local_time("07:00"),
            "outAt": format_local_time("15:30"),
            "editReason": "Phone was lost",
        }
        return create_api_client(actor).post("/time-entries", body | fields)

    return send_request


@pytest.fixture
def put_entry(create_api_client, pm):
    def send_request(entry, **fields):
        stored = create_api_client(pm).get(f"/time-entries/{entry.id}").json()
        body = stored | {"version": entry.version, "editReason": "Left early"} | fields
        return create_api_client(pm).put(f"/time-entries/{entry.id}", body)

    return send_request


@pytest.fixture
def void_entry(create_api_client, pm):
    body = {"version": 1, "editReason": "Duplicate"}
    return lambda entry: create_api_client(pm).post(f"/time-entries/{entry.id}/void", body)


def test_an_added_break_is_unpaid_by_default(post_entry):
    response = post_entry(breaks=[build_break_input("12:00", "12:30")])

    assert (response.status_code, response.json()["workedMinutes"]) == (201, 480)


@pytest.mark.parametrize(
    ("fields", "expected_minutes"),
    [
        pytest.param({"outAt": format_local_time("18:00")}, 660, id="ends now"),
        pytest.param({"inAt": format_local_time("15:30", SUNDAY)}, 1440, id="lasts 24 hours"),
        pytest.param({"breaks": [build_break_input("07:00", "07:30")]}, 480, id="starts with a break"),
        pytest.param({"breaks": [build_break_input("12:00", "12:00")]}, 510, id="has an empty break"),
    ],
)
def test_an_entry_at_a_limit_is_accepted(post_entry, fields, expected_minutes):
    assert post_entry(**fields).json()["workedMinutes"] == expected_minutes


def test_an_added_entry_starts_its_history(post_entry):
    [revision] = post_entry().json()["revisions"]

    assert (revision["action"], revision["before"], revision["reason"]) == ("added", None, "Phone was lost")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"editReason": "  "}, {"editReason": "blank"}),
        ({"outAt": format_local_time("18:01")}, {"outAt": "future_time"}),
        ({"inAt": format_local_time("07:00", TUESDAY)}, {"inAt": "future_time"}),
        ({"outAt": format_local_time("07:00")}, {"outAt": "end_before_start"}),
        ({"inAt": format_local_time("07:00", SUNDAY)}, {"outAt": "entry_too_long"}),
        ({"inAt": "2026-10-05T07:00:00"}, {"inAt": "offset_required"}),
        ({"breaks": [build_break_input("06:50", "07:20")]}, {"breaks.0.start": "break_outside_entry"}),
        ({"breaks": [build_break_input("15:10", "15:40")]}, {"breaks.0.end": "break_outside_entry"}),
        ({"breaks": [build_break_input("12:30", "12:00")]}, {"breaks.0.end": "end_before_start"}),
        ({"breaks": [build_break_input("12:00", None)]}, {"breaks.0.end": "required"}),
        (
            {"breaks": [build_break_input("12:15", "12:45"), build_break_input("12:00", "12:30")]},
            {"breaks.0.start": "breaks_overlap"},
        ),
    ],
)
def test_an_invalid_entry_is_refused_with_its_field(post_entry, fields, expected):
    response = post_entry(**fields)

    assert (response.status_code, response.json()["fields"]) == (400, expected)
    assert not TimeEntry.objects.exists()


@pytest.mark.parametrize(
    ("other_start", "other_end", "expected_field"),
    [("05:00", "07:01", "inAt"), ("05:00", None, "inAt"), ("15:29", "17:00", "outAt"), ("15:29", None, "outAt")],
)
def test_an_overlap_is_reported_on_the_field_that_causes_it(
    post_entry, worker, project, other_start, other_end, expected_field
):
    create_entry(worker, project, other_start, other_end)

    response = post_entry()

    assert (response.status_code, response.json()["fields"]) == (409, {expected_field: "overlap"})


@pytest.mark.parametrize(("field", "time_of_day"), [("inAt", "04:00"), ("outAt", "17:30")])
def test_an_edit_that_spans_another_entry_is_reported_on_the_edited_field(
    put_entry, worker, project, field, time_of_day
):
    create_entry(worker, project, "05:00", "06:00")
    entry = create_entry(worker, project, "07:00", "15:00")
    create_entry(worker, project, "16:00", "17:00")

    response = put_entry(entry, **{field: format_local_time(time_of_day)})

    assert response.json()["fields"] == {field: "overlap"}


@pytest.mark.parametrize("previous_end", ["07:00:00", "07:00:40"])
def test_an_entry_can_start_in_the_minute_in_which_another_ends(post_entry, worker, project, previous_end):
    create_entry(worker, project, "05:00", previous_end)

    assert post_entry().json()["workedMinutes"] == 510


@pytest.mark.parametrize("field", ["userId", "projectId", "costCodeId"])
def test_an_entry_cannot_refer_to_another_company(post_entry, other_company_admin, field):
    foreign_ids = {
        "userId": other_company_admin.id,
        "projectId": ProjectFactory().id,
        "costCodeId": CostCodeFactory().id,
    }

    assert get_error(post_entry(**{field: foreign_ids[field]})) == (404, "not_found")


def test_times_in_the_repeated_hour_are_compared_as_instants(time_machine, pm, worker, project):
    time_machine.move_to("2026-11-02T00:00:00Z")
    zone = ZoneInfo("America/Chicago")
    in_at, out_at = datetime(2026, 11, 1, 1, 45, tzinfo=zone), datetime(2026, 11, 1, 1, 15, tzinfo=zone, fold=1)

    entry = add_entry(
        actor=pm, user_id=worker.id, project_id=project.id, in_at=in_at, out_at=out_at, edit_reason="Call"
    )

    assert entry.worked_minutes == 30


def test_a_pm_cannot_add_their_own_time(post_entry, pm):
    assert get_error(post_entry(userId=pm.id)) == (403, "own_time")


def test_an_admin_can_add_their_own_time(post_entry, admin):
    assert post_entry(actor=admin, userId=admin.id).status_code == 201


def test_an_edit_without_a_reason_is_refused(put_entry, worker, project):
    response = put_entry(create_entry(worker, project), outAt=format_local_time("14:00"), editReason="")

    assert (response.status_code, response.json()["fields"]) == (400, {"editReason": "blank"})


def test_the_worker_can_read_who_changed_what_and_why(put_entry, create_api_client, worker, project):
    entry = create_entry(worker, project)
    put_entry(entry, outAt=format_local_time("14:00"))

    [revision] = create_api_client(worker).get(f"/time-entries/{entry.id}").json()["revisions"]

    assert (revision["changedByName"], revision["reason"]) == ("Priya Nair", "Left early")
    assert (revision["before"]["workedMinutes"], revision["after"]["workedMinutes"]) == (480, 420)


@pytest.mark.parametrize("status", ["closed", "approved"])
def test_an_edit_sets_the_status_to_edited(put_entry, worker, project, status):
    assert put_entry(create_entry(worker, project, status=status)).json()["status"] == "edited"


def test_an_edit_of_an_outdated_version_is_a_conflict(put_entry, worker, project):
    entry = create_entry(worker, project)
    put_entry(entry, outAt=format_local_time("14:00"))

    assert get_error(put_entry(entry, outAt=format_local_time("13:00"))) == (409, "version_conflict")


def test_an_edit_keeps_the_seconds_of_an_unchanged_time(put_entry, worker, project):
    response = put_entry(create_entry(worker, project, "07:00:40"), inAt=format_local_time("07:00"))

    assert response.json()["inAt"] == format_local_time("07:00:40")


def test_an_edit_closes_an_open_entry(put_entry, worker, project):
    response = put_entry(create_entry(worker, project, end=None), outAt=format_local_time("15:00"))

    assert (response.json()["status"], response.json()["workedMinutes"]) == ("edited", 480)


def test_an_open_entry_can_be_edited_during_a_break(put_entry, worker, project):
    entry = create_entry(worker, project, end=None, breaks=[build_break("17:50", None)])

    edited = put_entry(entry, inAt=format_local_time("06:30")).json()

    assert (edited["status"], edited["breaks"][0]["end"]) == ("open", None)


def test_a_closed_entry_cannot_be_reopened(put_entry, worker, project):
    assert put_entry(create_entry(worker, project), outAt=None).json()["fields"] == {"outAt": "required"}


def test_correcting_a_late_start_clears_the_late_flag(put_entry, worker, project):
    entry = create_entry(worker, project, "07:30", flags=["late_clock_in"], late_minutes=30)

    assert put_entry(entry, inAt=format_local_time("07:00")).json()["flags"] == []


def test_editing_the_end_of_a_late_entry_keeps_the_late_flag(put_entry, worker, project):
    entry = create_entry(worker, project, "07:30", flags=["late_clock_in"], late_minutes=30)

    put_entry(entry, outAt=format_local_time("14:00"))

    assert TimeEntry.objects.get().flags == ["late_clock_in"]


def test_a_pm_cannot_edit_their_own_entry(put_entry, pm, project):
    assert get_error(put_entry(create_entry(pm, project))) == (403, "own_time")


def test_a_voided_entry_keeps_its_former_minutes_in_its_history(void_entry, worker, project):
    voided = void_entry(create_entry(worker, project)).json()

    assert (voided["workedMinutes"], voided["revisions"][0]["before"]["workedMinutes"]) == (0, 480)


@pytest.mark.parametrize("end", ["15:00", None])
def test_voiding_an_entry_frees_its_period(void_entry, post_entry, worker, project, end):
    void_entry(create_entry(worker, project, end=end))

    assert post_entry().status_code == 201


@pytest.mark.parametrize(("end", "expected_end"), [("15:00", "15:00"), (None, "07:00")])
def test_a_voided_entry_keeps_its_end_or_closes_at_its_start(void_entry, worker, project, end, expected_end):
    assert void_entry(create_entry(worker, project, "07:00", end)).json()["outAt"] == format_local_time(expected_end)


def test_a_voided_entry_cannot_be_edited(void_entry, put_entry, worker, project):
    entry = create_entry(worker, project)
    void_entry(entry)

    assert get_error(put_entry(entry, version=2)) == (409, "entry_voided")


def test_postgresql_refuses_to_update_a_revision(post_entry):
    post_entry()

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        TimeEntryRevision.objects.update(reason="Rewritten")


def test_postgresql_refuses_to_delete_a_revision(post_entry):
    post_entry()

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        TimeEntryRevision.objects.all().delete()

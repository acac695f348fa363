from uuid import uuid4

import pytest
from django.db import DatabaseError

from faces.models import FaceProfile
from projects.models import Project
from projects.tests.factories import CostCodeFactory, ProjectFactory
from sync.tests.phone import OFF_SITE_LAT, list_outcomes
from timekeeping.models import Punch, TimeEntry
from timekeeping.tests.helpers import MONDAY, create_entry, format_local_time, parse_local_time


def test_a_clock_in_opens_an_entry_with_its_position_and_face_score(phone):
    phone.send_online("clock_in", "07:00")

    entry = phone.client.get(f"/time-entries/{phone.entry_id}").json()

    expected = {
        "status": "open",
        "inAt": format_local_time("07:00"),
        "inLat": 32.77742,
        "faceScoreIn": 0.91,
        "flags": [],
    }
    assert {name: entry[name] for name in expected} == expected


def test_a_synced_result_has_only_the_id_and_the_state(phone):
    item = phone.build_item("clock_in", "07:00")

    assert phone.upload_items(item) == [{"id": item["id"], "syncState": "synced"}]


def test_a_punch_keeps_the_distance_and_radius_of_its_time(phone):
    phone.send_online("clock_in", "07:00")
    Project.objects.update(site_lat=33, radius_m=500)

    [punch] = phone.client.get(f"/time-entries/{phone.entry_id}").json()["punches"]

    assert (round(punch["distanceM"]), punch["radiusM"]) == (80, 150)


def test_postgresql_refuses_to_change_the_evidence_of_a_punch(phone):
    phone.send_online("clock_in", "07:00")

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        Punch.objects.update(face_score=1)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"lat": 32.77849, "accuracyM": 100}, "synced"),
        ({"lat": 32.77851, "accuracyM": 100}, "outside_fence"),
        ({"lat": 32.7767, "accuracyM": 101}, "low_accuracy"),
        ({"faceScore": 0.80}, "synced"),
        ({"faceScore": 0.79}, "face_mismatch"),
    ],
)
def test_the_server_repeats_the_checks_of_the_phone(phone, fields, expected):
    assert phone.send_online("clock_in", "07:00", **fields) == expected
    assert TimeEntry.objects.exists() == (expected == "synced")


def test_a_worker_without_a_face_template_cannot_clock_in(phone):
    FaceProfile.objects.all().delete()

    assert phone.send_online("clock_in", "07:00") == "not_enrolled"


def test_a_punch_made_before_consent_was_withdrawn_is_accepted(phone, worker):
    item = phone.build_item("clock_in", "07:00")
    assert phone.client.delete(f"/users/{worker.id}/face-profile").status_code == 204

    assert list_outcomes(phone.upload_items(item)) == ["synced"]


def test_a_worker_cannot_clock_in_on_an_unassigned_project(phone, company):
    assert phone.send_online("clock_in", "07:00", projectId=ProjectFactory(company=company).id) == "not_assigned"


@pytest.mark.parametrize(("field", "factory"), [("projectId", ProjectFactory), ("costCodeId", CostCodeFactory)])
def test_an_id_of_another_company_is_not_found(phone, field, factory):
    assert phone.send_online("clock_in", "07:00", **{field: factory().id}) == "not_found"


@pytest.mark.parametrize(("closed_at", "expected"), [("06:59", "project_closed"), ("07:01", "synced")])
def test_a_closed_project_rejects_only_later_punches(phone, closed_at, expected):
    Project.objects.update(closed_at=parse_local_time(closed_at))

    assert list_outcomes(phone.upload_items(phone.build_item("clock_in", "07:00"))) == [expected]


def test_a_simulated_fix_is_flagged_and_not_refused(phone):
    phone.send_online("clock_in", "07:00", isMocked=True)

    assert phone.get_entry().flags == ["mock_location"]


def test_a_second_clock_in_is_rejected_while_an_entry_is_open(phone):
    phone.send_online("clock_in", "07:00")

    assert phone.send_online("clock_in", "08:00") == "overlap"


def test_a_clock_in_cannot_reuse_the_id_of_an_entry(phone, foreman, project):
    assert phone.send_online("clock_in", "16:00", entryId=create_entry(foreman, project).id) == "entry_exists"
    assert TimeEntry.objects.get().user == foreman


def test_a_clock_in_at_the_instant_of_a_clock_out_does_not_overlap(phone, worker, project):
    create_entry(worker, project, "07:00", "12:00")

    assert phone.send_online("clock_in", "12:00") == "synced"


@pytest.mark.parametrize(("time_of_day", "expected"), [("07:05:59", ([], 0)), ("07:06:00", (["late_clock_in"], 6))])
def test_a_clock_in_is_late_after_the_grace_minutes(phone, time_of_day, expected):
    phone.send_online("clock_in", time_of_day)

    entry = phone.get_entry()
    assert (entry.flags, entry.late_minutes) == expected


def test_the_shift_start_is_in_the_zone_of_the_project(phone):
    Project.objects.update(time_zone="America/Denver")

    phone.send_online("clock_in", "08:00")

    assert phone.get_entry().flags == []


def test_only_the_first_clock_in_of_a_day_can_be_late(phone, worker, project):
    create_entry(worker, project, "07:00", "12:00")

    phone.send_online("clock_in", "13:00")

    assert phone.get_entry().flags == []


def test_a_second_clock_in_keeps_the_late_flag_of_the_first(phone):
    phone.send_online("clock_in", "07:30")
    phone.send_online("clock_out", "12:00")
    first_entry = phone.get_entry()

    phone.send_online("clock_in", "13:00")

    first_entry.refresh_from_db()
    assert first_entry.flags == ["late_clock_in"]


def test_a_shift_is_paid_by_its_truncated_times(phone):
    phone.send_online("clock_in", "06:58:40")
    phone.send_online("break_start", "12:00:10")
    phone.send_online("break_end", "12:30:50")
    phone.send_online("clock_out", "15:31:05")

    entry = phone.get_entry()
    assert (entry.status, entry.worked_minutes, entry.flags) == ("closed", 483, [])


@pytest.mark.parametrize("fix", [{"lat": OFF_SITE_LAT}, {"accuracyM": 500}, dict.fromkeys(["lat", "lng", "accuracyM"])])
def test_location_flags_a_clock_out_and_never_blocks_it(phone, fix):
    phone.send_online("clock_in", "07:00")
    phone.send_online("clock_out", "15:00", **fix)

    entry = phone.get_entry()
    assert (entry.status, entry.flags) == ("closed", ["outside_fence_clock_out"])


def test_a_clock_out_needs_the_face_check(phone):
    phone.send_online("clock_in", "07:00")

    assert phone.send_online("clock_out", "15:00", faceScore=0.5) == "face_mismatch"


def test_a_second_clock_out_leaves_the_entry_unchanged(phone):
    phone.upload_items(*phone.build_shift())

    assert phone.send_online("clock_out", "18:30") == "entry_closed"
    assert phone.get_entry().worked_minutes == 480


def test_a_clock_out_of_an_unknown_entry_is_rejected(phone):
    assert phone.send_online("clock_out", "15:00", entryId=uuid4()) == "entry_not_found"


def test_a_worker_cannot_close_the_entry_of_a_colleague(phone, foreman, project):
    entry = create_entry(foreman, project, end=None)

    assert phone.send_online("clock_out", "15:00", entryId=entry.id) == "entry_not_found"


def test_a_clock_out_clears_the_sign_off_of_its_week(phone, worker):
    phone.send_online("clock_in", "07:00")
    assert phone.client.post("/timesheets/sign-off", {"weekStart": MONDAY}).status_code == 200

    phone.send_online("clock_out", "15:00")

    assert not worker.week_sign_offs.exists()

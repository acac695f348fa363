import pytest

from accounts.tests.factories import UserFactory
from common.tests.helpers import get_error
from projects.tests.factories import ProjectFactory
from timekeeping.tests.helpers import TUESDAY, build_break, create_entry, format_local_time


@pytest.fixture
def get_status(foreman_phone, project):
    return lambda: foreman_phone.client.get(f"/projects/{project.id}/crew-status").json()


@pytest.fixture
def get_worker_row(get_status, worker):
    return lambda: next(member for member in get_status()["members"] if member["userId"] == str(worker.id))


def ask_foreman(phone, time_of_day, punch_type="clock_in", **fields):
    request = {"punchType": punch_type, "cause": "no_fix", "firstAttemptAt": format_local_time(time_of_day)}
    assert phone.send_online("help_request", time_of_day, **(request | fields)) == "synced"


def test_crew_status_counts_each_state(get_status, company, worker, project):
    create_entry(worker, project, end=None)
    create_entry(UserFactory(company=company), project, end=None, breaks=[build_break("17:50", None)])
    create_entry(UserFactory(company=company), project)

    status = get_status()

    assert [status[name] for name in ("workingCount", "onBreakCount", "clockedOutCount", "notInCount")] == [1, 1, 1, 1]


def test_exceptions_are_listed_first(get_status, worker, foreman, project):
    create_entry(worker, project, end=None)
    create_entry(foreman, project, "07:22", None, flags=["late_clock_in"], late_minutes=22)

    rows = [(member["name"], member["lateMinutes"], member["needsAttention"]) for member in get_status()["members"]]

    assert rows == [("Frank Doyle", 22, True), ("Ana Reyes", 0, False)]


def test_an_off_site_clock_out_needs_attention(get_worker_row, worker, project):
    create_entry(worker, project, flags=["outside_fence_clock_out"])

    row = get_worker_row()

    assert (row["flags"], row["needsAttention"]) == (["outside_fence_clock_out"], True)


def test_a_worker_with_no_punch_today_shows_the_last_sync_time(get_worker_row, phone):
    phone.upload_items(*phone.build_shift())
    phone.set_time("05:00", TUESDAY)

    row = get_worker_row()

    assert (row["state"], row["inAt"], row["lastSyncAt"]) == ("not_in", None, format_local_time("18:00"))


def test_a_second_entry_changes_only_the_latest_clock_in(get_worker_row, worker, project):
    create_entry(worker, project, "07:00", "11:00")
    create_entry(worker, project, "13:00", None)

    row = get_worker_row()

    assert (row["inAt"], row["lastInAt"]) == (format_local_time("07:00"), format_local_time("13:00"))


def test_a_night_shift_is_still_working_after_midnight(get_worker_row, phone):
    phone.send_online("clock_in", "22:00")
    phone.set_time("02:00", TUESDAY)

    assert get_worker_row()["state"] == "working"


def test_time_on_another_project_is_not_disclosed(get_worker_row, company, worker):
    create_entry(worker, ProjectFactory(company=company), end=None)

    row = get_worker_row()

    assert (row["state"], row["entryId"], row["inAt"]) == ("other_project", None, None)


def test_an_assigned_pm_is_not_expected_on_site(get_status, pm, project):
    project.assigned_users.add(pm)

    assert [member["name"] for member in get_status()["members"]] == ["Ana Reyes", "Frank Doyle"]


def test_a_failed_face_check_is_shown_until_the_next_punch(get_worker_row, phone, foreman_phone, worker):
    phone.send_online("face_mismatch", "06:57", faceScore=0.79)
    assert get_worker_row()["blockedAttempt"]["attemptedAt"] == format_local_time("06:57")

    fields = {"userId": worker.id, "reason": "Dust mask", "punchedAt": format_local_time("06:55")}
    foreman_phone.send_online("foreman_clock_in", "07:05", **fields)

    assert get_worker_row()["blockedAttempt"] is None


def test_repeated_help_requests_show_the_time_of_the_first_attempt(get_worker_row, phone):
    ask_foreman(phone, "06:57")
    ask_foreman(phone, "07:10")

    expected = {"punchType": "clock_in", "cause": "no_fix", "firstAttemptAt": format_local_time("06:57")}
    assert get_worker_row()["helpRequest"] == expected


def test_the_time_of_an_online_help_request_is_corrected_for_a_slow_clock(get_worker_row, phone):
    ask_foreman(phone, "07:30", deviceCreatedAt=format_local_time("07:00"), firstAttemptAt=format_local_time("06:58"))

    assert get_worker_row()["helpRequest"]["firstAttemptAt"] == format_local_time("07:28")


def test_a_clock_in_answers_a_help_request(get_worker_row, phone, worker, project):
    ask_foreman(phone, "06:57")

    create_entry(worker, project, "06:55", None)

    assert get_worker_row()["helpRequest"] is None


def test_a_request_to_clock_out_is_shown_until_the_entry_is_closed(get_worker_row, phone):
    phone.send_online("clock_in", "07:00")
    ask_foreman(phone, "15:00", "clock_out")
    assert get_worker_row()["helpRequest"]["punchType"] == "clock_out"

    phone.send_online("clock_out", "15:12")

    assert get_worker_row()["helpRequest"] is None


def test_a_foreman_cannot_read_the_crew_status_of_another_project(foreman_phone, company):
    response = foreman_phone.client.get(f"/projects/{ProjectFactory(company=company).id}/crew-status")

    assert get_error(response) == (403, "access_denied")

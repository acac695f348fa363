import pytest
from django.utils import timezone

from accounts.models import User
from common.tests.helpers import get_error
from onboarding.services.people import deactivate_user
from sync.models import SyncItem
from sync.tests.phone import OFF_SITE_LAT, list_outcomes
from timekeeping.models import TimeEntry
from timekeeping.services.auto_close import auto_close_overdue_entries
from timekeeping.tests.helpers import MONDAY, TUESDAY, create_entry, format_local_time, parse_local_time


@pytest.fixture
def decide_item(create_api_client, pm):
    def send_request(decision, item, reason="Confirmed by the foreman"):
        rejection = SyncItem.objects.get(item_id=item["id"])
        return create_api_client(pm).post(f"/rejected-items/{rejection.id}/{decision}", {"reason": reason})

    return send_request


@pytest.fixture
def rejected_clock_in(phone):
    phone.set_time("07:00")
    item = phone.build_item("clock_in", "06:30", lat=OFF_SITE_LAT, isOffline=False)
    phone.upload_items(item)
    phone.set_time("09:00")
    return item


def test_the_review_list_describes_a_rejected_item(create_api_client, pm, project, rejected_clock_in):
    [row] = create_api_client(pm).get("/rejected-items", {"isResolved": "false"}).json()["results"]

    assert (row["type"], row["code"], row["canApply"]) == ("clock_in", "outside_fence", True)
    assert (row["workerName"], row["projectName"]) == ("Ana Reyes", project.name)
    assert (row["occurredAt"], round(row["distanceM"]), row["faceScore"]) == (format_local_time("07:00"), 400, 0.91)


def test_a_rejected_clock_out_names_its_entry_and_project(phone, project):
    phone.send_online("clock_in", "07:00")
    phone.send_online("clock_out", "22:00", projectId=None)

    [row] = phone.client.get("/rejected-items").json()["results"]

    assert (row["entryId"], row["projectName"]) == (phone.entry_id, project.name)


@pytest.mark.parametrize("reader", ["foreman", "other_company_admin"])
def test_a_rejected_item_is_hidden_from_colleagues_and_other_companies(
    request, create_api_client, rejected_clock_in, reader
):
    assert create_api_client(request.getfixturevalue(reader)).get("/rejected-items").json()["results"] == []


def test_the_review_count_covers_flags_rejections_and_requests(
    create_api_client, phone, pm, project, rejected_clock_in
):
    create_entry(pm, project, "05:00", "06:00", flags=["clock_skew"])
    phone.client.post("/correction-requests", {"date": MONDAY, "message": "My morning is missing"})

    counts = create_api_client(pm).get("/review-count").json()

    assert counts == {"flaggedEntryCount": 1, "rejectedItemCount": 1, "correctionRequestCount": 1, "totalCount": 3}


def test_an_applied_clock_in_opens_an_entry_at_its_original_time(decide_item, phone, rejected_clock_in):
    decide_item("apply", rejected_clock_in)

    entry = phone.get_entry()
    assert (entry.status, entry.in_at) == ("open", parse_local_time("07:00"))


def test_an_applied_punch_records_the_pm_and_the_reason(decide_item, phone, pm, rejected_clock_in):
    decide_item("apply", rejected_clock_in)

    revision = phone.get_entry().revisions.get()
    assert (revision.action, revision.changed_by, revision.reason) == ("punch_applied", pm, "Confirmed by the foreman")


@pytest.mark.parametrize(
    ("decision", "expected"), [("apply", ("synced", "applied")), ("dismiss", ("rejected", "dismissed"))]
)
def test_a_replay_tells_the_phone_the_decision(decide_item, phone, rejected_clock_in, decision, expected):
    decide_item(decision, rejected_clock_in)

    [result] = phone.upload_items(rejected_clock_in)

    assert (result["syncState"], result["resolution"]) == expected
    assert result["resolutionReason"] == "Confirmed by the foreman"


@pytest.mark.parametrize("item_index", [0, 3])
def test_applying_one_punch_applies_its_whole_shift(decide_item, phone, worker, project, item_index):
    create_entry(worker, project, "16:00", "17:00")
    User.objects.filter(id=worker.id).update(deactivated_at=timezone.now())
    items = phone.build_shift()
    phone.upload_items(*items)

    decide_item("apply", items[item_index])

    entry = phone.get_entry()
    assert (entry.worked_minutes, entry.status) == (480, "edited")
    assert not SyncItem.objects.filter_unresolved().exists()


def test_applying_a_shift_leaves_other_rejected_shifts_for_review(decide_item, phone):
    sunday_items, monday_items = phone.build_shift("2026-10-04", faceScore=0), phone.build_shift(faceScore=0)
    phone.upload_items(*sunday_items, *monday_items)

    decide_item("apply", sunday_items[0])

    unresolved_ids = {str(item.item_id) for item in SyncItem.objects.filter_unresolved()}
    assert unresolved_ids == {item["id"] for item in monday_items}


def test_an_applied_clock_in_without_a_clock_out_is_auto_closed(decide_item, phone, worker, project, rejected_clock_in):
    create_entry(worker, project, end=None, day=TUESDAY)
    phone.set_time("09:00", TUESDAY)

    decide_item("apply", rejected_clock_in)

    assert phone.get_entry().out_at == parse_local_time("21:00")


def test_applying_a_clock_out_after_fourteen_hours_extends_the_entry(decide_item, phone):
    phone.send_online("clock_in", "07:00")
    phone.set_time("23:00")
    auto_close_overdue_entries()
    items = [
        phone.build_item("break_start", "21:10"),
        phone.build_item("break_end", "21:40"),
        phone.build_item("clock_out", "22:30"),
    ]
    assert list_outcomes(phone.upload_items(*items)) == ["entry_expired"] * 3

    decide_item("apply", items[-1])

    entry = phone.get_entry()
    assert (entry.worked_minutes, entry.needs_review) == (900, False)


def test_an_overlapping_punch_cannot_be_applied_and_stays_in_review(decide_item, worker, project, rejected_clock_in):
    create_entry(worker, project, "06:00", "08:00")

    assert get_error(decide_item("apply", rejected_clock_in)) == (409, "overlap")
    assert SyncItem.objects.filter_unresolved().count() == 1


def test_a_malformed_item_cannot_be_applied(decide_item, phone):
    item = phone.build_item("clock_in", "07:00", lat="north")
    phone.upload_items(item)

    assert get_error(decide_item("apply", item)) == (409, "malformed_item")


def test_a_dismissed_item_keeps_its_payload_and_creates_no_entry(decide_item, rejected_clock_in):
    dismissed = decide_item("dismiss", rejected_clock_in).json()

    assert rejected_clock_in["entryId"] in dismissed["payload"]
    assert not TimeEntry.objects.exists()


def test_an_item_is_decided_only_once(decide_item, rejected_clock_in):
    decide_item("dismiss", rejected_clock_in)

    assert get_error(decide_item("apply", rejected_clock_in)) == (409, "already_resolved")


@pytest.mark.parametrize("decision", ["apply", "dismiss"])
def test_a_decision_needs_a_reason(decide_item, rejected_clock_in, decision):
    assert decide_item(decision, rejected_clock_in, reason=" ").json()["fields"] == {"reason": "blank"}


def test_a_pm_cannot_apply_their_own_punch(decide_item, create_phone, pm):
    pm_phone = create_phone(pm)
    item = pm_phone.build_item("clock_in", "07:00")
    pm_phone.upload_items(item)

    assert get_error(decide_item("apply", item)) == (403, "own_time")


def test_a_pm_applies_the_last_shift_of_a_deactivated_worker(decide_item, phone, admin, worker):
    items = phone.build_shift()
    deactivate_user(actor=admin, user_id=worker.id)
    phone.upload_items(*items)

    decide_item("apply", items[0])

    assert phone.get_entry().worked_minutes == 480

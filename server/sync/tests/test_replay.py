from functools import partial

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from common.tests.concurrency import run_concurrently
from sync.models import SyncItem
from sync.tests.phone import OFF_SITE_LAT, list_outcomes
from timekeeping.models import BlockedAttempt, Punch, TimeEntry, TimeEntryRevision
from timekeeping.tests.helpers import MONDAY, TUESDAY, create_entry

item_overrides = st.sampled_from([{}] * 8 + [{"isOffline": False}, {"lat": OFF_SITE_LAT}, {"lat": "NaN"}, {"id": None}])


@st.composite
def generate_shift(draw):
    """Return the type, time, day and overrides of a shift's items, which can be incomplete or out of time order."""
    inner_types = draw(
        st.lists(st.sampled_from(["break_start", "break_end", "switch_job", "face_mismatch"]), max_size=4)
    )
    item_types = ["clock_in", *inner_types, *draw(st.sampled_from([["clock_out"], ["clock_out"] * 2, []]))]
    times = [draw(st.times()).isoformat("seconds") for _ in item_types]
    if draw(st.integers(0, 3)) < 3:
        times.sort()
    day = draw(st.sampled_from(["2026-10-04", MONDAY, TUESDAY]))
    return [(item_type, time, day, draw(item_overrides)) for item_type, time in zip(item_types, times, strict=True)]


def read_tables():
    return [
        list(model.objects.order_by("id").values())
        for model in (TimeEntry, Punch, TimeEntryRevision, BlockedAttempt, SyncItem)
    ]


@settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=30,
    # Each example rolls its changes back, so the fixtures can be shared.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(shifts=st.lists(generate_shift(), min_size=1, max_size=3))
def test_replaying_any_batch_changes_nothing(phone, shifts):
    items = [phone.build_item(*arguments, **overrides) for shift in shifts for *arguments, overrides in shift]
    with transaction.atomic():
        phone.set_time("12:00", TUESDAY)
        results = phone.upload_items(*items)
        tables = read_tables()
        assert "processing_failed" not in list_outcomes(results)

        phone.set_time("13:00", TUESDAY)

        assert phone.upload_items(*items) == results
        assert read_tables() == tables
        transaction.set_rollback(True)


def test_a_known_id_returns_the_stored_result_whatever_the_payload(phone):
    item = phone.build_item("clock_in", "07:00", faceScore=0.2)
    phone.upload_items(item)

    assert list_outcomes(phone.upload_items(item | {"faceScore": 0.99})) == ["face_mismatch"]


def test_item_ids_of_different_users_do_not_collide(phone, foreman_phone):
    item = phone.build_item("clock_in", "07:00")
    assert list_outcomes(foreman_phone.upload_items(item)) == ["not_enrolled"]

    assert list_outcomes(phone.upload_items(item)) == ["synced"]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("face_score", "outcome", "punch_count"), [(0.9, "synced", 1), (0.1, "face_mismatch", 0)])
def test_fifty_concurrent_copies_of_an_item_are_processed_once(phone, face_score, outcome, punch_count):
    item = phone.build_item("clock_in", "07:00", faceScore=face_score)

    batches = run_concurrently([partial(phone.upload_items, item)] * 50)

    assert [list_outcomes(results) for results in batches] == [[outcome]] * 50
    assert (SyncItem.objects.count(), Punch.objects.count()) == (1, punch_count)


@pytest.mark.django_db(transaction=True)
def test_two_different_concurrent_clock_ins_open_one_entry(phone, foreman_phone, worker):
    items = {
        phone: phone.build_item("clock_in", "07:00"),
        foreman_phone: foreman_phone.build_item("crew_clock_in", "07:01", userId=worker.id),
    }

    batches = run_concurrently([partial(sender.upload_items, item) for sender, item in items.items()])

    assert sorted(list_outcomes(results) for results in batches) == [["overlap"], ["synced"]]
    assert TimeEntry.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_decisions_on_an_entry_is_a_conflict(create_api_client, pm, worker, project):
    client, entry = create_api_client(pm), create_entry(worker, project)
    body = {"version": entry.version, "editReason": "Duplicate"}

    responses = run_concurrently(
        [partial(client.post, f"/time-entries/{entry.id}/{action}", body) for action in ("void", "approve")]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert entry.revisions.count() == 1

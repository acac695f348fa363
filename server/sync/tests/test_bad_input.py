import json
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError
from django.utils import timezone

from accounts.models import User
from common.tests.helpers import get_error
from sync.models import SyncItem
from sync.tests.phone import list_outcomes
from timekeeping.models import TimeEntry

NUL = "\x00"
LONE_SURROGATE = "\ud83d"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"id": "not-a-uuid"}, "invalid_input"),
        ({"id": None}, "invalid_input"),
        ({"id": 7}, "invalid_input"),
        ({"id": {"nested": 1}}, "invalid_input"),
        ({"id": LONE_SURROGATE}, "invalid_input"),
        ({"type": "teleport"}, "unknown_item_type"),
        ({"type": ["clock_in"]}, "unknown_item_type"),
        ({"type": NUL}, "unknown_item_type"),
        ({"type": "break_start", "breakType": NUL + LONE_SURROGATE}, "invalid_input"),
        ({"projectId": NUL}, "invalid_input"),
        ({"lat": float("nan")}, "invalid_input"),
        ({"lat": "NaN"}, "invalid_input"),
        ({"lat": 91}, "invalid_input"),
        ({"accuracyM": float("inf")}, "invalid_input"),
        ({"accuracyM": -1}, "invalid_input"),
        ({"faceScore": 10**400}, "invalid_input"),
        ({"faceScore": 1.5}, "invalid_input"),
        ({"deviceCreatedAt": "2026-10-05T07:00:00"}, "invalid_input"),
        ({"deviceCreatedAt": "0001-01-01T00:00:00+14:00"}, "invalid_input"),
        ({"deviceCreatedAt": LONE_SURROGATE}, "invalid_input"),
        ({"isOffline": []}, "invalid_input"),
    ],
)
def test_a_malformed_item_is_kept_and_does_not_block_the_next(phone, fields, expected):
    malformed_item = phone.build_item("clock_in", "06:00", **fields)

    results = phone.upload_items(malformed_item, phone.build_item("clock_in", "07:00"))

    assert list_outcomes(results) == [expected, "synced"]
    [rejection] = phone.client.get("/rejected-items").json()["results"]
    assert rejection["payload"] == json.dumps(malformed_item)


@pytest.mark.parametrize("payload", [None, 7, "clock_in", [], {}])
def test_an_item_without_fields_is_stored_once_however_often_it_is_sent(phone, payload):
    results = phone.upload_items(payload, payload)

    assert [(result["id"], result["syncState"]) for result in results] == [(None, "rejected")] * 2
    assert SyncItem.objects.count() == 1


def test_a_rejection_names_the_invalid_field(phone):
    [result] = phone.upload_items(phone.build_item("clock_in", "07:00", deviceCreatedAt="2026-10-05T07:00:00"))

    assert result["detail"] == "deviceCreatedAt: Timestamp has no UTC offset."


def test_an_unknown_field_is_ignored(phone):
    assert phone.send_online("clock_in", "07:00", addedInALaterVersion=NUL + LONE_SURROGATE) == "synced"


def test_a_defect_in_a_handler_rejects_only_its_item(phone):
    with patch("timekeeping.transitions.end_break", side_effect=ZeroDivisionError):
        results = phone.upload_items(*phone.build_shift())

    assert list_outcomes(results) == ["synced", "synced", "processing_failed", "synced"]


def test_a_database_outage_rejects_nothing_and_the_retry_finishes_the_batch(phone):
    items = phone.build_shift()
    with patch("timekeeping.transitions.end_break", side_effect=OperationalError):
        assert get_error(phone.post_batch(items)) == (503, "database_unavailable")

    assert list_outcomes(phone.upload_items(*items)) == ["synced"] * 4
    assert phone.get_entry().worked_minutes == 480


def test_a_batch_of_over_a_thousand_items_is_refused(phone):
    assert phone.post_batch([{}] * 1001).json()["fields"] == {"items": "max_length"}


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param("{", "parse_error", id="truncated"),
        pytest.param("[]", "invalid_input", id="list"),
        pytest.param("[" * 101 + "]" * 101, "nesting_too_deep", id="past the nesting limit"),
        pytest.param("[" * 5000 + "]" * 5000, "nesting_too_deep", id="past the recursion limit"),
    ],
)
def test_a_malformed_body_is_refused(phone, body, expected):
    assert get_error(phone.client.post("/sync", body, content_type="application/json")) == (400, expected)


def test_the_punches_of_a_deactivated_user_go_to_review_for_fourteen_days(phone, worker):
    User.objects.filter(id=worker.id).update(deactivated_at=timezone.now() - timedelta(days=14))

    assert list_outcomes(phone.upload_items(*phone.build_shift())) == ["user_deactivated"] * 4
    assert not TimeEntry.objects.exists()


def test_a_deactivated_user_cannot_upload_after_fourteen_days(phone, worker):
    User.objects.filter(id=worker.id).update(deactivated_at=timezone.now() - timedelta(days=14, seconds=1))

    assert get_error(phone.post_batch(phone.build_shift())) == (403, "user_deactivated")

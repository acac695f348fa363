from uuid import UUID

import pytest
from django.utils import timezone

from common.database import save_changes
from common.tests.helpers import get_error
from timekeeping.models import TimeEntry
from timekeeping.services import approval
from timekeeping.services.entry_writes import create_snapshot
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.tests.helpers import create_entry, parse_local_time


@pytest.fixture
def approve_in_bulk(create_api_client, pm):
    def send_request(*entries, actor=pm):
        return create_api_client(actor).post("/time-entries/approve", {"ids": [entry.id for entry in entries]})

    return send_request


@pytest.fixture
def approve_singly(create_api_client, pm):
    return lambda entry, version=1: create_api_client(pm).post(
        f"/time-entries/{entry.id}/approve", {"version": version}
    )


def list_skip_codes(response):
    return [skipped["code"] for skipped in response.json()["skipped"]]


def test_bulk_approval_approves_the_clean_entries_and_names_the_rest(approve_in_bulk, worker, foreman, project):
    clean_entry, open_entry = create_entry(worker, project), create_entry(foreman, project, end=None)

    response = approve_in_bulk(clean_entry, open_entry)

    assert response.json() == {
        "approvedIds": [str(clean_entry.id)],
        "skipped": [{"id": str(open_entry.id), "code": "entry_open"}],
    }
    assert list(TimeEntry.objects.filter(status="approved")) == [clean_entry]


@pytest.mark.parametrize(
    "flag",
    [
        "clock_skew",
        "mock_location",
        "outside_fence_clock_out",
        "recorded_by_foreman",
        "auto_closed",
        "open_break",
        "short_meal",
    ],
)
def test_a_blocking_flag_is_skipped_by_bulk_approval(approve_in_bulk, worker, project, flag):
    assert list_skip_codes(approve_in_bulk(create_entry(worker, project, flags=[flag]))) == ["blocking_flag"]


def test_late_flags_do_not_block_bulk_approval(approve_in_bulk, worker, project):
    entry = create_entry(worker, project, flags=["late_clock_in", "late_sync"])

    assert approve_in_bulk(entry).json()["approvedIds"] == [str(entry.id)]


def test_bulk_approval_skips_a_voided_entry(approve_in_bulk, worker, project):
    assert list_skip_codes(approve_in_bulk(create_entry(worker, project, voided_at=timezone.now()))) == ["entry_voided"]


def test_bulk_approval_skips_the_own_entry_of_a_pm(approve_in_bulk, pm, project):
    assert list_skip_codes(approve_in_bulk(create_entry(pm, project))) == ["own_time"]


def test_an_admin_can_approve_their_own_entry(approve_in_bulk, admin, project):
    entry = create_entry(admin, project)

    assert approve_in_bulk(entry, actor=admin).json()["approvedIds"] == [str(entry.id)]


def test_an_entry_of_another_company_fails_the_whole_approval(approve_in_bulk, worker, project):
    foreign_entry = TimeEntryFactory(in_at=parse_local_time("07:00"), out_at=parse_local_time("15:00"))

    response = approve_in_bulk(create_entry(worker, project), foreign_entry)

    assert get_error(response) == (404, "not_found")
    assert not TimeEntry.objects.filter(status="approved").exists()


def test_bulk_approval_covers_every_batch(monkeypatch, approve_in_bulk, worker, foreman, project):
    monkeypatch.setattr(approval, "BATCH_SIZE", 1)

    response = approve_in_bulk(create_entry(worker, project), create_entry(foreman, project))

    assert len(response.json()["approvedIds"]) == TimeEntry.objects.filter(status="approved").count() == 2


def test_an_unknown_id_in_the_last_batch_rolls_back_the_first(monkeypatch, approve_in_bulk, worker, project):
    monkeypatch.setattr(approval, "BATCH_SIZE", 1)

    response = approve_in_bulk(create_entry(worker, project), TimeEntry(id=UUID("f" * 32)))

    assert get_error(response) == (404, "not_found")
    assert not TimeEntry.objects.filter(status="approved").exists()


def test_approving_twice_records_one_revision(approve_in_bulk, pm, worker, project):
    entry = create_entry(worker, project)

    approve_in_bulk(entry)
    approve_in_bulk(entry)

    assert [(revision.action, revision.changed_by) for revision in entry.revisions.all()] == [("approved", pm)]


def test_an_approvals_revision_stores_both_snapshots_unchanged(approve_in_bulk, worker, project):
    save_changes(project, {"name": 'Peña\t"North" \\N'})
    entry = create_entry(worker, project)
    snapshot = create_snapshot(entry)

    approve_in_bulk(entry)

    revision = entry.revisions.get()
    assert (revision.before, revision.after) == (snapshot, snapshot | {"status": "approved"})


def test_a_single_approval_decides_a_blocking_flag(approve_singly, worker, project):
    approved = approve_singly(create_entry(worker, project, flags=["mock_location"])).json()

    assert (approved["status"], approved["needsReview"], approved["flags"]) == ("approved", False, ["mock_location"])


def test_an_open_entry_cannot_be_approved(approve_singly, worker, project):
    assert get_error(approve_singly(create_entry(worker, project, end=None))) == (409, "entry_open")


def test_a_single_approval_of_an_outdated_version_is_a_conflict(approve_singly, worker, project):
    assert get_error(approve_singly(create_entry(worker, project, version=2), version=1)) == (409, "version_conflict")

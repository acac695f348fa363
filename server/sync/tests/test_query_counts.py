from uuid import uuid4

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from accounts.tests.factories import UserFactory
from projects.tests.factories import CostCodeFactory, ProjectFactory
from sync.models import SyncItem
from timekeeping.models import BlockedAttempt, CorrectionRequest, HelpRequest, TimeEntry
from timekeeping.tasks import auto_close_overdue_entries, expire_help_requests
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.tests.helpers import MONDAY, TUESDAY, parse_local_time

MAX_PUNCH_STATEMENT_COUNT = 15


@pytest.mark.django_db(transaction=True)
def test_no_punch_takes_more_than_fifteen_statements(
    django_assert_max_num_queries, phone, foreman_phone, company, worker
):
    fields = {"userId": worker.id, "costCodeId": CostCodeFactory(company=company).id, "reason": "No phone"}
    next_project = ProjectFactory(company=company, assigned_users=[worker])
    punches = [
        (phone, "outside_fence_attempt", "06:50", fields),
        (foreman_phone, "face_mismatch", "06:55", fields),
        (phone, "clock_in", "07:00", fields),
        (phone, "break_start", "08:00", fields),
        (phone, "break_end", "08:30", fields),
        (phone, "switch_job", "09:00", fields | {"projectId": next_project.id}),
        (phone, "clock_out", "10:00", fields),
        (foreman_phone, "crew_clock_in", "11:00", fields),
        (foreman_phone, "crew_clock_out", "12:00", fields),
        (foreman_phone, "foreman_clock_in", "13:00", fields),
        (foreman_phone, "foreman_clock_out", "14:00", fields),
    ]

    for sender, item_type, time_of_day, item_fields in punches:
        with django_assert_max_num_queries(MAX_PUNCH_STATEMENT_COUNT, info=item_type):
            assert sender.send_online(item_type, time_of_day, **item_fields) == "synced"


def create_crew_records(project, worker_count):
    """Give each worker a closed entry, an entry that has been open since 04:00, and one of each record to review."""
    company, now = project.company, parse_local_time("18:00")
    workers = User.objects.bulk_create(UserFactory.build_batch(worker_count, company=company))
    project.assigned_users.add(*workers)

    job = {"project": project, "cost_code": CostCodeFactory(company=company)}
    for in_at, out_at in [(parse_local_time("01:00"), parse_local_time("03:00")), (parse_local_time("04:00"), None)]:
        TimeEntry.objects.bulk_create(
            TimeEntryFactory.build(user=user, in_at=in_at, out_at=out_at, **job) for user in workers
        )
    for model, fields in [
        (HelpRequest, {"project": project, "punch_type": "clock_in", "cause": "no_fix", "first_attempt_at": now}),
        (BlockedAttempt, {"project": project, "kind": "face_mismatch", "attempted_at": now, "recorded_by": workers[0]}),
        (CorrectionRequest, {"date": MONDAY, "message": "Missing time"}),
        (
            SyncItem,
            {"item_id": uuid4(), "code": "overlap", "worker": workers[0], "device_sent_at": now, "received_at": now},
        ),
    ]:
        model.objects.bulk_create(model(company=company, user=user, **fields) for user in workers)


def count_queries(project, worker_count, operation):
    with transaction.atomic():
        create_crew_records(project, worker_count)
        with CaptureQueriesContext(connection) as queries:
            operation()
        transaction.set_rollback(True)
    return len(queries)


@pytest.fixture
def pm_client(create_phone, pm):
    return create_phone(pm).client


@pytest.mark.parametrize(
    "path",
    [
        "/time-entries",
        "/timesheets",
        "/correction-requests",
        "/rejected-items",
        "/review-count",
        "/projects/{id}/crew-status",
    ],
)
def test_a_list_makes_as_many_queries_for_a_thousand_workers_as_for_ten(pm_client, project, path):
    def get_list():
        assert pm_client.get(path.format(id=project.id), {"pageSize": 200}).status_code == 200

    assert count_queries(project, 1000, get_list) == count_queries(project, 10, get_list)


def test_bulk_approval_makes_as_many_queries_for_a_thousand_workers_as_for_ten(pm_client, project):
    def approve_closed_entries():
        ids = list(TimeEntry.objects.filter(status="closed").values_list("id", flat=True))
        assert len(pm_client.post("/time-entries/approve", {"ids": ids}).json()["approvedIds"]) == len(ids)

    assert count_queries(project, 1000, approve_closed_entries) == count_queries(project, 10, approve_closed_entries)


def test_auto_close_makes_as_many_queries_for_a_thousand_workers_as_for_ten(time_machine, project):
    time_machine.move_to(parse_local_time("18:00"))

    def close_open_entries():
        auto_close_overdue_entries()
        assert not TimeEntry.objects.filter_open().exists()

    assert count_queries(project, 1000, close_open_entries) == count_queries(project, 10, close_open_entries)


def test_help_request_expiry_makes_as_many_queries_for_a_thousand_workers_as_for_ten(time_machine, project):
    time_machine.move_to(parse_local_time("18:00", TUESDAY))

    def expire_unanswered_requests():
        TimeEntry.objects.update(voided_at=parse_local_time("18:00"))
        expire_help_requests()
        assert CorrectionRequest.objects.count() == 2 * HelpRequest.objects.count()

    expected = count_queries(project, 10, expire_unanswered_requests)
    assert count_queries(project, 1000, expire_unanswered_requests) == expected

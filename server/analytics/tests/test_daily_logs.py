from datetime import date

import pytest

from analytics.services.daily_logs import build_daily_log
from analytics.tests.helpers import create_project_activity
from common.errors import AccessDeniedError
from nail_reports.tests.factories import create_draft_report
from tickets.services.drafts import void_ticket
from tickets.tests.factories import create_ticket
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.tests.helpers import TUESDAY, create_entry, parse_local_time


def test_a_crew_member_spans_their_first_clock_in_and_last_clock_out(pm, worker, project):
    create_entry(worker, project, "13:00", "16:10")
    create_entry(worker, project, "07:00", "11:00")

    (member,) = build_daily_log(actor=pm, project_id=project.id, day=date(2026, 10, 5)).crew

    assert (member.first_in_at, member.last_out_at) == (parse_local_time("07:00"), parse_local_time("16:10"))
    assert member.worked_minutes == 430


def test_a_worker_on_the_clock_is_listed_without_an_end(pm, worker, project):
    create_entry(worker, project, end=None, day="2026-10-08")

    (member,) = build_daily_log(actor=pm, project_id=project.id).crew

    assert (member.last_out_at, member.worked_minutes) == (None, 0)


def test_a_night_shift_is_split_between_two_logs(pm, worker, project):
    in_at, out_at = parse_local_time("22:00"), parse_local_time("06:00", TUESDAY)
    TimeEntryFactory(user=worker, project=project, in_at=in_at, out_at=out_at)

    logs = [build_daily_log(actor=pm, project_id=project.id, day=date(2026, 10, day)) for day in [5, 6]]

    assert [log.totals.worked_minutes for log in logs] == [120, 360]


def test_the_log_collects_the_days_field_records(pm, project):
    create_project_activity(project, pm)
    create_draft_report(project, pm)

    log = build_daily_log(actor=pm, project_id=project.id)

    assert [len(records) for records in [log.photos, log.reports, log.resolved_issues, log.tickets]] == [3, 2, 1, 1]


def test_another_days_log_is_empty(pm, project):
    create_project_activity(project, pm)

    assert build_daily_log(actor=pm, project_id=project.id, day=date(2026, 10, 7)).is_empty


def test_a_voided_ticket_is_omitted(pm, project):
    ticket = create_ticket(project)
    void_ticket(actor=pm, ticket_id=ticket.id)

    assert build_daily_log(actor=pm, project_id=project.id, day=ticket.date).tickets == []


def test_a_foreman_is_denied(foreman, project):
    with pytest.raises(AccessDeniedError):
        build_daily_log(actor=foreman, project_id=project.id)

from datetime import date, time

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from alerts.models import Alert, AlertType
from alerts.services import create_rule
from projects.models import Project
from projects.tests.factories import ProjectFactory
from timekeeping.alert_checks.tasks import check_worker_alerts

LATE = AlertType.LATE_CLOCK_IN

pytestmark = pytest.mark.usefixtures("project")


@pytest.mark.parametrize(("check_time", "expected_count"), [("07:05:59", 0), ("07:06:00", 1)])
def test_the_alert_fires_when_the_last_grace_minute_ends(run_checks, list_alerts, check_time, expected_count):
    run_checks(f"10-05 {check_time}")

    assert len(list_alerts(LATE)) == expected_count


@pytest.mark.parametrize(("in_time", "expected_count"), [("07:05:59", 0), ("07:06:00", 1)])
def test_a_clock_in_within_the_last_grace_minute_is_on_time(
    create_entry, run_checks, list_alerts, in_time, expected_count
):
    create_entry(f"10-05 {in_time}")

    run_checks("10-05 07:10")

    assert len(list_alerts(LATE)) == expected_count


@pytest.mark.parametrize(("check_time", "expected_count"), [("07:15", 0), ("07:16", 1)])
def test_the_threshold_adds_to_the_grace_minutes(pm, project, run_checks, list_alerts, check_time, expected_count):
    create_rule(actor=pm, type=LATE, project_id=project.id, threshold_min=10)

    run_checks(f"10-05 {check_time}")

    assert len(list_alerts(LATE)) == expected_count


def test_only_active_workers_and_foremen_are_expected(company, project, worker, foreman, pm, run_checks):
    project.assigned_users.add(pm, UserFactory(company=company, deactivated_at=timezone.now()))

    run_checks("10-05 07:10")

    assert {alert.user for alert in Alert.objects.all()} == {worker, foreman}


def test_a_worker_on_several_projects_gets_one_alert_a_day(company, worker, run_checks, list_alerts):
    ProjectFactory(company=company, assigned_users=[worker])
    ProjectFactory(company=company, assigned_users=[worker], shift_start=time(9))

    for check_time in ["10-05 07:06", "10-05 07:07", "10-05 09:06", "10-06 07:06"]:
        run_checks(check_time)

    assert [alert.deduplication_key for alert in list_alerts(LATE)] == ["2026-10-05", "2026-10-06"]


def test_equal_deadlines_name_the_project_of_the_latest_entry(company, worker, create_entry, run_checks, list_alerts):
    latest_project = ProjectFactory(company=company, name="Zuni Street", assigned_users=[worker])
    create_entry("10-01 07:00", "10-01 15:00")
    create_entry("10-02 07:00", "10-02 15:00", project=latest_project)

    run_checks("10-05 07:10")

    assert [alert.project for alert in list_alerts(LATE)] == [latest_project]


def test_different_deadlines_name_the_project_that_starts_first(company, worker, create_entry, run_checks, list_alerts):
    earliest_project = ProjectFactory(company=company, assigned_users=[worker], shift_start=time(6, 30))
    create_entry("10-02 07:00", "10-02 15:00")

    run_checks("10-05 07:10")

    assert [alert.project for alert in list_alerts(LATE)] == [earliest_project]


def test_a_worker_clocked_in_on_another_project_is_not_late(company, create_entry, run_checks, list_alerts):
    create_entry("10-05 06:50", project=ProjectFactory(company=company))

    run_checks("10-05 07:10")

    assert list_alerts(LATE) == []


@pytest.mark.parametrize(("out_time", "expected_count"), [(None, 0), ("10-05 02:00", 1)])
def test_a_night_shift_counts_only_while_it_lasts(create_entry, run_checks, list_alerts, out_time, expected_count):
    create_entry("10-04 22:00", out_time)

    run_checks("10-05 07:10")

    assert len(list_alerts(LATE)) == expected_count


@pytest.mark.parametrize(
    "changes", [{"workdays": [2, 3]}, {"no_work_dates": [date(2026, 10, 5)]}, {"closed_at": "2026-10-01T00:00Z"}]
)
def test_nobody_is_late_when_the_project_has_no_work(project, run_checks, list_alerts, changes):
    Project.objects.filter(id=project.id).update(**changes)

    run_checks("10-05 07:10")

    assert list_alerts(LATE) == []


@pytest.mark.parametrize(("company_time", "expected_count"), [("08:05", 0), ("08:06", 1)])
def test_the_shift_starts_in_the_projects_zone(project, run_checks, list_alerts, company_time, expected_count):
    project.time_zone = "America/Denver"
    project.save()

    run_checks(f"10-05 {company_time}")

    assert len(list_alerts(LATE)) == expected_count


def test_a_deadline_after_midnight_belongs_to_the_day_of_its_shift(project, run_checks, list_alerts):
    project.shift_start = time(23, 58)
    project.save()

    run_checks("10-10 00:04")

    assert [alert.deduplication_key for alert in list_alerts(LATE)] == ["2026-10-09"]


def test_the_first_run_after_an_outage_covers_the_missed_deadlines(run_checks, list_alerts, parse_time):
    run_checks("10-05 06:00")

    run_checks("10-06 13:00")

    assert [alert.occurred_at for alert in list_alerts(LATE)] == [parse_time("10-05 07:06"), parse_time("10-06 07:06")]


def test_a_worker_assigned_in_the_afternoon_is_not_late_that_day(company, project, run_checks):
    run_checks("10-05 14:00")
    new_worker = UserFactory(company=company)
    project.assigned_users.add(new_worker)

    run_checks("10-05 14:01")

    assert not new_worker.alerts.exists()


@pytest.mark.parametrize(("in_time", "is_resolved"), [("07:05:59", True), ("07:06:00", False)])
def test_only_an_on_time_offline_punch_resolves_the_alert(
    worker, create_entry, run_checks, list_alerts, in_time, is_resolved
):
    run_checks("10-05 07:30")
    create_entry(f"10-05 {in_time}")

    check_worker_alerts(str(worker.id))

    assert (list_alerts(LATE)[0].resolved_at is not None) == is_resolved


def test_the_periodic_run_resolves_an_alert_whose_task_message_was_lost(create_entry, run_checks, list_alerts):
    run_checks("10-05 07:30")
    create_entry("10-05 06:58")

    run_checks("10-05 07:31")

    assert list_alerts(LATE)[0].resolved_at is not None

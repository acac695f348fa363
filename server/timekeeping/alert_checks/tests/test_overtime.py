import pytest
from django.utils import timezone

from alerts.models import AlertType
from alerts.services import create_rule
from projects.tests.factories import ProjectFactory
from timekeeping.alert_checks.tasks import check_worker_alerts
from timekeeping.worked_time import Break

OVERTIME = AlertType.APPROACHING_OVERTIME


@pytest.fixture(autouse=True)
def entries_until_thursday(create_entry):
    """1920 worked minutes."""
    return [create_entry(f"10-0{day} 07:00", f"10-0{day} 15:00") for day in (5, 6, 7, 8)]


def test_one_alert_fires_at_the_minute_that_open_time_reaches_the_threshold(
    create_entry, run_checks, list_alerts, parse_time
):
    create_entry("10-09 07:00", breaks=[Break(parse_time("10-09 12:00"), parse_time("10-09 12:30"))])

    for check_time in ["13:00", "13:29:59", "13:30", "13:30", "13:31", "16:00"]:
        run_checks(f"10-09 {check_time}")

    assert [alert.occurred_at for alert in list_alerts(OVERTIME)] == [parse_time("10-09 13:30")]


def test_a_clock_in_at_38_h_05_m_fires_an_alert_for_the_new_entry(
    worker, create_entry, list_alerts, time_machine, parse_time
):
    create_entry("10-09 07:00", "10-09 13:05")
    entry = create_entry("10-10 07:00")
    time_machine.move_to(entry.in_at, tick=False)

    check_worker_alerts(str(worker.id))

    [alert] = list_alerts(OVERTIME)
    assert (alert.time_entry_id, alert.parameters) == (entry.id, {"worked_minutes": 2285, "limit_minutes": 2400})


def test_seconds_are_truncated_as_in_payroll(create_entry, run_checks, list_alerts):
    create_entry("10-09 07:00:59", "10-09 13:00:00")

    run_checks("10-09 13:00")

    assert len(list_alerts(OVERTIME)) == 1


def test_a_voided_entry_does_not_count(create_entry, run_checks, list_alerts):
    create_entry("10-09 07:00", "10-09 15:00", voided_at=timezone.now())

    run_checks("10-09 16:00")

    assert list_alerts(OVERTIME) == []


def test_the_current_projects_threshold_applies_to_the_total_of_all_projects(
    company, pm, create_entry, run_checks, list_alerts
):
    current_project = ProjectFactory(company=company)
    create_rule(actor=pm, type=OVERTIME, project_id=current_project.id, threshold_min=420)
    create_entry("10-09 07:00", project=current_project)

    run_checks("10-09 08:00")

    assert [alert.project for alert in list_alerts(OVERTIME)] == [current_project]


def test_another_projects_threshold_does_not_apply(company, pm, run_checks, list_alerts):
    create_rule(actor=pm, type=OVERTIME, project_id=ProjectFactory(company=company).id, threshold_min=600)

    run_checks("10-09 06:00")

    assert list_alerts(OVERTIME) == []


def test_a_disabled_rule_fires_nothing(company, create_entry, run_checks, list_alerts):
    company.alert_rules.update(enabled=False)
    create_entry("10-09 07:00", "10-09 15:00")

    run_checks("10-09 16:00")

    assert list_alerts(OVERTIME) == []


def test_a_week_that_ended_during_an_outage_is_still_checked(create_entry, run_checks, list_alerts):
    create_entry("10-11 16:00", "10-11 23:00")

    run_checks("10-12 05:00")

    assert [alert.deduplication_key for alert in list_alerts(OVERTIME)] == ["2026-10-05"]


def test_the_next_week_gets_its_own_alert(create_entry, run_checks, list_alerts):
    create_entry("10-09 07:00", "10-09 15:00")
    run_checks("10-09 16:00")
    for day in (12, 13, 14):
        create_entry(f"10-{day} 06:00", f"10-{day} 19:00")

    run_checks("10-14 19:00")

    assert [alert.deduplication_key for alert in list_alerts(OVERTIME)] == ["2026-10-05", "2026-10-12"]

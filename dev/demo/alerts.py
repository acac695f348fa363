from datetime import timedelta

import time_machine

from alerts.models import Alert, AlertType
from alerts.services import RuleSet, create_rule, fire_alerts, mark_alert_read
from dev.demo.company import DemoCompany
from timekeeping.alert_checks.tasks import check_worker_alerts
from timekeeping.calendar import get_day_start, get_local_date


def seed_alerts(demo: DemoCompany) -> None:
    """Add what the seeded shifts do not cause: an earlier week's overtime, a resolved alert and a project rule."""
    _fire_earlier_overtime_alert(demo)
    _fire_resolved_late_alert(demo)
    create_rule(
        actor=demo.pm,
        type=AlertType.LATE_CLOCK_IN,
        project_id=demo.projects_by_code["LEA"].id,
        threshold_min=15,
        recipient_ids=[demo.pm.id],
    )
    for alert in demo.company.alerts.filter(created_at__lt=demo.now - timedelta(hours=12)):
        for reader in (demo.pm, demo.admin):
            mark_alert_read(actor=reader, alert_id=alert.id)


def _fire_earlier_overtime_alert(demo: DemoCompany) -> None:
    worker = demo.users_by_first_name["Marcus"]
    week_start = demo.company.get_week_start(demo.today)
    last_entry = worker.time_entries.filter(in_at__lt=get_day_start(demo.company.zone_info, week_start)).latest("in_at")
    with time_machine.travel(last_entry.in_at + timedelta(hours=3)):
        check_worker_alerts(str(worker.id))


def _fire_resolved_late_alert(demo: DemoCompany) -> None:
    """Fire the alert that an on-time punch causes while it waits on a phone with no signal."""
    worker = demo.users_by_first_name["Guadalupe"]
    entry = worker.time_entries.exclude(out_at=None).latest("in_at")
    day = get_local_date(demo.company, entry.in_at)
    day_start = get_day_start(demo.company.zone_info, day)
    late_at = day_start + timedelta(hours=7, minutes=6)
    with time_machine.travel(late_at):
        alert = Alert(
            user=worker,
            project=entry.project,
            deduplication_key=day.isoformat(),
            occurred_at=late_at,
            period_start=day_start,
            parameters={"shift_start": "07:00"},
        )
        fire_alerts(rules=RuleSet(demo.company.id, AlertType.LATE_CLOCK_IN), alerts=[alert])
        check_worker_alerts(str(worker.id))

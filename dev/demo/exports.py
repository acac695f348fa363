from datetime import date, timedelta
from unittest.mock import patch

import time_machine

from dev.demo.company import DemoCompany
from dev.demo.timesheets import edit_clock_out
from exports.errors import ErrorCode, ExportError
from exports.models import Destination, Export, Format, Target
from exports.services.exports import request_export
from exports.services.integrations import update_integration
from exports.services.processing import advance_export
from timekeeping.calendar import get_day_end, get_week_end
from timekeeping.services.approval import approve_entry


def seed_exports(demo: DemoCompany) -> None:
    """Export the approved weeks, with corrections in between and one failed delivery. Last week is left to export."""
    with time_machine.travel(demo.now):
        current_week = demo.company.get_current_week_start()
    first_week, second_week, third_week = (current_week - timedelta(weeks=age) for age in (4, 3, 2))
    update_integration(actor=demo.admin, target=Target.PAYROLL, format=Format.GUSTO, format_settings={})

    with _travel_to_morning_after(demo, first_week):
        _export_week(demo, Target.PAYROLL, first_week)

    with _travel_to_morning_after(demo, second_week):
        for target in (Target.PAYROLL, Target.PM):
            _export_week(demo, target, second_week)
        _correct_clock_out(demo, "Sam", second_week, timedelta(minutes=-45), "Left early for a dentist appointment")

    with _travel_to_morning_after(demo, third_week):
        for target in (Target.PAYROLL, Target.ACCOUNTING):
            _export_week(demo, target, third_week)
        _correct_clock_out(demo, "Iris", third_week, timedelta(minutes=50), "Stayed to cover the lumber before rain")
        _fail_job_cost_delivery(demo, third_week)


def _travel_to_morning_after(demo: DemoCompany, week_start: date) -> time_machine.travel:
    week_end_at = get_day_end(demo.company.zone_info, get_week_end(week_start))
    return time_machine.travel((week_end_at + timedelta(hours=10)).timestamp())


def _export_week(demo: DemoCompany, target: Target, week_start: date) -> Export:
    export = request_export(
        actor=demo.admin, target=target, period_start=week_start, period_end=get_week_end(week_start)
    )
    advance_export(export.id)
    return export


def _correct_clock_out(demo: DemoCompany, first_name: str, week_start: date, change: timedelta, reason: str) -> None:
    entry = demo.users_by_first_name[first_name].time_entries.filter(in_at__date__gt=week_start).earliest("in_at")
    entry = edit_clock_out(demo, entry, entry.out_at and entry.out_at + change, reason)
    approve_entry(actor=demo.pm, entry_id=entry.id, version=entry.version)


def _fail_job_cost_delivery(demo: DemoCompany, week_start: date) -> None:
    """Exhaust the automatic retries against a mail server that is down, so that only Retry sends the file."""
    update_integration(
        actor=demo.admin,
        target=Target.PM,
        format=Format.XLSX,
        format_settings={},
        destination=Destination.EMAIL,
        email="costs@ridgeline.example",
    )
    with patch("exports.services.delivery.send_by_email", side_effect=ExportError(ErrorCode.MAIL_UNAVAILABLE)):
        export_id = _export_week(demo, Target.PM, week_start).id
        while next_attempt_at := Export.objects.get(id=export_id).next_attempt_at:
            with time_machine.travel(next_attempt_at + timedelta(seconds=1)):
                advance_export(export_id)

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import uuid4

import time_machine

from accounts.models import Weekday
from dev.demo.company import DemoCompany
from dev.demo.phone import DemoPhone
from timekeeping.alert_checks.late import check_late_clock_ins
from timekeeping.alert_checks.tasks import check_all_alerts
from timekeeping.calendar import get_local_date
from timekeeping.services.auto_close import auto_close_overdue_entries

PREVIOUS_WEEK_COUNT = 4
SHIFT_START = time(7)


@dataclass(frozen=True)
class Shift:
    first_name: str
    project_code: str
    cost_code_name: str
    late_minutes: int = 0
    meal_minutes: int = 30
    worked_hours: float = 8
    has_clock_out: bool = True
    clock_out_distance_m: float | None = None


USUAL_SHIFTS = [
    Shift("Frank", "OAK", "Framing"),
    Shift("Ana", "OAK", "Framing", worked_hours=8.25),
    Shift("Marcus", "OAK", "Sheathing", worked_hours=9),
    Shift("Luis", "OAK", "Site cleanup", worked_hours=7.5),
    Shift("Dana", "OAK", "Electrical rough-in", worked_hours=7.75),
    Shift("Iris", "OAK", "Framing", worked_hours=7.5),
    Shift("Tom", "LEA", "Earthwork", worked_hours=7),
    Shift("Rosa", "CCC", "Drywall", worked_hours=7.75),
    Shift("Sam", "CCC", "Drywall", worked_hours=7.5),
    Shift("Guadalupe", "CCC", "Painting", worked_hours=7),
]

# Keyed by first name and the day's age in workdays, where 1 is the latest complete workday.
SHIFT_EXCEPTIONS: dict[tuple[str, int], dict[str, Any]] = {
    ("Iris", 1): {"late_minutes": 25},
    ("Sam", 1): {"clock_out_distance_m": 1800},
    ("Tom", 2): {"has_clock_out": False},
    ("Guadalupe", 2): {"meal_minutes": 15},
    ("Ana", 7): {"worked_hours": 10},
}


def seed_shifts(demo: DemoCompany) -> None:
    phones = {first_name: DemoPhone(user) for first_name, user in demo.users_by_first_name.items()}
    workdays = _list_complete_workdays(demo)
    for index, day in enumerate(workdays):
        for shift in USUAL_SHIFTS:
            changes = SHIFT_EXCEPTIONS.get((shift.first_name, len(workdays) - index), {})
            _send_shift(demo, phones[shift.first_name], replace(shift, **changes), _get_shift_start(demo, day))

    late_check_at = _get_shift_start(demo, workdays[-1]) + timedelta(minutes=6)
    with time_machine.travel(late_check_at.timestamp()):
        check_late_clock_ins(demo.company, late_check_at)

    _send_current_shift(demo, phones)
    with time_machine.travel(demo.now):
        check_all_alerts()


def _list_complete_workdays(demo: DemoCompany) -> list[date]:
    today = get_local_date(demo.company, demo.now)
    first_day = demo.company.get_week_start(today) - timedelta(weeks=PREVIOUS_WEEK_COUNT)
    days = [first_day + timedelta(days=offset) for offset in range((today - first_day).days)]
    return [day for day in days if day.isoweekday() <= Weekday.FRIDAY]


def _get_shift_start(demo: DemoCompany, day: date) -> datetime:
    return datetime.combine(day, SHIFT_START, demo.company.zone_info)


def _send_clock_in(demo: DemoCompany, phone: DemoPhone, shift: Shift, start: datetime) -> str:
    project = demo.projects_by_code[shift.project_code]
    entry_id = uuid4().hex
    phone.send_item(
        "clock_in",
        start + timedelta(minutes=shift.late_minutes + phone.random.uniform(-9, 3)),
        entryId=entry_id,
        projectId=project.id.hex,
        costCodeId=demo.cost_codes_by_name[shift.cost_code_name].id.hex,
        **phone.create_evidence(project),
    )
    return entry_id


def _send_shift(demo: DemoCompany, phone: DemoPhone, shift: Shift, start: datetime) -> None:
    entry_id = _send_clock_in(demo, phone, shift, start)

    meal_start = start + timedelta(hours=4.5, minutes=phone.random.uniform(0, 30))
    phone.send_item("break_start", meal_start, entryId=entry_id, breakType="meal")
    phone.send_item("break_end", meal_start + timedelta(minutes=shift.meal_minutes), entryId=entry_id)

    if shift.has_clock_out:
        out_at = start + timedelta(hours=shift.worked_hours, minutes=shift.meal_minutes + phone.random.uniform(-8, 8))
        evidence = phone.create_evidence(demo.projects_by_code[shift.project_code], shift.clock_out_distance_m)
        phone.send_item("clock_out", out_at, entryId=entry_id, **evidence)
    else:
        with time_machine.travel((start + timedelta(hours=14, minutes=5)).timestamp()):
            auto_close_overdue_entries(user_id=phone.user.id)


def _send_current_shift(demo: DemoCompany, phones: dict[str, DemoPhone]) -> None:
    start = _get_shift_start(demo, get_local_date(demo.company, demo.now))
    project = demo.projects_by_code["OAK"]
    attempted_at = start - timedelta(minutes=12)

    phones["Dana"].send_item(
        "outside_fence_attempt", attempted_at, projectId=project.id.hex, **phones["Dana"].create_fix(project, 400)
    )
    phones["Luis"].send_item("face_mismatch", attempted_at, projectId=project.id.hex, faceScore=0.71)
    phones["Luis"].send_item(
        "help_request",
        start,
        projectId=project.id.hex,
        punchType="clock_in",
        cause="face_mismatch",
        firstAttemptAt=attempted_at.isoformat(),
    )

    new_hire = demo.users_by_first_name["Eli"]
    project.assigned_users.add(new_hire)
    phones["Frank"].send_item(
        "foreman_clock_in",
        start,
        userId=new_hire.id.hex,
        entryId=uuid4().hex,
        projectId=project.id.hex,
        reason="First day, face not set up yet",
    )

    # Ana is the worker login, and stays clocked out so that the preview opens on CLOCK IN.
    for shift in USUAL_SHIFTS:
        if shift.first_name not in ("Ana", "Luis"):
            late_minutes = 20 if shift.first_name == "Dana" else 0
            _send_clock_in(demo, phones[shift.first_name], replace(shift, late_minutes=late_minutes), start)

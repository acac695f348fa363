from datetime import datetime

from exports.tests.helpers import create_shift, export_week, read_hours
from onboarding.services.people import deactivate_user, delete_account
from projects.tests.factories import ProjectFactory
from tickets.services.pricing import approve_ticket
from tickets.tests.factories import RateClassFactory, build_labor, create_ticket
from timekeeping.models import Flag
from timekeeping.tests.factories import TimeEntryFactory
from timekeeping.tests.helpers import parse_local_time
from timekeeping.worked_time import Break


def test_night_shift_and_its_meal_are_split_between_two_weeks(admin, worker, project):
    for day_index in range(4):
        create_shift(worker, project, day_index, minutes=570)
    meal = Break(parse_local_time("23:45", "2026-10-11"), parse_local_time("00:15", "2026-10-12"))
    create_shift(worker, project, day_index=6, minutes=600, start="20:00", breaks=[meal])

    assert read_hours(export_week(admin)) == ["2026-10-05 Hours 40.00 1.75 0.00"]
    assert read_hours(export_week(admin, 1)) == ["2026-10-12 Hours 5.75 0.00 0.00"]


def test_week_ends_in_the_companys_zone_and_not_the_projects(admin, company, worker):
    TimeEntryFactory(
        user=worker,
        project=ProjectFactory(company=company, time_zone="America/Denver"),
        in_at=datetime.fromisoformat("2026-10-18T18:00-06:00"),
        out_at=datetime.fromisoformat("2026-10-18T23:30-06:00"),
        status="approved",
    )

    assert read_hours(export_week(admin, 1)) == ["2026-10-12 Hours 5.00 0.00 0.00"]
    assert read_hours(export_week(admin, 2)) == ["2026-10-19 Hours 0.50 0.00 0.00"]


def test_flags_change_no_minutes(admin, worker, project):
    create_shift(worker, project, flags=Flag.values)

    assert read_hours(export_week(admin)) == ["2026-10-05 Hours 8.00 0.00 0.00"]


def test_deactivated_worker_is_paid(admin, worker, project):
    create_shift(worker, project)

    deactivate_user(actor=admin, user_id=worker.id)

    assert read_hours(export_week(admin)) == ["2026-10-05 Hours 8.00 0.00 0.00"]


def test_worker_who_deleted_their_account_is_paid(admin, worker, project):
    create_shift(worker, project)

    delete_account(actor=worker)

    assert read_hours(export_week(admin)) == ["2026-10-05 Hours 8.00 0.00 0.00"]


def test_labor_on_an_approved_ticket_adds_no_hours(admin, company, worker, project):
    create_shift(worker, project)
    RateClassFactory(company=company, name="Carpenter", hourly_rate_cents=6800)

    approve_ticket(actor=admin, ticket_id=create_ticket(project, "signed", lines=[build_labor(worker)]).id)

    assert read_hours(export_week(admin)) == ["2026-10-05 Hours 8.00 0.00 0.00"]

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import time_machine
from django.db import transaction
from django.utils import timezone

from accounts.models import Company, User
from accounts.services.overtime_rules import OvertimeLimits
from common.redis_breaker import redis_breaker
from dev.demo.alerts import seed_alerts
from dev.demo.company import DemoCompany
from dev.demo.exports import seed_exports
from dev.demo.faces import seed_faces
from dev.demo.nail_reports import seed_nail_reports
from dev.demo.people import seed_people
from dev.demo.photos import seed_photos
from dev.demo.projects import seed_projects
from dev.demo.shifts import seed_shifts
from dev.demo.tickets import seed_tickets
from dev.demo.timesheets import seed_timesheets
from onboarding.services.companies import create_company

COMPANY_AGE = timedelta(weeks=6)
WORKING_HOURS = range(9, 16)
# In order of preference. At any instant, the local hour of at least one is in WORKING_HOURS.
TIME_ZONES = ["America/Denver", "America/New_York", "Pacific/Honolulu", "Pacific/Guam", "Europe/London", "Asia/Dubai"]

# Each step can use the records of the steps before it.
STEPS = [
    seed_people,
    seed_faces,
    seed_projects,
    seed_shifts,
    seed_timesheets,
    seed_alerts,
    seed_nail_reports,
    seed_photos,
    seed_tickets,
    seed_exports,
]


@transaction.atomic
def seed_demo_company() -> None:
    """Create the demo company, unless the database has a company already."""
    if Company.objects.exists():
        return

    print("Creating the demo company")
    now = timezone.now()
    with time_machine.travel(now - COMPANY_AGE):
        admin = User.objects.create(email="jo@ridgeline.example", first_name="Jo", last_name="Marsh")
        company = create_company(
            actor=admin, name="Ridgeline Builders", time_zone=_choose_time_zone(now), limits=OvertimeLimits()
        )
        demo = DemoCompany(company=company, now=now, users_by_first_name={admin.first_name: admin})
        for run_step in STEPS:
            run_step(demo)

    # Nothing is subscribed yet, so the commit skips the thousands of change notifications.
    redis_breaker.open()


def _choose_time_zone(now: datetime) -> str:
    """Return a zone in which the day shift is on site at `now`."""
    return next(zone for zone in TIME_ZONES if now.astimezone(ZoneInfo(zone)).hour in WORKING_HOURS)

from datetime import date
from functools import cache
from typing import TypedDict, Unpack
from zoneinfo import available_timezones

from django.db import transaction

from accounts.models import Company, User
from accounts.permissions import require_role
from accounts.roles import Role
from common.database import save_changes
from common.errors import ConflictError, InvalidFieldError
from common.notifications import Topic, publish_change


class CompanyFields(TypedDict, total=False):
    name: str
    time_zone: str
    week_start_day: int
    late_grace_min: int


@cache
def get_time_zone_names() -> set[str]:
    # These two are files of the zone database, but not zones that a phone can resolve.
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in get_time_zone_names():
        raise InvalidFieldError("timeZone", "invalid_time_zone", f"timeZone={time_zone!r} is not an IANA time zone")


def validate_effective_date(company: Company, effective_from: date) -> None:
    week_start = company.get_current_week_start()
    if effective_from < week_start:
        detail = f"effectiveFrom={effective_from} is before the current week, which starts on {week_start}"
        raise InvalidFieldError("effectiveFrom", "earlier_week", detail)


def lock_company_as_admin(actor: User) -> Company:
    require_role(actor, Role.ADMIN)
    return Company.objects.select_for_update(no_key=True).get(id=actor.get_company_id())


@transaction.atomic
def update_company(*, actor: User, **changes: Unpack[CompanyFields]) -> Company:
    company = lock_company_as_admin(actor)
    if changes.get("time_zone", company.time_zone) != company.time_zone:
        _require_unlocked_calendar(company, "timeZone")
        validate_time_zone(changes["time_zone"])
        # Projects in the company's zone have only inherited it.
        company.projects.filter(time_zone=company.time_zone).update(time_zone=changes["time_zone"])
        publish_change(Topic.PROJECTS, company_id=company.id)
    if changes.get("week_start_day", company.week_start_day) != company.week_start_day:
        _require_unlocked_calendar(company, "weekStartDay")
        company.week_start_day = changes["week_start_day"]
        for rule in company.overtime_rules.all():
            save_changes(rule, {"effective_from": company.get_week_start(rule.effective_from)})

    save_changes(company, changes)
    publish_change(Topic.COMPANY, company_id=company.id)
    return company


def _require_unlocked_calendar(company: Company, field: str) -> None:
    if company.calendar_locked_at is not None:
        detail = f"{field} is fixed since the payroll export at {company.calendar_locked_at.isoformat()}"
        raise ConflictError("calendar_locked", detail, {field: "calendar_locked"})

from typing import Unpack

from django.conf import settings
from django.db import transaction

from accounts.models import Company, User, Weekday
from accounts.roles import Role
from accounts.services.company import validate_time_zone
from accounts.services.overtime_rules import OvertimeLimits, create_first_overtime_rule
from accounts.services.users import ProfileFields
from alerts.services import create_default_rules
from common.database import acquire_advisory_lock, save_changes
from common.errors import AccessDeniedError, ConflictError


def can_create_company(user: User) -> bool:
    return user.company_id is None and (settings.ALLOW_ADDITIONAL_COMPANIES or not Company.objects.exists())


@transaction.atomic
def create_company(
    *,
    actor: User,
    name: str,
    time_zone: str,
    limits: OvertimeLimits,
    week_start_day: int = Weekday.MONDAY,
    **profile: Unpack[ProfileFields],
) -> Company:
    """Create a company with its first overtime rule and default alert rules, and make the actor its admin."""
    validate_time_zone(time_zone)
    # Without the lock, two users could both find the server empty.
    acquire_advisory_lock("create_company")
    actor.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
    if actor.company_id is not None:
        raise ConflictError("already_in_company", f"user_id={actor.id} belongs to company_id={actor.company_id}")
    if not can_create_company(actor):
        raise AccessDeniedError("company_creation_disabled", "A company exists and ALLOW_ADDITIONAL_COMPANIES is off")

    company = Company.objects.create(name=name, time_zone=time_zone, week_start_day=week_start_day)
    create_first_overtime_rule(company=company, limits=limits)
    create_default_rules(company=company)
    save_changes(actor, {**profile, "company": company, "role": Role.ADMIN})
    return company

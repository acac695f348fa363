from dataclasses import asdict, dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from accounts.models import Company, OvertimeRule, User
from accounts.services.company import lock_company_as_admin, validate_effective_date
from common.errors import ConflictError, InvalidFieldError
from common.notifications import Topic, publish_change

# Earlier than any permitted change, so the rule that governs past weeks is never replaced.
FIRST_RULE_DATE = date(2000, 1, 1)


@dataclass(frozen=True)
class OvertimeLimits:
    weekly_ot_hours: Decimal = Decimal(40)
    daily_ot_hours: Decimal | None = None
    daily_double_time_hours: Decimal | None = None
    seventh_day_rule: bool = False


OVERTIME_PRESETS = {
    "federal": OvertimeLimits(),
    "california": OvertimeLimits(daily_ot_hours=Decimal(8), daily_double_time_hours=Decimal(12), seventh_day_rule=True),
    "alaska": OvertimeLimits(daily_ot_hours=Decimal(8)),
}


def create_first_overtime_rule(*, company: Company, limits: OvertimeLimits) -> OvertimeRule:
    return _save_rule(company, FIRST_RULE_DATE, limits)


@transaction.atomic
def set_overtime_rule(*, actor: User, limits: OvertimeLimits, effective_from: date | None = None) -> OvertimeRule:
    """Apply `limits` from the week that starts on `effective_from`, by default the current one."""
    company = lock_company_as_admin(actor)
    effective_from = effective_from or company.get_current_week_start()
    validate_effective_date(company, effective_from)
    if effective_from != company.get_week_start(effective_from):
        detail = f"effectiveFrom={effective_from} is not on weekStartDay={company.week_start_day}"
        raise InvalidFieldError("effectiveFrom", "not_week_start", detail)

    return _save_rule(company, effective_from, limits)


@transaction.atomic
def cancel_overtime_rule(*, actor: User, rule_id: UUID) -> None:
    """Delete a rule whose first week has not started."""
    rule = OvertimeRule.objects.get_for_user(actor, rule_id)
    company = lock_company_as_admin(actor)
    if rule.effective_from <= company.get_today():
        raise ConflictError("rule_in_effect", f"rule_id={rule.id} took effect on {rule.effective_from}")

    rule.delete()
    publish_change(Topic.COMPANY, company_id=company.id)


def _save_rule(company: Company, effective_from: date, limits: OvertimeLimits) -> OvertimeRule:
    overtime_hours, double_time_hours = limits.daily_ot_hours, limits.daily_double_time_hours
    if overtime_hours is not None and double_time_hours is not None and double_time_hours <= overtime_hours:
        detail = f"dailyDoubleTimeHours={double_time_hours} must exceed dailyOTHours={overtime_hours}"
        raise InvalidFieldError("dailyDoubleTimeHours", "double_time_too_low", detail)

    rule, _ = OvertimeRule.objects.update_or_create(
        company=company, effective_from=effective_from, defaults=asdict(limits)
    )
    publish_change(Topic.COMPANY, company_id=company.id)
    return rule

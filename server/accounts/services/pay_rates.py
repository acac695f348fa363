from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db import transaction

from accounts.models import PayRate, User
from accounts.services.company import validate_effective_date
from accounts.services.users import lock_user_as_admin
from common.notifications import Topic, publish_change


@transaction.atomic
def set_pay_rate(*, actor: User, user_id: UUID, hourly_rate_cents: int, effective_from: date | None = None) -> PayRate:
    """Apply a rate from `effective_from`, by default today. A user's first rate also covers all earlier days."""
    user = lock_user_as_admin(actor, user_id)
    company = actor.get_company()
    effective_from = effective_from or company.get_today()
    if user.pay_rates.exists():
        validate_effective_date(company, effective_from)

    pay_rate, _ = PayRate.objects.update_or_create(
        company=company, user=user, effective_from=effective_from, defaults={"hourly_rate_cents": hourly_rate_cents}
    )
    publish_change(Topic.USERS, company_id=company.id)
    return pay_rate


def get_hourly_rate_cents(user: User, day: date) -> int | None:
    """Return the rate in effect on `day`. Makes no query when `pay_rates` is prefetched."""
    return find_hourly_rate_cents(list(user.pay_rates.all()), day)


def find_hourly_rate_cents(pay_rates: Sequence[PayRate], day: date) -> int | None:
    pay_rate = find_pay_rate(pay_rates, day)
    return pay_rate.hourly_rate_cents if pay_rate else None


def find_pay_rate(pay_rates: Sequence[PayRate], day: date) -> PayRate | None:
    """Return the rate in effect on `day` among one user's `pay_rates`, which are in date order."""
    if not pay_rates:
        return None
    return next((rate for rate in reversed(pay_rates) if rate.effective_from <= day), pay_rates[0])

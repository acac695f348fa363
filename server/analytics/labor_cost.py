from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from accounts.models import PayRate, User
from accounts.roles import Role
from accounts.services.pay_rates import find_hourly_rate_cents
from analytics.periods import ProjectPeriod
from timekeeping.classification import ClassifiedMinutes
from timekeeping.models.querysets import group_by_user

MINUTES_PER_HOUR = 60
OVERTIME_FACTOR = Decimal("1.5")
DOUBLE_TIME_FACTOR = 2


class LaborCostEstimate:
    """Accumulates the cost of minutes at each day's pay rate. Minutes with no rate are counted apart."""

    def __init__(self, period: ProjectPeriod) -> None:
        self.unrated_minutes = 0
        self._pay_rates_by_user_id = group_by_user(PayRate.objects.filter(user_id__in=period.worker_ids))
        self._rated_user_ids: set[UUID] = set()
        # Hourly cents times minutes. It is divided and rounded once, so the total has no accumulated error.
        self._cent_minutes = Decimal(0)

    def add_minutes(self, minutes: ClassifiedMinutes) -> None:
        hourly_rate_cents = self.find_rate_cents(minutes)
        if hourly_rate_cents is None:
            self.unrated_minutes += minutes.worked_minutes
            return
        self._rated_user_ids.add(minutes.user_id)
        self._cent_minutes += hourly_rate_cents * (
            minutes.regular_minutes
            + OVERTIME_FACTOR * minutes.overtime_minutes
            + DOUBLE_TIME_FACTOR * minutes.double_time_minutes
        )

    def find_rate_cents(self, minutes: ClassifiedMinutes) -> int | None:
        return find_hourly_rate_cents(self._pay_rates_by_user_id[minutes.user_id], minutes.day)

    def is_withheld_from(self, reader: User) -> bool:
        """Whether the total would reveal one colleague's pay, which only an admin may see."""
        return len(self._rated_user_ids - {reader.id}) == 1 and not reader.has_role(Role.ADMIN)

    def get_total_cents(self, reader: User) -> int | None:
        """Return `None` when the total is withheld from `reader`, or when there are minutes and none has a rate."""
        if self.is_withheld_from(reader) or (self.unrated_minutes and not self._rated_user_ids):
            return None
        return int((self._cent_minutes / MINUTES_PER_HOUR).to_integral_value(ROUND_HALF_UP))

from dataclasses import dataclass

from django.db.models import Count, Sum

from accounts.models import User
from analytics.periods import ProjectPeriod
from analytics.services.field_records import filter_billed_tickets, filter_open_issues, filter_photos
from analytics.services.hours import CostCodeHours, WeekHours, count_premium_minutes, summarize_hours
from analytics.services.punctuality import LATE_CONDITION, filter_arrivals
from timekeeping.classification import MinuteTotals


@dataclass(frozen=True, kw_only=True)
class ProjectSummary:
    period: ProjectPeriod
    totals: MinuteTotals
    weeks: list[WeekHours]
    cost_codes: list[CostCodeHours]
    labor_cost_cents: int | None
    is_labor_cost_withheld: bool
    unrated_minutes: int
    billed_cents: int
    photo_count: int
    open_issue_count: int
    arrival_count: int
    on_time_count: int

    @property
    def premium_minutes(self) -> int:
        return count_premium_minutes(self.totals)

    @property
    def overtime_share(self) -> float | None:
        worked_minutes = self.totals.worked_minutes
        return self.premium_minutes / worked_minutes if worked_minutes else None

    @property
    def on_time_rate(self) -> float | None:
        return self.on_time_count / self.arrival_count if self.arrival_count else None


def summarize_project(*, actor: User, period: ProjectPeriod) -> ProjectSummary:
    """Return every figure of the app's Analytics screen and of the web page."""
    hours = summarize_hours(period)
    arrivals = filter_arrivals(period).aggregate(total=Count("id"), on_time=Count("id", filter=~LATE_CONDITION))
    billing = filter_billed_tickets(period).aggregate(cents=Sum("pricing__grand_total_cents", default=0))
    return ProjectSummary(
        period=period,
        totals=hours.totals,
        weeks=hours.weeks,
        cost_codes=hours.cost_codes,
        labor_cost_cents=hours.labor_cost.get_total_cents(actor),
        is_labor_cost_withheld=hours.labor_cost.is_withheld_from(actor),
        unrated_minutes=hours.labor_cost.unrated_minutes,
        billed_cents=billing["cents"],
        photo_count=filter_photos(period).count(),
        open_issue_count=filter_open_issues(period).count(),
        arrival_count=arrivals["total"],
        on_time_count=arrivals["on_time"],
    )

"""Sums of classified minutes. Each function reads the entries once as a stream and holds only its sums."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import models

from accounts.models import User
from analytics.labor_cost import LaborCostEstimate
from analytics.periods import ProjectPeriod
from projects.models import CostCode
from timekeeping.classification import ClassifiedMinutes, MinuteTotals, sum_minutes


class HoursSubset(models.TextChoices):
    OVERTIME = "overtime"
    NO_PAY_RATE = "no_pay_rate"
    NO_COST_CODE = "no_cost_code"


@dataclass(kw_only=True)
class WeekHours(MinuteTotals):
    """The period's first and last weeks can be shorter than seven days."""

    start_date: date
    end_date: date


@dataclass(kw_only=True)
class CostCodeHours(MinuteTotals):
    cost_code: CostCode | None


@dataclass(kw_only=True)
class WorkerHours(MinuteTotals):
    user: User


@dataclass(frozen=True)
class HoursSummary:
    totals: MinuteTotals
    weeks: list[WeekHours]
    cost_codes: list[CostCodeHours]
    labor_cost: LaborCostEstimate


def count_premium_minutes(totals: MinuteTotals) -> int:
    return totals.overtime_minutes + totals.double_time_minutes


def summarize_hours(period: ProjectPeriod) -> HoursSummary:
    weeks = {week_start: _create_week(period, week_start) for week_start in period.list_week_starts()}
    totals_by_cost_code_id: dict[UUID | None, MinuteTotals] = defaultdict(MinuteTotals)
    labor_cost = LaborCostEstimate(period)

    for minutes in period.iterate_minutes():
        weeks[minutes.week_start].add_minutes(minutes)
        totals_by_cost_code_id[minutes.cost_code_id].add_minutes(minutes)
        labor_cost.add_minutes(minutes)
    totals = sum_minutes(weeks.values())
    return HoursSummary(totals, list(weeks.values()), _list_cost_code_hours(totals_by_cost_code_id), labor_cost)


def list_worker_hours(
    period: ProjectPeriod, *, week: date | None = None, cost_code_id: UUID | None = None, subset: str | None = None
) -> list[WorkerHours]:
    """Return the workers behind a figure, most hours first. `week` is any day of a week."""
    if week is not None:
        period = period.intersect_week(week)
    labor_cost = LaborCostEstimate(period)

    def is_selected(minutes: ClassifiedMinutes) -> bool:
        return (
            (cost_code_id is None or minutes.cost_code_id == cost_code_id)
            and (subset != HoursSubset.NO_COST_CODE or minutes.cost_code_id is None)
            and (subset != HoursSubset.NO_PAY_RATE or labor_cost.find_rate_cents(minutes) is None)
        )

    totals_by_user_id: dict[UUID, MinuteTotals] = defaultdict(MinuteTotals)
    for minutes in filter(is_selected, period.iterate_minutes()):
        totals_by_user_id[minutes.user_id].add_minutes(minutes)

    users = User.objects.filter(id__in=list(totals_by_user_id)).order_by("first_name", "last_name", "id")
    rows = [WorkerHours(user=user, **vars(totals_by_user_id[user.id])) for user in users]
    if subset == HoursSubset.OVERTIME:
        return sorted(filter(count_premium_minutes, rows), key=count_premium_minutes, reverse=True)
    return sorted(rows, key=lambda row: row.worked_minutes, reverse=True)


def _create_week(period: ProjectPeriod, week_start: date) -> WeekHours:
    week = period.intersect_week(week_start)
    return WeekHours(start_date=week.start_date, end_date=week.end_date)


def _list_cost_code_hours(totals_by_cost_code_id: Mapping[UUID | None, MinuteTotals]) -> list[CostCodeHours]:
    cost_codes = CostCode.objects.filter(id__in=list(filter(None, totals_by_cost_code_id))).order_by("code")
    rows = [CostCodeHours(cost_code=code, **vars(totals_by_cost_code_id[code.id])) for code in cost_codes]
    if None in totals_by_cost_code_id:
        rows.append(CostCodeHours(cost_code=None, **vars(totals_by_cost_code_id[None])))
    return sorted(rows, key=lambda row: row.worked_minutes, reverse=True)

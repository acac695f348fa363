"""Which weeks and workers an export has to read."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Min, Q, QuerySet
from django.db.models.functions import TruncDate

from accounts.models import Company
from exports.models import ChangeMarker, Export, Format, Integration, LedgerLine
from exports.periods import ONE_DAY, Period, list_gaps
from timekeeping.calendar import get_day_end, get_day_start, get_local_date, get_week_end, list_days
from timekeeping.models import TimeEntry


@dataclass(frozen=True)
class ExportScope:
    company: Company
    target: str
    period: Period
    exported_periods: list[Period]
    # Workers whose changes wait for the next period's file.
    deferred_user_ids: set[UUID]

    @property
    def first_day(self) -> date:
        """No file has time from before this day, because the company may have paid it another way."""
        return min([self.period, *self.exported_periods]).start

    @property
    def gaps(self) -> list[Period]:
        """The days before `period` that earlier exports skipped. This export includes them."""
        return [gap for gap in list_gaps([*self.exported_periods, self.period]) if gap.end < self.period.start]

    @property
    def markers(self) -> QuerySet[ChangeMarker]:
        return ChangeMarker.objects.filter(company=self.company, target=self.target)

    def filter_markers(self, start: date, end: date) -> QuerySet[ChangeMarker]:
        zone = self.company.zone_info
        return self.markers.filter(worked_at__gte=get_day_start(zone, start), worked_at__lt=get_day_end(zone, end))


@dataclass(frozen=True)
class WeekScope:
    """The part of one week that an export reconciles."""

    week_start: date
    days: Period
    # None means every worker.
    user_ids: set[UUID] | None

    @property
    def user_condition(self) -> Q:
        return Q() if self.user_ids is None else Q(user_id__in=self.user_ids)


def load_export_scope(company: Company, integration: Integration, period: Period) -> ExportScope:
    deferred_user_ids: set[UUID] = set()
    if integration.format == Format.GUSTO:
        # An upload overwrites a worker's hours in Gusto, so a second row for one pay run would erase the first.
        lines = LedgerLine.objects.filter(
            export__company=company,
            export__format=Format.GUSTO,
            export__period_start=period.start,
            export__period_end=period.end,
        )
        deferred_user_ids = set(lines.values_list("user_id", flat=True).distinct())
    exported_periods = Export.objects.list_exported_periods(company, integration.target)
    return ExportScope(company, integration.target, period, exported_periods, deferred_user_ids)


def list_week_scopes(scope: ExportScope) -> list[WeekScope]:
    """Return the weeks of the period and its gaps for every worker, and other weeks for those whose time changed."""
    new_days = [*_list_gap_days(scope), *list_days(scope.period.start, scope.period.end)]
    user_ids_by_week_start: dict[date, set[UUID] | None] = {
        **_find_changed_weeks(scope),
        **{scope.company.get_week_start(day): None for day in new_days},
    }

    weeks = []
    for week_start, user_ids in sorted(user_ids_by_week_start.items()):
        days = Period(max(week_start, scope.first_day), min(get_week_end(week_start), scope.period.end))
        weeks.append(WeekScope(week_start, days, user_ids))
    return weeks


def find_excluded_period(scope: ExportScope) -> Period | None:
    """Return the days before `scope.first_day`, from the oldest entry that was approved since the latest export."""
    first_instant = get_day_start(scope.company.zone_info, scope.first_day)
    markers = scope.markers.filter(
        worked_at__lt=first_instant, entry__status=TimeEntry.Status.APPROVED, entry__voided_at=None
    )
    oldest_marker = markers.order_by("worked_at").first()
    if oldest_marker is None:
        return None
    return Period(get_local_date(scope.company, oldest_marker.worked_at), scope.first_day - ONE_DAY)


def _list_gap_days(scope: ExportScope) -> list[date]:
    """Omit the days that cannot have an entry, since a mistyped year makes a gap of thousands of weeks."""
    if not scope.gaps:
        return []
    company = scope.company
    oldest_in_at = company.time_entries.aggregate(value=Min("in_at", default=company.created_at))["value"]
    start, end = get_local_date(company, oldest_in_at), company.get_today()
    return [day for gap in scope.gaps for day in list_days(max(gap.start, start), min(gap.end, end))]


def _find_changed_weeks(scope: ExportScope) -> dict[date, set[UUID]]:
    company = scope.company
    # The days before `first_day` in its week decide which of the later minutes are overtime.
    start, end = company.get_week_start(scope.first_day), company.get_week_start(scope.period.start) - ONE_DAY
    markers = scope.filter_markers(start, end).annotate(day=TruncDate("worked_at", tzinfo=company.zone_info))

    user_ids_by_week_start = defaultdict(set)
    for user_id, day in markers.values_list("user_id", "day").distinct():
        user_ids_by_week_start[company.get_week_start(day)].add(user_id)
    return user_ids_by_week_start

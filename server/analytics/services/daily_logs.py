"""A project's day, assembled from the records that the field already made."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from accounts.models import User
from analytics.periods import ProjectPeriod, get_period
from analytics.services import field_records
from analytics.services.hours import CostCodeHours, summarize_hours
from nail_reports.models import NailIssue, NailReport
from photos.models import Photo
from tickets.models import Ticket
from timekeeping.classification import MinuteTotals

MAX_PHOTO_COUNT = 60


@dataclass(kw_only=True)
class DailyLogWorker(MinuteTotals):
    user: User
    first_in_at: datetime
    # None while the worker is on the clock.
    last_out_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class DailyLog:
    period: ProjectPeriod
    totals: MinuteTotals
    crew: list[DailyLogWorker]
    cost_codes: list[CostCodeHours]
    photo_count: int
    # The day's first MAX_PHOTO_COUNT photos.
    photos: list[Photo]
    reports: list[NailReport]
    resolved_issues: list[NailIssue]
    tickets: list[Ticket]

    @property
    def is_empty(self) -> bool:
        return not (self.crew or self.photos or self.reports or self.resolved_issues or self.tickets)


def build_daily_log(*, actor: User, project_id: UUID, day: date | None = None) -> DailyLog:
    period = get_period(actor=actor, project_id=project_id, day_count=1, end_date=day)
    hours = summarize_hours(period)
    photos = field_records.filter_photos(period).select_related("project", "user").order_by("taken_at", "id")
    return DailyLog(
        period=period,
        totals=hours.totals,
        crew=_list_crew(period),
        cost_codes=hours.cost_codes,
        photo_count=photos.count(),
        photos=list(photos[:MAX_PHOTO_COUNT]),
        reports=list(field_records.filter_submitted_reports(period).select_details().order_by("number")),
        resolved_issues=list(field_records.filter_resolved_issues(period).select_details().order_by("resolved_at")),
        tickets=list(field_records.filter_tickets(period).select_details().order_by("number")),
    )


def _list_crew(period: ProjectPeriod) -> list[DailyLogWorker]:
    crew: dict[UUID, DailyLogWorker] = {}
    for entry in (
        period.filter_entries().select_related("user").order_by("user__first_name", "user__last_name", "in_at")
    ):
        member = crew.setdefault(entry.user_id, DailyLogWorker(user=entry.user, first_in_at=entry.in_at))
        member.last_out_at = entry.out_at
    for minutes in period.iterate_minutes():
        # An offline shift can arrive between the two queries.
        if minutes.user_id in crew:
            crew[minutes.user_id].add_minutes(minutes)
    return list(crew.values())

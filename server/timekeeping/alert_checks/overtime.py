from collections import Counter
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import DurationField, Exists, F, OuterRef, Sum, Value
from django.db.models.functions import Coalesce

from accounts.models import Company
from alerts.models import Alert, AlertType
from alerts.services import RuleSet, fire_alerts
from timekeeping.calendar import get_local_date, get_week_bounds, get_week_end
from timekeeping.classification import iterate_classified_minutes
from timekeeping.models.entries import TimeEntry, TimeEntryQuerySet
from timekeeping.overtime_limits import load_overtime_schedule

# A week that just ended is still checked, for offline punches and outages that span its end.
ENDED_WEEK_LOOKBACK = timedelta(days=1)


def check_overtime(company: Company, entries: TimeEntryQuerySet, now: datetime) -> None:
    """Fire an alert for each user of `entries` whose weekly total reached the limit minus the rule's threshold.

    The total spans every project. The rule is that of the project where the user worked last.
    """
    rules = RuleSet(company.id, AlertType.APPROACHING_OVERTIME)
    if not rules.enabled_rules:
        return

    schedule = load_overtime_schedule(company)
    max_threshold_min = max(rule.threshold_min for rule in rules.enabled_rules)
    days = [get_local_date(company, instant) for instant in (now - ENDED_WEEK_LOOKBACK, now)]
    for week_start in {company.get_week_start(day) for day in days}:
        limit_minutes = schedule.get_limits(week_start).weekly_minutes
        week_start_at, week_end_at = get_week_bounds(company.zone_info, week_start)
        week_entries = entries.filter_counted().filter_overlapping(week_start_at, week_end_at)
        candidates = _find_candidate_entries(week_entries, week_start, limit_minutes - max_threshold_min, now)
        if not candidates:
            continue

        worked_minutes = _sum_worked_minutes(company, [entry.user_id for entry in candidates], week_start)
        alerts = [
            Alert(
                user_id=entry.user_id,
                project_id=entry.project_id,
                time_entry_id=entry.id,
                deduplication_key=week_start.isoformat(),
                occurred_at=min(now, week_end_at),
                parameters={"worked_minutes": worked_minutes[entry.user_id], "limit_minutes": limit_minutes},
            )
            for entry in candidates
            if (rule := rules.get_enabled_rule(entry.project_id))
            and worked_minutes[entry.user_id] >= limit_minutes - rule.threshold_min
        ]
        fire_alerts(rules=rules, alerts=alerts)


def _find_candidate_entries(
    week_entries: TimeEntryQuerySet, week_start: date, min_minutes: int, now: datetime
) -> list[TimeEntry]:
    """Return the latest entry of each user who has no alert for the week and may have worked `min_minutes`.

    Elapsed time is an upper bound on worked time that SQL can sum, so most users' entries are never loaded.
    """
    existing_alert = Alert.objects.filter(
        user=OuterRef("user"), type=AlertType.APPROACHING_OVERTIME, deduplication_key=week_start.isoformat()
    )
    # Truncating both ends to the minute lengthens an entry by less than one minute.
    max_entry_duration = Coalesce("out_at", Value(now)) - F("in_at") + timedelta(minutes=1)
    user_ids = list(
        week_entries.filter(~Exists(existing_alert))
        .values("user_id")
        .annotate(max_total=Sum(max_entry_duration, output_field=DurationField()))
        .filter(max_total__gte=timedelta(minutes=min_minutes))
        .values_list("user_id", flat=True)
    )
    latest_entries = week_entries.filter(user_id__in=user_ids).order_by("user_id", "-in_at").distinct("user_id")
    return list(latest_entries.only("user_id", "project_id"))


def _sum_worked_minutes(company: Company, user_ids: list[UUID], week_start: date) -> Counter[UUID]:
    worked_minutes: Counter[UUID] = Counter()
    for minutes in iterate_classified_minutes(
        company=company, start_date=week_start, end_date=get_week_end(week_start), user_ids=user_ids, include_open=True
    ):
        worked_minutes[minutes.user_id] += minutes.worked_minutes
    return worked_minutes

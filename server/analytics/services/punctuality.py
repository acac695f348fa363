from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef, Q
from django.db.models.functions import TruncDate
from django.db.models.lookups import Exact

from analytics.periods import ProjectPeriod
from timekeeping.models import Punch, TimeEntry
from timekeeping.models.entries import TimeEntryQuerySet
from timekeeping.worked_time import MAX_ENTRY_DURATION

LATE_CONDITION = Q(late_minutes__gt=0)


def filter_arrivals(period: ProjectPeriod) -> TimeEntryQuerySet:
    """Return the entries whose clock-in was the worker's first of the day, the only ones that can be late.

    An entry that a PM added has no clock-in. As for the `late_clock_in` flag, the day is in the project's zone.
    """
    shift_day = TruncDate("in_at", tzinfo=ZoneInfo(period.project.time_zone))
    earlier_entries = (
        TimeEntry.objects.filter_counted()
        .filter(company=period.company, in_at__gte=period.start - MAX_ENTRY_DURATION)
        .filter(Exact(shift_day, OuterRef("shift_day")), user=OuterRef("user"), in_at__lt=OuterRef("in_at"))
    )
    clock_ins = Punch.objects.filter(entry=OuterRef("id"), type=Punch.Type.CLOCK_IN)
    entries = period.filter_entries().filter(in_at__gte=period.start).alias(shift_day=shift_day)
    return entries.filter(Exists(clock_ins), ~Exists(earlier_entries))


def filter_late_arrivals(period: ProjectPeriod) -> TimeEntryQuerySet:
    return filter_arrivals(period).filter(LATE_CONDITION).select_related("user").order_by("-in_at", "-id")

from datetime import datetime
from typing import NamedTuple

from django.utils import timezone
from django.utils.translation import gettext as _

from backoffice.templatetags.office import format_clock_time, format_weekday_date
from backoffice.timesheets.labels import BREAK_TYPE_LABELS
from backoffice.timesheets.wall_time import is_repeated_time
from common.formatting import format_duration
from timekeeping.models import TimeEntryRevision
from timekeeping.services.entry_writes import Snapshot


class FieldChange(NamedTuple):
    label: str
    before: str
    after: str


def format_exact_time(instant: datetime) -> str:
    """Add the zone's abbreviation to a time that daylight saving repeats."""
    local_time = timezone.localtime(instant)
    clock_time = format_clock_time(local_time)
    return f"{clock_time} {local_time.tzname()}" if is_repeated_time(local_time) else clock_time


def format_time_range(start: datetime, end: datetime | None) -> str:
    end_text = format_exact_time(end) if end else _("now")
    if end and timezone.localdate(end) != timezone.localdate(start):
        end_text = f"{end_text} ({format_weekday_date(end)})"
    return f"{format_exact_time(start)} \N{EN DASH} {end_text}"


def list_changes(revision: TimeEntryRevision) -> list[FieldChange]:
    before = _format_snapshot(revision.before) if revision.before else {}
    changes = [
        FieldChange(label, before.get(label, ""), text) for label, text in _format_snapshot(revision.after).items()
    ]
    return [change for change in changes if change.before != change.after]


def _format_snapshot(snapshot: Snapshot) -> dict[str, str]:
    return {
        _("Project"): snapshot["projectName"],
        _("Cost code"): snapshot["costCodeName"] or "",
        _("Clock-in"): _format_timestamp(snapshot["inAt"]),
        _("Clock-out"): _format_timestamp(snapshot["outAt"]) if snapshot["outAt"] else "",
        _("Breaks"): ", ".join(_format_break(stored_break) for stored_break in snapshot["breaks"]),
        _("Hours"): format_duration(snapshot["workedMinutes"]),
    }


def _format_timestamp(timestamp: str) -> str:
    instant = datetime.fromisoformat(timestamp)
    return f"{format_weekday_date(instant)}, {format_exact_time(instant)}"


def _format_break(stored_break: Snapshot) -> str:
    start = datetime.fromisoformat(stored_break["start"])
    end = stored_break["end"] and datetime.fromisoformat(stored_break["end"])
    return f"{BREAK_TYPE_LABELS[stored_break['type']]} {format_time_range(start, end)}"

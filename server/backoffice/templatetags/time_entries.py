from django import template

from backoffice.timesheets.formatting import format_exact_time, format_time_range, list_changes
from backoffice.timesheets.labels import BREAK_TYPE_LABELS, FLAG_LABELS, FlagLabel
from timekeeping.models import BLOCKING_FLAGS
from timekeeping.services.entry_writes import can_decide_time

register = template.Library()

register.filter("can_decide_time", can_decide_time)
register.filter("changes", list_changes)
register.filter("exact_time", format_exact_time)
register.filter("time_range", format_time_range)


@register.filter(name="flag_label")
def get_flag_label(flag: str) -> FlagLabel:
    return FLAG_LABELS[flag]


@register.filter(name="flag_tone")
def get_flag_tone(flag: str) -> str:
    return "warning" if flag in BLOCKING_FLAGS else "neutral"


@register.filter(name="break_label")
def get_break_label(break_type: str) -> str:
    return str(BREAK_TYPE_LABELS[break_type])

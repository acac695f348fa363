from django import template
from django.utils.dates import WEEKDAYS_ABBR

register = template.Library()


@register.filter(name="workdays")
def format_workdays(workdays: list[int]) -> str:
    """Format sorted ISO weekdays as a list, or as a range if three or more are consecutive."""
    names = [str(WEEKDAYS_ABBR[weekday - 1]) for weekday in workdays]
    if len(workdays) >= 3 and workdays[-1] - workdays[0] == len(workdays) - 1:
        return f"{names[0]} \N{EN DASH} {names[-1]}"
    return ", ".join(names)

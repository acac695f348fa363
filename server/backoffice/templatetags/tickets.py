from datetime import date

from django import template
from django.utils import timezone

register = template.Library()


@register.filter(name="age_days")
def count_days_since(day: date) -> int:
    return (timezone.localdate() - day).days

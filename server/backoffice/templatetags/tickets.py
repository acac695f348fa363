from datetime import date

from django import template
from django.utils import timezone

from tickets.money import format_quantity

register = template.Library()

register.filter("quantity", format_quantity)


@register.filter(name="age_days")
def count_days_since(day: date) -> int:
    return (timezone.localdate() - day).days

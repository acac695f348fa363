"""Numbers and times as the web pages, emails, PDFs and export files write them."""

from datetime import time
from decimal import ROUND_HALF_UP, Decimal

from django.utils import dateformat


def convert_to_hours(minutes: int, decimal_places: int = 2) -> Decimal:
    return _round_half_up(Decimal(minutes) / 60, decimal_places)


def format_hours(minutes: int, decimal_places: int = 2) -> str:
    """Format 510 as 8.50."""
    return f"{convert_to_hours(minutes, decimal_places):,}"


def format_time_of_day(local_time: time) -> str:
    return dateformat.time_format(local_time, "g:i A")


def format_duration(total_minutes: int) -> str:
    """Format 485 as 8 h 05 m."""
    hours, minutes = divmod(total_minutes, 60)
    return f"{hours:,} h {minutes:02} m"


def format_money(cents: int, decimal_places: int = 2) -> str:
    dollars = _round_half_up(Decimal(abs(cents)) / 100, decimal_places)
    return f"{'-' if cents < 0 else ''}${dollars:,}"


def format_quantity(quantity: Decimal) -> str:
    """Return `quantity` with no trailing zeros and no exponent."""
    return f"{Decimal(quantity).normalize():f}"


def _round_half_up(number: Decimal, decimal_places: int) -> Decimal:
    return number.quantize(Decimal(10) ** -decimal_places, ROUND_HALF_UP)

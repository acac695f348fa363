"""Ticket arithmetic. The app has an offline twin of the total; `fixtures/ticket_total_cases.json` tests both."""

from decimal import ROUND_HALF_UP, Decimal


def calculate_amount_cents(quantity: Decimal, unit_cost_cents: int) -> int:
    """Round one line half up. A total is the sum of rounded lines, so that the printed amounts add up."""
    return int((quantity * unit_cost_cents).to_integral_value(ROUND_HALF_UP))


def calculate_markup_cents(subtotal_cents: int, markup_percent: Decimal) -> int:
    return calculate_amount_cents(Decimal(markup_percent) / 100, subtotal_cents)

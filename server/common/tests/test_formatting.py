import pytest

from common.formatting import format_duration, format_money


@pytest.mark.parametrize(("minutes", "expected"), [(0, "0 h 00 m"), (485, "8 h 05 m"), (60_000, "1,000 h 00 m")])
def test_a_duration_has_hours_and_two_digits_of_minutes(minutes, expected):
    assert format_duration(minutes) == expected


@pytest.mark.parametrize(
    ("cents", "decimal_places", "expected"), [(125_000, 2, "$1,250.00"), (250, 0, "$3"), (-5, 2, "-$0.05")]
)
def test_money_is_grouped_and_rounded_half_up(cents, decimal_places, expected):
    assert format_money(cents, decimal_places) == expected

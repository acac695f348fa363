from decimal import Decimal

import pytest

from common.decimals import parse_decimal
from common.errors import InvalidInputError


@pytest.mark.parametrize(
    ("text", "expected"),
    [("2.5", "2.5"), ("2,5", "2.5"), (".5", "0.5"), ("$1,250.00", "1250"), ("1.250,00 $", "1250"), ("0,250", "0.25")],
)
def test_number_is_parsed_with_either_decimal_separator(text, expected):
    assert parse_decimal(text) == Decimal(expected)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("1,250", "ambiguous_number"), ("-3", "invalid_number"), ("1,2,3", "invalid_number"), ("NaN", "invalid_number")],
)
def test_other_text_is_rejected(text, expected_code):
    with pytest.raises(InvalidInputError) as error:
        parse_decimal(text)

    assert error.value.code == expected_code

import re
from decimal import Decimal

from common.errors import InvalidInputError

AMBIGUOUS_PATTERN = re.compile(r"[1-9]\d{0,2},\d{3}")
DECIMAL_POINT_PATTERN = re.compile(r"([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d*)?|\.\d+")
DECIMAL_COMMA_PATTERN = re.compile(r"([1-9]\d{0,2}(\.\d{3})+|\d*),\d+")


def parse_decimal(text: str) -> Decimal:
    """Parse a non-negative number as people type it: `2.5`, `2,5`, `$1,250.00` or `1.250,00`."""
    digits = text.strip().strip("$").strip()
    if AMBIGUOUS_PATTERN.fullmatch(digits):
        raise InvalidInputError("ambiguous_number", f"The comma in text={text!r} can be a decimal or group separator")
    if DECIMAL_POINT_PATTERN.fullmatch(digits):
        return Decimal(digits.replace(",", ""))
    if DECIMAL_COMMA_PATTERN.fullmatch(digits):
        return Decimal(digits.replace(".", "").replace(",", "."))
    raise InvalidInputError("invalid_number", f"text={text!r} is not a non-negative number")

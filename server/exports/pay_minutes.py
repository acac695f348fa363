from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from common.formatting import convert_to_hours


class PayMinutes(NamedTuple):
    """Signed minutes by pay class."""

    regular: int = 0
    overtime: int = 0
    double_time: int = 0

    @property
    def hours(self) -> list[Decimal]:
        return [convert_to_hours(minutes) for minutes in self]

    @property
    def positive_part(self) -> "PayMinutes":
        return PayMinutes(*(max(minutes, 0) for minutes in self))

    @property
    def negative_part(self) -> "PayMinutes":
        return PayMinutes(*(min(minutes, 0) for minutes in self))


def sum_pay_minutes(addends: Iterable[PayMinutes]) -> PayMinutes:
    return PayMinutes(*map(sum, zip(*addends, strict=True)))

from decimal import Decimal
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.utils.dates import WEEKDAYS
from django.utils.text import capfirst
from django.utils.translation import gettext as _

from accounts.services.company import get_time_zone_names
from backoffice.errors import describe_error
from backoffice.templatetags.office import format_zone_name
from common.decimals import parse_decimal
from common.errors import InvalidInputError
from common.formatting import format_quantity

WEEKDAY_CHOICES = {index + 1: capfirst(name) for index, name in WEEKDAYS.items()}
US_TIME_ZONES = [
    "America/New_York",
    "America/Chicago",
    "America/Denver",
    "America/Phoenix",
    "America/Los_Angeles",
    "America/Anchorage",
    "Pacific/Honolulu",
]


class TypedDecimalField(forms.DecimalField):
    """A non-negative number in a text input, which accepts a decimal comma and group separators."""

    widget = forms.TextInput({"inputmode": "decimal", "autocomplete": "off"})

    def __init__(self, *, decimal_places: int = 2, **kwargs: Any) -> None:
        super().__init__(decimal_places=decimal_places, **kwargs)

    def prepare_value(self, value: Any) -> Any:
        return format_quantity(value) if isinstance(value, Decimal) else value

    def to_python(self, value: Any) -> Any:
        if value is None or not str(value).strip():
            return None
        try:
            return parse_decimal(str(value))
        except InvalidInputError as error:
            raise ValidationError(describe_error(error.code), code=error.code) from error


class MoneyField(TypedDecimalField):
    """Typed and bounded in dollars. Its initial and cleaned values are integer cents."""

    def prepare_value(self, value: Any) -> Any:
        return f"{Decimal(value) / 100:.2f}" if isinstance(value, int) else value

    def clean(self, value: Any) -> int | None:
        dollars = super().clean(value)
        return None if dollars is None else int(dollars * 100)


class TimeZoneField(forms.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=_list_time_zone_choices, **kwargs)


def _list_time_zone_choices() -> list[tuple[str, list[tuple[str, str]]]]:
    other_names = sorted(get_time_zone_names().difference(US_TIME_ZONES))
    return [
        (_("United States"), [(name, format_zone_name(name)) for name in US_TIME_ZONES]),
        (_("All time zones"), [(name, name.replace("_", " ")) for name in other_names]),
    ]

import re
from collections.abc import Callable, Sequence
from typing import TypeVar

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from accounts.models import Language
from accounts.roles import Role
from accounts.serializers import MAX_HOURLY_RATE_CENTS
from accounts.services.sign_in import normalize_email
from common.decimals import parse_decimal
from common.errors import InvalidInputError
from onboarding.imports.columns import normalize_text

ValueT = TypeVar("ValueT")

HOURLY_RATE_UNITS = re.compile(r"usd|(/|per|por)\s*(hour|hora|hr|h)\.?$", re.IGNORECASE)


def create_choice_parser(error_code: str, labels_by_value: dict[ValueT, Sequence[str]]) -> Callable[[str], ValueT]:
    values_by_label = {normalize_text(label): value for value, labels in labels_by_value.items() for label in labels}

    def parse_choice(text: str) -> ValueT:
        label = normalize_text(text)
        if label not in values_by_label:
            raise InvalidInputError(error_code, f"text={text!r} is not one of {list(labels_by_value)}")
        return values_by_label[label]

    return parse_choice


parse_role = create_choice_parser(
    "unknown_role",
    {
        Role.WORKER: ["Worker", "Employee", "Trabajador", "Trabajadora", "Empleado", "Empleada", "Obrero", "Obrera"],
        Role.FOREMAN: ["Foreman", "Forewoman", "Foreperson", "Capataz", "Mayordomo", "Encargado", "Encargada"],
        Role.PM: ["Project manager", "PM", "Gerente de proyecto", "Gerente de proyectos"],
        Role.ADMIN: ["Admin", "Administrator", "Administrador", "Administradora"],
    },
)
parse_language = create_choice_parser(
    "unknown_language",
    {
        Language.ENGLISH: ["English", "Inglés", "en", "en-US"],
        Language.SPANISH: ["Spanish", "Español", "es", "es-MX", "es-US"],
    },
)
parse_active_status = create_choice_parser(
    "unknown_status",
    {
        True: ["Yes", "Y", "True", "1", "Active", "Sí", "Verdadero", "Activo", "Activa"],
        False: ["No", "N", "False", "0", "Inactive", "Archived", "Terminated", "Falso", "Inactivo", "Inactiva", "Baja"],
    },
)


def parse_email(text: str) -> str:
    try:
        validate_email(text)
        return normalize_email(text)
    except (ValidationError, InvalidInputError) as error:
        raise InvalidInputError("invalid_email", f"text={text!r} is not an email address") from error


def parse_hourly_rate_cents(text: str) -> int:
    cents = parse_decimal(HOURLY_RATE_UNITS.sub("", text)) * 100
    if cents != cents.to_integral_value():
        raise InvalidInputError("fractional_cents", f"text={text!r} is not a whole number of cents")
    if not 1 <= cents <= MAX_HOURLY_RATE_CENTS:
        raise InvalidInputError("rate_out_of_range", f"cents={cents} is outside 1 to {MAX_HOURLY_RATE_CENTS}")
    return int(cents)

from collections.abc import Callable
from typing import Any

from django import template
from django_stubs_ext import StrOrPromise

from accounts.models import Language, User
from accounts.services.sign_in import OFFICE_CODE_LENGTH
from backoffice.people.labels import FIELD_LABELS, ROLE_LABELS
from common.formatting import format_money
from onboarding.imports.plans import Action, PlannedRow

register = template.Library()

FORMATTERS_BY_FIELD: dict[str, Callable[[Any], object]] = {
    "role": ROLE_LABELS.get,
    "language": lambda language: Language(language).label,
    "hourly_rate_cents": format_money,
    "projects": lambda projects: ", ".join(f"+\N{NO-BREAK SPACE}{project.name}" for project in projects),
}


@register.filter(name="role_label")
def get_role_label(person: User) -> StrOrPromise:
    return ROLE_LABELS[person.role]


@register.filter(name="office_code")
def format_office_code(code: str) -> str:
    middle_index = OFFICE_CODE_LENGTH // 2
    return f"{code[:middle_index]}-{code[middle_index:]}"


@register.filter(name="described_changes")
def describe_changes(row: PlannedRow[User]) -> list[tuple[object, object, object]]:
    """Return the label and the values before and after of each change, except for a new user's name."""
    described_changes: list[tuple[object, object, object]] = []
    for field_name, (before, after) in row.changes.items():
        format_value = FORMATTERS_BY_FIELD.get(field_name, str)
        if row.action == Action.UPDATE:
            described_changes.append((FIELD_LABELS[field_name], before and format_value(before), format_value(after)))
        elif field_name not in ("first_name", "last_name"):
            described_changes.append((FIELD_LABELS[field_name], None, format_value(after)))
    return described_changes

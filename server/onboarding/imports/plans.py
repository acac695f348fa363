"""An import plan lists what a file would change. The preview shows it; the import rebuilds and applies it."""

import re
from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any, Generic, NamedTuple, TypeVar

from common.errors import InvalidInputError
from onboarding.imports.errors import RowError
from onboarding.imports.files.tables import Table

RecordT = TypeVar("RecordT")


class Action(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"
    SKIP = "skip"


class Change(NamedTuple):
    before: Any
    after: Any


@dataclass(frozen=True)
class PlannedRow(Generic[RecordT]):
    row_number: int
    action: Action
    # Unsaved, with the file's values applied.
    record: RecordT
    changes: dict[str, Change] = field(default_factory=dict)


@dataclass(frozen=True)
class ImportPlan(Generic[RecordT]):
    rows: list[PlannedRow[RecordT]]
    ignored_headers: list[str]

    @property
    def counts_by_action(self) -> dict[str, int]:
        counts = Counter(row.action for row in self.rows)
        return {action.value: counts[action] for action in Action}

    @property
    def changed_rows(self) -> list[PlannedRow[RecordT]]:
        return [row for row in self.rows if row.action in (Action.CREATE, Action.UPDATE)]


class InvalidRowsError(InvalidInputError):
    def __init__(self, row_errors: Iterable[RowError]) -> None:
        self.row_errors = sorted(row_errors, key=lambda error: error.row_number)
        super().__init__("invalid_rows", f"file has error_count={len(self.row_errors)}, first {self.row_errors[0]}")


def create_plan(table: Table, rows: list[PlannedRow[RecordT]]) -> ImportPlan[RecordT]:
    """Return the plan of a table that has no errors. One invalid row rejects the whole file."""
    if table.errors:
        raise InvalidRowsError(table.errors)
    return ImportPlan(rows, table.ignored_headers)


def apply_values(record: object, values: dict[str, Any]) -> dict[str, Change]:
    """Set the attributes of `record` to `values`, and return those that differed."""
    changes = {name: Change(getattr(record, name), value) for name, value in values.items()}
    for name, value in values.items():
        setattr(record, name, value)
    return {name: change for name, change in changes.items() if change.before != change.after}


def get_action(*, is_new: bool, changes: dict[str, Change]) -> Action:
    if is_new:
        return Action.CREATE
    return Action.UPDATE if changes else Action.UNCHANGED


def normalize_identifier(identifier: str) -> str:
    """Return a comparison key that ignores case and the leading zeros that Excel drops from a number in a CSV file."""
    return re.sub(r"^0+(?=\d+$)", "", identifier.casefold())


class IdentifierIndex(Generic[RecordT]):
    """Finds a record by its exact identifier or, failing that, by the normalized one."""

    def __init__(self, records: Iterable[RecordT], get_identifier: Callable[[RecordT], str | None]) -> None:
        self._exact = {identifier: record for record in records if (identifier := get_identifier(record))}
        self._normalized = {normalize_identifier(identifier): record for identifier, record in self._exact.items()}

    def find_record(self, identifier: str) -> RecordT | None:
        return self._exact.get(identifier) or self._normalized.get(normalize_identifier(identifier))


def check_unique_column(table: Table, key: str) -> None:
    row_numbers_by_identifier: dict[str, int] = {}
    for row in table.rows:
        if key in row.values:
            first_row_number = row_numbers_by_identifier.setdefault(normalize_identifier(row.values[key]), row.number)
            if first_row_number != row.number:
                table.add_error(row, key, "duplicate_value", other_row_number=first_row_number)

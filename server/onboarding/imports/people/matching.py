"""Decides which existing user a row describes, so that importing a file again adds no one."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from accounts.models import User
from onboarding.imports.columns import normalize_text
from onboarding.imports.files.tables import Row, Table
from onboarding.imports.plans import IdentifierIndex

IDENTIFIER_KEYS = ["employee_number", "email"]


def match_rows(table: Table, users: Sequence[User]) -> list[tuple[Row, User | None]]:
    """Pair each row that has no error with its user, or with None if the person is new."""
    invalid_row_numbers = {error.row_number for error in table.errors}
    rows = [row for row in table.rows if row.number not in invalid_row_numbers]
    _check_duplicate_names(table, rows)

    matcher = UserMatcher(table, users)
    matches = [(row, matcher.find_user(row)) for row in rows]
    row_numbers_by_user_id: dict[UUID, int] = {}
    for row, user in matches:
        if user and row_numbers_by_user_id.setdefault(user.id, row.number) != row.number:
            table.add_error(row, "", "duplicate_person", other_row_number=row_numbers_by_user_id[user.id])
    return matches


class UserMatcher:
    def __init__(self, table: Table, users: Sequence[User]) -> None:
        self._table = table
        self._indexes_by_key = {
            "employee_number": IdentifierIndex(users, lambda user: user.employee_number),
            "email": IdentifierIndex(users, lambda user: user.email),
        }
        self._users_by_name = defaultdict(list)
        for user in users:
            self._users_by_name[normalize_text(user.full_name)].append(user)

    def find_user(self, row: Row) -> User | None:
        users_by_key = {
            key: user
            for key, index in self._indexes_by_key.items()
            if (user := index.find_record(row.values.get(key, "")))
        }
        if not users_by_key:
            return self._find_user_by_name(row)

        key, user = users_by_key.popitem()
        # A mistyped identifier must not overwrite a colleague: the other identifier or the name has to confirm it.
        is_confirmed = user in users_by_key.values() if users_by_key else user in self._get_same_name_users(row)
        if not is_confirmed:
            self._table.add_error(row, key, "belongs_to_colleague", name=user.full_name)
            return None
        return user

    def _find_user_by_name(self, row: Row) -> User | None:
        same_name_users = self._get_same_name_users(row)
        if "employee_number" in row.values:
            # The row's number matched no one, so a user who has a number is a different person.
            same_name_users = [user for user in same_name_users if not user.employee_number]
        if not same_name_users:
            return None

        user, *other_users = same_name_users
        # A different email can be either a new address or a second person with the same name.
        if other_users or (user.email and "email" in row.values):
            self._table.add_error(row, "", "ambiguous_person", name=user.full_name)
            return None
        return user

    def _get_same_name_users(self, row: Row) -> list[User]:
        return self._users_by_name.get(normalize_text(_get_full_name(row)), [])


def _check_duplicate_names(table: Table, rows: Sequence[Row]) -> None:
    """Require an identifier in each row that shares its name with another row."""
    rows_by_name = defaultdict(list)
    for row in rows:
        rows_by_name[normalize_text(_get_full_name(row))].append(row)

    for first_row, *later_rows in rows_by_name.values():
        for row in later_rows:
            if not (_has_identifier(first_row) and _has_identifier(row)):
                table.add_error(row, "", "duplicate_name", other_row_number=first_row.number)


def _has_identifier(row: Row) -> bool:
    return any(key in row.values for key in IDENTIFIER_KEYS)


def _get_full_name(row: Row) -> str:
    return f"{row.values['first_name']} {row.values['last_name']}"

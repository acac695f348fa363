import re
from collections import defaultdict
from collections.abc import Callable
from uuid import UUID

from django.core.files import File

from accounts.models import PayRate, User
from accounts.permissions import require_role
from accounts.roles import Role
from onboarding.imports import plans
from onboarding.imports.columns import normalize_text
from onboarding.imports.files.tables import Row, Table
from onboarding.imports.people.matching import match_rows
from onboarding.imports.people.schema import read_people_table
from projects.models import Project

USER_FIELD_NAMES = ["first_name", "last_name", "email", "phone", "role", "trade", "employee_number", "language"]


def plan_people_import(*, actor: User, file: File) -> plans.ImportPlan[User]:
    """Return what `file` would change, without writing. An empty cell keeps the stored value.

    Besides user fields, a row's changes can have `hourly_rate_cents` and `projects`, the projects that it adds.
    """
    require_role(actor, Role.ADMIN)
    table = read_people_table(file)
    matches = match_rows(table, list(User.objects.filter_by_user_access(actor)))
    planner = PeoplePlanner(actor, table)
    return plans.create_plan(table, [planner.plan_row(row, user) for row, user in matches])


class PeoplePlanner:
    """Holds the records that rows are compared with, loaded in a constant number of queries."""

    def __init__(self, actor: User, table: Table) -> None:
        self._table = table
        self._company = actor.get_company()

        emails = [row.values["email"] for row in table.rows if "email" in row.values]
        external_users = User.objects.filter(email__in=emails).exclude(company=self._company)
        self._external_users_by_email = {user.email: user for user in external_users}

        # Rates are ordered by date, so each user's last one is in effect.
        pay_rates = PayRate.objects.filter_by_user_access(actor).filter(effective_from__lte=self._company.get_today())
        self._rates_by_user_id = dict(pay_rates.values_list("user_id", "hourly_rate_cents"))

        projects = Project.objects.filter_by_user_access(actor)
        self._project_index = plans.IdentifierIndex(projects, lambda project: project.code)
        self._projects_by_name = defaultdict(list)
        for project in projects:
            self._projects_by_name[project.name.casefold()].append(project)
        self._assignments: set[tuple[UUID, UUID | None]] = set(projects.values_list("id", "assigned_users"))

    def plan_row(self, row: Row, existing_user: User | None) -> plans.PlannedRow[User]:
        values = {name: row.values[name] for name in USER_FIELD_NAMES if name in row.values}
        if not row.values.get("is_active", True) or (existing_user and existing_user.deactivated_at):
            return plans.PlannedRow(row.number, plans.Action.SKIP, existing_user or User(**values))

        external_user = self._external_users_by_email.get(row.values.get("email"))
        if external_user and external_user.company_id is not None:
            self._table.add_error(row, "email", "email_in_use")
        if existing_user:
            self._check_admin_access_kept(row, existing_user)
            values |= _get_stored_spellings(existing_user, values)

        # Someone who signed in before being invited joins with the account that they have.
        user = existing_user or external_user or User()
        changes = {**plans.apply_values(user, values), **self._plan_rate(row, user), **self._plan_projects(row, user)}
        user.company_id = self._company.id
        return plans.PlannedRow(row.number, plans.get_action(is_new=not existing_user, changes=changes), user, changes)

    def _check_admin_access_kept(self, row: Row, user: User) -> None:
        """Refuse to change an admin's role or email, so that no file can lock the company out."""
        for key in ["role", "email"]:
            stored_value = getattr(user, key)
            if user.role == Role.ADMIN and stored_value and row.values.get(key, stored_value) != stored_value:
                self._table.add_error(row, key, "admin_access_change", name=user.full_name)

    def _plan_rate(self, row: Row, user: User) -> dict[str, plans.Change]:
        current_cents = self._rates_by_user_id.get(user.id)
        cents = row.values.get("hourly_rate_cents", current_cents)
        return {} if cents == current_cents else {"hourly_rate_cents": plans.Change(current_cents, cents)}

    def _plan_projects(self, row: Row, user: User) -> dict[str, plans.Change]:
        text = row.values.get("projects", "")
        # A project's name can contain a separator.
        references = [text] if self._find_project(text) else re.split(r"\s*[;,|]\s*", text)
        added_projects = []
        for reference in filter(None, references):
            project = self._find_project(reference)
            if project is None:
                self._table.add_error(row, "projects", "unknown_project", reference=reference)
                break
            if (project.id, user.id) not in self._assignments and project not in added_projects:
                added_projects.append(project)
        return {"projects": plans.Change(None, added_projects)} if added_projects else {}

    def _find_project(self, reference: str) -> Project | None:
        """Return the project whose code is `reference`, or else the only one with that name."""
        named_projects = self._projects_by_name.get(reference.casefold(), [])
        return self._project_index.find_record(reference) or (named_projects[0] if len(named_projects) == 1 else None)


def _get_stored_spellings(user: User, values: dict[str, str]) -> dict[str, str]:
    """Return the stored values that the file repeats without their case, accents or leading zeros."""
    normalizers_by_field: dict[str, Callable[[str], str]] = {
        "first_name": normalize_text,
        "last_name": normalize_text,
        "employee_number": plans.normalize_identifier,
    }
    return {
        name: getattr(user, name)
        for name, normalize_value in normalizers_by_field.items()
        if name in values and normalize_value(values[name]) == normalize_value(getattr(user, name))
    }

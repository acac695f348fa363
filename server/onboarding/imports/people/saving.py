from collections.abc import Sequence

from django.core.files import File
from django.db import transaction

from accounts.models import Company, PayRate, User
from accounts.services.company import lock_company_as_admin
from accounts.services.users import convert_duplicate_email, convert_duplicate_employee_number
from accounts.tasks import send_pending_invitations
from common.background import enqueue_task
from common.notifications import Topic, publish_to_scopes
from onboarding.imports.people.planning import USER_FIELD_NAMES, plan_people_import
from onboarding.imports.plans import Action, ImportPlan, PlannedRow
from projects.models import Project


@transaction.atomic
def import_people(*, actor: User, file: File, should_send_invitations: bool) -> ImportPlan[User]:
    """Add and update the people in `file`: all of them or, if any row is invalid, none."""
    company = lock_company_as_admin(actor)
    plan = plan_people_import(actor=actor, file=file)
    rows = plan.changed_rows
    invited_users = get_users_to_invite(plan) if should_send_invitations else []
    for user in invited_users:
        user.is_invitation_pending = True

    _save_users([row.record for row in rows])
    _save_pay_rates(company, rows)
    _save_assignments(company, rows)
    publish_to_scopes(Topic.USERS, [company.id, *(row.record.id for row in rows if row.record.last_login)])
    if invited_users:
        enqueue_task(send_pending_invitations)
    return plan


def get_users_to_invite(plan: ImportPlan[User]) -> list[User]:
    """Return the users whose email address is new to the company."""
    rows = [row for row in plan.changed_rows if row.action == Action.CREATE or "email" in row.changes]
    return [row.record for row in rows if row.record.email]


@convert_duplicate_email
@convert_duplicate_employee_number
def _save_users(users: Sequence[User]) -> None:
    # Signing in with an address before the office entered it leaves an empty account, which would block the address.
    user_ids_by_email = {user.email: user.id for user in users if user.email}
    empty_accounts = User.objects.filter(company=None, email__in=user_ids_by_email).values_list("id", "email")
    User.objects.filter(
        id__in=[user_id for user_id, email in empty_accounts if user_ids_by_email[str(email)] != user_id]
    ).delete()

    update_fields = [*USER_FIELD_NAMES, "company", "is_invitation_pending"]
    User.objects.bulk_create(users, update_conflicts=True, unique_fields=["id"], update_fields=update_fields)


def _save_pay_rates(company: Company, rows: Sequence[PlannedRow[User]]) -> None:
    today = company.get_today()
    pay_rates = [
        PayRate(company_id=company.id, user_id=row.record.id, effective_from=today, hourly_rate_cents=change.after)
        for row in rows
        if (change := row.changes.get("hourly_rate_cents"))
    ]
    PayRate.objects.bulk_create(
        pay_rates, update_conflicts=True, unique_fields=["user", "effective_from"], update_fields=["hourly_rate_cents"]
    )


def _save_assignments(company: Company, rows: Sequence[PlannedRow[User]]) -> None:
    id_pairs = [
        (project.id, row.record.id)
        for row in rows
        if "projects" in row.changes
        for project in row.changes["projects"].after
    ]
    if not id_pairs:
        return

    assignment_model = Project.assigned_users.through
    assignments = [assignment_model(project_id=project_id, user_id=user_id) for project_id, user_id in id_pairs]
    assignment_model.objects.bulk_create(assignments, ignore_conflicts=True)
    scope_ids = {company.id, *(record_id for id_pair in id_pairs for record_id in id_pair)}
    publish_to_scopes(Topic.PROJECTS, scope_ids)
    publish_to_scopes(Topic.FACE_PROFILES, scope_ids)

"""The checks that the server repeats after the phone. A failure rejects the punch, which sends it to review."""

from functools import lru_cache
from uuid import UUID

from accounts.models import User
from accounts.permissions import require_active_user, require_role
from accounts.roles import Role
from common.errors import AccessDeniedError, ConflictError, InvalidFieldError, NotFoundError, ServiceError
from faces.services import MIN_MATCH_SCORE, was_enrolled_since
from projects.geofence import GeofenceStatus, calculate_distance_m, evaluate_geofence
from projects.models import CostCode, Project
from timekeeping.models import Punch
from timekeeping.services.entry_writes import lock_worker, require_time_decision_right
from timekeeping.services.punch_input import MAX_CLOCK_OFFSET, PunchInput


def resolve_worker(actor: User, user_id: UUID | None) -> User:
    """Return the user whom an item from the phone of `actor` is about."""
    if user_id is None or user_id == actor.id:
        return actor
    require_role(actor, Role.FOREMAN)
    return lock_worker(actor, user_id)


def authorize_punch(actor: User, punch: PunchInput) -> User:
    """Return the worker of `punch`, provided that `actor` may record it."""
    worker = resolve_worker(actor, punch.user_id)
    if punch.method == Punch.Method.FOREMAN and worker == actor:
        raise AccessDeniedError("own_time", f"user_id={actor.id} may not record their own time without a face check")
    if punch.punched_at - punch.timing.occurred_at > MAX_CLOCK_OFFSET:
        raise InvalidFieldError("punchedAt", "future_time", f"punchedAt={punch.punched_at} is in the future")

    if punch.reviewer is None:
        require_active_user(actor)
        if worker.deactivated_at is not None:
            raise ConflictError("user_inactive", f"user_id={worker.id} is deactivated")
    else:
        require_time_decision_right(punch.reviewer, worker.id)
    return worker


def get_punch_project(actor: User, worker: User, project_id: UUID, punch: PunchInput) -> Project:
    """Return the project on which `punch` opens an entry."""
    if punch.reviewer is not None:
        return Project.objects.get_for_user(punch.reviewer, project_id)

    # The actor's own assignment implies access, which saves a second join.
    projects = Project.objects.all() if worker == actor else Project.objects.filter_by_user_access(actor)
    try:
        project = projects.get(id=project_id, company_id=actor.get_company_id(), assigned_users=worker)
    except Project.DoesNotExist:
        raise _build_project_error(actor, worker, project_id) from None
    if project.closed_at is not None and project.closed_at <= punch.timing.occurred_at:
        raise ConflictError("project_closed", f"project_id={project_id} was closed at {project.closed_at}")
    return project


@lru_cache(maxsize=10_000)
def check_cost_code(company_id: UUID, cost_code_id: UUID | None) -> None:
    """An inactive code is accepted, since an offline phone can still offer it.

    A code is never deleted or moved to another company, so a success is cached. An exception is not.
    """
    if cost_code_id is not None:
        CostCode.objects.get_for_company(company_id, cost_code_id)


def check_geofence(project: Project, punch: PunchInput) -> None:
    if _is_exempt_from_evidence(punch):
        return
    if punch.fix is None:
        raise ConflictError("location_required", "lat, lng and accuracyM are required on arrival at a project")

    status = evaluate_geofence(project, punch.fix)
    if status != GeofenceStatus.INSIDE:
        distance_m = calculate_distance_m(project, punch.fix)
        detail = f"distance_m={distance_m:.0f} with radius_m={project.radius_m} and accuracy_m={punch.fix.accuracy_m:g}"
        raise ConflictError(status.value, detail)


def check_face(worker: User, punch: PunchInput) -> None:
    if _is_exempt_from_evidence(punch):
        return
    if not was_enrolled_since(user=worker, since=punch.timing.occurred_at):
        raise ConflictError("not_enrolled", f"user_id={worker.id} has no face template")
    if punch.face_score is None or punch.face_score < MIN_MATCH_SCORE:
        raise ConflictError("face_mismatch", f"face_score={punch.face_score}, expected at least {MIN_MATCH_SCORE}")


def _build_project_error(actor: User, worker: User, project_id: UUID) -> ServiceError:
    if not Project.objects.filter(company_id=actor.get_company_id(), id=project_id).exists():
        return NotFoundError("not_found", f"Project id={project_id} does not exist")
    if not worker.assigned_projects.filter(id=project_id).exists():
        return AccessDeniedError("not_assigned", f"user_id={worker.id} is not assigned to project_id={project_id}")
    return AccessDeniedError("access_denied", f"user_id={actor.id} may not access project_id={project_id}")


def _is_exempt_from_evidence(punch: PunchInput) -> bool:
    return punch.method == Punch.Method.FOREMAN or punch.reviewer is not None

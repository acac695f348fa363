from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.permissions import require_role
from accounts.roles import Role
from common.errors import NotFoundError
from common.notifications import Topic, publish_change
from exports.models import ManualAdjustment


def filter_manual_adjustments(*, actor: User) -> QuerySet[ManualAdjustment]:
    require_role(actor, Role.ADMIN)
    adjustments = ManualAdjustment.objects.filter(export__company_id=actor.get_company_id())
    return adjustments.select_related("user", "project", "export")


def set_adjustment_entered(*, actor: User, adjustment_id: int, is_entered: bool) -> None:
    """Record whether a person has typed the adjustment into the payroll system."""
    adjustments = filter_manual_adjustments(actor=actor).filter(id=adjustment_id)
    if not adjustments.update(entered_at=timezone.now() if is_entered else None):
        raise NotFoundError("not_found", f"ManualAdjustment id={adjustment_id} does not exist")
    publish_change(Topic.EXPORTS, company_id=actor.get_company_id())

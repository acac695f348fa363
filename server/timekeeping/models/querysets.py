from typing import Self

from django.db.models import Q

from accounts.models import User
from accounts.querysets import CompanyQuerySet, ModelT
from accounts.roles import Role


class OwnRecordQuerySet(CompanyQuerySet[ModelT]):
    """Rows that only their `user` and PMs may read."""

    def filter_by_user_access(self, user: User) -> Self:
        records = super().filter_by_user_access(user)
        return records if user.has_role(Role.PM) else records.filter(user=user)


class CrewRecordQuerySet(CompanyQuerySet[ModelT]):
    """Rows that their `user`, the foremen of their `project` and PMs may read."""

    def filter_by_user_access(self, user: User) -> Self:
        records = super().filter_by_user_access(user)
        if user.has_role(Role.PM):
            return records
        if user.has_role(Role.FOREMAN):
            return records.filter(Q(user=user) | Q(project__in=user.assigned_projects.all()))
        return records.filter(user=user)

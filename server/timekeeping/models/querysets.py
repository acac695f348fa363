from collections import defaultdict
from collections.abc import Iterable
from typing import Protocol, Self, TypeVar
from uuid import UUID

from django.db.models import Q

from accounts.models import User
from accounts.querysets import CompanyQuerySet, ModelT
from accounts.roles import Role


class UserRecord(Protocol):
    @property
    def user_id(self) -> UUID: ...


UserRecordT = TypeVar("UserRecordT", bound=UserRecord)


def group_by_user(records: Iterable[UserRecordT]) -> defaultdict[UUID, list[UserRecordT]]:
    records_by_user_id = defaultdict(list)
    for record in records:
        records_by_user_id[record.user_id].append(record)
    return records_by_user_id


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

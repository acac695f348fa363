from typing import TYPE_CHECKING, Self, TypeVar
from uuid import UUID

from django.db import models

from common.errors import AccessDeniedError, NotFoundError

if TYPE_CHECKING:
    from accounts.models import User

ModelT = TypeVar("ModelT", bound=models.Model)


class CompanyQuerySet(models.QuerySet[ModelT]):
    """Base QuerySet of every model with a `company` foreign key."""

    def filter_by_user_access(self, user: "User") -> Self:
        """Return the rows that `user` may read. Subclasses narrow this by role."""
        return self.filter(company_id=user.get_company_id())

    def get_for_company(self, company_id: UUID, record_id: UUID) -> ModelT:
        """Return one row whatever the user's role. The caller checks access."""
        record = self.filter(pk=record_id, company_id=company_id).first()
        if record is None:
            raise NotFoundError("not_found", f"{self.model.__name__} id={record_id} does not exist")
        return record

    def get_for_user(self, user: "User", record_id: UUID) -> ModelT:
        """Return one row; a hidden row of the user's company is a 403, and any other id a 404."""
        record = self.filter_by_user_access(user).filter(pk=record_id).first()
        if record is not None:
            return record

        description = f"{self.model.__name__} id={record_id}"
        if self.filter(pk=record_id, company_id=user.get_company_id()).exists():
            raise AccessDeniedError("access_denied", f"user_id={user.id} may not access {description}")
        raise NotFoundError("not_found", f"{description} does not exist")

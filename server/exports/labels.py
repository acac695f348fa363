"""The names and codes that files show in place of ids."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from accounts.models import Company
from projects.models import CostCode, Project


class Worker(NamedTuple):
    """The field order is the sort order."""

    last_name: str
    first_name: str
    employee_number: str
    id: UUID
    deactivated_at: datetime | None

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


@dataclass(frozen=True)
class Labels:
    company_name: str
    workers: dict[UUID, Worker]
    projects: dict[UUID, Project]
    cost_codes: dict[UUID, CostCode]


def load_workers(company: Company) -> dict[UUID, Worker]:
    workers = map(Worker._make, company.users.values_list(*Worker._fields))
    return {worker.id: worker for worker in workers}


def load_labels(company: Company) -> Labels:
    return Labels(company.name, load_workers(company), company.projects.in_bulk(), company.cost_codes.in_bulk())

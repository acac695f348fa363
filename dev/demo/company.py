import json
from dataclasses import dataclass, field
from datetime import date, datetime
from pathlib import Path
from typing import Any

from accounts.models import Company, User
from projects.models import CostCode, Project
from timekeeping.calendar import get_local_date

DEV_DIRECTORY = Path(__file__).parent.parent


@dataclass
class DemoCompany:
    """The records that one seed step hands to the next."""

    company: Company
    # The real time. A step travels to earlier times to create history through the service functions.
    now: datetime
    users_by_first_name: dict[str, User] = field(default_factory=dict)
    projects_by_code: dict[str, Project] = field(default_factory=dict)
    cost_codes_by_name: dict[str, CostCode] = field(default_factory=dict)

    @property
    def today(self) -> date:
        return get_local_date(self.company, self.now)

    @property
    def admin(self) -> User:
        return self.users_by_first_name["Jo"]

    @property
    def pm(self) -> User:
        return self.users_by_first_name["Priya"]


def read_json(relative_path: str) -> Any:
    return json.loads((DEV_DIRECTORY / relative_path).read_text())

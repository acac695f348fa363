from typing import NamedTuple

from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.models import Company
from accounts.roles import Role


class SetupStep(NamedTuple):
    is_done: bool
    title: str
    description: str
    url: str = ""
    action: str = ""


def list_setup_steps(company: Company) -> list[SetupStep]:
    crew = company.users.exclude(role=Role.ADMIN)
    return [
        SetupStep(
            is_done=True,
            title=_("Create your company"),
            description=_("Check the time zone, the week start and the overtime rules before your first payroll."),
            url=reverse("company_settings:index"),
            action=_("Settings"),
        ),
        SetupStep(
            is_done=company.projects.exists(),
            title=_("Add a project"),
            description=_("In the Hourbeam app, open More, then Projects, and put the pin on the site."),
        ),
        SetupStep(
            is_done=crew.exists(),
            title=_("Add your people"),
            description=_("Invite them one by one, or import a spreadsheet. An email address is optional."),
            url=reverse("people:index"),
            action=_("People"),
        ),
        SetupStep(
            is_done=crew.filter(assigned_projects__isnull=False).exists(),
            title=_("Put a crew on the project"),
            description=_("People can clock in only on their own projects."),
            url=reverse("projects:index"),
            action=_("Projects"),
        ),
        SetupStep(
            is_done=company.time_entries.exists(),
            title=_("Get the first clock-in"),
            description=_("A worker signs in to the app, sets up the face check and taps CLOCK IN on site."),
        ),
    ]

from typing import NamedTuple

from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy
from django_stubs_ext import StrOrPromise

from accounts.roles import Role


class NavigationItem(NamedTuple):
    # The area's URL namespace. The item links to the route named `index` in it.
    namespace: str
    label: StrOrPromise
    icon: str
    minimum_role: Role = Role.PM


NAVIGATION_GROUPS: list[tuple[StrOrPromise, list[NavigationItem]]] = [
    (
        "",
        [
            NavigationItem("today", _("Today"), "house"),
            NavigationItem("review", pgettext_lazy("page", "Review"), "list-check"),
        ],
    ),
    (
        pgettext_lazy("navigation", "Time"),
        [
            NavigationItem("timesheets", _("Timesheets"), "calendar-week"),
            NavigationItem("payroll", _("Payroll"), "money-check-dollar", Role.ADMIN),
        ],
    ),
    (
        pgettext_lazy("navigation", "Field"),
        [
            NavigationItem("photos", _("Photos"), "camera"),
            NavigationItem("nail_reports", _("Nail reports"), "hammer"),
            NavigationItem("tickets", _("T&M tickets"), "file-signature"),
            NavigationItem("daily_logs", _("Daily logs"), "book"),
            NavigationItem("analytics", _("Analytics"), "chart-column"),
        ],
    ),
    (
        _("Company"),
        [
            NavigationItem("projects", _("Projects"), "helmet-safety"),
            NavigationItem("people", _("People"), "users"),
            NavigationItem("rates", _("Rates and codes"), "tags"),
            NavigationItem("alerts", _("Alerts"), "bell"),
            NavigationItem("integrations", _("Integrations"), "plug"),
            NavigationItem("company_settings", _("Settings"), "gear"),
        ],
    ),
]

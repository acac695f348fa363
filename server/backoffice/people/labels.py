from django.utils.translation import gettext_lazy as _

from accounts.roles import Role

ROLE_LABELS = {
    Role.WORKER.value: _("Worker"),
    Role.FOREMAN.value: _("Foreman"),
    Role.PM.value: _("Project manager"),
    Role.ADMIN.value: _("Admin"),
}

FIELD_LABELS = {
    "first_name": _("First name"),
    "last_name": _("Last name"),
    "email": _("Email"),
    "phone": _("Phone"),
    "role": _("Role"),
    "trade": _("Trade"),
    "employee_number": _("Employee number"),
    "language": _("Language"),
    "hourly_rate_cents": _("Pay rate"),
    "projects": _("Projects"),
}

from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "account_deleted": _("This person deleted their account, so it cannot be changed."),
    "email_in_use": _("Someone else already uses this email."),
    "employee_number_in_use": _("Someone else already has this employee number."),
    "last_admin": _("The company needs an admin. Make someone else an admin first."),
    "user_inactive": _("This person is deactivated. Reactivate them first."),
}

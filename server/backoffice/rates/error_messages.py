from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "cost_code_in_use": _("This code is already on the list."),
    "rate_class_in_use": _("Another rate class has this name."),
}

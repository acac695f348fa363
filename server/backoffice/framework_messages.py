"""Django's form errors. Listing them here puts them in this package's catalog, whose Spanish uses "tú", not "usted"."""

from django.utils.translation import gettext_lazy as _

FRAMEWORK_MESSAGES = [
    _("This field is required."),
    _("Enter a number."),
    _("Enter a whole number."),
    _("Enter a valid date."),
    _("Enter a valid email address."),
    _("Enter a valid time."),
]

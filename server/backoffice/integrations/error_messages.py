from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "export_not_built": _("This file is not ready yet."),
    "export_not_failed": _("This export is already queued or sent."),
    "no_destination": _("Choose email or a webhook first."),
    "period_ends_before_start": _("This cannot be before the first day."),
    "period_out_of_range": _("Check the year."),
    "period_too_long": _("Choose a period of a year or less."),
    "webhook_host_unknown": _("We could not find this address. Check its spelling."),
    "webhook_not_https": _("Enter an address that starts with https://."),
    "webhook_not_public": _("Enter an address on the public internet. This one is on a private network."),
}

from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "pricing_changed": _("The total has changed. Check it, then approve again."),
    "ticket_not_signed": _("This ticket is not waiting for a decision. Reload the page to see its status."),
    "too_many_emails": _("You have sent many emails in the last hour. Try again later."),
    "unpriced_rate_class": _("A rate class on this ticket has no hourly rate. Set it in Rates and codes first."),
}

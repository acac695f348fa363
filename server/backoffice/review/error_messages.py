from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "already_resolved": _("Someone has already decided this."),
    "entry_closed": _("That shift has already ended. Edit its times instead."),
    "entry_exists": _("That shift is already recorded."),
    "entry_expired": _("That shift began over 24 hours earlier. Edit its times instead."),
    "entry_not_found": _("This punch has no clock-in. Add the time instead."),
    "malformed_item": _("This is incomplete, so it can only be dismissed."),
    "no_open_break": _("There is no break to end. Edit the entry instead."),
    "no_open_entry": _("There is no shift to clock out of. Add the time instead."),
}

from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "break_outside_entry": _("A break must be between the clock-in and the clock-out."),
    "breaks_overlap": _("This overlaps another break."),
    "end_before_start": _("This must be later than the start."),
    "entry_open": _("This can be approved after the clock-out."),
    "entry_too_long": _("An entry cannot be longer than 24 hours."),
    "entry_voided": _("This entry has been voided."),
    "future_time": _("This time has not happened yet."),
    "overlap": _("This overlaps other hours of this person."),
    "own_time": _("Someone else must change or approve your own time."),
    "version_conflict": _("This entry has just changed. Check it and try again."),
}

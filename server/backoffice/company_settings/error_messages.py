from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "calendar_locked": _("This is fixed, because payroll has been exported."),
    "double_time_too_low": _("Double time must start later than daily overtime."),
    "earlier_week": _("Choose a date in this week or later. Earlier weeks cannot change."),
    "not_week_start": _("Choose the first day of a workweek."),
    "rule_in_effect": _("This rule has already started. Change the rules instead."),
}

from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "alert_rule_exists": _("This project already has a rule of this type. Edit that one instead."),
    "company_rule_required": _("A rule for all projects cannot be deleted. Turn it off instead."),
    "invalid_recipient": _("Only active project managers and admins can get alerts."),
}

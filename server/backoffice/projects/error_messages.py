from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "project_code_in_use": _("Another project has this job number."),
    "too_many_no_work_dates": _("This project has too many no-work dates. Remove some past ones first."),
}

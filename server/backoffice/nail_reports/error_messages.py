from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "file_too_large": _("This file is too large."),
    "invalid_image": _("This file is not a JPEG or PNG image, or it is damaged."),
    "nail_issue_resolved": _("Someone has already resolved this issue."),
    "nail_report_not_submitted": _("A report has a PDF once it is submitted."),
    "too_many_pixels": _("This image has too many pixels. Save a smaller copy and try again."),
}

from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "archive_empty": _("There is nothing to download yet. A photo is included once its phone has uploaded it."),
    "archive_too_large": _("That is too many photos for one ZIP file. Choose one project or fewer days."),
    "file_missing": _("This photo is still uploading from the phone."),
}

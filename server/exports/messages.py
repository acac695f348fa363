from typing import Any

from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from exports.errors import ErrorCode

MAX_LISTED_NAME_COUNT = 10

ERROR_TEMPLATES = {
    ErrorCode.MISSING_EMPLOYEE_NUMBER: _("Add an employee number for %(names)s."),
    ErrorCode.INVALID_ADP_FILE_NUMBER: _("ADP needs an employee number of up to 6 digits for %(names)s."),
    ErrorCode.INVALID_PAYCHEX_WORKER_ID: _(
        "Paychex needs an employee number of up to 10 letters or digits for %(names)s."
    ),
    ErrorCode.DUPLICATE_FILE_NUMBER: _("These people have the same ADP file number once zeros are added: %(names)s."),
    ErrorCode.DUPLICATE_NAME: _(
        "This format matches people by name, and more than one is called %(names)s. Give each a distinct name."
    ),
    ErrorCode.MISSING_NAME: _("This format needs everyone's first and last name. Check %(names)s."),
    ErrorCode.INVOICE_NUMBER_TOO_LONG: _(
        "QuickBooks takes invoice numbers of up to 21 characters. Shorten the project code in %(names)s."
    ),
    ErrorCode.TOO_MANY_ROWS: _("There are more rows than an Excel sheet holds. Choose a shorter period, or CSV."),
    ErrorCode.INTERNAL_ERROR: _("Something went wrong on the server. Nothing was lost."),
    ErrorCode.FILE_TOO_LARGE: _("The file is too large to send. Download it instead."),
    ErrorCode.MAIL_UNAVAILABLE: _("The mail server could not be reached."),
    ErrorCode.MAIL_REFUSED: _("The mail server refused the message. Check the email address."),
    ErrorCode.WEBHOOK_NOT_PUBLIC: _("The webhook address is not a public HTTPS address."),
    ErrorCode.WEBHOOK_UNREACHABLE: _("The webhook address did not answer."),
    ErrorCode.WEBHOOK_CERTIFICATE: _("The webhook's HTTPS certificate could not be verified."),
    ErrorCode.WEBHOOK_REDIRECT: _("The webhook answered with a redirect. Enter its final address."),
    ErrorCode.WEBHOOK_GONE: _("The webhook no longer exists (HTTP 410). Enter a new address."),
    ErrorCode.WEBHOOK_STATUS: _("The webhook answered with HTTP %(status_code)s."),
}


def format_error_message(code: str, parameters: dict[str, Any]) -> str:
    """Return an `ExportError` as plain text in the active language."""
    return ERROR_TEMPLATES[ErrorCode(code)] % {**parameters, "names": _join_names(parameters.get("names", []))}


def _join_names(names: list[str]) -> str:
    listed_names = ", ".join(names[:MAX_LISTED_NAME_COUNT])
    if len(names) <= MAX_LISTED_NAME_COUNT:
        return listed_names
    values = {"names": listed_names, "count": len(names) - MAX_LISTED_NAME_COUNT}
    return gettext("%(names)s and %(count)s more") % values

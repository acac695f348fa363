"""Turns the codes of service errors into the user's words, and renders the error pages."""

from functools import cache
from importlib import import_module
from pathlib import Path

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from backoffice.responses import is_htmx_request
from common.errors import ServiceError

SHARED_ERROR_MESSAGES: dict[str, StrOrPromise] = {
    "access_denied": _("You do not have access to this. Ask an admin if you need it."),
    "blank": _("This is required."),
    "csrf_failed": _("Nothing was saved, because this page has expired. Reload it and try again."),
    "invalid": _("Check this and try again."),
    "invalid_input": _("Something you entered is not valid. Check it and try again."),
    "mail_unavailable": _("We could not send the email. Try again in a minute."),
    "max_length": _("This is too long."),
    "max_value": _("This number is too high."),
    "method_not_allowed": _("This page cannot be opened directly."),
    "min_value": _("This number is too low."),
    "not_found": _("This does not exist, or it has been removed."),
    "required": _("This is required."),
    "throttled": _("Too many tries. Wait a minute and try again."),
    "unknown_project": _("That project no longer exists."),
    "unknown_user": _("That person is not in your company."),
}
FALLBACK_MESSAGE = _("Something went wrong. Try again.")

PAGE_HEADINGS = {403: ("lock", _("Access denied")), 404: ("map-signs", _("Page not found"))}
FALLBACK_HEADING = ("triangle-exclamation", _("That did not work"))


def describe_error(code: str) -> str:
    return str(_load_error_messages().get(code, FALLBACK_MESSAGE))


def render_error(request: HttpRequest, error: ServiceError) -> HttpResponse:
    """Return an error page, or for htmx the plain text that the browser shows as a toast."""
    message = describe_error(error.code)
    if is_htmx_request(request):
        headers = {"Content-Type": "text/plain; charset=utf-8", "X-Error-Code": error.code}
        return HttpResponse(message, status=error.status_code, headers=headers)

    icon, title = PAGE_HEADINGS.get(error.status_code, FALLBACK_HEADING)
    context = {"icon": icon, "title": title, "message": message}
    template_name = "office/error.html" if request.user.is_authenticated else "office/public_error.html"
    return render(request, template_name, context, status=error.status_code)


@cache
def _load_error_messages() -> dict[str, StrOrPromise]:
    """Merge the shared messages with `ERROR_MESSAGES` of each area's `error_messages` module."""
    error_messages = dict(SHARED_ERROR_MESSAGES)
    for module_path in sorted(Path(__file__).parent.glob("*/error_messages.py")):
        error_messages |= import_module(f"backoffice.{module_path.parent.name}.error_messages").ERROR_MESSAGES
    return error_messages

from contextlib import nullcontext
from functools import cache

from django import forms
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, HttpResponseNotFound
from django.shortcuts import redirect, render
from django.template.loader import render_to_string
from django.urls import resolve
from django.utils import translation
from django.utils.http import url_has_allowed_host_and_scheme
from django.utils.translation import gettext as _
from whitenoise.middleware import WhiteNoiseMiddleware

from accounts.authentication import get_actor
from accounts.models import User
from accounts.roles import Role
from backoffice.decorators import office_view
from backoffice.errors import render_error
from backoffice.forms import FilterForm
from backoffice.responses import is_htmx_request
from common.errors import AccessDeniedError

MAX_OPTION_COUNT = 20


class PersonSearchForm(FilterForm):
    query = forms.CharField(max_length=100)
    minimum_role = forms.ChoiceField(choices=Role.choices)


@office_view
def search_people(request: HttpRequest) -> HttpResponse:
    """Render the options of a person picker."""
    actor = get_actor(request)
    values = PersonSearchForm(request.GET).get_values()
    roles = Role.values[Role.values.index(values["minimum_role"] or Role.WORKER) :]
    users = User.objects.filter_by_user_access(actor).filter_active().filter_by_search(actor, values["query"] or "")
    people = list(users.filter(role__in=roles).order_by("first_name", "last_name")[: MAX_OPTION_COUNT + 1])
    context = {"people": people[:MAX_OPTION_COUNT], "has_more": len(people) > MAX_OPTION_COUNT}
    return render(request, "office/forms/person_options.html", context)


@office_view
def show_not_found(request: HttpRequest) -> HttpResponse:
    if resolve(f"{request.path_info}/").url_name != "not_found":
        return redirect(request.get_full_path(force_append_slash=True))
    raise Http404(f"No route matches path={request.path}")


def show_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    if is_htmx_request(request):
        return render_error(request, AccessDeniedError("csrf_failed", reason))

    # Reloading would post the same token, so the page links back to the form.
    referrer = request.headers.get("Referer")
    is_local = url_has_allowed_host_and_scheme(referrer, allowed_hosts=request.get_host())
    return render(request, "office/csrf_failure.html", {"form_url": referrer if is_local else request.path}, status=403)


def show_server_error(request: HttpRequest) -> HttpResponse:
    """Render without the request's user, because the database may be the cause."""
    with translation.override(translation.get_language_from_request(request)):
        context = {"title": _("That did not work"), "message": _("Hourbeam had a problem. Try again in a minute.")}
        return HttpResponse(render_to_string("office/public_error.html", context), status=500)


def serve_static_file(request: HttpRequest) -> HttpResponseBase:
    """Run WhiteNoise as a view. As middleware it is synchronous, which costs every API request a thread switch."""
    response = _create_static_file_handler()(request)
    # Under ASGI, Django logs a warning for a response that streams from a synchronous file.
    with getattr(response, "file_to_stream", None) or nullcontext():
        return HttpResponse(response.getvalue(), status=response.status_code, headers=response.headers)


@cache
def _create_static_file_handler() -> WhiteNoiseMiddleware:
    return WhiteNoiseMiddleware(lambda request: HttpResponseNotFound())

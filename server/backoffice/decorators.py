"""Every web view has one of these decorators. They run the web middleware per view, so API requests skip it."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from csp.middleware import CSPMiddleware
from django.contrib.auth.middleware import AuthenticationMiddleware
from django.contrib.messages.middleware import MessageMiddleware
from django.contrib.sessions.middleware import SessionMiddleware
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, HttpResponseNotAllowed
from django.middleware.csrf import CsrfViewMiddleware
from django.urls import reverse
from django.utils import timezone, translation
from django.utils.decorators import decorator_from_middleware
from django_htmx.middleware import HtmxDetails

from accounts.authentication import get_actor
from accounts.models import User
from accounts.permissions import require_role
from accounts.roles import Role
from backoffice.errors import render_error
from backoffice.responses import redirect_browser
from common.errors import InvalidInputError, NotFoundError, ServiceError
from common.throttling import enforce_rate_limits

View = Callable[..., HttpResponseBase]

# Outermost first, as in settings.MIDDLEWARE.
WEB_MIDDLEWARE = [CSPMiddleware, SessionMiddleware, CsrfViewMiddleware, AuthenticationMiddleware, MessageMiddleware]


def public_view(view: View) -> View:
    """Serve `view` to anyone, in the browser's language."""
    handler = _render_errors(_limit_rate(view))
    for middleware_class in reversed(WEB_MIDDLEWARE):
        handler = decorator_from_middleware(middleware_class)(handler)

    @wraps(view)
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        with translation.override(translation.get_language_from_request(request)):
            return handler(request, **kwargs)

    return handle_request


def office_view(view: View) -> View:
    """Serve `view` to PMs and admins, in the user's language and the company's time zone."""
    handler = _render_errors(view)

    @public_view
    @wraps(view)
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        user = request.user
        if not isinstance(user, User):
            return _redirect_to_sign_in(request)
        with translation.override(user.language), timezone.override(user.get_company().zone_info):
            return handler(request, **kwargs)

    return handle_request


def admin_view(view: View) -> View:
    """Like `office_view`, with a 403 page for PMs."""

    @office_view
    @wraps(view)
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        require_role(get_actor(request), Role.ADMIN)
        return view(request, **kwargs)

    return handle_request


def _limit_rate(view: View) -> View:
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        enforce_rate_limits(request)
        return view(request, **kwargs)

    return handle_request


def _render_errors(view: View) -> View:
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        try:
            response = view(request, **kwargs)
        except ServiceError as error:
            return render_error(request, error)
        except Http404 as error:
            return render_error(request, NotFoundError("not_found", str(error)))

        if isinstance(response, HttpResponseNotAllowed):
            # Django's response has no body, and a browser gets one by opening a POST-only address from its history.
            detail = f"method={request.method} is not allowed"
            response.content = render_error(request, InvalidInputError("method_not_allowed", detail)).content
        return response

    return handle_request


def _redirect_to_sign_in(request: HttpRequest) -> HttpResponse:
    next_url = HtmxDetails(request).current_url_abs_path or request.get_full_path()
    return redirect_browser(request, reverse("sign_in:email", query={"next": next_url}))

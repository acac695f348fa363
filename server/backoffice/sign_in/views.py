from django.contrib import auth
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils.http import url_has_allowed_host_and_scheme
from django.utils.translation import get_language_from_request
from django.views.decorators.http import require_POST
from django_htmx.http import HttpResponseClientRefresh

from accounts.authentication import get_actor
from accounts.models import User
from accounts.services.sign_in import send_email_code, verify_code
from accounts.services.users import publish_user_change, update_profile
from backoffice.authentication import can_use_office
from backoffice.decorators import office_view, public_view
from backoffice.sign_in.forms import EmailCodeForm, EmailForm, OfficeCodeForm
from common.errors import AccessDeniedError

EMAIL_SESSION_KEY = "sign_in_email"


@public_view
def request_email_code(request: HttpRequest) -> HttpResponse:
    if request.user.is_authenticated:
        return redirect(_get_next_url(request))

    form = EmailForm(request.POST or None, initial={"email": request.session.get(EMAIL_SESSION_KEY)})
    if form.is_valid():
        with form.capture_service_errors():
            send_email_code(email=form.cleaned_data["email"], language=get_language_from_request(request))
            request.session[EMAIL_SESSION_KEY] = form.cleaned_data["email"]
            return redirect(reverse("sign_in:email_code", query=request.GET))
    return render(request, "sign_in/email.html", {"form": form})


@public_view
def verify_email_code(request: HttpRequest) -> HttpResponse:
    email = request.session.get(EMAIL_SESSION_KEY)
    if email is None:
        return redirect(reverse("sign_in:email", query=request.GET))

    form = EmailCodeForm(request.POST or None)
    if form.is_valid():
        with form.capture_service_errors():
            user = verify_code(code=form.cleaned_data["code"], email=email, language=get_language_from_request(request))
            return _start_session(request, user)
    return render(request, "sign_in/email_code.html", {"form": form, "email": email})


@public_view
def verify_office_code(request: HttpRequest) -> HttpResponse:
    form = OfficeCodeForm(request.POST or None)
    if form.is_valid():
        # The rollback keeps the single-use code of a refused worker valid for the app.
        with form.capture_service_errors(), transaction.atomic():
            return _start_session(
                request, verify_code(code=form.cleaned_data["code"], language=get_language_from_request(request))
            )
    return render(request, "sign_in/office_code.html", {"form": form})


@public_view
@require_POST
def sign_out(request: HttpRequest) -> HttpResponse:
    user = request.user
    auth.logout(request)
    if isinstance(user, User):
        # Makes the session's open sockets authenticate again.
        publish_user_change(user)
    return redirect("sign_in:email")


@office_view
@require_POST
def set_language(request: HttpRequest, language: str) -> HttpResponse:
    update_profile(actor=get_actor(request), language=language)
    return HttpResponseClientRefresh()


def _start_session(request: HttpRequest, user: User) -> HttpResponse:
    if not can_use_office(user):
        code = "office_role_required" if user.company_id else "company_required"
        raise AccessDeniedError(code, f"user_id={user.id} has role={user.role} and company_id={user.company_id}")
    request.session.pop(EMAIL_SESSION_KEY, None)
    auth.login(request, user)
    return redirect(_get_next_url(request))


def _get_next_url(request: HttpRequest) -> str:
    next_url = request.GET.get("next", "")
    is_local_path = next_url.startswith("/") and url_has_allowed_host_and_scheme(next_url, allowed_hosts=None)
    return next_url if is_local_path else reverse("today:index")

from functools import wraps

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils import translation

from accounts.mail import CodePurpose
from accounts.models import Language
from accounts.services.sign_in import send_email_code
from backoffice.decorators import View, public_view
from backoffice.public.forms import DeletionForm
from backoffice.sign_in.forms import EmailForm
from onboarding.services.face_retention import TEMPLATE_RETENTION_PERIOD
from onboarding.services.people import delete_account_by_email

EMAIL_SESSION_KEY = "account_deletion_email"


def use_requested_language(view: View) -> View:
    """Let the query parameter `language` override the browser's, since the app's language can differ from it."""

    @wraps(view)
    def handle_request(request: HttpRequest) -> HttpResponseBase:
        language = request.GET.get("language")
        with translation.override(language if language in Language.values else translation.get_language()):
            return view(request)

    return handle_request


@public_view
@use_requested_language
def show_privacy_policy(request: HttpRequest) -> HttpResponse:
    return render(request, "public/privacy.html", {"retention_days": TEMPLATE_RETENTION_PERIOD.days})


@public_view
@use_requested_language
def request_account_deletion(request: HttpRequest) -> HttpResponse:
    form = EmailForm(request.POST or None, initial={"email": request.session.get(EMAIL_SESSION_KEY)})
    # Autofocus would scroll a phone past the explanation above the field.
    form.fields["email"].widget.attrs["autofocus"] = form.is_bound
    if form.is_valid():
        with form.capture_service_errors():
            language = translation.get_language() or Language.ENGLISH
            send_email_code(email=form.cleaned_data["email"], language=language, purpose=CodePurpose.ACCOUNT_DELETION)
            request.session[EMAIL_SESSION_KEY] = form.cleaned_data["email"]
            return redirect(reverse("public:confirm_account_deletion", query=request.GET))
    return render(request, "public/deletion_request.html", {"form": form})


@public_view
@use_requested_language
def confirm_account_deletion(request: HttpRequest) -> HttpResponse:
    email = request.session.get(EMAIL_SESSION_KEY)
    if email is None:
        return redirect(reverse("public:account_deletion", query=request.GET))

    form = DeletionForm(request.POST or None)
    if form.is_valid():
        with form.capture_service_errors():
            was_deleted = delete_account_by_email(email=email, code=form.cleaned_data["code"])
            del request.session[EMAIL_SESSION_KEY]
            return render(request, "public/deletion_result.html", {"email": email, "was_deleted": was_deleted})
    return render(request, "public/deletion_confirmation.html", {"form": form, "email": email})

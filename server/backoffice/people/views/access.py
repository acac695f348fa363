from collections.abc import Callable
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext_lazy as _
from django.views.decorators.http import require_POST
from django_stubs_ext import StrOrPromise

from accounts.authentication import get_actor
from accounts.services.sign_in import issue_office_code, issue_office_codes
from accounts.services.users import revoke_access
from backoffice.decorators import admin_view
from backoffice.people.forms import OfficeCodesForm
from backoffice.responses import complete_action
from faces.services import dismiss_duplicate_face, reset_face, withdraw_face_consent
from onboarding.services.people import deactivate_user, reactivate_user

# Each action's service function and success message.
ACTIONS: dict[str, tuple[Callable[..., object], StrOrPromise]] = {
    "deactivate": (deactivate_user, _("Account deactivated")),
    "reactivate": (reactivate_user, _("Account reactivated")),
    "revoke-access": (revoke_access, _("Signed out everywhere")),
    "reset-face": (reset_face, _("Face reset. They can set it up again in the app.")),
    "withdraw-consent": (withdraw_face_consent, _("Consent withdrawn and face data deleted")),
    "dismiss-duplicate": (dismiss_duplicate_face, _("Warning cleared")),
}


@admin_view
@require_POST
def run_action(request: HttpRequest, user_id: UUID, action: str) -> HttpResponse:
    if action not in ACTIONS:
        raise Http404(f"action={action!r} is unknown")
    service_function, message = ACTIONS[action]
    service_function(actor=get_actor(request), user_id=user_id)
    return complete_action(request, str(message))


@admin_view
@require_POST
def print_office_code(request: HttpRequest, user_id: UUID) -> HttpResponse:
    issued_code = issue_office_code(actor=get_actor(request), user_id=user_id)
    return render(request, "people/code_slips.html", {"issued_codes": [issued_code]})


@admin_view
def print_office_codes(request: HttpRequest) -> HttpResponse:
    """Answer the POST with the codes instead of a redirect, because only their hashes are stored."""
    actor = get_actor(request)
    form = OfficeCodesForm(request.POST or None, actor=actor)
    if form.is_valid():
        if issued_codes := issue_office_codes(actor=actor, users=form.get_people()):
            return render(request, "people/code_slips.html", {"issued_codes": issued_codes})
        form.add_error(None, _("Nobody matches these choices."))
    return render(request, "people/code_form.html", {"form": form})

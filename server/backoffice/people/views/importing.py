from django.core.files import File
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.authentication import get_actor
from accounts.roles import Role
from backoffice.decorators import admin_view
from backoffice.imports.views import create_template_response, get_preview_context, handle_import_request
from backoffice.responses import complete_action
from onboarding.imports.people.planning import plan_people_import
from onboarding.imports.people.saving import get_users_to_invite, import_people
from onboarding.imports.people.schema import PEOPLE_SCHEMA


@admin_view
def import_file(request: HttpRequest) -> HttpResponse:
    return handle_import_request(request, "people/import.html", _handle_upload)


@admin_view
def download_template(request: HttpRequest, extension: str) -> HttpResponse:
    return create_template_response(PEOPLE_SCHEMA, get_actor(request).language, f"{_('People')}.{extension}")


def _handle_upload(request: HttpRequest, file: File, is_confirmed: bool) -> HttpResponse:
    actor = get_actor(request)
    if is_confirmed:
        plan = import_people(actor=actor, file=file, should_send_invitations="should_send_invitations" in request.POST)
        message = _("People added: %(create)s. Updated: %(update)s.") % plan.counts_by_action
        return complete_action(request, message, reverse("people:index"))

    plan = plan_people_import(actor=actor, file=file)
    context = {
        **get_preview_context(plan),
        "invitation_count": len(get_users_to_invite(plan)),
        "office_role_count": sum("role" in row.changes and row.record.has_role(Role.PM) for row in plan.rows),
    }
    return render(request, "people/import_preview.html", context)

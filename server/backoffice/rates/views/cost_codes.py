from uuid import UUID

from django.core.files import File
from django.db.models import Q
from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.authentication import get_actor
from backoffice.decorators import office_view
from backoffice.imports.views import create_template_response, get_preview_context, handle_import_request
from backoffice.pagination import get_page
from backoffice.rates.forms import CostCodeFilterForm, CostCodeForm
from backoffice.responses import complete_action
from onboarding.imports.cost_codes import COST_CODE_SCHEMA, import_cost_codes, plan_cost_code_import
from projects.models import CostCode
from projects.services import create_cost_code, update_cost_code


@office_view
def list_cost_codes(request: HttpRequest) -> HttpResponse:
    form = CostCodeFilterForm(request.GET)
    cost_codes = CostCode.objects.filter_by_user_access(get_actor(request)).order_by("-is_active", "code")
    for word in (form.get_values()["search"] or "").split():
        cost_codes = cost_codes.filter(Q(code__icontains=word) | Q(name__unaccent__icontains=word))
    return render(request, "rates/cost_codes.html", {"form": form, "page": get_page(request, cost_codes)})


@office_view
def save_cost_code(request: HttpRequest, cost_code_id: UUID | None = None) -> HttpResponse:
    actor = get_actor(request)
    initial = model_to_dict(CostCode.objects.get_for_user(actor, cost_code_id)) if cost_code_id else None
    form = CostCodeForm(request.POST or None, initial=initial)
    if form.is_valid():
        with form.capture_service_errors():
            if cost_code_id:
                update_cost_code(actor=actor, cost_code_id=cost_code_id, **form.cleaned_data)
            else:
                create_cost_code(actor=actor, **form.cleaned_data)
            return complete_action(request, _("Cost code saved"))
    title = _("Edit cost code") if cost_code_id else _("Add cost code")
    return render(request, "rates/dialog.html", {"form": form, "title": title})


@office_view
def import_file(request: HttpRequest) -> HttpResponse:
    return handle_import_request(request, "rates/import.html", _handle_upload)


@office_view
def download_template(request: HttpRequest, extension: str) -> HttpResponse:
    return create_template_response(COST_CODE_SCHEMA, get_actor(request).language, f"{_('Cost codes')}.{extension}")


def _handle_upload(request: HttpRequest, file: File, is_confirmed: bool) -> HttpResponse:
    actor = get_actor(request)
    if is_confirmed:
        plan = import_cost_codes(actor=actor, file=file)
        message = _("Cost codes added: %(create)s. Updated: %(update)s.") % plan.counts_by_action
        return complete_action(request, message, reverse("rates:cost_codes"))
    plan = plan_cost_code_import(actor=actor, file=file)
    return render(request, "rates/import_preview.html", get_preview_context(plan))

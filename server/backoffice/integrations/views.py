from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse, StreamingHttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.authentication import get_actor
from accounts.permissions import require_role
from backoffice.decorators import admin_view, office_view
from backoffice.integrations.forms import IntegrationForm, PeriodForm, serialize_period
from backoffice.pagination import get_page
from backoffice.responses import complete_action
from exports.downloads import create_file_response
from exports.errors import ExportError
from exports.messages import format_error_message
from exports.models import Export, Integration, Target
from exports.models.exports import MINIMUM_ROLES, list_permitted_targets
from exports.services import delivery, exports, integrations
from exports.services.preview import preview_invoices, preview_job_cost, suggest_period


@office_view
def show_integrations(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    visible_exports = Export.objects.filter_by_user_access(actor)
    cards = [
        {
            "integration": _load_integration(request, target),
            "latest_export": visible_exports.filter(target=target).order_by("created_at").last(),
            "failed_count": visible_exports.filter(target=target, status=Export.Status.FAILED).count(),
        }
        for target in list_permitted_targets(actor)
    ]
    page = get_page(request, visible_exports.select_history())
    return render(request, "integrations/index.html", {"cards": cards, "page": page})


@admin_view
def edit_integration(request: HttpRequest, target: str) -> HttpResponse:
    integration = _load_integration(request, target)
    selected_format = (request.POST or request.GET).get("format", "")
    form = IntegrationForm(request.POST or None, integration=integration, selected_format=selected_format)
    if form.is_valid():
        with form.capture_service_errors():
            integrations.update_integration(actor=get_actor(request), target=target, **form.cleaned_data)
            return complete_action(request, _("Integration saved"))
    return render(request, "integrations/settings_dialog.html", {"form": form, "integration": integration})


@admin_view
def show_or_replace_secret(request: HttpRequest, target: str) -> HttpResponse:
    integration = _load_integration(request, target)
    # Pressing Enter in the dialog's read-only field also posts, and must not replace the secret.
    if "replace" in request.POST:
        integration = integrations.replace_webhook_secret(actor=get_actor(request), target=target)
    return render(request, "integrations/secret_dialog.html", {"integration": integration})


@admin_view
@require_POST
def send_test_delivery(request: HttpRequest, target: str) -> HttpResponse:
    context: dict[str, object] = {"integration": _load_integration(request, target)}
    try:
        delivery.send_test_delivery(actor=get_actor(request), target=target)
    except ExportError as error:
        context["error_message"] = format_error_message(error.code, error.parameters)
    return render(request, "integrations/test_dialog.html", context)


@office_view
def start_export(request: HttpRequest, target: str) -> HttpResponse:
    actor, integration = get_actor(request), _load_integration(request, target)
    form = PeriodForm(request.POST or request.GET or serialize_period(suggest_period(actor=actor, target=target)))
    period = form.get_period()
    if period and request.method == "POST":
        exports.request_export(actor=actor, target=target, **form.cleaned_data)
        return complete_action(request, _("Export started"))

    context: dict[str, object] = {"form": form, "integration": integration}
    if period and target == Target.ACCOUNTING:
        context["invoices"] = preview_invoices(actor=actor, period=period)
    if period and target == Target.PM:
        context["job_cost"] = preview_job_cost(actor=actor, period=period)
    return render(request, "integrations/export_dialog.html", context)


@office_view
@require_POST
def retry_export(request: HttpRequest, export_id: UUID) -> HttpResponse:
    exports.retry_export(actor=get_actor(request), export_id=export_id)
    return complete_action(request, _("Trying again"))


@office_view
@require_POST
def confirm_manual_delivery(request: HttpRequest, export_id: UUID) -> HttpResponse:
    exports.confirm_manual_delivery(actor=get_actor(request), export_id=export_id)
    return complete_action(request, _("Marked as sent"))


@office_view
def download_file(request: HttpRequest, export_id: UUID) -> StreamingHttpResponse:
    return create_file_response(actor=get_actor(request), export_id=export_id)


def _load_integration(request: HttpRequest, target: str) -> Integration:
    if target not in Target.values:
        raise Http404(f"target={target} does not exist")
    actor = get_actor(request)
    require_role(actor, MINIMUM_ROLES[target])
    return integrations.load_integration(actor.get_company(), target)

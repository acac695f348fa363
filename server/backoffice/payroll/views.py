from collections.abc import Mapping

from django.db.models import F
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.authentication import get_actor
from backoffice.decorators import admin_view
from backoffice.integrations.forms import PeriodForm, serialize_period
from backoffice.pagination import get_page
from backoffice.responses import complete_action
from exports.models import Export, Target
from exports.models.exports import ExportQuerySet
from exports.services.exports import request_export
from exports.services.integrations import load_integration
from exports.services.manual_adjustments import filter_manual_adjustments, set_adjustment_entered
from exports.services.preview import preview_payroll, suggest_period
from sync.services.review import count_undecided_time


@admin_view
def show_preview(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    company = actor.get_company()
    suggested_period = suggest_period(actor=actor, target=Target.PAYROLL)
    form = PeriodForm({**serialize_period(suggested_period), **request.GET.dict()})
    context = {"form": form, "integration": load_integration(company, Target.PAYROLL), "today": company.get_today()}
    if period := form.get_period():
        preview = preview_payroll(actor=actor, period=period)
        is_held_list = request.GET.get("list") == "held"
        page = get_page(request, preview.held_weeks if is_held_list else preview.workers)
        context |= {"period": period, "preview": preview, "page": page, "is_held_list": is_held_list}
        context["undecided"] = count_undecided_time(actor=actor, last_day=period.end)
    return _render_section(request, "payroll/preview.html", context)


@admin_view
@require_POST
def export_payroll(request: HttpRequest) -> HttpResponse:
    values = PeriodForm(request.POST).require_valid_data()
    request_export(actor=get_actor(request), target=Target.PAYROLL, **values)
    return complete_action(request, _("Export started"), url=reverse("payroll:files"))


@admin_view
def show_files(request: HttpRequest) -> HttpResponse:
    page = get_page(request, _filter_payroll_exports(request).select_history())
    integration = load_integration(get_actor(request).get_company(), Target.PAYROLL)
    return _render_section(request, "payroll/files.html", {"page": page, "integration": integration})


@admin_view
def show_manual_adjustments(request: HttpRequest) -> HttpResponse:
    adjustments = filter_manual_adjustments(actor=get_actor(request))
    page = get_page(request, adjustments.order_by(F("entered_at").desc(nulls_first=True), "id"))
    return _render_section(request, "payroll/manual_adjustments.html", {"page": page})


@admin_view
@require_POST
def mark_adjustment(request: HttpRequest, adjustment_id: int, is_entered: bool) -> HttpResponse:
    set_adjustment_entered(actor=get_actor(request), adjustment_id=adjustment_id, is_entered=is_entered)
    return complete_action(request, _("Marked as entered") if is_entered else _("Marked as not entered"))


def _filter_payroll_exports(request: HttpRequest) -> ExportQuerySet:
    return Export.objects.filter_by_user_access(get_actor(request)).filter(target=Target.PAYROLL)


def _render_section(request: HttpRequest, template_name: str, context: Mapping[str, object]) -> HttpResponse:
    tab_counts = {
        "failed_count": _filter_payroll_exports(request).filter(status=Export.Status.FAILED).count(),
        "unentered_count": filter_manual_adjustments(actor=get_actor(request)).filter(entered_at=None).count(),
    }
    return render(request, template_name, {**context, **tab_counts})

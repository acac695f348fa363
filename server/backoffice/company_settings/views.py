from dataclasses import asdict
from uuid import UUID

from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.authentication import get_actor
from accounts.roles import Role
from accounts.services import overtime_rules
from accounts.services.company import update_company
from accounts.services.overtime_rules import OVERTIME_PRESETS, OvertimeLimits
from backoffice.common_fields import WEEKDAY_CHOICES
from backoffice.company_settings.forms import CompanyForm, OvertimeRuleForm
from backoffice.decorators import admin_view, office_view
from backoffice.responses import complete_action


@office_view
def show_settings(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    company = actor.get_company()
    context = {
        "company": company,
        "week_start_name": WEEKDAY_CHOICES[company.week_start_day],
        "rules": company.overtime_rules.reverse(),
        "today": company.get_today(),
        "is_admin": actor.has_role(Role.ADMIN),
    }
    return render(request, "company_settings/index.html", context)


@admin_view
def edit_company(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = CompanyForm(request.POST or None, company=actor.get_company())
    if form.is_valid():
        with form.capture_service_errors():
            update_company(actor=actor, **form.cleaned_data)
            return complete_action(request, _("Settings saved"))
    return render(request, "company_settings/company_dialog.html", {"form": form})


@admin_view
def set_overtime_rule(request: HttpRequest) -> HttpResponse:
    """The query parameter `preset` replaces the current rule as the form's initial limits."""
    actor = get_actor(request)
    company = actor.get_company()
    preset = OVERTIME_PRESETS.get(request.GET.get("preset", ""))
    initial = asdict(preset) if preset else model_to_dict(company.current_overtime_rule)
    initial["effective_from"] = request.GET.get("effective_from")
    form = OvertimeRuleForm(request.POST or None, company=company, initial=initial)
    if form.is_valid():
        with form.capture_service_errors():
            effective_from = form.cleaned_data.pop("effective_from")
            limits = OvertimeLimits(**form.cleaned_data)
            overtime_rules.set_overtime_rule(actor=actor, limits=limits, effective_from=effective_from)
            return complete_action(request, _("Overtime rules saved"))
    return render(request, "company_settings/overtime_dialog.html", {"form": form, "presets": OVERTIME_PRESETS})


@admin_view
@require_POST
def cancel_overtime_rule(request: HttpRequest, rule_id: UUID) -> HttpResponse:
    overtime_rules.cancel_overtime_rule(actor=get_actor(request), rule_id=rule_id)
    return complete_action(request, _("Scheduled rules removed"))

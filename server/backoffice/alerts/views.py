from collections import defaultdict
from uuid import UUID

from django.db.models import F
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.authentication import get_actor
from alerts import services
from alerts.messages import format_alert_message
from alerts.models import Alert, AlertRule, AlertType
from backoffice.alerts.forms import AlertFilterForm, ProjectRuleForm, RuleForm
from backoffice.alerts.labels import ALERT_TYPE_LABELS, describe_trigger
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from backoffice.responses import complete_action, redirect_browser
from backoffice.templatetags.office import build_time_card_url


@office_view
def list_alerts(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = AlertFilterForm(request.GET, actor=actor)
    filters = {name: value for name, value in form.get_values().items() if value}
    alerts = Alert.objects.filter_by_user_access(actor).filter(**filters).select_details(actor)
    page = get_page(request, alerts.order_by("-created_at", "-id"))
    context = {
        "form": form,
        "is_filtered": bool(filters),
        "page": page,
        "rows": [(alert, ALERT_TYPE_LABELS[alert.type], format_alert_message(alert)) for alert in page],
        "unread_count": Alert.objects.filter_unread(actor).count(),
    }
    return render(request, "alerts/feed.html", context)


@office_view
@require_POST
def open_alert(request: HttpRequest, alert_id: UUID) -> HttpResponse:
    """Mark the alert as read, and go to its entry or, without one, to the worker's week."""
    actor = get_actor(request)
    services.mark_alert_read(actor=actor, alert_id=alert_id)
    alert = Alert.objects.get_for_user(actor, alert_id)
    if alert.time_entry_id is not None and alert.type != AlertType.APPROACHING_OVERTIME:
        return redirect_browser(request, reverse("timesheets:entry", args=[alert.time_entry_id]))
    return redirect_browser(request, build_time_card_url(alert.user_id, timezone.localdate(alert.occurred_at)))


@office_view
@require_POST
def mark_all_read(request: HttpRequest) -> HttpResponse:
    services.mark_all_alerts_read(actor=get_actor(request))
    return complete_action(request, _("All alerts are marked as read"))


@office_view
def list_rules(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    recipients = list(services.get_eligible_recipients().filter_by_user_access(actor).order_by("first_name"))
    rules = AlertRule.objects.filter_by_user_access(actor).select_related("project")
    rows_by_type = defaultdict(list)
    for rule in rules.order_by(F("project__name").asc(nulls_first=True)):
        recipient_names = [user.full_name for user in recipients if user.id in rule.recipient_ids]
        rows_by_type[rule.type].append({"rule": rule, "trigger": describe_trigger(rule), "recipients": recipient_names})
    groups = [(label, rows_by_type[alert_type]) for alert_type, label in ALERT_TYPE_LABELS.items()]
    return render(request, "alerts/rules.html", {"groups": groups})


@office_view
def edit_rule(request: HttpRequest, rule_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    rule = AlertRule.objects.get_for_user(actor, rule_id)
    form = RuleForm(request.POST if request.method == "POST" else None, actor=actor, rule=rule)
    if form.is_valid():
        with form.capture_service_errors():
            services.update_rule(actor=actor, rule_id=rule_id, **form.get_service_arguments())
            return complete_action(request, _("Rule saved"))
    scope = rule.project.name if rule.project else _("All projects")
    return _render_rule_dialog(request, form, rule, scope)


@office_view
def add_project_rule(request: HttpRequest, rule_id: UUID) -> HttpResponse:
    """Add a rule that overrides `rule_id` on one project, starting from its settings."""
    actor = get_actor(request)
    rule = AlertRule.objects.get_for_user(actor, rule_id)
    form = ProjectRuleForm(request.POST or None, actor=actor, rule=rule)
    if form.is_valid():
        with form.capture_service_errors():
            project_id = form.cleaned_data["project"].id
            services.create_rule(actor=actor, type=rule.type, project_id=project_id, **form.get_service_arguments())
            return complete_action(request, _("Rule saved"))
    return _render_rule_dialog(request, form, rule, _("New project rule"))


@office_view
@require_POST
def delete_rule(request: HttpRequest, rule_id: UUID) -> HttpResponse:
    services.delete_rule(actor=get_actor(request), rule_id=rule_id)
    return complete_action(request, _("Rule deleted"))


def _render_rule_dialog(request: HttpRequest, form: RuleForm, rule: AlertRule, scope: str) -> HttpResponse:
    context = {"form": form, "label": ALERT_TYPE_LABELS[rule.type], "scope": scope}
    return render(request, "alerts/rule_dialog.html", context)

from typing import Any

from django import forms
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from accounts.roles import Role
from alerts.models import AlertRule
from alerts.services import get_eligible_recipients
from backoffice.alerts.labels import ALERT_TYPE_LABELS
from backoffice.forms import FilterForm, OfficeForm, PeopleField, PeoplePicker, PersonField, PersonPicker, ProjectField

TYPE_CHOICES = [(alert_type, label.name) for alert_type, label in ALERT_TYPE_LABELS.items()]


class AlertFilterForm(FilterForm):
    """Each field has the name of the `Alert` field that it filters."""

    type = forms.ChoiceField(label=_("Alert type"), choices=[("", _("All alerts")), *TYPE_CHOICES])
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))
    user = PersonField(label=_("Person"), widget=PersonPicker({"placeholder": _("Everyone")}))


class RuleForm(OfficeForm):
    enabled = forms.BooleanField(label=_("Send this alert"), required=False)
    threshold_min = forms.IntegerField(min_value=0)
    recipients = PeopleField(
        label=_("Send to"),
        help_text=_("Leave this empty for every project manager and admin."),
        required=False,
        widget=PeoplePicker({"data-minimum-role": Role.PM}),
    )

    service_field_names = {"projectId": "project", "recipientIds": "recipients"}

    def __init__(self, data: QueryDict | None, *, actor: User, rule: AlertRule) -> None:
        recipients = get_eligible_recipients().filter(id__in=rule.recipient_ids)
        initial = {"enabled": rule.enabled, "threshold_min": rule.threshold_min, "recipients": recipients}
        super().__init__(data, actor=actor, initial=initial)
        if threshold_label := ALERT_TYPE_LABELS[rule.type].threshold_label:
            self.fields["threshold_min"].label = threshold_label
        else:
            del self.fields["threshold_min"]

    def get_service_arguments(self) -> dict[str, Any]:
        return {
            "enabled": self.cleaned_data["enabled"],
            "threshold_min": self.cleaned_data.get("threshold_min"),
            "recipient_ids": [user.id for user in self.cleaned_data["recipients"]],
        }


class ProjectRuleForm(RuleForm):
    project = ProjectField(
        label=_("Project"),
        empty_label=_("Choose a project"),
        help_text=_("On this project, it replaces the rule for all projects."),
    )

    field_order = ["project"]

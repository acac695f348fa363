from decimal import Decimal
from typing import Any

from django import forms
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from accounts.models import Language, User, UserQuerySet
from accounts.serializers import MAX_HOURLY_RATE_CENTS
from backoffice.common_fields import MoneyField
from backoffice.forms import CalendarDateField, OfficeForm, PeopleField, ProjectField
from backoffice.people.filters import CONDITIONS_BY_STATUS, STATUS_LABELS
from backoffice.people.labels import FIELD_LABELS, ROLE_LABELS
from projects.models import Project


class ProjectCheckboxesField(forms.ModelMultipleChoiceField):
    widget = forms.CheckboxSelectMultiple

    def label_from_instance(self, project: Project) -> str:
        return project.name


class PersonForm(OfficeForm):
    first_name = forms.CharField(label=FIELD_LABELS["first_name"], max_length=60)
    last_name = forms.CharField(label=FIELD_LABELS["last_name"], max_length=60)
    email = forms.EmailField(
        label=_("Email (optional)"),
        help_text=_("A new address gets an invitation. Without one, print an office code."),
        max_length=254,
        required=False,
    )
    role = forms.ChoiceField(label=FIELD_LABELS["role"], choices=ROLE_LABELS)
    trade = forms.CharField(label=_("Trade (optional)"), max_length=60, required=False)
    employee_number = forms.CharField(label=_("Employee number (optional)"), max_length=30, required=False)
    phone = forms.CharField(label=_("Phone (optional)"), max_length=30, required=False, widget=forms.TelInput)
    language = forms.ChoiceField(label=FIELD_LABELS["language"], choices=Language.choices)


class AssignmentForm(OfficeForm):
    """Offers the active projects, and the closed ones that `person` is on, so that saving does not drop those."""

    projects = ProjectCheckboxesField(Project.objects.order_by("name"), label=FIELD_LABELS["projects"], required=False)

    def __init__(self, *args: Any, person: User | None = None, **kwargs: Any) -> None:
        assigned_ids = list(person.assigned_projects.values_list("id", flat=True)) if person else []
        super().__init__(*args, initial={"projects": assigned_ids}, **kwargs)
        projects_field: Any = self.fields["projects"]
        projects_field.queryset = projects_field.queryset.filter(Q(closed_at=None) | Q(id__in=assigned_ids))

    def get_service_arguments(self) -> dict[str, Any]:
        arguments = dict(self.cleaned_data)
        return {"assigned_project_ids": [project.id for project in arguments.pop("projects")], **arguments}


class InvitationForm(PersonForm, AssignmentForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        projects_field: Any = self.fields["projects"]
        if projects_field.queryset.count() == 1:
            self.initial["projects"] = projects_field.queryset


class PayRateForm(OfficeForm):
    hourly_rate_cents = MoneyField(
        label=_("Dollars per hour"), min_value=Decimal("0.01"), max_value=MAX_HOURLY_RATE_CENTS // 100
    )


class PayRateChangeForm(PayRateForm):
    effective_from = CalendarDateField(label=_("Starts on"), help_text=_("Earlier days keep their rate."))


class OfficeCodesForm(OfficeForm):
    status = forms.ChoiceField(
        label=_("Who needs a code?"),
        choices={status: STATUS_LABELS[status] for status in ["not_signed_in", "no_email"]},
        initial="not_signed_in",
        widget=forms.RadioSelect,
    )
    project = ProjectField(label=_("Project"), empty_label=_("All projects"), required=False)
    people = PeopleField(label=_("Or only these people"), required=False)

    def get_people(self) -> UserQuerySet:
        if self.cleaned_data["people"]:
            return self.cleaned_data["people"]
        people = User.objects.filter(CONDITIONS_BY_STATUS[self.cleaned_data["status"]])
        if self.cleaned_data["project"]:
            people = people.filter(assigned_projects=self.cleaned_data["project"])
        return people.order_by("first_name", "last_name")

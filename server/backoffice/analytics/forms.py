from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from analytics.periods import DAY_COUNTS
from analytics.services.hours import HoursSubset
from backoffice.forms import CalendarDateField, FilterForm, ProjectField
from projects.models import CostCode


class SingleProjectForm(FilterForm):
    """The filter of a page that always shows one project."""

    project = ProjectField(label=_("Project"), empty_label=None)

    def get_values(self) -> dict[str, Any]:
        """`project` defaults to the first choice, and is `None` only in a company with no project."""
        values = super().get_values()
        project_field: Any = self.fields["project"]
        return {**values, "project": values["project"] or project_field.queryset.first()}


class DayCountForm(FilterForm):
    days = forms.TypedChoiceField(choices=[(count, count) for count in DAY_COUNTS], coerce=int)


class SummaryForm(SingleProjectForm, DayCountForm):
    pass


class WorkerHoursForm(FilterForm):
    week = CalendarDateField()
    cost_code = forms.ModelChoiceField(CostCode.objects.all())
    subset = forms.ChoiceField(choices=HoursSubset)

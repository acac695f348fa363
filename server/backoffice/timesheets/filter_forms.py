from datetime import date
from uuid import UUID

from django import forms
from django.utils.translation import gettext_lazy as _

from accounts.models import Company
from backoffice.forms import CalendarDateField, FilterForm, OfficeForm, ProjectField, SearchField
from timekeeping.services.timesheets import TimesheetStatus

STATUS_FILTERS = {
    "review": TimesheetStatus.NEEDS_REVIEW,
    "ready": TimesheetStatus.READY,
    "approved": TimesheetStatus.APPROVED,
}


class WeekForm(FilterForm):
    # Any day of the week.
    week = CalendarDateField()

    def get_week_start(self, company: Company) -> date:
        return company.get_week_start(self.get_values()["week"] or company.get_today())


class TimesheetFilterForm(WeekForm):
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))
    status = forms.ChoiceField(choices=[(name, name) for name in STATUS_FILTERS])
    search = SearchField(_("Search people"))


class SelectionForm(OfficeForm):
    """Each selected row posts the ids that it displayed, so an entry that arrived since is not approved unseen."""

    entry_ids = forms.Field(widget=forms.MultipleHiddenInput)

    def clean_entry_ids(self) -> list[UUID]:
        id_field = forms.UUIDField()
        return [id_field.clean(entry_id) for row in self.cleaned_data["entry_ids"] for entry_id in row.split()]

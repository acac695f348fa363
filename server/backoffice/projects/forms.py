from datetime import date, timedelta
from uuid import UUID

from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.common_fields import WEEKDAY_CHOICES, TimeZoneField, TypedDecimalField
from backoffice.forms import (
    CalendarDateField,
    FilterForm,
    OfficeForm,
    PeopleField,
    ProjectField,
    SearchField,
    TimeInput,
)
from projects.models import MAX_RADIUS_M, MIN_RADIUS_M

MAX_RANGE_DAYS = 90


class ProjectFilterForm(FilterForm):
    search = SearchField(_("Search projects"))
    status = forms.ChoiceField(label=_("Status"), choices={"": _("Active projects"), "closed": _("Closed projects")})


class CrewFilterForm(FilterForm):
    search = SearchField(_("Search the crew"))


class SiteForm(OfficeForm):
    title = _("Edit details")

    name = forms.CharField(label=_("Project name"), max_length=120)
    code = forms.CharField(label=_("Job number"), max_length=30)
    radius_m = forms.IntegerField(
        label=_("Clock-in radius in meters"),
        help_text=_("From 50 to 2,000. Include parking and the gate."),
        min_value=MIN_RADIUS_M,
        max_value=MAX_RADIUS_M,
    )


class ScheduleForm(OfficeForm):
    title = _("Edit schedule")

    shift_start = forms.TimeField(label=_("Shift start"), widget=TimeInput)
    time_zone = TimeZoneField(label=_("Time zone"))
    workdays = forms.TypedMultipleChoiceField(
        label=_("Workdays"),
        help_text=_("Late alerts go out only on workdays."),
        choices=WEEKDAY_CHOICES,
        coerce=int,
        required=False,
        widget=forms.CheckboxSelectMultiple,
    )


class BillingForm(OfficeForm):
    title = _("Edit billing")

    customer_name = forms.CharField(label=_("Customer (optional)"), max_length=120, required=False)
    customer_email = forms.EmailField(label=_("Customer email (optional)"), max_length=254, required=False)
    labor_markup_percent = TypedDecimalField(label=_("Labor markup (percent)"), max_value=100)
    material_markup_percent = TypedDecimalField(label=_("Material markup (percent)"), max_value=100)
    equipment_markup_percent = TypedDecimalField(label=_("Equipment markup (percent)"), max_value=100)


class CrewForm(OfficeForm):
    title = _("Add to crew")

    people = PeopleField(label=_("People"), required=False)
    source_project = ProjectField(
        label=_("Or everyone on another project"), empty_label=_("Choose a project"), required=False
    )

    def clean(self) -> None:
        if not self.errors and not any(self.cleaned_data.values()):
            self.add_error("people", _("Choose at least one person or a project."))

    def get_user_ids(self) -> list[UUID]:
        source_project = self.cleaned_data["source_project"]
        source_crew = source_project.assigned_users.filter_active() if source_project else []
        return [person.id for person in [*self.cleaned_data["people"], *source_crew]]


class NoWorkDatesForm(OfficeForm):
    title = _("Add no-work dates")

    first_date = CalendarDateField(label=_("First day"))
    last_date = CalendarDateField(label=_("Last day"), help_text=_("Leave empty for a single day."), required=False)

    def clean(self) -> None:
        if not self.errors and not 1 <= self._count_days() <= MAX_RANGE_DAYS:
            message = _("Choose a day on or after the first day, for up to %(count)s days.")
            self.add_error("last_date", message % {"count": MAX_RANGE_DAYS})

    def get_dates(self) -> list[date]:
        return [self.cleaned_data["first_date"] + timedelta(days=offset) for offset in range(self._count_days())]

    def _count_days(self) -> int:
        first_date = self.cleaned_data["first_date"]
        return ((self.cleaned_data["last_date"] or first_date) - first_date).days + 1

from datetime import date, time, timedelta
from typing import Any

from django import forms
from django.http import QueryDict
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from accounts.models import User
from backoffice.forms import CalendarDateField, OfficeForm, PersonField, ProjectField, TimeInput
from backoffice.timesheets.labels import BREAK_TYPE_LABELS
from backoffice.timesheets.wall_time import FoldField, WallTimeForm
from common.text import MAX_REASON_LENGTH
from projects.models import CostCode
from timekeeping.models import TimeEntry
from timekeeping.serializers.entries import MAX_BREAK_COUNT
from timekeeping.worked_time import Break, BreakType


class ReasonField(forms.CharField):
    def __init__(self, label: StrOrPromise) -> None:
        super().__init__(
            label=label,
            help_text=_("The worker can read this."),
            max_length=MAX_REASON_LENGTH,
            widget=forms.Textarea({"rows": 2}),
        )


class CostCodeField(forms.ModelChoiceField):
    def label_from_instance(self, cost_code: CostCode) -> str:
        return f"{cost_code.code} {cost_code.name}"


class BreakForm(WallTimeForm):
    """Every field is optional, because a row that was removed or left blank is ignored."""

    type = forms.ChoiceField(label=_("Break type"), choices=list(BREAK_TYPE_LABELS.items()), required=False)
    start = forms.TimeField(label=_("Break start"), widget=TimeInput, required=False)
    start_fold = FoldField(_("Which break start?"))
    end = forms.TimeField(label=_("Break end"), widget=TimeInput, required=False)
    end_fold = FoldField(_("Which break end?"))

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in ("start", "end"):
            self.set_initial_instant(name, self.initial.get(f"{name}_at"))

    def clean(self) -> None:
        if self.cleaned_data.get("end") and not self["start"].data:
            self.add_error("start", _("This is required."))


BreakFormSet = forms.formset_factory(BreakForm, extra=0, max_num=MAX_BREAK_COUNT, absolute_max=MAX_BREAK_COUNT)


class EntryForm(WallTimeForm):
    project = ProjectField(label=_("Project"), empty_label=_("Choose a project"))
    cost_code = CostCodeField(
        CostCode.objects.order_by("-is_active", "code"),
        label=_("Cost code"),
        empty_label=_("No cost code"),
        required=False,
    )
    in_date = CalendarDateField(label=_("Date"))
    in_time = forms.TimeField(label=_("Clock-in"), widget=TimeInput)
    in_time_fold = FoldField(_("Which clock-in?"))
    out_time = forms.TimeField(label=_("Clock-out"), widget=TimeInput)
    out_time_fold = FoldField(_("Which clock-out?"))
    out_date = CalendarDateField(label=_("End date, if overnight"), required=False)
    edit_reason = ReasonField(_("Reason"))

    service_field_names = {"inAt": "in_time", "outAt": "out_time"}

    def __init__(self, data: QueryDict | None, *, actor: User, initial: dict[str, Any]) -> None:
        super().__init__(data, actor=actor, initial=initial)
        self.break_forms = BreakFormSet(data, prefix="breaks", initial=initial.get("breaks"))

    def is_valid(self) -> bool:
        return super().is_valid() and self.break_forms.is_valid()

    def clean(self) -> None:
        values = self.cleaned_data
        if "in_date" not in values or "in_time" not in values:
            return
        in_date, in_time = values["in_date"], values["in_time"]
        out_date = (values.get("out_date") or in_date) if values.get("out_time") else timezone.localdate()
        values["in_at"] = self.resolve_instant("in_time", in_date)
        values["out_at"] = self.resolve_instant("out_time", out_date)
        values["breaks"] = self._resolve_breaks(in_date, in_time, is_overnight=out_date > in_date)

    def add_service_error(self, path: str, code: str) -> None:
        match path.split("."):
            case ["breaks", index, name]:
                self._filled_break_forms[int(index)].add_service_error(name, code)
            case _:
                super().add_service_error(path, code)

    def get_service_arguments(self) -> dict[str, Any]:
        values = self.cleaned_data
        return {
            "project_id": values["project"].id,
            "cost_code_id": values["cost_code"] and values["cost_code"].id,
            **{name: values[name] for name in ("in_at", "out_at", "breaks", "edit_reason")},
        }

    def _resolve_breaks(self, in_date: date, in_time: time, *, is_overnight: bool) -> list[Break]:
        def get_day(break_time: time | None) -> date:
            is_after_midnight = is_overnight and break_time is not None and break_time < in_time
            return in_date + timedelta(days=1) if is_after_midnight else in_date

        self._filled_break_forms = [
            form for form in self.break_forms if form.is_valid() and form.cleaned_data.get("start")
        ]
        breaks = []
        for form in self._filled_break_forms:
            start, end = (form.resolve_instant(name, get_day(form.cleaned_data[name])) for name in ("start", "end"))
            if start is not None:
                breaks.append(Break(start=start, end=end, type=form.cleaned_data["type"] or BreakType.MEAL))
        return breaks


class AddEntryForm(EntryForm):
    person = PersonField(label=_("Person"))


class VersionedForm(OfficeForm):
    """Posts the version that the user saw. The template shows the current values on a conflict."""

    version = forms.IntegerField(widget=forms.HiddenInput)
    has_version_conflict = False

    def add_service_error(self, path: str, code: str) -> None:
        if code == "version_conflict":
            self.has_version_conflict = True
        else:
            super().add_service_error(path, code)


class EditEntryForm(VersionedForm, EntryForm):
    def __init__(self, data: QueryDict | None, *, actor: User, entry: TimeEntry) -> None:
        in_date, out_date = timezone.localdate(entry.in_at), timezone.localdate(entry.out_at or entry.in_at)
        initial = {
            "version": entry.version,
            "project": entry.project_id,
            "cost_code": entry.cost_code_id,
            "in_date": in_date,
            "out_date": None if out_date == in_date else out_date,
            "breaks": [{"type": item.type, "start_at": item.start, "end_at": item.end} for item in entry.breaks],
        }
        super().__init__(data, actor=actor, initial=initial)
        self.set_initial_instant("in_time", entry.in_at)
        self.set_initial_instant("out_time", entry.out_at)
        # The service decides whether the entry may stay open.
        self.fields["out_time"].required = False


class VoidEntryForm(VersionedForm):
    edit_reason = ReasonField(_("Reason"))

from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.forms import FilterForm, OfficeForm, PersonField, PersonPicker, ProjectField
from backoffice.timesheets.entry_forms import ReasonField


class PersonFilterForm(FilterForm):
    person = PersonField(label=_("Person"), widget=PersonPicker({"placeholder": _("Everyone")}))


class FlaggedEntryFilterForm(PersonFilterForm):
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))


class DecisionFilterForm(PersonFilterForm):
    state = forms.ChoiceField(
        label=_("Status"), choices=[("", _("Waiting for a decision")), ("decided", _("Already decided"))]
    )


class DecisionForm(OfficeForm):
    reason = ReasonField(_("Reason"))


class AnswerForm(OfficeForm):
    reason = ReasonField(_("Your answer"))

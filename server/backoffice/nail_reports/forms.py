from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.forms import FilterForm, OfficeForm, ProjectField
from nail_reports.models import MAX_RESOLUTION_NOTE_LENGTH, NailIssue, NailReport


class ReportFilterForm(FilterForm):
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))
    status = forms.ChoiceField(label=_("Status"), choices=[("", _("All statuses")), *NailReport.Status.choices])


class IssueFilterForm(FilterForm):
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))
    status = forms.ChoiceField(label=_("Status"), choices=NailIssue.Status)


class ResolutionForm(OfficeForm):
    note = forms.CharField(
        label=_("What was corrected"), max_length=MAX_RESOLUTION_NOTE_LENGTH, widget=forms.Textarea({"rows": 3})
    )
    file = forms.FileField(
        label=_("Photo of the correction"),
        help_text=_("A JPEG or PNG of up to 10 MB."),
        error_messages={"required": _("Choose a photo of the correction.")},
        widget=forms.FileInput({"accept": "image/jpeg,image/png"}),
    )

    def get_context(self) -> dict[str, Any]:
        # A response cannot refill a file input, so htmx keeps the browser's when the error is elsewhere.
        self.fields["file"].widget.attrs["hx-preserve"] = self.is_bound and not self.has_error("file")
        return super().get_context()

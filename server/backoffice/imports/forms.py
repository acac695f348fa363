from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.forms import OfficeForm


class ImportForm(OfficeForm):
    file = forms.FileField(
        label=_("Spreadsheet file"), allow_empty_file=True, widget=forms.FileInput({"accept": ".xlsx,.csv,.tsv,.txt"})
    )
    is_confirmed = forms.BooleanField(required=False)

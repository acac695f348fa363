from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.forms import OfficeForm

CODE_ATTRIBUTES = {"autofocus": True, "autocomplete": "one-time-code", "class": "code-input", "spellcheck": "false"}


class EmailForm(OfficeForm):
    email = forms.EmailField(
        label=_("Work email"), max_length=254, widget=forms.EmailInput({"autofocus": True, "autocomplete": "email"})
    )


class EmailCodeForm(OfficeForm):
    code = forms.CharField(
        label=_("6-digit code"), max_length=20, widget=forms.TextInput({**CODE_ATTRIBUTES, "inputmode": "numeric"})
    )


class OfficeCodeForm(OfficeForm):
    code = forms.CharField(label=_("Office code"), max_length=20, widget=forms.TextInput(CODE_ATTRIBUTES))

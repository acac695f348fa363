from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.sign_in.forms import EmailCodeForm


class DeletionForm(EmailCodeForm):
    is_confirmed = forms.BooleanField(
        label=_("I understand that this cannot be undone."),
        error_messages={"required": _("Check this box to continue.")},
    )

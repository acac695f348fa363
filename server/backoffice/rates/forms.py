from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.common_fields import MoneyField
from backoffice.forms import FilterForm, OfficeForm, SearchField
from tickets.models import MAX_UNIT_COST_CENTS


class RateClassForm(OfficeForm):
    name = forms.CharField(
        label=_("Name"), help_text=_("If it has the name of a trade, it applies to those workers."), max_length=60
    )
    hourly_rate_cents = MoneyField(
        label=_("Dollars per hour"),
        help_text=_("A ticket cannot be approved while its rate class has no rate."),
        max_value=MAX_UNIT_COST_CENTS // 100,
        required=False,
    )
    is_active = forms.BooleanField(label=_("Offer it in the app"), initial=True, required=False)


class CostCodeForm(OfficeForm):
    code = forms.CharField(label=_("Code"), max_length=30)
    name = forms.CharField(label=_("Name"), max_length=120)
    is_active = forms.BooleanField(label=_("Offer it in the app"), initial=True, required=False)


class CostCodeFilterForm(FilterForm):
    search = SearchField(_("Search cost codes"))

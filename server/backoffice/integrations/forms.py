from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from backoffice.forms import DateInput, OfficeForm
from backoffice.integrations.setting_labels import SETTING_HELP_TEXTS, SETTING_LABELS
from exports.formats.registry import FORMATS_BY_TARGET
from exports.models import Destination, Format, Integration
from exports.periods import Period, create_period


class PeriodForm(OfficeForm):
    period_start = forms.DateField(label=_("First day"), widget=DateInput)
    period_end = forms.DateField(label=_("Last day"), widget=DateInput)

    def get_period(self) -> Period | None:
        """Return the period, or None after adding the reason to the form's errors."""
        if self.is_valid():
            with self.capture_service_errors():
                return create_period(**self.cleaned_data)
        return None


def serialize_period(period: Period) -> dict[str, str]:
    """Return `period` as the data of a `PeriodForm`."""
    return {"period_start": period.start.isoformat(), "period_end": period.end.isoformat()}


class IntegrationForm(OfficeForm):
    """Also has a field for the format, and one for each setting of `selected_format` or else of the stored format."""

    destination = forms.ChoiceField(label=_("Delivery"), choices=Destination.choices, widget=forms.RadioSelect)
    email = forms.EmailField(label=_("Send files to"), required=False, max_length=254)
    webhook_url = forms.CharField(
        label=_("Webhook address"),
        help_text=_("A public HTTPS address. After saving, copy the signing secret to the receiver."),
        required=False,
        max_length=2000,
        widget=forms.URLInput({"placeholder": "https://"}),
    )

    def __init__(self, *args: Any, integration: Integration, selected_format: str) -> None:
        formats = FORMATS_BY_TARGET[integration.target]
        file_format = formats.get(selected_format, formats[integration.format])
        self.stored_settings = file_format.resolve_settings(integration.format_settings)
        super().__init__(*args, initial={name: getattr(integration, name) for name in self.base_fields})

        self.fields["format"] = forms.ChoiceField(
            label=_("Format"), choices=[(name, Format(name).label) for name in formats], initial=integration.format
        )
        for name, value in self.stored_settings.items():
            self.fields[name] = forms.CharField(
                label=SETTING_LABELS[name], help_text=SETTING_HELP_TEXTS.get(name, ""), initial=value, required=False
            )

    @property
    def setting_fields(self) -> list[forms.BoundField]:
        return [self[name] for name in self.stored_settings]

    def clean(self) -> None:
        # The field of another destination is hidden, so its error could not be seen or fixed.
        for name, destination in (("email", Destination.EMAIL), ("webhook_url", Destination.WEBHOOK)):
            if self.cleaned_data.get("destination") != destination:
                self.errors.pop(name, None)
        self.cleaned_data["format_settings"] = {name: self.cleaned_data.pop(name, "") for name in self.stored_settings}

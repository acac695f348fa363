from datetime import timedelta
from typing import Any
from uuid import UUID

from django import forms
from django.db.models import F
from django.db.models.lookups import Exact
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from backoffice.common_fields import TypedDecimalField
from backoffice.forms import FilterForm, OfficeForm, ProjectField
from common.formatting import format_money, format_quantity
from common.text import MAX_REASON_LENGTH
from tickets.models import RateClass, Ticket, TicketQuerySet
from tickets.services.pricing import PricedLabor, PricedTicket

MARKUP_FIELD_NAMES = ["labor_markup_percent", "material_markup_percent", "equipment_markup_percent"]
MIN_AGE_CHOICES = [
    ("", _("Any age")),
    (7, _("7 days or older")),
    (14, _("14 days or older")),
    (30, _("30 days or older")),
    (60, _("60 days or older")),
]


class TicketFilterForm(FilterForm):
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))
    status = forms.ChoiceField(label=_("Status"), choices=[("", _("All statuses")), *Ticket.Status.choices])
    min_age_days = forms.TypedChoiceField(label=_("Age of the work"), choices=MIN_AGE_CHOICES, coerce=int)

    def filter_tickets(self, actor: User) -> TicketQuerySet:
        """Return the matching tickets: the signed ones, which need a decision, and then the newest."""
        values = self.get_values()
        tickets = Ticket.objects.filter_by_user_access(actor)
        tickets = tickets.filter(**{name: values[name] for name in ["project", "status"] if values[name]})
        if values["min_age_days"]:
            tickets = tickets.filter(date__lte=actor.get_company().get_today() - timedelta(values["min_age_days"]))
        is_signed = Exact(F("status"), Ticket.Status.SIGNED)
        return tickets.order_by(is_signed.desc(), "-date", "-number", "id")


class PricingForm(OfficeForm):
    """Has one rate class field for each labor line of `default_pricing`, which also supplies the initial values."""

    labor_markup_percent = TypedDecimalField(label=_("Labor"), max_value=100)
    material_markup_percent = TypedDecimalField(label=_("Materials"), max_value=100)
    equipment_markup_percent = TypedDecimalField(label=_("Equipment"), max_value=100)
    expected_grand_total_cents = forms.IntegerField(required=False)

    def __init__(self, *args: Any, actor: User, default_pricing: PricedTicket) -> None:
        initial = {name: getattr(default_pricing.pricing, name) for name in MARKUP_FIELD_NAMES}
        super().__init__(*args, actor=actor, initial=initial)
        rate_classes = RateClass.objects.filter_by_user_access(actor).filter(is_active=True).order_by("name")
        choices = [(str(rate_class.id), _describe_rate_class(rate_class)) for rate_class in rate_classes]
        self.line_ids_by_field_name = {}
        for labor in default_pricing.labor:
            field_name = f"rate_class_{labor.line.id}"
            self.line_ids_by_field_name[field_name] = labor.line.id
            self.fields[field_name] = _create_rate_class_field(labor, choices)

    def list_rate_class_fields(self) -> list[forms.BoundField]:
        return [self[name] for name in self.line_ids_by_field_name]

    def list_markup_fields(self) -> list[forms.BoundField]:
        return [self[name] for name in MARKUP_FIELD_NAMES]

    def get_pricing_options(self) -> dict[str, Any]:
        rate_class_ids = {line_id: self.cleaned_data[name] for name, line_id in self.line_ids_by_field_name.items()}
        return {"rate_class_ids": rate_class_ids, **{name: self.cleaned_data[name] for name in MARKUP_FIELD_NAMES}}


class RejectionForm(OfficeForm):
    reason = forms.CharField(
        label=_("Reason"),
        help_text=_("The foreman sees this, and can copy the ticket to a new one."),
        max_length=MAX_REASON_LENGTH,
        widget=forms.Textarea({"rows": 3}),
    )


class TicketEmailForm(OfficeForm):
    email = forms.EmailField(label=_("Send to"), max_length=254)


def _describe_rate_class(rate_class: RateClass) -> str:
    cents = rate_class.hourly_rate_cents
    rate = gettext("No rate") if cents is None else f"{format_money(cents)}/h"
    return f"{rate_class.name} · {rate}"


def _create_rate_class_field(labor: PricedLabor, choices: list[tuple[str, str]]) -> forms.Field:
    return forms.TypedChoiceField(
        label=f"{labor.line.name} · {format_quantity(labor.line.quantity)} h",
        choices=[("", gettext("Choose a rate class")), *choices],
        coerce=UUID,
        initial=labor.rate_class_id,
    )

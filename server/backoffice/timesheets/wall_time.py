"""Turns the date and time that a person types into an instant, in the request's time zone."""

from datetime import UTC, date, datetime

from django import forms
from django.utils import timezone
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise

from backoffice.forms import OfficeForm


def is_repeated_time(local_time: datetime) -> bool:
    return local_time.replace(fold=0).timestamp() < local_time.replace(fold=1).timestamp()


def is_skipped_time(local_time: datetime) -> bool:
    return local_time.replace(fold=0).timestamp() > local_time.replace(fold=1).timestamp()


class FoldField(forms.IntegerField):
    """The `datetime.fold` of a time field. It has choices only while daylight saving repeats that time."""

    def __init__(self, label: StrOrPromise) -> None:
        super().__init__(label=label, required=False, min_value=0, max_value=1, widget=forms.RadioSelect)


class WallTimeForm(OfficeForm):
    """Each time field `name` of a subclass has a `FoldField` named `<name>_fold`."""

    def set_initial_instant(self, name: str, instant: datetime | None) -> None:
        if instant is None:
            return
        local_time = timezone.localtime(instant)
        self.initial.update({name: local_time.time(), f"{name}_fold": local_time.fold})
        if is_repeated_time(local_time):
            self._show_fold_choices(name, local_time)

    def resolve_instant(self, name: str, day: date) -> datetime | None:
        """Return the instant of the time field `name` on `day`; None if it is blank or this adds an error to it."""
        if self.cleaned_data.get(name) is None:
            return None

        local_time = datetime.combine(day, self.cleaned_data[name], timezone.get_current_timezone())
        fold = self.cleaned_data.get(f"{name}_fold")
        if is_skipped_time(local_time):
            self.add_error(name, _("Clocks skipped this time for daylight saving. Choose another."))
            return None
        if is_repeated_time(local_time):
            self._show_fold_choices(name, local_time)
            if fold is None:
                self.add_error(f"{name}_fold", _("Clocks went back that night, so this time came twice. Choose one."))
                return None
        return local_time.replace(fold=fold or 0).astimezone(UTC)

    def list_visible_fold_fields(self) -> list[forms.BoundField]:
        return [field for field in self if isinstance(field.field, FoldField) and field.field.widget.choices]

    def _show_fold_choices(self, name: str, local_time: datetime) -> None:
        labels = [_("The first time (%(zone)s)"), _("The second time (%(zone)s)")]
        self.fields[f"{name}_fold"].widget.choices = [
            (fold, label % {"zone": local_time.replace(fold=fold).tzname()}) for fold, label in enumerate(labels)
        ]

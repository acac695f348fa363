from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db.models import F
from django.forms.renderers import TemplatesSetting
from django.utils.text import camel_case_to_spaces
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from accounts.models import User
from accounts.querysets import CompanyQuerySet
from backoffice.errors import describe_error
from common.date_limits import is_supported_date
from common.errors import InvalidInputError, ServiceError
from projects.models import Project

# Replaces Django's wording, by validation error code.
FIELD_ERROR_MESSAGES = {
    "invalid_choice": _("That option is no longer available. Choose another."),
    "max_decimal_places": _("Use up to %(max)s decimals."),
    "max_length": _("Use %(limit_value)s characters or fewer."),
    "max_value": _("Enter %(limit_value)s or less."),
    "min_value": _("Enter %(limit_value)s or more."),
}


class OfficeFormRenderer(TemplatesSetting):
    form_template_name = "office/forms/form.html"
    field_template_name = "office/forms/field.html"


class FilterFormRenderer(OfficeFormRenderer):
    field_template_name = "office/forms/filter_field.html"


class OfficeForm(forms.Form):
    """Limits every model choice field to the rows that `actor` may read, or to none without an actor."""

    # Maps a ServiceError's field path to a form field, where the name is not the path in snake_case.
    service_field_names: dict[str, str] = {}

    def __init__(self, *args: Any, actor: User | None = None, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for field in self.fields.values():
            if isinstance(field, forms.ModelChoiceField) and isinstance(field.queryset, CompanyQuerySet):
                field.queryset = field.queryset.filter_by_user_access(actor) if actor else field.queryset.none()

    def full_clean(self) -> None:
        # Not in __init__, because subclasses add fields after it returns.
        for field in self.fields.values():
            field.error_messages.update(FIELD_ERROR_MESSAGES)
        super().full_clean()

    def require_valid_data(self) -> dict[str, Any]:
        """Return `cleaned_data`, or raise for a form that has no page to show its errors on."""
        if not self.is_valid():
            raise InvalidInputError("invalid_input", self.errors.as_text())
        return self.cleaned_data

    @contextmanager
    def capture_service_errors(self) -> Iterator[None]:
        """Suppress a ServiceError of the block, and add it to its fields or to the top of the form."""
        try:
            yield
        except ServiceError as error:
            for path, code in (error.fields or {"": error.code}).items():
                self.add_service_error(path, code)

    def add_service_error(self, path: str, code: str) -> None:
        name = self.service_field_names.get(path, camel_case_to_spaces(path).replace(" ", "_"))
        self.add_error(name if name in self.fields else None, describe_error(code))


class FilterForm(OfficeForm):
    """A form bound to the query string. Every field is optional."""

    default_renderer = FilterFormRenderer

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **{"auto_id": "filter_%s", **kwargs})
        for field in self.fields.values():
            field.required = False

    def get_values(self) -> dict[str, Any]:
        """Return each field's value, or `None` for one that is invalid."""
        self.full_clean()
        return {name: self.cleaned_data.get(name) for name in self.fields}


class SearchField(forms.CharField):
    def __init__(self, label: StrOrPromise) -> None:
        super().__init__(label=label, max_length=100, widget=forms.SearchInput({"placeholder": label}))


class DateInput(forms.DateInput):
    input_type = "date"

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs, format="%Y-%m-%d")


class CalendarDateField(forms.DateField):
    widget = DateInput

    def validate(self, value: Any) -> None:
        super().validate(value)
        if value and not is_supported_date(value):
            raise ValidationError(self.error_messages["invalid"], code="invalid")


class TimeInput(forms.TimeInput):
    input_type = "time"

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs, format="%H:%M")


class PersonPicker(forms.Select):
    """A combobox that searches on the server. It renders only the selected people, in one query."""

    template_name = "office/forms/person_picker.html"
    choices: Any

    def get_context(self, name: str, value: Any, attrs: dict[str, Any] | None) -> dict[str, Any]:
        # Select.get_context would load every choice.
        context = forms.Widget.get_context(self, name, value, attrs)
        try:
            people = list(self.choices.queryset.filter(id__in=filter(None, context["widget"]["value"])))
        except ValidationError:
            people = []
        return {**context, "people": people, "is_multiple": self.allow_multiple_selected}

    def use_required_attribute(self, initial: Any) -> bool:
        return False


class PeoplePicker(PersonPicker, forms.SelectMultiple):
    pass


class PersonField(forms.ModelChoiceField):
    widget = PersonPicker

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(User.objects.all(), **kwargs)


class PeopleField(forms.ModelMultipleChoiceField):
    widget = PeoplePicker

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(User.objects.order_by("first_name", "last_name"), **kwargs)


class ProjectField(forms.ModelChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Project.objects.order_by(F("closed_at").desc(nulls_first=True), "name"), **kwargs)

    def label_from_instance(self, project: Project) -> str:
        return project.name

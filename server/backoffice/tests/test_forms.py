import pytest
from django import forms
from django.utils import translation

from accounts.tests.factories import UserFactory
from backoffice.forms import FilterForm, OfficeForm, PeopleField, PersonField
from backoffice.sign_in.forms import EmailForm
from backoffice.tests.helpers import get_text
from common.errors import ConflictError, InvalidFieldError


class ExampleForm(OfficeForm):
    first_name = forms.CharField(required=False, max_length=5)
    hours = forms.DecimalField(required=False, min_value=1, max_value=24, decimal_places=2)
    person = PersonField(required=False)
    people = PeopleField(required=False)


class ExampleFilterForm(FilterForm):
    day = forms.DateField()
    query = forms.CharField()


def capture_error(error):
    form = ExampleForm({})
    assert form.is_valid()
    with form.capture_service_errors():
        raise error
    return form.errors


def test_service_error_is_added_to_its_field():
    assert capture_error(InvalidFieldError("firstName", "max_length", "")) == {"first_name": ["This is too long."]}


def test_unknown_error_code_is_never_shown():
    assert capture_error(ConflictError("new_code", "detail")) == {"__all__": ["Something went wrong. Try again."]}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("first_name", "Guadalupe", "Use 5 characters or fewer."),
        ("hours", "0", "Enter 1 or more."),
        ("hours", "25", "Enter 24 or less."),
        ("hours", "7.125", "Use up to 2 decimals."),
    ],
)
def test_error_of_an_exceeded_limit_names_the_limit(field_name, value, expected_message):
    assert ExampleForm({field_name: value}).errors == {field_name: [expected_message]}


def test_invalid_filter_is_ignored():
    assert ExampleFilterForm({"day": "never", "query": "Ana"}).get_values() == {"day": None, "query": "Ana"}


def test_person_of_another_company_is_invalid(pm, other_company_admin):
    form = ExampleForm({"person": other_company_admin.id, "people": [other_company_admin.id]}, actor=pm)

    assert set(form.errors) == {"person", "people"}
    assert other_company_admin.full_name not in str(form)


def test_picker_renders_only_the_selected_people(pm, worker, foreman):
    markup = str(ExampleForm(initial={"person": worker.id, "people": [foreman]}, actor=pm))

    assert [user.full_name in markup for user in (worker, foreman, pm)] == [True, True, False]


def test_picker_renders_an_error_for_a_malformed_id(pm):
    assert 'id="id_person_error"' in str(ExampleForm({"person": "abc"}, actor=pm))


def test_person_search_ignores_accents_and_other_companies(create_office_client, pm):
    UserFactory(company=pm.company, first_name="José", last_name="Peña")
    UserFactory(first_name="Jose", last_name="Other")

    response = create_office_client(pm).get("/office/person-options/?query=jose")

    assert [person.full_name for person in response.context["people"]] == ["José Peña"]


def test_person_search_is_limited_to_20_options(create_office_client, pm):
    UserFactory.create_batch(25, company=pm.company)

    response = create_office_client(pm).get("/office/person-options/")

    assert len(response.context["people"]) == 20
    assert "Keep typing" in get_text(response)


def test_person_search_applies_minimum_role(create_office_client, pm, admin, worker):
    assert create_office_client(pm).get("/office/person-options/?minimum_role=pm").context["people"] == [admin, pm]


def test_spanish_catalog_overrides_the_form_errors_of_django_and_rest_framework():
    with translation.override("es"):
        assert EmailForm({"email": "ana"}).errors == {"email": ["Escribe un correo válido."]}

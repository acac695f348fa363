import pytest

from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from onboarding.imports.tests.files import create_csv_file
from projects.tests.factories import CostCodeFactory
from tickets.models import RateClass
from tickets.tests.factories import RateClassFactory

URL = "/office/rates/"


@pytest.mark.parametrize(("rate", "expected_cents"), [("$1,250.00", 125000), ("", None)])
def test_rate_class_is_added(pm_browser, company, rate, expected_cents):
    pm_browser.post(f"{URL}rate-classes/new/", {"name": "Carpenter", "hourly_rate_cents": rate, "is_active": "on"})

    assert RateClass.objects.get(company=company, is_active=True).hourly_rate_cents == expected_cents


def test_ambiguous_rate_is_a_field_error(pm_browser):
    response = pm_browser.post(f"{URL}rate-classes/new/", {"name": "Carpenter", "hourly_rate_cents": "1,250"})

    assert "can be read in two ways" in response.context["form"].errors["hourly_rate_cents"][0]


def test_rate_class_form_shows_the_rate_in_dollars(pm_browser, company):
    rate_class = RateClassFactory(company=company, hourly_rate_cents=8250)

    assert 'value="82.50"' in pm_browser.get(f"{URL}rate-classes/{rate_class.id}/").text


def test_cost_code_is_renamed_and_deactivated(pm_browser, company):
    cost_code = CostCodeFactory(company=company)

    pm_browser.post(f"{URL}cost-codes/{cost_code.id}/", {"code": "0100", "name": "Doors"})

    assert "0100 Doors Hidden" in get_text(pm_browser.get(f"{URL}cost-codes/"))


def test_duplicate_cost_code_is_a_field_error(pm_browser, company):
    response = pm_browser.post(
        f"{URL}cost-codes/new/", {"code": CostCodeFactory(company=company).code, "name": "Doors"}
    )

    assert response.context["form"].errors == {"code": ["This code is already on the list."]}


def test_cost_code_search_ignores_accents(pm_browser, company):
    cost_code = CostCodeFactory(company=company, name="Demolición")
    CostCodeFactory(company=company)

    assert list(pm_browser.get(f"{URL}cost-codes/", {"search": "demolicion"}).context["page"]) == [cost_code]


@pytest.mark.parametrize(("is_confirmed", "expected_count"), [("", 0), ("true", 1)])
def test_cost_codes_are_imported_only_on_confirmation(pm_browser, company, is_confirmed, expected_count):
    fields = {"file": create_csv_file("Code;Name\n0100;Doors"), "is_confirmed": is_confirmed}

    pm_browser.post(f"{URL}cost-codes/import/", fields)

    assert company.cost_codes.count() == expected_count


@pytest.mark.parametrize(("path", "factory"), [("", RateClassFactory), ("cost-codes/", CostCodeFactory)])
def test_list_omits_records_of_another_company(pm_browser, other_company_admin, path, factory):
    factory(company=other_company_admin.company)

    assert list(pm_browser.get(URL + path).context["page"]) == []


@pytest.mark.parametrize(("path", "factory"), [("", RateClassFactory), ("cost-codes/", CostCodeFactory)])
def test_query_count_is_constant(pm_browser, company, path, factory):
    factory(company=company)
    initial_count = count_queries(pm_browser, URL + path)
    for index in range(60):
        factory(company=company, name=f"Trade {index}")

    assert count_queries(pm_browser, URL + path) == initial_count

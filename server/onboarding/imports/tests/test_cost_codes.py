import pytest

from common.errors import AccessDeniedError
from onboarding.imports.cost_codes import import_cost_codes, plan_cost_code_import
from onboarding.imports.plans import InvalidRowsError
from onboarding.imports.tests.files import create_csv_file
from projects.tests.factories import CostCodeFactory


def import_rows(actor, text):
    return import_cost_codes(actor=actor, file=create_csv_file(f"Code,Name,Active\n{text}"))


def list_cost_codes(company):
    return list(company.cost_codes.order_by("code").values_list("code", "name", "is_active"))


def test_import_adds_new_codes_and_updates_existing_ones(pm, company):
    CostCodeFactory(company=company, code="0100", name="Demo")

    import_rows(pm, "0100,Demolition,no\n0200,Framing,\n")

    assert list_cost_codes(company) == [("0100", "Demolition", False), ("0200", "Framing", True)]


def test_code_that_lost_its_leading_zeros_matches_the_stored_one(pm, company):
    CostCodeFactory(company=company, code="0100", name="Demolition")

    assert import_rows(pm, "100,Demolition\n").changed_rows == []


def test_preview_writes_nothing(pm, company):
    plan_cost_code_import(actor=pm, file=create_csv_file("Code,Name\n100,Doors\n"))

    assert list_cost_codes(company) == []


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [("100,Trim", "duplicate_value"), ("200,", "required"), ("200,Trim,maybe", "unknown_status")],
)
def test_invalid_row_rejects_the_whole_file(pm, company, row, expected_code):
    with pytest.raises(InvalidRowsError) as error:
        import_rows(pm, f"100,Doors\n{row}\n")

    assert [(error.row_number, error.code) for error in error.value.row_errors] == [(3, expected_code)]
    assert list_cost_codes(company) == []


def test_same_code_in_another_company_is_unchanged(pm):
    other_cost_code = CostCodeFactory(code="100", name="Roofing")

    import_rows(pm, "100,Doors\n")

    assert list_cost_codes(other_cost_code.company) == [("100", "Roofing", True)]


def test_foreman_cannot_import(foreman):
    with pytest.raises(AccessDeniedError):
        import_rows(foreman, "100,Doors\n")

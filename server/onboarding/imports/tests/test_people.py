import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import PayRateFactory, UserFactory
from common.errors import AccessDeniedError
from onboarding.imports.people.planning import plan_people_import
from onboarding.imports.people.saving import import_people
from onboarding.imports.plans import InvalidRowsError
from onboarding.imports.tests.files import create_csv_file
from projects.tests.factories import ProjectFactory

HEADER = "First name,Last name,Employee number,Email,Role,Pay rate,Projects"


def import_rows(actor, text, header=HEADER, should_send_invitations=True):
    file = create_csv_file(f"{header}\n{text}")
    return import_people(actor=actor, file=file, should_send_invitations=should_send_invitations)


def get_row_errors(actor, text, header=HEADER):
    with pytest.raises(InvalidRowsError) as error:
        import_rows(actor, text, header)
    return [(row_error.row_number, row_error.code) for row_error in error.value.row_errors]


@pytest.fixture
def employee(company):
    return UserFactory(
        company=company, first_name="José", last_name="Núñez", employee_number="0042", email="jose@example.com"
    )


def test_import_creates_a_user_with_a_pay_rate_and_projects(admin, project):
    import_rows(admin, f'Luz,Peña,007,Luz@Example.com,Capataz,"$32,50",{project.code}')

    user = admin.company.users.get(employee_number="007")
    assert (user.full_name, user.email, user.role) == ("Luz Peña", "luz@example.com", "foreman")
    assert user.pay_rates.get().hourly_rate_cents == 3250
    assert user.assigned_projects.get() == project


def test_preview_writes_nothing(admin):
    plan = plan_people_import(actor=admin, file=create_csv_file(f"{HEADER}\nLuz,Peña"))

    assert (plan.counts_by_action["create"], User.objects.count()) == (1, 1)


def test_repeated_import_changes_nothing(admin, project):
    text = f"Luz,Peña,7,,,30,{project.code}\nLuz,Peña,,luz@example.com\nTom,Novak"
    import_rows(admin, text)

    assert import_rows(admin, text).changed_rows == []
    assert User.objects.filter(last_name__in=["Peña", "Novak"]).count() == 3


@pytest.mark.parametrize("should_send_invitations", [True, False])
def test_invitations_are_optional(admin, should_send_invitations):
    import_rows(admin, "Luz,Peña,,luz@example.com", should_send_invitations=should_send_invitations)

    assert User.objects.get(email="luz@example.com").is_invitation_pending is should_send_invitations


@pytest.mark.parametrize("cells", ["José,Núñez,42,", "JOSE,NUNEZ,,", "Pepe,Núñez,0042,jose@example.com"])
def test_matching_row_updates_the_user_and_keeps_their_identifiers(admin, employee, cells):
    import_rows(admin, f"{cells},foreman")

    employee.refresh_from_db()
    assert (employee.role, employee.employee_number, employee.email) == ("foreman", "0042", "jose@example.com")
    assert not employee.is_invitation_pending


def test_name_in_capitals_without_accents_changes_nothing(admin, employee):
    assert import_rows(admin, "JOSE,NUNEZ,0042").changed_rows == []


def test_same_name_with_another_employee_number_is_a_new_user(admin, employee):
    import_rows(admin, "José,Núñez,43")

    assert User.objects.filter(last_name="Núñez").count() == 2


def test_new_pay_rate_starts_today_and_keeps_the_earlier_one(admin, employee):
    earlier_rate = PayRateFactory(user=employee, hourly_rate_cents=3000)

    import_rows(admin, "José,Núñez,0042,,,31.25/hr")

    expected = [(earlier_rate.effective_from, 3000), (admin.company.get_today(), 3125)]
    assert list(employee.pay_rates.values_list("effective_from", "hourly_rate_cents")) == expected


def test_projects_are_added_by_code_or_name_and_none_is_removed(admin, worker, project):
    school = ProjectFactory(company=admin.company, name="Lake School")
    clinic = ProjectFactory(company=admin.company, name="Clinic")

    import_rows(admin, f"Ana,Reyes,,,,,lake school; {clinic.code}")

    assert set(worker.assigned_projects.all()) == {project, school, clinic}


@pytest.mark.parametrize(("name", "expected_last_name"), [("Luz Peña", "Peña"), ('"de la Peña, Luz"', "de la Peña")])
def test_full_name_column_is_split(admin, name, expected_last_name):
    import_rows(admin, f"{name},7", header="Name,Employee #")

    assert User.objects.get(first_name="Luz").last_name == expected_last_name


def test_full_name_of_three_words_is_rejected(admin):
    assert get_row_errors(admin, "Luz Peña Ortiz,7", header="Name,Employee #") == [(2, "ambiguous_full_name")]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Tom,", "required"),
        (f"Tom,{'x' * 61}", "too_long"),
        ("Tom,Novak,,tom@", "invalid_email"),
        ("Tom,Novak,,,Boss", "unknown_role"),
        ('Tom,Novak,,,,"1,250"', "ambiguous_number"),
        ("Tom,Novak,,,,32.505", "fractional_cents"),
        ("Tom,Novak,,,,0", "rate_out_of_range"),
        ("Tom,Novak,,,,,Nowhere", "unknown_project"),
        ("Tom,Novak,07", "duplicate_value"),
        ("Tom,Novak,,LUZ@example.com", "duplicate_value"),
        ("Luz,Peña", "duplicate_name"),
        ("Tom,Novak,0042", "belongs_to_colleague"),
        ("José,Núñez,,other@example.com", "ambiguous_person"),
        ("Jo,Marsh,,,worker", "admin_access_change"),
    ],
)
def test_invalid_row_rejects_the_whole_file(admin, employee, row, expected_code):
    assert get_row_errors(admin, f"Luz,Peña,7,luz@example.com\n{row}") == [(3, expected_code)]
    assert User.objects.count() == 2


def test_two_rows_for_one_user_are_rejected(admin, employee):
    assert get_row_errors(admin, "José,Núñez,0042\nJosé,Núñez,,jose@example.com") == [(3, "duplicate_person")]


def test_email_of_another_company_is_rejected(admin, other_company_admin):
    assert get_row_errors(admin, f"Tom,Novak,,{other_company_admin.email}") == [(2, "email_in_use")]


def test_project_of_another_company_is_rejected(admin):
    assert get_row_errors(admin, f"Tom,Novak,,,,,{ProjectFactory().code}") == [(2, "unknown_project")]


def test_user_who_signed_in_before_the_import_joins_with_their_account(admin):
    user = UserFactory(company=None)

    import_rows(admin, f"Tom,Novak,,{user.email}")

    assert admin.company.users.get(last_name="Novak").id == user.id


def test_account_without_a_company_does_not_block_a_changed_email(admin, employee):
    UserFactory(company=None, email="new@example.com")

    import_rows(admin, "José,Núñez,0042,new@example.com")

    assert User.objects.get(email="new@example.com") == employee


def test_deleted_account_does_not_get_its_email_back(admin, employee):
    now = timezone.now()
    User.objects.filter(id=employee.id).update(email=None, deactivated_at=now, account_deleted_at=now)

    plan = import_rows(admin, "José,Núñez,0042,jose@example.com")

    assert (plan.counts_by_action["skip"], User.objects.get(id=employee.id).email) == (1, None)


def test_row_marked_inactive_is_skipped(admin):
    plan = import_rows(admin, "Tom,Novak,Terminated", header="First,Last,Status")

    assert (plan.counts_by_action["skip"], User.objects.count()) == (1, 1)


def test_pm_cannot_import(pm):
    with pytest.raises(AccessDeniedError):
        import_rows(pm, "Tom,Novak")


def test_query_count_is_independent_of_the_row_count(admin, project):
    def count_queries(numbers):
        text = "\n".join(f"Tom,Novak,{number},tom{number}@example.com,,30,{project.code}" for number in numbers)
        with CaptureQueriesContext(connection) as queries:
            import_rows(admin, text)
        return len(queries)

    assert count_queries(range(1)) == count_queries(range(200))

from datetime import timedelta

from django.utils import timezone

from accounts.tests.factories import PayRateFactory
from backoffice.tests.helpers import get_text
from projects.tests.factories import ProjectFactory

URL = "/office/people/"
FIELDS = {"first_name": "Luz", "last_name": "Peña", "role": "foreman", "language": "es", "employee_number": "007"}


def test_invitation_adds_the_person_to_their_projects(admin_browser, project):
    response = admin_browser.post(f"{URL}invite/", {**FIELDS, "email": "Luz@example.com", "projects": [project.id]})

    person = project.assigned_users.get(email="luz@example.com")
    assert response["HX-Redirect"] == f"{URL}{person.id}/"


def test_invitation_preselects_the_only_active_project(admin_browser, project):
    ProjectFactory(company=project.company, closed_at=timezone.now())

    assert admin_browser.get(f"{URL}invite/").context["form"]["projects"].value() == [project.id]


def test_invitation_preselects_none_of_several_projects(admin_browser, project):
    ProjectFactory(company=project.company)

    assert admin_browser.get(f"{URL}invite/").context["form"]["projects"].value() == []


def test_used_employee_number_is_a_field_error(admin_browser, worker):
    admin_browser.post(f"{URL}invite/", FIELDS)

    response = admin_browser.post(f"{URL}{worker.id}/edit/", FIELDS)

    assert response.context["form"].errors == {"employee_number": ["Someone else already has this employee number."]}


def test_edit_saves_the_role_and_employee_number(admin_browser, worker):
    admin_browser.post(f"{URL}{worker.id}/edit/", FIELDS)

    worker.refresh_from_db()
    assert (worker.role, worker.employee_number) == ("foreman", "007")


def test_last_admin_cannot_be_demoted(admin_browser, admin):
    assert "The company needs an admin" in get_text(admin_browser.post(f"{URL}{admin.id}/edit/", FIELDS))


def test_pay_rate_accepts_a_decimal_comma(admin_browser, worker):
    admin_browser.post(f"{URL}{worker.id}/pay-rate/", {"hourly_rate_cents": "$32,5"})

    assert worker.pay_rates.get().hourly_rate_cents == 3250


def test_second_pay_rate_cannot_start_in_an_earlier_week(admin_browser, company, worker):
    PayRateFactory(user=worker)
    fields = {"hourly_rate_cents": "35", "effective_from": company.get_today() - timedelta(days=7)}

    response = admin_browser.post(f"{URL}{worker.id}/pay-rate/", fields)

    assert "Earlier weeks cannot change" in response.context["form"].errors["effective_from"][0]


def test_pm_can_clear_every_project(create_office_client, pm, worker, project):
    create_office_client(pm, is_htmx=True).post(f"{URL}{worker.id}/projects/")

    assert not worker.assigned_projects.exists()


def test_project_choices_have_a_closed_project_only_if_assigned(admin_browser, company, worker):
    assigned_project = ProjectFactory(company=company, closed_at=timezone.now(), assigned_users=[worker])
    ProjectFactory(company=company, closed_at=timezone.now())
    ProjectFactory()

    form = admin_browser.get(f"{URL}{worker.id}/projects/").context["form"]

    assert list(form.fields["projects"].queryset) == [assigned_project]

import pytest
from django.utils import timezone

from accounts.tests.factories import PayRateFactory, UserFactory
from faces.tests.factories import FaceProfileFactory

WORKER_FIELDS = {"id", "companyId", "firstName", "lastName", "name", "role", "trade", "active"}
FOREMAN_FIELDS = WORKER_FIELDS | {"faceStatus"}
PM_FIELDS = FOREMAN_FIELDS | {"email", "phone", "employeeNumber", "language", "assignedProjectIds"}
ADMIN_FIELDS = PM_FIELDS | {"hourlyRateCents", "payRates"}


def list_names(api_client, **params):
    return [user["name"] for user in api_client.get("/users", params).json()["results"]]


@pytest.mark.parametrize(
    ("role", "expected_fields"),
    [("worker", WORKER_FIELDS), ("foreman", FOREMAN_FIELDS), ("pm", PM_FIELDS), ("admin", ADMIN_FIELDS)],
)
def test_each_role_reads_only_its_fields(company, worker, create_api_client, role, expected_fields):
    PayRateFactory(user=worker)

    body = create_api_client(UserFactory(company=company, role=role)).get(f"/users/{worker.id}").json()

    assert {name for name, value in body.items() if value is not None} == expected_fields


def test_list_holds_only_the_own_company_by_name(admin, worker, other_company_admin, create_api_client):
    assert list_names(create_api_client(admin)) == ["Ana Reyes", "Jo Marsh"]


def test_search_ignores_case_accents_and_word_order(company, admin, create_api_client):
    UserFactory(company=company, first_name="José", last_name="Núñez")

    assert list_names(create_api_client(admin), search="nunez JOSE") == ["José Núñez"]


def test_only_a_pm_searches_by_email(pm, worker, foreman, create_api_client):
    assert list_names(create_api_client(pm), search=worker.email) == ["Ana Reyes"]
    assert list_names(create_api_client(foreman), search=worker.email) == []


def test_list_filters_by_project(admin, project, create_api_client):
    assert list_names(create_api_client(admin), projectId=project.id) == ["Ana Reyes", "Frank Doyle"]


def test_list_filters_by_active_state(company, admin, create_api_client):
    UserFactory(company=company, deactivated_at=timezone.now())

    assert list_names(create_api_client(admin), active=True) == ["Jo Marsh"]


@pytest.mark.parametrize("user_count", [2, 40])
def test_list_makes_seven_queries(company, admin, create_api_client, django_assert_num_queries, user_count):
    for user in UserFactory.create_batch(user_count, company=company):
        FaceProfileFactory(user=user, duplicate_of=admin)
        PayRateFactory(user=user)
    api_client = create_api_client(admin)

    with django_assert_num_queries(7):
        api_client.get("/users")


def test_pm_cannot_change_a_role(pm, create_api_client):
    assert create_api_client(pm).patch(f"/users/{pm.id}", {"role": "admin"}).status_code == 403

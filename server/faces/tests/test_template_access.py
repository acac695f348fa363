import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from faces.tests.factories import FaceProfileFactory
from projects.models import Project


@pytest.fixture(autouse=True)
def enroll_crew(project, worker, foreman):
    FaceProfileFactory(user=worker)
    FaceProfileFactory(user=foreman)


@pytest.fixture
def other_crew_worker(company):
    return FaceProfileFactory(user=UserFactory(company=company)).user


def list_template_user_ids(api_client):
    return {profile["userId"] for profile in api_client.get("/face-profiles").json()["results"]}


def test_worker_receives_only_their_own_template(worker, create_api_client):
    assert list_template_user_ids(create_api_client(worker)) == {str(worker.id)}


def test_foreman_receives_the_templates_of_their_crew(worker, foreman, other_crew_worker, create_api_client):
    assert list_template_user_ids(create_api_client(foreman)) == {str(worker.id), str(foreman.id)}


def test_foreman_loses_the_templates_of_a_closed_project(foreman, create_api_client):
    Project.objects.update(closed_at=timezone.now())

    assert list_template_user_ids(create_api_client(foreman)) == {str(foreman.id)}


def test_template_outside_the_crew_is_denied(foreman, other_crew_worker, create_api_client):
    assert create_api_client(foreman).get(f"/users/{other_crew_worker.id}/face-profile").status_code == 403


def test_missing_own_template_is_reported_as_not_enrolled(pm, create_api_client):
    assert create_api_client(pm).get(f"/users/{pm.id}/face-profile").json()["code"] == "not_enrolled"


def test_templates_are_excluded_from_http_caches(worker, create_api_client):
    assert "no-store" in create_api_client(worker).get("/face-profiles")["Cache-Control"]


def test_user_list_holds_no_template(admin, create_api_client):
    assert b"template" not in create_api_client(admin).get("/users").content

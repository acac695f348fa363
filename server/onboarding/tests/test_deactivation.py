import pytest
from rest_framework.authtoken.models import Token

from accounts.models import OfficeCode, User
from accounts.roles import Role
from accounts.services.sign_in import issue_office_code
from accounts.tests.factories import UserFactory
from common.tests.concurrency import run_concurrently
from common.tests.helpers import get_error
from faces.models import FaceProfile
from faces.tests.factories import FaceProfileFactory


@pytest.fixture
def run_action(admin, create_api_client):
    return lambda user, action: create_api_client(admin).post(f"/users/{user.id}/{action}")


def test_deactivation_deletes_and_logs_the_face_template(worker, run_action):
    FaceProfileFactory(user=worker)

    run_action(worker, "deactivate")

    assert not FaceProfile.objects.exists()
    assert worker.face_profile_deletions.get().reason == "deactivation"


@pytest.mark.parametrize("path", ["/me", "/projects"])
def test_deactivated_user_keeps_the_token_but_is_denied(worker, run_action, create_api_client, path):
    api_client = create_api_client(worker)

    run_action(worker, "deactivate")

    response = api_client.get(path)
    assert get_error(response) == (403, "user_deactivated")


def test_deactivated_user_can_sign_out(worker, run_action, create_api_client):
    run_action(worker, "deactivate")

    create_api_client(worker).post("/auth/sign-out")

    assert not Token.objects.filter(user=worker).exists()


def test_reactivated_user_may_enroll_again(worker, run_action, create_api_client):
    FaceProfileFactory(user=worker)
    run_action(worker, "deactivate")

    run_action(worker, "reactivate")

    assert create_api_client(worker).get("/me").json()["faceStatus"] == "not_enrolled"


def test_revoking_access_invalidates_the_token(worker, run_action, create_api_client):
    api_client = create_api_client(worker)

    run_action(worker, "revoke-access")

    assert api_client.get("/me").status_code == 401


def test_revoking_access_invalidates_web_sessions(pm, run_action):
    run_action(pm, "revoke-access")

    assert User.objects.get(id=pm.id).get_session_auth_hash() != pm.get_session_auth_hash()


@pytest.mark.parametrize("action", ["deactivate", "revoke-access"])
def test_unused_office_code_is_deleted(admin, worker, run_action, action):
    issue_office_code(actor=admin, user_id=worker.id)

    run_action(worker, action)

    assert not OfficeCode.objects.exists()


def test_last_admin_cannot_be_deactivated(admin, run_action):
    assert run_action(admin, "deactivate").json()["code"] == "last_admin"


def test_last_active_admin_cannot_be_demoted(company, admin, run_action, create_api_client):
    run_action(UserFactory(company=company, role=Role.ADMIN), "deactivate")

    assert create_api_client(admin).patch(f"/users/{admin.id}", {"role": "pm"}).json()["code"] == "last_admin"


def test_one_of_two_admins_can_be_demoted(company, admin, create_api_client):
    UserFactory(company=company, role=Role.ADMIN)

    assert create_api_client(admin).patch(f"/users/{admin.id}", {"role": "pm"}).json()["role"] == "pm"


@pytest.mark.django_db(transaction=True)
def test_two_admins_cannot_demote_each_other_concurrently(company, admin, create_api_client):
    second_admin = UserFactory(company=company, role=Role.ADMIN)

    run_concurrently(
        [
            lambda: create_api_client(admin).patch(f"/users/{second_admin.id}", {"role": "pm"}),
            lambda: create_api_client(second_admin).patch(f"/users/{admin.id}", {"role": "pm"}),
        ]
    )

    assert User.objects.filter(role=Role.ADMIN).count() == 1

import pytest
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.helpers import read_email_code
from backoffice.tests.helpers import get_text
from faces.models import FaceProfile
from faces.tests.factories import FaceProfileFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def submit_deletion(client, mailoutbox):
    def submit_forms(email, **overrides):
        client.post("/delete-account", {"email": email})
        code = read_email_code(mailoutbox[-1].body)
        return get_text(client.post("/delete-account/confirm", {"code": code, "is_confirmed": "on", **overrides}))

    return submit_forms


def test_policy_states_the_retention_period_without_sign_in(client):
    assert "365 days pass with no time recorded" in get_text(client.get("/privacy"))


def test_language_parameter_overrides_the_browser_language(client):
    response = client.get("/privacy?language=es", headers={"Accept-Language": "en"})

    assert "Pasan 365 días" in get_text(response)


def test_email_code_deletes_the_sign_in_and_the_face_template(submit_deletion, create_api_client, worker):
    FaceProfileFactory(user=worker)
    api_client = create_api_client(worker)

    assert "Your account was deleted" in submit_deletion(worker.email.upper())
    assert api_client.get("/me").status_code == 401
    assert not FaceProfile.objects.exists()


def test_mail_names_the_deletion(client, mailoutbox, worker):
    client.post("/delete-account", {"email": worker.email})

    assert mailoutbox[0].subject == "Your code to delete your Hourbeam account"
    assert "sign" not in mailoutbox[0].body


def test_deletion_code_does_not_sign_in(client, mailoutbox, worker):
    client.post("/delete-account", {"email": worker.email})
    body = {"email": worker.email, "code": read_email_code(mailoutbox[0].body)}

    assert client.post("/auth/verify", body, content_type="application/json").json()["code"] == "invalid_code"


def test_deactivated_user_can_delete_their_account(submit_deletion):
    user = UserFactory(deactivated_at=timezone.now())

    submit_deletion(user.email)

    assert User.objects.get(id=user.id).email is None


@pytest.mark.parametrize("overrides", [{"code": "wrong"}, {"is_confirmed": ""}])
def test_account_is_kept_without_the_code_and_the_confirmation(submit_deletion, worker, overrides):
    submit_deletion(worker.email, **overrides)

    assert User.objects.get(id=worker.id).account_deleted_at is None


def test_last_admin_is_told_to_name_another(submit_deletion, admin, worker):
    assert "Make someone else an admin first" in submit_deletion(admin.email)


def test_unknown_address_is_revealed_only_after_its_code(submit_deletion):
    assert "That code is not right" in submit_deletion("nobody@example.com", code="wrong")
    assert "No account on this server" in submit_deletion("nobody@example.com")


def test_confirmation_without_an_email_redirects_to_the_first_step(client):
    assert client.get("/delete-account/confirm?language=es").url == "/delete-account?language=es"

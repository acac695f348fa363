import pytest

from accounts.models import User
from accounts.tasks import send_pending_invitations
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory


@pytest.fixture
def invite_user(admin, create_api_client):
    body = {"firstName": "Luis", "lastName": "Ortega", "role": "worker"}
    return lambda **overrides: create_api_client(admin).post("/users", {**body, **overrides})


def test_invitation_is_mailed_in_the_language_of_the_invited_user(invite_user, mailoutbox):
    invite_user(email=" Luis@Example.com", language="es")

    send_pending_invitations()

    [message] = mailoutbox
    assert (message.to, message.subject) == (["luis@example.com"], "Test Build Co te invitó a Hourbeam")


@pytest.mark.parametrize(
    ("role", "expected_text"), [("foreman", "set up your face check"), ("pm", "https://time.example.com/office/")]
)
def test_invitation_names_the_next_step_for_the_role(invite_user, mailoutbox, settings, role, expected_text):
    settings.PUBLIC_URL = "https://time.example.com"
    invite_user(email="luis@example.com", role=role)

    send_pending_invitations()

    assert expected_text in mailoutbox[0].body


@pytest.mark.parametrize(
    ("setting_name", "expected_label"), [("APP_STORE_URL", "App Store:"), ("GOOGLE_PLAY_URL", "Google Play:")]
)
def test_invitation_links_to_a_configured_store(invite_user, mailoutbox, settings, setting_name, expected_label):
    setattr(settings, setting_name, "https://store.example.com/hourbeam")
    invite_user(email="luis@example.com")

    send_pending_invitations()

    assert f"{expected_label}\nhttps://store.example.com/hourbeam" in mailoutbox[0].body


def test_invitation_omits_a_store_without_a_url(invite_user, mailoutbox, settings):
    settings.APP_STORE_URL = "https://store.example.com/hourbeam"
    settings.GOOGLE_PLAY_URL = ""
    invite_user(email="luis@example.com")

    send_pending_invitations()

    assert "Google Play" not in mailoutbox[0].body


def test_several_users_can_have_no_email(invite_user):
    responses = [invite_user(), invite_user(email=""), invite_user(email=None)]

    assert [response.json()["email"] for response in responses] == [None] * 3


def test_signed_in_user_without_a_company_joins_with_the_same_token(invite_user, create_api_client):
    api_client = create_api_client(UserFactory(company=None, email="luis@example.com"))

    invite_user(email="luis@example.com", role="foreman")

    me = api_client.get("/me").json()
    assert (me["name"], me["role"], me["company"]["name"]) == ("Luis Ortega", "foreman", "Test Build Co")


def test_member_of_another_company_cannot_be_invited(other_company_admin, invite_user):
    response = invite_user(email=other_company_admin.email.upper())

    assert response.json()["fields"] == {"email": "email_in_use"}
    assert User.objects.count() == 2


def test_employee_number_keeps_its_leading_zeros(invite_user):
    assert invite_user(employeeNumber="0042").json()["employeeNumber"] == "0042"


def test_employee_number_is_unique_in_the_company(invite_user):
    invite_user(employeeNumber="0042")

    assert invite_user(employeeNumber="0042").json()["fields"] == {"employeeNumber": "employee_number_in_use"}


def test_invited_user_is_assigned_to_the_given_projects(project, invite_user):
    assert invite_user(assignedProjectIds=[project.id]).json()["assignedProjectIds"] == [str(project.id)]


def test_project_of_another_company_cancels_the_invitation(invite_user):
    response = invite_user(assignedProjectIds=[ProjectFactory().id])

    assert response.json()["fields"] == {"assignedProjectIds": "unknown_project"}
    assert not User.objects.filter(first_name="Luis").exists()


@pytest.mark.parametrize(("email", "expected_mail_count"), [("ANA@example.com", 0), ("ana.reyes@example.com", 1)])
def test_only_a_changed_address_gets_an_invitation(
    company, admin, create_api_client, mailoutbox, email, expected_mail_count
):
    user = UserFactory(company=company, email="ana@example.com")

    create_api_client(admin).patch(f"/users/{user.id}", {"email": email})
    send_pending_invitations()

    assert len(mailoutbox) == expected_mail_count


def test_corrected_address_replaces_an_account_without_a_company(admin, worker, create_api_client):
    UserFactory(company=None, email="ana@example.com")

    create_api_client(admin).patch(f"/users/{worker.id}", {"email": "ana@example.com"})

    assert User.objects.get(email="ana@example.com") == worker

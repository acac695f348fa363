import pytest

from accounts.roles import Role
from accounts.services.sign_in import issue_office_code, verify_code
from accounts.services.users import revoke_access, update_user
from accounts.tests.helpers import read_email_code
from backoffice.tests.helpers import get_text
from onboarding.services.people import deactivate_user

SIGN_IN_URL = "/office/sign-in/?next=%2Foffice%2F"


@pytest.fixture
def sign_in_by_email(db, client, mailoutbox):
    def submit_forms(email, query=""):
        code_url = client.post(f"/office/sign-in/{query}", {"email": email}).url
        return client.post(code_url, {"code": read_email_code(mailoutbox[-1].body)})

    return submit_forms


def test_email_code_signs_a_pm_in(client, pm, sign_in_by_email):
    response = sign_in_by_email(pm.email.upper())

    assert response.url == "/office/"
    assert "Priya Nair" in get_text(client.get("/office/"))


@pytest.mark.parametrize(
    ("next_url", "expected_url"),
    [("/office/alerts/", "/office/alerts/"), ("//other.example/", "/office/"), ("alerts", "/office/")],
)
def test_sign_in_returns_only_to_a_local_path(pm, sign_in_by_email, next_url, expected_url):
    assert sign_in_by_email(pm.email, f"?next={next_url}").url == expected_url


def test_wrong_code_shows_the_error_beside_the_field(client, pm):
    client.post("/office/sign-in/", {"email": pm.email})

    response = client.post("/office/sign-in/code/", {"code": "abc"})

    assert response.context["form"].errors == {"code": ["That code is not right. Check it and try again."]}


def test_code_page_without_an_email_returns_to_the_first_step(db, client):
    assert client.get("/office/sign-in/code/").url == "/office/sign-in/"


def test_foreman_is_refused(client, foreman, sign_in_by_email):
    response = sign_in_by_email(foreman.email)

    assert "This site is for project managers and admins" in get_text(response)
    assert client.get("/office/").url == SIGN_IN_URL


def test_user_without_a_company_is_sent_to_the_app(sign_in_by_email):
    assert "Create one in the Hourbeam app" in get_text(sign_in_by_email("new@example.com"))


def test_office_code_signs_a_pm_in(client, admin, pm):
    code = issue_office_code(actor=admin, user_id=pm.id).code

    client.post("/office/sign-in/office-code/", {"code": code.lower()})

    assert client.get("/office/").status_code == 200


def test_refused_office_code_stays_valid_for_the_app(client, admin, worker):
    code = issue_office_code(actor=admin, user_id=worker.id).code

    client.post("/office/sign-in/office-code/", {"code": code})

    assert verify_code(code=code) == worker


def demote_user(*, actor, user_id):
    update_user(actor=actor, user_id=user_id, role=Role.FOREMAN)


@pytest.mark.parametrize("remove_access", [deactivate_user, demote_user, revoke_access])
def test_session_stops_working_when_access_is_removed(create_office_client, admin, pm, remove_access):
    client = create_office_client(pm)

    remove_access(actor=admin, user_id=pm.id)

    assert client.get("/office/").url == SIGN_IN_URL


def test_sign_out_ends_the_session_and_keeps_the_app_signed_in(create_office_client, create_api_client, pm):
    client, api_client = create_office_client(pm), create_api_client(pm)

    client.post("/office/sign-out/")

    assert client.get("/office/").url == SIGN_IN_URL
    assert api_client.get("/me").status_code == 200


def test_sign_in_page_uses_the_browser_language(db, client):
    assert "Enviar código" in get_text(client.get("/office/sign-in/", headers={"Accept-Language": "es-MX"}))


def test_pages_use_the_language_that_the_user_selects(create_office_client, pm):
    client = create_office_client(pm)

    client.post("/office/language/es/")

    assert "Cerrar sesión" in get_text(client.get("/office/"))

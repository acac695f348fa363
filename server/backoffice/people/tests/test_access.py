import re

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from accounts.services.sign_in import verify_code
from accounts.tests.factories import UserFactory
from backoffice.tests.helpers import get_text
from faces.models import FaceProfile
from faces.services import enroll_face, withdraw_face_consent
from faces.tests.factories import FaceProfileFactory, create_template

URL = "/office/people/"
CODES_URL = f"{URL}sign-in-codes/"
ADMIN_PATHS = ["edit", "pay-rate", "sign-in-code", "deactivate", "reactivate", "revoke-access", "reset-face"]


def sign_in_with_printed_codes(response):
    return [verify_code(code=code) for code in re.findall(r"<strong>(\w{5}-\w{5})</strong>", response.text)]


def test_printed_code_signs_the_person_in(admin_browser, worker):
    assert sign_in_with_printed_codes(admin_browser.post(f"{URL}{worker.id}/sign-in-code/")) == [worker]


def test_bulk_codes_go_to_active_colleagues_who_never_signed_in(admin_browser, worker, foreman, other_company_admin):
    UserFactory(company=worker.company, deactivated_at=timezone.now())

    assert sign_in_with_printed_codes(admin_browser.post(CODES_URL, {"status": "not_signed_in"})) == [worker, foreman]


def test_selected_people_override_the_status(admin_browser, worker, foreman):
    response = admin_browser.post(CODES_URL, {"status": "not_signed_in", "people": [foreman.id]})

    assert sign_in_with_printed_codes(response) == [foreman]


def test_slip_is_in_the_language_of_its_person(admin_browser, company):
    UserFactory(company=company, email=None, language="es")

    assert "Tengo un código de mi oficina" in get_text(admin_browser.post(CODES_URL, {"status": "no_email"}))


def test_no_matching_person_is_a_form_error(admin_browser):
    assert "Nobody matches these choices." in get_text(admin_browser.post(CODES_URL, {"status": "no_email"}))


def test_bulk_code_query_count_is_constant(admin_browser, company):
    query_counts = []
    for person_count in [1, 30]:
        UserFactory.create_batch(person_count, company=company)
        with CaptureQueriesContext(connection) as queries:
            admin_browser.post(CODES_URL, {"status": "not_signed_in"})
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [(["deactivate"], 403), (["deactivate", "reactivate"], 200), (["revoke-access"], 401)],
)
def test_action_changes_the_api_access(admin_browser, create_api_client, worker, actions, expected_status):
    api_client = create_api_client(worker)

    for action in actions:
        admin_browser.post(f"{URL}{worker.id}/{action}/")

    assert api_client.get("/me").status_code == expected_status


@pytest.mark.parametrize(("action", "expected_reason"), [("reset-face", "reset"), ("withdraw-consent", "withdrawal")])
def test_action_deletes_the_face_template(admin_browser, worker, action, expected_reason):
    FaceProfileFactory(user=worker)

    admin_browser.post(f"{URL}{worker.id}/{action}/")

    assert not FaceProfile.objects.exists()
    assert worker.face_profile_deletions.get().reason == expected_reason


def test_withdrawn_consent_is_listed_as_such(admin_browser, worker):
    enroll_face(
        actor=worker,
        user_id=worker.id,
        template_vector=create_template(),
        sample_count=3,
        model_version=1,
        consent_version=1,
    )
    withdraw_face_consent(actor=worker, user_id=worker.id)

    assert "Consent withdrawn" in get_text(admin_browser.get(URL))


def test_dismissal_clears_the_duplicate_mark(admin_browser, worker, foreman):
    FaceProfileFactory(user=worker, duplicate_of=foreman)

    admin_browser.post(f"{URL}{worker.id}/dismiss-duplicate/")

    assert FaceProfile.objects.get().duplicate_of is None


@pytest.mark.parametrize("path", ["deactivate", "sign-in-code"])
def test_action_requires_post(admin_browser, worker, path):
    assert admin_browser.get(f"{URL}{worker.id}/{path}/").status_code == 405


@pytest.mark.parametrize("path", ["projects", *ADMIN_PATHS])
def test_person_of_another_company_is_not_found(admin_browser, other_company_admin, path):
    assert admin_browser.post(f"{URL}{other_company_admin.id}/{path}/").status_code == 404

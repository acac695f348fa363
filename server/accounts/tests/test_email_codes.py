from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.authtoken.models import Token

from accounts.models import EmailCode, User
from accounts.tasks import delete_expired_codes
from common.tests.concurrency import run_concurrently

EMAIL = "new@example.com"


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_mailed_code_returns_the_users_token(worker, request_code, verify_code):
    response = verify_code(request_code(worker.email), worker.email)

    assert response.json() == {"token": Token.objects.get(user=worker).key}


def test_address_is_trimmed_and_case_insensitive(worker, request_code, verify_code):
    code = request_code(f"  {worker.email.upper()} ")

    assert verify_code(code, worker.email.title()).json()["token"] == worker.auth_token.key


def test_first_sign_in_creates_a_user_without_a_company(request_code, verify_code):
    verify_code(request_code(EMAIL), EMAIL)

    assert User.objects.get(email=EMAIL).company is None


@pytest.mark.parametrize(("last_login", "expected_language"), [(None, "es"), ("2026-10-07 12:00Z", "en")])
def test_only_the_first_sign_in_adopts_the_language_of_the_phone(
    worker, request_code, create_api_client, last_login, expected_language
):
    User.objects.update(last_login=last_login)
    code = request_code(worker.email)

    create_api_client().post("/auth/verify", {"email": worker.email, "code": code, "language": "es"})

    assert User.objects.get().language == expected_language


def test_response_does_not_reveal_whether_the_address_is_known(worker, create_api_client):
    responses = [create_api_client().post("/auth/code", {"email": email}) for email in (worker.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


def test_code_is_not_stored_in_plain_text(request_code):
    code = request_code(EMAIL)

    assert code not in EmailCode.objects.values_list().get()


def test_code_works_only_once(request_code, verify_code):
    code = request_code(EMAIL)
    verify_code(code, EMAIL)

    assert verify_code(code, EMAIL).json()["code"] == "invalid_code"


def test_code_does_not_work_for_another_address(worker, request_code, verify_code):
    assert verify_code(request_code(EMAIL), worker.email).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("age_s", "expected_status"), [(599, 200), (601, 400)])
def test_code_is_valid_for_ten_minutes(request_code, verify_code, time_machine, age_s, expected_status):
    time_machine.move_to("2026-10-07 12:00Z", tick=False)
    code = request_code(EMAIL)
    time_machine.shift(age_s)

    assert verify_code(code, EMAIL).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code(EMAIL)
    for _ in range(failure_count):
        verify_code(create_wrong_code(code), EMAIL)

    assert verify_code(code, EMAIL).status_code == expected_status


@pytest.mark.parametrize(("wait_min", "expected_status"), [(59, 429), (61, 204)])
def test_address_gets_five_codes_an_hour(request_code, create_api_client, time_machine, wait_min, expected_status):
    time_machine.move_to("2026-10-07 12:00Z")
    for _ in range(5):
        request_code(EMAIL)
    time_machine.shift(timedelta(minutes=wait_min))

    assert create_api_client().post("/auth/code", {"email": EMAIL}).status_code == expected_status


def test_sixty_people_on_one_ip_address_can_sign_in(request_code, verify_code):
    emails = [f"crew{index}@example.com" for index in range(60)]

    assert {verify_code(request_code(email), email).status_code for email in emails} == {200}


def test_deactivated_user_cannot_sign_in(worker, request_code, verify_code):
    User.objects.update(deactivated_at=timezone.now())

    assert verify_code(request_code(worker.email), worker.email).json()["code"] == "user_deactivated"


@pytest.mark.parametrize("body", [{}, [], {"email": "ana"}, {"email": "a@example.com\nBcc: b@example.com"}])
def test_malformed_code_request_is_refused(create_api_client, body):
    assert create_api_client().post("/auth/code", body).json()["code"] == "invalid_input"


def test_domain_that_mail_cannot_encode_is_refused(create_api_client):
    response = create_api_client().post("/auth/code", {"email": f"ana@{'é' * 63}.example"})

    assert response.json()["fields"] == {"email": "invalid"}


def test_cleanup_keeps_the_codes_that_count_toward_the_send_limit(request_code, time_machine):
    time_machine.move_to("2026-10-07 12:00Z")
    request_code("old@example.com")
    time_machine.shift(timedelta(minutes=30))
    request_code(EMAIL)
    time_machine.shift(timedelta(minutes=31))

    delete_expired_codes()

    assert EmailCode.objects.get().email == EMAIL


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_five_codes(create_api_client, mailoutbox):
    run_concurrently([lambda: create_api_client().post("/auth/code", {"email": EMAIL})] * 8)

    assert len(mailoutbox) == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_use_five_attempts(request_code, verify_code):
    wrong_code = create_wrong_code(request_code(EMAIL))

    responses = run_concurrently([lambda: verify_code(wrong_code, EMAIL)] * 8)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_a_code_sign_in_once(request_code, verify_code):
    code = request_code(EMAIL)

    responses = run_concurrently([lambda: verify_code(code, EMAIL)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]

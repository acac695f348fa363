from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command

from accounts.models import OfficeCode
from accounts.tasks import delete_expired_codes
from accounts.tests.factories import UserFactory
from common.tests.concurrency import run_concurrently


@pytest.fixture
def issue_code(admin, create_api_client):
    return lambda user: create_api_client(admin).post(f"/users/{user.id}/sign-in-code").json()["code"]


def test_office_code_signs_in_a_user_without_email(company, issue_code, verify_code):
    user = UserFactory(company=company, email=None)

    assert verify_code(issue_code(user)).json()["token"] == user.auth_token.key


def test_office_code_has_ten_characters_and_is_not_stored(worker, issue_code):
    code = issue_code(worker)

    assert len(code) == 10
    assert code not in OfficeCode.objects.values_list().get()


def test_office_code_ignores_case_spaces_and_hyphens(worker, issue_code, verify_code):
    code = issue_code(worker).lower()

    assert verify_code(f"{code[:5]} - {code[5:]}").status_code == 200


def test_new_office_code_replaces_the_earlier_one(worker, issue_code, verify_code):
    earlier_code = issue_code(worker)
    issue_code(worker)

    assert verify_code(earlier_code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("age_h", "expected_status"), [(71, 200), (73, 400)])
def test_office_code_is_valid_for_72_hours(worker, issue_code, verify_code, time_machine, age_h, expected_status):
    time_machine.move_to("2026-10-07 12:00Z")
    code = issue_code(worker)
    time_machine.shift(timedelta(hours=age_h))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_an_office_code_sign_in_once(worker, issue_code, verify_code):
    code = issue_code(worker)

    responses = run_concurrently([lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_command_prints_a_code_for_a_locked_out_admin(admin, verify_code, capsys):
    call_command("issue_admin_code", admin.email)

    code = capsys.readouterr().out.split()[0]
    assert verify_code(code).json()["token"] == admin.auth_token.key


def test_command_lists_the_admins_when_none_matches(admin, worker):
    with pytest.raises(CommandError, match="Jo Marsh"):
        call_command("issue_admin_code", worker.email)


@pytest.mark.parametrize(("day_count", "expected_code"), [(32, "code_expired"), (34, "invalid_code")])
def test_cleanup_deletes_an_office_code_thirty_days_after_it_expires(
    worker, issue_code, verify_code, time_machine, day_count, expected_code
):
    code = issue_code(worker)
    time_machine.move_to(timedelta(days=day_count))

    delete_expired_codes()

    assert verify_code(code).json()["code"] == expected_code

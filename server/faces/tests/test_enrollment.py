from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from accounts.tests.factories import UserFactory
from faces.models import FaceProfile
from faces.services import was_enrolled_since
from faces.tests.factories import FaceProfileFactory, create_template


@pytest.fixture
def enroll_user(create_api_client):
    def send_enrollment(user, *, actor=None, score=1.0, **overrides):
        body = {"templateVector": create_template(score), "sampleCount": 3, "modelVersion": 1, "consentVersion": 1}
        return create_api_client(actor or user).put(f"/users/{user.id}/face-profile", {**body, **overrides})

    return send_enrollment


@pytest.fixture
def withdraw_consent(create_api_client):
    return lambda user: create_api_client(user).delete(f"/users/{user.id}/face-profile")


def test_worker_reads_back_the_enrolled_template(worker, enroll_user, create_api_client):
    enroll_user(worker)

    response = create_api_client(worker).get(f"/users/{worker.id}/face-profile")
    assert response.json()["templateVector"] == create_template()


def test_enrollment_records_the_consent(admin, worker, enroll_user, create_api_client, time_machine):
    time_machine.move_to("2026-10-07 12:00Z", tick=False)

    enroll_user(worker, consentLanguage="es")

    consent = create_api_client(admin).get(f"/users/{worker.id}").json()["faceConsent"]
    assert consent == {"version": 1, "language": "es", "givenAt": "2026-10-07T12:00:00Z", "withdrawnAt": None}


def test_template_is_encrypted_in_the_database(worker, enroll_user):
    enroll_user(worker, score=0.123456)

    with connection.cursor() as cursor:
        cursor.execute("SELECT template_vector FROM faces_faceprofile")
        assert "0.123456" not in cursor.fetchone()[0]


@pytest.mark.parametrize(
    "overrides",
    [
        {"templateVector": [1.0] * 127},
        {"templateVector": [0.0] * 128},
        {"templateVector": ["NaN"] * 128},
        {"templateVector": [1e308] * 128},
        {"consentVersion": None},
        {"modelVersion": 2},
        {"sampleCount": 2},
    ],
)
def test_invalid_enrollment_is_refused(worker, enroll_user, overrides):
    assert enroll_user(worker, **overrides).json()["code"] == "invalid_input"


def test_deactivated_user_cannot_be_enrolled(company, admin, enroll_user):
    user = UserFactory(company=company, deactivated_at=timezone.now())

    assert enroll_user(user, actor=admin).json()["code"] == "user_inactive"


def test_same_person_can_enroll_again(worker, enroll_user):
    FaceProfileFactory(user=worker)

    enroll_user(worker, score=0.81)

    assert FaceProfile.objects.get().template_vector == create_template(0.81)


def test_different_person_cannot_replace_the_template(worker, enroll_user):
    FaceProfileFactory(user=worker)

    assert enroll_user(worker, score=0.79).json()["code"] == "face_does_not_match"
    assert FaceProfile.objects.get().template_vector == create_template()


def test_admin_can_enroll_a_different_face(admin, worker, enroll_user):
    FaceProfileFactory(user=worker)

    assert enroll_user(worker, actor=admin, score=0.1).status_code == 200


def test_withdrawal_deletes_the_template_and_ends_the_consent(worker, enroll_user, withdraw_consent):
    enroll_user(worker)

    withdraw_consent(worker)

    assert not FaceProfile.objects.exists()
    assert worker.face_consents.get().withdrawn_at is not None


def test_enrollment_after_a_withdrawal_needs_an_admin(worker, enroll_user, withdraw_consent):
    enroll_user(worker)
    withdraw_consent(worker)

    assert enroll_user(worker).json()["code"] == "face_reset_required"


def test_reset_after_a_withdrawal_allows_an_enrollment(admin, worker, enroll_user, withdraw_consent, create_api_client):
    enroll_user(worker)
    withdraw_consent(worker)

    create_api_client(admin).post(f"/users/{worker.id}/face-profile/reset")

    assert enroll_user(worker).status_code == 200


def test_reset_allows_only_one_different_face(admin, worker, enroll_user, create_api_client):
    enroll_user(worker)

    create_api_client(admin).post(f"/users/{worker.id}/face-profile/reset")

    assert [enroll_user(worker, score=score).status_code for score in (0.0, 1.0)] == [200, 409]


@pytest.mark.parametrize(("score", "expected_name"), [(0.84, None), (0.86, "Frank Doyle")])
def test_face_that_matches_a_colleague_is_marked(
    admin, worker, foreman, enroll_user, create_api_client, score, expected_name
):
    FaceProfileFactory(user=foreman)

    enroll_user(worker, score=score)

    assert create_api_client(admin).get(f"/users/{worker.id}").json()["duplicateFaceUserName"] == expected_name


def test_faces_of_another_company_are_not_compared(worker, enroll_user):
    FaceProfileFactory()

    enroll_user(worker)

    assert worker.face_profile.duplicate_of is None


def test_admin_lists_the_marked_users(admin, worker, foreman, create_api_client):
    FaceProfileFactory(user=foreman)
    FaceProfileFactory(user=worker, duplicate_of=foreman)

    users = create_api_client(admin).get("/users", {"hasDuplicateFace": True}).json()["results"]

    assert [user["name"] for user in users] == ["Ana Reyes"]


def test_pm_cannot_list_the_marked_users(pm, create_api_client):
    assert create_api_client(pm).get("/users", {"hasDuplicateFace": True}).status_code == 403


def test_admin_dismisses_a_duplicate_mark(admin, worker, foreman, create_api_client):
    FaceProfileFactory(user=worker, duplicate_of=foreman)

    create_api_client(admin).post(f"/users/{worker.id}/face-profile/dismiss-duplicate")

    assert FaceProfile.objects.get().duplicate_of is None


@pytest.mark.parametrize(("offset_min", "expected"), [(-1, True), (1, False)])
def test_user_counts_as_enrolled_until_the_deletion(worker, withdraw_consent, offset_min, expected):
    FaceProfileFactory(user=worker)

    withdraw_consent(worker)

    assert was_enrolled_since(user=worker, since=timezone.now() + timedelta(minutes=offset_min)) is expected

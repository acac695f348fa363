from accounts.models import User
from accounts.tests.factories import UserFactory
from faces.models import FaceProfile
from faces.tests.factories import FaceProfileFactory
from timekeeping.models import TimeEntry
from timekeeping.tests.factories import TimeEntryFactory


def test_worker_receives_the_overtime_rules_for_offline_use(worker, create_api_client):
    [rule] = create_api_client(worker).get("/me").json()["company"]["overtimeRules"]

    assert (rule["effectiveFrom"], rule["weeklyOTHours"]) == ("2020-01-06", 40)


def test_user_changes_their_profile(worker, create_api_client):
    changes = {"firstName": "Anita", "phone": "214 555 0100", "language": "es"}

    create_api_client(worker).patch("/me", changes)

    assert changes.items() <= create_api_client(worker).get("/me").json().items()


def test_user_cannot_change_their_own_role(worker, create_api_client):
    assert create_api_client(worker).patch("/me", {"role": "admin"}).json()["role"] == "worker"


def test_sign_out_invalidates_the_token(worker, create_api_client):
    api_client = create_api_client(worker)

    api_client.post("/auth/sign-out")

    assert api_client.get("/me").status_code == 401


def test_deletion_removes_the_sign_in_contact_details_and_template(company, create_api_client):
    user = FaceProfileFactory(user=UserFactory(company=company, phone="214 555 0100")).user
    api_client = create_api_client(user)

    api_client.delete("/me")

    assert api_client.get("/me").status_code == 401
    assert User.objects.values_list("email", "phone").get() == (None, "")
    assert not FaceProfile.objects.exists()


def test_deletion_keeps_the_time_records_under_the_name(worker, create_api_client):
    TimeEntryFactory(user=worker, in_at="2026-10-05T12:00Z", out_at="2026-10-05T20:00Z")

    create_api_client(worker).delete("/me")

    assert TimeEntry.objects.get().user.full_name == "Ana Reyes"


def test_deleted_account_cannot_be_reactivated(admin, worker, create_api_client):
    create_api_client(worker).delete("/me")

    assert create_api_client(admin).post(f"/users/{worker.id}/reactivate").json()["code"] == "account_deleted"


def test_deletion_removes_a_user_without_a_company_entirely(create_api_client):
    create_api_client(UserFactory(company=None)).delete("/me")

    assert not User.objects.exists()


def test_last_admin_cannot_delete_their_account_while_others_are_active(admin, worker, create_api_client):
    assert create_api_client(admin).delete("/me").json()["code"] == "last_admin"


def test_only_member_of_a_company_can_delete_their_account(admin, create_api_client):
    assert create_api_client(admin).delete("/me").status_code == 204

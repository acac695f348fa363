import pytest
from django.utils import timezone

from accounts.roles import Role
from accounts.tests.factories import UserFactory
from alerts.models import AlertRule
from alerts.services import create_default_rules, create_rule
from alerts.tests.factories import AlertFactory
from common.tests.helpers import get_error
from projects.tests.factories import ProjectFactory

pytestmark = pytest.mark.usefixtures("late_rule")


def test_a_company_starts_with_five_enabled_rules(pm_client):
    rules = pm_client.get("/alert-rules").json()["results"]

    assert {rule["type"]: (rule["enabled"], rule["thresholdMin"]) for rule in rules} == {
        "late_clock_in": (True, 0),
        "approaching_overtime": (True, 120),
        "outside_fence_attempt": (True, 0),
        "face_mismatch": (True, 0),
        "missed_clock_out": (True, 0),
    }


def test_creating_the_default_rules_again_adds_none(company):
    create_default_rules(company=company)

    assert company.alert_rules.count() == 5


def test_a_new_project_rule_takes_the_default_threshold(pm_client, project):
    response = pm_client.post("/alert-rules", {"type": "approaching_overtime", "projectId": project.id})

    assert response.status_code == 201
    assert (response.json()["projectName"], response.json()["thresholdMin"]) == (project.name, 120)


def test_a_second_rule_for_the_same_type_and_project_is_a_conflict(pm_client, project):
    body = {"type": "late_clock_in", "projectId": project.id}
    pm_client.post("/alert-rules", body)

    response = pm_client.post("/alert-rules", body)

    assert get_error(response) == (409, "alert_rule_exists")


def test_another_companys_project_is_refused(pm_client):
    response = pm_client.post("/alert-rules", {"type": "late_clock_in", "projectId": ProjectFactory().id})

    assert response.json()["fields"] == {"projectId": "unknown_project"}


@pytest.mark.parametrize(
    ("alert_type", "threshold_min"), [("late_clock_in", -1), ("late_clock_in", 241), ("face_mismatch", 1)]
)
def test_a_threshold_outside_the_types_range_creates_no_rule(pm_client, project, alert_type, threshold_min):
    response = pm_client.post(
        "/alert-rules", {"type": alert_type, "projectId": project.id, "thresholdMin": threshold_min}
    )

    assert list(response.json()["fields"]) == ["thresholdMin"]
    assert not project.alert_rules.exists()


def test_an_update_changes_only_the_given_fields(pm_client, late_rule, admin):
    pm_client.patch(f"/alert-rules/{late_rule.id}", {"thresholdMin": 10, "recipientIds": [admin.id]})

    rule = pm_client.patch(f"/alert-rules/{late_rule.id}", {"enabled": False}).json()

    assert (rule["thresholdMin"], rule["recipientIds"], rule["enabled"]) == (10, [str(admin.id)], False)


@pytest.mark.parametrize("fixture_name", ["foreman", "other_company_admin"])
def test_a_recipient_must_be_a_pm_or_admin_of_the_company(pm_client, late_rule, request, fixture_name):
    recipient = request.getfixturevalue(fixture_name)

    response = pm_client.patch(f"/alert-rules/{late_rule.id}", {"recipientIds": [recipient.id]})

    assert response.json()["fields"] == {"recipientIds": "invalid_recipient"}


@pytest.mark.usefixtures("admin", "foreman", "other_company_admin")
def test_the_recipient_list_holds_the_active_pms_and_admins(pm_client, company):
    UserFactory(company=company, role=Role.PM, deactivated_at=timezone.now())

    recipients = pm_client.get("/alert-recipients").json()["results"]

    assert [recipient["name"] for recipient in recipients] == ["Jo Marsh", "Priya Nair"]


def test_deleting_a_project_rule_keeps_its_alerts(pm_client, pm, worker, project):
    rule = create_rule(actor=pm, type="outside_fence_attempt", project_id=project.id)
    AlertFactory(user=worker, rule=rule)

    pm_client.delete(f"/alert-rules/{rule.id}")

    assert not AlertRule.objects.filter(id=rule.id).exists()
    assert len(pm_client.get("/alerts").json()["results"]) == 1


def test_a_company_rule_cannot_be_deleted(pm_client, late_rule):
    assert pm_client.delete(f"/alert-rules/{late_rule.id}").json()["code"] == "company_rule_required"

import pytest
from django.utils import timezone

from accounts.models import Company
from accounts.tests.factories import OvertimeRuleFactory
from projects.tests.factories import ProjectFactory


def test_admin_changes_the_company_settings(admin, create_api_client):
    changes = {"name": "Reyes Framing", "timeZone": "America/Denver", "weekStartDay": 7, "lateGraceMin": 10}

    create_api_client(admin).patch("/company", changes)

    assert changes.items() <= create_api_client(admin).get("/company").json().items()


@pytest.mark.parametrize("time_zone", ["Central", "America", "localtime"])
def test_unknown_time_zone_is_refused(admin, create_api_client, time_zone):
    response = create_api_client(admin).patch("/company", {"timeZone": time_zone})

    assert response.json()["fields"] == {"timeZone": "invalid_time_zone"}


@pytest.mark.parametrize("changes", [{"timeZone": "America/Denver"}, {"weekStartDay": 7}])
def test_calendar_is_fixed_after_the_first_payroll_export(admin, create_api_client, changes):
    Company.objects.update(calendar_locked_at=timezone.now())

    assert create_api_client(admin).patch("/company", changes).json()["code"] == "calendar_locked"


def test_locked_calendar_accepts_its_unchanged_values(admin, create_api_client):
    Company.objects.update(calendar_locked_at=timezone.now())

    response = create_api_client(admin).patch("/company", {"timeZone": "America/Chicago", "weekStartDay": 1})

    assert response.status_code == 200


def test_new_time_zone_applies_to_the_projects_that_inherited_the_old_one(company, admin, create_api_client):
    ProjectFactory(company=company, code="A")
    ProjectFactory(company=company, code="B", time_zone="America/Phoenix")

    create_api_client(admin).patch("/company", {"timeZone": "America/Denver"})

    assert dict(company.projects.values_list("code", "time_zone")) == {"A": "America/Denver", "B": "America/Phoenix"}


def test_new_week_start_moves_overtime_rules_to_the_start_of_their_week(company, admin, create_api_client):
    OvertimeRuleFactory(company=company, effective_from="2026-10-12")

    response = create_api_client(admin).patch("/company", {"weekStartDay": 7})

    assert response.json()["overtimeRules"][-1]["effectiveFrom"] == "2026-10-11"

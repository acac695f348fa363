from functools import partial

import pytest

from accounts.models import Company
from accounts.tests.factories import UserFactory
from alerts.models import AlertRule
from common.tests.concurrency import run_concurrently

COMPANY_BODY = {"name": "Test Build Co", "timeZone": "America/Chicago"}


@pytest.fixture(autouse=True)
def disallow_additional_companies(settings):
    settings.ALLOW_ADDITIONAL_COMPANIES = False


@pytest.fixture
def new_user_client(create_api_client):
    return create_api_client(UserFactory(company=None, first_name="", last_name=""))


def test_creator_becomes_the_admin(new_user_client):
    new_user_client.post("/companies", {**COMPANY_BODY, "firstName": "Jo", "lastName": "Marsh"})

    me = new_user_client.get("/me").json()
    assert (me["name"], me["role"], me["company"]["name"]) == ("Jo Marsh", "admin", "Test Build Co")


def test_new_company_defaults_to_forty_hours_from_monday(new_user_client):
    company = new_user_client.post("/companies", COMPANY_BODY).json()

    assert (company["weeklyOTHours"], company["dailyOTHours"], company["weekStartDay"]) == (40, None, 1)


def test_given_limits_become_the_first_overtime_rule(new_user_client):
    limits = {"weeklyOTHours": 37.5, "dailyOTHours": 8, "dailyDoubleTimeHours": 12, "seventhDayRule": True}

    [rule] = new_user_client.post("/companies", {**COMPANY_BODY, **limits}).json()["overtimeRules"]

    assert limits.items() <= rule.items()


def test_change_in_the_first_week_keeps_the_rule_for_earlier_weeks(new_user_client):
    new_user_client.post("/companies", COMPANY_BODY)

    new_user_client.post("/overtime-rules", {"weeklyOTHours": 44})

    assert [rule.weekly_ot_hours for rule in Company.objects.get().overtime_rules.all()] == [40, 44]


def test_new_company_has_five_alert_rules(new_user_client):
    new_user_client.post("/companies", COMPANY_BODY)

    assert AlertRule.objects.count() == 5


@pytest.mark.parametrize("overrides", [{"timeZone": "Texas"}, {"dailyOTHours": 10, "dailyDoubleTimeHours": 9}])
def test_invalid_company_is_not_created(new_user_client, overrides):
    response = new_user_client.post("/companies", {**COMPANY_BODY, **overrides})

    assert (response.status_code, Company.objects.count()) == (400, 0)


def test_second_company_is_refused_by_default(company, new_user_client):
    assert new_user_client.get("/me").json()["canCreateCompany"] is False
    assert new_user_client.post("/companies", COMPANY_BODY).json()["code"] == "company_creation_disabled"


def test_setting_allows_a_second_company(company, new_user_client, settings):
    settings.ALLOW_ADDITIONAL_COMPANIES = True

    assert new_user_client.get("/me").json()["canCreateCompany"] is True
    assert new_user_client.post("/companies", COMPANY_BODY).status_code == 201


def test_member_cannot_create_another_company(worker, create_api_client):
    assert create_api_client(worker).post("/companies", COMPANY_BODY).json()["code"] == "already_in_company"


def test_user_without_a_company_cannot_list_records(new_user_client):
    assert new_user_client.get("/users").json()["code"] == "company_required"


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_companies_create_one(create_api_client):
    api_clients = [create_api_client(user) for user in UserFactory.create_batch(4, company=None)]

    run_concurrently([partial(api_client.post, "/companies", COMPANY_BODY) for api_client in api_clients])

    assert Company.objects.count() == 1

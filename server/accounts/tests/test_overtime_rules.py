import pytest


@pytest.fixture(autouse=True)
def set_clock_to_wednesday(time_machine):
    time_machine.move_to("2026-10-07 17:00Z")


@pytest.fixture
def admin_api_client(admin, create_api_client):
    return create_api_client(admin)


def list_daily_limits(api_client):
    return [
        (rule["effectiveFrom"], rule["dailyOTHours"]) for rule in api_client.get("/company").json()["overtimeRules"]
    ]


def test_new_rule_starts_this_week_and_keeps_the_earlier_one(admin_api_client):
    admin_api_client.post("/overtime-rules", {"dailyOTHours": 8})

    assert list_daily_limits(admin_api_client) == [("2020-01-06", None), ("2026-10-05", 8)]


def test_current_week_follows_the_company_time_zone(admin_api_client, time_machine):
    time_machine.move_to("2026-10-12 04:00Z")

    assert admin_api_client.post("/overtime-rules", {}).json()["effectiveFrom"] == "2026-10-05"


def test_second_rule_for_a_week_replaces_the_first(admin_api_client):
    admin_api_client.post("/overtime-rules", {"dailyOTHours": 8})
    admin_api_client.post("/overtime-rules", {"dailyOTHours": 10})

    assert list_daily_limits(admin_api_client) == [("2020-01-06", None), ("2026-10-05", 10)]


def test_scheduled_rule_does_not_change_the_current_limits(admin_api_client):
    admin_api_client.post("/overtime-rules", {"weeklyOTHours": 44, "effectiveFrom": "2026-10-12"})

    assert admin_api_client.get("/company").json()["weeklyOTHours"] == 40


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({"effectiveFrom": "2026-09-28"}, {"effectiveFrom": "earlier_week"}),
        ({"effectiveFrom": "2026-10-13"}, {"effectiveFrom": "not_week_start"}),
        ({"dailyOTHours": 8, "dailyDoubleTimeHours": 8}, {"dailyDoubleTimeHours": "double_time_too_low"}),
        ({"weeklyOTHours": 0}, {"weeklyOTHours": "min_value"}),
        ({"weeklyOTHours": "NaN"}, {"weeklyOTHours": "invalid"}),
        ({"dailyOTHours": 25}, {"dailyOTHours": "max_value"}),
    ],
)
def test_invalid_rule_is_refused_with_its_field(admin_api_client, body, expected_fields):
    assert admin_api_client.post("/overtime-rules", body).json()["fields"] == expected_fields


def test_scheduled_rule_can_be_canceled(admin_api_client):
    rule = admin_api_client.post("/overtime-rules", {"effectiveFrom": "2026-10-12"}).json()

    admin_api_client.delete(f"/overtime-rules/{rule['id']}")

    assert list_daily_limits(admin_api_client) == [("2020-01-06", None)]


def test_rule_in_effect_cannot_be_canceled(admin_api_client):
    rule = admin_api_client.post("/overtime-rules", {}).json()

    assert admin_api_client.delete(f"/overtime-rules/{rule['id']}").json()["code"] == "rule_in_effect"


def test_presets_hold_the_federal_california_and_alaska_limits(admin_api_client):
    presets = admin_api_client.get("/overtime-rules/presets").json()

    assert {name: list(limits.values()) for name, limits in presets.items()} == {
        "federal": [40, None, None, False],
        "california": [40, 8, 12, True],
        "alaska": [40, 8, None, False],
    }

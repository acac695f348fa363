from datetime import timedelta

import pytest
from django.utils import timezone

from alerts.tests.factories import AlertFactory


def get_unread_count(client):
    return client.get("/alerts/unread").json()["unreadCount"]


def test_the_feed_lists_the_companys_alerts_newest_first(pm_client, worker):
    older_alert, newer_alert = AlertFactory.create_batch(2, user=worker)
    AlertFactory()

    alerts = pm_client.get("/alerts").json()["results"]

    assert [alert["id"] for alert in alerts] == [str(newer_alert.id), str(older_alert.id)]


@pytest.mark.parametrize(
    ("alert_type", "parameters", "expected_message"),
    [
        ("late_clock_in", {"shift_start": "07:00"}, "did not clock in on time at Oak Street (shift start 7:00\xa0AM)."),
        (
            "approaching_overtime",
            {"worked_minutes": 2285, "limit_minutes": 2400},
            "is near overtime: 38\xa0h\xa005\xa0m of 40\xa0h for the week.",
        ),
        (
            "approaching_overtime",
            {"worked_minutes": 2460, "limit_minutes": 2400},
            "is in overtime: 41\xa0h\xa000\xa0m of 40\xa0h for the week.",
        ),
        ("outside_fence_attempt", {"distance_m": 400}, "tried to clock in 400 m from Oak Street."),
        ("face_mismatch", {}, "failed the face check 3 times."),
        ("missed_clock_out", {}, "did not clock out at Oak Street. The entry was closed after 14\xa0h."),
    ],
)
def test_each_type_has_a_message(pm_client, worker, alert_type, parameters, expected_message):
    alert = AlertFactory(user=worker, project__name="Oak Street", type=alert_type, parameters=parameters)

    assert pm_client.get(f"/alerts/{alert.id}").json()["message"] == f"Ana Reyes {expected_message}"


def test_the_message_is_in_the_readers_language(pm_client, pm, worker):
    pm.language = "es"
    pm.save()
    AlertFactory(user=worker, project__name="Oak Street")

    [alert] = pm_client.get("/alerts").json()["results"]

    assert alert["message"] == "Ana Reyes intentó marcar entrada a 400 m de Oak Street."


def test_an_alert_carries_only_its_own_parameters(pm_client, worker):
    AlertFactory(user=worker)

    assert pm_client.get("/alerts").json()["results"][0]["parameters"] == {"distanceM": 400}


def test_a_face_mismatch_can_have_no_project(pm_client, worker):
    AlertFactory(user=worker, type="face_mismatch", project=None)

    assert pm_client.get("/alerts").json()["results"][0]["projectName"] is None


def test_the_unread_summary_names_the_latest_alert(pm_client, worker):
    _, latest_alert = AlertFactory.create_batch(2, user=worker)

    summary = pm_client.get("/alerts/unread").json()

    assert (summary["unreadCount"], summary["latestAlert"]["id"]) == (2, str(latest_alert.id))


def test_reading_an_alert_twice_records_the_reader_once(pm_client, pm, worker):
    alert = AlertFactory(user=worker)

    pm_client.post(f"/alerts/{alert.id}/read")
    pm_client.post(f"/alerts/{alert.id}/read")

    body = pm_client.get(f"/alerts/{alert.id}").json()
    assert (body["readBy"], body["isUnread"]) == ([str(pm.id)], False)


def test_marking_all_read_affects_only_the_reader(pm_client, create_api_client, admin, worker):
    AlertFactory.create_batch(2, user=worker)

    pm_client.post("/alerts/read-all")

    assert (get_unread_count(pm_client), get_unread_count(create_api_client(admin))) == (0, 2)


def test_a_resolved_alert_is_not_unread(pm_client, worker):
    AlertFactory(user=worker, resolved_at=timezone.now())

    assert get_unread_count(pm_client) == 0


def test_an_alert_older_than_30_days_is_not_unread(pm_client, worker):
    AlertFactory(user=worker, created_at=timezone.now() - timedelta(days=31))

    assert get_unread_count(pm_client) == 0


def test_an_alert_for_other_recipients_is_denied(pm_client, admin, worker):
    alert = AlertFactory(user=worker, recipient_ids=[admin.id])

    assert pm_client.get(f"/alerts/{alert.id}").status_code == 403


def test_a_feed_page_takes_one_query_after_authentication(pm_client, company, django_assert_num_queries):
    AlertFactory.create_batch(20, user__company=company)

    with django_assert_num_queries(2):
        pm_client.get("/alerts")

import pytest

from alerts.models import AlertRule, AlertType
from alerts.services import create_rule
from alerts.tests.factories import AlertFactory
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from timekeeping.tests.helpers import create_entry

FEED_URL = "/office/alerts/"
RULES_URL = "/office/alerts/rules/"


def test_feed_lists_only_the_alerts_for_the_reader(pm_browser, worker, admin):
    alert = AlertFactory(user=worker)
    AlertFactory(user=worker, recipient_ids=[admin.id])
    AlertFactory()

    response = pm_browser.get(FEED_URL)

    assert list(response.context["page"]) == [alert]
    assert "Ana Reyes tried to clock in 400 m from" in get_text(response)


def test_filter_without_matches_has_its_own_empty_state(pm_browser, worker):
    AlertFactory(user=worker)

    assert "No alerts match" in get_text(pm_browser.get(f"{FEED_URL}?type=face_mismatch"))


def test_opening_an_alert_marks_it_read_and_shows_its_entry(pm_browser, worker, project):
    entry = create_entry(worker, project)
    alert = AlertFactory(user=worker, type=AlertType.MISSED_CLOCK_OUT, time_entry_id=entry.id)

    response = pm_browser.post(f"{FEED_URL}{alert.id}/open/")

    assert response["HX-Redirect"] == f"/office/timesheets/entries/{entry.id}/"
    assert "0 unread alerts" in get_text(pm_browser.get(FEED_URL))


def test_edits_a_rule(pm_browser, late_rule, admin):
    pm_browser.post(
        f"{RULES_URL}{late_rule.id}/edit/", {"enabled": "on", "threshold_min": 15, "recipients": [admin.id]}
    )

    assert "All projects 15 min after the grace period · Jo Marsh Edit On" in get_text(pm_browser.get(RULES_URL))


def test_turns_off_a_rule_that_has_no_threshold(pm_browser, pm):
    rule = create_rule(actor=pm, type=AlertType.FACE_MISMATCH)

    pm_browser.post(f"{RULES_URL}{rule.id}/edit/")

    assert not AlertRule.objects.get().enabled


def test_service_errors_are_shown_beside_their_fields(pm_browser, late_rule, worker):
    url = f"{RULES_URL}{late_rule.id}/edit/"
    responses = [
        pm_browser.post(url, data) for data in ({"threshold_min": 999}, {"threshold_min": 0, "recipients": worker.id})
    ]

    assert [list(response.context["form"].errors) for response in responses] == [["threshold_min"], ["recipients"]]


def test_second_rule_for_a_project_is_refused(pm_browser, late_rule, project):
    url, data = f"{RULES_URL}{late_rule.id}/override/", {"project": project.id, "threshold_min": 30}
    pm_browser.post(url, data)

    assert "This project already has a rule of this type" in get_text(pm_browser.post(url, data))


def test_company_rule_cannot_be_deleted(pm_browser, late_rule):
    assert pm_browser.post(f"{RULES_URL}{late_rule.id}/delete/").status_code == 409


@pytest.mark.parametrize("url", [FEED_URL, RULES_URL])
def test_query_count_is_constant(pm_browser, pm, late_rule, url):
    AlertFactory(user=pm)
    expected_count = count_queries(pm_browser, url)

    for alert in AlertFactory.create_batch(5, user__company=pm.company):
        create_rule(actor=pm, type=alert.type, project_id=alert.project_id, recipient_ids=[pm.id])

    assert count_queries(pm_browser, url) == expected_count

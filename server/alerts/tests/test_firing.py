import pytest
from django.utils import timezone

from alerts.models import Alert, AlertType
from alerts.services import RuleSet, create_rule, fire_alerts, update_rule
from common.tests.concurrency import run_concurrently


@pytest.fixture
def fire_late_alert(company, worker, project, late_rule):
    def fire_alert():
        alert = Alert(user=worker, project=project, deduplication_key="2026-10-05", occurred_at=timezone.now())
        fire_alerts(rules=RuleSet(company.id, AlertType.LATE_CLOCK_IN), alerts=[alert])

    return fire_alert


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_fire_an_event_once(fire_late_alert):
    run_concurrently([fire_late_alert] * 8)

    assert Alert.objects.count() == 1


@pytest.mark.parametrize(("is_project_rule_enabled", "expected_count"), [(True, 1), (False, 0)])
def test_a_project_rule_overrides_the_companys(
    fire_late_alert, pm, project, late_rule, is_project_rule_enabled, expected_count
):
    update_rule(actor=pm, rule_id=late_rule.id, enabled=not is_project_rule_enabled)
    create_rule(actor=pm, type=late_rule.type, project_id=project.id, enabled=is_project_rule_enabled)

    fire_late_alert()

    assert Alert.objects.count() == expected_count


def test_only_the_rules_recipients_get_the_alert(fire_late_alert, pm, admin, late_rule):
    update_rule(actor=pm, rule_id=late_rule.id, recipient_ids=[pm.id])

    fire_late_alert()

    assert [Alert.objects.filter_by_user_access(user).count() for user in (pm, admin)] == [1, 0]


def test_an_alert_whose_recipients_have_all_left_reaches_every_pm_and_admin(fire_late_alert, pm, admin, late_rule):
    update_rule(actor=pm, rule_id=late_rule.id, recipient_ids=[pm.id])
    pm.deactivated_at = timezone.now()
    pm.save()

    fire_late_alert()

    assert Alert.objects.filter_by_user_access(admin).count() == 1

from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from alerts.models import Alert, AlertQuerySet, AlertRule, AlertType
from alerts.services.rules import get_eligible_recipients
from common.notifications import Topic, publish_change


class RuleSet:
    """One company's rules of one type, loaded in one query."""

    def __init__(self, company_id: UUID, alert_type: AlertType) -> None:
        self.company_id = company_id
        rules = AlertRule.objects.filter(company_id=company_id, type=alert_type)
        self._rules_by_project_id = {rule.project_id: rule for rule in rules}

    @property
    def enabled_rules(self) -> list[AlertRule]:
        return [rule for rule in self._rules_by_project_id.values() if rule.enabled]

    def get_enabled_rule(self, project_id: UUID | None) -> AlertRule | None:
        """Return the project's rule, or else the company's; `None` if that rule is off."""
        rule = self._rules_by_project_id.get(project_id) or self._rules_by_project_id.get(None)
        return rule if rule is not None and rule.enabled else None


def fire_alerts(*, rules: RuleSet, alerts: Sequence[Alert]) -> None:
    """Save each of the unsaved `alerts` under its project's rule, unless that rule is off or the alert exists."""
    eligible_ids: set[UUID] = set()
    if alerts and any(rule.recipient_ids for rule in rules.enabled_rules):
        eligible_ids = set(get_eligible_recipients().filter(company_id=rules.company_id).values_list("id", flat=True))

    enabled_alerts = []
    for alert in alerts:
        if rule := rules.get_enabled_rule(alert.project_id):
            alert.company_id = rule.company_id
            alert.rule = rule
            alert.type = rule.type
            # If every chosen recipient has left, the list is empty, so the alert reaches every PM and admin.
            alert.recipient_ids = [user_id for user_id in rule.recipient_ids if user_id in eligible_ids]
            enabled_alerts.append(alert)

    if enabled_alerts:
        # A fixed insert order keeps overlapping runs from deadlocking on the unique index.
        enabled_alerts.sort(key=lambda alert: (alert.user_id, alert.deduplication_key))
        Alert.objects.bulk_create(enabled_alerts, ignore_conflicts=True)
        publish_change(Topic.ALERTS, company_id=rules.company_id)


def resolve_alerts(*, company_id: UUID, alerts: AlertQuerySet) -> None:
    if alerts.filter_active().filter(company_id=company_id).update(resolved_at=timezone.now()):
        publish_change(Topic.ALERTS, company_id=company_id)

from alerts.services.firing import RuleSet, fire_alerts, resolve_alerts
from alerts.services.reading import mark_alert_read, mark_all_alerts_read
from alerts.services.rules import create_default_rules, create_rule, delete_rule, get_eligible_recipients, update_rule

__all__ = [
    "RuleSet",
    "create_default_rules",
    "create_rule",
    "delete_rule",
    "fire_alerts",
    "get_eligible_recipients",
    "mark_alert_read",
    "mark_all_alerts_read",
    "resolve_alerts",
    "update_rule",
]

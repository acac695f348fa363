"""Evaluates the alert rules against time records."""

from timekeeping.alert_checks.attempts import handle_blocked_attempt
from timekeeping.alert_checks.missed_clock_out import handle_auto_close
from timekeeping.alert_checks.tasks import handle_correction, handle_punch

__all__ = ["handle_auto_close", "handle_blocked_attempt", "handle_correction", "handle_punch"]

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from alerts.models import Alert, AlertType
from alerts.services import RuleSet, fire_alerts
from timekeeping.models import Flag, TimeEntry
from timekeeping.worked_time import AUTO_CLOSE_DURATION


def handle_auto_close(*, entries: Iterable[TimeEntry]) -> None:
    """Fire one alert per auto-closed entry in the caller's transaction."""
    alerts_by_company_id: dict[UUID, list[Alert]] = defaultdict(list)
    for entry in entries:
        alerts_by_company_id[entry.company_id].append(
            Alert(
                user_id=entry.user_id,
                project_id=entry.project_id,
                time_entry_id=entry.id,
                deduplication_key=str(entry.id),
                occurred_at=entry.in_at + AUTO_CLOSE_DURATION,
            )
        )
    for company_id, alerts in alerts_by_company_id.items():
        fire_alerts(rules=RuleSet(company_id, AlertType.MISSED_CLOCK_OUT), alerts=alerts)


def get_missed_clock_out_resolution_condition() -> Q:
    """Match the alerts whose entry got its real clock-out, or was edited, approved or voided."""
    provisional_entry = TimeEntry.objects.filter_needing_review().filter(
        id=OuterRef("time_entry_id"), flags__contains=[Flag.AUTO_CLOSED], edited_by=None
    )
    return Q(~Exists(provisional_entry), type=AlertType.MISSED_CLOCK_OUT)

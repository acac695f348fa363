import pytest

from alerts.models import AlertType
from timekeeping.alert_checks import handle_auto_close
from timekeeping.models import Flag, TimeEntry

MISSED_CLOCK_OUT = AlertType.MISSED_CLOCK_OUT


@pytest.fixture(autouse=True)
def entry(create_entry):
    entry = create_entry("10-05 07:00", "10-05 21:00", status=TimeEntry.Status.EDITED, flags=[Flag.AUTO_CLOSED])
    handle_auto_close(entries=[entry])
    return entry


def test_an_auto_closed_entry_fires_one_alert(entry, list_alerts):
    handle_auto_close(entries=[entry])

    [alert] = list_alerts(MISSED_CLOCK_OUT)
    assert (alert.time_entry_id, alert.occurred_at) == (entry.id, entry.out_at)


def test_the_alert_stays_unresolved_while_the_entry_is_provisional(run_checks, list_alerts):
    run_checks("10-05 22:00")

    assert list_alerts(MISSED_CLOCK_OUT)[0].resolved_at is None


@pytest.mark.parametrize(
    "changes",
    [{"flags": [], "status": "closed"}, {"status": "approved"}, {"voided_at": "2026-10-06T03:00Z"}],
    ids=["real clock-out", "approved", "voided"],
)
def test_the_alert_resolves_when_the_entry_is_no_longer_provisional(entry, run_checks, list_alerts, changes):
    TimeEntry.objects.filter(id=entry.id).update(**changes)

    run_checks("10-05 22:00")

    assert list_alerts(MISSED_CLOCK_OUT)[0].resolved_at is not None

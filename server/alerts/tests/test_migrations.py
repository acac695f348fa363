from django.core.management import call_command
from django.db import connection
from django.utils import timezone

from alerts.models import DigestState
from alerts.tests.factories import AlertFactory


def test_an_alert_that_an_earlier_release_emailed_stays_emailed(company, pm, worker):
    emailed_alert, _ = AlertFactory.create_batch(2, user=worker)
    DigestState.objects.create(company=company, recipient=pm, last_sent_at=timezone.now())
    with connection.cursor() as cursor:
        # ALTER TABLE fails while the test's transaction has deferred constraint checks.
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
        call_command("migrate", "alerts", "0003", verbosity=0)
        cursor.execute("UPDATE alerts_alert SET emailed_to = %s WHERE id = %s", [[pm.id], emailed_alert.id])

    call_command("migrate", verbosity=0)

    assert DigestState.objects.get().emailed_alert_ids == [emailed_alert.id]

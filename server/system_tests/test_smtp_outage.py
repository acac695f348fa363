from alerts.models import Alert, DigestState
from system_tests.assertions import assert_shift_is_stored_once


def test_punches_succeed_without_smtp_and_their_alert_is_emailed_once_later(
    phone, celery_worker, start_smtp_server, pm
):
    items = phone.build_recent_shift()
    phone.upload_items(*items)
    # The first run fires the alert at the latest, so the second one tries to email it.
    celery_worker.run_periodic_tasks()
    celery_worker.run_periodic_tasks()
    assert_shift_is_stored_once(phone.client, items)
    assert Alert.objects.count() == 1
    assert not DigestState.objects.exclude(emailed_alert_ids=[]).exists()

    inbox = start_smtp_server()
    celery_worker.run_periodic_tasks()
    celery_worker.run_periodic_tasks()

    assert [(message["To"], message["Subject"]) for message in inbox] == [(pm.email, "1 new Hourbeam alert")]

from alerts.models import Alert
from exports.models import Export
from system_tests.assertions import assert_shift_is_stored_once
from system_tests.database_locks import lock_table, terminate_other_connections, wait_for_blocked_connections
from system_tests.payroll import assert_shift_is_exported_once, create_due_export, process_due_export


def test_an_alert_fires_once_when_the_celery_worker_is_killed_while_saving_it(phone, celery_worker):
    items = phone.build_recent_shift()
    with lock_table(Alert):
        phone.upload_items(*items)
        celery_worker.publish_periodic_tasks()
        wait_for_blocked_connections(1)
        celery_worker.kill_process()
        # PostgreSQL would otherwise complete the waiting autocommit INSERT for the dead client.
        terminate_other_connections()
    assert not Alert.objects.exists()

    celery_worker.start_process()
    celery_worker.run_periodic_tasks()

    assert Alert.objects.get().type == "approaching_overtime"
    assert_shift_is_stored_once(phone.client, items)


def test_minutes_are_exported_once_when_the_celery_worker_is_killed_during_the_build(
    celery_worker, admin, worker, project
):
    create_due_export(admin, worker, project)
    with lock_table(Export):
        celery_worker.publish_periodic_tasks()
        wait_for_blocked_connections(1)
        celery_worker.kill_process()

    celery_worker.start_process()

    assert_shift_is_exported_once(process_due_export(celery_worker))

"""Sends through Django's SMTP backend to a real listener on loopback."""

from unittest.mock import patch

import pytest

from common.database import save_changes
from common.tests.concurrency import run_concurrently
from common.tests.smtp_server import REFUSED_ADDRESS
from exports import tasks
from exports.services import delivery
from exports.services.integrations import update_integration
from exports.tests.helpers import advance_and_reload, correct_shift, create_shift, export_week, queue_export, run_retry

pytestmark = pytest.mark.usefixtures("start_smtp_server")


def select_email(admin, email="payroll@example.com", format="csv"):
    update_integration(
        actor=admin, target="payroll", format=format, format_settings={}, destination="email", email=email
    )


def test_attachment_has_the_stored_bytes(admin, worker, project, start_smtp_server):
    inbox = start_smtp_server()
    select_email(admin)
    create_shift(worker, project)

    export = export_week(admin)

    [message] = inbox
    [attachment] = message.iter_attachments()
    assert (export.status, message["To"]) == ("sent", "payroll@example.com")
    assert attachment.get_filename() == "payroll_2026-10-05_2026-10-11.csv"
    assert attachment.get_content() == export.read_file()


def test_emailed_export_is_not_download_only(admin, start_smtp_server):
    start_smtp_server()
    select_email(admin)

    export = export_week(admin)

    assert (export.status, export.is_download_only) == ("sent", False)


def test_subject_is_one_line_in_the_requesters_language(admin, company, start_smtp_server):
    inbox = start_smtp_server()
    select_email(admin)
    save_changes(company, {"name": "Test\nBuild Co"})
    save_changes(admin, {"language": "es"})

    export_week(admin)

    assert inbox[0]["Subject"].strip() == "Test Build Co: Nómina, del 5 de octubre de 2026 al 11 de octubre de 2026"


def test_message_counts_the_workers_held_back(admin, worker, project, start_smtp_server):
    inbox = start_smtp_server()
    select_email(admin)
    create_shift(worker, project, status="closed")

    export_week(admin)

    assert "Hours of 1 person are held back." in inbox[0].get_body().get_content()


def test_message_mentions_adjustments_that_are_not_in_the_file(admin, worker, project, start_smtp_server):
    inbox = start_smtp_server()
    select_email(admin, format="gusto")
    entry = create_shift(worker, project)
    export_week(admin)
    correct_shift(admin, entry, minutes=400)

    export_week(admin, 1)

    assert ["entry by hand" in message.get_body().get_content() for message in inbox] == [False, True]


def test_file_is_sent_once_after_an_smtp_outage(admin, start_smtp_server):
    select_email(admin)
    export = export_week(admin)
    assert (export.status, export.error_code) == ("failed", "mail_unavailable")
    inbox = start_smtp_server()

    export = advance_and_reload(run_retry(admin, export))

    assert (export.status, export.error_message, len(inbox)) == ("sent", None, 1)


def test_refused_address_is_reported(admin, start_smtp_server):
    start_smtp_server()
    select_email(admin, REFUSED_ADDRESS)

    assert export_week(admin).error_code == "mail_refused"


def test_oversized_file_is_kept_and_not_retried(admin, monkeypatch):
    monkeypatch.setattr(delivery, "MAX_DELIVERY_BYTES", 10)
    select_email(admin)

    export = export_week(admin)

    assert (export.error_code, export.next_attempt_at) == ("file_too_large", None)
    assert b"Employee number" in export.read_file()


def test_test_delivery_has_no_attachment(admin, start_smtp_server):
    inbox = start_smtp_server()
    select_email(admin)

    delivery.send_test_delivery(actor=admin, target="payroll")

    assert (inbox[0]["Subject"], list(inbox[0].iter_attachments())) == ("Test Build Co: Hourbeam test delivery", [])


@pytest.mark.parametrize("function_path", ["building._store_file", "delivery.send_by_email"])
def test_periodic_task_finishes_the_export_of_a_killed_worker(
    admin, worker, project, start_smtp_server, monkeypatch, function_path
):
    inbox = start_smtp_server()
    select_email(admin)
    create_shift(worker, project)
    with patch(f"exports.services.{function_path}", side_effect=SystemExit), pytest.raises(SystemExit):
        export_week(admin)
    monkeypatch.setattr(tasks, "enqueue_task", lambda task, export_id: task(export_id))

    tasks.enqueue_due_exports()

    [message] = inbox
    assert b"Reyes,Ana,2026-10-05,Hours,8.00" in next(message.iter_attachments()).get_content()


@pytest.mark.django_db(transaction=True)
def test_duplicate_task_messages_send_one_email(admin, start_smtp_server):
    inbox = start_smtp_server()
    select_email(admin)
    export = queue_export(admin)

    run_concurrently([lambda: tasks.process_export(str(export.id))] * 4)

    assert len(inbox) == 1

from datetime import UTC, datetime, timedelta

import pytest

from alerts.services import mark_all_alerts_read
from alerts.tasks import send_digests
from alerts.tests.factories import AlertFactory
from common.database import save_changes
from common.tests.smtp_server import REFUSED_ADDRESS


@pytest.fixture(autouse=True)
def alert(time_machine, pm, worker):
    time_machine.move_to(datetime(2026, 10, 5, 12, 4, tzinfo=UTC), tick=False)
    return AlertFactory(user=worker, project__name="O'Hare & Sons")


def test_a_digest_lists_the_alert_as_plain_text_in_the_companys_zone(mailoutbox, pm):
    send_digests()

    [message] = mailoutbox
    assert (message.to, message.subject) == ([pm.email], "1 new Hourbeam alert")
    assert "October 5, 7:04 AM\nAna Reyes tried to clock in 400 m from O'Hare & Sons." in message.body


def test_a_digest_is_in_the_recipients_language(mailoutbox, pm):
    pm.language = "es"
    pm.save()

    send_digests()

    assert mailoutbox[0].subject == "1 alerta nueva de Hourbeam"
    assert "5 de octubre, 7:04 AM\nAna Reyes intentó marcar entrada" in mailoutbox[0].body


@pytest.mark.parametrize(("elapsed_s", "expected_count"), [(299, 1), (300, 2)])
def test_digests_are_at_least_five_minutes_apart(mailoutbox, time_machine, worker, elapsed_s, expected_count):
    send_digests()
    AlertFactory(user=worker)
    time_machine.shift(elapsed_s)

    send_digests()

    assert len(mailoutbox) == expected_count


def test_a_digest_links_to_the_alerts_page(mailoutbox, settings):
    settings.PUBLIC_URL = "https://time.example.com"

    send_digests()

    assert "https://time.example.com/office/alerts/" in mailoutbox[0].body


def test_an_alert_is_emailed_once(mailoutbox, time_machine):
    send_digests()
    time_machine.shift(timedelta(minutes=10))

    send_digests()

    assert len(mailoutbox) == 1


def test_each_digest_lists_only_the_alerts_that_no_earlier_one_listed(mailoutbox, time_machine, worker):
    send_digests()

    for _ in range(2):
        AlertFactory(user=worker)
        time_machine.shift(timedelta(minutes=10))
        send_digests()

    assert [message.subject for message in mailoutbox] == ["1 new Hourbeam alert"] * 3


def test_each_recipient_gets_their_own_unread_alerts(mailoutbox, pm, admin, worker):
    mark_all_alerts_read(actor=pm)
    AlertFactory(user=worker)

    send_digests()

    assert {message.to[0]: message.body.count("Ana Reyes") for message in mailoutbox} == {pm.email: 1, admin.email: 2}


def test_an_alert_that_was_read_is_not_emailed(mailoutbox, pm):
    mark_all_alerts_read(actor=pm)

    send_digests()

    assert mailoutbox == []


def test_a_long_digest_lists_fifty_alerts_and_counts_the_rest(mailoutbox, alert):
    AlertFactory.create_batch(52, user=alert.user, project=alert.project)

    send_digests()

    assert mailoutbox[0].body.count("Ana Reyes") == 50
    assert "And 3 more." in mailoutbox[0].body


def test_a_digest_is_sent_once_the_smtp_server_is_back(start_smtp_server, pm):
    with pytest.raises(ConnectionRefusedError):
        send_digests()
    inbox = start_smtp_server()

    send_digests()

    assert [message["To"] for message in inbox] == [pm.email]


def test_a_refused_address_does_not_block_other_recipients(start_smtp_server, pm, admin):
    save_changes(pm, {"email": REFUSED_ADDRESS})
    inbox = start_smtp_server()

    send_digests()

    assert [message["To"] for message in inbox] == [admin.email]

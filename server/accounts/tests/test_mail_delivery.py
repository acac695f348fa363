"""Sends through Django's SMTP backend to a real listener on loopback."""

import pytest

from accounts.models import User
from accounts.tasks import send_pending_invitations
from accounts.tests.factories import UserFactory
from accounts.tests.helpers import read_email_code
from common.tests.helpers import get_error
from common.tests.smtp_server import REFUSED_ADDRESS

pytestmark = pytest.mark.usefixtures("start_smtp_server")


def test_code_delivered_over_smtp_signs_the_user_in(worker, start_smtp_server, create_api_client, verify_code):
    inbox = start_smtp_server()

    create_api_client().post("/auth/code", {"email": worker.email})

    [message] = inbox
    assert message["To"] == worker.email
    assert verify_code(read_email_code(message.get_content()), worker.email).status_code == 200


def test_code_is_mailed_in_the_requested_language(start_smtp_server, create_api_client):
    inbox = start_smtp_server()

    create_api_client().post("/auth/code", {"email": "ana@example.com", "language": "es"})

    assert inbox[0]["Subject"] == "Tu código de acceso a Hourbeam"


def test_smtp_outage_is_reported(create_api_client):
    response = create_api_client().post("/auth/code", {"email": "ana@example.com"})

    assert get_error(response) == (503, "mail_unavailable")


def test_undelivered_codes_do_not_count_toward_the_send_limit(start_smtp_server, create_api_client):
    for _ in range(5):
        create_api_client().post("/auth/code", {"email": "ana@example.com"})
    start_smtp_server()

    assert create_api_client().post("/auth/code", {"email": "ana@example.com"}).status_code == 204


def test_invitation_is_sent_once_after_an_smtp_outage(company, start_smtp_server):
    UserFactory(company=company, is_invitation_pending=True)
    with pytest.raises(ConnectionRefusedError):
        send_pending_invitations()
    inbox = start_smtp_server()

    send_pending_invitations()
    send_pending_invitations()

    assert [message["Subject"] for message in inbox] == ["Test Build Co invited you to Hourbeam"]


def test_refused_address_does_not_block_other_invitations(company, start_smtp_server):
    UserFactory(company=company, email=REFUSED_ADDRESS, is_invitation_pending=True)
    UserFactory(company=company, email="ana@example.com", is_invitation_pending=True)
    inbox = start_smtp_server()

    send_pending_invitations()

    assert [message["To"] for message in inbox] == ["ana@example.com"]
    assert not User.objects.filter(is_invitation_pending=True).exists()


def test_line_break_in_the_company_name_stays_out_of_the_headers(db, start_smtp_server):
    UserFactory(company__name="Test\nBuild Co", is_invitation_pending=True)
    inbox = start_smtp_server()

    send_pending_invitations()

    assert inbox[0]["Subject"] == "Test Build Co invited you to Hourbeam"

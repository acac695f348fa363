from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from common.tests.helpers import get_error
from common.tests.pdf_reader import read_pages, read_text
from photos.tests.factories import PhotoFactory
from tickets.services import documents
from tickets.tests.factories import (
    RateClassFactory,
    build_equipment,
    build_labor,
    build_material,
    create_ticket,
    sign_as_stored,
)


def render_pdf(actor, ticket):
    return documents.render_ticket_pdf(actor=actor, ticket_id=ticket.id).content


def simulate_smtp_outage():
    return patch("django.core.mail.EmailMessage.send", side_effect=ConnectionRefusedError)


def test_the_pdf_total_is_the_sum_of_rounded_lines(project, foreman):
    materials = [("2.5", 425), ("1.005", 100), ("0.333", 64500), ("1.15", 1290)]
    lines = [*(build_material("Lumber", *material) for material in materials), build_equipment("Lift", "1.75", 3333)]

    assert "$299.60" in read_text(render_pdf(foreman, create_ticket(project, lines=lines)))


def test_the_pdf_prints_accents_and_markup_as_typed(project, foreman):
    text = "Peña <b>2x4</b> & <img src='x'>"

    ticket = create_ticket(project, description=text, lines=[build_material(text)])

    assert read_text(render_pdf(foreman, ticket)).count(text) == 2


def test_sixty_lines_continue_over_numbered_pages(project, foreman):
    ticket = create_ticket(project, "signed", lines=[build_material(f"Part {index:02}") for index in range(60)])

    text = read_text(render_pdf(foreman, ticket))

    assert all(f"Part {index:02}" in text for index in range(60))
    assert f"Page 2 of {len(read_pages(render_pdf(foreman, ticket)))}" in text


def test_the_pdf_has_the_signature_its_hash_and_the_uploaded_photos(project, foreman):
    photos = [PhotoFactory(project=project, has_original=True), PhotoFactory(project=project)]

    ticket = create_ticket(project, "signed", photo_ids=[photo.id for photo in photos])

    assert sum(len(page.images) for page in read_pages(render_pdf(foreman, ticket))) == 2
    assert ticket.signature.snapshot_sha256 in read_text(render_pdf(foreman, ticket))


def test_only_a_pms_pdf_has_labor_rates(project, worker, foreman, pm):
    RateClassFactory(company=project.company, hourly_rate_cents=6800)

    ticket = create_ticket(project, "approved", lines=[build_labor(worker)])

    assert "$238.00" in read_text(render_pdf(pm, ticket))
    assert "$238.00" not in read_text(render_pdf(foreman, ticket))


def test_the_pdf_omits_the_internal_reason_for_a_rejection(project, pm):
    ticket = create_ticket(project, "rejected")

    assert ticket.rejection_reason not in read_text(render_pdf(pm, ticket))


def test_the_pdf_is_in_the_readers_language(project, foreman):
    foreman.language = "es"

    assert "Materiales" in read_text(render_pdf(foreman, create_ticket(project)))


def test_a_foreman_emails_the_pdf(create_api_client, project, foreman, mailoutbox):
    project.name = "Oak\nStreet"
    project.save()
    ticket = create_ticket(project, "signed")

    create_api_client(foreman).post(f"/tickets/{ticket.id}/email", {"email": "gc@example.com"})

    [message] = mailoutbox
    assert (message.to, message.reply_to) == (["gc@example.com"], [foreman.email])
    assert message.subject.startswith("T&M ticket 1 for Oak Street from")
    assert message.attachments[0].content.startswith(b"%PDF")


def test_an_smtp_outage_is_reported(create_api_client, project, foreman):
    ticket = create_ticket(project, "signed")

    with simulate_smtp_outage():
        response = create_api_client(foreman).post(f"/tickets/{ticket.id}/email", {"email": "gc@example.com"})

    assert get_error(response) == (503, "mail_unavailable")


def test_emails_are_rate_limited_per_sender(create_api_client, project, foreman, monkeypatch):
    monkeypatch.setattr(documents, "MAX_EMAILS_PER_HOUR", 1)
    client, url = create_api_client(foreman), f"/tickets/{create_ticket(project, 'signed').id}/email"

    assert [client.post(url, {"email": "gc@example.com"}).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize(
    ("signer_email", "recipients"), [("gc@example.com", [["gc@example.com"]]), ("", []), ("gc@example-.com", [])]
)
def test_the_signers_copy_is_sent_once_after_an_outage(project, mailoutbox, signer_email, recipients):
    sign_as_stored(create_ticket(project), signer_email=signer_email)

    with simulate_smtp_outage():
        documents.send_signer_copies()
    documents.send_signer_copies()
    documents.send_signer_copies()

    assert [message.to for message in mailoutbox] == recipients


@pytest.mark.parametrize(("elapsed_min", "message_count"), [(59, 0), (61, 1)])
def test_the_signers_copy_waits_an_hour_for_photos(project, mailoutbox, time_machine, elapsed_min, message_count):
    sign_as_stored(create_ticket(project, photo_ids=[PhotoFactory(project=project).id]), signer_email="gc@example.com")
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_min))

    documents.send_signer_copies()

    assert len(mailoutbox) == message_count

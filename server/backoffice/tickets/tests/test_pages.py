from datetime import timedelta

import pytest

from accounts.tests.factories import UserFactory
from analytics.tests.helpers import create_punched_entry
from backoffice.tests.helpers import get_text, get_toast
from common.tests.helpers import count_queries
from tickets.models import Ticket
from tickets.tests.factories import build_labor, create_ticket

URL = "/office/tickets/"


def test_signed_tickets_are_listed_first(pm_browser, project, ticket):
    newer_ticket = create_ticket(project, "draft", date=ticket.date + timedelta(days=1))

    assert list(pm_browser.get(URL).context["page"]) == [ticket, newer_ticket]


def test_list_today_and_detail_agree_on_a_signed_amount(pm_browser, project, worker, rate_class):
    ticket = create_ticket(project, "signed", lines=[build_labor(worker, "3.5")])

    list_text = get_text(pm_browser.get(URL, {"status": "signed"}))

    assert "Signed T&M, not billed: $238.00" in list_text
    assert "3.5 h $238.00 not billed" in list_text
    assert "$238 Signed T&M" in get_text(pm_browser.get("/office/"))
    assert "Grand total $238.00" in get_text(pm_browser.get(f"{URL}{ticket.id}/"))


def test_tickets_are_filtered_by_status_and_age(pm_browser, company, project):
    cutoff_date = company.get_today() - timedelta(days=30)
    old_ticket = create_ticket(project, "signed", date=cutoff_date)
    create_ticket(project, "signed", date=cutoff_date + timedelta(days=1))
    create_ticket(project, "approved", date=cutoff_date)

    response = pm_browser.get(URL, {"status": "signed", "min_age_days": 30})

    assert list(response.context["page"]) == [old_ticket]
    assert "30 days old" in get_text(response)


@pytest.mark.parametrize("status", ["draft", "voided"])
def test_only_a_billable_ticket_shows_its_age(pm_browser, company, project, status):
    create_ticket(project, status, date=company.get_today() - timedelta(days=3))

    assert ("3 days old" in get_text(pm_browser.get(URL))) == (status == "draft")


@pytest.mark.parametrize("status", Ticket.Status.values)
def test_only_an_unsigned_ticket_asks_for_a_signature(pm_browser, project, status):
    text = get_text(pm_browser.get(f"{URL}{create_ticket(project, status).id}/"))

    assert ("once the customer has signed" in text) == (status in {"draft", "submitted"})


def test_voided_ticket_explains_its_status(pm_browser, project):
    ticket = create_ticket(project, "voided")

    assert "It will not be signed or billed." in get_text(pm_browser.get(f"{URL}{ticket.id}/"))


@pytest.mark.parametrize("status", Ticket.Status.values)
def test_only_a_signed_ticket_offers_a_decision(pm_browser, project, status):
    response = pm_browser.get(f"{URL}{create_ticket(project, status).id}/")

    assert "Concrete mix 3 bags $12.50 $37.50" in get_text(response)
    assert ("/approve/" in response.text) == (status == "signed")


@pytest.mark.parametrize(
    ("entry_fields", "expected_text"),
    [
        ({}, "Clocked on site 8 h 00 m that day 3.5 h"),
        ({"end": "09:00"}, "Check the hours 2 h 00 m that day 3.5 h"),
        ({"flags": ["recorded_by_foreman"]}, "Check the hours 8 h 00 m that day 0 h 00 m verified"),
        ({"day": "2026-10-06"}, "No clocked time 3.5 h"),
    ],
)
def test_labor_is_compared_with_clocked_time(pm_browser, worker, project, ticket_url, entry_fields, expected_text):
    create_punched_entry(worker, project, **entry_fields)

    assert expected_text in get_text(pm_browser.get(ticket_url))


def test_unpriced_labor_shows_no_grand_total(pm_browser, ticket_url):
    assert "Labor No rate Materials $37.50 Equipment $80.00 Grand total \N{EN DASH}" in get_text(
        pm_browser.get(ticket_url)
    )


def test_a_ticket_downloads_as_a_pdf(pm_browser, ticket_url):
    assert pm_browser.get(f"{ticket_url}pdf/").content.startswith(b"%PDF")


def test_a_draft_has_no_signature_image(pm_browser, project):
    assert pm_browser.get(f"{URL}{create_ticket(project).id}/signature/").status_code == 404


def test_an_emailed_pdf_is_recorded_on_the_page(pm_browser, ticket_url, mailoutbox):
    response = pm_browser.post(f"{ticket_url}email/", {"email": "dana@example.com"})

    assert get_toast(response) == "PDF sent to dana@example.com"
    assert [(message.to, len(message.attachments)) for message in mailoutbox] == [(["dana@example.com"], 1)]
    assert "Copies sent dana@example.com" in get_text(pm_browser.get(ticket_url))


def test_an_invalid_address_sends_nothing(pm_browser, ticket_url, mailoutbox):
    assert "Enter a valid email address." in get_text(pm_browser.post(f"{ticket_url}email/", {"email": "dana"}))
    assert mailoutbox == []


def test_another_companys_tickets_are_not_listed(create_office_client, other_company_admin, ticket):
    assert "No tickets yet" in get_text(create_office_client(other_company_admin).get(URL))


def test_the_lists_query_count_is_constant(pm_browser, project, ticket):
    query_count = count_queries(pm_browser, URL)

    for status in Ticket.Status.values:
        create_ticket(project, status)

    assert count_queries(pm_browser, URL) == query_count


@pytest.mark.parametrize("path", ["", "approve/"])
def test_a_tickets_query_count_is_constant(pm_browser, company, project, rate_class, path):
    workers = UserFactory.create_batch(4, company=company)
    for worker in workers:
        create_punched_entry(worker, project)
    large_ticket = create_ticket(project, "signed", lines=[build_labor(worker) for worker in workers])
    small_ticket = create_ticket(project, "signed", lines=[build_labor(workers[0])])

    expected = count_queries(pm_browser, f"{URL}{small_ticket.id}/{path}")
    assert count_queries(pm_browser, f"{URL}{large_ticket.id}/{path}") == expected

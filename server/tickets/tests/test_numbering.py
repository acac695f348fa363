from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from common.tests.concurrency import run_concurrently
from projects.tests.factories import ProjectFactory
from tickets.models import Ticket
from tickets.tests.factories import create_ticket


def test_offline_tickets_are_numbered_in_order_of_arrival_and_unchanged_by_a_replay(project, phone, create_phone, pm):
    project.last_ticket_number = 6
    project.save()
    other_phone = create_phone(pm)
    earlier_items, later_items = phone.build_signed_ticket(), other_phone.build_signed_ticket()

    for _ in range(2):
        assert set(other_phone.upload_items(*later_items) + phone.upload_items(*earlier_items)) == {"synced"}

    assert (other_phone.get_ticket()["number"], phone.get_ticket()["number"]) == (7, 8)


def test_each_project_has_its_own_sequence(project):
    create_ticket(project)

    assert create_ticket(ProjectFactory(company=project.company)).number == 1


def test_a_refused_ticket_uses_no_number(project, phone):
    assert phone.upload_items(*phone.build_draft(), *phone.build_draft()) == ["synced", "ticket_exists"]
    assert create_ticket(project).number == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_syncs_and_replays_give_gapless_unique_numbers(company, create_phone):
    phones = [create_phone(UserFactory(company=company, role="pm")) for _ in range(12)]
    uploads = [partial(phone.upload_items, *phone.build_signed_ticket()) for phone in phones]

    outcomes = run_concurrently(uploads * 2)

    assert outcomes == [["synced"] * 4] * 24
    assert sorted(Ticket.objects.values_list("number", flat=True)) == list(range(1, 13))

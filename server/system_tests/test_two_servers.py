from functools import partial

import pytest

from common.tests.concurrency import run_concurrently
from sync.tests.phone import list_outcomes
from system_tests.assertions import assert_punches_reach_socket, assert_shift_is_stored_once
from system_tests.clients import HttpClient, NetworkPhone


@pytest.fixture
def second_server(start_server):
    return start_server()


def test_copies_of_a_batch_on_two_servers_are_stored_once(phone, second_server, worker, project):
    items = phone.build_recent_shift()
    phones = [phone, NetworkPhone(second_server, worker, project)]
    for sender in phones:
        sender.client.get("/health").raise_for_status()

    results = run_concurrently([partial(sender.upload_items, *items) for sender in phones * 3])

    assert [list_outcomes(result) for result in results] == [["synced"] * 4] * 6
    assert_shift_is_stored_once(phone.client, items)


def test_a_punch_on_one_server_reaches_a_socket_on_the_other(phone, second_server, admin):
    with HttpClient(second_server, admin).open_socket() as websocket:
        assert_punches_reach_socket(phone, websocket)

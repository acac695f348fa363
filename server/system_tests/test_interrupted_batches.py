from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from accounts.models import User
from sync.models import SyncItem
from sync.tests.phone import list_outcomes
from system_tests.assertions import assert_shift_is_stored_once
from system_tests.database_locks import (
    lock_table,
    pause_batch,
    terminate_other_connections,
    wait_for_blocked_connections,
)

IDLE_CONNECTION_COUNT = 6


def test_a_shift_is_stored_once_although_the_server_is_killed_during_each_item(server, phone):
    items = phone.build_recent_shift()

    for item_index in range(len(items)):
        with pause_batch(phone, items, item_index) as response:
            server.kill_process()
        with pytest.raises(requests.ConnectionError):
            response.result()
        assert SyncItem.objects.count() == item_index
        server.start_process()

    assert list_outcomes(phone.upload_items(*items)) == ["synced"] * 4
    assert_shift_is_stored_once(phone.client, items)


def test_a_shift_is_stored_once_although_the_database_connections_end_during_each_item(phone):
    items = phone.build_recent_shift()

    for item_index in range(len(items)):
        with pause_batch(phone, items, item_index) as response:
            terminate_other_connections()
        assert (response.result().status_code, response.result().json()["code"]) == (503, "database_unavailable")
        assert SyncItem.objects.count() == item_index

    assert list_outcomes(phone.upload_items(*items)) == ["synced"] * 4
    assert_shift_is_stored_once(phone.client, items)


def test_the_next_batch_succeeds_after_the_idle_connections_of_a_grown_pool_end(phone):
    items = phone.build_recent_shift()
    with ThreadPoolExecutor(IDLE_CONNECTION_COUNT) as executor, lock_table(User):
        executor.map(phone.upload_items, [items[0]] * IDLE_CONNECTION_COUNT)
        wait_for_blocked_connections(IDLE_CONNECTION_COUNT)
    terminate_other_connections()

    phone.upload_items(*items[1:])

    assert_shift_is_stored_once(phone.client, items)

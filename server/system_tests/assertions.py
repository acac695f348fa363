import json

from common.tests.polling import wait_until
from sync.models import SyncItem
from system_tests.processes import TIMEOUT_S
from timekeeping.models import TimeEntry


def assert_shift_is_stored_once(client, items):
    """Check that the `items` of `build_recent_shift` produced one 480-minute entry and no rejection."""
    stored_items = [(str(item.item_id), item.sync_state) for item in SyncItem.objects.all()]
    assert sorted(stored_items) == sorted((item["id"], "synced") for item in items)

    entry = client.get(f"/time-entries/{TimeEntry.objects.get().id}").json()
    assert (entry["workedMinutes"], len(entry["breaks"])) == (480, 1)


def assert_punches_reach_socket(phone, websocket):
    """Repeats the punches, because the server drops a notification when a busy machine exceeds the publish timeout."""

    def upload_and_receive_change():
        phone.upload_items(*phone.build_recent_shift())
        try:
            return json.loads(websocket.recv(timeout=1)).get("topic") == "timeEntries"
        except TimeoutError:
            return False

    wait_until(upload_and_receive_change, TIMEOUT_S)

from sync.models import SyncItem
from timekeeping.models import TimeEntry


def assert_shift_is_stored_once(client, items):
    """Check that the `items` of `build_recent_shift` produced one 480-minute entry and no rejection."""
    stored_items = [(str(item.item_id), item.sync_state) for item in SyncItem.objects.all()]
    assert sorted(stored_items) == sorted((item["id"], "synced") for item in items)

    entry = client.get(f"/time-entries/{TimeEntry.objects.get().id}").json()
    assert (entry["workedMinutes"], len(entry["breaks"])) == (480, 1)

import json
from datetime import timedelta
from uuid import uuid4

from django.core.serializers.json import DjangoJSONEncoder
from django.utils import timezone

from timekeeping.models import TimeEntry
from timekeeping.tests.helpers import MONDAY, format_local_time, parse_local_time

ON_SITE_FIX = {"lat": 32.77742, "lng": -96.797, "accuracyM": 10}
OFF_SITE_LAT = 32.7803


class Phone:
    """Builds and uploads queue items as the app does. The server ignores the fields that an item's type lacks."""

    def __init__(self, client, project, time_machine):
        self.client = client
        self.project = project
        self.time_machine = time_machine
        self.entry_id = str(uuid4())

    def build_item(self, item_type, time_of_day, day=MONDAY, **fields):
        """Return an offline item for the current entry; a clock-in or a job switch starts the next entry."""
        if item_type.endswith("clock_in"):
            self.entry_id = str(uuid4())
        item = {
            "id": str(uuid4()),
            "type": item_type,
            "deviceCreatedAt": format_local_time(time_of_day, day),
            "isOffline": True,
            "entryId": self.entry_id,
            "projectId": str(self.project.id),
            "faceScore": 0.91,
            "breakType": "meal",
            **ON_SITE_FIX,
        }
        if item_type == "switch_job":
            self.entry_id = item["newEntryId"] = str(uuid4())
        return item | fields

    def build_shift(self, day=MONDAY, **clock_in_fields):
        """Return the items of a 480-minute shift from 07:00 to 15:30 with lunch."""
        return [
            self.build_item("clock_in", "07:00", day, **clock_in_fields),
            self.build_item("break_start", "12:00", day),
            self.build_item("break_end", "12:30", day),
            self.build_item("clock_out", "15:30", day),
        ]

    def set_time(self, time_of_day, day=MONDAY):
        self.time_machine.move_to(parse_local_time(time_of_day, day), tick=False)

    def post_batch(self, items, clock_offset=timedelta(0)):
        batch = {"deviceId": "phone-1", "deviceSentAt": timezone.now() + clock_offset, "items": items}
        return self.client.post("/sync", json.dumps(batch, cls=DjangoJSONEncoder), content_type="application/json")

    def upload_items(self, *items, **options):
        response = self.post_batch(items, **options)
        assert response.status_code == 200, response.content
        return response.json()["results"]

    def send_online(self, item_type, time_of_day, day=MONDAY, **fields):
        """Upload one item at the time when it is made, and return its rejection code or `synced`."""
        self.set_time(time_of_day, day)
        item = self.build_item(item_type, time_of_day, day, isOffline=False, **fields)
        return list_outcomes(self.upload_items(item))[0]

    def get_entry(self):
        return TimeEntry.objects.get(id=self.entry_id)


def list_outcomes(results):
    return [result["code"] if result["syncState"] == "rejected" else "synced" for result in results]


def upload_batch(client, items):
    """Upload `items` at the current time, and return each one's rejection code or `synced`."""
    response = client.post("/sync", {"deviceId": "phone-1", "deviceSentAt": timezone.now(), "items": items})
    return list_outcomes(response.json()["results"])

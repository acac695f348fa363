from uuid import uuid4

from django.utils import timezone

from sync.tests.phone import upload_batch


def build_item(**fields):
    return {
        "id": str(uuid4()),
        "assembly": "shear_wall",
        "spacingType": "edge",
        "fastener": "10d common",
        "specSpacingIn": 4,
        "observedSpacingIn": 4,
        "result": "pass",
        "note": "",
        "photoIds": [],
    } | fields


class NailReportPhone:
    """Uploads one queue item at a time. Each method returns the item's rejection code, or `synced`."""

    def __init__(self, client, project):
        self.client = client
        self.project = project
        self.report_id = str(uuid4())

    def send_item(self, item_type, **fields):
        item = {"id": str(uuid4()), "type": item_type, "deviceCreatedAt": timezone.now(), "isOffline": False} | fields
        return upload_batch(self.client, [item])[0]

    def send_report(self, item_type, **fields):
        report = {"reportId": self.report_id, "projectId": self.project.id, "location": "Level 2", "notes": ""}
        return self.send_item(item_type, **report | {"items": [build_item()]} | fields)

    def save_draft(self, **fields):
        return self.send_report("nail_report_save", **fields)

    def submit_report(self, **fields):
        return self.send_report("nail_report_submit", **fields)

    def get_report(self):
        return self.client.get(f"/nail-reports/{self.report_id}").json()

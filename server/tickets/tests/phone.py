from uuid import uuid4

from django.utils import timezone

from sync.tests.phone import upload_batch
from tickets.tests.factories import STATEMENT, STROKES, WORK_DATE


def build_material_json(**fields):
    line = {"id": str(uuid4()), "kind": "material", "item": "Concrete mix", "qty": 3, "unit": "bags"}
    return line | {"unitCostCents": 1250} | fields


def build_equipment_json(**fields):
    return {"id": str(uuid4()), "kind": "equipment", "item": "Mixer", "hours": 2, "rateCents": 4000} | fields


def build_labor_json(worker, **fields):
    line = {"id": str(uuid4()), "kind": "labor", "userId": str(worker.id), "name": worker.full_name}
    return line | {"trade": "Carpenter", "hours": 3.5, "rateClass": ""} | fields


class TicketPhone:
    """Builds and uploads the queue items of one ticket."""

    def __init__(self, client, project, ticket_id=None):
        self.client = client
        self.project = project
        self.ticket_id = str(ticket_id or uuid4())

    def build_item(self, item_type, **fields):
        item = {"id": str(uuid4()), "type": item_type, "deviceCreatedAt": timezone.now(), "isOffline": True}
        return item | {"ticketId": self.ticket_id} | fields

    def build_draft(self, *lines):
        header = self.build_item("ticket_create", projectId=self.project.id, date=WORK_DATE, description="Patch slab")
        return [header, *(self.build_item("ticket_line_save", line=line) for line in lines)]

    def build_signature(self, lines, total_cents, **fields):
        snapshot = {"date": WORK_DATE, "description": "Patch slab", "photoIds": [], "statement": STATEMENT}
        snapshot |= {"lines": lines, "totalCents": total_cents}
        return self.build_item("ticket_sign", snapshot=snapshot, signerName="Dana Whitfield", strokes=STROKES) | fields

    def build_signed_ticket(self, **signature_fields):
        lines = [build_material_json(), build_equipment_json()]
        return [*self.build_draft(*lines), self.build_signature(lines, 11750, **signature_fields)]

    def upload_items(self, *items):
        return upload_batch(self.client, items)

    def send_item(self, item_type, **fields):
        return self.upload_items(self.build_item(item_type, **fields))[0]

    def get_ticket(self):
        return self.client.get(f"/tickets/{self.ticket_id}").json()

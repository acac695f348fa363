import json
from uuid import uuid4

from rest_framework.utils.encoders import JSONEncoder

from common.background import enqueue_task
from common.notifications import Topic, publish_change
from sync.handlers import tickets_serializers as serializers
from sync.item_types import ItemData, ItemHandlers, get_event_time
from sync.models import SyncItem
from tickets import tasks
from tickets.models import TicketLine
from tickets.serializers.lines import SERIALIZERS_BY_KIND
from tickets.services.drafts import create_ticket, submit_ticket, update_ticket, void_ticket
from tickets.services.lines import delete_line, save_line
from tickets.services.signing import sign_ticket


def handle_ticket_create(item: SyncItem, data: ItemData) -> None:
    create_ticket(actor=item.user, reviewer=item.resolved_by, **data["ticket"])


def handle_ticket_update(item: SyncItem, data: ItemData) -> None:
    update_ticket(actor=item.user, reviewer=item.resolved_by, **data["ticket"])


def handle_ticket_line_save(item: SyncItem, data: ItemData) -> None:
    save_line(actor=item.user, reviewer=item.resolved_by, **data["ticket"])


def handle_ticket_line_delete(item: SyncItem, data: ItemData) -> None:
    delete_line(actor=item.user, reviewer=item.resolved_by, **data["ticket"])


def handle_ticket_submit(item: SyncItem, data: ItemData) -> None:
    submit_ticket(actor=item.user, reviewer=item.resolved_by, **data["ticket"])


def handle_ticket_void(item: SyncItem, data: ItemData) -> None:
    void_ticket(actor=item.user, reviewer=item.resolved_by, **data["ticket"])


def handle_ticket_sign(item: SyncItem, data: ItemData) -> None:
    signed_at = get_event_time(item, data)
    for line in sign_ticket(actor=item.user, reviewer=item.resolved_by, signed_at=signed_at, **data["ticket"]):
        _reject_unsigned_line(item, line)
    if data["ticket"].get("signer_email"):
        enqueue_task(tasks.send_signer_copies)


def _reject_unsigned_line(sign_item: SyncItem, line: TicketLine) -> None:
    """Put a line that the signer did not see on the review list, as if it had arrived after the signature."""
    rejection = SyncItem(
        company_id=sign_item.company_id,
        user_id=line.author_id,
        worker_id=line.worker_id or line.author_id,
        project_id=line.ticket.project_id,
        item_id=uuid4(),
        type=serializers.TicketLineSaveItemSerializer.item_type,
        device_id=sign_item.device_id,
        device_sent_at=sign_item.device_sent_at,
        received_at=sign_item.received_at,
        occurred_at=line.created_at,
        code="line_not_signed",
        detail=f"line_id={line.id} is not in the signed snapshot of ticket_id={line.ticket_id}",
    )
    payload = {
        "id": rejection.item_id,
        "type": rejection.type,
        "deviceCreatedAt": line.created_at,
        "isOffline": True,
        "ticketId": line.ticket_id,
        "line": SERIALIZERS_BY_KIND[line.kind](line).data,
    }
    rejection.payload = json.dumps(payload, cls=JSONEncoder)
    rejection.save()
    publish_change(Topic.TIME_ENTRIES, company_id=rejection.company_id, user_id=rejection.user_id)


HANDLERS: ItemHandlers = {
    serializers.TicketCreateItemSerializer: handle_ticket_create,
    serializers.TicketUpdateItemSerializer: handle_ticket_update,
    serializers.TicketLineSaveItemSerializer: handle_ticket_line_save,
    serializers.TicketLineDeleteItemSerializer: handle_ticket_line_delete,
    serializers.TicketSubmitItemSerializer: handle_ticket_submit,
    serializers.TicketVoidItemSerializer: handle_ticket_void,
    serializers.TicketSignItemSerializer: handle_ticket_sign,
}

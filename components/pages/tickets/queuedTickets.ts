import type { QueueRecord, SyncItem } from "@/services/sync";

import type { Ticket } from "./services/api";
import { toLocalTicket, isLocked, type LocalTicket } from "./ticket";
import { applyChange } from "./ticketChanges";

type TicketItem = Extract<SyncItem, { ticketId: string }>;

function applyItem(ticket: LocalTicket | undefined, item: TicketItem, userId: string): LocalTicket | undefined {
  if (item.type === "ticket_create") {
    const { ticketId: id, projectId, date, description = "", deviceCreatedAt: createdAt } = item;
    return ticket ?? { id, projectId, date, description, createdAt, status: "draft", photoIds: [], lines: [] };
  }
  if (ticket === undefined || isLocked(ticket)) {
    return ticket;
  }
  if (item.type === "ticket_void") {
    return { ...ticket, status: "voided" };
  }
  if (item.type === "ticket_submit") {
    return { ...ticket, status: "submitted" };
  }
  if (item.type === "ticket_sign") {
    const { signerName, signerEmail = "", strokes, deviceCreatedAt: signedAt } = item;
    const { date, description, photoIds, statement } = item.snapshot;
    const lines = item.snapshot.lines.map((line) => ({ authorId: userId, ...line }));
    const signature = { signerEmail, signedAt, statement, strokes };
    return { ...ticket, date, description, photoIds, lines, status: "signed", signerName, signature };
  }
  return { ...applyChange(ticket, item, userId), status: ticket.status === "voided" ? "draft" : ticket.status };
}

/** Returns each ticket as it will be once the queue of `userId` has synced. Of two copies, the later one counts. */
export function applyQueuedTickets(
  serverTickets: Ticket[],
  records: QueueRecord[],
  userId: string,
): Map<string, LocalTicket> {
  const oldestFirst = [...serverTickets].sort(
    (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );
  const ticketsById = new Map(oldestFirst.map((ticket) => [ticket.id, toLocalTicket(ticket)]));

  for (const { item, syncState, dismissalReason } of records) {
    if (!("ticketId" in item)) {
      continue;
    }
    const previousTicket = ticketsById.get(item.ticketId);
    const ticket = syncState === "rejected" ? previousTicket : applyItem(previousTicket, item, userId);
    if (ticket !== undefined) {
      ticket.hasPendingChange ||= syncState === "pending";
      ticket.hasRejectedChange ||= syncState === "rejected" && dismissalReason === undefined;
      ticketsById.set(ticket.id, ticket);
    }
  }
  return ticketsById;
}

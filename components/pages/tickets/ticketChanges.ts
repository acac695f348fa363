import type { SyncItemInput } from "@/services/sync";
import { pickChanges } from "@/utils/changes";

import type { TicketContent, TicketLine } from "./ticket";

type TicketChange = Extract<SyncItemInput, { type: "ticket_update" | "ticket_line_save" | "ticket_line_delete" }>;

/** Replaces the line with the same id, which keeps its author, or appends `line`. */
export function upsertLine(lines: TicketLine[], line: TicketLine): TicketLine[] {
  return lines.some(({ id }) => id === line.id)
    ? lines.map((stored) => (stored.id === line.id ? { ...line, authorId: stored.authorId } : stored))
    : [...lines, line];
}

function isLineChanged(line: TicketLine, baseLines: TicketLine[]): boolean {
  const baseLine = baseLines.find(({ id }) => id === line.id);
  return baseLine === undefined || Object.keys(pickChanges(line, baseLine)).length > 0;
}

/** Returns the sync items that turn `base` into `content`. They leave everything else to other phones. */
export function listChanges(ticketId: string, base: TicketContent, content: TicketContent): TicketChange[] {
  const changes: TicketChange[] = [];
  const fields = pickChanges({ date: content.date, description: content.description }, base);
  const addedPhotoIds = content.photoIds.filter((photoId) => !base.photoIds.includes(photoId));
  const removedPhotoIds = base.photoIds.filter((photoId) => !content.photoIds.includes(photoId));

  if (Object.keys(fields).length > 0 || addedPhotoIds.length > 0 || removedPhotoIds.length > 0) {
    changes.push({ type: "ticket_update", ticketId, ...fields, addedPhotoIds, removedPhotoIds });
  }
  for (const line of base.lines) {
    if (!content.lines.some(({ id }) => id === line.id)) {
      changes.push({ type: "ticket_line_delete", ticketId, lineId: line.id });
    }
  }
  for (const line of content.lines) {
    if (isLineChanged(line, base.lines)) {
      changes.push({ type: "ticket_line_save", ticketId, line });
    }
  }
  return changes;
}

export function applyChange<Content extends TicketContent>(
  content: Content,
  change: TicketChange,
  authorId: string,
): Content {
  switch (change.type) {
    case "ticket_update": {
      const { date = content.date, description = content.description, addedPhotoIds = [], removedPhotoIds } = change;
      const keptPhotoIds = content.photoIds.filter((photoId) => !removedPhotoIds?.includes(photoId));
      return { ...content, date, description, photoIds: [...new Set([...keptPhotoIds, ...addedPhotoIds])] };
    }
    case "ticket_line_save":
      return { ...content, lines: upsertLine(content.lines, { ...change.line, authorId }) };
    case "ticket_line_delete":
      return { ...content, lines: content.lines.filter(({ id }) => id !== change.lineId) };
  }
}

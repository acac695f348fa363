import type { Schemas } from "@/services/api/types";
import { sumBy } from "@/utils/sum";
import { calculateTotalCents } from "@/utils/ticketTotal";

import type { Ticket } from "./services/api";

export type LaborLine = Schemas["LaborLine"];
export type MaterialLine = Schemas["MaterialLine"];
export type EquipmentLine = Schemas["EquipmentLine"];
export type TicketLine = LaborLine | MaterialLine | EquipmentLine;
export type LineKind = TicketLine["kind"];
export type TicketStatus = Ticket["status"];

export const LINE_KINDS = ["labor", "material", "equipment"] as const;
export const MAX_LINE_COUNT = 200;

/** What the editor changes and the signer sees. */
export type TicketContent = Pick<Ticket, "projectId" | "date" | "description" | "photoIds"> & {
  lines: TicketLine[];
};

/** The server's ticket with this phone's queued changes. Until its first sync, it lacks the optional fields. */
export type LocalTicket = TicketContent &
  Pick<Ticket, "id" | "status" | "createdAt"> &
  Partial<Omit<Ticket, "labor" | "materials" | "equipment" | "totalCents">> & {
    hasPendingChange?: boolean;
    hasRejectedChange?: boolean;
  };

export function toLocalTicket({ labor, materials, equipment, ...ticket }: Ticket): LocalTicket {
  return { ...ticket, lines: [...labor, ...materials, ...equipment] };
}

export function pickContent({ projectId, date, description, photoIds, lines }: TicketContent): TicketContent {
  return { projectId, date, description, photoIds, lines };
}

export function isLocked({ status }: LocalTicket): boolean {
  return status === "signed" || status === "approved" || status === "rejected";
}

export function isEditable({ status }: LocalTicket): boolean {
  return status === "draft" || status === "submitted";
}

/** Materials and equipment. Labor is priced at approval. */
export function getTotalCents(lines: TicketLine[]): number {
  return calculateTotalCents(lines.filter((line) => line.kind !== "labor"));
}

export function getLaborHours(lines: TicketLine[]): number {
  return sumBy(lines, (line) => (line.kind === "labor" ? line.hours : 0));
}

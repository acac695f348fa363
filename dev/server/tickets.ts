import { randomUUID } from "node:crypto";

import type { Database } from "@/dev/server/database";
import { createPage, defineRoute, getRowById } from "@/dev/server/route";
import type { Schemas } from "@/services/api/types";

/** Stores a draft by the foreman with one material line. */
export function addTicket(database: Database, overrides: Partial<Schemas["Ticket"]> = {}): Schemas["Ticket"] {
  const { id: authorId, name: authorName } = database.users.find(({ role }) => role === "foreman")!;
  const ticket: Schemas["Ticket"] = {
    id: randomUUID(),
    number: database.tickets.length + 1,
    projectId: database.projects[0]!.id,
    authorId,
    authorName,
    createdAt: "2026-10-05T15:00:00Z",
    updatedAt: "2026-10-05T15:00:00Z",
    date: "2026-10-05",
    description: "Patch slab at stair 2",
    labor: [],
    materials: [
      { id: randomUUID(), kind: "material", authorId, item: "Concrete mix", qty: 3, unit: "bags", unitCostCents: 1250 },
    ],
    equipment: [],
    photoIds: [],
    totalCents: 3750,
    status: "draft",
    signerName: null,
    signatureUri: null,
    signature: null,
    decidedAt: null,
    decidedByName: null,
    rejectionReason: "",
    pricing: null,
    ...overrides,
  };
  database.tickets.unshift(ticket);
  return ticket;
}

export const ticketRoutes = [
  defineRoute("get", "/tickets", ({ database }) => createPage(database.tickets)),
  defineRoute("get", "/tickets/recent", ({ database }) => database.tickets),
  defineRoute("get", "/tickets/options", ({ database }) => ({
    crew: database.users.map(({ id, name, trade }) => ({ userId: id, name, trade })),
    rateClasses: [],
    recentMaterials: database.tickets.flatMap(({ materials }) => materials),
    recentEquipment: database.tickets.flatMap(({ equipment }) => equipment),
  })),
  defineRoute("get", "/tickets/clocked-time", ({ database }) => database.clockedTimes),
  defineRoute("get", "/tickets/{id}", ({ database, params }) => getRowById(database.tickets, params.id)),
];

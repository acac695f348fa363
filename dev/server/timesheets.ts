import type { Database } from "@/dev/server/database";
import { createTimeEntry } from "@/dev/server/factories";
import { createPage, defineRoute, getRowById, HttpError } from "@/dev/server/route";
import type { RequestBody, Schemas, TimeEntry } from "@/services/api/types";

type ReviewItem = Schemas["RejectedItem"] | Schemas["CorrectionRequest"];

function toBreaks(breaks: RequestBody<"/time-entries", "post">["breaks"] = []): TimeEntry["breaks"] {
  return breaks.map((entryBreak) => ({ type: "meal", ...entryBreak }));
}

function updateEntry(database: Database, id: string, changes: Partial<TimeEntry>): Schemas["TimeEntryDetail"] {
  const entry = getRowById(database.timeEntries, id);
  if ((changes.version ?? entry.version) !== entry.version) {
    throw new HttpError(409, "version_conflict");
  }
  return { punches: [], revisions: [], ...Object.assign(entry, changes, { version: entry.version + 1 }) };
}

function resolveItem<Item extends ReviewItem>(items: Item[], id: string, changes: Partial<Item>): Item {
  return Object.assign(getRowById(items, id), changes, { resolvedAt: new Date().toISOString() });
}

function filterUnresolved<Item extends ReviewItem>(items: Item[]): Item[] {
  return items.filter(({ resolvedAt }) => resolvedAt === null);
}

export const timesheetRoutes = [
  defineRoute("get", "/review-count", ({ database }) => {
    const flaggedEntryCount = database.timeEntries.filter(({ needsReview }) => needsReview).length;
    const rejectedItemCount = filterUnresolved(database.rejectedItems).length;
    const correctionRequestCount = filterUnresolved(database.correctionRequests).length;
    const totalCount = flaggedEntryCount + rejectedItemCount + correctionRequestCount;
    return { flaggedEntryCount, rejectedItemCount, correctionRequestCount, totalCount };
  }),
  defineRoute("get", "/rejected-items", ({ database }) => createPage(filterUnresolved(database.rejectedItems))),
  defineRoute("post", "/rejected-items/{id}/apply", ({ database, params, body }) =>
    resolveItem(database.rejectedItems, params.id, { resolution: "applied", resolutionReason: body.reason }),
  ),
  defineRoute("post", "/rejected-items/{id}/dismiss", ({ database, params, body }) =>
    resolveItem(database.rejectedItems, params.id, { resolution: "dismissed", resolutionReason: body.reason }),
  ),
  defineRoute("post", "/correction-requests/{id}/resolve", ({ database, params, body }) =>
    resolveItem(database.correctionRequests, params.id, { resolutionReason: body.reason }),
  ),
  defineRoute("post", "/time-entries", ({ database, body }) => {
    const entry = createTimeEntry({ ...body, breaks: toBreaks(body.breaks), status: "edited" });
    database.timeEntries.push(entry);
    return { punches: [], revisions: [], ...entry };
  }),
  defineRoute("put", "/time-entries/{id}", ({ database, params, body }) =>
    updateEntry(database, params.id, {
      ...body,
      breaks: toBreaks(body.breaks),
      status: body.outAt ? "edited" : "open",
    }),
  ),
  defineRoute("post", "/time-entries/{id}/void", ({ database, params, body }) =>
    updateEntry(database, params.id, { ...body, voidedAt: new Date().toISOString(), needsReview: false }),
  ),
  defineRoute("post", "/time-entries/{id}/approve", ({ database, params, body }) =>
    updateEntry(database, params.id, { ...body, status: "approved", needsReview: false }),
  ),
  defineRoute("post", "/time-entries/approve", ({ database, body }) => {
    body.ids.forEach((id) => updateEntry(database, id, { status: "approved" }));
    return { approvedIds: body.ids, skipped: [] };
  }),
];

import type { Database } from "@/dev/server/database";
import { createTimeEntry } from "@/dev/server/factories";
import { defineRoute } from "@/dev/server/route";
import type { SyncItem, SyncResult } from "@/services/sync/types";

/** Applies the user's own punches at their device time. Returns a rejection code, or undefined if `item` is accepted. */
function applyItem({ timeEntries }: Database, userId: string, item: SyncItem): string | undefined {
  const punchedAt = item.deviceCreatedAt;
  const openEntry = timeEntries.find((entry) => entry.userId === userId && entry.outAt === null);

  if (item.type === "clock_in") {
    if (openEntry !== undefined) {
      return "overlap";
    }
    const { entryId: id, projectId, costCodeId = null } = item;
    const punch = { inLat: item.lat, inLng: item.lng, inAccuracyM: item.accuracyM, faceScoreIn: item.faceScore };
    timeEntries.push(createTimeEntry({ id, userId, projectId, costCodeId, inAt: punchedAt, ...punch }));
    return undefined;
  }
  if (!("entryId" in item) || "userId" in item) {
    return undefined;
  }
  if (openEntry?.id !== item.entryId) {
    return "entry_not_found";
  }

  if (item.type === "break_start") {
    openEntry.breaks.push({ type: item.breakType, start: punchedAt, end: null });
  } else if (item.type === "break_end") {
    openEntry.breaks.forEach((entryBreak) => (entryBreak.end ??= punchedAt));
  } else {
    Object.assign(openEntry, { status: "closed", outAt: punchedAt, faceScoreOut: item.faceScore ?? null });
  }
  if (item.type === "switch_job") {
    const { newEntryId: id, projectId, costCodeId = null } = item;
    timeEntries.push(createTimeEntry({ id, userId, projectId, costCodeId, inAt: punchedAt }));
  }
  return undefined;
}

function processItem(database: Database, userId: string, item: SyncItem): SyncResult {
  const storedItem = database.syncItems.find((candidate) => candidate.item.id === item.id);
  if (storedItem !== undefined) {
    return storedItem.result;
  }
  const code = applyItem(database, userId, item);
  const result: SyncResult = { id: item.id, syncState: code === undefined ? "synced" : "rejected", code };
  database.syncItems.push({ userId, item, result });
  return result;
}

export const syncRoutes = [
  defineRoute("post", "/sync", ({ database, user, body }) => ({
    results: body.items.map((item) => processItem(database, user.id, item)),
  })),
];

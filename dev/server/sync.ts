import { applyCrewPunch } from "@/dev/server/crew";
import type { Database } from "@/dev/server/database";
import { createTimeEntry } from "@/dev/server/factories";
import { applyNailReportItem } from "@/dev/server/nailReports";
import { applyPhotoItem } from "@/dev/server/photos";
import { defineRoute } from "@/dev/server/route";
import type { SyncItem, SyncResult } from "@/services/sync/types";

function getJobFields(
  database: Database,
  { projectId, costCodeId = null }: { projectId: string; costCodeId?: string | null },
) {
  const costCode = database.costCodes.find(({ id }) => id === costCodeId);
  const projectName = database.projects.find(({ id }) => id === projectId)?.name ?? "";
  return { projectId, projectName, costCodeId, costCode: costCode?.code ?? null, costCodeName: costCode?.name ?? null };
}

/** Applies punches at their device time. Returns a rejection code, or undefined if `item` is accepted. */
function applyItem(database: Database, userId: string, item: SyncItem): string | undefined {
  const { timeEntries } = database;
  const punchedAt = item.deviceCreatedAt;
  const openEntry = timeEntries.find((entry) => entry.userId === userId && entry.outAt === null);

  if (item.type === "clock_in") {
    if (openEntry !== undefined) {
      return "overlap";
    }
    const punch = { inLat: item.lat, inLng: item.lng, inAccuracyM: item.accuracyM, faceScoreIn: item.faceScore };
    timeEntries.push(
      createTimeEntry({ id: item.entryId, userId, inAt: punchedAt, ...getJobFields(database, item), ...punch }),
    );
    return undefined;
  }
  if (!("entryId" in item) || "userId" in item) {
    applyCrewPunch(database, item);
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
    timeEntries.push(
      createTimeEntry({ id: item.newEntryId, userId, inAt: punchedAt, ...getJobFields(database, item) }),
    );
  }
  return undefined;
}

function processItem(database: Database, userId: string, item: SyncItem): SyncResult {
  const storedItem = database.syncItems.find((candidate) => candidate.item.id === item.id);
  if (storedItem !== undefined) {
    return storedItem.result;
  }
  applyNailReportItem(database, userId, item);
  applyPhotoItem(database, userId, item);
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

import { t } from "i18next";

import type { Project, TimeEntry } from "@/services/api/types";
import type { QueueRecord, SyncItem } from "@/services/sync";
import { toEpochMs } from "@/utils/calendar";

import { closeEntry, endBreak, isProvisionalEntry, type LocalEntry, startBreak, toLocalEntry } from "./localEntries";

const PUNCH_TYPES = ["clock_in", "clock_out", "break_start", "break_end", "switch_job"] as const;

export type PunchItem = Extract<SyncItem, { type: (typeof PUNCH_TYPES)[number] }>;
type OpeningPunch = Extract<PunchItem, { type: "clock_in" | "switch_job" }>;
type PunchRecord = QueueRecord & { item: PunchItem };

export function isPunchRecord(record: QueueRecord): record is PunchRecord {
  return PUNCH_TYPES.some((type) => type === record.item.type);
}

export function isOpeningPunch(item: SyncItem): item is OpeningPunch {
  return item.type === "clock_in" || item.type === "switch_job";
}

export function getOpenedEntryId(item: OpeningPunch): string {
  return item.type === "clock_in" ? item.entryId : item.newEntryId;
}

function createOpenEntry(
  item: OpeningPunch,
  syncState: QueueRecord["syncState"],
  projects: readonly Project[],
): LocalEntry {
  return {
    id: getOpenedEntryId(item),
    projectId: item.projectId,
    projectName: projects.find(({ id }) => id === item.projectId)?.name ?? t("hours.unlistedProject"),
    costCodeId: item.costCodeId ?? null,
    inAt: item.deviceCreatedAt,
    outAt: null,
    breaks: [],
    status: "open",
    flags: [],
    needsReview: false,
    editedBy: null,
    voidedAt: null,
    syncState,
    hasRejectedPunch: syncState === "rejected",
  };
}

function applyPunch(entry: LocalEntry, item: PunchItem): LocalEntry {
  switch (item.type) {
    case "clock_in":
      return entry;
    case "break_start":
      return startBreak(entry, item.breakType, item.deviceCreatedAt);
    case "break_end":
      return endBreak(entry, item.deviceCreatedAt);
    case "clock_out":
    case "switch_job":
      return closeEntry(entry, item.deviceCreatedAt);
  }
}

/** An auto-close is provisional: the punches that the server has not seen yet will replace it. */
function reopenProvisionalEntry(entry: TimeEntry): TimeEntry {
  return isProvisionalEntry(entry)
    ? { ...entry, outAt: null, status: "open", flags: entry.flags.filter((flag) => flag !== "auto_closed") }
    : entry;
}

function applyRecord(entry: LocalEntry, { item, syncState }: PunchRecord): LocalEntry {
  if (syncState === "rejected" && entry.syncState !== "rejected") {
    return { ...entry, hasRejectedPunch: true };
  }
  if (entry.outAt !== null) {
    return entry;
  }
  return { ...applyPunch(entry, item), syncState: entry.syncState === "synced" ? syncState : entry.syncState };
}

/**
 * Returns `serverEntries` with the punches of `records` applied, oldest first. A punch can be in both arguments, since
 * it leaves the queue only after the entries are refetched; it is then applied once, with the server's time.
 */
export function applyQueuedPunches(
  serverEntries: readonly TimeEntry[],
  records: readonly QueueRecord[],
  projects: readonly Project[],
): LocalEntry[] {
  const punchRecords = records.filter(isPunchRecord);
  const entriesById = new Map<string, LocalEntry>();

  for (const entry of serverEntries) {
    const hasQueuedPunch = punchRecords.some(
      ({ item, syncState }) => item.entryId === entry.id && syncState !== "rejected",
    );
    entriesById.set(entry.id, toLocalEntry(hasQueuedPunch ? reopenProvisionalEntry(entry) : entry));
  }

  for (const record of punchRecords) {
    const { item, syncState } = record;
    const entry = entriesById.get(item.entryId);
    if (entry !== undefined) {
      entriesById.set(entry.id, applyRecord(entry, record));
    }
    if (isOpeningPunch(item) && !entriesById.has(getOpenedEntryId(item))) {
      entriesById.set(getOpenedEntryId(item), createOpenEntry(item, syncState, projects));
    }
  }
  return [...entriesById.values()].sort((first, second) => toEpochMs(first.inAt) - toEpochMs(second.inAt));
}

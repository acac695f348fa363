import { millisecondsInMinute } from "date-fns/constants";

import type { TimeEntry } from "@/services/api/types";
import type { QueueRecord } from "@/services/sync";
import { toEpochMs } from "@/utils/calendar";
import { type BreakTimes, getAutoCloseMs } from "@/utils/workedTime";

const UNENDED_BREAK_MS = 30 * millisecondsInMinute;

/** An entry as the phone shows it, including the punches that are still in the sync queue. */
export type LocalEntry = Pick<
  TimeEntry,
  | "id"
  | "projectId"
  | "projectName"
  | "costCodeId"
  | "inAt"
  | "outAt"
  | "breaks"
  | "status"
  | "flags"
  | "needsReview"
  | "editedBy"
  | "voidedAt"
> & {
  /** `rejected` means that the clock-in was rejected, so the entry adds no hours. */
  syncState: QueueRecord["syncState"];
  hasRejectedPunch: boolean;
};

export function toLocalEntry(entry: TimeEntry): LocalEntry {
  return { ...entry, syncState: "synced", hasRejectedPunch: false };
}

function getLaterInstant(first: string, second: string): string {
  return toEpochMs(first) >= toEpochMs(second) ? first : second;
}

export function findOpenBreak(entry: Pick<LocalEntry, "breaks">): BreakTimes | undefined {
  return entry.breaks.find(({ end }) => end === null);
}

export function isCountedEntry(entry: LocalEntry): boolean {
  return entry.syncState !== "rejected" && entry.voidedAt === null;
}

/** Whether the entry was auto-closed and no person has edited or approved it since. */
export function isProvisionalEntry({
  flags,
  editedBy,
  status,
}: Pick<LocalEntry, "flags" | "editedBy" | "status">): boolean {
  return flags.includes("auto_closed") && editedBy === null && status !== "approved";
}

/**
 * A break cannot start before the previous one ends, and `endBreak` drops an empty one. Together these make it
 * harmless to apply a break that the server already has under slightly different times.
 */
export function startBreak(entry: LocalEntry, type: BreakTimes["type"], startedAt: string): LocalEntry {
  if (findOpenBreak(entry)) {
    return entry;
  }
  const start = getLaterInstant(startedAt, entry.breaks.at(-1)?.end ?? entry.inAt);
  return { ...entry, breaks: [...entry.breaks, { type, start, end: null }] };
}

export function endBreak(entry: LocalEntry, endedAt: string): LocalEntry {
  const breaks = entry.breaks
    .map((entryBreak) => ({ ...entryBreak, end: entryBreak.end ?? endedAt }))
    .filter(({ start, end }) => toEpochMs(start) < toEpochMs(end));
  return { ...entry, breaks };
}

export function closeEntry(entry: LocalEntry, closedAt: string): LocalEntry {
  const outAt = getLaterInstant(closedAt, entry.inAt);
  const closedEntry: LocalEntry = { ...entry, outAt, status: "closed" };
  const openBreak = findOpenBreak(entry);
  if (openBreak === undefined) {
    return closedEntry;
  }
  const breakEndMs = Math.min(toEpochMs(openBreak.start) + UNENDED_BREAK_MS, toEpochMs(outAt));
  return endBreak({ ...closedEntry, flags: [...entry.flags, "open_break"] }, new Date(breakEndMs).toISOString());
}

/** Predicts the server's auto-close, so that a phone that stays offline offers CLOCK IN again. */
export function closeExpiredEntry(entry: LocalEntry, nowMs: number): LocalEntry {
  const autoCloseMs = getAutoCloseMs(entry.inAt);
  if (entry.outAt !== null || nowMs < autoCloseMs) {
    return entry;
  }
  const closedEntry = closeEntry(entry, new Date(autoCloseMs).toISOString());
  return { ...closedEntry, status: "edited", flags: [...closedEntry.flags, "auto_closed"] };
}

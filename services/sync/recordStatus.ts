import type { QueueRecord } from "@/services/sync/types";

/** Returns the state that the user sees: an accepted item is pending until its files have been accepted too. */
export function getOverallSyncState({ syncState, files, fileErrorCode }: QueueRecord): QueueRecord["syncState"] {
  if (fileErrorCode !== undefined) {
    return "rejected";
  }
  return syncState === "synced" && files?.some(({ uploadUrl }) => uploadUrl !== undefined) ? "pending" : syncState;
}

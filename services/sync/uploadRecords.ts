import { sendApiRequest } from "@/services/api/sendApiRequest";
import type { AppThunk, RootState } from "@/services/redux/store";
import { selectIsSignedInAs } from "@/services/session/sessionSlice";
import { getOrCreateDeviceId } from "@/services/session/sessionStorage";
import { SYNC_ITEM_TYPES } from "@/services/sync/itemTypes";
import { updateQueueRecords } from "@/services/sync/queueStorage";
import { selectQueueRecords, syncActions } from "@/services/sync/syncSlice";
import type { QueueRecord, SyncItem, SyncRequest, SyncResponse, SyncResult } from "@/services/sync/types";

export const MAX_FIRST_ATTEMPT_DELAY_MS = 5_000;

/** The server's receipt time is the time of a punch only when the item is sent at once, for the first time. */
function isImmediateFirstAttempt(state: RootState, item: SyncItem): boolean {
  const delayMs = Math.abs(Date.now() - Date.parse(item.deviceCreatedAt));
  return state.sync.unsentItemIds.includes(item.id) && delayMs <= MAX_FIRST_ATTEMPT_DELAY_MS;
}

function applyResult({ item, sequence, files }: QueueRecord, result: SyncResult): QueueRecord {
  // The server stores a rejected item too, so the phone keeps one only to show it.
  if (result.syncState === "synced" || !SYNC_ITEM_TYPES[item.type].isListed) {
    return { item, sequence, files, syncState: "synced" };
  }
  const dismissalReason = result.resolution === "dismissed" ? result.resolutionReason : undefined;
  return { item, sequence, files, syncState: "rejected", code: result.code, dismissalReason };
}

function listChangedRecords(records: QueueRecord[], results: SyncResult[]): QueueRecord[] {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  for (const result of results) {
    result.supersededIds?.forEach((supersededId) => resultsById.set(supersededId, result));
  }
  return records.flatMap((record) => {
    const result = resultsById.get(record.item.id);
    const updated = result === undefined ? record : applyResult(record, result);
    return updated.syncState === record.syncState && updated.dismissalReason === record.dismissalReason
      ? []
      : [updated];
  });
}

/** Sends `batch` in one request and stores the results. Sends nothing unless `userId` is still signed in. */
export function uploadRecords(userId: string, batch: QueueRecord[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const deviceId = await getOrCreateDeviceId(context);
    // No `await` between this check and the request, which takes the signed-in user's token.
    const state = getState();
    if (!selectIsSignedInAs(state, userId)) {
      return;
    }
    const items = batch.map(({ item }) => ({ ...item, isOffline: !isImmediateFirstAttempt(state, item) }));
    const data: SyncRequest = { deviceId, deviceSentAt: new Date().toISOString(), items };
    dispatch(syncActions.uploadStarted(items.map(({ id }) => id)));
    const { results } = await dispatch(sendApiRequest<SyncResponse>({ url: "/sync", method: "POST", data }));
    await dispatch(updateQueueRecords(userId, listChangedRecords(selectQueueRecords(state), results)));
  };
}

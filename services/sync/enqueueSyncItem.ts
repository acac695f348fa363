import { randomUUID } from "expo-crypto";

import type { AppThunk } from "@/services/redux/store";
import { requireUserId } from "@/services/session/sessionSlice";
import { flushSyncQueue } from "@/services/sync/flushSyncQueue";
import { addQueueRecord } from "@/services/sync/queueStorage";
import { syncActions } from "@/services/sync/syncSlice";
import type { QueuedFile, SyncItem, SyncItemInput } from "@/services/sync/types";

/** Resolves once the item is on disk, and starts its upload. If the write fails, it throws and nothing is queued. */
export function enqueueSyncItem(input: SyncItemInput, files?: QueuedFile[]): AppThunk<Promise<SyncItem>> {
  return async (dispatch, getState, { serverClock }) => {
    const userId = requireUserId(getState());
    const earliestPossibleAt = await serverClock.getEarliestTime();
    const deviceCreatedAt = new Date().toISOString();
    // Only the first upload can override `isOffline`; see `uploadRecords`.
    const item: SyncItem = { ...input, id: randomUUID(), deviceCreatedAt, earliestPossibleAt, isOffline: true };

    dispatch(syncActions.sequenceReserved());
    await dispatch(
      addQueueRecord(userId, { item, sequence: getState().sync.lastSequence, syncState: "pending", files }),
    );
    void dispatch(flushSyncQueue());
    return item;
  };
}

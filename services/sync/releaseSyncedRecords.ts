import type { Topic } from "@/services/api/baseApi";
import { isAccessDenied } from "@/services/api/errors";
import { offlineApi } from "@/services/api/offlineQueries";
import type { AppThunk } from "@/services/redux/store";
import { SYNC_ITEM_TYPES } from "@/services/sync/itemTypes";
import { removeQueueRecords } from "@/services/sync/queueStorage";
import type { QueueRecord } from "@/services/sync/types";

/** Invalidates `topics`, and resolves once the recent entries have been fetched again and written to disk. */
function refreshReadCache(topics: Topic[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { readCache }) => {
    // A request already in flight can predate the upload, and a refetch would only join it.
    await dispatch(offlineApi.util.getRunningQueryThunk("getRecentTimeEntries", undefined));
    dispatch(offlineApi.util.invalidateTags(topics));
    if (!topics.includes("timeEntries")) {
      return;
    }
    const query = dispatch(
      offlineApi.endpoints.getRecentTimeEntries.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    const { error } = await query;
    // A deactivated user can upload the queue but read nothing.
    if (error !== undefined && !isAccessDenied(error)) {
      throw error;
    }
    await readCache.waitForWrite(query.queryCacheKey);
  };
}

/** Removes synced `records` only after the read cache holds their punches, so that a punch is always in one of them. */
export function releaseSyncedRecords(userId: string, records: QueueRecord[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (records.length === 0) {
      return;
    }
    const topics = new Set(records.flatMap(({ item }) => SYNC_ITEM_TYPES[item.type].topics));
    await dispatch(refreshReadCache([...topics]));
    await dispatch(removeQueueRecords(userId, records));
  };
}

import { baseApi, type Topic } from "@/services/api/baseApi";
import { isAccessDenied } from "@/services/api/errors";
import { EMPTY_PHOTO_FILTER, photoListApi } from "@/services/api/photoQueries";
import type { AppThunk } from "@/services/redux/store";
import { selectIsSignedInAs } from "@/services/session/sessionSlice";
import { SYNC_ITEM_TYPES } from "@/services/sync/itemTypes";
import { removeQueueRecords } from "@/services/sync/queueStorage";
import type { QueueRecord } from "@/services/sync/types";

/** Also waits for each query's first request, since its tags are unknown until it ends. */
function waitForRunningQueries(topics: Topic[]): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const tagsByCacheKey: Record<string, { type: string }[] | undefined> = getState().api.provided.keys;
    const queries = dispatch(baseApi.util.getRunningQueriesThunk()).filter(
      ({ queryCacheKey }) => tagsByCacheKey[queryCacheKey]?.some(({ type }) => topics.includes(type as Topic)) ?? true,
    );
    return Promise.all(queries);
  };
}

function waitForCacheWrites(topics: Topic[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { readCache }) => {
    await dispatch(waitForRunningQueries(topics));
    // A request that was in flight at the invalidation is repeated when it ends.
    await dispatch(waitForRunningQueries(topics));

    for (const { queryCacheKey } of baseApi.util.selectInvalidatedBy(getState(), topics)) {
      const error = getState().api.queries[queryCacheKey]?.error;
      // A deactivated user can upload the queue but read nothing.
      if (error !== undefined && !isAccessDenied(error)) {
        throw error;
      }
      await readCache.waitForWrite(queryCacheKey);
    }
  };
}

/** Resolves once every subscribed query with one of `topics` has been fetched again and written to disk. */
function refreshReadCache(topics: Topic[]): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(baseApi.util.invalidateTags(topics));
    // A photo can sync while no screen subscribes to a list.
    const subscription = topics.includes("photos")
      ? dispatch(photoListApi.endpoints.getPhotos.initiate(EMPTY_PHOTO_FILTER))
      : undefined;
    return dispatch(waitForCacheWrites(topics)).finally(() => subscription?.unsubscribe());
  };
}

/** Keeps the files viewable without a download. Sign-out empties the cache, so nothing is added after it. */
function copyFilesToCache(userId: string, records: QueueRecord[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { crashReporter, encryptedStorage }) => {
    for (const { name } of records.flatMap(({ files = [] }) => files)) {
      const bytes = await encryptedStorage.getDurableFiles(userId).readBytes(name);
      if (bytes !== undefined && selectIsSignedInAs(getState(), userId)) {
        await encryptedStorage.getCachedFiles(userId).writeFile(name, bytes).catch(crashReporter.recordError);
      }
    }
  };
}

/** Removes synced `records` only after the read cache holds their effect, so that an item is always in one of them. */
export function releaseSyncedRecords(userId: string, records: QueueRecord[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (records.length === 0) {
      return;
    }
    const topics = new Set(records.flatMap(({ item }) => SYNC_ITEM_TYPES[item.type].topics));
    await dispatch(refreshReadCache([...topics]));
    await dispatch(copyFilesToCache(userId, records));
    await dispatch(removeQueueRecords(userId, records));
  };
}

import { type ApiError, isUnexpectedError, toApiError } from "@/services/api/errors";
import type { AppThunk, RootState } from "@/services/redux/store";
import { selectCurrentUser, selectIsSignedInAs } from "@/services/session/sessionSlice";
import { splitIntoBatches } from "@/services/sync/batches";
import { updateQueueRecords } from "@/services/sync/queueStorage";
import { releaseSyncedRecords } from "@/services/sync/releaseSyncedRecords";
import { selectQueueRecords, selectSyncError, syncActions } from "@/services/sync/syncSlice";
import type { QueueRecord } from "@/services/sync/types";
import { uploadQueuedFiles } from "@/services/sync/uploadFiles";
import { uploadRecords } from "@/services/sync/uploadRecords";

const MISSING_RESULT_ERROR: ApiError = {
  status: 200,
  code: "server_error",
  detail: "POST /sync returned no result for an item",
  fields: {},
};

/** Returns nothing once `userId` has signed out, which ends a flush in progress. */
function selectRecordsInState(state: RootState, userId: string, syncState: QueueRecord["syncState"]): QueueRecord[] {
  const records = selectIsSignedInAs(state, userId) ? selectQueueRecords(state) : [];
  return records.filter((record) => record.syncState === syncState);
}

function syncRecords(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const listRecords = (syncState: QueueRecord["syncState"]) => selectRecordsInState(getState(), userId, syncState);
    const pendingRecords = listRecords("pending");
    // Replaying a rejected item changes nothing on the server, and returns the PM's decision if there is one.
    const undecidedRecords = listRecords("rejected").filter(({ dismissalReason }) => dismissalReason === undefined);

    // An empty batch updates the last sync time that the foreman sees.
    for (const batch of splitIntoBatches([...pendingRecords, ...undecidedRecords])) {
      await dispatch(uploadRecords(userId, batch));
    }
    const completeRecords = listRecords("synced").filter(({ files }) => files === undefined);
    await dispatch(releaseSyncedRecords(userId, completeRecords));
    if (listRecords("pending").some((record) => pendingRecords.includes(record))) {
      throw MISSING_RESULT_ERROR;
    }
  };
}

function attemptFlush(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const user = selectCurrentUser(getState());
    if (!user?.company) {
      return;
    }
    try {
      await dispatch(syncRecords(user.id));
      dispatch(syncActions.flushSucceeded());
    } catch (error) {
      if (isUnexpectedError(error)) {
        crashReporter.recordError(error);
      }
      dispatch(syncActions.flushFailed(toApiError(error)));
    }
  };
}

/** Uploads the queue's items in order, then their files. Never throws: resolves with the failure, or null. */
export function flushSyncQueue(): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState, { runFileUploads, runFlush }) => {
    await runFlush(() => dispatch(attemptFlush()));
    // Files have their own runner, so that the next flush does not wait for them.
    await runFileUploads(() => dispatch(uploadQueuedFiles()));
    return selectSyncError(getState());
  };
}

export function retryRefusedFile(userId: string, record: QueueRecord): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(updateQueueRecords(userId, [{ ...record, fileErrorCode: undefined }]));
    await dispatch(flushSyncQueue());
  };
}

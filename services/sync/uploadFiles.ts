import { type ApiError, isAccessDenied, isConnectionError, isUnexpectedError, toApiError } from "@/services/api/errors";
import { uploadJpeg } from "@/services/api/fileTransfers";
import type { AppThunk, RootState } from "@/services/redux/store";
import { selectCurrentUser, selectIsSignedInAs } from "@/services/session/sessionSlice";
import { updateQueueRecords } from "@/services/sync/queueStorage";
import { getOverallSyncState } from "@/services/sync/recordStatus";
import { releaseSyncedRecords } from "@/services/sync/releaseSyncedRecords";
import { selectQueueRecords, syncActions } from "@/services/sync/syncSlice";
import type { QueueRecord } from "@/services/sync/types";

const UNREADABLE_FILE_ERROR: ApiError = {
  status: null,
  code: "file_unreadable",
  detail: "A queued file is missing or cannot be decrypted",
  fields: {},
};

/** Returns the code of a failure that would recur on every retry, or undefined for a temporary one. */
function getRefusalCode(error: ApiError): string | undefined {
  if (error.status === 413) {
    return "file_too_large";
  }
  const isInvalid = (error.status === 400 || error.status === 409) && error.code !== "server_error";
  return isInvalid || isAccessDenied(error) || error.code === UNREADABLE_FILE_ERROR.code ? error.code : undefined;
}

function uploadRemainingFiles(userId: string, record: QueueRecord): AppThunk<Promise<void>> {
  return async (dispatch, getState, { encryptedStorage }) => {
    let files = record.files ?? [];
    const uploads = files.flatMap(({ name, uploadUrl }) => (uploadUrl === undefined ? [] : [{ name, uploadUrl }]));

    for (const [index, { name, uploadUrl }] of uploads.entries()) {
      const bytes = await encryptedStorage.getDurableFiles(userId).readBytes(name);
      // No `await` between this check and the request, which takes the signed-in user's token.
      if (!selectIsSignedInAs(getState(), userId)) {
        return;
      }
      if (bytes === undefined) {
        throw UNREADABLE_FILE_ERROR;
      }
      const onUploadProgress = (progress: number) =>
        dispatch(
          syncActions.fileUploadProgressed({ itemId: record.item.id, progress: (index + progress) / uploads.length }),
        );
      await dispatch(uploadJpeg(uploadUrl, bytes, { onUploadProgress }));

      files = files.map((file) => (file.name === name ? { name } : file));
      await dispatch(updateQueueRecords(userId, [{ ...record, files }]));
    }
  };
}

function markFileRefused(userId: string, itemId: string, fileErrorCode: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const records = selectQueueRecords(getState()).filter(({ item }) => item.id === itemId);
    return dispatch(
      updateQueueRecords(
        userId,
        records.map((record) => ({ ...record, fileErrorCode })),
      ),
    );
  };
}

/** Throws only for a temporary failure. A refused file stays on the phone until the user retries or removes it. */
function attemptRecordUpload(userId: string, record: QueueRecord): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(uploadRemainingFiles(userId, record));
    } catch (error) {
      const refusalCode = getRefusalCode(toApiError(error));
      if (refusalCode === undefined) {
        throw error;
      }
      await dispatch(markFileRefused(userId, record.item.id, refusalCode));
    }
  };
}

/** Returns the accepted records with files, and nothing once `userId` has signed out. */
function selectFileRecords(state: RootState, userId: string, fileState: "pending" | "synced"): QueueRecord[] {
  const records = selectIsSignedInAs(state, userId) ? selectQueueRecords(state) : [];
  return records.filter(
    (record) => record.files && record.syncState === "synced" && getOverallSyncState(record) === fileState,
  );
}

/** Uploads the files of accepted items in order, one at a time. Never throws, and one bad file blocks no other. */
export function uploadQueuedFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const userId = selectCurrentUser(getState())?.id;
    if (userId === undefined) {
      return;
    }
    const errors: ApiError[] = [];

    function handleError(error: unknown) {
      errors.push(toApiError(error));
      if (isUnexpectedError(error)) {
        crashReporter.recordError(error);
      }
    }

    for (const record of selectFileRecords(getState(), userId, "pending")) {
      await dispatch(attemptRecordUpload(userId, record)).catch(handleError);
      if (errors.some(isConnectionError)) {
        break;
      }
    }
    await dispatch(releaseSyncedRecords(userId, selectFileRecords(getState(), userId, "synced"))).catch(handleError);
    if (selectIsSignedInAs(getState(), userId)) {
      dispatch(syncActions.fileUploadsEnded(errors[0] ?? null));
    }
  };
}

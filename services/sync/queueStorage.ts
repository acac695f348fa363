import type { UnknownAction } from "@reduxjs/toolkit";

import type { AppThunk } from "@/services/redux/store";
import { selectIsSignedInAs } from "@/services/session/sessionSlice";
import type { EncryptedCollection, EncryptedStorage } from "@/services/storage/encryptedStorage";
import { syncActions } from "@/services/sync/syncSlice";
import type { QueueRecord } from "@/services/sync/types";

type QueueCollection = EncryptedCollection<QueueRecord>;

function getQueueCollection(storage: EncryptedStorage, userId: string): QueueCollection {
  return storage.getCollection("syncQueue.v1", userId);
}

/** Writes first, so that the state never shows what a crash would lose. `userId` can sign out meanwhile. */
function changeQueue(
  userId: string,
  writeChange: (collection: QueueCollection) => Promise<unknown>,
  action: UnknownAction,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { encryptedStorage }) => {
    await writeChange(getQueueCollection(encryptedStorage, userId));
    if (selectIsSignedInAs(getState(), userId)) {
      dispatch(action);
    }
  };
}

export function loadQueue(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { encryptedStorage }) => {
    const records = [...(await getQueueCollection(encryptedStorage, userId).readAllValues()).values()];
    dispatch(syncActions.queueLoaded(records.sort((first, second) => first.sequence - second.sequence)));
  };
}

export function addQueueRecord(userId: string, record: QueueRecord): AppThunk<Promise<void>> {
  return changeQueue(
    userId,
    (collection) => collection.writeValue(record.item.id, record),
    syncActions.recordAdded(record),
  );
}

export function updateQueueRecords(userId: string, records: QueueRecord[]): AppThunk<Promise<void>> {
  return changeQueue(
    userId,
    (collection) => Promise.all(records.map((record) => collection.writeValue(record.item.id, record))),
    syncActions.recordsUpdated(records),
  );
}

export function removeQueueRecords(userId: string, records: QueueRecord[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { encryptedStorage }) => {
    // Files go first, so that a crash leaves none without a record.
    for (const { name } of records.flatMap(({ files = [] }) => files)) {
      await encryptedStorage.getDurableFiles(userId).removeFile(name);
    }
    const removeValues = (collection: QueueCollection) =>
      Promise.all(records.map(({ item }) => collection.removeValue(item.id)));
    await dispatch(changeQueue(userId, removeValues, syncActions.recordsRemoved(records)));
  };
}

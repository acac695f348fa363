import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiError } from "@/services/api/errors";
import { sessionClosed } from "@/services/session/sessionSlice";
import { SYNC_ITEM_TYPES } from "@/services/sync/itemTypes";
import { getOverallSyncState } from "@/services/sync/recordStatus";
import type { QueueRecord } from "@/services/sync/types";

interface FileUpload {
  itemId: string;
  /** From 0 to 1, over all of the item's files. */
  progress: number;
}

interface SyncState {
  /** A copy of the signed-in user's stored queue, in order. */
  records: QueueRecord[];
  lastSequence: number;
  /** Items saved by this process and not yet sent. Never stored, so after a crash every item counts as retried. */
  unsentItemIds: string[];
  consecutiveFailureCount: number;
  lastError: ApiError | null;
  /** Counted separately, so that the success of each flush does not reset the backoff of a failing file. */
  fileFailureCount: number;
  lastFileError: ApiError | null;
  fileUpload: FileUpload | null;
  isConnected: boolean;
}

const initialState: SyncState = {
  records: [],
  lastSequence: 0,
  unsentItemIds: [],
  consecutiveFailureCount: 0,
  lastError: null,
  fileFailureCount: 0,
  lastFileError: null,
  fileUpload: null,
  isConnected: true,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    queueLoaded(state, { payload: records }: PayloadAction<QueueRecord[]>) {
      state.records = records;
      state.lastSequence = records.at(-1)?.sequence ?? 0;
    },
    sequenceReserved(state) {
      state.lastSequence += 1;
    },
    recordAdded(state, { payload: record }: PayloadAction<QueueRecord>) {
      state.records.push(record);
      state.unsentItemIds.push(record.item.id);
    },
    recordsUpdated(state, { payload: records }: PayloadAction<QueueRecord[]>) {
      const recordsById = new Map(records.map((record) => [record.item.id, record]));
      state.records = state.records.map((record) => recordsById.get(record.item.id) ?? record);
    },
    recordsRemoved(state, { payload: records }: PayloadAction<QueueRecord[]>) {
      const removedIds = new Set(records.map(({ item }) => item.id));
      state.records = state.records.filter(({ item }) => !removedIds.has(item.id));
    },
    uploadStarted(state, { payload: itemIds }: PayloadAction<string[]>) {
      state.unsentItemIds = state.unsentItemIds.filter((itemId) => !itemIds.includes(itemId));
    },
    flushSucceeded(state) {
      state.consecutiveFailureCount = 0;
      state.lastError = null;
    },
    flushFailed(state, { payload: error }: PayloadAction<ApiError>) {
      state.consecutiveFailureCount += 1;
      state.lastError = error;
    },
    fileUploadProgressed(state, { payload: fileUpload }: PayloadAction<FileUpload>) {
      state.fileUpload = fileUpload;
    },
    fileUploadsEnded(state, { payload: error }: PayloadAction<ApiError | null>) {
      state.fileFailureCount = error === null ? 0 : state.fileFailureCount + 1;
      state.lastFileError = error;
      state.fileUpload = null;
    },
    connectionChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isConnected = isConnected;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, ({ isConnected }) => ({ ...initialState, isConnected })),
  selectors: {
    selectQueueRecords: (state) => state.records,
    selectIsConnected: (state) => state.isConnected,
    selectSyncError: (state) => state.lastError ?? state.lastFileError,
    selectUploadProgress: ({ fileUpload }, itemId: string | undefined) =>
      fileUpload?.itemId === itemId ? fileUpload?.progress : undefined,
  },
});

export const syncActions = syncSlice.actions;
export const { selectQueueRecords, selectIsConnected, selectSyncError, selectUploadProgress } = syncSlice.selectors;

function filterListedRecords(records: QueueRecord[], syncState: QueueRecord["syncState"]): QueueRecord[] {
  return records.filter(
    (record) => getOverallSyncState(record) === syncState && SYNC_ITEM_TYPES[record.item.type].isListed,
  );
}

/** The pending records that the user sees: the first of each subject. */
export const selectPendingRecords = createSelector(selectQueueRecords, (records) => {
  const recordsBySubjectId = new Map<string, QueueRecord>();
  for (const record of filterListedRecords(records, "pending")) {
    const subjectId = SYNC_ITEM_TYPES[record.item.type].getSubjectId?.(record.item) ?? record.item.id;
    recordsBySubjectId.set(subjectId, recordsBySubjectId.get(subjectId) ?? record);
  }
  return [...recordsBySubjectId.values()];
});

export const selectRejectedRecords = createSelector(selectQueueRecords, (records) =>
  filterListedRecords(records, "rejected"),
);

export const selectPendingCount = createSelector(selectPendingRecords, (records) => records.length);
export const selectRejectedCount = createSelector(selectRejectedRecords, (records) => records.length);

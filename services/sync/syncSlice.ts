import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiError } from "@/services/api/errors";
import { sessionClosed } from "@/services/session/sessionSlice";
import { SYNC_ITEM_TYPES } from "@/services/sync/itemTypes";
import type { QueueRecord } from "@/services/sync/types";

interface SyncState {
  /** A copy of the signed-in user's stored queue, in order. */
  records: QueueRecord[];
  lastSequence: number;
  /** Items saved by this process and not yet sent. Never stored, so after a crash every item counts as retried. */
  unsentItemIds: string[];
  consecutiveFailureCount: number;
  lastError: ApiError | null;
  isConnected: boolean;
}

const initialState: SyncState = {
  records: [],
  lastSequence: 0,
  unsentItemIds: [],
  consecutiveFailureCount: 0,
  lastError: null,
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
    connectionChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isConnected = isConnected;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, ({ isConnected }) => ({ ...initialState, isConnected })),
  selectors: {
    selectQueueRecords: (state) => state.records,
    selectIsConnected: (state) => state.isConnected,
    selectSyncError: (state) => state.lastError,
  },
});

export const syncActions = syncSlice.actions;
export const { selectQueueRecords, selectIsConnected, selectSyncError } = syncSlice.selectors;

/** The pending and rejected records that the user sees. */
export const selectListedRecords = createSelector(selectQueueRecords, (records) =>
  records.filter(({ item, syncState }) => syncState !== "synced" && SYNC_ITEM_TYPES[item.type].isListed),
);

export const selectPendingCount = createSelector(
  selectListedRecords,
  (records) => records.filter(({ syncState }) => syncState === "pending").length,
);

export const selectRejectedCount = createSelector(
  selectListedRecords,
  (records) => records.filter(({ syncState }) => syncState === "rejected").length,
);

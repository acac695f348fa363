export { enqueueSyncItem } from "@/services/sync/enqueueSyncItem";
export { flushSyncQueue, retryRefusedFile } from "@/services/sync/flushSyncQueue";
export { getOccurredAt } from "@/services/sync/itemTypes";
export { removeQueueRecords } from "@/services/sync/queueStorage";
export { getOverallSyncState } from "@/services/sync/recordStatus";
export {
  selectIsConnected,
  selectPendingCount,
  selectPendingRecords,
  selectQueueRecords,
  selectRejectedCount,
  selectRejectedRecords,
  selectSyncError,
  selectUploadProgress,
} from "@/services/sync/syncSlice";
export type { QueuedFile, QueueRecord, SyncItem, SyncItemInput } from "@/services/sync/types";
export { useSyncTriggers } from "@/services/sync/useSyncTriggers";

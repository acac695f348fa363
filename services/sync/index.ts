export { enqueueSyncItem } from "@/services/sync/enqueueSyncItem";
export { flushSyncQueue } from "@/services/sync/flushSyncQueue";
export { removeQueueRecords } from "@/services/sync/queueStorage";
export {
  selectIsConnected,
  selectListedRecords,
  selectPendingCount,
  selectQueueRecords,
  selectRejectedCount,
  selectSyncError,
} from "@/services/sync/syncSlice";
export type { QueueRecord, SyncItem, SyncItemInput } from "@/services/sync/types";
export { useSyncTriggers } from "@/services/sync/useSyncTriggers";

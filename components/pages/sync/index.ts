export { SyncNowButton } from "./SyncNowButton";
export { SyncQueueList } from "./SyncQueueList";

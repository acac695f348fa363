export { getRejectionMessage } from "./rejectionMessage";
export { SyncNowButton } from "./SyncNowButton";
export { SyncQueueList } from "./SyncQueueList";

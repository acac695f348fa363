export { HelpRequestNotices } from "./HelpRequestNotices";
export { CrewMode } from "./mode/CrewMode";
export { useOfflineCrews } from "./offlineCrews";
export { RecordTime } from "./record/RecordTime";
export { CrewStatus } from "./status/CrewStatus";

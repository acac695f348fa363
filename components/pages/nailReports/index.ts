export { NailReportEditor } from "./editor/NailReportEditor";
export { NailIssueDetails } from "./issues/NailIssueDetails";
export { NailIssueList } from "./issues/NailIssueList";
export { NailReportDetails } from "./reports/NailReportDetails";
export { NailReportList } from "./reports/NailReportList";
export { NewReportButton } from "./reports/NewReportButton";
export { useNailReportPrefetch } from "./services/queries";

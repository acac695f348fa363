export { ReportProblemForm } from "./corrections/ReportProblemForm";
export { formatCostCode, useCostCodeLabel, useCostCodeOptions } from "./costCodes";
export { FLAG_APPEARANCES, FlagList } from "./detail/FlagList";
export { EntryDetail } from "./EntryDetail";
export { BREAK_ICONS, formatTimeRange, listOvertimeLabels } from "./entryLabels";
export { JobRow } from "./JobRow";
export { findOpenBreak, isCountedEntry, isProvisionalEntry, type LocalEntry } from "./localEntries";
export { MyHours } from "./MyHours";
export type { PunchItem } from "./queuedPunches";
export {
  type CorrectionRequest,
  type TimeEntryDetail,
  useGetOwnCorrectionRequestsQuery,
  useGetSignedOffAtQuery,
  useGetTimeEntriesQuery,
  useGetTimeEntryQuery,
} from "./services/api";
export { useLocalEntries } from "./useLocalEntries";
export { useTimesheet } from "./useTimesheet";
export { useWeek } from "./week/useWeek";
export { WeekHours } from "./week/WeekHours";
export { WeekNavigator } from "./week/WeekNavigator";

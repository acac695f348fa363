export { Clock } from "./Clock";
export { LocationStatusRow } from "./location/LocationStatusRow";
export {
  CLOCK_IN_FIX_TIMEOUT_MS,
  CLOCK_OUT_FIX_TIMEOUT_MS,
  type FixFields,
  runSiteCheck,
  toFixFields,
} from "./location/siteCheck";
export { PunchConfirmation } from "./PunchConfirmation";
export type { Refusal } from "./refusals";
export { RefusalSheet } from "./RefusalSheet";
export { useActiveCostCodes } from "./useJobOptions";

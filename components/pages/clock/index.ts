export { Clock } from "./Clock";
export { CostCodeRow } from "./CostCodeRow";
export { LocationStatusRow } from "./location/LocationStatusRow";
export { PunchConfirmation } from "./PunchConfirmation";
export { PunchDialogs } from "./PunchDialogs";
export { getCrewWorker, type PunchRequest } from "./punchRequests";
export type { HelpCause } from "./refusals";
export { useActiveCostCodes, useAssignedProjects } from "./useJobOptions";
export { type PunchSteps, usePunchSteps } from "./usePunchSteps";

import { useState, useSyncExternalStore } from "react";

import type { LocalEntry } from "@/components/pages/hours";
import type { LocationTracker } from "@/services/locationTracker";
import { findNearestSite } from "@/utils/geofence";

import type { Job, PunchRequest } from "./punchRequests";
import { useActiveCostCodes, useAssignedProjects } from "./useJobOptions";

interface NextJob {
  /** Undefined for a worker with no project. */
  clockInRequest: Extract<PunchRequest, { type: "clock_in" }> | undefined;
  changeJob: (changes: Partial<Job>) => void;
}

/** Preselects the nearest assigned project and the last cost code. The worker's own choice holds for one clock-in. */
export function useNextJob(tracker: LocationTracker, lastEntry: LocalEntry | undefined): NextJob {
  const projects = useAssignedProjects();
  const costCodes = useActiveCostCodes();
  const [selection, setSelection] = useState<{ lastEntryId?: string; job: Partial<Job> }>({ job: {} });
  const selectedJob = selection.lastEntryId === lastEntry?.id ? selection.job : {};

  const nearestProject = useSyncExternalStore(tracker.addListener, () => {
    const { fix } = tracker.getState();
    return fix && findNearestSite(projects, fix);
  });
  const selectedProject = projects.find(({ id }) => id === selectedJob.project?.id);
  const lastProject = projects.find(({ id }) => id === lastEntry?.projectId);
  const project = selectedProject ?? nearestProject ?? lastProject ?? projects[0];

  const { costCodeId: preferredCostCodeId = lastEntry?.costCodeId } = selectedJob;
  const costCodeId = costCodes.find(({ id }) => id === preferredCostCodeId)?.id ?? null;

  return {
    clockInRequest: project && {
      type: "clock_in",
      project,
      costCodeId,
      candidateProjects: selectedProject ? [] : projects,
    },
    changeJob: (changes) => setSelection({ lastEntryId: lastEntry?.id, job: { ...selectedJob, ...changes } }),
  };
}

import { useMemo } from "react";

import { useGetCrewStatusQuery } from "@/services/api/crewQueries";
import { useAppSelector } from "@/services/redux/hooks";
import { useCompany, useCurrentUser } from "@/services/session";
import { selectQueueRecords } from "@/services/sync";
import { useNow } from "@/services/useNow";
import { useProject } from "@/services/useProjects";

import { applyQueuedCrewPunches } from "./queuedCrewPunches";

/** Combines a project's crew status with the sync queue. `members` is empty until the query has a result. */
export function useCrew(projectId: string) {
  const signedInUserId = useCurrentUser().id;
  const company = useCompany();
  const nowMs = useNow();
  const records = useAppSelector(selectQueueRecords);
  const project = useProject(projectId);
  const query = useGetCrewStatusQuery(projectId);
  const status = query.currentData;
  const { timeZone } = project ?? company;

  const members = useMemo(
    () => (status ? applyQueuedCrewPunches(status, records, { signedInUserId, timeZone, nowMs }) : []),
    [status, records, signedInUserId, timeZone, nowMs],
  );
  return { project, query, members };
}

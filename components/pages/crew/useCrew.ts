import { useMemo } from "react";

import { useGetCrewStatusQuery } from "@/services/api/crewQueries";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { useAppSelector } from "@/services/redux/hooks";
import { useCompany, useCurrentUser } from "@/services/session";
import { selectQueueRecords } from "@/services/sync";
import { useNow } from "@/services/useNow";

import { applyQueuedCrewPunches } from "./queuedCrewPunches";

/** Combines a project's crew status with the sync queue. `members` is empty until the query has a result. */
export function useCrew(projectId: string) {
  const signedInUserId = useCurrentUser().id;
  const company = useCompany();
  const nowMs = useNow();
  const records = useAppSelector(selectQueueRecords);
  const project = useGetProjectsQuery().data?.find(({ id }) => id === projectId);
  const query = useGetCrewStatusQuery(projectId);
  const status = query.currentData;
  const { timeZone } = project ?? company;

  const members = useMemo(
    () => (status ? applyQueuedCrewPunches(status, records, { signedInUserId, timeZone, nowMs }) : []),
    [status, records, signedInUserId, timeZone, nowMs],
  );
  return { project, query, members };
}

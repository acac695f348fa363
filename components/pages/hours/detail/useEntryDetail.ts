import { useGetRecentTimeEntriesQuery } from "@/services/api/offlineQueries";
import { useAppSelector } from "@/services/redux/hooks";
import { selectQueueRecords } from "@/services/sync";
import { useProject } from "@/services/useProjects";

import { getOpenedEntryId, isOpeningPunch } from "../queuedPunches";
import { useGetCorrectionRequestsQuery, useGetTimeEntryQuery } from "../services/api";
import { useLocalEntries } from "../useLocalEntries";
import { listQueuedEvidence } from "./punchEvidence";

/** Combines the server's record of an entry with the sync queue. The user's recent entries also open offline. */
export function useEntryDetail(entryId: string) {
  const records = useAppSelector(selectQueueRecords);
  const recentEntry = useGetRecentTimeEntriesQuery().data?.find(({ id }) => id === entryId);
  const isOnlyInQueue =
    recentEntry === undefined && records.some(({ item }) => isOpeningPunch(item) && getOpenedEntryId(item) === entryId);
  const query = useGetTimeEntryQuery(entryId, { skip: isOnlyInQueue });
  const detail = query.currentData;
  const { currentData: corrections } = useGetCorrectionRequestsQuery({ entryId }, { skip: detail === undefined });

  // A synced punch leaves the queue as soon as the recent entries hold it, which can be before `detail` does.
  const serverEntry = recentEntry && recentEntry.version >= (detail?.version ?? 0) ? recentEntry : detail;
  const entry = useLocalEntries(serverEntry && [serverEntry]).find(({ id }) => id === entryId);
  const project = useProject(entry?.projectId);
  const punches = [...listQueuedEvidence(entryId, records, project), ...(detail?.punches ?? [])];

  return { query, serverEntry, entry, punches, corrections };
}

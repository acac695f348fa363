import { useMemo } from "react";

import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import type { TimeEntry } from "@/services/api/types";
import { useAppSelector } from "@/services/redux/hooks";
import { selectQueueRecords } from "@/services/sync";
import { useTimeSelector } from "@/services/useNow";
import { getAutoCloseMs } from "@/utils/workedTime";

import { closeExpiredEntry, type LocalEntry } from "./localEntries";
import { applyQueuedPunches } from "./queuedPunches";

/** Applies the sync queue and the auto-close rule to the signed-in user's `serverEntries`. */
export function useLocalEntries(serverEntries: TimeEntry[] | undefined): LocalEntry[] {
  const records = useAppSelector(selectQueueRecords);
  const { data: projects } = useGetProjectsQuery();
  const entries = useMemo(
    () => applyQueuedPunches(serverEntries ?? [], records, projects ?? []),
    [serverEntries, records, projects],
  );

  // Stands in for the current time, so that the caller re-renders when an entry expires and not every minute.
  const autoCloseTimesMs = entries.filter(({ outAt }) => outAt === null).map(({ inAt }) => getAutoCloseMs(inAt));
  const lastAutoCloseMs = useTimeSelector((nowMs) =>
    Math.max(0, ...autoCloseTimesMs.filter((timeMs) => timeMs <= nowMs)),
  );

  return useMemo(() => entries.map((entry) => closeExpiredEntry(entry, lastAutoCloseMs)), [entries, lastAutoCloseMs]);
}

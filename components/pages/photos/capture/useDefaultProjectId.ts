import { isCountedEntry, useLocalEntries } from "@/components/pages/hours";
import { useGetRecentTimeEntriesQuery } from "@/services/api/offlineQueries";
import { useAppSelector } from "@/services/redux/hooks";
import { useActiveProjects } from "@/services/useProjects";
import { calculateSiteDistanceM } from "@/utils/geofence";

import { selectDraftOrigin } from "./photoDrafts";

/** Returns the first that exists: the project clocked into, the grid's filter, the photo's site, the only project. */
export function useDefaultProjectId(photoId: string, filteredProjectId: string | undefined): string | undefined {
  const projects = useActiveProjects();
  const entries = useLocalEntries(useGetRecentTimeEntriesQuery().data);
  const position = useAppSelector((state) => selectDraftOrigin(state, photoId)?.position);

  return [
    entries.findLast((entry) => isCountedEntry(entry) && entry.outAt === null)?.projectId,
    filteredProjectId,
    projects.find((project) => position && calculateSiteDistanceM(position, project) <= project.radiusM)?.id,
    projects.length === 1 ? projects[0]?.id : undefined,
  ].find((candidateId) => projects.some(({ id }) => id === candidateId));
}

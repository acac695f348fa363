import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import type { Project } from "@/services/api/types";

export function useProject(projectId: string | null | undefined): Project | undefined {
  return useGetProjectsQuery().data?.find(({ id }) => id === projectId);
}

/** Also returns the project with `currentId` if it is closed, so that a record's own project stays selectable. */
export function useActiveProjects(currentId?: string): Project[] {
  const { data: projects = [] } = useGetProjectsQuery();
  return projects.filter(({ id, status }) => status === "active" || id === currentId);
}

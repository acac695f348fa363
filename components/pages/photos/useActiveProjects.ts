import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import type { Project } from "@/services/api/types";

export function useActiveProjects(): Project[] {
  const { data: projects = [] } = useGetProjectsQuery();
  return projects.filter(({ status }) => status === "active");
}

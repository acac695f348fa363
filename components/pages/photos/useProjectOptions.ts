import type { Option } from "@/components/common";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";

export function useProjectOptions(): Option[] {
  const { data: projects = [] } = useGetProjectsQuery();
  return projects.filter(({ status }) => status === "active").map(({ id, name }) => ({ value: id, label: name }));
}

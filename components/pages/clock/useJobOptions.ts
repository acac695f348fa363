import { useGetCostCodesQuery, useGetProjectsQuery } from "@/services/api/offlineQueries";
import type { CostCode, Project } from "@/services/api/types";
import { useCurrentUser } from "@/services/session";

/** Returns the projects at which the signed-in user can clock in. A PM sees others too, but is not assigned to them. */
export function useAssignedProjects(): Project[] {
  const user = useCurrentUser();
  const { data: projects = [] } = useGetProjectsQuery();
  return projects.filter(({ status, assignedUserIds }) => status === "active" && assignedUserIds.includes(user.id));
}

export function useActiveCostCodes(): CostCode[] {
  const { data: costCodes = [] } = useGetCostCodesQuery();
  return costCodes.filter(({ isActive }) => isActive);
}

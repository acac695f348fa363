import { useEffect } from "react";

import { useAssignedProjects } from "@/components/pages/clock";
import { crewApi, removeCachedCrewTemplates, useGetCrewTemplatesQuery } from "@/services/api/crewQueries";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { useDependencies } from "@/services/dependencies";
import { useAppDispatch } from "@/services/redux/hooks";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useUserRecord } from "@/services/storage/userRecords";

const LAST_PROJECT_RECORD_NAME = "lastCrewProjectId.v1";
/** A PM or admin on more projects than this works in the office, and can be assigned to every crew of the company. */
const MAX_SITE_MANAGER_PROJECT_COUNT = 5;

function useIsOfficeManager(): boolean {
  const projectCount = useAssignedProjects().length;
  return hasRole(useCurrentUser(), "pm") && projectCount > MAX_SITE_MANAGER_PROJECT_COUNT;
}

/** The projects whose crews the user leads. For a manager in the office, only the one that they last punched for. */
export function useCrewProjectIds(): string[] {
  const canLeadCrew = hasRole(useCurrentUser(), "foreman");
  const isOfficeManager = useIsOfficeManager();
  const projects = useAssignedProjects();
  const [lastCrewProjectId] = useUserRecord<string>(LAST_PROJECT_RECORD_NAME);
  return (canLeadCrew ? projects : []).map(({ id }) => id).filter((id) => !isOfficeManager || id === lastCrewProjectId);
}

/** Keeps the crews that the user leads and their face templates in the read cache, whichever screens are open. */
export function useOfflineCrews(): void {
  const dispatch = useAppDispatch();
  const areProjectsLoaded = useGetProjectsQuery().data !== undefined;
  const canLeadCrew = hasRole(useCurrentUser(), "foreman");
  const isOfficeManager = useIsOfficeManager();
  const projectIds = useCrewProjectIds();
  // A primitive, so that the effect runs only when the projects change.
  const projectIdsJson = JSON.stringify(projectIds);
  const needsTemplates = isOfficeManager ? projectIds.length > 0 : canLeadCrew;

  useGetCrewTemplatesQuery(undefined, { skip: !needsTemplates || !areProjectsLoaded });
  useEffect(() => {
    if (!needsTemplates) {
      dispatch(removeCachedCrewTemplates());
    }
  }, [dispatch, needsTemplates]);

  useEffect(() => {
    const subscriptions = (JSON.parse(projectIdsJson) as string[]).map((projectId) =>
      dispatch(crewApi.endpoints.getCrewStatus.initiate(projectId)),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, projectIdsJson]);
}

/** Marks `projectId` as the project that the user last punched for. */
export function useSaveCrewProject(projectId: string): void {
  const { crashReporter } = useDependencies();
  const [, saveProjectId] = useUserRecord<string>(LAST_PROJECT_RECORD_NAME);

  useEffect(() => {
    saveProjectId(projectId).catch(crashReporter.recordError);
  }, [crashReporter, projectId, saveProjectId]);
}

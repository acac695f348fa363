import { useEffect } from "react";

import { useAssignedProjects } from "@/components/pages/clock";
import { crewApi, removeCachedCrewTemplates, useGetCrewTemplatesQuery } from "@/services/api/crewQueries";
import { useDependencies } from "@/services/dependencies";
import { useAppDispatch } from "@/services/redux/hooks";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useUserRecord } from "@/services/storage/userRecords";

const LAST_PROJECT_RECORD_NAME = "lastCrewProjectId.v1";

/**
 * Keeps crews and their face templates in the read cache, whichever screens are open: all of a foreman's, and the one
 * that a PM or admin last punched for, since they can be assigned to every project of the company.
 */
export function useOfflineCrews(): void {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [lastProjectId] = useUserRecord<string>(LAST_PROJECT_RECORD_NAME);
  const projectIds = useAssignedProjects()
    .map(({ id }) => id)
    .filter((id) => (hasRole(user, "pm") ? id === lastProjectId : hasRole(user, "foreman")));
  // A primitive, so that the effect runs only when the projects change.
  const projectIdsJson = JSON.stringify(projectIds);
  const needsTemplates = hasRole(user, "pm") ? lastProjectId !== undefined : hasRole(user, "foreman");

  useGetCrewTemplatesQuery(undefined, { skip: !needsTemplates });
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
    saveProjectId(projectId).catch((error: unknown) => crashReporter.recordError(error));
  }, [crashReporter, projectId, saveProjectId]);
}

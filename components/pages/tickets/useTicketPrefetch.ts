import { useEffect } from "react";

import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { useAppDispatch } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";

import { ticketsApi, useGetRecentTicketsQuery } from "./services/api";

const MAX_PREFETCHED_PROJECT_COUNT = 10;

/** Caches the recent tickets, and for a foreman each project's crew and clocked time, before the signal is lost. */
export function useTicketPrefetch(): void {
  const dispatch = useAppDispatch();
  const isForeman = useCurrentUser().role === "foreman";
  const date = useToday();
  const { data: projects } = useGetProjectsQuery(undefined, { skip: !isForeman });
  useGetRecentTicketsQuery(undefined, { selectFromResult: () => ({}) });

  useEffect(() => {
    const { getClockedTime, getTicketOptions } = ticketsApi.endpoints;
    const subscriptions = (projects ?? [])
      .filter(({ status }) => status === "active")
      .slice(0, MAX_PREFETCHED_PROJECT_COUNT)
      .flatMap(({ id: projectId }) => [
        dispatch(getTicketOptions.initiate(projectId)),
        dispatch(getClockedTime.initiate({ projectId, date })),
      ]);
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [date, dispatch, projects]);
}

import { getCrewWorker, type PunchSteps, usePunchSteps } from "@/components/pages/clock";
import { useGetCrewTemplatesQuery } from "@/services/api/crewQueries";
import type { LocationTracker } from "@/services/locationTracker";

/** The steps of a punch, checked against the face template of the worker whom the request names. */
export function useCrewPunchSteps(tracker: LocationTracker): PunchSteps & { areTemplatesLoading: boolean } {
  const { data: templateVectors, isError, refetch } = useGetCrewTemplatesQuery();

  const steps = usePunchSteps(tracker, (request) => {
    const worker = getCrewWorker(request);
    const templateVector = worker && templateVectors?.[worker.userId];
    if (templateVector === undefined) {
      return { status: templateVectors ? "not_enrolled" : "unavailable", refetch };
    }
    return { status: "enrolled", templateVector, refetch };
  });

  return { ...steps, areTemplatesLoading: templateVectors === undefined && !isError };
}

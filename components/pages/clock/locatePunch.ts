import type { LocationTracker } from "@/services/locationTracker";
import type { AppThunk } from "@/services/redux/store";
import { findNearestSite } from "@/utils/geofence";

import {
  CLOCK_IN_FIX_TIMEOUT_MS,
  CLOCK_OUT_FIX_TIMEOUT_MS,
  type LocationRefusal,
  runSiteCheck,
  toFixFields,
} from "./location/siteCheck";
import { getCrewWorker, type LocatedPunch, type PunchRequest } from "./punchRequests";

type LocationResult =
  { request: LocatedPunch; refusal?: undefined } | { request: PunchRequest; refusal: LocationRefusal };

/** Runs the location step of `request`. It never refuses a clock-out. */
export function locatePunch(tracker: LocationTracker, request: PunchRequest): AppThunk<Promise<LocationResult>> {
  return async (dispatch) => {
    if (request.type === "clock_out" || request.type === "crew_clock_out") {
      const { fix } = await tracker.acquireFix(CLOCK_OUT_FIX_TIMEOUT_MS);
      return { request: { ...request, fix: fix && toFixFields(fix) } };
    }

    const location = await tracker.acquireFix(CLOCK_IN_FIX_TIMEOUT_MS);
    const candidateProjects = request.type === "clock_in" ? request.candidateProjects : [];
    const project = (location.fix && findNearestSite(candidateProjects, location.fix)) ?? request.project;
    const { fix, refusal } = await dispatch(runSiteCheck(location, project, getCrewWorker(request)?.userId));
    return refusal ? { request: { ...request, project }, refusal } : { request: { ...request, project, fix } };
  };
}

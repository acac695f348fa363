import type { Project } from "@/services/api/types";
import type { LocationFix } from "@/services/location";
import type { LocationState } from "@/services/locationTracker";
import type { AppThunk } from "@/services/redux/store";
import { enqueueSyncItem } from "@/services/sync";
import { checkGeofence } from "@/utils/geofence";

export const CLOCK_IN_FIX_TIMEOUT_MS = 15_000;
/** Location never blocks a clock-out: after this long it proceeds with no fix. */
export const CLOCK_OUT_FIX_TIMEOUT_MS = 3_000;

/** The fields that a sync item stores from a fix. */
export type FixFields = Omit<LocationFix, "timestampMs">;

export type LocationRefusal =
  | { reason: "permission_denied" | "approximate_only" | "location_disabled" | "no_fix" }
  | { reason: "low_accuracy"; fix: FixFields }
  | { reason: "outside_fence"; fix: FixFields; project: Project; distanceM: number };

type SiteCheck = { fix: FixFields; refusal?: undefined } | { fix?: undefined; refusal: LocationRefusal };

export function toFixFields({ lat, lng, accuracyM, isMocked }: LocationFix): FixFields {
  return { lat, lng, accuracyM, isMocked };
}

export function evaluateSiteCheck(location: LocationState, project: Project): SiteCheck {
  if (location.access === "disabled") {
    return { refusal: { reason: "location_disabled" } };
  }
  if (location.access === "approximate") {
    return { refusal: { reason: "approximate_only" } };
  }
  if (location.access !== "granted" && location.access !== null) {
    return { refusal: { reason: "permission_denied" } };
  }
  if (location.fix === null) {
    return { refusal: { reason: "no_fix" } };
  }

  const fix = toFixFields(location.fix);
  const { status, distanceM } = checkGeofence(fix, project);
  return status === "inside" ? { fix } : { refusal: { reason: status, fix, project, distanceM } };
}

/** Evaluates the site check of a punch, and queues an attempt outside the fence. `userId` names a crew member. */
export function runSiteCheck(location: LocationState, project: Project, userId?: string): AppThunk<Promise<SiteCheck>> {
  return async (dispatch) => {
    const siteCheck = evaluateSiteCheck(location, project);
    if (siteCheck.refusal?.reason === "outside_fence") {
      await dispatch(
        enqueueSyncItem({ type: "outside_fence_attempt", projectId: project.id, userId, ...siteCheck.refusal.fix }),
      );
    }
    return siteCheck;
  };
}

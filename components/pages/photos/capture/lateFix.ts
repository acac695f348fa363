import { LocationTracker } from "@/services/locationTracker";
import type { AppThunk } from "@/services/redux/store";
import { requireUserId, selectIsSignedInAs } from "@/services/session/sessionSlice";
import type { Coordinates } from "@/utils/geofence";

/** A later fix would not be the position at which the photo was taken. */
export const MAX_FIX_DELAY_MS = 30_000;

/** Waits in the background until `deadlineMs`, and calls `onFix` only if a fix arrives and the user is unchanged. */
export function watchForLateFix(deadlineMs: number, onFix: (position: Coordinates) => Promise<unknown>): AppThunk {
  return (_dispatch, getState, { crashReporter, location }) => {
    const userId = requireUserId(getState());
    const timeoutMs = Math.min(deadlineMs - Date.now(), MAX_FIX_DELAY_MS);

    async function waitForFix() {
      const { fix } = await new LocationTracker(location, crashReporter).acquireFix(timeoutMs);
      if (fix !== null && selectIsSignedInAs(getState(), userId)) {
        await onFix({ lat: fix.lat, lng: fix.lng });
      }
    }

    if (timeoutMs > 0) {
      waitForFix().catch(crashReporter.recordError);
    }
  };
}

import type { AppThunk } from "@/services/redux/store";
import { restoreSession, selectSessionStatus } from "@/services/session";
import { flushSyncQueue } from "@/services/sync/flushSyncQueue";

/** Needs no mounted component, since the OS can start the app headless. Returns whether the flush succeeded. */
export function runBackgroundSync(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(restoreSession());
    const error = await dispatch(flushSyncQueue());
    return selectSessionStatus(getState()) !== "startFailed" && error === null;
  };
}

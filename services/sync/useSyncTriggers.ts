import { setupListeners } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { offlineApi } from "@/services/api/offlineQueries";
import type { Unsubscribe } from "@/services/device";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import type { AppThunk } from "@/services/redux/store";
import { calculateBackoffMs } from "@/services/sync/backoff";
import { flushSyncQueue } from "@/services/sync/flushSyncQueue";
import { selectIsConnected, selectRejectedCount, selectSyncError, syncActions } from "@/services/sync/syncSlice";

const selectRecentEntries = offlineApi.endpoints.getRecentTimeEntries.select();

// The connection state only triggers a flush and never prevents one, because the OS can report it wrongly.
function subscribeToDeviceEvents(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { network }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener("change", (appState) => {
        dispatch(appState === "active" ? onFocus() : onFocusLost());
        if (appState === "active") {
          void dispatch(flushSyncQueue());
        }
      });
      const unsubscribeFromNetwork = network.addListener((isConnected) => {
        if (isConnected !== selectIsConnected(getState())) {
          dispatch(syncActions.connectionChanged(isConnected));
          dispatch(isConnected ? onOnline() : onOffline());
        }
        if (isConnected) {
          void dispatch(flushSyncQueue());
        }
      });
      return () => {
        appStateSubscription.remove();
        unsubscribeFromNetwork();
      };
    });
}

function refreshRejections(): AppThunk {
  return (dispatch, getState) => {
    // After a failure, the backoff schedules the next flush.
    if (selectRejectedCount(getState()) > 0 && selectSyncError(getState()) === null) {
      void dispatch(flushSyncQueue());
    }
  };
}

/** Flushes the queue and refetches open queries on foreground and on reconnect, and retries a failed flush. */
export function useSyncTriggers(): void {
  const dispatch = useAppDispatch();
  const flushFailureCount = useAppSelector((state) => state.sync.consecutiveFailureCount);
  const fileFailureCount = useAppSelector((state) => state.sync.fileFailureCount);
  const entriesFetchedAtMs = useAppSelector((state) => selectRecentEntries(state).fulfilledTimeStamp);

  useEffect(() => dispatch(subscribeToDeviceEvents()), [dispatch]);

  // A PM's decision on a rejection is published as a change to the user's time entries.
  useEffect(() => dispatch(refreshRejections()), [dispatch, entriesFetchedAtMs]);

  useEffect(() => {
    const failureCount = Math.max(flushFailureCount, fileFailureCount);
    if (failureCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => void dispatch(flushSyncQueue()), calculateBackoffMs(failureCount));
    return () => clearTimeout(timer);
  }, [dispatch, flushFailureCount, fileFailureCount]);
}

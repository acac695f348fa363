import { setupListeners } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import type { AppThunk } from "@/services/redux/store";
import type { Unsubscribe } from "@/services/device";
import { calculateBackoffMs } from "@/services/sync/backoff";
import { flushSyncQueue } from "@/services/sync/flushSyncQueue";
import { selectIsConnected, syncActions } from "@/services/sync/syncSlice";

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

/** Flushes the queue and refetches open queries on foreground and on reconnect, and retries a failed flush. */
export function useSyncTriggers(): void {
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector((state) => state.sync.consecutiveFailureCount);

  useEffect(() => dispatch(subscribeToDeviceEvents()), [dispatch]);

  useEffect(() => {
    if (failureCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => void dispatch(flushSyncQueue()), calculateBackoffMs(failureCount));
    return () => clearTimeout(timer);
  }, [dispatch, failureCount]);
}

import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Unsubscribe } from "@/services/device";

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** False while the app is in the background. A system prompt over the app does not count. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}

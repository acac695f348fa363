import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useSyncExternalStore } from "react";

import type { Unsubscribe } from "@/services/device";
import { toEpochMinute } from "@/utils/workedTime";

// Polling also catches a return from the background and a change to the device's clock.
function subscribeToClock(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(intervalId);
}

function getMinuteStartMs(): number {
  return toEpochMinute(Date.now()) * millisecondsInMinute;
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders once a minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteStartMs);
}

import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useSyncExternalStore } from "react";

import type { Unsubscribe } from "@/services/device";
import { useCompany } from "@/services/session";
import { type CalendarDate, toCalendarDate } from "@/utils/calendar";
import { toEpochMinute } from "@/utils/workedTime";

// Polling also catches a return from the background and a change to the device's clock.
function subscribeToClock(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(intervalId);
}

/** Derives a primitive from the current time, and re-renders only when it changes. */
export function useTimeSelector<Value extends string | number | boolean>(selectValue: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}

/** Returns the start of the current minute in epoch milliseconds. */
export function useNow(): number {
  return useTimeSelector((nowMs) => toEpochMinute(nowMs) * millisecondsInMinute);
}

/** Returns the current date in the company's time zone. */
export function useToday(): CalendarDate {
  const { timeZone } = useCompany();
  return useTimeSelector((nowMs) => toCalendarDate(nowMs, timeZone));
}

import { useMemo } from "react";

import { useCompany } from "@/services/session";
import { useNow } from "@/services/useNow";
import type { CalendarDate } from "@/utils/calendar";
import { calculateTimesheet, type Timesheet } from "@/utils/timesheet";

import { isCountedEntry, type LocalEntry } from "./localEntries";

/** Totals one week of `entries`, and re-renders each minute so that an open entry keeps counting. */
export function useTimesheet(entries: readonly LocalEntry[], weekStart: CalendarDate): Timesheet {
  const company = useCompany();
  const nowMs = useNow();
  return useMemo(
    () => calculateTimesheet(entries.filter(isCountedEntry), company, weekStart, nowMs),
    [entries, company, weekStart, nowMs],
  );
}

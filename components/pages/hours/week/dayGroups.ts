import { toCalendarDate, toEpochMs } from "@/utils/calendar";
import type { TimesheetDay } from "@/utils/timesheet";
import { getEntryEndMs } from "@/utils/workedTime";

import type { LocalEntry } from "../localEntries";

export interface DayGroup extends TimesheetDay {
  entries: LocalEntry[];
}

/**
 * Returns the days that have entries or minutes, newest first. An entry that passes midnight stays one row, under the
 * first of `days` that it touches.
 */
export function groupEntriesByDay(
  entries: readonly LocalEntry[],
  days: readonly TimesheetDay[],
  timeZone: string,
  nowMs: number,
): DayGroup[] {
  const groups = days.map((day): DayGroup => ({ ...day, entries: [] }));
  for (const entry of entries) {
    const firstDate = toCalendarDate(entry.inAt, timeZone);
    // The range is half-open, so an entry that ends at midnight does not touch the next day.
    const lastMs = Math.max(toEpochMs(entry.inAt), getEntryEndMs(entry, nowMs) - 1);
    const lastDate = toCalendarDate(lastMs, timeZone);
    groups.find(({ date }) => firstDate <= date && date <= lastDate)?.entries.push(entry);
  }
  return groups.filter((group) => group.entries.length > 0 || group.workedMinutes > 0).reverse();
}

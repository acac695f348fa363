import { tz, tzOffset } from "@date-fns/tz";
import { format } from "date-fns";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { type CalendarDate, type Instant, toCalendarDate } from "@/utils/calendar";
import { toEpochMinute } from "@/utils/workedTime";

/** A minute as a clock in one time zone shows it. */
export interface WallClockTime {
  date: CalendarDate;
  /** `HH:mm` */
  time: string;
  /** For a time that daylight saving repeats, the index into `listMatchingInstants`. Otherwise null. */
  occurrence: number | null;
}

/** Returns no instant for a time that daylight saving skips, and two, in order, for one that it repeats. */
export function listMatchingInstants(date: CalendarDate, time: string, timeZone: string): Date[] {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (epochMs: number) => tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute;
  const offsetsMs = new Set([wallClockMs - millisecondsInDay, wallClockMs + millisecondsInDay].map(getOffsetMs));
  return [...offsetsMs]
    .filter((offsetMs) => getOffsetMs(wallClockMs - offsetMs) === offsetMs)
    .map((offsetMs) => new Date(wallClockMs - offsetMs));
}

export function toWallClockTime(instant: Instant, timeZone: string): WallClockTime {
  const date = toCalendarDate(instant, timeZone);
  const time = format(instant, "HH:mm", { in: tz(timeZone) });
  const epochMinutes = listMatchingInstants(date, time, timeZone).map((match) => toEpochMinute(match.getTime()));
  return { date, time, occurrence: epochMinutes.length > 1 ? epochMinutes.indexOf(toEpochMinute(instant)) : null };
}

import { tz } from "@date-fns/tz";
import { addDays, formatISO, getISODay, parseISO } from "date-fns";
import { daysInWeek } from "date-fns/constants";

/** A day with no time zone, as `yyyy-MM-dd`. Such strings sort chronologically. */
export type CalendarDate = string;

/** An ISO 8601 timestamp with an offset, or epoch milliseconds. */
export type Instant = string | number;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function toCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return formatISO(instant, { representation: "date", in: tz(timeZone) });
}

/** Returns the epoch milliseconds at which `date` begins in `timeZone`. */
export function getDayStartMs(date: CalendarDate, timeZone: string): number {
  return parseISO(date, { in: tz(timeZone) }).getTime();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}

/** Returns the API's half-open `from` and `to` filter for `dayCount` days in `timeZone`. */
export function getInstantRange(
  startDate: CalendarDate,
  dayCount: number,
  timeZone: string,
): { from: string; to: string } {
  const formatDayStart = (date: CalendarDate) => new Date(getDayStartMs(date, timeZone)).toISOString();
  return { from: formatDayStart(startDate), to: formatDayStart(addCalendarDays(startDate, dayCount)) };
}

export function addCalendarWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(date, weekCount * daysInWeek);
}

/** `weekStartDay` uses ISO numbering: 1 is Monday and 7 is Sunday. */
export function getWeekStart(date: CalendarDate, weekStartDay: number): CalendarDate {
  const elapsedDayCount = (getISODay(parseISO(date)) - weekStartDay + daysInWeek) % daysInWeek;
  return addCalendarDays(date, -elapsedDayCount);
}

/** Returns the week's last day. */
export function getWeekEnd(weekStart: CalendarDate): CalendarDate {
  return addCalendarDays(weekStart, daysInWeek - 1);
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: daysInWeek }, (_, index) => addCalendarDays(weekStart, index));
}

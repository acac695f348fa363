import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { type Instant, toEpochMs } from "@/utils/calendar";
import { sumBy } from "@/utils/sum";

export const AUTO_CLOSE_HOURS = 14;

export const BREAK_TYPES = ["meal", "rest"] as const;

export interface BreakTimes {
  start: string;
  end: string | null;
  /** A meal is unpaid and a rest is paid. */
  type: (typeof BREAK_TYPES)[number];
}

export interface EntryTimes {
  inAt: string;
  outAt: string | null;
  /** In time order. */
  breaks: readonly BreakTimes[];
}

/** A half-open range of epoch minutes. */
export interface MinuteInterval {
  start: number;
  end: number;
}

/** Seconds are dropped before any subtraction, so that the times on screen add up. */
export function toEpochMinute(instant: Instant): number {
  return Math.floor(toEpochMs(instant) / millisecondsInMinute);
}

export function countMinutes(start: Instant, end: Instant): number {
  return Math.max(0, toEpochMinute(end) - toEpochMinute(start));
}

export function getAutoCloseMs(inAt: string): number {
  return toEpochMs(inAt) + AUTO_CLOSE_HOURS * millisecondsInHour;
}

/** An open entry counts until `nowMs` or its auto-close, whichever is sooner. */
export function getEntryEndMs({ inAt, outAt }: EntryTimes, nowMs: number): number {
  return outAt === null ? Math.min(nowMs, getAutoCloseMs(inAt)) : toEpochMs(outAt);
}

/** Returns the entry minus its unpaid breaks. */
export function listPaidIntervals(entry: EntryTimes, nowMs: number): MinuteInterval[] {
  const outAt = getEntryEndMs(entry, nowMs);
  const outMinute = toEpochMinute(outAt);
  const intervals: MinuteInterval[] = [];
  let start = toEpochMinute(entry.inAt);
  for (const meal of entry.breaks.filter(({ type }) => type === "meal")) {
    intervals.push({ start, end: Math.min(toEpochMinute(meal.start), outMinute) });
    start = toEpochMinute(meal.end ?? outAt);
  }
  intervals.push({ start, end: outMinute });
  return intervals.filter((interval) => interval.start < interval.end);
}

/** The server repeats this in `timekeeping/worked_time.py`; `fixtures/worked_time_cases.json` tests both. */
export function calculateWorkedMinutes(entry: EntryTimes, nowMs: number): number {
  return sumBy(listPaidIntervals(entry, nowMs), ({ start, end }) => end - start);
}

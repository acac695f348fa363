import { z } from "zod";

import { reasonTextSchema } from "@/components/common";
import type { TimeEntry } from "@/services/api/types";
import { parseWallClockInput } from "@/services/wallClockInput";
import { addCalendarDays, type CalendarDate } from "@/utils/calendar";
import { toWallClockTime } from "@/utils/wallClock";
import { BREAK_TYPES, type EntryTimes } from "@/utils/workedTime";

const occurrenceSchema = z.number().nullable();

const detailsSchema = z.object({
  userId: z.string().min(1),
  projectId: z.string().min(1),
  costCodeId: z.string().nullable(),
  editReason: reasonTextSchema,
});

/** The times are `HH:mm` under the API's names, so that the server's errors appear beside them. */
function createTimeFieldsSchema(isOpen: boolean) {
  const startSchema = z.string().min(1);
  const endSchema = isOpen ? z.string() : startSchema;
  return z.object({
    date: z.string(),
    inAt: startSchema,
    inAtOccurrence: occurrenceSchema,
    outAt: endSchema,
    outAtOccurrence: occurrenceSchema,
    endsNextDay: z.boolean(),
    breaks: z.array(
      z.object({
        type: z.enum(BREAK_TYPES),
        start: startSchema,
        startOccurrence: occurrenceSchema,
        end: endSchema,
        endOccurrence: occurrenceSchema,
      }),
    ),
  });
}

type TimeFields = z.input<ReturnType<typeof createTimeFieldsSchema>>;
type ShiftFields = Pick<TimeFields, "date" | "inAt" | "outAt" | "endsNextDay">;

export type EntryFormValues = z.input<typeof detailsSchema> & TimeFields;
export type EntryInput = z.output<typeof detailsSchema> & Pick<TimeEntry, keyof EntryTimes>;
type ClosedEntryInput = EntryInput & { outAt: string };

export function getClockOutDate({ date, endsNextDay }: ShiftFields): CalendarDate {
  return endsNextDay ? addCalendarDays(date, 1) : date;
}

/** An entry lasts at most 24 hours, so in one that can pass midnight a time before the clock-in is on the next day. */
export function getBreakDate({ date, inAt, outAt, endsNextDay }: ShiftFields, time: string): CalendarDate {
  return (endsNextDay || outAt === "") && time < inAt ? addCalendarDays(date, 1) : date;
}

/** Converts the wall-clock fields to instants. The server checks their order, overlaps and whether they have passed. */
export function createEntryTimesSchema(timeZone: string, isOpen: boolean) {
  return createTimeFieldsSchema(isOpen).transform((fields, context) => {
    const parseTime = (name: string, date: CalendarDate, time: string, occurrence: number | null) =>
      parseWallClockInput(name, { date, time, occurrence }, timeZone, context);

    return {
      inAt: parseTime("inAt", fields.date, fields.inAt, fields.inAtOccurrence),
      outAt: fields.outAt ? parseTime("outAt", getClockOutDate(fields), fields.outAt, fields.outAtOccurrence) : null,
      breaks: fields.breaks.map(({ type, start, startOccurrence, end, endOccurrence }, index) => ({
        type,
        start: parseTime(`breaks.${index}.start`, getBreakDate(fields, start), start, startOccurrence),
        end: end ? parseTime(`breaks.${index}.end`, getBreakDate(fields, end), end, endOccurrence) : null,
      })),
    };
  });
}

/** With `isOpen`, the clock-out and the end of a break may stay empty. */
export function createEntrySchema(timeZone: string, isOpen: boolean): z.ZodType<EntryInput, EntryFormValues> {
  return detailsSchema.and(createEntryTimesSchema(timeZone, isOpen));
}

/** A new entry always has a clock-out. */
export function createNewEntrySchema(timeZone: string): z.ZodType<ClosedEntryInput, EntryFormValues> {
  return createEntrySchema(timeZone, false).refine((input): input is ClosedEntryInput => input.outAt !== null);
}

export function createEmptyValues(fields: Pick<EntryFormValues, "userId" | "projectId" | "date">): EntryFormValues {
  const times = { inAt: "", inAtOccurrence: null, outAt: "", outAtOccurrence: null, endsNextDay: false };
  return { ...fields, ...times, costCodeId: null, breaks: [], editReason: "" };
}

export function toFormValues(entry: TimeEntry, timeZone: string): EntryFormValues {
  const clockIn = toWallClockTime(entry.inAt, timeZone);
  const convertEnd = (instant: string | null) =>
    instant === null ? { date: clockIn.date, time: "", occurrence: null } : toWallClockTime(instant, timeZone);
  const clockOut = convertEnd(entry.outAt);

  return {
    userId: entry.userId,
    projectId: entry.projectId,
    costCodeId: entry.costCodeId,
    date: clockIn.date,
    inAt: clockIn.time,
    inAtOccurrence: clockIn.occurrence,
    outAt: clockOut.time,
    outAtOccurrence: clockOut.occurrence,
    endsNextDay: clockOut.date > clockIn.date,
    breaks: entry.breaks.map((entryBreak) => {
      const start = toWallClockTime(entryBreak.start, timeZone);
      const end = convertEnd(entryBreak.end);
      return {
        type: entryBreak.type,
        start: start.time,
        startOccurrence: start.occurrence,
        end: end.time,
        endOccurrence: end.occurrence,
      };
    }),
    editReason: "",
  };
}

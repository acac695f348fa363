import { useState } from "react";

import { useCompany, useCurrentUser } from "@/services/session";
import { useNow, useToday } from "@/services/useNow";
import { type CalendarDate, getWeekEnd, getWeekStart } from "@/utils/calendar";

import { isCountedEntry, toLocalEntry } from "../localEntries";
import { useGetCorrectionRequestsQuery } from "../services/api";
import { useLocalEntries } from "../useLocalEntries";
import { useTimesheet } from "../useTimesheet";
import { useWeekEntriesQuery } from "../useWeekEntriesQuery";
import { groupEntriesByDay } from "./dayGroups";

export type Week = ReturnType<typeof useWeek>;

/** Loads the hours of `userId` one week at a time, starting with the week that contains `initialDate`. */
export function useWeek(userId: string, initialDate: CalendarDate) {
  const isOwnWeek = useCurrentUser().id === userId;
  const { timeZone, weekStartDay } = useCompany();
  const nowMs = useNow();
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getWeekStart(initialDate, weekStartDay));
  const isInWeek = (date: CalendarDate) => weekStart <= date && date <= getWeekEnd(weekStart);

  const entriesQuery = useWeekEntriesQuery(userId, weekStart);
  const entriesWithQueue = useLocalEntries(entriesQuery.currentData);
  const entries = isOwnWeek ? entriesWithQueue : (entriesQuery.currentData ?? []).map(toLocalEntry).reverse();
  const timesheet = useTimesheet(entries, weekStart);
  const days = groupEntriesByDay(entries, timesheet.days, timeZone, nowMs);
  const correctionsQuery = useGetCorrectionRequestsQuery({ userId });

  return {
    weekStart,
    setWeekStart,
    /** The day that a form opened from this week starts with. */
    defaultDate: isInWeek(today) ? today : weekStart,
    nowMs,
    entriesQuery,
    timesheet,
    days,
    countedEntries: days.flatMap((day) => day.entries).filter(isCountedEntry),
    corrections: correctionsQuery.data?.filter(({ date }) => isInWeek(date)),
    refetch: () => Promise.all([entriesQuery.refetch(), correctionsQuery.refetch()]),
  };
}

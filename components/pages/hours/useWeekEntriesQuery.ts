import { useGetRecentTimeEntriesQuery, RECENT_ENTRY_DAY_COUNT } from "@/services/api/offlineQueries";
import { useCompany, useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";
import { addCalendarDays, addCalendarWeeks, type CalendarDate, getDayStartMs } from "@/utils/calendar";

import { useGetTimeEntriesQuery } from "./services/api";

/** Returns a query whose result includes the user's entries in the week. Recent weeks are always available offline. */
export function useWeekEntriesQuery(weekStart: CalendarDate) {
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const isRecentWeek = weekStart > addCalendarDays(useToday(), -RECENT_ENTRY_DAY_COUNT);
  const from = new Date(getDayStartMs(weekStart, timeZone)).toISOString();
  const to = new Date(getDayStartMs(addCalendarWeeks(weekStart, 1), timeZone)).toISOString();

  const recentQuery = useGetRecentTimeEntriesQuery();
  const weekQuery = useGetTimeEntriesQuery({ userId: user.id, from, to, includeVoided: true }, { skip: isRecentWeek });
  return isRecentWeek ? recentQuery : weekQuery;
}

import { daysInWeek } from "date-fns/constants";

import { useGetRecentTimeEntriesQuery, RECENT_ENTRY_DAY_COUNT } from "@/services/api/offlineQueries";
import { useCompany, useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";
import { addCalendarDays, type CalendarDate, getInstantRange } from "@/utils/calendar";

import { useGetTimeEntriesQuery } from "./services/api";

/** Returns a query whose result includes the week's entries of `userId`. One's own recent weeks are available offline. */
export function useWeekEntriesQuery(userId: string, weekStart: CalendarDate) {
  const isOwnWeek = useCurrentUser().id === userId;
  const { timeZone } = useCompany();
  const isRecentWeek = weekStart > addCalendarDays(useToday(), -RECENT_ENTRY_DAY_COUNT);
  const isInRecentEntries = isOwnWeek && isRecentWeek;
  const range = getInstantRange(weekStart, daysInWeek, timeZone);

  const recentQuery = useGetRecentTimeEntriesQuery();
  const weekQuery = useGetTimeEntriesQuery({ userId, ...range, includeVoided: true }, { skip: isInRecentEntries });
  return isInRecentEntries ? recentQuery : weekQuery;
}

import { getISODay, parseISO } from "date-fns";

import type { Project } from "@/services/api/types";
import type { CalendarDate } from "@/utils/calendar";

export function isWorkday({ workdays, noWorkDates }: Project, date: CalendarDate): boolean {
  return workdays.includes(getISODay(parseISO(date))) && !noWorkDates.includes(date);
}

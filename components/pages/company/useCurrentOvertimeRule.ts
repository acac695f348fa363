import { useCompany } from "@/services/session";
import { useToday } from "@/services/useNow";
import { type CalendarDate, getWeekStart } from "@/utils/calendar";
import { getEffectiveRule } from "@/utils/timesheet";

import type { OvertimeRule } from "./services/api";

export function useCurrentOvertimeRule(): { weekStart: CalendarDate; currentRule: OvertimeRule } {
  const { overtimeRules, weekStartDay } = useCompany();
  const weekStart = getWeekStart(useToday(), weekStartDay);
  return { weekStart, currentRule: getEffectiveRule(overtimeRules, weekStart) };
}

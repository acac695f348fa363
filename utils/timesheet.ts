import { addCalendarDays, type CalendarDate, getDayStartMs, listWeekDates } from "@/utils/calendar";
import { calculateOvertime, type OvertimeRule, type PayMinutes, sumPayMinutes, toLimitMinutes } from "@/utils/overtime";
import { sumBy } from "@/utils/sum";
import { type EntryTimes, listPaidIntervals, type MinuteInterval, toEpochMinute } from "@/utils/workedTime";

interface DatedOvertimeRule extends OvertimeRule {
  effectiveFrom: CalendarDate;
}

interface PaySettings {
  timeZone: string;
  /** In ascending order of `effectiveFrom`. */
  overtimeRules: readonly DatedOvertimeRule[];
}

export interface TimesheetDay extends PayMinutes {
  date: CalendarDate;
  workedMinutes: number;
}

export interface Timesheet extends PayMinutes {
  workedMinutes: number;
  weeklyLimitMinutes: number;
  days: TimesheetDay[];
}

/** The company's first rule also covers every week before it. */
export function getEffectiveRule<Rule extends DatedOvertimeRule>(
  rules: readonly Rule[],
  weekStart: CalendarDate,
): Rule {
  const rule = rules.findLast(({ effectiveFrom }) => effectiveFrom <= weekStart) ?? rules[0];
  if (rule === undefined) {
    throw new Error(`no overtime rule for weekStart=${weekStart}: overtimeRules is empty`);
  }
  return rule;
}

function countMinutesOnDate(intervals: readonly MinuteInterval[], date: CalendarDate, timeZone: string): number {
  const dayStart = toEpochMinute(getDayStartMs(date, timeZone));
  const dayEnd = toEpochMinute(getDayStartMs(addCalendarDays(date, 1), timeZone));
  return sumBy(intervals, ({ start, end }) => Math.max(0, Math.min(end, dayEnd) - Math.max(start, dayStart)));
}

/** Totals one worker's `entries` for one week. Minutes split at midnight in the company's time zone. */
export function calculateTimesheet(
  entries: readonly EntryTimes[],
  { timeZone, overtimeRules }: PaySettings,
  weekStart: CalendarDate,
  nowMs: number,
): Timesheet {
  const rule = getEffectiveRule(overtimeRules, weekStart);
  const intervals = entries.flatMap((entry) => listPaidIntervals(entry, nowMs));
  const workedDays = listWeekDates(weekStart).map((date) => ({
    date,
    workedMinutes: countMinutesOnDate(intervals, date, timeZone),
  }));
  const days = calculateOvertime(workedDays, rule);
  return {
    days,
    weeklyLimitMinutes: toLimitMinutes(rule.weeklyOTHours),
    workedMinutes: sumBy(days, (day) => day.workedMinutes),
    ...sumPayMinutes(days),
  };
}

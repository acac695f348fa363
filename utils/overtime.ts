import { daysInWeek, minutesInHour } from "date-fns/constants";

import { sumBy } from "@/utils/sum";

const SEVENTH_DAY_DOUBLE_TIME_AFTER_MIN = 8 * minutesInHour;

export interface OvertimeRule {
  weeklyOTHours: number;
  dailyOTHours: number | null;
  dailyDoubleTimeHours: number | null;
  seventhDayRule: boolean;
}

export interface PayMinutes {
  regularMinutes: number;
  overtimeMinutes: number;
  doubleTimeMinutes: number;
}

/** A limit that is not set is never reached. */
export function toLimitMinutes(hours: number | null): number {
  return hours === null ? Infinity : Math.round(hours * minutesInHour);
}

/**
 * Classifies the minutes of each day of one week; `days[0]` is the week's first day.
 * Only regular minutes count toward the weekly limit, so no minute is overtime twice.
 */
export function calculateOvertime<Day extends { workedMinutes: number }>(
  days: readonly Day[],
  rule: OvertimeRule,
): (Day & PayMinutes)[] {
  let remainingRegularMinutes = toLimitMinutes(rule.weeklyOTHours);
  let workedDayCount = 0;

  return days.map((day) => {
    const { workedMinutes } = day;
    workedDayCount += workedMinutes > 0 ? 1 : 0;
    const isSeventhDay = rule.seventhDayRule && workedDayCount === daysInWeek;
    const regularLimit = isSeventhDay ? 0 : Math.min(toLimitMinutes(rule.dailyOTHours), remainingRegularMinutes);
    const doubleTimeLimit = isSeventhDay
      ? SEVENTH_DAY_DOUBLE_TIME_AFTER_MIN
      : toLimitMinutes(rule.dailyDoubleTimeHours);

    const doubleTimeMinutes = Math.max(0, workedMinutes - doubleTimeLimit);
    const regularMinutes = Math.min(workedMinutes - doubleTimeMinutes, regularLimit);
    remainingRegularMinutes -= regularMinutes;
    return {
      ...day,
      regularMinutes,
      overtimeMinutes: workedMinutes - regularMinutes - doubleTimeMinutes,
      doubleTimeMinutes,
    };
  });
}

export function sumPayMinutes(days: readonly PayMinutes[]): PayMinutes {
  return {
    regularMinutes: sumBy(days, (day) => day.regularMinutes),
    overtimeMinutes: sumBy(days, (day) => day.overtimeMinutes),
    doubleTimeMinutes: sumBy(days, (day) => day.doubleTimeMinutes),
  };
}

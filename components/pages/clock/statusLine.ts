import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns";
import { t } from "i18next";

import { findOpenBreak, type LocalEntry } from "@/components/pages/hours";
import type { Project } from "@/services/api/types";
import { toCalendarDate } from "@/utils/calendar";
import { type DateFormatter, formatTimeOfDay } from "@/utils/format";
import { countMinutes } from "@/utils/workedTime";

import { isWorkday } from "./workdays";

function describeSchedule(project: Project, nowMs: number): string {
  const { timeZone, shiftStart } = project;
  const date = toCalendarDate(nowMs, timeZone);
  const shiftStartAt = parseISO(`${date}T${shiftStart}`, { in: tz(timeZone) });
  if (!isWorkday(project, date)) {
    return t("clock.statusLine.noShift");
  }
  const hasStarted = nowMs > shiftStartAt.getTime();
  return t(hasStarted ? "clock.statusLine.shiftStarted" : "clock.statusLine.shiftStarts", {
    time: formatTimeOfDay(shiftStart),
  });
}

export function describeOpenEntry(entry: LocalEntry, nowMs: number, { formatTime }: DateFormatter): string {
  const openBreak = findOpenBreak(entry);
  if (openBreak === undefined) {
    return t("clock.statusLine.inSince", { time: formatTime(entry.inAt) });
  }
  return t(`clock.statusLine.${openBreak.type}`, {
    time: formatTime(openBreak.start),
    minutes: countMinutes(openBreak.start, nowMs),
  });
}

export function describeTimeOff(
  lastEntry: LocalEntry | undefined,
  nextProject: Project | undefined,
  nowMs: number,
  { formatDate, formatTime }: DateFormatter,
): string {
  if (lastEntry?.outAt && formatDate(lastEntry.outAt) === formatDate(nowMs)) {
    return t("clock.statusLine.outAt", { time: formatTime(lastEntry.outAt) });
  }
  return nextProject ? describeSchedule(nextProject, nowMs) : t("clock.statusLine.noShift");
}

import { tz } from "@date-fns/tz";
import { expect, type Page } from "@playwright/test";
import { parseISO } from "date-fns";

import type { Project, TimeEntry } from "@/services/api/types";
import { addCalendarDays, addCalendarWeeks, type CalendarDate, getWeekStart, toCalendarDate } from "@/utils/calendar";

import { getData } from "./api";
import { COMPANY_TIME_ZONE, type TestCompany, type TestUser } from "./company";

const MONDAY = 1;

/** Creates Ana Reyes, enrolled with the face that the camera shows by default and assigned to Oak Street. */
export async function createAssignedWorker(company: TestCompany): Promise<{ worker: TestUser; project: Project }> {
  const worker = await company.createUser({ face: "collins" });
  return { worker, project: await company.createProject({ assignedUserIds: [worker.id] }) };
}

export async function clockIn(page: Page): Promise<void> {
  await page.getByRole("button", { name: "CLOCK IN" }).click();
  await expect(page.getByText("On the clock")).toBeVisible();
}

export async function clockOut(page: Page): Promise<void> {
  await page.getByRole("button", { name: "CLOCK OUT" }).click();
  await expect(page.getByText("Off the clock")).toBeVisible();
}

/** Triples every 2-second timer until the next launch, because a punch's confirmation can end before its screenshot. */
export async function extendConfirmations(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (setTimer, _this, [callback, delayMs, ...args]) =>
        setTimer(callback, delayMs === 2_000 ? 6_000 : delayMs, ...args),
    });
  });
}

/** Returns the entries that `user` can read, oldest first. */
export async function listEntries(user: TestUser): Promise<TimeEntry[]> {
  return (await getData(user.api.GET("/time-entries"))).results.reverse();
}

export function getLastWeekStart(): CalendarDate {
  return addCalendarWeeks(getWeekStart(toCalendarDate(Date.now(), COMPANY_TIME_ZONE), MONDAY), -1);
}

/** Returns the instant of the wall-clock `time` in last week, where a `dayIndex` of 0 is Monday. */
export function getLastWeekInstant(dayIndex: number, time: string): string {
  const date = addCalendarDays(getLastWeekStart(), dayIndex);
  return parseISO(`${date}T${time}`, { in: tz(COMPANY_TIME_ZONE) }).toISOString();
}

/** Returns the times of a shift in last week from 07:00 to `outTime`, with a 30-minute meal. */
export function getLastWeekShift(dayIndex: number, outTime: string) {
  return {
    inAt: getLastWeekInstant(dayIndex, "07:00"),
    outAt: getLastWeekInstant(dayIndex, outTime),
    breaks: [{ start: getLastWeekInstant(dayIndex, "12:00"), end: getLastWeekInstant(dayIndex, "12:30") }],
  };
}

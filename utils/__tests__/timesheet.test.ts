import overtimeFixture from "@/fixtures/overtime_cases.json";
import fixture from "@/fixtures/worked_time_cases.json";
import { getWeekStart, toEpochMs } from "@/utils/calendar";
import { calculateTimesheet } from "@/utils/timesheet";
import { calculateWorkedMinutes, type EntryTimes } from "@/utils/workedTime";

const federalRule = { ...overtimeFixture.rules.federal, effectiveFrom: "2026-01-05" };

describe.each(fixture.cases)("$name", ({ timeZone, weekStartDay, now, expected, ...workedTimeCase }) => {
  const entries = workedTimeCase.entries as EntryTimes[];
  const nowMs = toEpochMs(now);
  const weekStarts = new Set(expected.days.map(({ date }) => getWeekStart(date, weekStartDay)));
  const timesheets = [...weekStarts].map((weekStart) => ({
    weekStart,
    ...calculateTimesheet(entries, { timeZone, overtimeRules: [federalRule] }, weekStart, nowMs),
  }));

  test("per entry", () => {
    expect(entries.map((entry) => calculateWorkedMinutes(entry, nowMs))).toEqual(expected.entryMinutes);
  });

  test("per day", () => {
    const workedDays = timesheets.flatMap(({ days }) => days).filter((day) => day.workedMinutes > 0);

    expect(workedDays).toMatchObject(expected.days);
  });

  test("per week", () => {
    expect(timesheets).toMatchObject(expected.weeks);
  });
});

test.each([
  ["the first rule covers a week before its effective date", "2026-09-28", 120],
  ["a later rule does not rewrite an earlier week", "2026-10-05", 120],
  ["a rule applies from the week that starts on its effective date", "2026-10-12", 0],
])("%s", (_name, weekStart, expectedOvertimeMinutes) => {
  const overtimeRules = [
    { ...overtimeFixture.rules.alaska, effectiveFrom: "2026-10-05" },
    { ...federalRule, effectiveFrom: "2026-10-12" },
  ];
  const tenHourEntry = { inAt: `${weekStart}T07:00:00Z`, outAt: `${weekStart}T17:00:00Z`, breaks: [] };

  const timesheet = calculateTimesheet([tenHourEntry], { timeZone: "UTC", overtimeRules }, weekStart, 0);

  expect(timesheet.overtimeMinutes).toBe(expectedOvertimeMinutes);
});

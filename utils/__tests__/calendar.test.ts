import { addCalendarDays, getDayStartMs, getWeekStart, toCalendarDate, toEpochMs } from "@/utils/calendar";

test("an instant after midnight UTC is still the previous day in Chicago", () => {
  expect(toCalendarDate("2026-10-09T04:59:00Z", "America/Chicago")).toBe("2026-10-08");
});

test.each([
  ["2026-11-01", "2026-11-01T05:00:00Z"],
  ["2026-11-02", "2026-11-02T06:00:00Z"],
])("%s starts at %s in Chicago, around the end of daylight saving", (date, expected) => {
  expect(getDayStartMs(date, "America/Chicago")).toBe(toEpochMs(expected));
});

test("adding days crosses the end of a year", () => {
  expect(addCalendarDays("2026-12-28", 7)).toBe("2027-01-04");
});

test.each([
  ["2026-10-05", 1, "2026-10-05"],
  ["2026-10-11", 1, "2026-10-05"],
  ["2026-10-11", 7, "2026-10-11"],
  ["2026-10-06", 3, "2026-09-30"],
])("the week of %s with weekStartDay=%d starts on %s", (date, weekStartDay, expected) => {
  expect(getWeekStart(date, weekStartDay)).toBe(expected);
});

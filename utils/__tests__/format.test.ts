import {
  createDateFormatter,
  formatDecimalHours,
  formatDistance,
  formatDuration,
  formatMoney,
  formatTimeOfDay,
} from "@/utils/format";

const english = createDateFormatter("en", "America/Chicago");
const spanish = createDateFormatter("es", "America/Chicago");

test.each([
  [0, "0 h 00 m"],
  [483, "8 h 03 m"],
  [120850, "2,014 h 10 m"],
  [2550, "42 h 30 m"],
])("formats %d minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test("formats 483 minutes as 8.05 decimal hours", () => {
  expect(formatDecimalHours(483)).toBe("8.05");
});

test.each([
  [400.3, "400\u00a0m"],
  [999.6, "1\u00a0km"],
  [12_340, "12.3\u00a0km"],
])("formats %d meters as %s", (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test("formats cents as dollars with a thousands separator", () => {
  expect(formatMoney(125_000)).toBe("$1,250.00");
});

test("formats a wall-clock time with AM or PM", () => {
  expect(formatTimeOfDay("19:05")).toBe("7:05\u00a0PM");
});

test("shows an instant in the given time zone, without rounding its seconds up", () => {
  expect(english.formatDateTime("2026-10-09T03:58:40Z")).toBe("Oct 8, 10:58\u00a0PM");
});

test.each(["Pacific/Honolulu", "Pacific/Auckland"])("shows a calendar date as the same day in %s", (timeZone) => {
  expect(createDateFormatter("en", timeZone).formatLongDate("2026-10-08")).toBe("Thursday, October 8");
});

test("puts the day before the month in Spanish", () => {
  expect(spanish.formatLongDate("2026-10-08")).toBe("Jueves, 8 de octubre");
});

test.each([
  ["Oct 5 – 11", english, "2026-10-05", "2026-10-11"],
  ["Oct 5", english, "2026-10-05", "2026-10-05"],
  ["Sep 28 – Oct 4", english, "2026-09-28", "2026-10-04"],
  ["5 – 11 oct", spanish, "2026-10-05", "2026-10-11"],
  ["28 sep – 4 oct", spanish, "2026-09-28", "2026-10-04"],
])("formats a date range as %s", (expected, formatter, start, end) => {
  expect(formatter.formatDateRange(start, end)).toBe(expected);
});

test("describes an instant's age in the given language", () => {
  expect(spanish.formatRelativeTime("2026-10-08T12:00:00Z", "2026-10-08T12:05:40Z")).toBe("hace 5 minutos");
});

test("never describes an age in the future tense", () => {
  expect(english.formatRelativeTime("2026-10-08T12:00:13Z", "2026-10-08T12:00:00Z")).toBe("less than a minute ago");
});

import { listMatchingInstants, toWallClockTime } from "@/utils/wallClock";

test.each([
  ["an ordinary time", "America/Chicago", "2026-10-08", "07:00", ["2026-10-08T12:00Z"]],
  ["the first skipped minute", "America/Chicago", "2026-03-08", "02:00", []],
  ["the minute after the skipped hour", "America/Chicago", "2026-03-08", "03:00", ["2026-03-08T08:00Z"]],
  ["a repeated time", "America/Chicago", "2026-11-01", "01:30", ["2026-11-01T06:30Z", "2026-11-01T07:30Z"]],
  ["the minute after the repeated hour", "America/Chicago", "2026-11-01", "02:00", ["2026-11-01T08:00Z"]],
  ["a zone with no daylight saving", "America/Phoenix", "2026-11-01", "01:30", ["2026-11-01T08:30Z"]],
  ["a half-hour change", "Australia/Lord_Howe", "2026-04-05", "01:45", ["2026-04-04T14:45Z", "2026-04-04T15:15Z"]],
])("listMatchingInstants handles %s", (_name, timeZone, date, time, expectedInstants) => {
  expect(listMatchingInstants(date, time, timeZone)).toEqual(expectedInstants.map((instant) => new Date(instant)));
});

test.each([
  ["2026-11-01T06:30:40Z", { date: "2026-11-01", time: "01:30", occurrence: 0 }],
  ["2026-11-01T07:30:40Z", { date: "2026-11-01", time: "01:30", occurrence: 1 }],
  ["2026-11-02T03:05:00Z", { date: "2026-11-01", time: "21:05", occurrence: null }],
])("toWallClockTime converts %s", (instant, expected) => {
  expect(toWallClockTime(instant, "America/Chicago")).toEqual(expected);
});

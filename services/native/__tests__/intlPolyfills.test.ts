import { tzOffset } from "@date-fns/tz";

import { listWeekdayOptions } from "@/utils/weekdays";

beforeAll(() => {
  // Hermes lacks these methods, which makes FormatJS replace both constructors.
  Reflect.deleteProperty(Intl.DateTimeFormat.prototype, "formatRange");
  Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatRange");
  jest.requireActual("@/services/native/intlPolyfills");
});

test("the date format is replaced on an engine like Hermes", () => {
  expect(Intl.DateTimeFormat).toHaveProperty("polyfilled", true);
});

test.each([
  ["en", "Monday"],
  ["es", "lunes"],
])("weekdays are named in language=%s", (language, expectedLabel) => {
  expect(listWeekdayOptions(language)[0]?.label).toBe(expectedLabel);
});

test.each([
  ["America/Denver", "2026-11-01T07:59:00Z", -360],
  ["America/Denver", "2026-11-01T08:00:00Z", -420],
  ["Asia/Kolkata", "2026-11-01T08:00:00Z", 330],
])("the offset of %s at %s is %i minutes", (timeZone, instant, expectedMinutes) => {
  expect(tzOffset(timeZone, new Date(instant))).toBe(expectedMinutes);
});

const REAL_TIMER_APIS = [
  "setTimeout",
  "clearTimeout",
  "setInterval",
  "clearInterval",
  "setImmediate",
  "clearImmediate",
  "requestAnimationFrame",
  "cancelAnimationFrame",
  "nextTick",
  "queueMicrotask",
  "performance",
  "hrtime",
] as const;

/** Sets `Date` to `instant` and lets it run on from there. Timers stay real. */
export function setSystemTime(instant: string): void {
  jest.useFakeTimers({ now: Date.parse(instant), advanceTimers: true, doNotFake: [...REAL_TIMER_APIS] });
}

/** Returns the instant of `time` on a day of October 2026 in the test company's zone. The 5th is a Monday. */
export function createInstant(dayOfMonth: number, time: string): string {
  return new Date(`2026-10-${String(dayOfMonth).padStart(2, "0")}T${time}-05:00`).toISOString();
}

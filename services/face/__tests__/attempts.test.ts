import { minutesToMilliseconds } from "date-fns";

import { addMismatch, getRemainingBlockMinutes } from "@/services/face/attempts";

const NOW_MS = Date.parse("2026-10-08T12:00:00Z");

test("the second mismatch does not block", () => {
  expect(addMismatch({ mismatchCount: 1, blockedAtMs: null }, NOW_MS)).toEqual({ mismatchCount: 2, blockedAtMs: null });
});

test("the third mismatch starts a block and a new count", () => {
  expect(addMismatch({ mismatchCount: 2, blockedAtMs: null }, NOW_MS)).toEqual({
    mismatchCount: 0,
    blockedAtMs: NOW_MS,
  });
});

test.each([
  [0, 10],
  [9.5, 1],
  [10, 0],
  [-0.1, 10],
  [-600, 0],
])("%d minutes after a block, %d minutes remain", (elapsedMinutes, expected) => {
  const nowMs = NOW_MS + minutesToMilliseconds(elapsedMinutes);

  expect(getRemainingBlockMinutes({ mismatchCount: 0, blockedAtMs: NOW_MS }, nowMs)).toBe(expected);
});

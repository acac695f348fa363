const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Doubles with each failure. The jitter keeps a whole crew from retrying at the same moment after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 + Math.random() / 2);
}

import { minutesToMilliseconds } from "date-fns";

export const MAX_ATTEMPT_COUNT = 3;
const BLOCK_DURATION_MS = minutesToMilliseconds(10);

/** One worker's failed face checks on this phone. */
export interface AttemptRecord {
  /** Mismatches since the last match or block. */
  mismatchCount: number;
  blockedAtMs: number | null;
}

export const EMPTY_ATTEMPT_RECORD: AttemptRecord = { mismatchCount: 0, blockedAtMs: null };

/** Counts one mismatch. The last allowed one starts a block and a new count. */
export function addMismatch(record: AttemptRecord, nowMs: number): AttemptRecord {
  const mismatchCount = record.mismatchCount + 1;
  return mismatchCount < MAX_ATTEMPT_COUNT
    ? { mismatchCount, blockedAtMs: null }
    : { mismatchCount: 0, blockedAtMs: nowMs };
}

/** Returns the rest of the block, rounded up, or 0 when there is none. */
export function getRemainingBlockMinutes({ blockedAtMs }: AttemptRecord, nowMs: number): number {
  if (blockedAtMs === null) return 0;

  // The absolute value keeps a clock that was corrected backward from blocking a worker for hours.
  const remainingMs = BLOCK_DURATION_MS - Math.abs(nowMs - blockedAtMs);
  return Math.max(0, Math.ceil(remainingMs / minutesToMilliseconds(1)));
}

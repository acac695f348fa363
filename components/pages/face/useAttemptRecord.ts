import { useCallback, useSyncExternalStore } from "react";

import { type AttemptRecord, EMPTY_ATTEMPT_RECORD, getRemainingBlockMinutes } from "@/services/face/attempts";
import { useUserRecord } from "@/services/storage/userRecords";

const BLOCK_POLL_INTERVAL_MS = 1000;

/** Each worker has a separate record, because a foreman's phone checks a whole crew. */
export function useAttemptRecord(
  userId: string,
): [AttemptRecord, (record: AttemptRecord | undefined) => Promise<void>] {
  const [record = EMPTY_ATTEMPT_RECORD, saveRecord] = useUserRecord<AttemptRecord>(`faceAttempts.${userId}.v1`);
  return [record, saveRecord];
}

/** Return the minutes until `userId` may try the face check again, or 0 when they are not blocked. */
export function useFaceBlock(userId: string): number {
  const [record] = useAttemptRecord(userId);
  const hasBlock = record.blockedAtMs !== null;
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = hasBlock ? setInterval(listener, BLOCK_POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [hasBlock],
  );
  return useSyncExternalStore(subscribeToClock, () => getRemainingBlockMinutes(record, Date.now()));
}

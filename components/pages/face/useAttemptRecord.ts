import { type AttemptRecord, EMPTY_ATTEMPT_RECORD, getRemainingBlockMinutes } from "@/services/face/attempts";
import { useUserRecord } from "@/services/storage/userRecords";
import { useTimeSelector } from "@/services/useNow";

/** Each worker has a separate record, because a foreman's phone checks a whole crew. */
export function useAttemptRecord(
  userId: string,
): [AttemptRecord, (record: AttemptRecord | undefined) => Promise<void>] {
  const [record = EMPTY_ATTEMPT_RECORD, saveRecord] = useUserRecord<AttemptRecord>(`faceAttempts.${userId}.v1`);
  return [record, saveRecord];
}

/** Returns the minutes until `userId` may try the face check again, or 0 when they are not blocked. */
export function useFaceBlock(userId: string): number {
  const [record] = useAttemptRecord(userId);
  return useTimeSelector((nowMs) => getRemainingBlockMinutes(record, nowMs));
}

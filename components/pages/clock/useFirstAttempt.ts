import { millisecondsInHour } from "date-fns/constants";

import { useUserRecord } from "@/services/storage/userRecords";
import { useTimeSelector } from "@/services/useNow";
import { toEpochMs } from "@/utils/calendar";

/** An older attempt no longer says when the worker arrived or left. */
const ATTEMPT_LIFETIME_MS = 2 * millisecondsInHour;

export interface FirstAttempt {
  attemptedAt: string;
  isHelpRequested: boolean;
}

/**
 * Stores the first attempt at the next punch, which is the time that "Ask my foreman" reports. It survives a
 * restart, since granting a permission can end the process, and lapses when `clockStateKey` changes.
 */
export function useFirstAttempt(
  clockStateKey: string,
): [FirstAttempt | undefined, (attempt: FirstAttempt) => Promise<void>] {
  const [record, saveRecord] = useUserRecord<FirstAttempt & { clockStateKey: string }>("firstAttempt.v1");
  const isCurrent = useTimeSelector(
    (nowMs) => record?.clockStateKey === clockStateKey && nowMs - toEpochMs(record.attemptedAt) < ATTEMPT_LIFETIME_MS,
  );

  return [isCurrent ? record : undefined, (attempt) => saveRecord({ ...attempt, clockStateKey })];
}

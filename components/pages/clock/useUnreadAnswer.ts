import { type CorrectionRequest, useGetOwnCorrectionRequestsQuery } from "@/components/pages/hours";
import { useDependencies } from "@/services/dependencies";
import { useCompany, useCurrentUser } from "@/services/session";
import { useUserRecord } from "@/services/storage/userRecords";
import { useToday } from "@/services/useNow";
import { addCalendarDays, toCalendarDate } from "@/utils/calendar";

/** Only the phone records what was read, so without a limit a new phone would show every earlier answer. */
const MAX_ANSWER_AGE_DAYS = 14;

interface UnreadAnswer {
  request: CorrectionRequest | undefined;
  markAnswerRead: () => void;
}

/** Returns the user's newest correction request whose answer has not been read on this phone. */
export function useUnreadAnswer(): UnreadAnswer {
  const { crashReporter } = useDependencies();
  const { timeZone } = useCompany();
  const minDate = addCalendarDays(useToday(), -MAX_ANSWER_AGE_DAYS);
  const { data: requests = [] } = useGetOwnCorrectionRequestsQuery({ userId: useCurrentUser().id });
  const [readIds = [], saveReadIds] = useUserRecord<string[]>("readCorrectionRequestIds.v1");

  const request = requests.find(
    ({ id, resolvedAt }) =>
      resolvedAt !== null && toCalendarDate(resolvedAt, timeZone) >= minDate && !readIds.includes(id),
  );

  function markAnswerRead() {
    if (request !== undefined) {
      saveReadIds([...readIds, request.id]).catch(crashReporter.recordError);
    }
  }

  return { request, markAnswerRead };
}

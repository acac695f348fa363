import { minutesInHour } from "date-fns/constants";

import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import { useGetClockedTimeQuery } from "../services/api";
import { getLaborHours, type LaborLine, type TicketContent } from "../ticket";

export function useClockedTime({ projectId, date, lines }: TicketContent) {
  const isForeman = hasRole(useCurrentUser(), "foreman");
  const query = useGetClockedTimeQuery({ projectId, date }, { skip: !isForeman || projectId === "" });

  /** Whether verified time covers all of the worker's hours on the ticket; undefined when the phone cannot tell. */
  function isCovered({ userId }: LaborLine): boolean | undefined {
    if (query.currentData === undefined) {
      return undefined;
    }
    const verifiedMinutes = query.currentData.find(({ worker }) => worker.userId === userId)?.verifiedMinutes ?? 0;
    const billedHours = getLaborHours(lines.filter((line) => line.kind === "labor" && line.userId === userId));
    if (verifiedMinutes >= billedHours * minutesInHour) {
      return true;
    }
    // A stale result lacks the time worked since.
    return query.isError ? undefined : false;
  }

  return { query, isCovered };
}

import { minutesInHour } from "date-fns/constants";

import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { sumBy } from "@/utils/sum";

import { type ClockedTime, useGetClockedTimeQuery } from "../services/api";
import { getLaborHours, type LaborLine, type TicketContent, type TicketLine } from "../ticket";
import { useRecentTickets } from "../useTicketQuery";

function getBilledMinutes(lines: TicketLine[], userId: string): number {
  return getLaborHours(lines.filter((line) => line.kind === "labor" && line.userId === userId)) * minutesInHour;
}

export function useClockedTime({ id, projectId, date, lines }: TicketContent & { id: string }) {
  const isForeman = hasRole(useCurrentUser(), "foreman");
  const query = useGetClockedTimeQuery({ projectId, date }, { skip: !isForeman || projectId === "" });
  const queuedTickets = [...useRecentTickets().ticketsById.values()].filter((ticket) => ticket.hasPendingChange);

  /** The server's claims on a worker's time, in order of precedence, as they will be once the queue has synced. */
  function listClaims({ worker, claims }: ClockedTime): ClockedTime["claims"] {
    const queuedClaims = queuedTickets.map((ticket) => {
      const isBilled = ticket.projectId === projectId && ticket.date === date && ticket.status !== "voided";
      return { ticketId: ticket.id, minutes: isBilled ? getBilledMinutes(ticket.lines, worker.userId) : 0 };
    });
    return [...new Map([...claims, ...queuedClaims].map((claim) => [claim.ticketId, claim])).values()];
  }

  function getMinutesOnOtherTickets(clockedTime: ClockedTime): number {
    return sumBy(listClaims(clockedTime), ({ ticketId, minutes }) => (ticketId === id ? 0 : minutes));
  }

  function getAvailableMinutes(clockedTime: ClockedTime): number {
    const claims = listClaims(clockedTime);
    const ownIndex = claims.findIndex(({ ticketId }) => ticketId === id);
    const earlierClaims = ownIndex === -1 ? claims : claims.slice(0, ownIndex);
    return clockedTime.verifiedMinutes - sumBy(earlierClaims, ({ minutes }) => minutes);
  }

  /** Whether verified time covers the worker's hours on this and earlier tickets; undefined when it is unknown. */
  function isCovered({ userId }: LaborLine): boolean | undefined {
    if (query.currentData === undefined) {
      return undefined;
    }
    const clockedTime = query.currentData.find(({ worker }) => worker.userId === userId);
    if (clockedTime && getAvailableMinutes(clockedTime) >= getBilledMinutes(lines, userId)) {
      return true;
    }
    // A stale result lacks the time worked since.
    return query.isError ? undefined : false;
  }

  return { query, isCovered, getMinutesOnOtherTickets };
}

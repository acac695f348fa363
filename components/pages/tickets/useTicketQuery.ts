import { useMemo } from "react";

import { isAccessDenied } from "@/services/api/errors";
import { useAppSelector } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { selectQueueRecords } from "@/services/sync";

import { applyQueue } from "./queuedTickets";
import { useGetRecentTicketsQuery, useGetTicketQuery } from "./services/api";

/** Reads a ticket from the recent tickets and the queue, and requests it only when it is in neither. */
export function useTicketQuery(ticketId: string, { isNew = false } = {}) {
  const userId = useCurrentUser().id;
  const records = useAppSelector(selectQueueRecords);
  const recentQuery = useGetRecentTicketsQuery();
  const recentTicket = useMemo(
    () => applyQueue(recentQuery.data ?? [], records, userId).get(ticketId),
    [recentQuery.data, records, ticketId, userId],
  );

  const isRequested = recentTicket === undefined && !isNew;
  const ticketQuery = useGetTicketQuery(ticketId, { skip: !isRequested });
  const serverTicket = isAccessDenied(ticketQuery.error) ? undefined : ticketQuery.currentData;
  const requestedTicket = useMemo(
    () => serverTicket && applyQueue([serverTicket], records, userId).get(serverTicket.id),
    [records, serverTicket, userId],
  );

  return isRequested ? { ...ticketQuery, currentData: requestedTicket } : { ...recentQuery, currentData: recentTicket };
}

import { useMemo } from "react";

import { isAccessDenied } from "@/services/api/errors";
import { useAppSelector } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { selectQueueRecords } from "@/services/sync";

import { applyQueuedTickets } from "./queuedTickets";
import { useGetRecentTicketsQuery, useGetTicketQuery } from "./services/api";

/** The tickets that the phone keeps for offline use, with its queued changes. */
export function useRecentTickets() {
  const userId = useCurrentUser().id;
  const records = useAppSelector(selectQueueRecords);
  const query = useGetRecentTicketsQuery();
  const ticketsById = useMemo(
    () => applyQueuedTickets(query.data ?? [], records, userId),
    [query.data, records, userId],
  );
  return { query, ticketsById };
}

/** Reads a ticket from the recent tickets and the queue, and requests it only when it is in neither. */
export function useTicketQuery(ticketId: string, { isNew = false } = {}) {
  const userId = useCurrentUser().id;
  const records = useAppSelector(selectQueueRecords);
  const { query: recentQuery, ticketsById } = useRecentTickets();
  const recentTicket = ticketsById.get(ticketId);

  const isRequested = recentTicket === undefined && !isNew;
  const ticketQuery = useGetTicketQuery(ticketId, { skip: !isRequested });
  const serverTicket = isAccessDenied(ticketQuery.error) ? undefined : ticketQuery.currentData;
  const requestedTicket = useMemo(
    () => serverTicket && applyQueuedTickets([serverTicket], records, userId).get(serverTicket.id),
    [records, serverTicket, userId],
  );

  return isRequested ? { ...ticketQuery, currentData: requestedTicket } : { ...recentQuery, currentData: recentTicket };
}

import { useAppSelector } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { selectQueueRecords } from "@/services/sync";

import { applyQueuedTickets } from "../queuedTickets";
import { type TicketFilter, useGetRecentTicketsQuery, useGetTicketsInfiniteQuery } from "../services/api";
import { isLocked, pickContent, type LocalTicket } from "../ticket";
import { hasUnsavedChange, selectTicketDrafts } from "../ticketDrafts";

export type ListedTicket = LocalTicket & { isUnsaved?: boolean };

/** The server's pages, merged with the recent tickets, the queue and the editor's unsaved drafts. Newest first. */
export function useTicketListQuery(filter: TicketFilter) {
  const userId = useCurrentUser().id;
  const records = useAppSelector(selectQueueRecords);
  const drafts = useAppSelector(selectTicketDrafts);
  const recentQuery = useGetRecentTicketsQuery();
  const query = useGetTicketsInfiniteQuery(filter);

  const pagedTickets = query.currentData?.pages.flatMap((page) => page.results) ?? [];
  const serverTickets = [...pagedTickets, ...(recentQuery.data ?? [])];
  const ticketsById: Map<string, ListedTicket> = applyQueuedTickets(serverTickets, records, userId);
  for (const { id, values, updatedAt } of drafts.filter((draft) => hasUnsavedChange(draft.values))) {
    const content = pickContent(values);
    const ticket: LocalTicket = ticketsById.get(id) ?? { ...content, id, status: "draft", createdAt: updatedAt };
    ticketsById.set(id, { ...ticket, ...(isLocked(ticket) ? {} : content), isUnsaved: true });
  }

  const results = [...ticketsById.values()]
    .filter(({ projectId }) => filter.projectId === undefined || projectId === filter.projectId)
    .filter(({ status }) => filter.status === undefined || status === filter.status)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  return {
    ...query,
    currentData: query.currentData !== undefined || results.length > 0 ? { pages: [{ results }] } : undefined,
    fulfilledTimeStamp: query.fulfilledTimeStamp ?? recentQuery.fulfilledTimeStamp,
    refetch: () => Promise.all([query.refetch(), recentQuery.refetch()]),
  };
}

import { usePdfSharing } from "@/components/pages/fieldRecords";

import type { Ticket } from "./ticket";
import { getTicketTitle } from "./ticketLabels";

export function useTicketSharing(ticket: Ticket | undefined) {
  return usePdfSharing({ url: `/tickets/${ticket?.id}/pdf`, title: getTicketTitle(ticket?.number) });
}

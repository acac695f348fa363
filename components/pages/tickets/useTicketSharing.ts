import { usePdfSharing } from "@/components/pages/fieldRecords";

import type { LocalTicket } from "./ticket";
import { formatTicketTitle } from "./ticketLabels";

export function useTicketSharing(ticket: LocalTicket | undefined) {
  return usePdfSharing({ url: `/tickets/${ticket?.id}/pdf`, title: formatTicketTitle(ticket?.number) });
}

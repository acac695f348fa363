import { t } from "i18next";

import { useDateFormatter } from "@/services/useDateFormatter";
import { useProject } from "@/services/useProjects";
import { joinLabels } from "@/utils/labels";

import type { LocalTicket } from "./ticket";

export function formatTicketTitle(number: number | undefined): string {
  return number === undefined ? t("tickets.new") : t("tickets.numbered", { number });
}

/** "Oak Street · Oct 8". The date wraps as a unit. */
export function useTicketSubtitle(ticket: LocalTicket | undefined): string | undefined {
  const { formatShortDate } = useDateFormatter();
  const project = useProject(ticket?.projectId);
  return ticket && joinLabels(project?.name, formatShortDate(ticket.date).replaceAll(" ", "\u00a0"));
}

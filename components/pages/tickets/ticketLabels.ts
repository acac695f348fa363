import { t } from "i18next";

import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import type { Project } from "@/services/api/types";
import { useDateFormatter } from "@/services/useDateFormatter";
import { joinLabels } from "@/utils/labels";

import type { Ticket } from "./ticket";

export function getTicketTitle(number: number | undefined): string {
  return number === undefined ? t("tickets.new") : t("tickets.numbered", { number });
}

export function useProject(projectId: string | undefined): Project | undefined {
  return useGetProjectsQuery().data?.find(({ id }) => id === projectId);
}

/** "Oak Street · Oct 8" */
export function useTicketSubtitle(ticket: Ticket | undefined): string | undefined {
  const { formatShortDate } = useDateFormatter();
  const project = useProject(ticket?.projectId);
  return ticket && joinLabels(project?.name, formatShortDate(ticket.date));
}

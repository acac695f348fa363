import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, FilterChips, type Option } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";

import type { TicketStatus } from "../ticket";
import { TicketCard } from "./TicketCard";
import { useTicketListQuery } from "./useTicketListQuery";

const STATUSES: TicketStatus[] = ["draft", "submitted", "signed", "approved", "rejected", "voided"];

type TicketListProps = {
  /** Omitted for all projects. */
  projectId?: string;
};

export function TicketList({ projectId }: TicketListProps) {
  const { t } = useTranslation();
  const isForeman = hasRole(useCurrentUser(), "foreman");
  const today = useToday();
  const { data: projects } = useGetProjectsQuery();
  const [status, setStatus] = useState<TicketStatus | null>(null);
  const query = useTicketListQuery({ projectId, status: status ?? undefined });

  const statusOptions: Option<TicketStatus | null>[] = [
    { value: null, label: t("reports.allStatuses") },
    ...STATUSES.map((value) => ({ value, label: t(`tickets.statuses.${value}`) })),
  ];
  const audience = isForeman ? "foreman" : "worker";
  const emptyText = t(`tickets.list.empty.${status === null ? audience : "filtered"}`, { returnObjects: true });

  return (
    <>
      {isForeman && <FilterChips options={statusOptions} value={status} onChange={setStatus} />}
      <PaginatedList
        query={query}
        variant="cards"
        getKey={({ id }) => id}
        renderItem={(ticket) => (
          <TicketCard
            ticket={ticket}
            isToday={ticket.date === today}
            projectName={projectId ? undefined : projects?.find(({ id }) => id === ticket.projectId)?.name}
          />
        )}
        emptyState={<EmptyState icon="file-signature" {...emptyText} />}
      />
    </>
  );
}

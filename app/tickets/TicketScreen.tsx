import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryContent, ScreenContainer } from "@/components/layout";
import { NoProjectScreen } from "@/components/pages/fieldRecords";
import {
  isEditable,
  selectHasUnsavedChange,
  TicketActions,
  TicketDetails,
  TicketEditor,
  useTicketQuery,
  useTicketSubtitle,
} from "@/components/pages/tickets";
import type { RootScreenProps } from "@/constants/routes";
import { isAccessDenied } from "@/services/api/errors";
import { useAppSelector } from "@/services/redux/hooks";
import { useActiveProjects } from "@/services/useProjects";

export function TicketScreen({ route }: RootScreenProps<"Ticket">) {
  const { ticketId, isNew, projectId } = route.params;
  const { t } = useTranslation();
  const query = useTicketQuery(ticketId, { isNew });
  const ticket = query.currentData;
  const subtitle = useTicketSubtitle(ticket);
  const hasUnsavedChange = useAppSelector((state) => selectHasUnsavedChange(state, ticketId));
  const hasActiveProject = useActiveProjects().length > 0;
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (isNew && !ticket && !hasUnsavedChange && !hasActiveProject) {
    return <NoProjectScreen title={t("tickets.new")} />;
  }
  // Unsaved input stays reachable even after another phone has signed the ticket.
  if (hasUnsavedChange || (ticket ? isEditable(ticket) : isNew)) {
    return (
      <TicketEditor
        key={ticketId}
        ticketId={ticketId}
        ticket={ticket}
        projectId={projectId}
        isAccessDenied={isAccessDenied(query.error)}
      />
    );
  }
  return (
    <ScreenContainer
      title={ticket?.number ? t("tickets.numbered", { number: ticket.number }) : t("tickets.title")}
      subtitle={subtitle}
      headerAction={
        ticket && { icon: "ellipsis", label: t("tickets.details.actions"), onPress: () => setIsMenuVisible(true) }
      }
      footer={
        ticket && (
          <TicketActions ticket={ticket} isMenuVisible={isMenuVisible} onCloseMenu={() => setIsMenuVisible(false)} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>{(lockedTicket) => <TicketDetails ticket={lockedTicket} />}</QueryContent>
    </ScreenContainer>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/common";
import { RecordCard } from "@/components/pages/fieldRecords";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatMoney } from "@/utils/format";
import { joinLabels } from "@/utils/labels";

import { getLaborHours, getTotalCents } from "../ticket";
import { formatTicketTitle } from "../ticketLabels";
import { TicketStatusChip } from "../TicketStatusChip";
import type { ListedTicket } from "./useTicketListQuery";

type TicketCardProps = { ticket: ListedTicket; isToday: boolean; projectName?: string };

export function TicketCard({ ticket, isToday, projectName }: TicketCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter();
  const laborHours = getLaborHours(ticket.lines);
  const routeParams = ticket.number === undefined ? { ticketId: ticket.id, isNew: true } : { ticketId: ticket.id };

  return (
    <RecordCard
      title={formatTicketTitle(ticket.number)}
      chip={<TicketStatusChip status={ticket.status} />}
      description={ticket.description}
      projectName={projectName}
      caption={joinLabels(
        isToday ? t("common.today") : formatShortDate(ticket.date),
        laborHours > 0 && t("tickets.laborHours", { count: laborHours }),
      )}
      isUnsaved={ticket.isUnsaved}
      isPending={ticket.hasPendingChange}
      isRejected={ticket.hasRejectedChange}
      onPress={() => navigation.navigate("Ticket", routeParams)}
    >
      <Text variant="bodyBold">{formatMoney(getTotalCents(ticket.lines))}</Text>
    </RecordCard>
  );
}

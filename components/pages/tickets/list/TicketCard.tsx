import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, StatusChip, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatMoney } from "@/utils/format";

import { getLaborHours, getTotalCents } from "../ticket";
import { getTicketTitle } from "../ticketLabels";
import { TicketStatusChip } from "../TicketStatusChip";
import type { ListedTicket } from "./useTicketListQuery";

type TicketCardProps = { ticket: ListedTicket; isToday: boolean; projectName?: string };

export function TicketCard({ ticket, isToday, projectName }: TicketCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter();
  const laborHours = getLaborHours(ticket.lines);
  const routeParams = ticket.number === undefined ? { ticketId: ticket.id, isNew: true } : { ticketId: ticket.id };
  const facts = [
    isToday ? t("tickets.list.today") : formatShortDate(ticket.date),
    laborHours > 0 && t("tickets.laborHours", { count: laborHours }),
  ];

  return (
    <Card style={styles.card} onPress={() => navigation.navigate("Ticket", routeParams)}>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={styles.title}>
          {getTicketTitle(ticket.number)}
        </Text>
        <TicketStatusChip status={ticket.status} />
      </View>
      {ticket.description !== "" && <Text numberOfLines={2}>{ticket.description}</Text>}
      <View style={styles.row}>
        <View style={styles.facts}>
          {projectName !== undefined && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {projectName}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <Text variant="bodyBold">{formatMoney(getTotalCents(ticket.lines))}</Text>
      </View>
      {(ticket.isUnsaved || ticket.hasPendingChange) && (
        <View style={styles.row}>
          {ticket.isUnsaved && <StatusChip label={t("tickets.list.unsaved")} tone="warning" icon="pen" />}
          {ticket.hasPendingChange && (
            <StatusChip label={t("sync.statuses.pending")} tone="warning" icon="cloud-arrow-up" />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.sm },
  title: { flexGrow: 1 },
  facts: { flex: 1 },
});

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, ListRow, Text } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import type { Schemas } from "@/services/api/types";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatMoney } from "@/utils/format";

import { PeriodScreen } from "./PeriodScreen";
import { type Period, useGetBilledTicketsInfiniteQuery } from "../services/api";

export function BilledTicketList(period: Period) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter();
  const query = useGetBilledTicketsInfiniteQuery(period);

  return (
    <PeriodScreen title={t("analytics.billed.title")} period={period}>
      <PaginatedList<Schemas["BilledTicket"]>
        query={query}
        getKey={({ id }) => id}
        renderItem={({ id, number, date, description, grandTotalCents }) => (
          <ListRow
            title={t("analytics.billed.ticket", { number, date: formatShortDate(date) })}
            subtitle={description}
            trailing={<Text variant="bodyBold">{formatMoney(grandTotalCents)}</Text>}
            onPress={() => navigation.navigate("Ticket", { ticketId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-signature"
            title={t("analytics.billed.empty.title")}
            message={t("analytics.billed.empty.message")}
          />
        }
      />
    </PeriodScreen>
  );
}

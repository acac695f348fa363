import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, ListRow, StatusChip } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import type { Schemas } from "@/services/api/types";
import { useDateFormatter } from "@/services/useDateFormatter";

import { PeriodScreen } from "./PeriodScreen";
import { type Period, useGetLateArrivalsInfiniteQuery } from "../services/api";

export function LateArrivalList(period: Period) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate, formatTime } = useDateFormatter();
  const query = useGetLateArrivalsInfiniteQuery(period);

  return (
    <PeriodScreen title={t("analytics.late.title")} period={period}>
      <PaginatedList<Schemas["LateArrival"]>
        query={query}
        getKey={({ entryId }) => entryId}
        getSectionTitle={({ inAt }) => formatLongDate(inAt)}
        renderItem={({ entryId, userName, inAt, lateMinutes }) => (
          <ListRow
            title={userName}
            subtitle={formatTime(inAt)}
            trailing={<StatusChip tone="warning" label={t("analytics.late.minutes", { lateMinutes })} />}
            onPress={() => navigation.navigate("TimeEntry", { entryId })}
          />
        )}
        emptyState={<EmptyState icon="circle-check" tone="success" title={t("analytics.late.empty")} />}
      />
    </PeriodScreen>
  );
}

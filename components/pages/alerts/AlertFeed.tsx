import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import { useDayHeadingFormatter } from "@/services/useDayHeadingFormatter";

import { AlertRow } from "./AlertRow";
import { type Alert, useGetAlertsInfiniteQuery } from "./services/api";
import { useOpenAlert } from "./useOpenAlert";

export function AlertFeed() {
  const { t } = useTranslation();
  const formatDayHeading = useDayHeadingFormatter();
  const query = useGetAlertsInfiniteQuery();
  const openAlert = useOpenAlert();

  return (
    <PaginatedList<Alert>
      query={query}
      getKey={(alert) => alert.id}
      getSectionTitle={(alert) => formatDayHeading(alert.createdAt)}
      renderItem={(alert) => <AlertRow alert={alert} onPress={() => openAlert(alert)} />}
      emptyState={<EmptyState icon="bell" title={t("alerts.empty.title")} message={t("alerts.empty.message")} />}
    />
  );
}

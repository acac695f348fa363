import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import { useCompany } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useToday } from "@/services/useNow";
import { addCalendarDays, toCalendarDate } from "@/utils/calendar";

import { AlertRow } from "./AlertRow";
import { type Alert, useGetAlertsInfiniteQuery } from "./services/api";
import { useOpenAlert } from "./useOpenAlert";

export function AlertFeed() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { formatLongDate } = useDateFormatter();
  const today = useToday();
  const query = useGetAlertsInfiniteQuery();
  const openAlert = useOpenAlert();

  function getDayHeading({ createdAt }: Alert): string {
    const relativeDayNames = { [today]: t("alerts.today"), [addCalendarDays(today, -1)]: t("alerts.yesterday") };
    return relativeDayNames[toCalendarDate(createdAt, timeZone)] ?? formatLongDate(createdAt);
  }

  return (
    <PaginatedList
      query={query}
      getKey={(alert) => alert.id}
      getSectionTitle={getDayHeading}
      renderItem={(alert) => <AlertRow alert={alert} onPress={() => openAlert(alert)} />}
      emptyState={<EmptyState icon="bell" title={t("alerts.empty.title")} message={t("alerts.empty.message")} />}
    />
  );
}

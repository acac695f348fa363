import { useTranslation } from "react-i18next";

import { showErrorToast } from "@/components/layout";

import { useGetUnreadAlertsQuery, useMarkAllAlertsReadMutation } from "./services/api";

/** Returns the feed's header action, or undefined while nothing is unread. */
export function useMarkAllReadAction() {
  const { t } = useTranslation();
  const { data } = useGetUnreadAlertsQuery();
  const [markAllAlertsRead] = useMarkAllAlertsReadMutation();

  async function markAllRead() {
    const { error } = await markAllAlertsRead();
    if (error) {
      showErrorToast(error);
    }
  }

  if (!data?.unreadCount) {
    return undefined;
  }
  return { icon: "check-double", label: t("alerts.markAllRead"), onPress: markAllRead } as const;
}

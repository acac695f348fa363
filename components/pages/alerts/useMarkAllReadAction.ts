import { useTranslation } from "react-i18next";

import { showToast } from "@/components/common";
import { getErrorMessage } from "@/services/i18n";

import { useGetUnreadAlertsQuery, useMarkAllAlertsReadMutation } from "./services/api";

/** Returns the feed's header action, or undefined while nothing is unread. */
export function useMarkAllReadAction() {
  const { t } = useTranslation();
  const { data } = useGetUnreadAlertsQuery();
  const [markAllAlertsRead] = useMarkAllAlertsReadMutation();

  async function markAllRead() {
    const { error } = await markAllAlertsRead();
    if (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  if (!data?.unreadCount) {
    return undefined;
  }
  return { icon: "check-double", label: t("alerts.markAllRead"), onPress: markAllRead } as const;
}

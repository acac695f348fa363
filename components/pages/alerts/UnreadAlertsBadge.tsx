import { CountBadge } from "@/components/common";

import { useGetUnreadAlertsQuery } from "./services/api";

export function UnreadAlertsBadge() {
  const { data } = useGetUnreadAlertsQuery();
  return <CountBadge count={data?.unreadCount ?? 0} />;
}

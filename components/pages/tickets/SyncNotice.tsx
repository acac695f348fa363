import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";

import type { LocalTicket } from "./ticket";

type SyncNoticeProps = { ticket: LocalTicket };

export function SyncNotice({ ticket }: SyncNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSyncQueue = () => navigation.navigate("SyncQueue");

  if (ticket.hasRejectedChange) {
    return <Notice tone="danger" message={t("tickets.sync.rejected")} onPress={openSyncQueue} />;
  }
  if (ticket.hasPendingChange) {
    return <Notice tone="warning" icon="cloud-arrow-up" message={t("tickets.sync.pending")} onPress={openSyncQueue} />;
  }
  return null;
}

import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { flushSyncQueue, selectPendingCount } from "@/services/sync";

type PendingItemsNoticeProps = {
  message: string;
};

export function PendingItemsNotice({ message }: PendingItemsNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectPendingCount);

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-arrow-up"
      title={t("auth.pendingItems", { count })}
      message={message}
      actionIcon="rotate-right"
      onPress={() => dispatch(flushSyncQueue())}
    />
  );
}

import { useTranslation } from "react-i18next";

import { ScreenContainer } from "@/components/layout";
import { SyncNowButton, SyncQueueList } from "@/components/pages/sync";
import { useAppSelector } from "@/services/redux/hooks";
import { selectPendingCount, selectRejectedCount } from "@/services/sync";

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const hasRecords = useAppSelector((state) => selectPendingCount(state) + selectRejectedCount(state) > 0);

  return (
    <ScreenContainer title={t("sync.title")} isScrollable={false} footer={hasRecords && <SyncNowButton />}>
      <SyncQueueList />
    </ScreenContainer>
  );
}

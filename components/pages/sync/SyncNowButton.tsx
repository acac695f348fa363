import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { useAppDispatch } from "@/services/redux/hooks";
import { flushSyncQueue } from "@/services/sync";

export function SyncNowButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  async function flushQueue() {
    setIsSyncing(true);
    const error = await dispatch(flushSyncQueue());
    setIsSyncing(false);
    if (error !== null) {
      showErrorToast(error);
    }
  }

  return <Button icon="rotate" label={t("sync.syncNow")} isLoading={isSyncing} onPress={flushQueue} />;
}

import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useAppSelector } from "@/services/redux/hooks";
import { selectPendingCount, selectRejectedCount, selectSyncError } from "@/services/sync";

/** A first upload normally ends sooner, so the banner does not shift the screen after every punch. */
const PENDING_DELAY_MS = 1_500;

export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const pendingText = t("sync.pendingCount", { count: pendingCount });
  const rejectedText = t("sync.rejectedCount", { count: rejectedCount });
  const openQueue = () => navigation.navigate("SyncQueue");

  if (rejectedCount > 0) {
    const texts = pendingCount > 0 ? { title: pendingText, message: rejectedText } : { message: rejectedText };
    return <Notice tone="danger" {...texts} onPress={openQueue} />;
  }
  if (pendingCount > 0) {
    return <PendingNotice message={pendingText} onPress={openQueue} />;
  }
  return null;
}

type PendingNoticeProps = { message: string; onPress: () => void };

function PendingNotice(props: PendingNoticeProps) {
  const hasFlushFailed = useAppSelector(selectSyncError) !== null;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PENDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return hasFlushFailed || hasDelayElapsed ? <Notice tone="warning" icon="cloud-arrow-up" {...props} /> : null;
}

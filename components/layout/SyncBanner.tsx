import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useAppSelector } from "@/services/redux/hooks";
import { selectPendingCount, selectRejectedCount } from "@/services/sync";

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
    return <Notice tone="warning" icon="cloud-arrow-up" message={pendingText} onPress={openQueue} />;
  }
  return null;
}

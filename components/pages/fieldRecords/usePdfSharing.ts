import { useTranslation } from "react-i18next";

import type { Action } from "@/components/common";
import { useFileSharing } from "@/components/layout";

/** `title` becomes the file's name. */
export function usePdfSharing({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation();
  const { shareFile, isSharing } = useFileSharing();
  const shareAction: Action = {
    icon: "share-from-square",
    label: t("reports.sharePdf"),
    onPress: () => shareFile({ url, fileName: `${title}.pdf`, mimeType: "application/pdf" }),
  };

  return { shareAction, isSharing };
}

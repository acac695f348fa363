import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Action } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { shareApiFile } from "@/services/fileSharing";
import { useAppDispatch } from "@/services/redux/hooks";

/** `title` becomes the file's name. */
export function usePdfSharing({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf() {
    setIsSharing(true);
    await dispatch(shareApiFile({ url, fileName: `${title}.pdf`, mimeType: "application/pdf" })).catch(showErrorToast);
    setIsSharing(false);
  }

  const shareAction: Action = {
    icon: "share-nodes",
    label: t("reports.sharePdf"),
    onPress: sharePdf,
  };

  return { shareAction, isSharing };
}

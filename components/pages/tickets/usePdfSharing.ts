import { useTranslation } from "react-i18next";

import type { Action } from "@/components/common";
import { useFileSharing } from "@/components/layout";

import type { Ticket } from "./ticket";

export function usePdfSharing() {
  const { t } = useTranslation();
  const { shareFile, isSharing } = useFileSharing();

  function createShareAction({ id, number, date }: Ticket): Action {
    const file = { url: `/tickets/${id}/pdf`, fileName: `ticket-${number}-${date}.pdf`, mimeType: "application/pdf" };
    return { icon: "share-from-square", label: t("tickets.details.share"), onPress: () => shareFile(file) };
  }

  return { createShareAction, isSharing };
}

import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";

type LastSyncRowProps = {
  lastSyncAt: string | null;
};

export function LastSyncRow({ lastSyncAt }: LastSyncRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();

  return (
    <DetailRow
      label={t("people.fields.lastSync")}
      value={lastSyncAt ? formatDateTime(lastSyncAt) : t("people.never")}
    />
  );
}

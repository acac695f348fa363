import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { isConnectionError } from "@/services/api/errors";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useNow } from "@/services/useNow";

type StaleDataNoticeProps = {
  error: unknown;
  updatedAtMs: number;
  onRetry: () => void;
};

export function StaleDataNotice({ error, updatedAtMs, onRetry }: StaleDataNoticeProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const age = formatRelativeTime(updatedAtMs, useNow());
  const messageKey = isConnectionError(error) ? "common.staleData.offline" : "common.staleData.refreshFailed";

  return (
    <Notice
      tone="neutral"
      icon="clock-rotate-left"
      actionIcon="rotate-right"
      message={t(messageKey, { age })}
      onPress={onRetry}
    />
  );
}

import { differenceInMinutes } from "date-fns";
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
  const nowMs = useNow();
  const isRecent = differenceInMinutes(nowMs, updatedAtMs) < 1;
  const age = isRecent ? t("common.justNow") : formatRelativeTime(updatedAtMs, nowMs);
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

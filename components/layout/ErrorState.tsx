import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { isConnectionError } from "@/services/api/errors";
import { getErrorMessage } from "@/services/i18n";

type ErrorStateProps = {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const action = { label: t("common.retry"), icon: "rotate-right", isLoading: isRetrying, onPress: onRetry };

  if (isConnectionError(error)) {
    return <EmptyState icon="wifi" tone="warning" title={t("common.noConnection")} message={message} action={action} />;
  }
  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="danger"
      title={t("common.loadFailed")}
      message={message}
      action={action}
    />
  );
}

import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { EmptyState } from "@/components/common";
import { isConnectionError } from "@/services/api/errors";
import { getErrorMessage } from "@/services/i18n";

const CONNECTION_APPEARANCE = { icon: "wifi", tone: "warning", titleKey: "common.noConnection" } as const;
const FAILURE_APPEARANCE = { icon: "triangle-exclamation", tone: "danger", titleKey: "common.loadFailed" } as const;
/** In a shorter window, or with larger text, the icon would push Retry beneath a floating button. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 780;

type ErrorStateProps = {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { icon, tone, titleKey } = isConnectionError(error) ? CONNECTION_APPEARANCE : FAILURE_APPEARANCE;

  return (
    <EmptyState
      icon={height < MIN_WINDOW_HEIGHT_FOR_ICON * fontScale ? undefined : icon}
      tone={tone}
      title={t(titleKey)}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), icon: "rotate-right", isLoading: isRetrying, onPress: onRetry }}
    />
  );
}

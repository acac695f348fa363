import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Notice, Text } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";

import { useRetryExportMutation } from "./services/api";

type ExportFailureProps = {
  exportId: string;
  message: string;
  nextRetryAt: string | null;
  retryLabel: string;
};

export function ExportFailure({ exportId, message, nextRetryAt, retryLabel }: ExportFailureProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const [retryExport, { isLoading }] = useRetryExportMutation();

  async function requestRetry() {
    const { error } = await retryExport(exportId);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <View style={styles.container}>
      <Notice tone="danger" message={message} />
      {nextRetryAt !== null && (
        <Text variant="caption" color="textSecondary">
          {t("integrations.nextRetry", { time: formatDateTime(nextRetryAt) })}
        </Text>
      )}
      <Button
        variant="tonal"
        icon="rotate-right"
        label={t("common.retry")}
        accessibilityLabel={retryLabel}
        isLoading={isLoading}
        onPress={requestRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: theme.spacing.sm, paddingBottom: theme.spacing.lg },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type IconName, ListRow, StatusChip, Text } from "@/components/common";
import { theme, type Tone } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";

import { ExportFailure } from "./ExportFailure";
import type { IntegrationExport } from "./services/api";

const TARGET_ICONS: Record<IntegrationExport["target"], IconName> = {
  payroll: "money-check-dollar",
  accounting: "file-invoice-dollar",
  pm: "helmet-safety",
};

const STATUS_TONES: Record<IntegrationExport["status"] | "downloadOnly", Tone> = {
  queued: "neutral",
  downloadOnly: "primary",
  sent: "success",
  failed: "danger",
};

type ExportRowProps = {
  record: IntegrationExport;
};

export function ExportRow({ record }: ExportRowProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const target = t(`integrations.targets.${record.target}`);
  const period = formatDateRange(record.periodStart, record.periodEnd);
  const status = record.isDownloadOnly ? "downloadOnly" : record.status;

  return (
    <View>
      <ListRow
        icon={TARGET_ICONS[record.target]}
        title={target}
        subtitle={`${period}\n${t(`integrations.formats.${record.format}`)}`}
        trailing={<StatusChip tone={STATUS_TONES[status]} label={t(`integrations.statuses.${status}`)} />}
      />
      {record.heldWorkerCount > 0 && (
        <Text variant="caption" color="warning" style={styles.note}>
          {t("integrations.heldWorkers", { count: record.heldWorkerCount })}
        </Text>
      )}
      {record.manualAdjustmentCount > 0 && (
        <Text variant="caption" color="warning" style={styles.note}>
          {t("integrations.manualAdjustments", { count: record.manualAdjustmentCount })}
        </Text>
      )}
      {record.error !== null && (
        <ExportFailure
          key={record.id}
          exportId={record.id}
          message={record.error}
          nextRetryAt={record.nextRetryAt}
          retryLabel={t("integrations.retryLabel", { target, period })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: theme.spacing.md },
});

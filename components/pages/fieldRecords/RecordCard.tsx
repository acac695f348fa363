import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, StatusChip, Text } from "@/components/common";
import { theme } from "@/constants/theme";

type RecordCardProps = PropsWithChildren<{
  title: string;
  chip: ReactNode;
  description: string;
  /** Omitted in a list of one project. */
  projectName?: string;
  caption: string;
  /** The editor holds input that is not in the sync queue. */
  isUnsaved?: boolean;
  isPending?: boolean;
  isRejected?: boolean;
  onPress: () => void;
}>;

/** A nail report, a nailing issue or a ticket in a list. `children` is its outcome or amount. */
export function RecordCard({
  title,
  chip,
  description,
  projectName,
  caption,
  isUnsaved,
  isPending,
  isRejected,
  onPress,
  children,
}: RecordCardProps) {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={styles.mainColumn}>
          {title}
        </Text>
        {chip}
      </View>
      {description !== "" && <Text numberOfLines={3}>{description}</Text>}
      <View style={styles.row}>
        <View style={styles.mainColumn}>
          {Boolean(projectName) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {projectName}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {children}
      </View>
      {(isUnsaved || isPending || isRejected) && (
        <View style={styles.row}>
          {isRejected && <StatusChip label={t("reports.rejected")} tone="danger" icon="circle-exclamation" />}
          {isUnsaved && <StatusChip label={t("reports.unsaved")} tone="warning" icon="pen" />}
          {isPending && <StatusChip label={t("sync.statuses.pending")} tone="warning" icon="cloud-arrow-up" />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.sm },
  mainColumn: { flexGrow: 1, flexBasis: "35%" },
});

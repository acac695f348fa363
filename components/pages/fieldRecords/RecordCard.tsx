import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card, StatusChip, Text } from "@/components/common";
import { theme } from "@/constants/theme";

/** With less width at 100% text size, the caption moves `children` to the next line. */
const MIN_CAPTION_WIDTH = 100;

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
  const { fontScale } = useWindowDimensions();
  const captionStyle = { flexGrow: 1, flexBasis: MIN_CAPTION_WIDTH * fontScale };

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={styles.title}>
          {title}
        </Text>
        {chip}
      </View>
      {description !== "" && <Text numberOfLines={3}>{description}</Text>}
      <View>
        {Boolean(projectName) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {projectName}
          </Text>
        )}
        <View style={styles.captionRow}>
          <Text variant="caption" color="textSecondary" style={captionStyle}>
            {caption}
          </Text>
          {children}
        </View>
      </View>
      {(isUnsaved || isPending || isRejected) && (
        <View style={styles.row}>
          {isRejected && <StatusChip label={t("reports.rejected")} tone="danger" icon="circle-exclamation" />}
          {isUnsaved && <StatusChip label={t("reports.unsaved")} tone="warning" icon="pen" />}
          {isPending && <StatusChip label={t("reports.pending")} tone="warning" icon="cloud-arrow-up" />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.sm },
  title: { flexGrow: 1, flexBasis: "35%" },
  captionRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: theme.spacing.sm },
});

import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Divider, StatusChip, Text } from "@/components/common";
import { PhotoStrip } from "@/components/pages/photos";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { joinLabels } from "@/utils/labels";

import { ItemRow } from "./ItemRow";
import { formatItemTitle, formatSpacing, splitFastener } from "./labels";
import type { NailItem } from "./services/api";

const SPACING_NAMES = ["specSpacingIn", "observedSpacingIn"] as const;

type ItemCardProps = PropsWithChildren<{
  item: NailItem;
  index?: number;
}>;

/** A read-only item with its photos and resolution. */
export function ItemCard({ item, index, children }: ItemCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { resolution } = item;
  const fastener = splitFastener(item.fastener);

  return (
    <Card style={styles.card}>
      <View>
        <ItemRow title={formatItemTitle(item, index)} result={item.result} />
        <View accessible style={styles.fastener}>
          <Text>{fastener.name}</Text>
          {fastener.dimensions !== undefined && <Text color="textSecondary">{fastener.dimensions}</Text>}
        </View>
      </View>
      <View style={styles.spacings}>
        {SPACING_NAMES.map((name) => (
          <View key={name} accessible style={styles.spacing}>
            <Text variant="caption" color="textSecondary">
              {t(`nailReports.fields.${name}`)}
            </Text>
            <Text variant="heading">{formatSpacing(item[name]) || t("nailReports.notMeasured")}</Text>
          </View>
        ))}
      </View>
      {item.note !== "" && <Text>{item.note}</Text>}
      <PhotoStrip photoIds={item.photoIds} />
      {resolution !== null && (
        <>
          <Divider />
          <View style={styles.resolution}>
            <StatusChip icon="hammer" tone="success" label={t("nailReports.issues.statuses.resolved")} />
            <Text variant="caption" color="textSecondary">
              {joinLabels(resolution.resolvedByName, formatDateTime(resolution.resolvedAt))}
            </Text>
          </View>
          <Text>{resolution.note}</Text>
          <PhotoStrip photoIds={resolution.photoIds} />
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.md, paddingTop: theme.spacing.sm },
  fastener: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.sm },
  spacings: { flexDirection: "row", gap: theme.spacing.sm },
  spacing: { flex: 1 },
  resolution: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.sm },
});

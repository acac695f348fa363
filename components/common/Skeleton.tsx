import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { ListCard } from "./ListCard";

type SkeletonProps = {
  rowCount?: number;
};

export function Skeleton({ rowCount = 5 }: SkeletonProps) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-busy aria-label={t("common.loading")}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  shape: { borderRadius: theme.radii.chip, backgroundColor: theme.colors.divider },
  tile: { width: theme.heights.iconTile, height: theme.heights.iconTile },
  lines: { flex: 1, gap: theme.spacing.sm },
  title: { width: "70%", height: 14 },
  subtitle: { width: "45%", height: 12 },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

type PhotoGridSkeletonProps = { rowCount: number; columnCount: number };

export function PhotoGridSkeleton({ rowCount, columnCount }: PhotoGridSkeletonProps) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-busy aria-label={t("common.loading")}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  tile: {
    flex: 1,
    aspectRatio: 1,
    margin: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.divider,
  },
});

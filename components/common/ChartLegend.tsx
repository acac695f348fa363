import { StyleSheet, View } from "react-native";

import { type ColorName, theme } from "@/constants/theme";

import { Text } from "./Text";

type ChartLegendProps = {
  items: readonly { label: string; color: ColorName }[];
};

export function ChartLegend({ items }: ChartLegendProps) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: theme.colors[color] }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: theme.spacing.sm },
  item: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xs },
  swatch: { width: 12, height: 12, borderRadius: 2 },
});

import { StyleSheet, View } from "react-native";

import { Icon, ProgressBar, Text, Touchable } from "@/components/common";
import { type ColorName, type TextVariant, theme } from "@/constants/theme";

type FigureBarProps = {
  label: string;
  valueLabel: string;
  valueVariant?: TextVariant;
  value: number;
  maxValue: number;
  color?: ColorName;
  onPress: () => void;
};

export function FigureBar({
  label,
  valueLabel,
  valueVariant = "amount",
  value,
  maxValue,
  color,
  onPress,
}: FigureBarProps) {
  return (
    <Touchable aria-label={`${label}: ${valueLabel}`} onPress={() => onPress()} style={styles.figure}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text>{label}</Text>
          <Text variant={valueVariant}>{valueLabel}</Text>
        </View>
        <Icon name="chevron-right" size={14} color="link" />
      </View>
      <View aria-hidden>
        <ProgressBar label={label} progress={maxValue > 0 ? value / maxValue : 0} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: "center", gap: 6, minHeight: theme.heights.touchTarget, paddingVertical: theme.spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: theme.spacing.md,
  },
});

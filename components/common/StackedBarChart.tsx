import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, theme } from "@/constants/theme";
import { sumBy } from "@/utils/sum";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const EMPTY_BAR_HEIGHT = 4;
const MAX_LABEL_FONT_SCALE = 1.2;

export type ChartBar = {
  key: string;
  label: string;
  valueLabel?: string;
  accessibilityLabel: string;
  /** Ordered from the bottom of the bar to its top. */
  segments: readonly { value: number; color: ColorName }[];
  onPress?: () => void;
};

type StackedBarChartProps = {
  bars: readonly ChartBar[];
  /** The height of the tallest bar, without its labels. */
  height?: number;
};

export function StackedBarChart({ bars, height = 72 }: StackedBarChartProps) {
  const maxTotal = Math.max(...bars.map(sumSegments));

  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <Column key={bar.key} bar={bar}>
          <Text variant="captionMedium" align="center" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {bar.valueLabel}
          </Text>
          <View style={[styles.bar, maxTotal > 0 && { height: (sumSegments(bar) / maxTotal) * height }]}>
            {bar.segments
              .filter(({ value }) => value > 0)
              .map(({ value, color }) => (
                <View
                  key={color}
                  style={{ height: (value / maxTotal) * height, backgroundColor: theme.colors[color] }}
                />
              ))}
          </View>
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {bar.label}
          </Text>
        </Column>
      ))}
    </View>
  );
}

function Column({ bar: { accessibilityLabel, onPress }, children }: PropsWithChildren<{ bar: ChartBar }>) {
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.column}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.column}>
      {children}
    </View>
  );
}

function sumSegments(bar: ChartBar): number {
  return sumBy(bar.segments, ({ value }) => value);
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", marginHorizontal: -theme.spacing.xs },
  column: { flex: 1, gap: theme.spacing.xs },
  bar: {
    flexDirection: "column-reverse",
    minHeight: EMPTY_BAR_HEIGHT,
    marginHorizontal: theme.spacing.xs,
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: theme.colors.divider,
  },
});

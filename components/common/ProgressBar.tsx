import { StyleSheet, View } from "react-native";

import { type ColorName, theme } from "@/constants/theme";

type ProgressBarProps = {
  /** Clamped to the range 0 to 1. */
  progress: number;
  /** Read by screen readers only. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
};

export function ProgressBar({ progress, label, color = "primary", trackColor = "neutralTint" }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: theme.radii.round },
});

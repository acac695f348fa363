import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorName, type TextVariant, theme } from "@/constants/theme";

/** Large variants are legible already, and at 200% a single word would not fit the screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  headline: 1.25,
  title: 1.5,
  amount: 1.75,
  heading: 1.8,
  tabLabel: 1.25,
  tabLabelBold: 1.25,
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  "aria-live"?: "polite";
};

export function Text({ variant = "body", color = "text", align, style, ...textProps }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? theme.maxFontScale}
      // Unlike View, the native text does not translate aria-live.
      accessibilityLiveRegion={textProps["aria-live"]}
      style={[styles.text, theme.typography[variant], { color: theme.colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});

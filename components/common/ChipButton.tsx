import { StyleSheet } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import type { Action } from "./Button";
import { StatusChip } from "./StatusChip";
import { Touchable } from "./Touchable";

type ChipButtonProps = Action & {
  tone?: Tone;
  accessibilityLabel?: string;
};

export function ChipButton({ label, icon, tone = "primary", accessibilityLabel = label, onPress }: ChipButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <StatusChip label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: theme.heights.touchTarget, minHeight: theme.heights.touchTarget, justifyContent: "center" },
});

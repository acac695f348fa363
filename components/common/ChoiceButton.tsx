import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { theme } from "@/constants/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChoiceButtonProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export function ChoiceButton({ label, isSelected, onPress, style }: ChoiceButtonProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, style, isSelected && styles.selected]}
    >
      <Text variant="bodyMedium" color={isSelected ? "surface" : "text"} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: theme.heights.touchTarget, justifyContent: "center", borderRadius: theme.radii.card },
  selected: { backgroundColor: theme.colors.primary },
});

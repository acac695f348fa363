import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { theme } from "@/constants/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChoiceButtonProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  highlightStyle?: StyleProp<ViewStyle>;
};

export function ChoiceButton({ label, isSelected, onPress, style, highlightStyle }: ChoiceButtonProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={[styles.button, style]}>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />}
      <Text
        variant="bodyMedium"
        color={isSelected ? "surface" : "text"}
        align="center"
        maxFontSizeMultiplier={theme.maxPinnedFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: theme.heights.touchTarget, justifyContent: "center", borderRadius: theme.radii.card },
  highlight: { borderRadius: theme.radii.card, backgroundColor: theme.colors.primary },
});

import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { theme } from "@/constants/theme";

type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: theme.opacities.pressed },
  disabled: { opacity: theme.opacities.disabled },
});

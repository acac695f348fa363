import { ActivityIndicator, View } from "react-native";

import { type ColorName, theme } from "@/constants/theme";

type SpinnerProps = { color?: ColorName; size?: "small" | "large" };

export function Spinner({ color = "primary", size }: SpinnerProps) {
  // Unlike View, the native indicator does not translate aria-* props.
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={theme.colors[color]} />
    </View>
  );
}

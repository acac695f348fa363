import { createContext, type PropsWithChildren, useContext } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type ColorName, theme } from "@/constants/theme";

import { Touchable } from "./Touchable";

/** The fill of cards and fields that contrasts with the enclosing screen or sheet. */
export const FillColorContext = createContext<ColorName>("surface");

export function useFillStyle(): ViewStyle {
  return { backgroundColor: theme.colors[useContext(FillColorContext)] };
}

type CardProps = PropsWithChildren<{
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ onPress, style, children }: CardProps) {
  const cardStyle = [styles.card, useFillStyle(), style];

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm, padding: theme.spacing.lg, borderRadius: theme.radii.card },
});

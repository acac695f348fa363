import { StyleSheet } from "react-native";

import { type ColorName, theme } from "@/constants/theme";

import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export type IconButtonProps = Required<Action> & {
  color?: ColorName;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: theme.heights.touchTarget,
    height: theme.heights.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});

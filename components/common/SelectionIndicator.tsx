import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { Icon } from "./Icon";

type SelectionIndicatorProps = {
  type: "checkbox" | "radio";
  isSelected: boolean;
};

/** Visual only: the enclosing row has the role and the checked state. */
export function SelectionIndicator({ type, isSelected }: SelectionIndicatorProps) {
  return (
    <View style={[styles.indicator, styles[type], isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={13} color="surface" />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: theme.colors.inputBorder,
  },
  checkbox: { borderRadius: 6 },
  radio: { borderRadius: theme.radii.round },
  selected: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
});

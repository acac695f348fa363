import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { ChoiceButton } from "./ChoiceButton";
import type { OptionValue, SingleChoiceProps } from "./options";

export function SegmentedControl<Value extends OptionValue>({ options, value, onChange }: SingleChoiceProps<Value>) {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <ChoiceButton
          key={option.value}
          style={styles.segment}
          highlightStyle={styles.highlight}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: theme.radii.card, backgroundColor: theme.colors.divider },
  segment: { flex: 1, padding: theme.spacing.sm },
  highlight: { margin: theme.spacing.xs, borderRadius: theme.radii.chip },
});

import { StyleSheet, useWindowDimensions, View } from "react-native";

import { theme } from "@/constants/theme";

import { ChoiceButton } from "./ChoiceButton";
import type { OptionValue, SingleChoiceProps } from "./options";

const MIN_SEGMENT_WIDTH = 64;

/** The segments wrap when the text size makes them too narrow for a word. */
export function SegmentedControl<Value extends OptionValue>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <ChoiceButton
          key={option.value}
          style={[styles.segment, { flexBasis: MIN_SEGMENT_WIDTH * fontScale }]}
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
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.divider,
  },
  segment: { flexGrow: 1, padding: theme.spacing.sm },
  highlight: { margin: theme.spacing.xs, borderRadius: theme.radii.chip },
});

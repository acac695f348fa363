import { StyleSheet, useWindowDimensions, View } from "react-native";

import { theme } from "@/constants/theme";

import { ChoiceButton } from "./ChoiceButton";
import type { OptionValue, SingleChoiceProps } from "./options";

const MAX_EQUAL_SEGMENT_COUNT = 3;

/** With many segments or enlarged text, each segment takes its label's width and the row can wrap. */
export function SegmentedControl<Value extends OptionValue>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const { fontScale } = useWindowDimensions();
  const hasEqualWidths = fontScale <= 1 && options.length <= MAX_EQUAL_SEGMENT_COUNT;

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <ChoiceButton
          key={option.value}
          style={[styles.segment, { flexBasis: hasEqualWidths ? 0 : "auto" }]}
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
  segment: { flexGrow: 1, flexShrink: 1, minWidth: theme.heights.touchTarget, padding: theme.spacing.sm },
  highlight: { margin: theme.spacing.xs, borderRadius: theme.radii.chip },
});

import { ScrollView, StyleSheet } from "react-native";

import { theme } from "@/constants/theme";

import { useFillStyle } from "./Card";
import { ChoiceButton } from "./ChoiceButton";
import type { OptionValue, SingleChoiceProps } from "./options";

export function FilterChips<Value extends OptionValue>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const fillStyle = useFillStyle();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <ChoiceButton
          key={option.value}
          style={[styles.chip, fillStyle]}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin so that the chips scroll to the screen's edge.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.lg },
  content: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  chip: { paddingHorizontal: theme.spacing.lg },
});

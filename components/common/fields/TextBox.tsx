import { type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps, View } from "react-native";

import { theme } from "@/constants/theme";

import { useFillStyle } from "../Card";
import { Icon, type IconName } from "../Icon";
import { StatusChip } from "../StatusChip";
import { fieldStyles } from "./fieldStyles";

export type TextBoxProps = TextInputProps & {
  ref?: Ref<TextInputInstance>;
  icon?: IconName;
  /** A unit, such as "in" or "h". */
  suffix?: string;
  isInvalid?: boolean;
};

export function TextBox({ icon, suffix, isInvalid = false, style, onFocus, onBlur, ...inputProps }: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fillStyle = useFillStyle();

  return (
    <View
      style={[
        fieldStyles.box,
        fillStyle,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
        inputProps.readOnly && fieldStyles.disabledBox,
      ]}
    >
      {icon !== undefined && <Icon name={icon} size={16} color="textSecondary" />}
      <TextInput
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.primary}
        maxFontSizeMultiplier={theme.maxFontScale}
        // A multiline input grows instead. While it scrolls by itself, iOS does not move it above the keyboard.
        scrollEnabled={!inputProps.multiline}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix !== undefined && <StatusChip label={suffix} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: theme.spacing.md,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.body.fontSize,
    color: theme.colors.text,
    // The enclosing box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, textAlignVertical: "top" },
});

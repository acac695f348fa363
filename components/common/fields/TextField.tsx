import { useRef } from "react";
import { type FieldValues, useController } from "react-hook-form";
import type { TextInputInstance } from "react-native";

import { FieldFrame, type FieldProps } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextBoxProps, "ref" | "value" | "onBlur" | "isInvalid">;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInputInstance>(null);

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={fieldState.error?.message} inputRef={inputRef}>
      <TextBox
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        readOnly={disabled}
        {...inputProps}
      />
    </FieldFrame>
  );
}

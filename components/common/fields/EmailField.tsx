import type { FieldValues } from "react-hook-form";

import { theme } from "@/constants/theme";

import { TextField, type TextFieldProps } from "./TextField";

export function EmailField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={theme.maxEmailFontScale}
      {...props}
    />
  );
}

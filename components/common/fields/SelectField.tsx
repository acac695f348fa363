import type { FieldValues } from "react-hook-form";

import type { Option, OptionValue } from "../options";
import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";
import { OptionSheet } from "../sheets/OptionSheet";

export type SelectFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option<OptionValue>[];
  placeholder?: string;
};

export function SelectField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: SelectFieldProps<Values, Output>) {
  return (
    <PickerField
      {...fieldProps}
      icon="chevron-down"
      formatValue={(value: OptionValue) => options.find((option) => option.value === value)?.label ?? ""}
      renderPicker={({ value, onChange, ...sheetProps }) => (
        <OptionSheet
          {...sheetProps}
          title={fieldProps.label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
        />
      )}
    />
  );
}

import type { FieldValues } from "react-hook-form";

import type { OptionValue } from "../options";
import { PickerField } from "./PickerField";
import type { SelectFieldProps } from "./SelectField";
import { OptionSheet } from "../sheets/OptionSheet";

export function MultiSelectField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: SelectFieldProps<Values, Output>) {
  function formatSelection(values: OptionValue[]): string {
    return options
      .filter((option) => values.includes(option.value))
      .map((option) => option.label)
      .join(", ");
  }

  return (
    <PickerField
      {...fieldProps}
      icon="chevron-down"
      formatValue={formatSelection}
      renderPicker={({ value: values, onChange, ...sheetProps }) => (
        <OptionSheet
          {...sheetProps}
          isMultiple
          title={fieldProps.label}
          options={options}
          selectedValues={values}
          onSelect={(value) => onChange(toggleValue(values, value))}
        />
      )}
    />
  );
}

function toggleValue(values: OptionValue[], value: OptionValue): OptionValue[] {
  return values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value];
}

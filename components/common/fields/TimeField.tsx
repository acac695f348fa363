import type { FieldValues } from "react-hook-form";

import { formatTimeOfDay } from "@/utils/format";

import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";
import { TimeSheet } from "./TimeSheet";

/** Holds a time of day as `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>(fieldProps: FieldProps<Values, Output>) {
  return (
    <PickerField
      {...fieldProps}
      icon="clock"
      formatValue={(value: string | null) => (value ? formatTimeOfDay(value) : "")}
      renderPicker={({ value, onChange, onClose }) => (
        <TimeSheet label={fieldProps.label} value={value} onSelect={onChange} onClose={onClose} />
      )}
    />
  );
}

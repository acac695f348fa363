import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { CalendarDate } from "@/utils/calendar";

import { DatePicker, type DateRangeProps } from "./DatePicker";
import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & DateRangeProps;

export function DateField<Values extends FieldValues, Output>({
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps<Values, Output>) {
  const { i18n } = useTranslation();
  // `Date` parses a calendar date as midnight in UTC.
  const dateFormat = new Intl.DateTimeFormat(i18n.language, { dateStyle: "medium", timeZone: "UTC" });

  return (
    <PickerField
      {...fieldProps}
      icon="calendar-day"
      formatValue={(value: CalendarDate | null) => (value ? dateFormat.format(new Date(value)) : "")}
      renderPicker={({ value, onChange, onClose }) => (
        <DatePicker
          label={fieldProps.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

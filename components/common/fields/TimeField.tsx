import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TimePickerModal } from "react-native-paper-dates";

import { formatTimeOfDay } from "@/utils/format";

import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

/** Holds a time of day as `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>(fieldProps: FieldProps<Values, Output>) {
  const { t, i18n } = useTranslation();

  return (
    <PickerField
      {...fieldProps}
      icon="clock"
      formatValue={(value: string | null) => (value ? formatTimeOfDay(value) : "")}
      renderPicker={({ value, onChange, isVisible, onClose }) => {
        const [hours, minutes] = value ? value.split(":").map(Number) : [];
        return (
          <TimePickerModal
            locale={i18n.language}
            label={fieldProps.label}
            cancelLabel={t("common.cancel")}
            confirmLabel={t("common.done")}
            use24HourClock={false}
            visible={isVisible}
            hours={hours}
            minutes={minutes}
            onDismiss={onClose}
            onConfirm={(time) => {
              // The picker can report midnight as hour 24.
              onChange(`${padTwoDigits(time.hours % 24)}:${padTwoDigits(time.minutes)}`);
              onClose();
            }}
          />
        );
      }}
    />
  );
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

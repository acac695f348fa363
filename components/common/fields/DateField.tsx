import { format, parseISO } from "date-fns";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DatePickerModal, en, es, registerTranslation } from "react-native-paper-dates";

import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

registerTranslation("en", en);
registerTranslation("es", es);

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  maxDate?: string;
};

/** Holds a calendar date as `yyyy-MM-dd`. It is parsed and formatted in one zone, so it never shifts by a day. */
export function DateField<Values extends FieldValues, Output>({
  maxDate,
  ...fieldProps
}: DateFieldProps<Values, Output>) {
  const { t, i18n } = useTranslation();
  const dateFormat = new Intl.DateTimeFormat(i18n.language, { dateStyle: "medium", timeZone: "UTC" });

  return (
    <PickerField
      {...fieldProps}
      icon="calendar-day"
      formatValue={(value: string | null) => (value ? dateFormat.format(new Date(value)) : "")}
      renderPicker={({ value, onChange, isVisible, onClose }) => (
        <DatePickerModal
          mode="single"
          locale={i18n.language}
          label={fieldProps.label}
          saveLabel={t("common.done")}
          visible={isVisible}
          date={value ? parseISO(value) : undefined}
          validRange={{ endDate: maxDate ? parseISO(maxDate) : undefined }}
          onDismiss={onClose}
          onConfirm={({ date }) => {
            if (date) {
              onChange(format(date, "yyyy-MM-dd"));
            }
            onClose();
          }}
        />
      )}
    />
  );
}

import { format, parseISO } from "date-fns";
import { useTranslation } from "react-i18next";
import { DatePickerModal, en, es, registerTranslation } from "react-native-paper-dates";

import type { CalendarDate } from "@/utils/calendar";

registerTranslation("en", en);
registerTranslation("es", es);

export type DateRangeProps = {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
};

type DatePickerProps = DateRangeProps & {
  label: string;
  value?: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
};

/** Open while mounted. Dates are parsed and formatted in the same zone, so they never shift by a day. */
export function DatePicker({ label, value, minDate, maxDate, onSelect, onClose }: DatePickerProps) {
  const { t, i18n } = useTranslation();

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={i18n.language}
      label={label}
      saveLabel={t("common.done")}
      date={parseDate(value)}
      validRange={{ startDate: parseDate(minDate), endDate: parseDate(maxDate) }}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        if (date) {
          onSelect(format(date, "yyyy-MM-dd"));
        }
        onClose();
      }}
    />
  );
}

function parseDate(date?: CalendarDate | null): Date | undefined {
  return date ? parseISO(date) : undefined;
}

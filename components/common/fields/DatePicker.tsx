import { addMonths, clamp, endOfDay, format, formatISO, isSameMonth, parseISO, startOfMonth } from "date-fns";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CalendarDate } from "@/utils/calendar";

import { IconButton } from "../IconButton";
import { ModalSheet } from "../sheets/ModalSheet";
import { Text } from "../Text";
import { MonthGrid } from "./MonthGrid";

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
export function DatePicker({
  label,
  value,
  minDate = "0001-01-01",
  maxDate = "9999-12-31",
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === "es" ? es : enUS;
  const validRange = { start: parseISO(minDate), end: endOfDay(parseISO(maxDate)) };
  const selectedDay = value ? parseISO(value) : undefined;
  const [monthStart, setMonthStart] = useState(() => startOfMonth(clamp(selectedDay ?? new Date(), validRange)));

  function selectDay(day: Date) {
    onSelect(formatISO(day, { representation: "date" }));
    onClose();
  }

  return (
    <ModalSheet isVisible title={label} onClose={onClose}>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          label={t("forms.previousMonth")}
          disabled={isSameMonth(monthStart, validRange.start)}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Text role="heading" aria-live="polite" variant="heading" align="center" style={styles.monthName}>
          {format(monthStart, "LLLL yyyy", { locale })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t("forms.nextMonth")}
          disabled={isSameMonth(monthStart, validRange.end)}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <MonthGrid
        monthStart={monthStart}
        selectedDay={selectedDay}
        validRange={validRange}
        locale={locale}
        onSelect={selectDay}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: "row", alignItems: "center" },
  monthName: { flex: 1, textTransform: "capitalize" },
});

import { format, parseISO } from "date-fns";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DatePickerModal } from "react-native-paper-dates";

import { ChipButton, FieldFrame } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useNow } from "@/services/useNow";
import { toCalendarDate } from "@/utils/calendar";

import type { ProjectFieldsProps } from "./projectSchema";

/** Shows the dates from today on. Earlier dates stay in the value. */
export function NoWorkDatesField({ control }: ProjectFieldsProps) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = toCalendarDate(useNow(), useWatch({ control, name: "timeZone" }));
  const { value: dates, onChange: setDates } = useController({ control, name: "noWorkDates" }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function addDate({ date }: { date?: Date }) {
    if (date) {
      setDates([...new Set([...dates, format(date, "yyyy-MM-dd")])].sort());
    }
    setIsPickerVisible(false);
  }

  return (
    <FieldFrame label={t("projects.schedule.noWorkDates")} hint={t("projects.schedule.noWorkDatesHint")}>
      <View style={styles.chips}>
        {dates
          .filter((date) => date >= today)
          .map((date) => (
            <ChipButton
              key={date}
              tone="neutral"
              icon="xmark"
              label={formatDate(date)}
              accessibilityLabel={t("projects.schedule.removeDate", { date: formatDate(date) })}
              onPress={() => setDates(dates.filter((otherDate) => otherDate !== date))}
            />
          ))}
        <ChipButton icon="plus" label={t("projects.schedule.addDate")} onPress={() => setIsPickerVisible(true)} />
      </View>
      {isPickerVisible && (
        <DatePickerModal
          visible
          mode="single"
          locale={i18n.language}
          label={t("projects.schedule.noWorkDates")}
          saveLabel={t("common.add")}
          validRange={{ startDate: parseISO(today) }}
          onDismiss={() => setIsPickerVisible(false)}
          onConfirm={addDate}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.sm },
});

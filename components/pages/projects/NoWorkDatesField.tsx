import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipButton, DatePicker, FieldFrame } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useNow } from "@/services/useNow";
import { toCalendarDate } from "@/utils/calendar";

import type { ProjectFieldsProps } from "./projectSchema";

/** Shows the dates from today on. Earlier dates stay in the value. */
export function NoWorkDatesField({ control }: ProjectFieldsProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = toCalendarDate(useNow(), useWatch({ control, name: "timeZone" }));
  const { value: dates, onChange: setDates } = useController({ control, name: "noWorkDates" }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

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
        <DatePicker
          label={t("projects.schedule.noWorkDates")}
          minDate={today}
          onSelect={(date) => setDates([...new Set([...dates, date])].sort())}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.sm },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useToday } from "@/services/useNow";
import { addCalendarWeeks, type CalendarDate, getWeekEnd } from "@/utils/calendar";

type WeekNavigatorProps = {
  weekStart: CalendarDate;
  onChange: (weekStart: CalendarDate) => void;
};

/** The first row of a `Card`. */
export function WeekNavigator({ weekStart, onChange }: WeekNavigatorProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const weekEnd = getWeekEnd(weekStart);
  const isCurrentWeek = useToday() <= weekEnd;

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="link"
        label={t("hours.previousWeek")}
        onPress={() => onChange(addCalendarWeeks(weekStart, -1))}
      />
      <Text role="heading" aria-live="polite" variant="bodyMedium" align="center">
        {formatDateRange(weekStart, weekEnd)}
      </Text>
      <IconButton
        icon="chevron-right"
        color="link"
        label={t("hours.nextWeek")}
        disabled={isCurrentWeek}
        onPress={() => onChange(addCalendarWeeks(weekStart, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding, so that the arrows line up with its content.
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: -theme.spacing.lg,
    marginVertical: -theme.spacing.md,
  },
});

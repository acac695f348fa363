import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type ChartBar, StackedBarChart, StatusChip, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatDecimalHours, formatDuration } from "@/utils/format";
import type { Timesheet } from "@/utils/timesheet";

type WeekTotalsProps = {
  timesheet: Omit<Timesheet, "weeklyLimitMinutes">;
};

export function WeekTotals({
  timesheet: { days, workedMinutes, overtimeMinutes, doubleTimeMinutes },
}: WeekTotalsProps) {
  const { t } = useTranslation();
  const { formatLongDate, formatWeekdayInitial } = useDateFormatter();
  const total = formatDuration(workedMinutes);

  const bars = days.map((day): ChartBar => ({
    key: day.date,
    label: formatWeekdayInitial(day.date).toUpperCase(),
    valueLabel: day.workedMinutes > 0 ? formatDecimalHours(day.workedMinutes, 1) : undefined,
    accessibilityLabel: `${formatLongDate(day.date)}: ${formatDuration(day.workedMinutes)}`,
    segments: [
      { value: day.regularMinutes, color: "primary" },
      { value: day.overtimeMinutes, color: "accent" },
      { value: day.doubleTimeMinutes, color: "danger" },
    ],
  }));

  return (
    <>
      <View style={styles.row}>
        <View>
          <Text role="heading" variant="headline" aria-label={t("hours.weekTotal", { duration: total })}>
            {total}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t("hours.decimalHours", { hours: formatDecimalHours(workedMinutes) })}
          </Text>
        </View>
        <View style={styles.badges}>
          {overtimeMinutes > 0 && (
            <StatusChip tone="warning" label={t("hours.overtime", { duration: formatDuration(overtimeMinutes) })} />
          )}
          {doubleTimeMinutes > 0 && (
            <StatusChip tone="danger" label={t("hours.doubleTime", { duration: formatDuration(doubleTimeMinutes) })} />
          )}
        </View>
      </View>
      <StackedBarChart bars={bars} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.sm,
  },
  badges: { gap: theme.spacing.xs, maxWidth: "100%" },
});

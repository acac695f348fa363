import {
  addDays,
  format,
  type Interval,
  isSameDay,
  isSameMonth,
  isWithinInterval,
  type Locale,
  startOfWeek,
  subDays,
} from "date-fns";
import { daysInWeek } from "date-fns/constants";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { theme } from "@/constants/theme";

import { Text } from "../Text";
import { DayButton } from "./DayButton";

const WEEK_WIDTH = daysInWeek * theme.heights.touchTarget;
/** Keeps the previous Friday one tap away when a month starts on a Monday. */
const MIN_LEADING_DAY_COUNT = 3;
// The row counts fit any month and its adjacent days, so the sheet's buttons stay in position when the month changes.
const WEEK_LAYOUT = { columnCount: daysInWeek, rowCount: 6 };
const NARROW_LAYOUT = { columnCount: 5, rowCount: 8 };

type MonthGridProps = {
  monthStart: Date;
  selectedDay: Date | undefined;
  validRange: Interval;
  locale: Locale;
  onSelect: (day: Date) => void;
};

/** Shows one week per row. In a window too narrow for seven touch targets, rows have five days that name their weekday. */
export function MonthGrid({ monthStart, selectedDay, validRange, locale, onSelect }: MonthGridProps) {
  const isNarrow = useWindowDimensions().width < WEEK_WIDTH;
  const { columnCount, rowCount } = isNarrow ? NARROW_LAYOUT : WEEK_LAYOUT;
  const firstDay = isNarrow
    ? subDays(monthStart, columnCount)
    : startOfWeek(subDays(monthStart, MIN_LEADING_DAY_COUNT));

  function listRowDays(rowIndex: number): Date[] {
    return Array.from({ length: columnCount }, (_, columnIndex) =>
      addDays(firstDay, rowIndex * columnCount + columnIndex),
    );
  }

  return (
    <View role="radiogroup" style={isNarrow ? styles.spaced : styles.weekGrid}>
      {!isNarrow && (
        <View aria-hidden style={styles.row}>
          {listRowDays(0).map((day) => (
            <Text
              key={day.getTime()}
              variant="captionMedium"
              color="textSecondary"
              align="center"
              style={styles.weekday}
            >
              {format(day, "EEEEEE", { locale })}
            </Text>
          ))}
        </View>
      )}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isNarrow && styles.spaced]}>
          {listRowDays(rowIndex).map((day) => (
            <DayButton
              key={day.getTime()}
              day={day}
              locale={locale}
              hasWeekday={isNarrow}
              isInMonth={isSameMonth(day, monthStart)}
              isSelected={selectedDay !== undefined && isSameDay(day, selectedDay)}
              disabled={!isWithinInterval(day, validRange)}
              onPress={() => onSelect(day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the sheet's margins as far as the touch targets need.
  weekGrid: { width: "100%", minWidth: WEEK_WIDTH, alignSelf: "center" },
  spaced: { gap: theme.spacing.xs },
  row: { flexDirection: "row" },
  weekday: { flex: 1, marginBottom: theme.spacing.xs, textTransform: "capitalize" },
});

import { useNavigation } from "@react-navigation/native";
import { type ComponentRef, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Card, type ChartBar, ChartLegend, Icon, StackedBarChart, Text, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatDuration } from "@/utils/format";

import { formatWholeHours } from "../figureFormats";
import type { FigureProps } from "./figureProps";

const CHART_HEIGHT = 120;
/** Fits a date label and a touch target. A chart with more weeks than fit the card scrolls. */
const MIN_COLUMN_WIDTH = 52;
const MIN_LARGE_TEXT_COLUMN_WIDTH = 62;
const MAX_COLUMN_WIDTH = 96;

const PAY_CLASSES = [
  { field: "regularMinutes", color: "primary" },
  { field: "overtimeMinutes", color: "accent" },
  { field: "doubleTimeMinutes", color: "danger" },
] as const;

export function WeeklyHoursCard({ summary: { totals, weeks }, period }: FigureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatShortDate } = useDateFormatter();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const chartWidth = weeks.length * (fontScale > 1 ? MIN_LARGE_TEXT_COLUMN_WIDTH : MIN_COLUMN_WIDTH);
  const total = formatDuration(totals.workedMinutes);

  const legendItems = PAY_CLASSES.filter(({ field }) => totals[field] > 0).map(({ field, color }) => ({
    label: t(`analytics.payClasses.${field}`),
    color,
  }));
  const bars = weeks.map((week): ChartBar => {
    const title = formatDateRange(week.startDate, week.endDate);
    return {
      key: week.startDate,
      label: formatShortDate(week.startDate),
      valueLabel: formatWholeHours(week.workedMinutes),
      accessibilityLabel: `${title}: ${formatDuration(week.workedMinutes)}`,
      segments: PAY_CLASSES.map(({ field, color }) => ({ value: week[field], color })),
      onPress: () => navigation.navigate("AnalyticsHours", { ...period, title, week: week.startDate }),
    };
  });

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyMedium">
          {t("analytics.hoursByWeek")}
        </Text>
        <ChartLegend items={legendItems} />
      </View>
      {totals.workedMinutes === 0 ? (
        <Text color="textSecondary">{t("analytics.noHours")}</Text>
      ) : (
        <>
          <Touchable
            aria-label={`${t("analytics.allHours")}: ${total}`}
            onPress={() => navigation.navigate("AnalyticsHours", { ...period, title: t("analytics.allHours") })}
            style={styles.total}
          >
            <Text variant="headline">{total}</Text>
            <Icon name="chevron-right" size={14} color="link" />
          </Touchable>
          <ScrollView
            ref={scrollViewRef}
            horizontal
            onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
            onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[styles.chart, { width: chartWidth, maxWidth: weeks.length * MAX_COLUMN_WIDTH }]}>
              <StackedBarChart bars={bars} height={CHART_HEIGHT} />
            </View>
          </ScrollView>
          {chartWidth > viewportWidth && (
            <Text variant="caption" color="textSecondary">
              {t("analytics.scrollHint")}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: theme.spacing.md },
  total: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: theme.heights.touchTarget,
    marginVertical: -theme.spacing.xs,
  },
  scrollView: { marginHorizontal: -theme.spacing.xs },
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  chart: { flexGrow: 1, paddingHorizontal: theme.spacing.xs },
});

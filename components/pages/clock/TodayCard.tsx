import { useNavigation } from "@react-navigation/native";
import { minutesInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, ProgressBar, StatusChip, Text, Touchable } from "@/components/common";
import { findOpenBreak, type LocalEntry, useTimesheet } from "@/components/pages/hours";
import { theme } from "@/constants/theme";
import type { Project } from "@/services/api/types";
import { useCompany } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useNow } from "@/services/useNow";
import { getWeekStart, toCalendarDate } from "@/utils/calendar";
import { formatDuration } from "@/utils/format";

import { describeOpenEntry, describeTimeOff } from "./statusLine";

/** Below this window height the card shrinks, to keep the location row above the clock button. */
const COMPACT_WINDOW_HEIGHT = 700;

const STATUS_APPEARANCES = {
  off: { tone: "neutral" },
  working: { tone: "success", icon: "circle-play" },
  onBreak: { tone: "warning", icon: "circle-pause" },
} as const;

type TodayCardProps = {
  entries: readonly LocalEntry[];
  openEntry: LocalEntry | undefined;
  lastEntry: LocalEntry | undefined;
  nextProject: Project | undefined;
};

/** The only part of the Clock screen that re-renders each minute. */
export function TodayCard({ entries, openEntry, lastEntry, nextProject }: TodayCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { timeZone, weekStartDay } = useCompany();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const nowMs = useNow();
  const today = toCalendarDate(nowMs, timeZone);
  const { days, workedMinutes, weeklyLimitMinutes } = useTimesheet(entries, getWeekStart(today, weekStartDay));

  const todayMinutes = days.find(({ date }) => date === today)?.workedMinutes ?? 0;
  const status = getClockStatus(openEntry);
  const weekProgress = t("clock.weekProgress", {
    worked: formatDuration(workedMinutes),
    limitHours: weeklyLimitMinutes / minutesInHour,
  });

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.row}>
        <Text color="onPrimarySecondary">{t("clock.today")}</Text>
        <StatusChip label={t(`clock.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
      </View>
      <Text variant="display" color="surface" numberOfLines={1} adjustsFontSizeToFit>
        {formatDuration(todayMinutes)}
      </Text>
      <Text color="surface">
        {openEntry
          ? describeOpenEntry(openEntry, nowMs, formatter)
          : describeTimeOff(lastEntry, nextProject, nowMs, formatter)}
      </Text>
      <Touchable
        aria-label={`${t("clock.weekHours")}: ${weekProgress}`}
        onPress={() => navigation.navigate("MyHours")}
        style={styles.week}
      >
        <View style={styles.row}>
          <Text variant="caption" color="onPrimarySecondary">
            {t("clock.weekHours")}
          </Text>
          <View style={styles.row}>
            <Text variant="bodyMedium" color="surface">
              {weekProgress}
            </Text>
            <Icon name="chevron-right" size={16} color="surface" />
          </View>
        </View>
        <ProgressBar
          progress={workedMinutes / weeklyLimitMinutes}
          label={t("clock.weekHours")}
          color={workedMinutes > weeklyLimitMinutes ? "accent" : "surface"}
          trackColor="onPrimaryTrack"
        />
      </Touchable>
    </View>
  );
}

function getClockStatus(openEntry: LocalEntry | undefined): keyof typeof STATUS_APPEARANCES {
  if (openEntry === undefined) {
    return "off";
  }
  return findOpenBreak(openEntry) ? "onBreak" : "working";
}

const styles = StyleSheet.create({
  card: { padding: theme.spacing.xl, borderRadius: theme.radii.summaryCard, backgroundColor: theme.colors.primary },
  compactCard: { paddingVertical: theme.spacing.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: theme.spacing.sm,
    maxWidth: "100%",
  },
  week: { gap: theme.spacing.sm, paddingTop: theme.spacing.lg },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { DetailRow, Divider, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatDuration } from "@/utils/format";
import { sumBy } from "@/utils/sum";
import { calculateWorkedMinutes } from "@/utils/workedTime";

import { isCountedEntry } from "../localEntries";
import type { DayGroup } from "./dayGroups";
import { EntryRow } from "./EntryRow";

/** Fits the widest weekday at 100% text size, so that the tiles of a week are equally wide. */
const DATE_TILE_WIDTH = 34;

type DayRowProps = {
  day: DayGroup;
  nowMs: number;
};

export function DayRow({ day: { date, entries, workedMinutes }, nowMs }: DayRowProps) {
  const { t } = useTranslation();
  const { formatDayOfMonth, formatLongDate, formatWeekday } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const minWidth = Math.max(theme.heights.touchTarget, DATE_TILE_WIDTH * Math.min(fontScale, theme.maxFontScale));
  const entryMinutes = entries.filter(isCountedEntry).map((entry) => calculateWorkedMinutes(entry, nowMs));
  const needsTotal = workedMinutes > 0 && !entryMinutes.includes(workedMinutes);
  const isSplitAtMidnight = sumBy(entryMinutes, (minutes) => minutes) !== workedMinutes;

  return (
    <View style={styles.row}>
      <View accessible role="heading" aria-label={formatLongDate(date)} style={[styles.dateTile, { minWidth }]}>
        <Text variant="caption" color="primary">
          {formatWeekday(date)}
        </Text>
        <Text variant="bodyBold" color="primary">
          {formatDayOfMonth(date)}
        </Text>
      </View>
      <View style={styles.entries}>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} nowMs={nowMs} />
        ))}
        {needsTotal && entries.length > 0 && <Divider />}
        {needsTotal && <DetailRow label={t("hours.dayTotal")} value={formatDuration(workedMinutes)} />}
        {needsTotal && isSplitAtMidnight && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {t("hours.splitAtMidnight")}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: theme.spacing.md },
  dateTile: {
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: theme.spacing.md,
    padding: theme.spacing.xs,
    borderRadius: theme.radii.chip,
    backgroundColor: theme.colors.primaryTint,
  },
  entries: { flex: 1, justifyContent: "center" },
  note: { marginTop: -theme.spacing.md, paddingBottom: theme.spacing.md },
});

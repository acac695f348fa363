import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailRow, Divider, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatDuration } from "@/utils/format";
import { sumBy } from "@/utils/sum";
import { calculateWorkedMinutes } from "@/utils/workedTime";

import { isCountedEntry } from "../localEntries";
import type { DayGroup } from "./dayGroups";
import { EntryRow } from "./EntryRow";

type DayRowProps = {
  day: DayGroup;
  nowMs: number;
};

export function DayRow({ day: { date, entries, workedMinutes }, nowMs }: DayRowProps) {
  const { t } = useTranslation();
  const { formatDayOfMonth, formatLongDate, formatWeekday } = useDateFormatter();
  const entryMinutes = entries.filter(isCountedEntry).map((entry) => calculateWorkedMinutes(entry, nowMs));
  const needsTotal = workedMinutes > 0 && !entryMinutes.includes(workedMinutes);
  const isSplitAtMidnight = sumBy(entryMinutes, (minutes) => minutes) !== workedMinutes;

  return (
    <View style={styles.row}>
      <View accessible role="heading" aria-label={formatLongDate(date)} style={styles.dateTile}>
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
        {needsTotal && (
          <DetailRow
            label={t(isSplitAtMidnight ? "hours.splitDayTotal" : "hours.dayTotal")}
            value={formatDuration(workedMinutes)}
          />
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
    minWidth: theme.heights.touchTarget,
    marginVertical: theme.spacing.md,
    padding: theme.spacing.xs,
    borderRadius: theme.radii.chip,
    backgroundColor: theme.colors.primaryTint,
  },
  entries: { flex: 1, justifyContent: "center" },
});

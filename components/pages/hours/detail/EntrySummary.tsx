import { StyleSheet, View } from "react-native";

import { ListCard, StatusChip, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useNow } from "@/services/useNow";

import { formatTimeRange, getDisplayStatus, getStatusChipProps } from "../entryLabels";
import { JobRow } from "../JobRow";
import type { LocalEntry } from "../localEntries";
import { WorkedDuration } from "../WorkedDuration";

type EntrySummaryProps = {
  entry: LocalEntry;
};

export function EntrySummary({ entry }: EntrySummaryProps) {
  const formatter = useDateFormatter();
  const nowMs = useNow();

  return (
    <ListCard>
      <View style={styles.totals}>
        <View style={styles.header}>
          <Text color="textSecondary">{formatter.formatLongDate(entry.inAt)}</Text>
          <StatusChip {...getStatusChipProps(getDisplayStatus(entry))} />
        </View>
        <WorkedDuration entry={entry} nowMs={nowMs} variant="headline" />
        <Text>{formatTimeRange(entry.inAt, entry.outAt, formatter)}</Text>
      </View>
      <JobRow projectName={entry.projectName} costCodeId={entry.costCodeId} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  totals: { gap: theme.spacing.xs, paddingVertical: theme.spacing.lg },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.xs,
  },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatusChip, Text } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import { FLAG_APPEARANCES, formatTimeRange } from "@/components/pages/hours";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatDuration } from "@/utils/format";
import { joinLabels } from "@/utils/labels";

import { ReviewCard } from "./ReviewCard";
import { useGetFlaggedEntriesInfiniteQuery } from "../services/api";

type FlaggedEntryListProps = {
  emptyState: ReactNode;
};

export function FlaggedEntryList({ emptyState }: FlaggedEntryListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const query = useGetFlaggedEntriesInfiniteQuery();

  return (
    <PaginatedList
      query={query}
      variant="cards"
      getKey={({ id }) => id}
      emptyState={emptyState}
      renderItem={({ id, userName, projectName, inAt, outAt, workedMinutes, flags }) => (
        <ReviewCard
          workerName={userName}
          subtitle={joinLabels(formatter.formatWeekdayDate(inAt), projectName)}
          onPress={() => navigation.navigate("TimeEntry", { entryId: id })}
        >
          <View style={[styles.row, styles.times]}>
            <Text>{formatTimeRange(inAt, outAt, formatter)}</Text>
            {outAt !== null && <Text variant="bodyBold">{formatDuration(workedMinutes)}</Text>}
          </View>
          <View style={styles.row}>
            {flags.map((flag) => (
              <StatusChip key={flag} label={t(`hours.flags.${flag}.title`)} {...FLAG_APPEARANCES[flag]} />
            ))}
          </View>
        </ReviewCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
  times: { justifyContent: "space-between" },
});

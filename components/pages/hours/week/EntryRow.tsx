import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ListRow, StatusChip } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";
import { calculateWorkedMinutes, countMinutes, getEntryEndMs } from "@/utils/workedTime";

import { formatTimeRange, getDisplayStatus, getStatusChipProps } from "../entryLabels";
import type { LocalEntry } from "../localEntries";
import { WorkedDuration } from "../WorkedDuration";

/** Below this window width the time range does not fit beside the duration. */
const STACKED_WINDOW_WIDTH = 360;

type EntryRowProps = {
  entry: LocalEntry;
  nowMs: number;
};

export function EntryRow({ entry, nowMs }: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { width } = useWindowDimensions();
  const { projectName } = entry;
  const status = getDisplayStatus(entry);
  const mealMinutes = countMinutes(entry.inAt, getEntryEndMs(entry, nowMs)) - calculateWorkedMinutes(entry, nowMs);

  return (
    <ListRow
      title={formatTimeRange(entry.inAt, entry.outAt, formatter)}
      subtitle={mealMinutes > 0 ? t("hours.projectWithMeal", { projectName, minutes: mealMinutes }) : projectName}
      trailing={
        <>
          <WorkedDuration entry={entry} nowMs={nowMs} variant="bodyBold" />
          {status !== "closed" && <StatusChip {...getStatusChipProps(status)} />}
        </>
      }
      isTrailingStacked={width < STACKED_WINDOW_WIDTH ? true : undefined}
      chevron="none"
      onPress={() => navigation.navigate("TimeEntry", { entryId: entry.id })}
    />
  );
}

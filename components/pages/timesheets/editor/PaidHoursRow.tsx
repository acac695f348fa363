import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/common";
import { useCompany } from "@/services/session";
import { useNow } from "@/services/useNow";
import { formatDuration } from "@/utils/format";
import { calculateWorkedMinutes } from "@/utils/workedTime";

import { createEntryTimesSchema, type EntryFormValues, type EntryInput } from "./entrySchema";

type PaidHoursRowProps = {
  control: Control<EntryFormValues, unknown, EntryInput>;
};

/** The running total of the form, shown while its times are complete and in order. */
export function PaidHoursRow({ control }: PaidHoursRowProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { data: times } = createEntryTimesSchema(useCompany().timeZone, false).safeParse(useWatch({ control }));
  if (times === undefined) {
    return null;
  }

  // These instants are in UTC, so they sort as strings.
  const breaks = [...times.breaks].sort((first, second) => first.start.localeCompare(second.start));
  const instants = [times.inAt, ...breaks.flatMap(({ start, end }) => [start, end]), times.outAt];
  if (instants.join() !== [...instants].sort().join()) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{t("timesheets.editor.paidHours")}</Text>
      <Text variant="amount">{formatDuration(calculateWorkedMinutes({ ...times, breaks }, nowMs))}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});

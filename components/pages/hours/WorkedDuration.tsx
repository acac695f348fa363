import { StyleSheet } from "react-native";

import { Text } from "@/components/common";
import { type TextVariant, theme } from "@/constants/theme";
import { formatDuration } from "@/utils/format";
import { calculateWorkedMinutes } from "@/utils/workedTime";

import { isCountedEntry, type LocalEntry } from "./localEntries";

type WorkedDurationProps = {
  entry: LocalEntry;
  nowMs: number;
  variant: TextVariant;
};

/** Struck through for an entry that adds no hours. */
export function WorkedDuration({ entry, nowMs, variant }: WorkedDurationProps) {
  return (
    <Text variant={variant} style={!isCountedEntry(entry) && styles.uncounted}>
      {formatDuration(calculateWorkedMinutes(entry, nowMs))}
    </Text>
  );
}

const styles = StyleSheet.create({
  uncounted: { color: theme.colors.textSecondary, textDecorationLine: "line-through" },
});

import { StyleSheet, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type StatusChipProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
};

export function StatusChip({ label, tone = "neutral", icon }: StatusChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: theme.colors[`${tone}Tint`] }]}>
      {icon !== undefined && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionMedium" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: 28,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.chip,
  },
});

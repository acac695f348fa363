import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = Pick<AccessibilityProps, "role" | "aria-checked" | "aria-label"> & {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: "right" | "down" | "none";
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  chevron = onPress ? "right" : "none",
  ...accessibilityProps
}: ListRowProps) {
  const hasSubtitle = Boolean(subtitle);
  const rowStyle = [styles.row, hasSubtitle && styles.twoLineRow];
  const content = (
    <>
      {icon === undefined ? leading : <IconTile icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text variant="bodyMedium">{title}</Text>
        {hasSubtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      {chevron !== "none" && <Icon name={`chevron-${chevron}`} size={16} color="link" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    minHeight: theme.heights.field,
    paddingVertical: theme.spacing.sm,
  },
  twoLineRow: { paddingVertical: theme.spacing.md },
  labels: { flex: 1 },
  trailing: { alignItems: "flex-end", gap: 2, maxWidth: "45%" },
});

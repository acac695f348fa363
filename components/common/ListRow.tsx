import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** From this text size up, `trailing` moves below the labels to leave them the full width. */
const STACKED_FONT_SCALE = 1.5;

type ListRowProps = Pick<AccessibilityProps, "role" | "aria-checked" | "aria-label"> & {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Puts `trailing` below the labels at every text size. */
  isTrailingStacked?: boolean;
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
  isTrailingStacked = false,
  onPress,
  chevron = onPress ? "right" : "none",
  ...accessibilityProps
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const isStacked = isTrailingStacked || (fontScale >= STACKED_FONT_SCALE && accessibilityProps.role === undefined);
  const hasTrailing = Boolean(trailing);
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
        {hasTrailing && isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {hasTrailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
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
  stackedTrailing: { alignItems: "flex-start", gap: 2, marginTop: theme.spacing.xs },
  trailing: { alignItems: "flex-end", gap: 2, maxWidth: "45%" },
});
